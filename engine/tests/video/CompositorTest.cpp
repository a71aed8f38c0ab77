#include "support/EngineHarness.h"

namespace takedeck::test {

TEST(CompositorTest, DrawsAGradientAlongItsAngle) {
  EngineHarness engine;
  auto source = createColorSource("gradient", "#000000");
  source.update({{"colorB", "#FFFFFF"}, {"gradientAngle", 90}});
  engine.showSources({source});
  engine.advanceFrames();
  EXPECT_THAT(engine.readProgramColor(0.25, 0.5), isNearColor({64, 64, 64}));
}

TEST(CompositorTest, M4LeavesNoDarkEdgeAroundScaledTransparency) {
  const TestMedia media;
  const auto path = media.generateFile(
      "graphic.png",
      "-f lavfi -i 'color=white:150x96,format=rgba,pad=320:180:81:41:black@0' -frames:v 1");
  EngineHarness engine;
  engine.showSources({createColorSource("white", "#FFFFFF"), createImageSource("graphic", path)});
  auto scene = createScene({"white"});
  scene["compositions"]["white"].push_back(createDrawItem("graphic", 0.1, 0.1, 0.73, 0.73));
  engine.sendCommand(createSceneCommand(scene));
  engine.advanceFrames();

  const auto picture = engine.renderFeed();
  for (int row = 0; row < picture->height; ++row) {
    const std::span luma(picture->data[0] + row * picture->linesize[0], picture->width);
    ASSERT_GE(std::ranges::min(luma), 234) << "row " << row;
  }
}

TEST(CompositorTest, PassesAMatchingSourceThroughWithoutACopy) {
  const TestMedia media;
  EngineHarness engine;
  engine.showSources({createMediaSource(
      "clip",
      media.generateFile("clip.mp4", "-f lavfi -i testsrc2=320x180:d=0.2 -colorspace bt709"))});
  engine.advanceFrames();
  EXPECT_EQ(engine.renderFeed().get(),
            engine.getPipeline().getSnapshot().frames.at("clip")->picture.get());
}

}  // namespace takedeck::test
