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
  /** The next block crossfades to changed `bands`. */
  void setBands(const EqualizerBands& bands) { nextBands_ = bands; }

  /**
   * Filters two blocks of equal size in place, each with its own equalizer. Two stereo signals
   * fill a 4-float vector register, so the pair takes about as long as one would.
   */
  static void processPair(Equalizer& first, std::span<float> firstBlock, Equalizer& second,
                          std::span<float> secondBlock);

 private:
  /** The two registers of the transposed direct form II. */
  struct BiquadState {
    glm::vec2 z1{0};
    glm::vec2 z2{0};
  };

  struct Filter {
    EqualizerBands bands;
    std::array<BiquadState, kEqualizerBandCount> states;
  };

  static void filterPair(Filter& first, std::span<float> firstBlock, Filter& second,
                         std::span<float> secondBlock);

  Filter filter_;
  EqualizerBands nextBands_;
};

}  // namespace takedeck
