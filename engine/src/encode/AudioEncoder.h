#pragma once

#include <optional>
#include <span>

#include "encode/CodecSession.h"

namespace takedeck {

/** AAC at 160 kb/s. Owned by its encoder thread. */
class AudioEncoder {
 public:
  AudioEncoder();

  /** Takes consecutive blocks of the master mix. Packets are in kPacketTimeBase. */
  std::vector<FfmpegPtr<AVPacket>> encodeSamples(std::span<const float> samples,
                                                 int64_t sampleIndex);
  std::shared_ptr<const AVCodecParameters> getParameters() const {
    return session_.getParameters();
  }

 private:
  FfmpegPtr<AVFrame> takeFrame();

  CodecSession session_;
  std::vector<float> pendingSamples_;
};

}  // namespace takedeck
