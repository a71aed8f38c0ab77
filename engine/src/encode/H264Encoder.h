#pragma once

#include "core/PictureScaler.h"
#include "encode/CodecSession.h"
#include "encode/VideoEncoder.h"

namespace takedeck {

/** Constant-bitrate H.264 with a keyframe every 2 s. Owned by its encoder thread. */
class H264Encoder final : public VideoEncoder {
 public:
  H264Encoder(const std::string& encoderName, VideoFormat format, int bitrateKbps);

  void requestKeyframe() override { nextKeyframeSampleIndex_ = 0; }
  std::vector<FfmpegPtr<AVPacket>> encodePicture(const AVFrame& picture,
                                                 int64_t sampleIndex) override;
  std::vector<FfmpegPtr<AVPacket>> drainPackets() override { return session_.encodeFrame(nullptr); }
  std::shared_ptr<const AVCodecParameters> getParameters() const override {
    return session_.getParameters();
  }

 private:
  CodecSession session_;
  PictureScaler scaler_;
  int64_t nextKeyframeSampleIndex_ = 0;
};

}  // namespace takedeck
