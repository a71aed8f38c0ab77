#include "video/QuadGeometry.h"

#include <glm/glm.hpp>

namespace takedeck {

namespace {

glm::vec2 getPictureSize(const DrawCall& call) {
  return {call.frame->picture->width, call.frame->picture->height};
}

}  // namespace

float getReduction(const DrawCall& call, Size targetSize) {
  const auto projectPoint = [&](glm::vec2 point) {
    const glm::vec4 position = call.positionMatrix * glm::vec4(point, 0, 1);
    return glm::vec2(position) / position.w * glm::vec2(targetSize.width, targetSize.height);
  };
  const glm::vec2 pictureSize = getPictureSize(call);
  return std::max(glm::length(glm::vec2(call.textureMatrix[0]) * pictureSize) /
                      glm::distance(projectPoint({0, 0.5F}), projectPoint({1, 0.5F})),
                  glm::length(glm::vec2(call.textureMatrix[1]) * pictureSize) /
                      glm::distance(projectPoint({0.5F, 0}), projectPoint({0.5F, 1})));
}

QuadBounds findQuadBounds(const DrawCall& call, PixelRange columns, PixelRange rows,
                          int marginPixelCount) {
  if (rows.isEmpty()) {
    return {glm::vec2(0), glm::vec2(0)};
  }
  // The texture matrix rotates only by right angles, so two opposite corners give the rectangle.
  const glm::mat3 textureToQuad = glm::inverse(call.textureMatrix);
  const auto convertToQuad = [&](glm::ivec2 pixel) {
    const glm::vec2 point(textureToQuad * glm::vec3(glm::vec2(pixel) / getPictureSize(call), 1));
    return glm::clamp(point, 0.0F, 1.0F);
  };
  const glm::vec2 first = convertToQuad(glm::ivec2(columns.start, rows.start) - marginPixelCount);
  const glm::vec2 second = convertToQuad(glm::ivec2(columns.end, rows.end) + marginPixelCount);
  return {glm::min(first, second), glm::max(first, second)};
}

PixelRange findTargetRows(const DrawCall& call, QuadBounds bounds, int targetHeight) {
  if (bounds.isEmpty()) {
    return {};
  }
  float top = 1;
  float bottom = 0;
  for (const float x : {bounds.min.x, bounds.max.x}) {
    for (const float y : {bounds.min.y, bounds.max.y}) {
      const glm::vec4 position = call.positionMatrix * glm::vec4(x, y, 0, 1);
      if (position.w <= 0) {
        // A corner behind the viewer has no position on the target.
        return {0, targetHeight};
      }
      top = std::min(top, position.y / position.w);
      bottom = std::max(bottom, position.y / position.w);
    }
  }
  const int chromaHeight = targetHeight / 2;
  return {2 * static_cast<int>(std::floor(std::max(top, 0.0F) * chromaHeight)),
          2 * static_cast<int>(std::ceil(std::min(bottom, 1.0F) * chromaHeight))};
}

}  // namespace takedeck
