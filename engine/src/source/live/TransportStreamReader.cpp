#include "source/live/TransportStreamReader.h"

#include "core/EngineError.h"
#include "source/live/PacketDecoder.h"

namespace takedeck {

namespace {

constexpr int kInputBufferByteCount = 32'768;
constexpr AVRational kMicrosecondTimeBase{1, kMicrosecondsPerSecond};

struct CustomInputDeleter {
  void operator()(AVIOContext* input) const {
    av_free(input->buffer);
    avio_context_free(&input);
  }
};
using CustomInputPtr = std::unique_ptr<AVIOContext, CustomInputDeleter>;

CustomInputPtr createInput(ByteReader& readBytes) {
  const auto readPacket = [](void* reader, uint8_t* bytes, int capacity) {
    const int byteCount =
        (*static_cast<ByteReader*>(reader))({bytes, static_cast<size_t>(capacity)});
    return byteCount < 0 ? AVERROR_EOF : byteCount;
  };
  return CustomInputPtr(avio_alloc_context(static_cast<uint8_t*>(av_malloc(kInputBufferByteCount)),
                                           kInputBufferByteCount, /*write_flag=*/0, &readBytes,
                                           readPacket, nullptr, nullptr));
}

/** Returns null if the input ends first. */
DemuxerPtr openDemuxer(AVIOContext& input) {
  // A parser would hold each picture until the next one starts. Without one, max_packet_size must
  // fit a whole keyframe.
  FfmpegOptions options{
      {"fflags", "+noparse+nofillin"}, {"probesize", "2048"}, {"max_packet_size", "4000000"}};
  AVFormatContext* demuxer = avformat_alloc_context();
  demuxer->pb = &input;
  avformat_open_input(&demuxer, "", av_find_input_format("mpegts"), options.getAddress());
  return DemuxerPtr(demuxer);
}

/** The one stream of a media type that is decoded. */
struct Track {
  int streamIndex = 0;
  std::optional<PacketDecoder> decoder;

  void decodePacket(const AVPacket& packet, AVCodecID codecId, LiveBuffer& buffer) {
    if (!decoder) {
      streamIndex = packet.stream_index;
      decoder.emplace(codecId, buffer);
    }
    if (packet.stream_index == streamIndex && packet.pts != AV_NOPTS_VALUE) {
      decoder->decodePacket(packet);
    }
  }
};

}  // namespace

void readTransportStream(ByteReader readBytes, LiveBuffer& buffer) {
  const auto input = createInput(readBytes);
  const auto demuxer = openDemuxer(*input);
  const FfmpegPtr<AVPacket> packet(av_packet_alloc());
  Track video;
  Track audio;
  // At the end, the demuxer flushes the incomplete picture that it holds, which is not shown.
  while (demuxer && av_read_frame(demuxer.get(), packet.get()) >= 0 && input->eof_reached == 0) {
    const AVStream& stream = *demuxer->streams[packet->stream_index];
    const AVCodecID codecId = stream.codecpar->codec_id;
    av_packet_rescale_ts(packet.get(), stream.time_base, kMicrosecondTimeBase);
    if (codecId == AV_CODEC_ID_H264 || codecId == AV_CODEC_ID_HEVC) {
      video.decodePacket(*packet, codecId, buffer);
    } else if (codecId == AV_CODEC_ID_AAC || codecId == AV_CODEC_ID_S302M) {
      audio.decodePacket(*packet, codecId, buffer);
    } else if (stream.codecpar->codec_type == AVMEDIA_TYPE_VIDEO) {
      throw EngineError("cannotDecode", std::string("Video must be H.264 or HEVC, received ") +
                                            avcodec_get_name(codecId));
    }
    av_packet_unref(packet.get());
  }
}

}  // namespace takedeck
