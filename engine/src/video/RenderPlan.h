#pragma once

#include <glm/mat3x3.hpp>

#include "video/Mask.h"
#include "video/Scene.h"

namespace takedeck {

/** A draw item resolved against its source's current picture. */
struct DrawCall {
  /** Names the texture that holds `frame`. */
  std::string sourceId;
  VideoFramePtr frame;
  /** From the unit square to the frame, and from the unit square to texture coordinates. */
  glm::mat4 positionMatrix{1.0F};
  glm::mat3 textureMatrix{1.0F};
  float opacity = 1;

  bool operator==(const DrawCall&) const = default;
  bool coversFrame() const;
  /** Whether the quad is an upright rectangle, whose edges need no antialiasing. */
  bool isAxisAligned() const;
};

/** What to draw for one feed. Equal plans give equal pictures, so the second is not drawn. */
struct RenderPlan {
  std::vector<DrawCall> base;
  /** Blended over `base` as one picture, if `incomingOpacity` is above 0. */
  std::vector<DrawCall> incoming;
  float incomingOpacity = 0;
  std::optional<Mask> incomingMask;
  std::vector<DrawCall> overlays;
  float fadeAmount = 0;
  /** Drawn last, so that fade to black leaves it visible. */
  std::optional<DrawCall> watermark;

  bool operator==(const RenderPlan&) const = default;
};

RenderPlan planFeed(const SceneSnapshot& snapshot, const std::string& feedId);

}  // namespace takedeck
