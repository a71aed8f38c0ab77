#pragma once

#include <vector>

#include "core/Ffmpeg.h"

namespace takedeck {

/** Converts any decoded audio to the engine's format. Owned by one thread. */
class AudioResampler {
 public:
  std::vector<float> convert(const AVFrame& frame);

 private:
  struct InputFormat {
    int sampleRate = 0;
    int sampleFormat = AV_SAMPLE_FMT_NONE;
    int channelCount = 0;
    bool operator==(const InputFormat&) const = default;
  };

  void configure(const AVFrame& frame);

  InputFormat inputFormat_;
  FfmpegPtr<SwrContext> context_;
};

}  // namespace takedeck
