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

  /**
   * For a plan without `incoming` whose first layer maps one to one to the NV12 `planes`. Draws
   * only the rows that its other layers cover, and returns them.
   */
  PixelRange drawOverlaidRows(const RenderPlan& plan, const std::vector<TargetPlane>& planes);

  /** Called once a frame. Frees the textures that have not been drawn for some seconds. */
  void releaseIdleTextures();

 private:
  struct SourceTexture {
    std::weak_ptr<const VideoFrame> uploadedFrame;
    PixelRange uploadedRows;
    std::optional<GlPicture> picture;
    int idleFrameCount = 0;
  };

  /** A draw call whose picture is in textures. Without a picture it draws black. */
  struct Layer {
    const GlPicture* picture = nullptr;
    DrawCall call;
    TextureFilter filter = TextureFilter::Bilinear;
    /** The quad is transparent outside of it. */
    QuadBounds visibleBounds;
    std::optional<Mask> mask;
    const GlPicture* crossFadePicture = nullptr;
    float crossFadeAmount = 0;

    /** Whether both fill the frame and are read and converted in the same way. */
    bool canCrossFadeTo(const Layer& other) const;
    bool needsBlending() const;
    Effect getEffect(PlaneSampling sampling) const;
  };

  GlPicture& uploadRows(const DrawCall& call, PixelRange rows);
  Layer uploadLayer(const DrawCall& call, Size targetSize);
  std::vector<Layer> uploadLayers(const std::vector<DrawCall>& calls, Size targetSize);
  Layer flattenComposition(const std::vector<DrawCall>& calls,
                           const std::vector<TargetPlane>& planes);
  void appendIncoming(const RenderPlan& plan, const std::vector<TargetPlane>& planes,
                      std::vector<Layer>& layers);
  std::vector<Layer> uploadPlan(const RenderPlan& plan, const std::vector<TargetPlane>& planes);
  void drawLayers(const std::vector<Layer>& layers, const std::vector<TargetPlane>& planes,
                  std::optional<PixelRange> rows = std::nullopt) const;
  void drawLayer(const Layer& layer, const TargetPlane& plane) const;

  std::map<ShaderVariant, PictureShader> shaders_;
  std::map<std::string, SourceTexture> sourceTextures_;
  std::optional<GlPicture> flattenedPicture_;
};

}  // namespace takedeck
