#include "audio/Equalizer.h"

#include <algorithm>
#include <cmath>

#include "audio/AudioBlock.h"

namespace takedeck {

namespace {

constexpr float kStabilityMargin = 1e-6F;
constexpr float kMinStateMagnitude = 1e-15F;

/** Ends a decay before it reaches subnormal numbers, which are slow on many processors. */
glm::vec2 flushToZero(glm::vec2 value) {
  return {std::abs(value.x) > kMinStateMagnitude ? value.x : 0,
          std::abs(value.y) > kMinStateMagnitude ? value.y : 0};
}

}  // namespace

bool BiquadCoefficients::isStable() const {
  return a2 < 1 - kStabilityMargin && std::abs(a1) < 1 + a2 - kStabilityMargin;
}

void Equalizer::process(const EqualizerBands& bands, std::span<float> block) {
  if (bands == bands_) {
    state_ = filterBlock(bands_, state_, block);
    return;
  }
  BlockStorage storage;
  const auto previous = std::span(storage).first(block.size());
  std::ranges::copy(block, previous.begin());
  filterBlock(bands_, state_, previous);
  bands_ = bands;
  state_ = filterBlock(bands_, state_, block);
  crossfadeFrom(previous, block);
}

// `bands` and `state` are copies, so the compiler knows that a write to `block` cannot change them.
Equalizer::State Equalizer::filterBlock(EqualizerBands bands, State state, std::span<float> block) {
  if (bands == EqualizerBands{}) {
    return {};
  }
  // With all bands in one pass, the processor overlaps their feedback latencies.
  for (size_t index = 0; index < block.size(); index += kAudioChannelCount) {
    glm::vec2 sample(block[index], block[index + 1]);
    for (int bandIndex = 0; bandIndex < kEqualizerBandCount; ++bandIndex) {
      const auto& band = bands[bandIndex];
      auto& [first, second] = state[bandIndex];
      const glm::vec2 output = band.b0 * sample + first;
      first = band.b1 * sample + second - band.a1 * output;
      second = band.b2 * sample - band.a2 * output;
      sample = output;
    }
    block[index] = sample.x;
    block[index + 1] = sample.y;
  }
  for (auto& [first, second] : state) {
    first = flushToZero(first);
    second = flushToZero(second);
  }
  return state;
}

}  // namespace takedeck
