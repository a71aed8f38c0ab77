#pragma once

#include <deque>
#include <functional>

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
  FrameCursor(const std::string& path, const HardwareDecoderFactory& openHardware)
      : decoder_(path, AVMEDIA_TYPE_VIDEO, openHardware) {}

  /**
   * Moves to the frame that is visible at `positionUs`, or to the one that it has reached when
   * `isInterrupted` returns true. The first call must be this one.
   */
  void moveTo(int64_t positionUs, const std::function<bool()>& isInterrupted);
  /** Returns false and stays at the last frame. */
  bool moveForward();
  /** Skips to the first keyframe from `positionUs`. After false, `moveTo` must follow. */
  bool skipToKeyframe(int64_t positionUs);

  /** Whether forward moves keep as many passed frames as the memory limit allows, or only a few. */
  void setKeepsHistory(bool keepsHistory) { keepsHistory_ = keepsHistory; }
  /** Whether to save time by not decoding frames that no other frame refers to. */
  void setDropsFrames(bool dropsFrames);

  int64_t getTimeUs() const { return window_[index_].timeUs; }
  /** The frames before the current one that need no decoding, and the time of the earliest. */
  size_t getHistoryCount() const { return index_; }
  int64_t getHistoryStartUs() const { return window_.front().timeUs; }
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
  void decodeUpTo(int64_t positionUs, const std::function<bool()>& isInterrupted);
  std::optional<int64_t> findDropEndUs(int64_t positionUs) const;
  size_t getHistoryCapacity() const;
  void clearWindow();

  StreamDecoder decoder_;
  FrameConverter converter_;
  std::deque<Entry> window_;
  size_t index_ = 0;
  size_t maxHistoryCount_ = 0;
  bool keepsHistory_ = false;
  bool hasDroppedFrames_ = false;
};

}  // namespace takedeck
