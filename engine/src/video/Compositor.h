#pragma once

#include <map>
#include <optional>

#include "video/GlPicture.h"
#include "video/PictureShader.h"
#include "video/RenderPlan.h"

namespace takedeck {

/** Draws render plans into Y and UV planes or into RGB. Owned by the thread of its context. */
class Compositor {
 public:
  Compositor();

  /** `planes` are the two planes of an NV12 picture, or one RGB plane. */
  void drawPlan(const RenderPlan& plan, const std::vector<TargetPlane>& planes);

  /** Frees the textures of sources that are no longer in `snapshot`. */
  void releaseUnusedTextures(const SceneSnapshot& snapshot);

 private:
  struct SourceTexture {
    VideoFramePtr uploadedFrame;
    std::optional<GlPicture> picture;
  };

  const GlPicture& uploadFrame(const DrawCall& call);
  void drawComposition(const std::vector<DrawCall>& calls, const std::vector<TargetPlane>& planes);
  void drawIncoming(const RenderPlan& plan, const std::vector<TargetPlane>& planes);
  void drawPicture(const GlPicture& picture, const DrawCall& call,
                   const std::vector<TargetPlane>& planes);
  void drawBlack(float opacity, const std::vector<TargetPlane>& planes);

  std::map<PlaneSampling, PictureShader> shaders_;
  std::map<std::string, SourceTexture> sourceTextures_;
  std::optional<GlPicture> incomingPicture_;
};

}  // namespace takedeck
