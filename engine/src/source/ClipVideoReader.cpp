#include "source/ClipVideoReader.h"

namespace takedeck {

namespace {

/** From these delays behind the playhead, the reader drops frames, and then skips to a keyframe. */
constexpr int64_t kFrameDropDelayUs = 100'000;
constexpr int64_t kKeyframeSkipDelayUs = 500'000;
/** A reader that stays late still converts one frame in this many. */
constexpr int kMaxLateFrameInterval = 6;
/** Earlier frames are prefetched when the history has no more than this many backward steps. */
constexpr size_t kPrefetchHistoryCount = 28;

}  // namespace

void ClipVideoReader::switchToSoftware() {
  openHardware_ = nullptr;
  prefetch_.reset();
  cursor_.reset();
}

void ClipVideoReader::moveCursorTo(int64_t positionUs) {
  cursor_->moveTo(positionUs, [this] { return signals_.isInterrupted.load(); });
}

bool ClipVideoReader::moveToPreviousFrame() {
  const int64_t timeUs = cursor_->getTimeUs();
  if (timeUs <= 0 || signals_.isInterrupted) {
    return false;
  }
  if (prefetch_ && prefetch_->getPositionUs() == timeUs - 1) {
    cursor_ = std::exchange(prefetch_, nullptr)->takeCursor();
  }
  moveCursorTo(timeUs - 1);
  return cursor_->getTimeUs() < timeUs;
}

void ClipVideoReader::prefetchEarlierFrames() {
  const int64_t positionUs = cursor_->getHistoryStartUs() - 1;
  const bool isPrefetched = prefetch_ && prefetch_->getPositionUs() == positionUs;
  if (positionUs < 0 || isPrefetched || cursor_->getHistoryCount() > kPrefetchHistoryCount) {
    return;
  }
  prefetch_.reset();
  prefetch_ = std::make_unique<CursorPrefetch>(
      [path = path_, openHardware = openHardware_] {
        return std::make_unique<FrameCursor>(path, openHardware);
      },
      positionUs, signals_.isInterrupted);
}

void ClipVideoReader::moveToRequest(const Request& request) {
  if (!cursor_) {
    cursor_ = std::make_unique<FrameCursor>(path_, openHardware_);
  }
  if (request.frameOffset == 0) {
    prefetch_.reset();
  }
  cursor_->setKeepsHistory(request.keepsHistory);
  moveCursorTo(request.positionUs);
  int remainingCount = std::abs(request.frameOffset);
  while (remainingCount > 0 &&
         (request.frameOffset > 0 ? cursor_->moveForward() : moveToPreviousFrame())) {
    --remainingCount;
  }
  cursor_->setKeepsHistory(false);
  if (request.frameOffset < 0) {
    prefetchEarlierFrames();
  }
}

void ClipVideoReader::seek(const Request& request) {
  try {
    moveToRequest(request);
  } catch (const HardwareDecoderError&) {
    switchToSoftware();
    moveToRequest(request);
  }
  loopStartUs_ = 0;
  isCurrentFrameRead_ = false;
}

int64_t ClipVideoReader::getEndUs() {
  return loopStartUs_ + cursor_->getNextTimeUs().value_or(durationUs_);
}

void ClipVideoReader::startLoop(int64_t loopStartUs) {
  loopStartUs_ = loopStartUs;
  moveCursorTo(0);
}

void ClipVideoReader::moveToNextFrame() {
  if (!cursor_->moveForward() && endBehavior_ == EndBehavior::Loop) {
    startLoop(loopStartUs_ + durationUs_);
  }
}

void ClipVideoReader::catchUp() {
  if (getDelayUs() > kKeyframeSkipDelayUs) {
    const int64_t playheadUs = signals_.playheadUs;
    if (playheadUs >= loopStartUs_ + durationUs_) {
      startLoop(playheadUs / durationUs_ * durationUs_);
    }
    if (!cursor_->skipToKeyframe(playheadUs - loopStartUs_)) {
      startLoop(loopStartUs_ + durationUs_);
    }
    return;
  }
  cursor_->setDropsFrames(getDelayUs() > kFrameDropDelayUs);
  for (int count = 1; count < kMaxLateFrameInterval && getDelayUs() > 0; ++count) {
    moveToNextFrame();
  }
}

ClipVideoReader::Item ClipVideoReader::readNextItem() {
  if (isCurrentFrameRead_) {
    prefetch_.reset();
    moveToNextFrame();
    catchUp();
  }
  Item item{loopStartUs_ + cursor_->getTimeUs(), getEndUs(), cursor_->getFrame()};
  isCurrentFrameRead_ = true;
  return item;
}

ClipVideoReader::Item ClipVideoReader::readItem() {
  const int64_t loopStartUs = loopStartUs_;
  const int64_t positionUs = cursor_->getTimeUs();
  try {
    return readNextItem();
  } catch (const HardwareDecoderError&) {
    switchToSoftware();
    moveToRequest({.positionUs = positionUs});
    loopStartUs_ = loopStartUs;
    return readNextItem();
  }
}

}  // namespace takedeck
