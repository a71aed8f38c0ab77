#include "video/Compositor.h"

#include <array>
#include <glm/glm.hpp>

#include "core/PictureScaler.h"

namespace takedeck {

namespace {

constexpr float kNegligibleWeight = 0.0005F;
/** A picture reduced by more than three is read from mipmaps, or fine detail would shimmer. */
constexpr float kMaxBilinearReduction = 3.01F;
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

/** Returns source pixels per target pixel, along the more reduced of the quad's centre lines. */
float getReduction(const DrawCall& call, Size targetSize) {
  const auto projectPoint = [&](glm::vec2 point) {
    const glm::vec4 position = call.positionMatrix * glm::vec4(point, 0, 1);
    return glm::vec2(position) / position.w * glm::vec2(targetSize.width, targetSize.height);
  };
  const glm::vec2 pictureSize(call.frame->picture->width, call.frame->picture->height);
  return std::max(glm::length(glm::vec2(call.textureMatrix[0]) * pictureSize) /
                      glm::distance(projectPoint({0, 0.5F}), projectPoint({1, 0.5F})),
                  glm::length(glm::vec2(call.textureMatrix[1]) * pictureSize) /
                      glm::distance(projectPoint({0.5F, 0}), projectPoint({0.5F, 1})));
}

/** Limits drawing to `rows`, fractions of the height, and a margin for the filter's reach. */
void setScissorRows(const TargetPlane& plane, glm::vec2 rows) {
  constexpr float kMargin = 0.02F;
  const glm::vec2 planeRows = plane.isBottomUp ? 1.0F - glm::vec2(rows.y, rows.x) : rows;
  const int start = static_cast<int>((planeRows.x - kMargin) * plane.size.height) - 1;
  const int end = static_cast<int>((planeRows.y + kMargin) * plane.size.height) + 2;
  glEnable(GL_SCISSOR_TEST);
  glScissor(0, start, plane.size.width, end - start);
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

Effect Compositor::Layer::getEffect() const {
  if (crossFadePicture != nullptr) {
    return Effect::CrossFade;
  }
  if (mask) {
    return Effect::Mask;
  }
  return call.isAxisAligned() ? Effect::None : Effect::AntialiasedEdges;
}

Compositor::Compositor() {
  // Every shader is compiled now, so that none is compiled on air.
  for (const auto& [sampling, componentCount] : kShaderInputsAndOutputs) {
    for (const auto effect :
         {Effect::None, Effect::AntialiasedEdges, Effect::Mask, Effect::CrossFade}) {
      const ShaderVariant variant{sampling, componentCount, effect};
      shaders_.emplace(variant, variant);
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

Compositor::Layer Compositor::uploadLayer(const DrawCall& call, Size targetSize) {
  auto& texture = sourceTextures_[call.sourceId];
  texture.idleFrameCount = 0;
  if (texture.uploadedFrame.lock() != call.frame) {
    const AVFrame& picture = *call.frame->picture;
    const auto pixelFormat = static_cast<AVPixelFormat>(picture.format);
    const Size size{picture.width, picture.height};
    if (!texture.picture || !texture.picture->hasLayout(pixelFormat, size)) {
      texture.picture.emplace(pixelFormat, size);
    }
    texture.picture->upload(picture);
    texture.uploadedFrame = call.frame;
  }
  if (getReduction(call, targetSize) <= kMaxBilinearReduction) {
    return {&*texture.picture, call};
  }
  texture.picture->updateMipmaps();
  return {&*texture.picture, call, TextureFilter::Trilinear};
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
  DrawUniforms uniforms{getProjection(plane) * call.positionMatrix, call.textureMatrix,
                        plane.fromRgb, layer.mask.value_or(Mask{}), layer.crossFadeAmount};
  PlaneSampling sampling = PlaneSampling::None;
  if (layer.picture != nullptr) {
    const bool isUntransformed =
        call.positionMatrix == glm::mat4(1.0F) && call.textureMatrix == glm::mat3(1.0F);
    const auto unscaledSize = isUntransformed ? std::optional(plane.size) : std::nullopt;
    layer.picture->bindTextures(0, layer.filter, unscaledSize);
    if (layer.crossFadePicture != nullptr) {
      layer.crossFadePicture->bindTextures(kCrossFadeTextureUnit, layer.filter, unscaledSize);
    }
    if (isUntransformed && call.frame && call.frame->hasAlpha) {
      // Most of a lower third's picture is transparent.
      setScissorRows(plane, layer.picture->getVisibleRows());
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
  uniforms.colorMatrix *= call.opacity;
  if (layer.needsBlending()) {
    glEnable(GL_BLEND);
  } else {
    glDisable(GL_BLEND);
  }
  ShaderVariant variant{sampling, plane.componentCount, layer.getEffect()};
  variant.componentCount = shaders_.contains(variant) ? plane.componentCount : 3;
  shaders_.at(variant).drawQuad(uniforms);
  glDisable(GL_SCISSOR_TEST);
}

void Compositor::drawLayers(const std::vector<Layer>& layers,
                            const std::vector<TargetPlane>& planes) const {
  // One pass per plane: on a tiled GPU, each change of framebuffer stores and reloads it.
  for (const auto& plane : planes) {
    glBindFramebuffer(GL_FRAMEBUFFER, plane.framebuffer);
    glViewport(0, 0, plane.size.width, plane.size.height);
    const glm::vec4 black = plane.fromRgb * glm::vec4(0, 0, 0, 1);
    glClearColor(black.r, black.g, black.b, black.a);
    glClear(GL_COLOR_BUFFER_BIT);
    for (const auto& layer : layers) {
      drawLayer(layer, plane);
    }
  }
}

void Compositor::drawPlan(const RenderPlan& plan, const std::vector<TargetPlane>& planes) {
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
  drawLayers(layers, planes);
}

}  // namespace takedeck
