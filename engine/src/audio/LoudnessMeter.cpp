#include "audio/LoudnessMeter.h"

#include <algorithm>
#include <cmath>
#include <numeric>

#include "audio/AudioBlock.h"

namespace takedeck {

namespace {

constexpr int kIntervalMs = 100;
constexpr int kIntervalSampleCount = kIntervalMs * kSampleRate / 1000;
/** The absolute gate of ITU-R BS.1770. */
constexpr double kSilenceLufs = -70;

Json formatLufs(double lufs) {
  return lufs >= kSilenceLufs ? Json(lufs) : Json(nullptr);
}

}  // namespace

// Without the histogram, libebur128 allocates a list entry every 100 ms and keeps them all.
LoudnessMeter::LoudnessMeter()
    : state_(
          ebur128_init(kAudioChannelCount, kSampleRate, EBUR128_MODE_I | EBUR128_MODE_HISTOGRAM)) {
  if (!state_) {
    throw std::bad_alloc();
  }
}

void LoudnessMeter::addSamples(std::span<const float> block) {
  while (!block.empty()) {
    const int sampleCount =
        std::min(countSamples(block), kIntervalSampleCount - intervalSampleIndex_);
    ebur128_add_frames_float(state_.get(), block.data(), sampleCount);
    block = block.subspan(sampleCount * kAudioChannelCount);
    intervalSampleIndex_ += sampleCount;
    if (intervalSampleIndex_ == kIntervalSampleCount) {
      completeInterval();
    }
  }
}

void LoudnessMeter::completeInterval() {
  double lufs = -HUGE_VAL;
  ebur128_loudness_window(state_.get(), kIntervalMs, &lufs);
  std::shift_right(intervalPowers_.begin(), intervalPowers_.end(), 1);
  intervalPowers_.front() = std::pow(10, lufs / 10);
  intervalSampleIndex_ = 0;
}

double LoudnessMeter::getRecentLufs(int intervalCount) const {
  const auto powers = std::span(intervalPowers_).first(intervalCount);
  return 10 * std::log10(std::accumulate(powers.begin(), powers.end(), 0.0) / intervalCount);
}

Json LoudnessMeter::getLoudness() const {
  double integratedLufs = -HUGE_VAL;
  ebur128_loudness_global(state_.get(), &integratedLufs);
  return {{"momentaryLufs", formatLufs(getRecentLufs(kMomentaryIntervalCount))},
          {"shortTermLufs", formatLufs(getRecentLufs(kShortTermIntervalCount))},
          {"integratedLufs", formatLufs(integratedLufs)}};
}

}  // namespace takedeck
