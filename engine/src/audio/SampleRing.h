#pragma once

#include <algorithm>
#include <cstdint>
#include <span>
#include <vector>

#include "core/Format.h"

namespace takedeck {

/** Circular stereo storage, addressed by a non-negative sample index. Its owner synchronizes it. */
class SampleRing {
 public:
  explicit SampleRing(int sampleCapacity) : values_(sampleCapacity * kAudioChannelCount) {}

  void write(int64_t sampleIndex, std::span<const float> block) {
    const size_t offset = getOffset(sampleIndex);
    const size_t headSize = std::min(block.size(), values_.size() - offset);
    std::copy_n(block.data(), headSize, values_.data() + offset);
    std::copy_n(block.data() + headSize, block.size() - headSize, values_.data());
  }

  void read(int64_t sampleIndex, std::span<float> block) const {
    const size_t offset = getOffset(sampleIndex);
    const size_t headSize = std::min(block.size(), values_.size() - offset);
    std::copy_n(values_.data() + offset, headSize, block.data());
    std::copy_n(values_.data(), block.size() - headSize, block.data() + headSize);
  }

  void clear() { std::ranges::fill(values_, 0.0F); }

 private:
  size_t getOffset(int64_t sampleIndex) const {
    return sampleIndex * kAudioChannelCount % values_.size();
  }

  std::vector<float> values_;
};

}  // namespace takedeck
