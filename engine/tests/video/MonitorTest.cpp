#include "SceneFixture.h"

namespace takedeck::test {

using testing::ElementsAre;

class MonitorTest : public SceneFixture {
 protected:
  /** Attaches two tiles and then Preview and Program, all of the same moving clip. */
  void attachMultiview() {
    addSource(createMediaSource(
        "clip", media.generateFile("clip.mp4", "-f lavfi -i testsrc2=64x36:r=30:d=1")));
    scene["compositions"]["tile"] = scene["compositions"]["clip"];
    scene.update({{"programId", "clip"}, {"previewId", "clip"}});
    engine.sendCommand(createSceneCommand(scene));
    engine.sendCommand(createMediaCommand("clip", "play"));
    int monitorId = 0;
    for (const char* feedId : {"clip", "tile", "preview", "program"}) {
      engine.getMonitors().attachMonitor(
          ++monitorId, feedId,
          std::make_shared<OffscreenSurface>(
              Size{32, 18}, [this, feedId](const AVFrame&) { presentedIds.emplace_back(feedId); }));
    }
  }

  /** Processes one frame and returns the feeds that were presented, in order. */
  std::vector<std::string> presentFrame(int64_t timeUs, bool isLate) {
    engine.getPipeline().processFrame(timeUs, isLate);
    engine.getMonitors().waitUntilIdle();
    return std::exchange(presentedIds, {});
  }

  std::vector<std::string> presentedIds;
};

TEST_F(MonitorTest, PresentsItsFeed) {
  EXPECT_THAT(readColor(*captureMonitor("preview"), 0.5, 0.5), isNearColor(kBlue));
}

TEST_F(MonitorTest, PresentsTheFeedAfterTheOutputPrefix) {
  EXPECT_THAT(readColor(*captureMonitor("output:preview"), 0.5, 0.5), isNearColor(kBlue));
}

TEST_F(MonitorTest, PresentsProgramAndPreviewBeforeTiles) {
  attachMultiview();
  EXPECT_THAT(presentFrame(0, false), ElementsAre("preview", "program", "clip", "tile"));
}

TEST_F(MonitorTest, PresentsOneTileAFrameInTurnUnderLoad) {
  attachMultiview();
  EXPECT_THAT(presentFrame(0, true), ElementsAre("preview", "program", "clip"));
  EXPECT_THAT(presentFrame(33'333, false), ElementsAre("preview", "program", "tile"));
}

TEST_F(MonitorTest, RestoresTheTileRateAfterTheLoad) {
  attachMultiview();
  presentFrame(0, true);
  EXPECT_THAT(presentFrame(1'000'000, false), testing::SizeIs(4));
}

TEST_F(MonitorTest, AveragesFineDetailInASmallTile) {
  addImage("lines", "color=black:1280x720,format=gray,geq=lum='255*mod(X,2)'");
  runScene();
  const auto picture = captureMonitor("lines", {144, 81});
  for (int column = 0; column < 144; ++column) {
    ASSERT_THAT(readColor(*picture, (column + 0.5) / 144, 0.5), isNearColor({128, 128, 128}));
  }
}

TEST_F(MonitorTest, SavesAThumbnailOfProgram) {
  engine.showSources({createColorSource("color", "#C86432")});
  engine.sendCommand({{"type", "captureThumbnail"},
                      {"requestId", "thumbnail"},
                      {"feed", "program"},
                      {"path", media.getPath("thumbnail.jpg")}});
  engine.advanceFrames();
  engine.waitForEvent({{"type", "thumbnailCaptured"}, {"isSaved", true}});

  engine.showSources({createImageSource("thumbnail", media.getPath("thumbnail.jpg"))});
  engine.advanceFrames();
  EXPECT_THAT(engine.readProgramColor(), isNearColor({200, 100, 50}));
}

}  // namespace takedeck::test
