#include "encode/CodecSession.h"

#include "core/EngineError.h"

namespace takedeck {

CodecSession::CodecSession(const std::string& encoderName) {
  const AVCodec* codec = avcodec_find_encoder_by_name(encoderName.c_str());
  if (codec == nullptr) {
    throw EngineError("encoderFailed", "No encoder is named " + encoderName);
  }
  context_.reset(avcodec_alloc_context3(codec));
}

void CodecSession::open(FfmpegOptions options) {
  checkFfmpeg(avcodec_open2(context_.get(), nullptr, options.getAddress()), "avcodec_open2",
              "encoderFailed");
}

std::vector<FfmpegPtr<AVPacket>> CodecSession::encodeFrame(const AVFrame* frame) {
  checkFfmpeg(avcodec_send_frame(context_.get(), frame), "avcodec_send_frame", "encoderFailed");
  std::vector<FfmpegPtr<AVPacket>> packets;
  while (true) {
    FfmpegPtr<AVPacket> packet(av_packet_alloc());
    const int result = avcodec_receive_packet(context_.get(), packet.get());
    if (result == AVERROR(EAGAIN) || result == AVERROR_EOF) {
      return packets;
    }
    checkFfmpeg(result, "avcodec_receive_packet", "encoderFailed");
    packets.push_back(std::move(packet));
  }
}

std::shared_ptr<const AVCodecParameters> CodecSession::getParameters() const {
  FfmpegPtr<AVCodecParameters> parameters(avcodec_parameters_alloc());
  avcodec_parameters_from_context(parameters.get(), context_.get());
  return parameters;
}

}  // namespace takedeck
