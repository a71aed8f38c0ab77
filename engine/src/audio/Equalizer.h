#pragma once

#include <array>
#include <glm/vec2.hpp>
#include <span>

namespace takedeck {

/** H(z) = (b0 + b1/z + b2/z^2) / (1 + a1/z + a2/z^2). The default passes its input unchanged. */
struct BiquadCoefficients {
  float b0 = 1;
  float b1 = 0;
  float b2 = 0;
  float a1 = 0;
  float a2 = 0;

  /** Whether both poles are inside the unit circle, by a margin for rounding errors. */
  bool isStable() const;
  bool operator==(const BiquadCoefficients&) const = default;
};

constexpr int kEqualizerBandCount = 3;
using EqualizerBands = std::array<BiquadCoefficients, kEqualizerBandCount>;

/** Three stereo biquads in series. Owned by the render thread. */
class Equalizer {
 public:
  /** Filters `block` in place. Changed `bands` are crossfaded in during the block. */
  void process(const EqualizerBands& bands, std::span<float> block);

 private:
  /** The two registers of the transposed direct form II. */
  struct BiquadState {
    glm::vec2 first{0};
    glm::vec2 second{0};
  };
  using State = std::array<BiquadState, kEqualizerBandCount>;

  /** Returns the state after the block. */
  static State filterBlock(EqualizerBands bands, State state, std::span<float> block);

  EqualizerBands bands_;
  State state_;
};

}  // namespace takedeck
