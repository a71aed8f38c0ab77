#include "video/Compositor.h"

#include <glm/glm.hpp>

namespace takedeck {

namespace {

constexpr float kNegligibleWeight = 0.0005F;

/** Binds `plane` and returns the matrix from frame coordinates to its clip space. */
glm::mat4 bindPlane(const TargetPlane& plane) {
  glBindFramebuffer(GL_FRAMEBUFFER, plane.framebuffer);
  glViewport(0, 0, plane.size.width, plane.size.height);
  const float ySign = plane.isBottomUp ? -1.0F : 1.0F;
  return {glm::vec4(2, 0, 0, 0), glm::vec4(0, 2 * ySign, 0, 0), glm::vec4(0),
          glm::vec4(-1, -ySign, 0, 1)};
}

void setBlending(bool isEnabled) {
  if (isEnabled) {
    glEnable(GL_BLEND);
  } else {
    glDisable(GL_BLEND);
  }
}

PlaneSampling chooseSampling(const GlPicture& picture, const glm::mat4& colorMatrix) {
  if (picture.getPixelFormat() == AV_PIX_FMT_RGBA) {
    return PlaneSampling::Rgba;
  }
  if (glm::length(colorMatrix[1]) + glm::length(colorMatrix[2]) < kNegligibleWeight) {
    return PlaneSampling::Luma;
  }
  return picture.getPixelFormat() == AV_PIX_FMT_NV12 ? PlaneSampling::Nv12 : PlaneSampling::Yuv420;
}

}  // namespace

Compositor::Compositor() {
  // Every shader is compiled now, so that none is compiled on air.
  for (const auto sampling : {PlaneSampling::None, PlaneSampling::Rgba, PlaneSampling::Luma,
                              PlaneSampling::Nv12, PlaneSampling::Yuv420}) {
    shaders_.emplace(sampling, sampling);
  }
  glBlendFunc(GL_ONE, GL_ONE_MINUS_SRC_ALPHA);
  glDisable(GL_DITHER);
}

void Compositor::releaseUnusedTextures(const SceneSnapshot& snapshot) {
  std::erase_if(sourceTextures_,
                [&](const auto& entry) { return !snapshot.frames.contains(entry.first); });
}

const GlPicture& Compositor::uploadFrame(const DrawCall& call) {
  auto& texture = sourceTextures_[call.sourceId];
  if (texture.uploadedFrame != call.frame) {
    const AVFrame& picture = *call.frame->picture;
    const auto pixelFormat = static_cast<AVPixelFormat>(picture.format);
    const Size size{picture.width, picture.height};
    if (!texture.picture || !texture.picture->hasLayout(pixelFormat, size)) {
      texture.picture.emplace(pixelFormat, size);
    }
    texture.picture->upload(picture);
    texture.uploadedFrame = call.frame;
  }
  return *texture.picture;
}

void Compositor::drawPicture(const GlPicture& picture, const DrawCall& call,
                             const std::vector<TargetPlane>& planes) {
  picture.bindTextures();
  setBlending(call.opacity < 1 || (call.frame && call.frame->hasAlpha));
  for (const auto& plane : planes) {
    const glm::mat4 colorMatrix = plane.fromRgb * picture.getToRgbMatrix();
    shaders_.at(chooseSampling(picture, colorMatrix))
        .drawQuad({bindPlane(plane) * call.positionMatrix, call.textureMatrix,
                   colorMatrix * call.opacity});
  }
}

void Compositor::drawBlack(float opacity, const std::vector<TargetPlane>& planes) {
  setBlending(opacity < 1);
  for (const auto& plane : planes) {
    shaders_.at(PlaneSampling::None)
        .drawQuad({bindPlane(plane), glm::mat3(1.0F), plane.fromRgb * opacity});
  }
}

void Compositor::drawComposition(const std::vector<DrawCall>& calls,
                                 const std::vector<TargetPlane>& planes) {
  if (calls.empty() || !calls.front().coversFrame()) {
    drawBlack(1, planes);
  }
  for (const auto& call : calls) {
    drawPicture(uploadFrame(call), call, planes);
  }
}

void Compositor::drawIncoming(const RenderPlan& plan, const std::vector<TargetPlane>& planes) {
  if (plan.incoming.size() == 1 && plan.incoming.front().coversFrame()) {
    DrawCall call = plan.incoming.front();
    call.opacity = plan.transitionPosition;
    drawPicture(uploadFrame(call), call, planes);
    return;
  }
  const AVPixelFormat pixelFormat = planes.size() == 1 ? AV_PIX_FMT_RGBA : AV_PIX_FMT_NV12;
  if (!incomingPicture_ || !incomingPicture_->hasLayout(pixelFormat, planes.front().size)) {
    incomingPicture_.emplace(pixelFormat, planes.front().size);
  }
  drawComposition(plan.incoming, incomingPicture_->getTargetPlanes());
  drawPicture(*incomingPicture_, {.opacity = plan.transitionPosition}, planes);
}

void Compositor::drawPlan(const RenderPlan& plan, const std::vector<TargetPlane>& planes) {
  drawComposition(plan.base, planes);
  if (plan.transitionPosition > 0) {
    drawIncoming(plan, planes);
  }
  for (const auto& call : plan.overlays) {
    drawPicture(uploadFrame(call), call, planes);
  }
  if (plan.fadeAmount > 0) {
    drawBlack(plan.fadeAmount, planes);
  }
}

}  // namespace takedeck
