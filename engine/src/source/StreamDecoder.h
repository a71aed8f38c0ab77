#pragma once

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

  /** Moves to the last keyframe at or before `positionUs`. */
  void seek(int64_t positionUs);

  /** Returns the time of `frame` from the start of the file. */
  int64_t getPositionUs(const AVFrame& frame) const;

  AVFormatContext& getDemuxer() const { return *demuxer_; }
  AVStream& getStream() const { return *stream_; }

 private:
  void sendNextPacket();
  int64_t getStartTimeUs() const;

  std::string path_;
  DemuxerPtr demuxer_;
  AVStream* stream_ = nullptr;
  FfmpegPtr<AVCodecContext> decoder_;
};

}  // namespace takedeck
