#pragma once

#include <cstdint>
#include <deque>
#include <optional>

namespace takedeck {

/**
 * Estimates the offset from one stream's timestamps to the engine's clock at which its items have
 * arrived in time. It follows clock drift and jitter, and ignores a single stall. Not thread-safe.
 */
class OffsetEstimator {
 public:
  enum class Continuity {
    Continuous,
    /** The timestamps continue, but the item was held up, as by a suspension. */
    Stale,
    /** The timestamps have a new origin. */
    Restarted
  };

  /** Classifies an item that is ready for use at `readyTimeUs`. Call it before `addItem`. */
  Continuity checkContinuity(int64_t timestampUs, int64_t readyTimeUs);
  void addItem(int64_t timestampUs, int64_t readyTimeUs);

  /** Returns no value unless an item arrived shortly before `timeUs`. */
  std::optional<int64_t> getOffsetUs(int64_t timeUs) const;

 private:
  /** The largest offset of each of the last intervals, oldest first. */
  std::deque<int64_t> peakOffsetsUs_;
  int64_t intervalStartUs_ = 0;
  int64_t offsetUs_ = 0;
  int64_t lastTimestampUs_ = 0;
  int64_t lastReadyTimeUs_ = 0;
  std::optional<int64_t> staleSinceUs_;
};

}  // namespace takedeck
