#include "source/StreamDecoder.h"

#include "core/EngineError.h"
#include "source/MediaFile.h"

namespace takedeck {

namespace {

constexpr int kMaxPictureSide = 16'384;
/** More than a hardware decoder buffers for input and reordering together. */
constexpr int kMaxPendingPacketCount = 64;
/** Sound that outlasts the picture by less than this is the audio encoder's padding. */
constexpr int64_t kMaxAudioPaddingUs = 100'000;
constexpr AVRational kPositionTimeBase{1, kMicrosecondsPerSecond};

FfmpegPtr<AVCodecContext> openSoftwareDecoder(const AVStream& stream) {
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
  auto decoder = allocateDecoder(*codec, stream);
  checkFfmpeg(avcodec_open2(decoder.get(), nullptr, nullptr), "avcodec_open2", "unsupportedCodec");
  return decoder;
}

/**
 * MediaCodec orders pictures by their timestamps, and FFmpeg applies the discard flag of an edit
 * list to whichever picture MediaCodec returns next.
 */
bool canDecodePacket(const AVCodecContext& decoder, const AVPacket& packet) {
  return (decoder.codec->capabilities & AV_CODEC_CAP_HARDWARE) == 0 ||
         (packet.pts != AV_NOPTS_VALUE && (packet.flags & AV_PKT_FLAG_DISCARD) == 0);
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

StreamDecoder::StreamDecoder(std::string path, AVMediaType mediaType,
                             const HardwareDecoderFactory& openHardware)
    : path_(std::move(path)) {
  openDemuxer(mediaType);
  decoder_ = openHardware ? openHardware(*stream_) : nullptr;
  isHardware_ = decoder_ != nullptr;
  if (!isHardware_) {
    decoder_ = openSoftwareDecoder(*stream_);
  }
}

void StreamDecoder::openDemuxer(AVMediaType mediaType) {
  demuxer_ = openMediaFile(path_);
  startTimeUs_ = findStartTimeUs(*demuxer_);
  isAtStart_ = true;
  minKeyframeUs_.reset();
  const int streamIndex = av_find_best_stream(demuxer_.get(), mediaType, -1, -1, nullptr, 0);
  stream_ = demuxer_->streams[checkFfmpeg(streamIndex, "av_find_best_stream", "noVideo")];
  if (std::max(stream_->codecpar->width, stream_->codecpar->height) > kMaxPictureSide) {
    throw EngineError("pictureTooLarge", "A side of " + path_ + " exceeds 16384 pixels");
  }
  for (unsigned index = 0; index < demuxer_->nb_streams; ++index) {
    demuxer_->streams[index]->discard =
        demuxer_->streams[index] == stream_ ? AVDISCARD_DEFAULT : AVDISCARD_ALL;
  }
}

void StreamDecoder::checkHardware(bool isWorking, const char* failure) const {
  if (isHardware_ && !isWorking) {
    throw HardwareDecoderError(std::string("The hardware decoder ") + failure);
  }
}

bool StreamDecoder::isSkipped(const AVPacket& packet) {
  if (minKeyframeUs_ && (packet.flags & AV_PKT_FLAG_KEY) != 0 &&
      (packet.pts == AV_NOPTS_VALUE || convertToUs(packet.pts) >= *minKeyframeUs_)) {
    minKeyframeUs_.reset();
  }
  return minKeyframeUs_.has_value();
}

void StreamDecoder::sendPacket(const AVPacket& packet) {
  checkHardware(canDecodePacket(*decoder_, packet), "cannot time the packet");
  pendingPacketCount_ += (packet.flags & AV_PKT_FLAG_DISCARD) == 0 ? 1 : 0;
  checkHardware(pendingPacketCount_ <= kMaxPendingPacketCount, "returns no pictures");
  const bool isDroppable =
      packet.pts != AV_NOPTS_VALUE ? convertToUs(packet.pts) < dropEndUs_ : dropEndUs_ == INT64_MAX;
  decoder_->skip_frame = isDroppable ? AVDISCARD_NONREF : AVDISCARD_DEFAULT;
  checkHardware(avcodec_send_packet(decoder_.get(), &packet) >= 0, "refused a packet");
}

void StreamDecoder::sendNextPacket() {
  isAtStart_ = false;
  const FfmpegPtr<AVPacket> packet(av_packet_alloc());
  while (av_read_frame(demuxer_.get(), packet.get()) >= 0) {
    if (packet->stream_index == stream_->index && !isSkipped(*packet)) {
      sendPacket(*packet);
      return;
    }
    av_packet_unref(packet.get());
  }
  // MediaCodec asks for input again if it takes more than a second to drain.
  checkHardware(avcodec_send_packet(decoder_.get(), nullptr) >= 0, "did not drain");
}

FfmpegPtr<AVFrame> StreamDecoder::decodeFrame() {
  FfmpegPtr<AVFrame> frame(av_frame_alloc());
  while (true) {
    const int result = avcodec_receive_frame(decoder_.get(), frame.get());
    if (result == 0) {
      frame = downloadPicture(std::move(frame));
      checkHardware(frame != nullptr, "lost a picture");
      pendingPacketCount_ = 0;
      hasDecodedFrame_ = true;
      return frame;
    }
    if (result == AVERROR_EOF) {
      checkHardware(hasDecodedFrame_ || pendingPacketCount_ == 0, "returned no picture");
      return nullptr;
    }
    checkHardware(result == AVERROR(EAGAIN), "failed");
    if (result == AVERROR(EAGAIN)) {
      sendNextPacket();
    }
  }
}

void StreamDecoder::flushDecoder() {
  avcodec_flush_buffers(decoder_.get());
  pendingPacketCount_ = 0;
}

void StreamDecoder::reopenAtStart() {
  openDemuxer(decoder_->codec_type);
  if (isHardware_) {
    // Opening one would take longer than the read-ahead of a looping clip lasts.
    flushDecoder();
  } else {
    decoder_ = openSoftwareDecoder(*stream_);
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
    reopenAtStart();
  }
}

void StreamDecoder::skipToKeyframe(int64_t positionUs) {
  flushDecoder();
  minKeyframeUs_ = positionUs;
  isAtStart_ = false;
}

std::optional<int64_t> StreamDecoder::findKeyframeUs(int64_t positionUs) const {
  const AVIndexEntry* entry = avformat_index_get_entry_from_timestamp(
      stream_, convertToTimestamp(positionUs), AVSEEK_FLAG_BACKWARD);
  return entry != nullptr ? std::optional(convertToUs(entry->timestamp)) : std::nullopt;
}

double StreamDecoder::getFrameRate() const {
  return av_q2d(av_guess_frame_rate(demuxer_.get(), stream_, nullptr));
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
