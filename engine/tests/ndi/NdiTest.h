#pragma once

#include "live/LiveCommands.h"
#include "support/EngineHarness.h"

namespace takedeck::test {

inline Json createNdiSource(const std::string& senderName, const Json& overrides = Json::object()) {
  Json source{
      {"id", "camera"},      {"kind", "ndi"},   {"senderName", senderName},        {"mode", "full"},
      {"bandwidth", "full"}, {"tally", "idle"}, {"signalLoss", createSignalLoss()}};
  source.update(overrides);
  return source;
}

inline Json createNdiOutputCommand(const std::string& feedId, const std::string& mode,
                                   const std::string& runId = "run") {
  return {{"type", "startNdiOutput"},
          {"runId", runId},
          {"feed", feedId},
          {"name", "Output"},
          {"mode", mode}};
}

inline Json createPtzCommand(Json control) {
  control.update({{"type", "controlPtz"}, {"sourceId", "camera"}});
  return control;
}

/** An engine whose NDI threads run in real time. Each wait returns false after a timeout. */
class NdiTest : public testing::Test {
 protected:
  explicit NdiTest(const std::shared_ptr<NdiRuntime>& runtime) : engine(runtime) {}

  bool waitForLatestEvent(const Json& fields) {
    return engine.advanceUntil([&] { return engine.hasLatestEvent(fields); });
  }

  bool isProgramColor(Rgb color) {
    return isNearColor(color, 5).Matches(engine.readProgramColor());
  }

  bool waitForProgramColor(Rgb color) {
    return engine.advanceUntil([&] { return isProgramColor(color); });
  }

  /** Returns the width of the picture that the source "camera" has, or 0. */
  int getReceivedWidth() {
    const auto& frames = engine.getPipeline().getSnapshot().frames;
    return frames.contains("camera") ? frames.at("camera")->picture->width : 0;
  }

  bool waitForReceivedWidth(int width) {
    return engine.advanceUntil([&] { return getReceivedWidth() == width; });
  }

  EngineHarness engine;
};

}  // namespace takedeck::test
