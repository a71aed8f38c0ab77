#include "output/Muxer.h"

namespace takedeck {

Muxer::Muxer(const Destination& destination, AVIOContext& output,
             const StreamParameters& parameters, int64_t startTimestamp)
    : destination_(destination), startTimestamp_(startTimestamp) {
  AVFormatContext* context = nullptr;
  checkWrite(avformat_alloc_output_context2(&context, nullptr, destination.getMuxerName(), nullptr),
             "avformat_alloc_output_context2");
  context_.reset(context);
  context->pb = &output;
  addStream(*parameters.video).avg_frame_rate = {parameters.frameRate, 1};
  addStream(*parameters.audio);
  checkWrite(avformat_write_header(context, destination.getMuxerOptions().getAddress()),
             "avformat_write_header");
  headerByteCount_ = avio_tell(&output);
}

AVStream& Muxer::addStream(const AVCodecParameters& parameters) {
  AVStream* stream = avformat_new_stream(context_.get(), nullptr);
  avcodec_parameters_copy(stream->codecpar, &parameters);
  stream->time_base = kPacketTimeBase;
  return *stream;
}

void Muxer::checkWrite(int result, const char* operation) const {
  if (result < 0) {
    checkFfmpeg(result, operation, destination_.getWriteErrorCode(result));
  }
}

void Muxer::writePacket(const EncodedPacket& packet) {
  if (packet.data->pts < startTimestamp_) {
    return;
  }
  const FfmpegPtr<AVPacket> copy(av_packet_clone(packet.data.get()));
  copy->stream_index = packet.streamKind == StreamKind::Video ? 0 : 1;
  copy->pts -= startTimestamp_;
  copy->dts = copy->pts;
  av_packet_rescale_ts(copy.get(), kPacketTimeBase,
                       context_->streams[copy->stream_index]->time_base);
  const auto writeFrame =
      destination_.isInterleaved() ? av_interleaved_write_frame : av_write_frame;
  checkWrite(writeFrame(context_.get(), copy.get()), "av_write_frame");
}

void Muxer::writeTrailer() {
  checkWrite(av_write_trailer(context_.get()), "av_write_trailer");
}

int64_t Muxer::getValidByteCount() const {
  const int64_t byteCount = avio_tell(context_->pb);
  return byteCount > headerByteCount_ ? byteCount : 0;
}

}  // namespace takedeck
