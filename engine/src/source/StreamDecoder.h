#pragma once

#include <optional>
#include <string>

#include "core/Ffmpeg.h"

namespace takedeck {

/** Opens a local media file. Throws an EngineError that names the cause. */
DemuxerPtr openMediaFile(const std::string& path);

/** Decodes the main video or audio stream of a file. Owned by one thread at a time. */
class StreamDecoder {
 public:
  StreamDecoder(const std::string& path, AVMediaType mediaType);

  /** Returns null at the end of the stream. Damaged packets are skipped. */
  FfmpegPtr<AVFrame> decodeFrame();

  /** Moves to the last keyframe at or before `positionUs`, as far as the container knows it. */
  void seek(int64_t positionUs);

  /** Discards packets without decoding them, up to the first keyframe from `positionUs`. */
  void skipToKeyframe(int64_t positionUs);

  /** Whether to leave out frames that no other frame refers to. */
  void setDropsFrames(bool dropsFrames) {
    decoder_->skip_frame = dropsFrames ? AVDISCARD_NONREF : AVDISCARD_DEFAULT;
  }

  /** Returns the time of the container index's last keyframe at or before `positionUs`. */
  std::optional<int64_t> findKeyframeUs(int64_t positionUs) const;

  /** Returns the time from the first picture to the end of the clip, or 0 if it is unknown. */
  int64_t getDurationUs() const;

  /** Returns the time of `frame` from the first picture of the file. */
  int64_t getPositionUs(const AVFrame& frame) const;

  AVFormatContext& getDemuxer() const { return *demuxer_; }
  AVStream& getStream() const { return *stream_; }

 private:
  void sendNextPacket();
  bool isSkipped(const AVPacket& packet);
  int64_t convertToUs(int64_t timestamp) const;
  int64_t convertToTimestamp(int64_t positionUs) const;

  std::string path_;
  DemuxerPtr demuxer_;
  AVStream* stream_ = nullptr;
  FfmpegPtr<AVCodecContext> decoder_;
  int64_t startTimeUs_ = 0;
  bool isAtStart_ = true;
  /** Set while packets are discarded: the earliest time of the keyframe that ends this. */
  std::optional<int64_t> minKeyframeUs_;
};

}  // namespace takedeck
