#include "video/SceneTimeline.h"

#include <algorithm>
#include <cmath>

namespace takedeck {

namespace {

float getElapsedFraction(int64_t sampleCount, int durationMs) {
  return static_cast<float>(static_cast<double>(sampleCount) * 1000 / kSampleRate / durationMs);
}

}  // namespace

SceneTimeline::SceneTimeline(EngineContext& context) : events_(context.events) {
  context.commands.addHandler("setScene",
                              [this](const Json& command) { setScene(command.at("scene")); });
  context.commands.addHandler("setTransitionPosition",
                              [this](const Json& command) { setTransitionPosition(command); });
}

void SceneTimeline::setScene(const Json& json) {
  auto scene = std::make_shared<Scene>(parseScene(json));
  const auto& previousTransition = state_.scene->transition;
  if (!scene->transition || !previousTransition ||
      scene->transition->id != previousTransition->id) {
    state_.transitionPosition = scene->transition ? scene->transition->startPosition : 0;
    transitionSampleCount_ = 0;
    isCompletionReported_ = false;
  }
  state_.scene = std::move(scene);
}

void SceneTimeline::setTransitionPosition(const Json& command) {
  const float position = readNumber(command, "position", 0.0F, 1.0F);
  const auto& transition = state_.scene->transition;
  if (transition && transition->id == readString(command, "transitionId") &&
      !transition->durationMs) {
    state_.transitionPosition = position;
  }
}

void SceneTimeline::advanceTransition(const Transition& transition, int sampleCount) {
  transitionSampleCount_ += sampleCount;
  const float progress =
      std::min(1.0F, getElapsedFraction(transitionSampleCount_, *transition.durationMs));
  state_.transitionPosition = std::lerp(transition.startPosition, 1.0F, progress);
  if (progress == 1 && !std::exchange(isCompletionReported_, true)) {
    events_.emit("transitionComplete", {{"transitionId", transition.id}});
  }
}

SceneState SceneTimeline::advance(const FrameTick& tick) {
  state_.tick = tick;
  const Scene& scene = *state_.scene;
  if (scene.transition && scene.transition->durationMs) {
    advanceTransition(*scene.transition, tick.getSampleCount());
  }
  const float fadeStep = getElapsedFraction(tick.getSampleCount(), scene.fadeDurationMs);
  state_.fadeAmount =
      std::clamp(state_.fadeAmount + (scene.isFadedToBlack ? fadeStep : -fadeStep), 0.0F, 1.0F);
  return state_;
}

}  // namespace takedeck
