#pragma once

#include <optional>
#include <vector>

#include "core/Ffmpeg.h"

namespace takedeck {

/** Converts any decoded audio to the engine's format. Owned by one thread. */
class AudioResampler {
 public:
  /** After a change of format, the result starts with the rest of the previous format's sound. */
  std::vector<float> convert(const AVFrame& frame);

  /** Makes later results longer by the fraction `stretch`, or shorter if it is negative. */
  void setStretch(double stretch) { stretch_ = stretch; }

  /** Returns the duration of the input that is still inside the filter. */
  int64_t getDelayUs() const;

 private:
  struct InputFormat {
    int sampleRate = 0;
    int sampleFormat = AV_SAMPLE_FMT_NONE;
    int channelCount = 0;
    bool operator==(const InputFormat&) const = default;
  };

  void configure(const AVFrame& frame);
  /** Appends to `samples`. A null `frame` drains the filter. */
  void resample(const AVFrame* frame, std::vector<float>& samples);

  InputFormat inputFormat_;
  /** Without a value, 48 kHz input passes through unfiltered. */
  std::optional<double> stretch_;
  FfmpegPtr<SwrContext> context_;
};

}  // namespace takedeck
