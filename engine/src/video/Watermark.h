#pragma once

#include "video/RenderPlan.h"

namespace takedeck {

/** The "Takedeck" wordmark for the bottom right corner. Owned by one thread. */
class Watermark {
 public:
  Watermark();

  /** Returns nothing unless the scene has `hasWatermark`. */
  std::optional<DrawCall> createDrawCall(const SceneSnapshot& snapshot) const;

 private:
  VideoFramePtr frame_;
};

}  // namespace takedeck
