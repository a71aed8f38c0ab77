#include <random>

#include "audio/MixerFixture.h"

namespace takedeck::test {

using LimiterTest = MixerFixture;

TEST_F(LimiterTest, HoldsAnOverloadAtMinusOneDbfs) {
  inputs["tone"] = createTone(1000, 4);
  EXPECT_NEAR(20 * std::log10(measurePeak(recordSettled())), -1, 0.001);
}

TEST_F(LimiterTest, LeavesASignalBelowTheCeilingUnchanged) {
  inputs["tone"] = createTone(1000, 0.89F);
  EXPECT_EQ(measurePeak(recordSettled()), 0.89F);
}

TEST_F(LimiterTest, KeepsTheWaveformOfBass) {
  inputs["tone"] = createTone(30, 4);
  const auto samples = recordSettled();
  const auto expected = createTone(30, Limiter::kCeiling);
  for (int index = 0; index < std::ssize(samples); ++index) {
    ASSERT_NEAR(samples[index], expected(index - AudioMixer::kLatencySampleCount), 1e-4);
  }
}

TEST_F(LimiterTest, LowersBothSidesEqually) {
  inputs["tone"] = createTone(1000, 4);
  updateChannel({{"rightGain", 0.1}});
  EXPECT_NEAR(measurePeak(recordSettled(1)), Limiter::kCeiling * 0.1, 1e-4);
}

TEST_F(LimiterTest, ReturnsToUnityGainAfterAnOverload) {
  setGain(100);
  record(3);
  setGain(1);
  record(24);
  EXPECT_NEAR(measureGainDb(record(3), kAmplitude), 0, 0.02);
}

TEST_F(LimiterTest, LowersTheGainBeforeEachPeakInsteadOfClippingIt) {
  // The constant right side shows the gain that the limiter applies to the spikes on the left.
  constexpr float kReference = 0.5;
  std::mt19937 random(1);
  std::vector<float> input;
  for (int index = 0; index < 10 * kSampleRate; ++index) {
    input.push_back(random() % 3000 == 0 ? 1 + random() % 20 : 0);
    input.push_back(kReference);
  }
  auto output = input;
  Limiter().process(output);

  const auto spikes = extractSide(input, 0);
  const auto references = extractSide(output, 1);
  for (size_t index = Limiter::kLookAheadSampleCount; index < references.size(); ++index) {
    const float gain = references[index] / kReference;
    ASSERT_LE(spikes[index - Limiter::kLookAheadSampleCount] * gain, Limiter::kCeiling + 1e-5);
  }
}

TEST_F(LimiterTest, SilencesNonFiniteSamples) {
  std::vector<float> block(1000, NAN);
  block[1] = INFINITY;
  Limiter().process(block);
  EXPECT_THAT(block, testing::Each(0));
}

}  // namespace takedeck::test
