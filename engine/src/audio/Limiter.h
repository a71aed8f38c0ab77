#pragma once

#include <array>
#include <glm/vec2.hpp>
#include <span>

namespace takedeck {

/** A stereo-linked look-ahead limiter of sample peaks. Owned by the render thread. */
class Limiter {
 public:
  /** -1 dBFS. */
  static constexpr float kCeiling = 0.8912509F;
  /** 2 ms: both the latency and the attack time. */
  static constexpr int kLookAheadSampleCount = 96;

  /** Limits `block` in place, and returns the lowest gain that it applied. */
  float process(std::span<float> block);

 private:
  struct Entry {
    glm::vec2 sample{0};
    float envelope = 1;
  };

  /** Returns the largest `magnitude` of the current and the previous hold period. */
  float holdPeak(float magnitude);

  std::array<Entry, kLookAheadSampleCount> window_;
  int windowIndex_ = 0;
  double envelopeSum_ = kLookAheadSampleCount;
  double envelope_ = 1;
  float currentPeak_ = 0;
  float previousPeak_ = 0;
  int holdSampleIndex_ = 0;
};

}  // namespace takedeck
