#include "audio/MixerFixture.h"

namespace takedeck::test {

class EqualizerTest : public MixerFixture {
 protected:
  void setCase(const std::string& name) {
    updateChannel({{"equalizer", fixture.at("cases").at(name).at("equalizer")}});
  }

  const Json fixture = readEqualizerFixture();
};

class EqualizerResponseTest : public EqualizerTest,
                              public testing::WithParamInterface<std::string> {};

TEST_P(EqualizerResponseTest, MatchesTheCurveThatTheAppDraws) {
  setCase(GetParam());
  const auto& responsesDb = fixture["cases"][GetParam()]["responsesDb"];
  for (size_t index = 0; index < responsesDb.size(); ++index) {
    const double frequencyHz = fixture["frequenciesHz"][index];
    inputs["tone"] = createTone(frequencyHz, kAmplitude);
    EXPECT_NEAR(measureGainDb(recordSettled(), kAmplitude), responsesDb[index], 0.05)
        << frequencyHz << " Hz";
  }
}

INSTANTIATE_TEST_SUITE_P(Fixture, EqualizerResponseTest,
                         testing::Values("lowBoost", "lowCut", "midBoost", "midCut", "highBoost",
                                         "highCut", "allBands"),
                         [](const auto& info) { return info.param; });

TEST_F(EqualizerTest, FiltersAdjacentChannelsIndependently) {
  updateChannel({{"equalizer", fixture["cases"]["lowBoost"]["equalizer"]}, {"rightGain", 0}}, 1);
  updateChannel({{"equalizer", fixture["cases"]["lowCut"]["equalizer"]}, {"leftGain", 0}}, 2);
  EXPECT_NEAR(measureGainDb(recordSettled(0), kAmplitude), 6, 0.05);
  EXPECT_NEAR(measureGainDb(recordSettled(1), kAmplitude), -6, 0.05);
}

TEST_F(EqualizerTest, KeepsTheFourSignalsOfAPairApart) {
  Equalizer first;
  Equalizer second;
  std::vector<float> firstBlock{1, 2, 3, 4};
  std::vector<float> secondBlock{5, 6, 7, 8};
  Equalizer::processPair(first, firstBlock, second, secondBlock);
  EXPECT_THAT(firstBlock, testing::ElementsAre(1, 2, 3, 4));
  EXPECT_THAT(secondBlock, testing::ElementsAre(5, 6, 7, 8));
}

TEST_F(EqualizerTest, RefusesAnUnstableBandAndKeepsThePreviousMix) {
  setCase("lowBoost");
  updateChannel({{"equalizer", {{"mid", {{"a1", -1.6}, {"a2", 0.5}}}}}});
  EXPECT_THAT(getEvents("error").at(0).dump(), testing::HasSubstr("must be stable"));
  EXPECT_NEAR(measureGainDb(recordSettled(), kAmplitude), 6, 0.05);
}

TEST_F(EqualizerTest, RefusesPolesOnTheUnitCircle) {
  EXPECT_FALSE((BiquadCoefficients{.a2 = 1}).isStable());
  EXPECT_FALSE((BiquadCoefficients{.a1 = 1}).isStable());
  EXPECT_FALSE((BiquadCoefficients{.a2 = -1}).isStable());
}

TEST_F(EqualizerTest, DecaysToExactSilence) {
  setCase("allBands");
  record(3);
  inputs.clear();
  EXPECT_EQ(measurePeak(recordSettled()), 0);
}

TEST_F(EqualizerTest, PlaysOnAfterInvalidSamples) {
  setCase("lowBoost");
  for (const float invalidValue : {NAN, INFINITY, -INFINITY, 3e38F}) {
    inputs["tone"] = [=](int64_t) { return invalidValue; };
    EXPECT_THAT(record(2), testing::Each(testing::FloatNear(0, 4 * kAmplitude)));
    inputs["tone"] = createTone(120, kAmplitude);
    EXPECT_NEAR(measureGainDb(recordSettled(), kAmplitude), 6, 0.05);
  }
}

}  // namespace takedeck::test
