#pragma once

#include "core/PictureScaler.h"
#include "encode/CodecSession.h"

namespace takedeck {

/** Constant-bitrate H.264 without B-frames. Owned by its encoder thread. */
class VideoEncoder {
 public:
  VideoEncoder(const std::string& encoderName, VideoFormat format, int bitrateKbps);

  void requestKeyframe() { isKeyframeRequested_ = true; }
  /** Packets are in kPacketTimeBase. */
  std::vector<FfmpegPtr<AVPacket>> encodePicture(const AVFrame& picture, int64_t sampleIndex);
  std::shared_ptr<const AVCodecParameters> getParameters() const {
    return session_.getParameters();
  }

 private:
  CodecSession session_;
  PictureScaler scaler_;
  int samplesPerFrame_;
  bool isKeyframeRequested_ = false;
};

}  // namespace takedeck
