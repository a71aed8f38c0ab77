#include "source/live/LiveBuffer.h"

#include <cmath>
#include <numbers>
#include <random>

#include "source/live/PushedInputs.h"
#include "support/EngineHarness.h"

namespace takedeck::test {

namespace {

constexpr int64_t kSecondUs = kMicrosecondsPerSecond;
constexpr double kToneHz = 440;
constexpr double kToneRadiansPerSecond = 2 * std::numbers::pi * kToneHz;
constexpr float kTonePeak = 0.5F;

/** Returns how far `samples` are from any sine of kToneHz; a gap or a click makes it large. */
double measureToneError(std::span<const float> samples) {
  const double factor = 2 * std::cos(kToneRadiansPerSecond / kSampleRate);
  double error = 0;
  for (size_t index = 2; index < samples.size(); ++index) {
    error = std::max(error,
                     std::abs(samples[index] - factor * samples[index - 1] + samples[index - 2]));
  }
  return error;
}

}  // namespace

/** A 30 fps reader and a simulated sender, with no GL. A picture carries its timestamp. */
class LiveBufferTest : public testing::Test {
 protected:
  LiveBufferTest() { inputs.addAudioRoute("device", buffer, {0}); }

  /** Reads every period that starts before `timeUs`, and moves the clock there. */
  void runUntil(int64_t timeUs) {
    while (periodIndex * kSecondUs / 30 < timeUs) {
      const FrameTick tick{.timeUs = periodIndex++ * kSecondUs / 30};
      clock->sleepUntil(tick.timeUs);
      buffer->readPeriod(tick, period);
      onPeriod();
    }
    clock->sleepUntil(timeUs);
  }

  void pushFrame(int64_t timestampUs) {
    auto frame = std::make_shared<VideoFrame>();
    frame->picture.reset(av_frame_alloc());
    frame->picture->pts = timestampUs;
    buffer->pushFrame(frame, timestampUs);
  }

  /** Sends pictures in real time until `endTimeUs`, with timestamps `offsetUs` behind the clock. */
  void sendFrames(int64_t endTimeUs, int64_t offsetUs) {
    for (int64_t timeUs = clock->getTimeUs(); timeUs < endTimeUs; timeUs += kSecondUs / 30) {
      runUntil(timeUs);
      pushFrame(timeUs - offsetUs);
    }
  }

  /** Continues the tone with one block, which arrives `delayUs` after its last sample. */
  void sendTone(int sampleCount, int sampleRate, int64_t delayUs = 0,
                int64_t timestampErrorUs = 0) {
    std::vector<float> samples(sampleCount);
    for (int index = 0; index < sampleCount; ++index) {
      const double seconds = toneSeconds + static_cast<double>(index) / sampleRate;
      samples[index] = kTonePeak * static_cast<float>(std::sin(kToneRadiansPerSecond * seconds));
    }
    const int64_t timestampUs = std::llround(toneSeconds * kSecondUs) + timestampErrorUs;
    toneSeconds += static_cast<double>(sampleCount) / sampleRate;
    runUntil(std::llround(toneSeconds * kSecondUs) + delayUs);
    inputs.pushAudio("device", {samples, 1, sampleRate, timestampUs});
  }

  void recordPeriod() {
    if (period.frame) {
      shownTimestampsUs.push_back(period.frame->picture->pts);
    }
    for (size_t index = 0; index < period.samples.size(); index += kAudioChannelCount) {
      sound.push_back(period.samples[index]);
    }
  }

  std::shared_ptr<SimulatedClock> clock = std::make_shared<SimulatedClock>();
  std::shared_ptr<LiveBuffer> buffer = std::make_shared<LiveBuffer>(clock);
  PushedInputs inputs;
  LiveBuffer::Period period;
  int64_t periodIndex = 0;
  std::function<void()> onPeriod = [this] { recordPeriod(); };
  double toneSeconds = 0;
  std::vector<float> sound;
  std::vector<int64_t> shownTimestampsUs;
};

/**
 * Sends a picture and a block of sound 30 times a second of the sender's clock. The sound is a
 * ramp, so each sample tells its own timestamp.
 */
class LiveSyncTest : public LiveBufferTest {
 protected:
  static constexpr int kBlockSampleCount = kSampleRate / 30;
  static constexpr int64_t kRampDurationUs = 10 * kSecondUs;

