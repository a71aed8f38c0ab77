#include "source/live/OffsetEstimator.h"

#include <algorithm>
#include <cstdlib>
#include <functional>
#include <utility>
#include <vector>

namespace takedeck {

namespace {

constexpr int64_t kIntervalUs = 1'000'000;
constexpr size_t kIntervalCount = 10;
/** With fewer intervals, the highest one cannot be told from the norm. */
constexpr size_t kMinIntervalCountForOutlier = 3;
/** A larger change of the offset is no longer jitter. */
constexpr int64_t kMaxJitterUs = 500'000;
/** Items that stay stale for longer are no backlog: the sender's clock has paused. */
constexpr int64_t kMaxBacklogDurationUs = 500'000;
constexpr int64_t kInactivityTimeoutUs = 2'000'000;

}  // namespace

OffsetEstimator::Continuity OffsetEstimator::checkContinuity(int64_t timestampUs,
                                                             int64_t readyTimeUs) {
  const int64_t stepUs = timestampUs - std::exchange(lastTimestampUs_, timestampUs);
  const int64_t latenessUs = readyTimeUs - timestampUs - offsetUs_;
  if (peakOffsetsUs_.empty() || std::abs(latenessUs) <= kMaxJitterUs) {
    staleSinceUs_.reset();
    return Continuity::Continuous;
  }
  staleSinceUs_ = staleSinceUs_.value_or(readyTimeUs);
  const bool isBacklog = latenessUs > 0 && stepUs >= 0 && stepUs < kMaxJitterUs &&
                         readyTimeUs - *staleSinceUs_ < kMaxBacklogDurationUs;
  return isBacklog ? Continuity::Stale : Continuity::Restarted;
}

void OffsetEstimator::addItem(int64_t timestampUs, int64_t readyTimeUs) {
  const int64_t itemOffsetUs = readyTimeUs - timestampUs;
  lastTimestampUs_ = timestampUs;
  lastReadyTimeUs_ = readyTimeUs;
  if (peakOffsetsUs_.empty() || readyTimeUs - intervalStartUs_ >= kIntervalUs) {
    intervalStartUs_ = readyTimeUs;
    peakOffsetsUs_.push_back(itemOffsetUs);
  } else if (itemOffsetUs > peakOffsetsUs_.back()) {
    peakOffsetsUs_.back() = itemOffsetUs;
  } else {
    return;
  }
  if (peakOffsetsUs_.size() > kIntervalCount) {
    peakOffsetsUs_.pop_front();
  }
  std::vector sortedUs(peakOffsetsUs_.begin(), peakOffsetsUs_.end());
  std::ranges::sort(sortedUs, std::greater());
  offsetUs_ = sortedUs[sortedUs.size() >= kMinIntervalCountForOutlier ? 1 : 0];
}

std::optional<int64_t> OffsetEstimator::getOffsetUs(int64_t timeUs) const {
  const bool isActive = !peakOffsetsUs_.empty() && timeUs - lastReadyTimeUs_ < kInactivityTimeoutUs;
  return isActive ? std::optional(offsetUs_) : std::nullopt;
}

}  // namespace takedeck
