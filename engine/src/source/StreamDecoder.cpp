#include "source/StreamDecoder.h"

#include <filesystem>

#include "core/EngineError.h"

namespace takedeck {

namespace {

/** Playlist formats are left out, because they would open further files and URLs. */
constexpr const char* kAllowedFormats =
    "mov,matroska,avi,mpegts,mpeg,flv,mxf,asf,ogg,gif,apng,mp3,wav,aac,flac,"
    "image2,png_pipe,jpeg_pipe,webp_pipe,bmp_pipe,tiff_pipe";
constexpr int kMaxPictureSide = 16'384;
constexpr int kDecoderThreadCount = 2;
constexpr AVRational kMicrosecondTimeBase{1, kMicrosecondsPerSecond};

/** Tells a container that is cut short from a file that is no media at all. */
bool hasKnownSignature(const std::string& url) {
  AVIOContext* openedInput = nullptr;
  avio_open(&openedInput, url.c_str(), AVIO_FLAG_READ);
  const FfmpegPtr<AVIOContext> input(openedInput);
  const AVInputFormat* format = nullptr;
  return input &&
         av_probe_input_buffer2(input.get(), &format, "", nullptr, 0, 0) > AVPROBE_SCORE_EXTENSION;
}

const AVCodec* findDecoder(const AVStream& stream) {
  const AVCodec* codec = avcodec_find_decoder(stream.codecpar->codec_id);
  if (codec == nullptr) {
    throw EngineError("unsupportedCodec",
                      std::string("No decoder for ") + avcodec_get_name(stream.codecpar->codec_id));
  }
  return codec;
}

}  // namespace

DemuxerPtr openMediaFile(const std::string& path) {
  std::error_code sizeError;
  const auto byteCount = std::filesystem::file_size(path, sizeError);
  if (sizeError || byteCount == 0) {
    throw EngineError(sizeError ? "fileMissing" : "emptyFile", "Cannot read " + path);
  }

  const std::string url = "file:" + path;
  FfmpegOptions options{{"protocol_whitelist", "file"},
                        {"format_whitelist", kAllowedFormats},
                        {"pattern_type", "none"}};
  AVFormatContext* openedDemuxer = nullptr;
  if (avformat_open_input(&openedDemuxer, url.c_str(), nullptr, options.getAddress()) < 0) {
    throw EngineError(hasKnownSignature(url) ? "damagedFile" : "notMedia", "Cannot open " + path);
  }
  DemuxerPtr demuxer(openedDemuxer);
  checkFfmpeg(avformat_find_stream_info(demuxer.get(), nullptr), "avformat_find_stream_info",
              "damagedFile");
  return demuxer;
}

StreamDecoder::StreamDecoder(const std::string& path, AVMediaType mediaType)
    : path_(path), demuxer_(openMediaFile(path)) {
  const int streamIndex = av_find_best_stream(demuxer_.get(), mediaType, -1, -1, nullptr, 0);
  stream_ = demuxer_->streams[checkFfmpeg(streamIndex, "av_find_best_stream", "noVideo")];
  if (std::max(stream_->codecpar->width, stream_->codecpar->height) > kMaxPictureSide) {
    throw EngineError("pictureTooLarge", "A side of " + path + " exceeds 16384 pixels");
  }
  for (unsigned index = 0; index < demuxer_->nb_streams; ++index) {
    demuxer_->streams[index]->discard =
        demuxer_->streams[index] == stream_ ? AVDISCARD_DEFAULT : AVDISCARD_ALL;
  }

  const AVCodec* codec = findDecoder(*stream_);
  decoder_.reset(avcodec_alloc_context3(codec));
  avcodec_parameters_to_context(decoder_.get(), stream_->codecpar);
  decoder_->pkt_timebase = stream_->time_base;
  decoder_->thread_count = kDecoderThreadCount;
  checkFfmpeg(avcodec_open2(decoder_.get(), codec, nullptr), "avcodec_open2", "unsupportedCodec");
}

void StreamDecoder::sendNextPacket() {
  const FfmpegPtr<AVPacket> packet(av_packet_alloc());
  while (av_read_frame(demuxer_.get(), packet.get()) >= 0) {
    if (packet->stream_index == stream_->index) {
      avcodec_send_packet(decoder_.get(), packet.get());
      return;
    }
    av_packet_unref(packet.get());
  }
  avcodec_send_packet(decoder_.get(), nullptr);
}

FfmpegPtr<AVFrame> StreamDecoder::decodeFrame() {
  FfmpegPtr<AVFrame> frame(av_frame_alloc());
  while (true) {
    const int result = avcodec_receive_frame(decoder_.get(), frame.get());
    if (result == 0) {
      return frame;
    }
    if (result == AVERROR_EOF) {
      return nullptr;
    }
    if (result == AVERROR(EAGAIN)) {
      sendNextPacket();
    }
  }
}

void StreamDecoder::seek(int64_t positionUs) {
  if (positionUs == 0) {
    // Only opening gives the exact start in every container, with audio priming removed.
    *this = StreamDecoder(path_, stream_->codecpar->codec_type);
    return;
  }
  const int64_t timestamp =
      av_rescale_q(positionUs + getStartTimeUs(), kMicrosecondTimeBase, stream_->time_base);
  checkFfmpeg(av_seek_frame(demuxer_.get(), stream_->index, timestamp, AVSEEK_FLAG_BACKWARD),
              "av_seek_frame", "damagedFile");
  avcodec_flush_buffers(decoder_.get());
}

int64_t StreamDecoder::getStartTimeUs() const {
  return demuxer_->start_time == AV_NOPTS_VALUE ? 0 : demuxer_->start_time;
}

int64_t StreamDecoder::getPositionUs(const AVFrame& frame) const {
  if (frame.best_effort_timestamp == AV_NOPTS_VALUE) {
    return 0;
  }
  return av_rescale_q(frame.best_effort_timestamp, stream_->time_base, kMicrosecondTimeBase) -
         getStartTimeUs();
}

}  // namespace takedeck
