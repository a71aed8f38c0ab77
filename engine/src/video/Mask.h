#pragma once

#include <glm/vec2.hpp>

namespace takedeck {

/** Covers the points whose scaled distance from `center` is below `radius`, in quad coordinates. */
struct Mask {
  glm::vec2 center{0};
  glm::vec2 scale{0};
  float radius = 0;
  /** The width of the ramp that ends at `radius`. */
  float softness = 0;

  bool operator==(const Mask&) const = default;
};

}  // namespace takedeck
