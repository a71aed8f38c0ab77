#pragma once

#include <array>
#include <glm/vec2.hpp>
#include <span>

#include "core/Format.h"

// A block is one frame period of interleaved stereo. Sample counts are per audio channel.
namespace takedeck {

/** The block length at the lowest frame rate. */
constexpr int kMaxBlockSampleCount = kSampleRate / 25;
using BlockStorage = std::array<float, kMaxBlockSampleCount * kAudioChannelCount>;

/** The length of the fade where a signal starts or stops: 2 ms. */
constexpr int kEdgeFadeSampleCount = 96;

inline int countSamples(std::span<const float> block) {
  return static_cast<int>(block.size()) / kAudioChannelCount;
}

/** Left and right gains that move linearly from `start` to `end` during one block. */
struct GainRamp {
  glm::vec2 start{0};
  glm::vec2 end{0};

  /** Begins the next block's ramp where this one ended. */
  void advanceTo(glm::vec2 target) { *this = {end, target}; }
  bool isSilent() const { return start == glm::vec2(0) && end == glm::vec2(0); }
};

void applyGain(std::span<float> block, const GainRamp& ramp);
/** Adds `block`, scaled by `ramp`, to `bus`, which has the same size. */
void addToBus(std::span<const float> block, const GainRamp& ramp, std::span<float> bus);
/** Makes `block` begin as `previous`, which has the same size, and end as itself. */
void crossfadeFrom(std::span<const float> previous, std::span<float> block);

/** Fades the first kEdgeFadeSampleCount samples, or all of a shorter block. */
void fadeInStart(std::span<float> block);
/** Fades the last kEdgeFadeSampleCount samples, or all of a shorter block. */
void fadeOutEnd(std::span<float> block);

/** Returns the largest left and right magnitudes. */
glm::vec2 measurePeaks(std::span<const float> block);

}  // namespace takedeck
