#pragma once

#include <glm/mat3x3.hpp>

#include "video/Scene.h"

namespace takedeck {

/** A draw item resolved against its source's current picture. */
struct DrawCall {
  std::string sourceId;
  VideoFramePtr frame;
  /** From the unit square to the frame, and from the unit square to texture coordinates. */
  glm::mat4 positionMatrix{1.0F};
  glm::mat3 textureMatrix{1.0F};
  float opacity = 1;

  bool operator==(const DrawCall&) const = default;
  bool coversFrame() const;
};

/** What to draw for one feed. Equal plans give equal pictures, so the second is not drawn. */
struct RenderPlan {
  std::vector<DrawCall> base;
  /** Blended over `base` while `transitionPosition` is above 0. */
  std::vector<DrawCall> incoming;
  TransitionType transitionType = TransitionType::Mix;
  float transitionPosition = 0;
  std::vector<DrawCall> overlays;
  float fadeAmount = 0;

  bool operator==(const RenderPlan&) const = default;
};

RenderPlan planFeed(const SceneSnapshot& snapshot, const std::string& feedId);

}  // namespace takedeck
