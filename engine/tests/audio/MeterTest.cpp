#include "audio/MixerFixture.h"

namespace takedeck::test {

class MeterTest : public MixerFixture {
 protected:
  /** A stereo 1 kHz tone at -23 dBFS measures -23 LUFS. */
  void playReferenceTone(int frameCount) {
    inputs["tone"] = createTone(1000, std::pow(10.0F, -23.0F / 20));
    record(frameCount);
  }

  Json getLoudness(const char* name) const { return getLastLevels()["loudness"][name]; }
};

TEST_F(MeterTest, Reports30TimesASecond) {
  for (const int frameRate : {30, 50, 60}) {
    tick.format.frameRate = frameRate;
    events.clear();
    record(frameRate);
    EXPECT_EQ(getEvents("audioLevels").size(), 30) << frameRate << " fps";
  }
}

TEST_F(MeterTest, DropsThreeChannelsBy6DbWithTheirGains) {
  for (int index = 1; index <= 3; ++index) {
    updateChannel({{"fromGain", std::pow(10, -6.0 / 20)}}, index);
  }
  recordSettled();
  const auto channels = getLastLevels()["channels"];
  ASSERT_EQ(channels.size(), 3);
  for (const auto& channel : channels) {
    EXPECT_NEAR(20 * std::log10(channel["peak"].get<double>() / kAmplitude), -6, 0.01);
  }
}

TEST_F(MeterTest, ReadsAChannelAfterTheEqualizer) {
  updateChannel({{"equalizer", readEqualizerFixture()["cases"]["lowBoost"]["equalizer"]}});
  recordSettled();
  EXPECT_NEAR(getLastLevels()["channels"][0]["peak"], 2 * kAmplitude, 0.001);
}

TEST_F(MeterTest, ReadsAChannelBeforePanAndMaster) {
  updateChannel({{"leftGain", 0.5}, {"rightGain", 0.25}});
  updateMix({{"masterGain", 0.5}});
  recordSettled();
  const auto levels = getLastLevels();
  EXPECT_NEAR(levels["channels"][0]["peak"], kAmplitude, 1e-5);
  EXPECT_NEAR(levels["master"]["left"], kAmplitude / 4, 1e-5);
  EXPECT_NEAR(levels["master"]["right"], kAmplitude / 8, 1e-5);
}

TEST_F(MeterTest, ReportsTheLimiterGain) {
  setGain(20);
  recordSettled();
  EXPECT_NEAR(getLastLevels()["limiterGain"], Limiter::kCeiling / 2, 1e-4);
}

TEST_F(MeterTest, MeasuresTheLoudnessOfTheReferenceTone) {
  tick.format.frameRate = 25;
  playReferenceTone(250);
  EXPECT_NEAR(getLoudness("momentaryLufs"), -23, 0.05);
  EXPECT_NEAR(getLoudness("shortTermLufs"), -23, 0.05);
  EXPECT_NEAR(getLoudness("integratedLufs"), -23, 0.1);
}

TEST_F(MeterTest, AveragesEachLoudnessOverItsOwnWindow) {
  playReferenceTone(600);
  inputs.clear();
  record(45);
  EXPECT_EQ(getLoudness("momentaryLufs"), nullptr);
  EXPECT_NEAR(getLoudness("shortTermLufs"), -26, 0.1);
  EXPECT_NEAR(getLoudness("integratedLufs"), -23, 0.15);
}

TEST_F(MeterTest, ForgetsTheIntegratedLoudnessOnReset) {
  playReferenceTone(30);
  context.commands.dispatch(R"({"type": "resetLoudness"})");
  record(1);
  EXPECT_EQ(getLoudness("integratedLufs"), nullptr);
}

}  // namespace takedeck::test
