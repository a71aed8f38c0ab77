#include "SceneFixture.h"

namespace takedeck::test {

class MixTest : public SceneFixture {
 protected:
  MixTest() { scene["transition"] = createTransition("mix", "red", "blue", 0); }
};

TEST_F(MixTest, BlendsTwoClips) {
  for (const std::string color : {"lime", "magenta"}) {
    addSource(createMediaSource(
        color,
        media.generateFile(color + ".mp4", "-f lavfi -i color=" + color + ":320x180:d=0.1")));
  }
  scene["transition"] = createTransition("mix", "lime", "magenta", 0.25);
  runScene();
  EXPECT_THAT(engine.readProgramColor(), isNearColor({64, 191, 64}));
}

TEST_F(MixTest, BlendsAClipWithAColor) {
  addSource(createMediaSource(
      "clip", media.generateFile("clip.mp4", "-f lavfi -i color=lime:320x180:d=0.1")));
  scene["transition"] = createTransition("mix", "clip", "blue", 0.25);
  runScene();
  EXPECT_THAT(engine.readProgramColor(), isNearColor({0, 191, 64}));
}

TEST_F(MixTest, BlendsALayeredCompositionAsOnePicture) {
  scene["compositions"]["blue"] = {createDrawItem("red"),
                                   createDrawItem("blue", 0.25, 0.25, 0.5, 0.5)};
  scene["transition"]["startPosition"] = 0.5;
  runScene(1);
  EXPECT_THAT(engine.readProgramColor(), isNearColor({128, 0, 128}));
}

TEST_F(MixTest, CompletesAfterItsDuration) {
  scene["transition"]["durationMs"] = 1000;
  runScene(29);
  EXPECT_THAT(engine.getEvents("transitionComplete"), testing::IsEmpty());
  engine.advanceFrames(5);
  EXPECT_EQ(engine.getEvents("transitionComplete").size(), 1);
}

TEST_F(MixTest, DoesNotRestartWhenTheSceneIsSentAgain) {
  scene["transition"]["durationMs"] = 1000;
  runScene(20);
  runScene(10);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kBlue));
}

}  // namespace takedeck::test
