#include "audio/MixerFixture.h"

namespace takedeck::test {

class ClickTest : public MixerFixture {
 protected:
  float measureMaxStepAround(const std::function<void()>& change) {
    const auto samples = recordAround(change);
    EXPECT_THAT(getEvents("error"), testing::IsEmpty());
    return measureMaxStep(samples);
  }
};

TEST_F(ClickTest, DetectsAStepInTheInput) {
  EXPECT_GT(measureMaxStepAround([&] { inputs["tone"] = createTone(120, 0); }),
            20 * kMaxSmoothStep);
}

TEST_F(ClickTest, RampsAMute) {
  EXPECT_LT(measureMaxStepAround([&] { setGain(0); }), kMaxSmoothStep);
}

TEST_F(ClickTest, RampsAFaderJump) {
  setGain(0.01F);
  EXPECT_LT(measureMaxStepAround([&] { setGain(1); }), kMaxSmoothStep);
}

TEST_F(ClickTest, RampsAMasterFaderJump) {
  EXPECT_LT(measureMaxStepAround([&] { updateMix({{"masterGain", 0}}); }), kMaxSmoothStep);
}

TEST_F(ClickTest, RampsAPanJump) {
  EXPECT_LT(measureMaxStepAround([&] { updateChannel({{"leftGain", 0}}); }), kMaxSmoothStep);
}

TEST_F(ClickTest, FadesOutARemovedChannel) {
  EXPECT_LT(measureMaxStepAround([&] { updateMix({{"channels", Json::array()}}); }),
            kMaxSmoothStep);
}

TEST_F(ClickTest, FadesFromOneInputToAnother) {
  inputs["inverted"] = createTone(120, -kAmplitude);
  EXPECT_LT(measureMaxStepAround([&] { updateChannel({{"inputId", "inverted"}}); }),
            kMaxSmoothStep);
}

TEST_F(ClickTest, FadesOutAClipThatIsCutAwayAndPaused) {
  const auto cutAway = [&] {
    setGain(0);
    inputs.clear();
  };
  EXPECT_LT(measureMaxStepAround(cutAway), kMaxSmoothStep);
}

TEST_F(ClickTest, FadesInAnInputThatResumes) {
  inputs.clear();
  EXPECT_LT(measureMaxStepAround([&] { inputs["tone"] = createTone(120, kAmplitude); }),
            kMaxSmoothStep);
}

TEST_F(ClickTest, CrossfadesADelayChangeOfHalfAPeriod) {
  EXPECT_LT(measureMaxStepAround([&] { updateChannel({{"delayMs", 12.5}}); }), kMaxSmoothStep);
}

TEST_F(ClickTest, CrossfadesBetweenAnyTwoEqualizers) {
  // The tone passes through the filters at up to +6 dB.
  setGain(0.5);
  const auto cases = readEqualizerFixture()["cases"];
  for (const auto& from : cases) {
    for (const auto& to : cases) {
      updateChannel({{"equalizer", from["equalizer"]}});
      EXPECT_LT(measureMaxStepAround([&] { updateChannel({{"equalizer", to["equalizer"]}}); }),
                kMaxSmoothStep)
          << from["gainsDb"] << " to " << to["gainsDb"];
    }
  }
}

}  // namespace takedeck::test
