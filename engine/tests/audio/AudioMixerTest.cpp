#include "support/EngineHarness.h"

namespace takedeck::test {

/** Plays a clip with a 1 kHz tone whose peak is 0.125. */
class AudioMixerTest : public testing::Test {
 protected:
  AudioMixerTest() {
    const auto path = media.generateFile(
        "tone.mov",
        "-f lavfi -i color=red:64x36:d=2 -f lavfi -i sine=1000:d=2:r=48000 -c:a pcm_s16le");
    engine.showSources({createMediaSource("clip", path)});
    engine.sendCommand(createMediaCommand("clip", "play"));
  }

  float measurePeak() {
    engine.advanceFrames(2);
    return std::ranges::max(engine.recordLeftChannel(2));
  }

  TestMedia media;
  EngineHarness engine;
};

TEST_F(AudioMixerTest, PassesAChannelAtUnityGain) {
  engine.sendCommand(createUnityMixCommand("clip"));
  EXPECT_NEAR(measurePeak(), 0.125, 0.001);
}

TEST_F(AudioMixerTest, IsSilentWithoutAChannel) {
  EXPECT_EQ(measurePeak(), 0);
}

TEST_F(AudioMixerTest, FadesAChannelWithTheTransition) {
  auto command = createUnityMixCommand("clip");
  command["mix"]["channels"][0]["toGain"] = 0;
  command["mix"]["transitionId"] = "transition";
  engine.sendCommand(command);
  auto scene = createScene({"clip"});
  scene["transition"] = createTransition("mix", "clip", "black", 0.75);
  engine.sendCommand(createSceneCommand(scene));
  EXPECT_NEAR(measurePeak(), 0.125 * 0.25, 0.001);
}

}  // namespace takedeck::test