  LiveSyncTest() {
    onPeriod = [this] { measurePeriod(); };
  }

  void sendShow(int64_t durationSeconds, double clockErrorPpm) {
    std::vector<float> samples(kBlockSampleCount);
    for (int64_t blockIndex = 0; blockIndex < durationSeconds * 30; ++blockIndex) {
      const int64_t timestampUs = blockIndex * kSecondUs / 30;
      const float startSeconds = static_cast<float>(timestampUs % kRampDurationUs) / kSecondUs;
      for (int index = 0; index < kBlockSampleCount; ++index) {
        samples[index] = 1 + startSeconds + static_cast<float>(index) / kSampleRate;
      }
      const int64_t sendTimeUs = timestampUs + kSecondUs / 30;
      runUntil(std::llround(static_cast<double>(sendTimeUs) / (1 + clockErrorPpm / 1e6)));
      pushFrame(timestampUs);
      inputs.pushAudio("device", {samples, 1, kSampleRate, timestampUs});
    }
  }

  void measurePeriod() {
    if (clock->getTimeUs() < kSecondUs) {
      return;
    }
    silentPeriodCount += period.samples.back() == 0 ? 1 : 0;
    maxDepth.frameCount = std::max(maxDepth.frameCount, buffer->getDepth().frameCount);
    maxDepth.sampleCount = std::max(maxDepth.sampleCount, buffer->getDepth().sampleCount);
    const int64_t pictureUs = period.frame ? period.frame->picture->pts % kRampDurationUs : 0;
    // Near the ramp's reset a sample does not tell its timestamp.
    if (pictureUs > kSecondUs && pictureUs < kRampDurationUs - kSecondUs) {
      const double lagMs = static_cast<double>(pictureUs) / 1000 - (period.samples[0] - 1) * 1000;
      minAudioLagMs = std::min(minAudioLagMs, lagMs);
      maxAudioLagMs = std::max(maxAudioLagMs, lagMs);
    }
  }

