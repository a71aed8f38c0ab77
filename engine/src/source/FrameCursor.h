#pragma once

#include <atomic>
#include <deque>

#include "source/FrameConverter.h"
#include "source/StreamDecoder.h"

namespace takedeck {

/**
 * Random access to a clip's frames. Owned by its decoder thread.
 *
 * It keeps a window of consecutive frames around the current one, so that one pass over a group of
 * pictures serves many backward steps. A frame is converted only when it is asked for.
 */
class FrameCursor {
 public:
  /** While `isInterrupted` is set, a move ends at the frame that it has reached. */
  FrameCursor(const std::string& path, const std::atomic<bool>& isInterrupted)
      : decoder_(path, AVMEDIA_TYPE_VIDEO), isInterrupted_(isInterrupted) {}

  /** Moves to the frame that is visible at `positionUs`. The first call must be this one. */
  void moveTo(int64_t positionUs);
  /** These return false and stay at the last or first frame. */
  bool moveForward();
  bool moveBackward();
  /** Skips to the first keyframe from `positionUs`. After false, `moveTo` must follow. */
  bool skipToKeyframe(int64_t positionUs);

  /** Whether forward moves keep as many passed frames as the memory limit allows, or only a few. */
  void setKeepsHistory(bool keepsHistory) { keepsHistory_ = keepsHistory; }
  /** Whether to save time by not decoding frames that no other frame refers to. */
  void setDropsFrames(bool dropsFrames);

  int64_t getTimeUs() const { return window_[index_].timeUs; }
  /** Returns nothing at the last frame. */
  std::optional<int64_t> getNextTimeUs();
  VideoFramePtr getFrame();

 private:
  struct Entry {
    int64_t timeUs = 0;
    /** Replaced by `frame` when it is converted. */
    FfmpegPtr<AVFrame> picture;
    VideoFramePtr frame;
  };

  bool decodeNextFrame();
  bool isReachableWithoutSeek(int64_t positionUs) const;
  void seekBefore(int64_t positionUs);
  void clearWindow();

  StreamDecoder decoder_;
  FrameConverter converter_;
  const std::atomic<bool>& isInterrupted_;
  std::deque<Entry> window_;
  size_t index_ = 0;
  size_t maxHistoryCount_ = 0;
  bool keepsHistory_ = false;
  bool hasDroppedFrames_ = false;
};

}  // namespace takedeck
