#pragma once

#include <span>

#include "encode/CodecSession.h"
#include "encode/PacketSink.h"

namespace takedeck {

constexpr int kAudioBitrateKbps = 160;

/** AAC of the master mix, which all outputs share. Owned by the render thread. */
class AudioEncoder {
 public:
  AudioEncoder();

  /** Takes consecutive blocks of the master mix. Packets are in kPacketTimeBase. */
  std::vector<EncodedPacket> encodeSamples(std::span<const float> samples, int64_t sampleIndex);
  std::shared_ptr<const AVCodecParameters> getParameters() const {
    return session_.getParameters();
  }

 private:
  FfmpegPtr<AVFrame> takeFrame();

  CodecSession session_;
  std::vector<float> pendingSamples_;
};

}  // namespace takedeck
