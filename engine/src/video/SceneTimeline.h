#pragma once

#include "EngineContext.h"
#include "video/Scene.h"

namespace takedeck {

/** Holds the scene and runs its transition and fade frame by frame. Owned by the render thread. */
class SceneTimeline {
 public:
  explicit SceneTimeline(EngineContext& context);

  SceneState advance(const FrameTick& tick);

 private:
  void setScene(const Json& json);
  void setTransitionPosition(const Json& command);
  void advanceTransition(const Transition& transition, int sampleCount);

  EventSink& events_;
  SceneState state_{std::make_shared<Scene>()};
  int64_t transitionSampleCount_ = 0;
  bool isCompletionReported_ = false;
};

}  // namespace takedeck
