#pragma once

#include "video/PixelRange.h"
#include "video/RenderPlan.h"

namespace takedeck {

/** A rectangle within a draw call's unit square. */
struct QuadBounds {
  glm::vec2 min{0};
  glm::vec2 max{1};

  bool isEmpty() const { return min.x >= max.x || min.y >= max.y; }
};

/** Returns source pixels per target pixel, along the more reduced of the quad's centre lines. */
float getReduction(const DrawCall& call, Size targetSize);

/** Returns the part of the quad that shows `columns` and `rows`, widened by `marginPixelCount`. */
QuadBounds findQuadBounds(const DrawCall& call, PixelRange columns, PixelRange rows,
                          int marginPixelCount);

/** Returns the target rows that `bounds` may cover. Both ends are even, as 4:2:0 chroma needs. */
PixelRange findTargetRows(const DrawCall& call, QuadBounds bounds, int targetHeight);

}  // namespace takedeck
