#pragma once

#include <atomic>
#include <functional>
#include <future>
#include <memory>

#include "source/FrameCursor.h"

namespace takedeck {

/** Opens a second cursor and moves it to a position in the background. Owned by one thread. */
class CursorPrefetch {
 public:
  /** `isInterrupted` ends the move early, and must outlive this object. */
  CursorPrefetch(std::function<std::unique_ptr<FrameCursor>()> openCursor, int64_t positionUs,
                 const std::atomic<bool>& isInterrupted)
      : positionUs_(positionUs),
        cursor_(std::async(
            std::launch::async, [this, openCursor = std::move(openCursor), &isInterrupted] {
              auto cursor = openCursor();
              cursor->setKeepsHistory(true);
              cursor->moveTo(positionUs_, [&] { return isCancelled_ || isInterrupted; });
              return cursor;
            })) {}

  /** The destructor of `cursor_` then waits for the frame that is being decoded. */
  ~CursorPrefetch() { isCancelled_ = true; }

  int64_t getPositionUs() const { return positionUs_; }

  /** Waits for the move, and throws what it has thrown. May be called once. */
  std::unique_ptr<FrameCursor> takeCursor() { return cursor_.get(); }

 private:
  const int64_t positionUs_;
  std::atomic<bool> isCancelled_ = false;
  std::future<std::unique_ptr<FrameCursor>> cursor_;
};

}  // namespace takedeck
