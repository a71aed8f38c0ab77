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
/** Sound that outlasts the picture by less than this is the audio encoder's padding. */
constexpr int64_t kMaxAudioPaddingUs = 100'000;
constexpr AVRational kPositionTimeBase{1, kMicrosecondsPerSecond};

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
  // WebM stores alpha as a second bitstream, which only libvpx decodes.
  const AVDictionaryEntry* alphaMode = av_dict_get(stream.metadata, "alpha_mode", nullptr, 0);
  const AVCodecID codecId = stream.codecpar->codec_id;
  const bool needsLibvpx = alphaMode != nullptr && std::string_view(alphaMode->value) == "1" &&
                           (codecId == AV_CODEC_ID_VP8 || codecId == AV_CODEC_ID_VP9);
  const AVCodec* codec =
      needsLibvpx
          ? avcodec_find_decoder_by_name(codecId == AV_CODEC_ID_VP8 ? "libvpx" : "libvpx-vp9")
          : avcodec_find_decoder(codecId);
  if (codec == nullptr) {
    throw EngineError("unsupportedCodec",
                      std::string("No decoder for ") + avcodec_get_name(stream.codecpar->codec_id));
  }
  return codec;
}

/** Position 0 is the first picture for every stream, so that they stay in sync. */
int64_t findStartTimeUs(AVFormatContext& demuxer) {
  const int index = av_find_best_stream(&demuxer, AVMEDIA_TYPE_VIDEO, -1, -1, nullptr, 0);
  if (index < 0 || demuxer.streams[index]->start_time == AV_NOPTS_VALUE) {
    return 0;
  }
  const AVStream& stream = *demuxer.streams[index];
  return av_rescale_q(stream.start_time, stream.time_base, kPositionTimeBase);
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
    : path_(path), demuxer_(openMediaFile(path)), startTimeUs_(findStartTimeUs(*demuxer_)) {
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

bool StreamDecoder::isSkipped(const AVPacket& packet) {
  if (minKeyframeUs_ && (packet.flags & AV_PKT_FLAG_KEY) != 0 &&
      (packet.pts == AV_NOPTS_VALUE || convertToUs(packet.pts) >= *minKeyframeUs_)) {
    minKeyframeUs_.reset();
  }
  return minKeyframeUs_.has_value();
}

void StreamDecoder::sendNextPacket() {
  isAtStart_ = false;
  const FfmpegPtr<AVPacket> packet(av_packet_alloc());
  while (av_read_frame(demuxer_.get(), packet.get()) >= 0) {
    if (packet->stream_index == stream_->index && !isSkipped(*packet)) {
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
  // Only opening gives the exact start in every container, with audio priming removed. Animated
  // pictures are drawn over their predecessors, so they have no other starting point.
  const AVCodecID codecId = stream_->codecpar->codec_id;
  const bool isSeekable =
      positionUs > 0 && codecId != AV_CODEC_ID_GIF && codecId != AV_CODEC_ID_APNG;
  if (isSeekable && av_seek_frame(demuxer_.get(), stream_->index, convertToTimestamp(positionUs),
                                  AVSEEK_FLAG_BACKWARD) >= 0) {
    skipToKeyframe(INT64_MIN);
  } else if (!isAtStart_) {
    *this = StreamDecoder(path_, stream_->codecpar->codec_type);
  }
}

void StreamDecoder::skipToKeyframe(int64_t positionUs) {
  avcodec_flush_buffers(decoder_.get());
  minKeyframeUs_ = positionUs;
  isAtStart_ = false;
}

std::optional<int64_t> StreamDecoder::findKeyframeUs(int64_t positionUs) const {
  const AVIndexEntry* entry = avformat_index_get_entry_from_timestamp(
      stream_, convertToTimestamp(positionUs), AVSEEK_FLAG_BACKWARD);
  return entry != nullptr ? std::optional(convertToUs(entry->timestamp)) : std::nullopt;
}

int64_t StreamDecoder::getDurationUs() const {
  if (demuxer_->duration <= 0) {
    return 0;
  }
  // Matroska's duration is the time of the end, while other containers count from their start.
  const bool isEndTime = std::string_view(demuxer_->iformat->name).starts_with("matroska") ||
                         demuxer_->start_time == AV_NOPTS_VALUE;
  const int64_t fileDurationUs =
      demuxer_->duration + (isEndTime ? 0 : demuxer_->start_time) - startTimeUs_;
  if (stream_->duration <= 0) {
    return fileDurationUs;
  }
  const int64_t streamDurationUs =
      av_rescale_q(stream_->duration, stream_->time_base, kPositionTimeBase);
  return fileDurationUs - streamDurationUs < kMaxAudioPaddingUs ? streamDurationUs : fileDurationUs;
}

int64_t StreamDecoder::convertToUs(int64_t timestamp) const {
  return av_rescale_q(timestamp, stream_->time_base, kPositionTimeBase) - startTimeUs_;
}

int64_t StreamDecoder::convertToTimestamp(int64_t positionUs) const {
  return av_rescale_q(positionUs + startTimeUs_, kPositionTimeBase, stream_->time_base);
}

int64_t StreamDecoder::getPositionUs(const AVFrame& frame) const {
  const int64_t timestamp = frame.best_effort_timestamp;
  return timestamp == AV_NOPTS_VALUE ? 0 : convertToUs(timestamp);
}

}  // namespace takedeck
