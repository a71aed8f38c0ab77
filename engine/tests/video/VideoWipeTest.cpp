#include "SceneFixture.h"
#include "support/NumberedClip.h"

namespace takedeck::test {

/** The wipe has 60 numbered frames. Their lower half is transparent, except in the last one. */
class VideoWipeTest : public SceneFixture {
 protected:
  VideoWipeTest() {
    addSource(createMediaSource(
        "wipe",
        media.generateFile("wipe.webm",
                           "-f lavfi -i \"" + getNumberedClipFilter(60) +
                               ",format=yuva420p,geq=lum='p(X,Y)':cb=128:cr=128:"
                               "a='255*max(lt(Y,18),eq(N,59))'\" -c:v libvpx-vp9 -lossless 1")));
    scene["transition"] = createTransition("videoWipe", "red", "blue", 0);
    scene["transition"]["wipeSourceId"] = "wipe";
  }

  int readWipeIndex() { return readFrameIndex(*engine.renderFeed()); }
  Rgb readUpperColor() { return engine.readProgramColor(0.25, 0.25); }
  Rgb readLowerColor() { return engine.readProgramColor(0.25, 0.75); }
};

TEST_F(VideoWipeTest, IsAbsentAtBothEnds) {
  runScene();
  EXPECT_THAT(readUpperColor(), isNearColor(kRed));
  moveTransition(1);
  EXPECT_THAT(readUpperColor(), isNearColor(kBlue));
}

TEST_F(VideoWipeTest, SwitchesUnderneathAtTheMidpoint) {
  runScene();
  for (const double position : {0.25, 0.49, 0.5, 0.75}) {
    moveTransition(position);
    EXPECT_THAT(readLowerColor(), isNearColor(position < 0.5 ? kRed : kBlue)) << position;
  }
}

TEST_F(VideoWipeTest, FollowsThePositionInBothDirections) {
  runScene();
  for (const int frameIndex : {15, 16, 30, 29, 28, 59, 3, 4, 45, 1}) {
    moveTransition(frameIndex / 60.0);
    EXPECT_EQ(readWipeIndex(), frameIndex);
  }
}

TEST_F(VideoWipeTest, S5ShowsEveryFrameOnceAndIsGoneOnFrame61) {
  // The first frame is that of position 0, where the wipe has not started.
  runScene();
  scene["transition"].update({{"id", "auto"}, {"durationMs", 2000}});
  for (int frameIndex = 1; frameIndex < 60; ++frameIndex) {
    runScene();
    ASSERT_EQ(readWipeIndex(), frameIndex);
  }
  engine.advanceFrames();
  EXPECT_THAT(readUpperColor(), isNearColor(kBlue));
  EXPECT_THAT(readLowerColor(), isNearColor(kBlue));
}

TEST_F(VideoWipeTest, StartsFromTheTopInTheNextTransition) {
  runScene();
  moveTransition(0.99);
  scene["transition"].update({{"id", "next"}, {"durationMs", 2000}});
  runScene();
  EXPECT_EQ(readWipeIndex(), 1);
}

TEST_F(VideoWipeTest, LeavesTheSourcePlaying) {
  engine.sendCommand(createMediaCommand("wipe", "play"));
  scene["transition"]["startPosition"] = 0.75;
  runScene(11);
  EXPECT_EQ(readWipeIndex(), 45);
  EXPECT_EQ(readFrameIndex(*engine.renderFeed("wipe")), 10);
}

TEST_F(VideoWipeTest, BecomesACutWhenItsSourceIsRemoved) {
  scene["transition"]["startPosition"] = 0.75;
  runScene();
  sources.pop_back();
  engine.sendCommand({{"type", "setSources"}, {"sources", sources}});
  engine.advanceFrames();
  EXPECT_THAT(readUpperColor(), isNearColor(kBlue));
}

}  // namespace takedeck::test
