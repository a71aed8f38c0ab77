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
  glm::vec2 peaks(0);
  for (size_t index = 0; index < block.size(); index += kAudioChannelCount) {
    peaks.x = std::max(peaks.x, std::abs(block[index]));
    peaks.y = std::max(peaks.y, std::abs(block[index + 1]));
  }
  return peaks;
}

}  // namespace takedeck
