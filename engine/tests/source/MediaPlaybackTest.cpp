#include "support/EngineHarness.h"

namespace takedeck::test {

/** Plays a one-second clip that is red for 15 frames and then blue. */
class MediaPlaybackTest : public testing::Test {
 protected:
  void openClip(bool isLooping) {
    auto source = createMediaSource(
        "clip",
        media.generateFile(
            "clip.mp4",
            "-f lavfi -i \"color=red:320x180:r=30:d=1,drawbox=c=blue:t=fill:enable='gte(n,15)'\""));
    source["loop"] = isLooping;
    engine.showSources({source});
  }

  void playFrames(int frameCount) {
    engine.sendCommand(createMediaCommand("clip", "play"));
    engine.advanceFrames(frameCount);
  }

  TestMedia media;
  EngineHarness engine;
};

TEST_F(MediaPlaybackTest, WaitsOnTheFirstFrame) {
  openClip(false);
  engine.advanceFrames(20);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kRed));
}

TEST_F(MediaPlaybackTest, ShowsEachFrameAtItsTime) {
  openClip(false);
  playFrames(15);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kRed));
  engine.advanceFrames();
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kBlue));
}

TEST_F(MediaPlaybackTest, HoldsTheLastFrame) {
  openClip(false);
  playFrames(40);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kBlue));
}

TEST_F(MediaPlaybackTest, Loops) {
  openClip(true);
  playFrames(31);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kRed));
}

TEST_F(MediaPlaybackTest, PlaysFromTheTopAfterTheEnd) {
  openClip(false);
  playFrames(40);
  playFrames(1);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kRed));
}

}  // namespace takedeck::test
