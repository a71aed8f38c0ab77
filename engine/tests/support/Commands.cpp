#include "support/Commands.h"

namespace takedeck::test {

Json createColorSource(const std::string& id, const std::string& color) {
  return {
      {"id", id}, {"kind", "color"}, {"colorA", color}, {"colorB", nullptr}, {"gradientAngle", 0}};
}

Json createImageSource(const std::string& id, const std::string& path) {
  return {{"id", id}, {"kind", "image"}, {"path", path}};
}

Json createMediaSource(const std::string& id, const std::string& path) {
  return {{"id", id}, {"kind", "media"}, {"path", path}, {"loop", false}};
}

Json createDrawItem(const std::string& sourceId, double x, double y, double width, double height) {
  return {{"sourceId", sourceId},
          {"transform", {width, 0, 0, 0, 0, height, 0, 0, 0, 0, 1, 0, x, y, 0, 1}},
          {"boxAspectRatio", 16.0 / 9 * width / height},
          {"crop", {{"left", 0}, {"right", 0}, {"top", 0}, {"bottom", 0}}},
          {"fit", "contain"},
          {"opacity", 1}};
}

Json createScene(const std::vector<std::string>& sourceIds) {
  Json compositions = Json::object();
  for (const auto& sourceId : sourceIds) {
    compositions[sourceId] = Json::array({createDrawItem(sourceId)});
  }
  return {
      {"compositions", compositions},  {"programId", sourceIds.front()},
      {"previewId", sourceIds.back()}, {"downstreamKey", nullptr},
      {"hasWatermark", false},         {"fadeToBlack", {{"isActive", false}, {"durationMs", 1000}}},
      {"transition", nullptr}};
}

Json createTransition(const std::string& type, const std::string& fromId, const std::string& toId,
                      double position) {
  return {{"id", "transition"},        {"type", type},
          {"fromId", fromId},          {"toId", toId},
          {"startPosition", position}, {"durationMs", nullptr},
          {"wipeSourceId", nullptr}};
}

Json createSceneCommand(const Json& scene) {
  return {{"type", "setScene"}, {"scene", scene}};
}

Json createMediaCommand(const std::string& sourceId, const std::string& action) {
  return {{"type", "controlMedia"}, {"sourceId", sourceId}, {"action", action}};
}

Json createUnityMixCommand(const std::string& inputId) {
  const Json channel{{"index", 1},  {"inputId", inputId}, {"fromGain", 1},
                     {"toGain", 1}, {"leftGain", 1},      {"rightGain", 1}};
  return {{"type", "setAudioMix"},
          {"mix",
           {{"channels", Json::array({channel})}, {"masterGain", 1}, {"transitionId", nullptr}}}};
}

Json createOutputCommand(const std::string& runId, const Json& destination) {
  return {{"type", "startOutput"},
          {"runId", runId},
          {"feed", "program"},
          {"videoBitrateKbps", 500},
          {"destination", destination}};
}

Json createRecordCommand(const std::string& runId, const std::string& path) {
  return createOutputCommand(runId, {{"kind", "file"}, {"path", path}});
}

}  // namespace takedeck::test
