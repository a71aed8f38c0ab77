#include "video/Compositor.h"

#include <array>
#include <glm/glm.hpp>

#include "core/PictureScaler.h"
#include "video/ColorMatrix.h"

namespace takedeck {

namespace {

constexpr float kNegligibleWeight = 0.0005F;
/** A picture reduced by more than three is read from mipmaps, or fine detail would shimmer. */
constexpr float kMaxBilinearReduction = 3.01F;
/** How many source pixels away from a sample its filter still reads. */
constexpr int kBilinearRadius = 1;
constexpr int kTrilinearRadius = 64;
constexpr int kMaxIdleFrameCount = 150;

/** A sampling without an entry for the target's component count uses its entry for three. */
constexpr std::array<std::pair<PlaneSampling, int>, 10> kShaderInputsAndOutputs{{
    {PlaneSampling::None, 3},
    {PlaneSampling::Rgba, 1},
    {PlaneSampling::Rgba, 2},
    {PlaneSampling::Rgba, 3},
    {PlaneSampling::Luma, 1},
    {PlaneSampling::Nv12Chroma, 2},
    {PlaneSampling::Nv12, 3},
    {PlaneSampling::Yuv420Chroma, 2},
    {PlaneSampling::Yuv420, 3},
    {PlaneSampling::Hdr, 3},
}};

/** Returns the matrix from frame coordinates to the clip space of `plane`. */
glm::mat4 getProjection(const TargetPlane& plane) {
  const float ySign = plane.isBottomUp ? -1.0F : 1.0F;
  return {glm::vec4(2, 0, 0, 0), glm::vec4(0, 2 * ySign, 0, 0), glm::vec4(0),
          glm::vec4(-1, -ySign, 0, 1)};
}

/** Leaves out the planes that `colorMatrix` gives no weight. */
PlaneSampling chooseSampling(AVPixelFormat pixelFormat, const glm::mat4& colorMatrix,
                             int componentCount) {
  if (pixelFormat == AV_PIX_FMT_RGBA) {
    return PlaneSampling::Rgba;
  }
  if (componentCount == 1 &&
      glm::length(colorMatrix[1]) + glm::length(colorMatrix[2]) < kNegligibleWeight) {
    return PlaneSampling::Luma;
  }
  const bool needsLuma = componentCount != 2 || glm::length(colorMatrix[0]) >= kNegligibleWeight;
  if (pixelFormat == AV_PIX_FMT_NV12) {
    return needsLuma ? PlaneSampling::Nv12 : PlaneSampling::Nv12Chroma;
  }
  return needsLuma ? PlaneSampling::Yuv420 : PlaneSampling::Yuv420Chroma;
}

bool readsOnlyLumaOrChroma(PlaneSampling sampling) {
  return sampling == PlaneSampling::Luma || sampling == PlaneSampling::Nv12Chroma ||
         sampling == PlaneSampling::Yuv420Chroma;
}

}  // namespace

bool Compositor::Layer::canCrossFadeTo(const Layer& other) const {
  const auto isPlainPicture = [](const Layer& layer) {
    return layer.call.frame && layer.call.coversFrame() && !isHdr(*layer.call.frame->picture);
  };
  return isPlainPicture(*this) && isPlainPicture(other) && filter == other.filter &&
         call.textureMatrix == other.call.textureMatrix &&
         picture->getPixelFormat() == other.picture->getPixelFormat() &&
         picture->getToRgbMatrix() == other.picture->getToRgbMatrix();
}

bool Compositor::Layer::needsBlending() const {
  return call.opacity < 1 || mask || !call.isAxisAligned() || (call.frame && call.frame->hasAlpha);
}

Effect Compositor::Layer::getEffect(PlaneSampling sampling) const {
  if (crossFadePicture != nullptr) {
    return Effect::CrossFade;
  }
  if (mask) {
    return Effect::Mask;
  }
  if (readsOnlyLumaOrChroma(sampling) && picture->isBt709LimitedRange() && !needsBlending()) {
    return Effect::Copy;
  }
  return call.isAxisAligned() ? Effect::None : Effect::AntialiasedEdges;
}

Compositor::Compositor() {
  // Every shader is compiled now, so that none is compiled on air.
  for (const auto& [sampling, componentCount] : kShaderInputsAndOutputs) {
    for (const auto effect :
         {Effect::None, Effect::AntialiasedEdges, Effect::Mask, Effect::CrossFade, Effect::Copy}) {
      if (effect != Effect::Copy || readsOnlyLumaOrChroma(sampling)) {
        const ShaderVariant variant{sampling, componentCount, effect};
        shaders_.emplace(variant, variant);
      }
    }
  }
  glBlendFunc(GL_ONE, GL_ONE_MINUS_SRC_ALPHA);
  glDisable(GL_DITHER);
}

void Compositor::releaseIdleTextures() {
  for (auto& [sourceId, texture] : sourceTextures_) {
    ++texture.idleFrameCount;
  }
  std::erase_if(sourceTextures_,
                [](const auto& entry) { return entry.second.idleFrameCount > kMaxIdleFrameCount; });
}

GlPicture& Compositor::uploadRows(const DrawCall& call, PixelRange rows) {
  const AVFrame& picture = *call.frame->picture;
  const auto pixelFormat = static_cast<AVPixelFormat>(picture.format);
  const Size size{picture.width, picture.height};
  auto& texture = sourceTextures_[call.sourceId];
  texture.idleFrameCount = 0;
  if (!texture.picture || !texture.picture->hasLayout(pixelFormat, size)) {
    texture.picture.emplace(pixelFormat, size);
  }
  if (texture.uploadedFrame.lock() != call.frame || !texture.uploadedRows.contains(rows)) {
    texture.picture->upload(picture, rows);
    texture.uploadedFrame = call.frame;
    texture.uploadedRows = rows;
  }
  return *texture.picture;
}

Compositor::Layer Compositor::uploadLayer(const DrawCall& call, Size targetSize) {
  GlPicture& picture = uploadRows(call, {0, call.frame->picture->height});
  Layer layer{&picture, call};
  if (getReduction(call, targetSize) > kMaxBilinearReduction) {
    picture.updateMipmaps();
    layer.filter = TextureFilter::Trilinear;
  }
  if (call.frame->hasAlpha) {
    layer.visibleBounds = findQuadBounds(
        call, picture.getVisibleColumns(), picture.getVisibleRows(),
        layer.filter == TextureFilter::Trilinear ? kTrilinearRadius : kBilinearRadius);
  }
  return layer;
}

std::vector<Compositor::Layer> Compositor::uploadLayers(const std::vector<DrawCall>& calls,
                                                        Size targetSize) {
  std::vector<Layer> layers;
  layers.reserve(calls.size());
  for (const auto& call : calls) {
    layers.push_back(uploadLayer(call, targetSize));
  }
  return layers;
}

/** Returns the composition as one opaque layer that fills the frame. */
Compositor::Layer Compositor::flattenComposition(const std::vector<DrawCall>& calls,
                                                 const std::vector<TargetPlane>& planes) {
  const Size size = planes.front().size;
  if (calls.empty()) {
    return {};
  }
  if (calls.size() == 1 && calls.front().coversFrame()) {
    return uploadLayer(calls.front(), size);
  }
  const AVPixelFormat pixelFormat = planes.size() == 1 ? AV_PIX_FMT_RGBA : AV_PIX_FMT_NV12;
  if (!flattenedPicture_ || !flattenedPicture_->hasLayout(pixelFormat, size)) {
    flattenedPicture_.emplace(pixelFormat, size);
  }
  drawLayers(uploadLayers(calls, size), flattenedPicture_->getTargetPlanes());
  return {&*flattenedPicture_};
}

void Compositor::appendIncoming(const RenderPlan& plan, const std::vector<TargetPlane>& planes,
                                std::vector<Layer>& layers) {
  Layer incoming = flattenComposition(plan.incoming, planes);
  if (!plan.incomingMask && !layers.empty() && layers.back().canCrossFadeTo(incoming)) {
    layers.back().crossFadePicture = incoming.picture;
    layers.back().crossFadeAmount = plan.incomingOpacity;
    return;
  }
  incoming.call.opacity = plan.incomingOpacity;
  incoming.mask = plan.incomingMask;
  layers.push_back(std::move(incoming));
}

void Compositor::drawLayer(const Layer& layer, const TargetPlane& plane) const {
  const DrawCall& call = layer.call;
  DrawUniforms uniforms{.positionMatrix = getProjection(plane) * call.positionMatrix,
                        .textureMatrix = call.textureMatrix,
                        .bounds = layer.visibleBounds,
                        .colorMatrix = getRgbToPlaneMatrix(plane.componentCount),
                        .opacity = call.opacity,
                        .mask = layer.mask.value_or(Mask{}),
                        .crossFadeAmount = layer.crossFadeAmount};
  PlaneSampling sampling = PlaneSampling::None;
  if (layer.picture != nullptr) {
    const bool isUntransformed =
        call.positionMatrix == glm::mat4(1.0F) && call.textureMatrix == glm::mat3(1.0F);
    const auto unscaledSize = isUntransformed ? std::optional(plane.size) : std::nullopt;
    layer.picture->bindTextures(0, layer.filter, unscaledSize);
    if (layer.crossFadePicture != nullptr) {
      layer.crossFadePicture->bindTextures(kCrossFadeTextureUnit, layer.filter, unscaledSize);
    }
    if (call.frame && isHdr(*call.frame->picture)) {
      sampling = PlaneSampling::Hdr;
      uniforms.hdrToRgbMatrix = layer.picture->getToRgbMatrix();
      uniforms.isHlg = call.frame->picture->color_trc == AVCOL_TRC_ARIB_STD_B67;
    } else {
      uniforms.colorMatrix *= layer.picture->getToRgbMatrix();
      sampling = chooseSampling(layer.picture->getPixelFormat(), uniforms.colorMatrix,
                                plane.componentCount);
    }
  }
  if (layer.needsBlending()) {
    glEnable(GL_BLEND);
  } else {
    glDisable(GL_BLEND);
  }
  ShaderVariant variant{sampling, plane.componentCount, layer.getEffect(sampling)};
  variant.componentCount = shaders_.contains(variant) ? plane.componentCount : 3;
  shaders_.at(variant).drawQuad(uniforms);
}

void Compositor::drawLayers(const std::vector<Layer>& layers,
                            const std::vector<TargetPlane>& planes,
                            std::optional<PixelRange> rows) const {
  // One pass per plane: on a tiled GPU, each change of framebuffer stores and reloads it.
  for (size_t index = 0; index < planes.size(); ++index) {
    const TargetPlane& plane = planes[index];
    glBindFramebuffer(GL_FRAMEBUFFER, plane.framebuffer);
    glViewport(0, 0, plane.size.width, plane.size.height);
    if (rows) {
      const PixelRange planeRows = rows->convertToPlane(index);
      glEnable(GL_SCISSOR_TEST);
      glScissor(0, planeRows.start, plane.size.width, planeRows.getCount());
    }
    const glm::vec4 black = getRgbToPlaneMatrix(plane.componentCount) * glm::vec4(0, 0, 0, 1);
    glClearColor(black.r, black.g, black.b, black.a);
    glClear(GL_COLOR_BUFFER_BIT);
    for (const auto& layer : layers) {
      drawLayer(layer, plane);
    }
  }
  glDisable(GL_SCISSOR_TEST);
}

std::vector<Compositor::Layer> Compositor::uploadPlan(const RenderPlan& plan,
                                                      const std::vector<TargetPlane>& planes) {
  const Size size = planes.front().size;
  auto layers = uploadLayers(plan.base, size);
  if (plan.incomingOpacity > 0) {
    appendIncoming(plan, planes, layers);
  }
  for (const auto& call : plan.overlays) {
    layers.push_back(uploadLayer(call, size));
  }
  if (plan.fadeAmount > 0) {
    layers.push_back({.call = {.opacity = plan.fadeAmount}});
  }
  if (plan.watermark) {
    layers.push_back(uploadLayer(*plan.watermark, size));
  }
  return layers;
}

void Compositor::drawPlan(const RenderPlan& plan, const std::vector<TargetPlane>& planes) {
  drawLayers(uploadPlan(plan, planes), planes);
}

PixelRange Compositor::drawOverlaidRows(const RenderPlan& plan,
                                        const std::vector<TargetPlane>& planes) {
  RenderPlan overlayPlan = plan;
  overlayPlan.base.erase(overlayPlan.base.begin());
  auto layers = uploadPlan(overlayPlan, planes);
  PixelRange rows;
  for (const auto& layer : layers) {
    rows = rows.merge(findTargetRows(layer.call, layer.visibleBounds, planes.front().size.height));
  }
  if (!rows.isEmpty()) {
    const DrawCall& background = plan.base.front();
    layers.insert(layers.begin(), {&uploadRows(background, rows), background});
    drawLayers(layers, planes, rows);
  }
  return rows;
}

}  // namespace takedeck
