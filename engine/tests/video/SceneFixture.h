#pragma once

#include "support/EngineHarness.h"

namespace takedeck::test {

/** A scene with a red source on Program and a blue one on Preview. */
class SceneFixture : public testing::Test {
 protected:
  SceneFixture() { engine.showSources(sources); }

  /** Opens `source` and gives it a full-frame composition. */
  void addSource(const Json& source) {
    sources.push_back(source);
    engine.sendCommand({{"type", "setSources"}, {"sources", sources}});
    const auto id = readString(source, "id");
    scene["compositions"][id] = Json::array({createDrawItem(id)});
  }

  void addImage(const std::string& id, const std::string& filterGraph) {
    addSource(createImageSource(
        id, media.generateFile(id + ".png", "-f lavfi -i \"" + filterGraph + "\" -frames:v 1")));
  }

  void runScene(int frameCount = 1) {
    engine.sendCommand(createSceneCommand(scene));
    engine.advanceFrames(frameCount);
  }

  void moveTransition(double position) {
    engine.sendCommand({{"type", "setTransitionPosition"},
                        {"transitionId", "transition"},
                        {"position", position}});
    engine.advanceFrames();
  }

  /** Returns the RGBA picture that a new monitor of `feedId` shows on the next frame. */
  FfmpegPtr<AVFrame> captureMonitor(const std::string& feedId, Size size = {320, 180}) {
    FfmpegPtr<AVFrame> result;
    engine.getMonitors().waitUntilIdle();
    engine.getMonitors().attachMonitor(
        1, feedId, std::make_shared<OffscreenSurface>(size, [&](const AVFrame& picture) {
          result.reset(av_frame_clone(&picture));
        }));
    engine.advanceFrames();
    engine.getMonitors().detachMonitor(1);
    engine.getMonitors().waitUntilIdle();
    return result;
  }

  TestMedia media;
  EngineHarness engine;
  std::vector<Json> sources{createColorSource("red", "#FF0000"),
                            createColorSource("blue", "#0000FF")};
  Json scene = createScene({"red", "blue"});
};

}  // namespace takedeck::test
