#include "video/Scene.h"

#include <array>
#include <glm/gtc/type_ptr.hpp>

namespace takedeck {

namespace {

constexpr int kMaxDurationMs = 60'000;
constexpr float kMaxAspectRatio = 10'000;

float readFraction(const Json& object, const char* name) {
  return readNumber(object, name, 0.0F, 1.0F);
}

DrawItem parseDrawItem(const Json& json) {
  const auto& crop = json.at("crop");
  const auto transform = json.at("transform").get<std::array<float, 16>>();
  return {readString(json, "sourceId"),
          glm::make_mat4(transform.data()),
          readNumber(json, "boxAspectRatio", 1 / kMaxAspectRatio, kMaxAspectRatio),
          {readFraction(crop, "left"), readFraction(crop, "top")},
          {readFraction(crop, "right"), readFraction(crop, "bottom")},
          readEnum<Fit>(json, "fit", {{"contain", Fit::Contain}, {"cover", Fit::Cover}}),
          readFraction(json, "opacity")};
}

Transition parseTransition(const Json& json) {
  Transition transition{
      .id = readString(json, "id"),
      .type = readEnum<TransitionType>(json, "type",
                                       {{"cut", TransitionType::Cut},
                                        {"mix", TransitionType::Mix},
                                        {"wipe", TransitionType::Wipe},
                                        {"circle", TransitionType::Circle},
                                        {"videoWipe", TransitionType::VideoWipe}}),
      .fromId = readString(json, "fromId"),
      .toId = readString(json, "toId"),
      .startPosition = readFraction(json, "startPosition"),
      .wipeSourceId = readNullableString(json, "wipeSourceId")};
  if (!json.at("durationMs").is_null()) {
    transition.durationMs = readNumber(json, "durationMs", 1, kMaxDurationMs);
  }
  return transition;
}

}  // namespace

Scene parseScene(const Json& json) {
  Scene scene{
      .programId = readString(json, "programId"),
      .previewId = readString(json, "previewId"),
      .hasWatermark = readBoolean(json, "hasWatermark"),
      .isFadedToBlack = readBoolean(json.at("fadeToBlack"), "isActive"),
      .fadeDurationMs = readNumber(json.at("fadeToBlack"), "durationMs", 1, kMaxDurationMs)};
  for (const auto& [id, items] : json.at("compositions").items()) {
    auto& composition = scene.compositions[id];
    for (const auto& item : items) {
      composition.push_back(parseDrawItem(item));
    }
  }
  if (!json.at("downstreamKey").is_null()) {
    scene.downstreamKey = parseDrawItem(json.at("downstreamKey"));
  }
  if (!json.at("transition").is_null()) {
    scene.transition = parseTransition(json.at("transition"));
  }
  if (json.contains("preloadedWipeSourceId")) {
    scene.preloadedWipeSourceId = readNullableString(json, "preloadedWipeSourceId");
  }
  return scene;
}

}  // namespace takedeck
