#include "audio/MixerFixture.h"

namespace takedeck::test {

using DelayTest = MixerFixture;

class DelayLengthTest : public MixerFixture,
                        public testing::WithParamInterface<std::tuple<int, int>> {};

TEST_P(DelayLengthTest, DelaysAnImpulseByTheExactSampleCount) {
  const auto [frameRate, delayMs] = GetParam();
  constexpr int kImpulseIndex = 5000;
  tick.format.frameRate = frameRate;
  inputs["tone"] = createImpulse(kImpulseIndex, kAmplitude);
  updateChannel({{"delayMs", delayMs}});

  Samples expected(3 * kSampleRate);
  expected[kImpulseIndex + AudioMixer::kLatencySampleCount + delayMs * 48] = kAmplitude;
  EXPECT_TRUE(record(3 * frameRate) == expected);
}

INSTANTIATE_TEST_SUITE_P(FrameRatesAndDelays, DelayLengthTest,
                         testing::Combine(testing::Values(25, 60),
                                          testing::Values(0, 1, 500, 1000)));

TEST_F(DelayTest, RefusesMoreThanOneSecond) {
  updateChannel({{"delayMs", 1001}});
  EXPECT_THAT(getEvents("error").at(0).dump(), testing::HasSubstr("delayMs must be between"));
}

TEST_F(DelayTest, NeverPlaysTheHistoryOfAMutedPreviousInput) {
  updateChannel({{"delayMs", 500}, {"fromGain", 0}});
  record(30);
  updateChannel({{"inputId", "silent"}, {"fromGain", 1}});
  EXPECT_EQ(measurePeak(record(30)), 0);
}

}  // namespace takedeck::test
