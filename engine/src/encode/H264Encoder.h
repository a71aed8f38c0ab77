#pragma once

#include "core/PictureScaler.h"
#include "encode/CodecSession.h"
#include "encode/VideoEncoder.h"

namespace takedeck {

/** H.264 at a fixed bitrate. Owned by its encoder thread. */
class H264Encoder final : public VideoEncoder {
 public:
  /** MediaCodec rounds `keyframeIntervalFrameCount` down to whole seconds, and at least one. */
  H264Encoder(const std::string& encoderName, VideoFormat format, int bitrateKbps,
              int keyframeIntervalFrameCount);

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
  const int64_t keyframeIntervalSampleCount_;
  int64_t nextKeyframeSampleIndex_ = 0;
};

}  // namespace takedeck
