#include "audio/InputStage.h"

#include <algorithm>
#include <cmath>

namespace takedeck {

namespace {

/** +60 dBFS. Anything larger is corrupt data, and could overflow in later stages. */
constexpr float kMaxMagnitude = 1000;

}  // namespace

std::span<float> InputStage::process(std::span<const float> input, int sampleCount) {
  const size_t blockSize = sampleCount * kAudioChannelCount;
  const size_t inputSize = std::min(input.size(), blockSize);
  const auto samples = std::span(storage_).first(kHeldSize + blockSize);

  std::ranges::copy(heldSamples_, samples.begin());
  // The comparison is also false for NaN.
  std::ranges::transform(input.first(inputSize), samples.begin() + kHeldSize, [](float value) {
    return std::abs(value) <= kMaxMagnitude ? value : 0.0F;
  });
  if (!isRunning_) {
    fadeInStart(samples.subspan(kHeldSize, inputSize));
  }
  isRunning_ = inputSize == blockSize;
  if (!isRunning_) {
    fadeOutEnd(samples.first(kHeldSize + inputSize));
    std::ranges::fill(samples.subspan(kHeldSize + inputSize), 0.0F);
  }
  std::ranges::copy(samples.last(kHeldSize), heldSamples_.begin());
  return samples.first(blockSize);
}

}  // namespace takedeck
