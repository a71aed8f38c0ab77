#pragma once

#include "audio/AudioBlock.h"
#include "audio/SampleRing.h"

namespace takedeck {

/** A variable delay. Owned by the render thread. */
class DelayLine {
 public:
  static constexpr int kMaxDelayMs = 1000;

  /** Delays `block` in place. A changed `delaySampleCount` is crossfaded in during the block. */
  void process(int delaySampleCount, std::span<float> block);
  /** Replaces the history with silence, and takes `delaySampleCount` without a crossfade. */
  void reset(int delaySampleCount);

 private:
  static constexpr int kMaxDelaySampleCount = kMaxDelayMs * kSampleRate / 1000;

  SampleRing history_{kMaxDelaySampleCount + kMaxBlockSampleCount};
  /** Starts at the longest delay, so that no read index is negative. */
  int64_t writeIndex_ = kMaxDelaySampleCount;
  int delaySampleCount_ = 0;
};

}  // namespace takedeck
