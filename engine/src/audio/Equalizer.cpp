#include "audio/Equalizer.h"

#include <algorithm>
#include <cmath>
#include <glm/glm.hpp>

#include "audio/AudioBlock.h"

namespace takedeck {

namespace {

constexpr float kStabilityMargin = 1e-6F;
constexpr float kMinStateMagnitude = 1e-15F;

/** Ends a decay before it reaches subnormal numbers, which are slow on many processors. */
glm::vec4 flushToZero(glm::vec4 value) {
  return glm::mix(glm::vec4(0), value,
                  glm::greaterThan(glm::abs(value), glm::vec4(kMinStateMagnitude)));
}

/** One band of two equalizers. The lanes are the first's left and right, then the second's. */
struct BiquadPair {
  glm::vec4 b0, b1, b2, a1, a2;
  glm::vec4 z1, z2;

  glm::vec4 filterSample(glm::vec4 input) {
    const glm::vec4 output = b0 * input + z1;
    z1 = b1 * input + z2 - a1 * output;
    z2 = b2 * input - a2 * output;
    return output;
  }
};

glm::vec4 spreadToLanes(float first, float second) {
  return {first, first, second, second};
}

std::span<float> copyBlock(std::span<const float> block, BlockStorage& storage) {
  std::ranges::copy(block, storage.begin());
  return std::span(storage).first(block.size());
}

}  // namespace

bool BiquadCoefficients::isStable() const {
  return a2 < 1 - kStabilityMargin && std::abs(a1) < 1 + a2 - kStabilityMargin;
}

void Equalizer::processPair(Equalizer& first, std::span<float> firstBlock, Equalizer& second,
                            std::span<float> secondBlock) {
  if (first.filter_.bands == first.nextBands_ && second.filter_.bands == second.nextBands_) {
    filterPair(first.filter_, firstBlock, second.filter_, secondBlock);
    return;
  }
  for (auto [equalizer, block] : {std::pair(&first, firstBlock), std::pair(&second, secondBlock)}) {
    // The previous and the new bands form the pair, and both continue from the same state.
    BlockStorage storage;
    const auto previousBlock = copyBlock(block, storage);
    Filter previousFilter = equalizer->filter_;
    equalizer->filter_.bands = equalizer->nextBands_;
    filterPair(previousFilter, previousBlock, equalizer->filter_, block);
    crossfadeFrom(previousBlock, block);
  }
}

void Equalizer::filterPair(Filter& first, std::span<float> firstBlock, Filter& second,
                           std::span<float> secondBlock) {
  std::array<BiquadPair, kEqualizerBandCount> biquads;
  for (int band = 0; band < kEqualizerBandCount; ++band) {
    biquads[band] = {spreadToLanes(first.bands[band].b0, second.bands[band].b0),
                     spreadToLanes(first.bands[band].b1, second.bands[band].b1),
                     spreadToLanes(first.bands[band].b2, second.bands[band].b2),
                     spreadToLanes(first.bands[band].a1, second.bands[band].a1),
                     spreadToLanes(first.bands[band].a2, second.bands[band].a2),
                     {first.states[band].z1, second.states[band].z1},
                     {first.states[band].z2, second.states[band].z2}};
  }

  std::array<glm::vec4, kMaxBlockSampleCount> storage;
  const auto samples = std::span(storage).first(countSamples(firstBlock));
  for (size_t index = 0; index < samples.size(); ++index) {
    samples[index] = {firstBlock[2 * index], firstBlock[2 * index + 1], secondBlock[2 * index],
                      secondBlock[2 * index + 1]};
  }
  // With all bands in one pass, the processor overlaps their feedback latencies.
  for (auto& sample : samples) {
    for (auto& biquad : biquads) {
      sample = biquad.filterSample(sample);
    }
  }
  for (size_t index = 0; index < samples.size(); ++index) {
    const glm::vec4 sample = samples[index];
    firstBlock[2 * index] = sample.x;
    firstBlock[2 * index + 1] = sample.y;
    secondBlock[2 * index] = sample.z;
    secondBlock[2 * index + 1] = sample.w;
  }

  for (int band = 0; band < kEqualizerBandCount; ++band) {
    const glm::vec4 z1 = flushToZero(biquads[band].z1);
    const glm::vec4 z2 = flushToZero(biquads[band].z2);
    first.states[band] = {{z1.x, z1.y}, {z2.x, z2.y}};
    second.states[band] = {{z1.z, z1.w}, {z2.z, z2.w}};
  }
}

}  // namespace takedeck
