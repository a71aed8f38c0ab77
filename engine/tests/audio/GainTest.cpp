#include "audio/MixerFixture.h"

namespace takedeck::test {

using GainTest = MixerFixture;

TEST_F(GainTest, LowersBothSidesBy3DbAtTheCenter) {
  updateChannel({{"leftGain", std::sqrt(0.5)}, {"rightGain", std::sqrt(0.5)}});
  EXPECT_NEAR(measureGainDb(recordSettled(0), kAmplitude), -3.01, 0.01);
  EXPECT_NEAR(measureGainDb(recordSettled(1), kAmplitude), -3.01, 0.01);
}

TEST_F(GainTest, SilencesTheRightSideWhenPannedLeft) {
  updateChannel({{"rightGain", 0}});
  EXPECT_NEAR(measureGainDb(recordSettled(0), kAmplitude), 0, 0.01);
  EXPECT_EQ(measurePeak(recordSettled(1)), 0);
}

TEST_F(GainTest, MultipliesChannelAndMasterGain) {
  setGain(6.3246F);
  updateMix({{"masterGain", 0.5}});
  EXPECT_NEAR(measureGainDb(recordSettled(), kAmplitude), 10, 0.01);
}

TEST_F(GainTest, SumsSixteenChannels) {
  for (int index = 1; index <= kMixChannelCount; ++index) {
    updateChannel({{"fromGain", 0.25}}, index);
  }
  EXPECT_NEAR(measurePeak(recordSettled()), 4 * kAmplitude, 1e-5);
}

TEST_F(GainTest, FadesToSilenceWithThePicture) {
  sceneState.fadeAmount = 1;
  EXPECT_EQ(measurePeak(recordSettled()), 0);
}

TEST_F(GainTest, KeepsPlayingBesideAStarvedInput) {
  updateChannel({{"inputId", "starved"}}, 2);
  EXPECT_NEAR(measureGainDb(recordSettled(), kAmplitude), 0, 0.01);
}

TEST_F(GainTest, PlaysTheNewInputOfAChannel) {
  inputs["louder"] = createTone(120, 2 * kAmplitude);
  updateChannel({{"inputId", "louder"}});
  EXPECT_NEAR(measurePeak(recordSettled()), 2 * kAmplitude, 1e-5);
}

TEST_F(GainTest, RefusesADuplicateChannelIndex) {
  updateChannel({{"index", 1}}, 2);
  EXPECT_THAT(getEvents("error").at(0).dump(), testing::HasSubstr("index 1 occurs twice"));
}

}  // namespace takedeck::test
