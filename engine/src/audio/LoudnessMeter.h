#pragma once

#include <ebur128.h>

#include <array>
#include <memory>
#include <span>

#include "protocol/Json.h"

namespace takedeck {

/** EBU R 128 loudness, updated every 100 ms, in constant memory. Owned by the render thread. */
class LoudnessMeter {
 public:
  LoudnessMeter();

  void addSamples(std::span<const float> block);
  /** Returns the protocol's `Loudness`. */
  Json getLoudness() const;

 private:
  static constexpr int kMomentaryIntervalCount = 4;
  static constexpr int kShortTermIntervalCount = 30;

  struct StateDeleter {
    void operator()(ebur128_state* state) const { ebur128_destroy(&state); }
  };

  void completeInterval();
  double getRecentLufs(int intervalCount) const;

  std::unique_ptr<ebur128_state, StateDeleter> state_;
  /**
   * The power of each 100 ms interval, newest first. Averaging these gives the same values as
   * ebur128_loudness_shortterm, which sums 3 s of samples again on every call.
   */
  std::array<double, kShortTermIntervalCount> intervalPowers_{};
  int intervalSampleIndex_ = 0;
};

}  // namespace takedeck
