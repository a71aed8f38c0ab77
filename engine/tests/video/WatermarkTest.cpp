#include "SceneFixture.h"

namespace takedeck::test {

namespace {

/** Counts pixels with green in them, which the red, blue and black pictures have none of. */
int countLightPixels(const AVFrame& picture, double left, double top) {
  int pixelCount = 0;
  for (int row = top * picture.height; row < picture.height; ++row) {
    for (int column = left * picture.width; column < picture.width; ++column) {
      const Rgb color =
          readColor(picture, (column + 0.5) / picture.width, (row + 0.5) / picture.height);
      pixelCount += color.green > 60 ? 1 : 0;
    }
  }
  return pixelCount;
}

bool hasWatermark(const AVFrame& picture) {
  return countLightPixels(picture, 0.85, 0.9) > 20;
}

const std::vector<std::string> kOutputFeedIds{"program", "cleanProgram", "preview", "blue",
                                              "absent"};

}  // namespace

class WatermarkTest : public SceneFixture {
 protected:
  WatermarkTest() {
    scene["hasWatermark"] = true;
    runScene();
  }
};

TEST_F(WatermarkTest, IsOnEveryOutputFeed) {
  for (const auto& feedId : kOutputFeedIds) {
    EXPECT_TRUE(hasWatermark(*engine.renderFeed(feedId))) << feedId;
  }
}

TEST_F(WatermarkTest, IsOnNoFeedWhenTheSceneHasNone) {
  scene["hasWatermark"] = false;
  runScene();
  for (const auto& feedId : kOutputFeedIds) {
    EXPECT_EQ(countLightPixels(*engine.renderFeed(feedId), 0, 0), 0) << feedId;
  }
}

TEST_F(WatermarkTest, StaysInTheBottomRightCorner) {
  const auto picture = engine.renderFeed();
  EXPECT_EQ(countLightPixels(*picture, 0, 0), countLightPixels(*picture, 0.85, 0.9));
}

TEST_F(WatermarkTest, IsOnASourceThatNeedsNoCompositing) {
  addSource(createMediaSource(
      "clip",
      media.generateFile("clip.mp4", "-f lavfi -i color=black:320x180:d=0.2 -colorspace bt709")));
  runScene();
  EXPECT_TRUE(hasWatermark(*engine.renderFeed("clip")));
}

TEST_F(WatermarkTest, SurvivesFadeToBlack) {
  scene["fadeToBlack"]["isActive"] = true;
  runScene(31);
  EXPECT_TRUE(hasWatermark(*engine.renderFeed()));
}

TEST_F(WatermarkTest, IsOnTheProgramAndOutputMonitors) {
  for (const char* feedId : {"program", "output:program", "output:preview", "output:blue"}) {
    EXPECT_TRUE(hasWatermark(*captureMonitor(feedId))) << feedId;
  }
}

TEST_F(WatermarkTest, IsOnNoOtherMonitor) {
  for (const char* feedId : {"preview", "cleanProgram", "red"}) {
    EXPECT_FALSE(hasWatermark(*captureMonitor(feedId))) << feedId;
  }
}

TEST_F(WatermarkTest, IsNotInAThumbnail) {
  const auto path = media.getPath("thumbnail.jpg");
  engine.sendCommand(
      {{"type", "captureThumbnail"}, {"requestId", "id"}, {"feed", "program"}, {"path", path}});
  engine.advanceFrames();
  engine.waitForEvent({{"type", "thumbnailCaptured"}, {"isSaved", true}});
  addSource(createImageSource("thumbnail", path));
  runScene();
  EXPECT_FALSE(hasWatermark(*captureMonitor("thumbnail")));
}

}  // namespace takedeck::test
