#include <thread>

#include "audio/MixerFixture.h"

namespace takedeck::test {

class MonitorAudioQueueTest : public testing::Test {
 protected:
  static constexpr int kBlockSampleCount = 1600;
  /** Above the step of a 2 ms fade from full scale. */
  static constexpr float kMaxSmoothStep = 0.011F;

  void writeBlocks(int blockCount, float value = 1) {
    const std::vector<float> block(kBlockSampleCount * kAudioChannelCount, value);
    for (int index = 0; index < blockCount; ++index) {
      queue.write(block);
    }
  }

  Samples readSamples(int sampleCount) {
    std::vector<float> block(sampleCount * kAudioChannelCount, NAN);
    queue.read(block);
    return extractSide(block, 0);
  }

  Samples readCallbacks(int callbackCount) {
    Samples samples;
    for (int index = 0; index < callbackCount; ++index) {
      std::ranges::copy(readSamples(256), std::back_inserter(samples));
    }
    return samples;
  }

  MonitorAudioQueue queue;
};

TEST_F(MonitorAudioQueueTest, IsSilentWhileEmpty) {
  EXPECT_THAT(readCallbacks(20), testing::Each(0));
}

TEST_F(MonitorAudioQueueTest, FadesInAtTheStartAndOutAtAnUnderrun) {
  writeBlocks(2);
  const auto samples = readCallbacks(40);
  EXPECT_EQ(measurePeak(samples), 1);
  EXPECT_EQ(samples.back(), 0);
  EXPECT_LT(measureMaxStep(samples), kMaxSmoothStep);
}

TEST_F(MonitorAudioQueueTest, DiscardsWhatWasWrittenWhileTheCallbackWasStopped) {
  writeBlocks(100);
  EXPECT_THAT(readCallbacks(20), testing::Each(0));
  writeBlocks(2, 0.5);
  EXPECT_EQ(measurePeak(readCallbacks(20)), 0.5);
}

TEST_F(MonitorAudioQueueTest, PassesSamplesBetweenTwoThreads) {
  std::atomic<bool> isDone = false;
  std::thread writer([&] {
    while (!isDone) {
      writeBlocks(1);
      std::this_thread::sleep_for(std::chrono::milliseconds(1));
    }
  });
  for (int audibleCount = 0; audibleCount < 200;) {
    const auto samples = readSamples(256);
    EXPECT_LT(measureMaxStep(samples), kMaxSmoothStep);
    audibleCount += measurePeak(samples) > 0 ? 1 : 0;
  }
  isDone = true;
  writer.join();
}

class MonitorDriftTest : public MonitorAudioQueueTest,
                         public testing::WithParamInterface<std::tuple<int, int>> {};

TEST_P(MonitorDriftTest, PlaysWithoutADropout) {
  const auto [driftPpm, callbackSampleCount] = GetParam();
  // Without correction, the queue would gain or lose 120 ms in these 5 minutes.
  constexpr int kBlockCount = 9000;
  double dueSampleCount = 0;
  for (int blockIndex = 0; blockIndex < kBlockCount; ++blockIndex) {
    writeBlocks(1);
    dueSampleCount += kBlockSampleCount * (1 + driftPpm / 1e6);
    while (dueSampleCount >= callbackSampleCount) {
      dueSampleCount -= callbackSampleCount;
      const float minimum = std::ranges::min(readSamples(callbackSampleCount));
      ASSERT_TRUE(blockIndex < 5 || minimum == 1) << "Dropout at block " << blockIndex;
    }
  }
}

INSTANTIATE_TEST_SUITE_P(DriftsAndCallbackSizes, MonitorDriftTest,
                         testing::Combine(testing::Values(-400, 400), testing::Values(192, 2048)));

}  // namespace takedeck::test
