#pragma once

#include <glm/mat4x4.hpp>
#include <map>
#include <memory>
#include <optional>
#include <string>
#include <vector>

#include "core/VideoFrame.h"
#include "protocol/Json.h"

// The types mirror src/domain/engine/scene-protocol.ts, which documents each field.
namespace takedeck {

enum class Fit { Contain, Cover };
enum class TransitionType { Cut, Mix, Wipe, Circle, VideoWipe };

struct DrawItem {
  std::string sourceId;
  glm::mat4 transform{1.0F};
  float boxAspectRatio = 1;
  glm::vec2 cropTopLeft{0};
  glm::vec2 cropBottomRight{0};
  Fit fit = Fit::Contain;
  float opacity = 1;
};

struct Transition {
  std::string id;
  TransitionType type = TransitionType::Mix;
  std::string fromId;
  std::string toId;
  float startPosition = 0;
  std::optional<int> durationMs;
  std::optional<std::string> wipeSourceId;
};

struct Scene {
  std::map<std::string, std::vector<DrawItem>> compositions;
  std::string programId;
  std::string previewId;
  std::optional<DrawItem> downstreamKey;
  bool hasWatermark = false;
  bool isFadedToBlack = false;
  int fadeDurationMs = 1;
  std::optional<Transition> transition;
  std::optional<std::string> preloadedWipeSourceId;
};

/** A scene with its animated values at one frame. */
struct SceneState {
  std::shared_ptr<const Scene> scene;
  float transitionPosition = 0;
  /** 0 shows Program and 1 is black. */
  float fadeAmount = 0;
  FrameTick tick;
};

/** The key of the video wipe's picture among the frames of a snapshot. */
constexpr const char* kVideoWipeFrameId = "engine:videoWipe";

/** Everything needed to draw any feed of one frame. Immutable, so any thread may read it. */
struct SceneSnapshot {
  SceneState state;
  Size frameSize;
  std::map<std::string, VideoFramePtr> frames;
};

Scene parseScene(const Json& json);

}  // namespace takedeck
