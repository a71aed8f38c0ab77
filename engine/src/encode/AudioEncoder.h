#pragma once

#include <span>

#include "encode/CodecSession.h"
#include "encode/PacketSink.h"

namespace takedeck {

/** PCM is SMPTE 302M, which only MPEG-TS carries. Unlike AAC it holds no samples back. */
enum class AudioCodec { Aac, Pcm };

constexpr int getAudioBitrateKbps(AudioCodec codec) {
  return codec == AudioCodec::Aac ? 160 : 1920;
}

/** Encodes the master mix for all outputs that use its codec. Owned by the render thread. */
class AudioEncoder {
 public:
  explicit AudioEncoder(AudioCodec codec);

  /** Takes consecutive blocks of the master mix. Packets are in kPacketTimeBase. */
  std::vector<EncodedPacket> encodeSamples(std::span<const float> samples, int64_t sampleIndex);
  std::shared_ptr<const AVCodecParameters> getParameters() const {
    return session_.getParameters();
  }

 private:
  FfmpegPtr<AVFrame> takeFrame(int sampleCount);

  CodecSession session_;
  FfmpegPtr<SwrContext> converter_;
  std::vector<float> pendingSamples_;
};

}  // namespace takedeck
