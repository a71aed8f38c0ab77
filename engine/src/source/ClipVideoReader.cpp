#include "source/ClipVideoReader.h"

namespace takedeck {

namespace {

/** From these delays behind the playhead, the reader drops frames, and then skips to a keyframe. */
constexpr int64_t kFrameDropDelayUs = 100'000;
constexpr int64_t kKeyframeSkipDelayUs = 500'000;
/** A reader that stays late still converts one frame in this many. */
constexpr int kMaxLateFrameInterval = 6;

}  // namespace

void ClipVideoReader::seek(const Request& request) {
  if (!cursor_) {
    cursor_.emplace(path_, signals_.isInterrupted);
  }
  cursor_->setKeepsHistory(request.keepsHistory);
  cursor_->moveTo(request.positionUs);
  int remainingCount = std::abs(request.frameOffset);
  while (remainingCount > 0 &&
         (request.frameOffset > 0 ? cursor_->moveForward() : cursor_->moveBackward())) {
    --remainingCount;
  }
  cursor_->setKeepsHistory(false);
  loopStartUs_ = 0;
  isCurrentFrameRead_ = false;
}

int64_t ClipVideoReader::getEndUs() {
  return loopStartUs_ + cursor_->getNextTimeUs().value_or(durationUs_);
}

void ClipVideoReader::startLoop(int64_t loopStartUs) {
  loopStartUs_ = loopStartUs;
  cursor_->moveTo(0);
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

ClipVideoReader::Item ClipVideoReader::readItem() {
  if (std::exchange(isCurrentFrameRead_, true)) {
    moveToNextFrame();
    catchUp();
  }
  return {loopStartUs_ + cursor_->getTimeUs(), getEndUs(), cursor_->getFrame()};
}

}  // namespace takedeck
