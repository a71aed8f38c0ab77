#include "ndi/Hx3Encoder.h"

#include "ndi/Hx3Packet.h"

namespace takedeck {

namespace {

constexpr int kProxyWidth = 640;
constexpr int kHx3KeyframeIntervalFrameCount = 20;

VideoFormat getStreamFormat(VideoFormat format, NdiBandwidth stream) {
  if (stream == NdiBandwidth::Proxy) {
    format.size = {kProxyWidth, format.size.height * kProxyWidth / format.size.width / 2 * 2};
  }
  return format;
}

/** Half a bit per pixel, which is HX3's 62 Mb/s at 1080p60. */
int getBitrateKbps(VideoFormat format) {
  return format.size.width * format.size.height * format.frameRate / 2 / 1000;
}

}  // namespace

Hx3Encoder::Hx3Encoder(const std::string& encoderName, VideoFormat feedFormat, NdiBandwidth stream)
    : stream_(stream),
      format_(getStreamFormat(feedFormat, stream)),
      encoder_(encoderName, format_, getBitrateKbps(format_), kHx3KeyframeIntervalFrameCount) {}

void Hx3Encoder::sendPicture(NdiSender& sender, const AVFrame& picture, int64_t sampleIndex) {
  if (sender.isKeyframeRequired(stream_)) {
    encoder_.requestKeyframe();
  }

  const auto scaledPicture = Size{picture.width, picture.height} == format_.size
                                 ? nullptr
                                 : scaler_.convert(picture, AV_PIX_FMT_NV12, format_.size);
  for (const auto& packet :
       encoder_.encodePicture(scaledPicture ? *scaledPicture : picture, sampleIndex)) {
    const auto parameters = encoder_.getParameters();
    const std::span parameterSets(parameters->extradata, parameters->extradata_size);
    sender.sendPacket(stream_, format_, writeHx3Packet(*packet, parameterSets), packet->pts);
  }
}

}  // namespace takedeck
