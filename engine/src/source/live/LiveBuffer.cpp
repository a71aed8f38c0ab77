#include "source/live/LiveBuffer.h"

namespace takedeck {

namespace {

/** Covers the resampler's filter and jitter that the estimate has not seen yet. */
constexpr int64_t kAudioMarginUs = 10'000;
/** Streams whose offsets differ by more do not share a clock, and neither waits for the other. */
constexpr int64_t kMaxSkewUs = 1'000'000;

/** Returns the offset at which a stream waits for the other one. */
int64_t synchronizeOffset(int64_t offsetUs, std::optional<int64_t> otherOffsetUs) {
  const int64_t waitUs = otherOffsetUs.value_or(offsetUs) - offsetUs;
  return waitUs > 0 && waitUs < kMaxSkewUs ? offsetUs + waitUs : offsetUs;
}

}  // namespace

bool LiveBuffer::acceptTimestamp(OffsetEstimator& estimator, int64_t timestampUs,
                                 int64_t readyTimeUs) {
  const auto continuity = estimator.checkContinuity(timestampUs, readyTimeUs);
  if (continuity == OffsetEstimator::Continuity::Restarted) {
    videoEstimator_ = {};
    audioEstimator_ = {};
    frames_.clear();
    audio_.reset();
  }
  return continuity != OffsetEstimator::Continuity::Stale;
}

void LiveBuffer::pushFrame(VideoFramePtr frame, int64_t timestampUs) {
  const std::lock_guard lock(mutex_);
  // A period shows the nearest picture, which may be due half a period later.
  const int64_t readyTimeUs = clock_->getTimeUs() + periodUs_ / 2;
  if (!acceptTimestamp(videoEstimator_, timestampUs, readyTimeUs)) {
    return;
  }
  videoEstimator_.addItem(timestampUs, readyTimeUs);
  videoOffsetUs_ = *videoEstimator_.getOffsetUs(readyTimeUs);
  frames_.push_back({std::move(frame), timestampUs});
  if (frames_.size() > kMaxFrameCount) {
    takeOldestFrame();
  }
}

void LiveBuffer::pushUntimedFrame(VideoFramePtr frame) {
  const std::lock_guard lock(mutex_);
  dueFrame_ = std::move(frame);
}

void LiveBuffer::setFrameRate(AVRational frameRate) {
  const std::lock_guard lock(mutex_);
  frameRate_ = frameRate.num > 0 && frameRate.den > 0 ? av_q2d(frameRate) : 0;
}

void LiveBuffer::pushAudio(const AVFrame& block, int64_t timestampUs) {
  const std::lock_guard lock(mutex_);
  const int64_t timeUs = clock_->getTimeUs();
  // The period that started just before now has already read up to its end.
  const int64_t readyTimeUs = timeUs + periodUs_ + kAudioMarginUs;
  if (!acceptTimestamp(audioEstimator_, timestampUs, readyTimeUs)) {
    return;
  }
  const int64_t smoothTimestampUs = audio_.smoothTimestamp(block, timestampUs);
  audioEstimator_.addItem(smoothTimestampUs, readyTimeUs);
  const int64_t offsetUs =
      synchronizeOffset(*audioEstimator_.getOffsetUs(timeUs), videoEstimator_.getOffsetUs(timeUs));
  audioOffsetUs_ = audio_.writeBlock(block, smoothTimestampUs + offsetUs) - smoothTimestampUs;
}

int64_t LiveBuffer::getVideoOffsetUs(int64_t timeUs) const {
  return audioOffsetUs_ && audioEstimator_.getOffsetUs(timeUs)
             ? synchronizeOffset(videoOffsetUs_, *audioOffsetUs_ - maxAudioLagUs_)
             : videoOffsetUs_;
}

void LiveBuffer::takeOldestFrame() {
  dueFrame_ = std::move(frames_.front().frame);
  frames_.pop_front();
}

void LiveBuffer::readPeriod(const FrameTick& tick, Period& period) {
  const std::lock_guard lock(mutex_);
  periodUs_ = convertSamplesToUs(tick.getSampleCount());
  const int64_t dueTimestampUs = tick.timeUs + periodUs_ / 2 - getVideoOffsetUs(tick.timeUs);
  while (!frames_.empty() && frames_.front().timestampUs <= dueTimestampUs) {
    takeOldestFrame();
  }
  period.frame = std::exchange(dueFrame_, nullptr);
  period.frameRate = frameRate_;
  if (audioOffsetUs_) {
    period.samples.resize(tick.getSampleCount() * kAudioChannelCount);
    audio_.readSamples(tick.timeUs, period.samples);
  }
}

LiveBuffer::Depth LiveBuffer::getDepth() const {
  const std::lock_guard lock(mutex_);
  return {frames_.size(), audio_.getSampleCount()};
}

}  // namespace takedeck