  double minAudioLagMs = INFINITY;
  double maxAudioLagMs = -INFINITY;
  int silentPeriodCount = 0;
  LiveBuffer::Depth maxDepth;
};

class LiveDriftTest : public LiveSyncTest, public testing::WithParamInterface<int> {};

TEST_P(LiveDriftTest, I1KeepsSoundWithThePictureAndQueuesShortForTwoHours) {
  sendShow(2 * 60 * 60, GetParam());
  EXPECT_NEAR(minAudioLagMs, 0, 20);
  EXPECT_NEAR(maxAudioLagMs, 0, 20);
  EXPECT_EQ(silentPeriodCount, 0);
  EXPECT_LE(maxDepth.frameCount, 3);
  EXPECT_LE(maxDepth.sampleCount, kSampleRate / 10);
}

INSTANTIATE_TEST_SUITE_P(ClockErrorPpm, LiveDriftTest, testing::Values(100, -100));

TEST_F(LiveSyncTest, ShowsPicturesSoonerByTheAllowedAudioLag) {
  buffer = std::make_shared<LiveBuffer>(clock, 25'000);
  inputs.addAudioRoute("device", buffer, {0});
  sendShow(60, 1000);
  EXPECT_NEAR((minAudioLagMs + maxAudioLagMs) / 2, 25, 5);
}

TEST_F(LiveBufferTest, I4PlaysAContinuousToneAcrossAChangeOfRateAndBlockSize) {
  while (toneSeconds < 3) {
    sendTone(940, 44'100);
  }
  while (toneSeconds < 6) {
    sendTone(1024, 48'000);
  }
  const auto tone = std::span(sound).subspan(kSampleRate / 2);
  EXPECT_NEAR(std::ranges::max(tone), kTonePeak, 0.01);
  // The tone itself changes by up to 0.03 from one sample to the next.
  EXPECT_LT(measureToneError(tone), 0.03);
}

TEST_F(LiveBufferTest, PlaysAContinuousToneDespiteJitterOfArrivalAndTimestamps) {
  std::mt19937 random(1);
  while (toneSeconds < 60) {
    sendTone(1024, 48'000, random() % 20'000, random() % 10'000);
  }
  const auto tone = std::span(sound).subspan(kSampleRate * 3);
  EXPECT_NEAR(std::ranges::max(tone), kTonePeak, 0.01);
  EXPECT_LT(measureToneError(tone), 0.001);
}

TEST_F(LiveBufferTest, FadesToSilenceWhenStarved) {
  while (toneSeconds < 1) {
    sendTone(1000, 48'000);
  }
  runUntil(2 * kSecondUs);
  EXPECT_THAT(period.samples, testing::Each(0.0F));
  EXPECT_LT(measureToneError(sound), 0.03);
}

TEST_F(LiveBufferTest, DoesNotKeepTheDelayOfASingleStall) {
  while (toneSeconds < 4.5) {
    sendTone(1024, 48'000);
  }
  runUntil(4'800'000);
  while (toneSeconds < 6) {
    sendTone(1024, 48'000);
  }
  EXPECT_LT(buffer->getDepth().sampleCount, kSampleRate / 10);
}

TEST_F(LiveBufferTest, I2ShowsEveryNewPictureOfASenderThatRestartsItsTimestamps) {
  sendFrames(100 * kSecondUs, 0);
  runUntil(460 * kSecondUs);
  shownTimestampsUs.clear();
  sendFrames(461 * kSecondUs, 460 * kSecondUs);
  EXPECT_THAT(shownTimestampsUs, testing::SizeIs(testing::Ge(29)));
  EXPECT_THAT(shownTimestampsUs, testing::Each(testing::Lt(kSecondUs)));
}

TEST_F(LiveBufferTest, I5SkipsTheBacklogOfASuspension) {
  sendFrames(5 * kSecondUs, 0);
  runUntil(25 * kSecondUs);
  shownTimestampsUs.clear();
  for (int64_t timestampUs = 5 * kSecondUs; timestampUs < 25 * kSecondUs; timestampUs += 33'333) {
    runUntil(clock->getTimeUs() + 100);
    pushFrame(timestampUs);
  }
  sendFrames(26 * kSecondUs, 0);
  EXPECT_THAT(shownTimestampsUs, testing::SizeIs(testing::Ge(25)));
  EXPECT_THAT(shownTimestampsUs, testing::Each(testing::Gt(24'500'000)));
}

TEST_F(LiveBufferTest, ResumesASenderWhoseClockPaused) {
  sendFrames(5 * kSecondUs, 0);
  runUntil(25 * kSecondUs);
  sendFrames(27 * kSecondUs, 20 * kSecondUs - 50'000);
  EXPECT_GT(shownTimestampsUs.back(), 6'900'000);
}

TEST_F(LiveBufferTest, TakesPushesFromAnotherThreadWhileItIsRead) {
  std::atomic<bool> isStopping = false;
  std::thread sender([&] {
    const std::vector<float> samples(kSampleRate / 100);
    while (!isStopping) {
      pushFrame(clock->getTimeUs());
      inputs.pushAudio("device", {samples, 1, kSampleRate, clock->getTimeUs()});
      std::this_thread::sleep_for(std::chrono::milliseconds(1));
    }
  });
  while (shownTimestampsUs.size() < 50) {
    runUntil(clock->getTimeUs() + 10'000);
    std::this_thread::sleep_for(std::chrono::milliseconds(1));
  }
  isStopping = true;
  sender.join();
  EXPECT_TRUE(std::ranges::is_sorted(shownTimestampsUs));
}

TEST_F(LiveBufferTest, StaysBoundedWhileNothingReads) {
  runUntil(1);
  const std::vector<float> samples(kSampleRate / 10);
  for (int64_t timeUs = 0; timeUs < 60 * kSecondUs; timeUs += kSecondUs / 10) {
    clock->sleepUntil(timeUs);
    pushFrame(timeUs);
    inputs.pushAudio("device", {samples, 1, kSampleRate, timeUs});
    // Only a reader tells the queue where the engine's timeline is.
    runUntil(std::min(timeUs, kSecondUs));
  }
  EXPECT_EQ(buffer->getDepth().frameCount, LiveBuffer::kMaxFrameCount);
  EXPECT_EQ(buffer->getDepth().sampleCount, 2 * kSampleRate);
}

}  // namespace takedeck::test
