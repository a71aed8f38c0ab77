#pragma once

#include "audio/AudioBlock.h"

namespace takedeck {

/**
 * Silences an input's invalid samples and fades it where it starts and stops. An input stops
 * without notice, so kEdgeFadeSampleCount samples are held back. Owned by the render thread.
 */
class InputStage {
 public:
  /** Returns `sampleCount` samples, valid until the next call. A shorter `input` has stopped. */
  std::span<float> process(std::span<const float> input, int sampleCount);

 private:
  static constexpr size_t kHeldSize = kEdgeFadeSampleCount * kAudioChannelCount;

  std::array<float, kHeldSize> heldSamples_{};
  std::array<float, kHeldSize + std::tuple_size_v<BlockStorage>> storage_{};
  bool isRunning_ = false;
};

}  // namespace takedeck
