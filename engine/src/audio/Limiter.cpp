#include "audio/Limiter.h"

#include <algorithm>
#include <cmath>
#include <utility>

#include "core/Format.h"

namespace takedeck {

namespace {

/** 20 ms spans the peaks of a 25 Hz wave, so the gain does not follow the waveform of bass. */
constexpr int kHoldSampleCount = kSampleRate / 50;
static_assert(kHoldSampleCount > Limiter::kLookAheadSampleCount);
/** A time constant of 100 ms. */
constexpr double kReleasePerSample = 1 / (0.1 * kSampleRate);

float replaceNonFinite(float value) {
  return std::isfinite(value) ? value : 0;
}

}  // namespace

float Limiter::holdPeak(float magnitude) {
  if (++holdSampleIndex_ == kHoldSampleCount) {
    holdSampleIndex_ = 0;
    previousPeak_ = std::exchange(currentPeak_, 0.0F);
  }
  currentPeak_ = std::max(currentPeak_, magnitude);
  return std::max(currentPeak_, previousPeak_);
}

// The envelope drops at once to the gain that a peak needs, and is held there. Its mean over the
// window therefore reaches that gain, in a straight line, as the peak leaves the window.
float Limiter::process(std::span<float> block) {
  float minGain = 1;
  for (size_t index = 0; index < block.size(); index += kAudioChannelCount) {
    const glm::vec2 sample(replaceNonFinite(block[index]), replaceNonFinite(block[index + 1]));
    const float peak = holdPeak(std::max(std::abs(sample.x), std::abs(sample.y)));
    const double targetGain = kCeiling / std::max(peak, kCeiling);
    envelope_ = std::min(targetGain, envelope_ + (targetGain - envelope_) * kReleasePerSample);

    const Entry newest{sample, static_cast<float>(envelope_)};
    const Entry oldest = std::exchange(window_[windowIndex_], newest);
    windowIndex_ = (windowIndex_ + 1) % kLookAheadSampleCount;
    envelopeSum_ += static_cast<double>(newest.envelope) - oldest.envelope;

    const auto gain = static_cast<float>(envelopeSum_ / kLookAheadSampleCount);
    minGain = std::min(minGain, gain);
    // The clamp removes only rounding errors.
    block[index] = std::clamp(oldest.sample.x * gain, -kCeiling, kCeiling);
    block[index + 1] = std::clamp(oldest.sample.y * gain, -kCeiling, kCeiling);
  }
  return minGain;
}

}  // namespace takedeck
