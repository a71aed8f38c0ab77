#include "audio/AudioBlock.h"

#include <algorithm>
#include <glm/common.hpp>

namespace takedeck {

namespace {

constexpr size_t kEdgeFadeSize = kEdgeFadeSampleCount * kAudioChannelCount;

}  // namespace

void applyGain(std::span<float> block, const GainRamp& ramp) {
  const int sampleCount = countSamples(block);
  const glm::vec2 start = ramp.start;
  const glm::vec2 step = (ramp.end - start) / static_cast<float>(std::max(sampleCount, 1));
  for (int index = 0; index < sampleCount; ++index) {
    const glm::vec2 gains = start + step * static_cast<float>(index);
    block[2 * index] *= gains.x;
    block[2 * index + 1] *= gains.y;
  }
}

void addToBus(std::span<const float> block, const GainRamp& ramp, std::span<float> bus) {
  if (ramp.isSilent()) {
    return;
  }
  const int sampleCount = countSamples(block);
  const glm::vec2 start = ramp.start;
  const glm::vec2 step = (ramp.end - start) / static_cast<float>(sampleCount);
  for (int index = 0; index < sampleCount; ++index) {
    const glm::vec2 gains = start + step * static_cast<float>(index);
    bus[2 * index] += block[2 * index] * gains.x;
    bus[2 * index + 1] += block[2 * index + 1] * gains.y;
  }
}

void crossfadeFrom(std::span<const float> previous, std::span<float> block) {
  applyGain(block, {glm::vec2(0), glm::vec2(1)});
  addToBus(previous, {glm::vec2(1), glm::vec2(0)}, block);
}

void fadeInStart(std::span<float> block) {
  applyGain(block.first(std::min(block.size(), kEdgeFadeSize)), {glm::vec2(0), glm::vec2(1)});
}

void fadeOutEnd(std::span<float> block) {
  applyGain(block.last(std::min(block.size(), kEdgeFadeSize)), {glm::vec2(1), glm::vec2(0)});
}

glm::vec2 measurePeaks(std::span<const float> block) {
  // Independent maxima let the compiler use vector instructions. Even lanes are the left side.
  constexpr size_t kLaneCount = 32;
  std::array<float, kLaneCount> lanes{};
  for (size_t offset = 0; offset < block.size(); offset += kLaneCount) {
    const size_t laneCount = std::min(kLaneCount, block.size() - offset);
    for (size_t lane = 0; lane < laneCount; ++lane) {
      lanes[lane] = std::max(lanes[lane], std::abs(block[offset + lane]));
    }
  }
  glm::vec2 peaks(0);
  for (size_t lane = 0; lane < kLaneCount; lane += kAudioChannelCount) {
    peaks = glm::max(peaks, glm::vec2(lanes[lane], lanes[lane + 1]));
  }
  return peaks;
}

}  // namespace takedeck
