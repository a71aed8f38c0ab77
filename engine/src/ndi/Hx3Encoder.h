#pragma once

#include "core/PictureScaler.h"
#include "encode/H264Encoder.h"
#include "ndi/NdiRuntime.h"

namespace takedeck {

/** Encodes one of an HX3 sender's two streams. Owned by its output thread. */
class Hx3Encoder {
 public:
  /** `stream` is Full, or Proxy for a picture that is 640 pixels wide. */
  Hx3Encoder(const std::string& encoderName, VideoFormat feedFormat, NdiBandwidth stream);

  void sendPicture(NdiSender& sender, const AVFrame& picture, int64_t sampleIndex);

 private:
  const NdiBandwidth stream_;
  const VideoFormat format_;
  H264Encoder encoder_;
  PictureScaler scaler_;
};

}  // namespace takedeck
