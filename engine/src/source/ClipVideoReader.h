#pragma once

#include <optional>

#include "source/FrameCursor.h"

namespace takedeck {

/** Containers round timestamps, Matroska to whole milliseconds. */
constexpr int64_t kTimestampToleranceUs = 1000;

/** Reads a clip's pictures without end. Owned by its decoder thread. */
class ClipVideoReader {
 public:
  /** What follows the last frame: the first one again, with rising times, or the last one. */
  enum class EndBehavior { Loop, Hold };

  /** Selects the frame that is `frameOffset` frames from the one visible at `positionUs`. */
  struct Request {
    int64_t positionUs = 0;
    int frameOffset = 0;
    /** Keeps the frames decoded on the way, for backward steps. */
    bool keepsHistory = false;
  };

  /** A frame that is visible from `timeUs` until just before `endUs`. */
  struct Item {
    int64_t timeUs = 0;
    int64_t endUs = 0;
    VideoFramePtr frame;
  };

  /** Written by the render thread while the reader works. */
  struct Signals {
    /** The reader drops frames to keep up with this time. */
    std::atomic<int64_t> playheadUs = 0;
    /** Ends the running seek at the frame that it has reached. */
    std::atomic<bool> isInterrupted = false;
  };

  /** `signals` must outlive the reader. */
  ClipVideoReader(std::string path, int64_t durationUs, EndBehavior endBehavior,
                  const Signals& signals)
      : path_(std::move(path)),
        durationUs_(durationUs),
        endBehavior_(endBehavior),
        signals_(signals) {}

  /** The next item is the requested frame of the first loop. */
  void seek(const Request& request);
  Item readItem();

 private:
  int64_t getEndUs();
  int64_t getDelayUs() { return signals_.playheadUs - getEndUs(); }
  void moveToNextFrame();
  void startLoop(int64_t loopStartUs);
  void catchUp();

  std::string path_;
  int64_t durationUs_;
  EndBehavior endBehavior_;
  const Signals& signals_;
  std::optional<FrameCursor> cursor_;
  int64_t loopStartUs_ = 0;
  bool isCurrentFrameRead_ = false;
};

}  // namespace takedeck
