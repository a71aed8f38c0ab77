#include "audio/MixerFixture.h"

namespace takedeck::test {

/** Channel 2 plays a second, muted tone at twice the amplitude of channel 1. */
class MonitorBusTest : public MixerFixture {
 protected:
  MonitorBusTest() {
    inputs["guest"] = createTone(60, 2 * kAmplitude);
    updateChannel({{"inputId", "guest"}, {"fromGain", 0}}, 2);
    updateMix({{"isMonitorEnabled", true}});
  }

  Samples recordMonitor(int frameCount) {
    std::vector<float> samples(frameCount * kFrameSampleCount * kAudioChannelCount);
    for (auto rest = std::span(samples); !rest.empty();) {
      record(1);
      monitorQueue->read(rest.first(kFrameSampleCount * kAudioChannelCount));
      rest = rest.subspan(kFrameSampleCount * kAudioChannelCount);
    }
    return extractSide(samples, 0);
  }

  float measureMonitorPeak() {
    recordMonitor(6);
    return measurePeak(recordMonitor(3));
  }
};

TEST_F(MonitorBusTest, PlaysTheMasterWithoutASolo) {
  updateMix({{"masterGain", 0.5}});
  EXPECT_NEAR(measureMonitorPeak(), kAmplitude / 2, 1e-4);
}

TEST_F(MonitorBusTest, PlaysOnlyTheSoloedChannelEvenIfItIsMuted) {
  updateChannel({{"soloGain", 1}}, 2);
  EXPECT_NEAR(measureMonitorPeak(), 2 * kAmplitude, 1e-4);
}

TEST_F(MonitorBusTest, LeavesTheOutputUnchangedByASolo) {
  const auto expected = recordSettled();
  updateChannel({{"soloGain", 100}}, 2);
  EXPECT_THAT(record(3), testing::Pointwise(testing::FloatNear(1e-7), expected));
}

TEST_F(MonitorBusTest, LimitsALoudSolo) {
  updateChannel({{"soloGain", 100}}, 2);
  EXPECT_NEAR(measureMonitorPeak(), Limiter::kCeiling, 1e-4);
}

TEST_F(MonitorBusTest, IsSilentOnceDisabled) {
  recordMonitor(3);
  updateMix({{"isMonitorEnabled", false}});
  EXPECT_EQ(measureMonitorPeak(), 0);
}

TEST_F(MonitorBusTest, CrossfadesToASolo) {
  auto samples = recordMonitor(6);
  updateChannel({{"soloGain", 1}}, 2);
  std::ranges::copy(recordMonitor(6), std::back_inserter(samples));
  EXPECT_LT(measureMaxStep(samples), kMaxSmoothStep);
}

}  // namespace takedeck::test
