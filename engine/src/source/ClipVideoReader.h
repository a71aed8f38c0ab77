#pragma once

#include <atomic>
#include <memory>

#include "source/CursorPrefetch.h"
#include "source/FrameCursor.h"

namespace takedeck {

/** Containers round timestamps, Matroska to whole milliseconds. */
constexpr int64_t kTimestampToleranceUs = 1000;

/**
 * Reads a clip's pictures without end. Owned by its decoder thread.
 *
 * After a hardware decoder has failed, software continues from the same frame.
 */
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
                  const Signals& signals, HardwareDecoderFactory openHardware = openHardwareDecoder)
      : path_(std::move(path)),
        durationUs_(durationUs),
        endBehavior_(endBehavior),
        signals_(signals),
        openHardware_(std::move(openHardware)) {}

  /** The next item is the requested frame of the first loop. */
  void seek(const Request& request);
  Item readItem();

 private:
  void switchToSoftware();
  void moveCursorTo(int64_t positionUs);
  void moveToRequest(const Request& request);
  bool moveToPreviousFrame();
  void prefetchEarlierFrames();
  Item readNextItem();
  int64_t getEndUs();
  int64_t getDelayUs() { return signals_.playheadUs - getEndUs(); }
  void moveToNextFrame();
  void startLoop(int64_t loopStartUs);
  void catchUp();

  std::string path_;
  int64_t durationUs_;
  EndBehavior endBehavior_;
  const Signals& signals_;
  /** Null after a hardware decoder has failed. */
  HardwareDecoderFactory openHardware_;
  std::unique_ptr<FrameCursor> cursor_;
  /** During backward steps: the cursor that takes over when the history of `cursor_` ends. */
  std::unique_ptr<CursorPrefetch> prefetch_;
  int64_t loopStartUs_ = 0;
  bool isCurrentFrameRead_ = false;
};

}  // namespace takedeck
