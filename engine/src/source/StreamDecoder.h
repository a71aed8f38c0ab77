#pragma once

#include <optional>
#include <string>

#include "source/HardwareDecoder.h"

namespace takedeck {

/** Decodes the main video or audio stream of a file. Owned by one thread at a time. */
class StreamDecoder {
 public:
  /** Uses software unless `openHardware` returns a decoder. */
  StreamDecoder(std::string path, AVMediaType mediaType,
                const HardwareDecoderFactory& openHardware = nullptr);

  /**
   * Returns null at the end of the stream. Software skips damaged packets, while any failure of a
   * hardware decoder throws a HardwareDecoderError.
   */
  FfmpegPtr<AVFrame> decodeFrame();

  /** Moves to the last keyframe at or before `positionUs`, as far as the container knows it. */
  void seek(int64_t positionUs);

  /** Discards packets without decoding them, up to the first keyframe from `positionUs`. */
  void skipToKeyframe(int64_t positionUs);

  /** Leaves out the frames before `positionUs` that no other frame refers to. */
  void dropFramesBefore(int64_t positionUs) { dropEndUs_ = positionUs; }

  /** Returns the time of the container index's last keyframe at or before `positionUs`. */
  std::optional<int64_t> findKeyframeUs(int64_t positionUs) const;

  /** Returns the nominal frames per second, or 0 if they are unknown. */
  double getFrameRate() const;

  /** Returns the time from the first picture to the end of the clip, or 0 if it is unknown. */
  int64_t getDurationUs() const;

  /** Returns the time of `frame` from the first picture of the file. */
  int64_t getPositionUs(const AVFrame& frame) const;

  AVFormatContext& getDemuxer() const { return *demuxer_; }
  AVStream& getStream() const { return *stream_; }

 private:
  void openDemuxer(AVMediaType mediaType);
  void reopenAtStart();
  void flushDecoder();
  void checkHardware(bool isWorking, const char* failure) const;
  void sendPacket(const AVPacket& packet);
  void sendNextPacket();
  bool isSkipped(const AVPacket& packet);
  int64_t convertToUs(int64_t timestamp) const;
  int64_t convertToTimestamp(int64_t positionUs) const;

  std::string path_;
  DemuxerPtr demuxer_;
  AVStream* stream_ = nullptr;
  FfmpegPtr<AVCodecContext> decoder_;
  bool isHardware_ = false;
  bool hasDecodedFrame_ = false;
  /** Packets sent since the last frame. */
  int pendingPacketCount_ = 0;
  int64_t dropEndUs_ = INT64_MIN;
  int64_t startTimeUs_ = 0;
  bool isAtStart_ = true;
  /** Set while packets are discarded: the earliest time of the keyframe that ends this. */
  std::optional<int64_t> minKeyframeUs_;
};

}  // namespace takedeck
