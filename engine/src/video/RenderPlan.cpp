#include "video/RenderPlan.h"

#include <glm/glm.hpp>

namespace takedeck {

namespace {

/** Aspect ratios this close count as equal, which avoids bars narrower than a pixel. */
constexpr float kAspectRatioTolerance = 0.001F;
/** The soft edge of a wipe or circle, as a fraction of the distance that the edge travels. */
constexpr float kMaskSoftness = 0.01F;
constexpr float kAlignmentTolerance = 0.00001F;

/** Maps the unit square to the rectangle of `size` around `center`. */
glm::mat3 createRectangleMatrix(glm::vec2 center, glm::vec2 size) {
  return {glm::vec3(size.x, 0, 0), glm::vec3(0, size.y, 0), glm::vec3(center - size / 2.0F, 1)};
}

DrawCall resolveItem(const DrawItem& item, const VideoFramePtr& frame, glm::vec2 cropSize) {
  float aspectQuotient = frame->aspectRatio * cropSize.x / cropSize.y / item.boxAspectRatio;
  aspectQuotient = std::abs(aspectQuotient - 1) < kAspectRatioTolerance ? 1 : aspectQuotient;
  const glm::vec2 containScale = glm::min(glm::vec2(aspectQuotient, 1 / aspectQuotient), 1.0F);
  const glm::vec2 boxSize = item.fit == Fit::Contain ? containScale : glm::vec2(1);
  const glm::vec2 sampledSize =
      item.fit == Fit::Cover ? cropSize * glm::vec2(containScale.y, containScale.x) : cropSize;

  const glm::mat4 boxMatrix(glm::vec4(boxSize.x, 0, 0, 0), glm::vec4(0, boxSize.y, 0, 0),
                            glm::vec4(0, 0, 1, 0), glm::vec4(0.5F - boxSize / 2.0F, 0, 1));
  glm::mat3 orientationMatrix(frame->orientation);
  orientationMatrix[2] = glm::vec3(0.5F, 0.5F, 1);
  const glm::vec2 cropCenterOffset = item.cropTopLeft + cropSize / 2.0F - 0.5F;
  return {item.sourceId, frame, item.transform * boxMatrix,
          orientationMatrix * createRectangleMatrix(cropCenterOffset, sampledSize), item.opacity};
}

void appendItem(const SceneSnapshot& snapshot, const DrawItem& item, std::vector<DrawCall>& calls) {
  const auto frame = snapshot.frames.find(item.sourceId);
  const glm::vec2 cropSize = 1.0F - item.cropTopLeft - item.cropBottomRight;
  if (frame == snapshot.frames.end() || item.opacity <= 0 || cropSize.x <= 0 || cropSize.y <= 0) {
    return;
  }
  auto call = resolveItem(item, frame->second, cropSize);
  if (call.coversFrame()) {
    calls.clear();
  }
  calls.push_back(std::move(call));
}

std::vector<DrawCall> planComposition(const SceneSnapshot& snapshot,
                                      const std::string& compositionId) {
  std::vector<DrawCall> calls;
  const auto& compositions = snapshot.state.scene->compositions;
  if (const auto composition = compositions.find(compositionId);
      composition != compositions.end()) {
    for (const auto& item : composition->second) {
      appendItem(snapshot, item, calls);
    }
  }
  return calls;
}

/** Scales distances so that the farthest point of the frame is at 1. */
Mask createMask(TransitionType type, float position, Size frameSize) {
  const float radius = position * (1 + kMaskSoftness);
  if (type == TransitionType::Wipe) {
    return {glm::vec2(0), glm::vec2(1, 0), radius, kMaskSoftness};
  }
  const glm::vec2 size(frameSize.width, frameSize.height);
  return {glm::vec2(0.5F), 2.0F * glm::normalize(size), radius, kMaskSoftness};
}

RenderPlan planVideoWipe(const SceneSnapshot& snapshot, const Transition& transition) {
  const bool isSwitched = snapshot.state.transitionPosition >= 0.5F;
  RenderPlan plan{planComposition(snapshot, isSwitched ? transition.toId : transition.fromId)};
  const DrawItem wipeItem{
      .sourceId = kVideoWipeFrameId,
      .boxAspectRatio = static_cast<float>(snapshot.frameSize.width) / snapshot.frameSize.height,
      .fit = Fit::Cover};
  appendItem(snapshot, wipeItem, plan.base);
  return plan;
}

RenderPlan planTransition(const SceneSnapshot& snapshot, const Transition& transition) {
  const float position = snapshot.state.transitionPosition;
  if (position >= 1) {
    return {planComposition(snapshot, transition.toId)};
  }
  if (position <= 0 || transition.type == TransitionType::Cut) {
    return {planComposition(snapshot, transition.fromId)};
  }
  if (transition.type == TransitionType::VideoWipe) {
    return planVideoWipe(snapshot, transition);
  }
  RenderPlan plan{planComposition(snapshot, transition.fromId),
                  planComposition(snapshot, transition.toId), position};
  if (transition.type != TransitionType::Mix) {
    plan.incomingOpacity = 1;
    plan.incomingMask = createMask(transition.type, position, snapshot.frameSize);
  }
  return plan;
}

}  // namespace

bool DrawCall::coversFrame() const {
  return positionMatrix == glm::mat4(1.0F) && opacity == 1 && !frame->hasAlpha;
}

bool DrawCall::isAxisAligned() const {
  const glm::vec4 rotationTerms(positionMatrix[0].y, positionMatrix[1].x, positionMatrix[0].w,
                                positionMatrix[1].w);
  return glm::length(rotationTerms) < kAlignmentTolerance;
}

RenderPlan planFeed(const SceneSnapshot& snapshot, const std::string& feedId) {
  const Scene& scene = *snapshot.state.scene;
  if (feedId != "program" && feedId != "cleanProgram") {
    return {planComposition(snapshot, feedId == "preview" ? scene.previewId : feedId)};
  }
  RenderPlan plan = scene.transition ? planTransition(snapshot, *scene.transition)
                                     : RenderPlan{planComposition(snapshot, scene.programId)};
  if (feedId == "program" && scene.downstreamKey) {
    appendItem(snapshot, *scene.downstreamKey, plan.overlays);
  }
  plan.fadeAmount = snapshot.state.fadeAmount;
  return plan;
}

}  // namespace takedeck
