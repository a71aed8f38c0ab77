#include <cstring>

#include "concurrency/ThreadedEngine.h"
#include "support/EngineHarness.h"
#include "support/NumberedClip.h"

namespace takedeck::test {

namespace {

constexpr int kOverloadFrameCount = 60;
constexpr int kStallIntervalFrameCount = 15;
/** Longer than a frame period, and shorter than the delay at which pictures repeat. */
constexpr int64_t kShortStallUs = 80'000;
/** The render thread needs six frames to reduce this to the delay at which pictures repeat. */
constexpr int64_t kLongStallUs = 290'000;

/** Simulated time in which the render thread runs one frame at a time. Any thread may use it. */
class SteppedClock final : public Clock {
 public:
  int64_t getTimeUs() const override { return timeUs_; }
  bool isSimulated() const override { return true; }

  void sleepUntil(int64_t timeUs) override {
    std::unique_lock lock(mutex_);
    isSleeping_ = true;
    condition_.notify_all();
    condition_.wait(lock, [this] { return !isSleeping_ || isReleased_; });
    timeUs_ = std::max<int64_t>(timeUs_, timeUs) + std::exchange(stallUs_, 0);
  }

  /** Wakes the render thread `stallUs` late, and returns when it has completed the frame. */
  void runFrame(int64_t stallUs) {
    std::unique_lock lock(mutex_);
    condition_.wait(lock, [this] { return isSleeping_; });
    stallUs_ = stallUs;
    isSleeping_ = false;
    condition_.notify_all();
    condition_.wait(lock, [this] { return isSleeping_; });
  }

  /** Lets the render thread run freely, so that it can stop. */
  void release() {
    const std::lock_guard lock(mutex_);
    isReleased_ = true;
    condition_.notify_all();
  }

 private:
  std::mutex mutex_;
  std::condition_variable condition_;
  std::atomic<int64_t> timeUs_ = 0;
  int64_t stallUs_ = 0;
  bool isSleeping_ = false;
  bool isReleased_ = false;
};

}  // namespace

/** Records a numbered clip with a 1 kHz tone, which is also on Program's monitor and three tiles.
 */
class OverloadTest : public testing::Test {
 protected:
  OverloadTest() {
    const auto clipPath = media.generateFile(
        "clip.mov", "-f lavfi -i \"" + getNumberedClipFilter(2 * kOverloadFrameCount) +
                        "\" -f lavfi -i sine=1000:d=4:r=48000 -qp 0 -c:a pcm_s16le");
    engine.sendCommand(
        {{"type", "setSources"}, {"sources", Json::array({createMediaSource("clip", clipPath)})}});
    engine.sendCommand(createSceneCommand(createScene({"clip"})));
    engine.sendCommand(createUnityMixCommand("clip"));
    engine.sendCommand(createMediaCommand("clip", "play"));
    engine.sendCommand(createRecordCommand("run", recordingPath));
    engine.attachMonitor(0, "program", [this] { ++programPresentCount; });
    for (int monitorId = 1; monitorId <= 3; ++monitorId) {
      engine.attachMonitor(monitorId, "clip", [this] { ++tilePresentCount; });
    }
  }

  ~OverloadTest() override { clock->release(); }

  /** Runs two seconds in which the render thread stalls twice a second, and ends the recording. */
  void recordWithStalls(int64_t stallUs) {
    for (int index = 0; index < kOverloadFrameCount; ++index) {
      clock->runFrame(index % kStallIntervalFrameCount == 1 ? stallUs : 0);
      engine.getMonitors().waitUntilIdle();
    }
    engine.getMonitors().setSuspended(true);
    engine.sendCommand({{"type", "stopOutput"}, {"runId", "run"}});
    clock->runFrame(0);
    engine.waitForOutputStatus("run", "stopped");
  }

  /** Returns the clip's frame index in each recorded frame. */
  std::vector<int> decodeFrameIndexes() const {
    constexpr Size kSize{64, 36};
    auto luma = runProgram("ffmpeg -v error -i " + recordingPath +
                           " -vf extractplanes=y,scale=64:36 -fps_mode passthrough -f rawvideo -");
    std::vector<int> indexes;
    for (size_t offset = 0; offset < luma.size(); offset += kSize.width * kSize.height) {
      indexes.push_back(readFrameIndex({.data = {reinterpret_cast<uint8_t*>(&luma[offset])},
                                        .linesize = {kSize.width},
                                        .width = kSize.width,
                                        .height = kSize.height}));
    }
    return indexes;
  }

  int countRepeatedFrames() const {
    auto indexes = decodeFrameIndexes();
    return static_cast<int>(std::ranges::unique(indexes).size());
  }

  /** Returns the recording's left channel, without its first and last 200 ms. */
  std::vector<float> decodeTone() const {
    const auto bytes = runProgram("ffmpeg -v error -i " + recordingPath +
                                  " -af 'pan=mono|c0=c0,atrim=0.2:1.8' -f f32le -");
    std::vector<float> samples(bytes.size() / sizeof(float));
    std::memcpy(samples.data(), bytes.data(), bytes.size());
    return samples;
  }

  TestMedia media;
  const std::string recordingPath = media.getPath("recording.mp4");
  std::atomic<int> programPresentCount = 0;
  std::atomic<int> tilePresentCount = 0;
  const std::shared_ptr<SteppedClock> clock = std::make_shared<SteppedClock>();
  ThreadedEngine engine{clock};
};

TEST_F(OverloadTest, PresentsEveryTileInEveryFrameWithoutLoad) {
  recordWithStalls(0);
  EXPECT_EQ(tilePresentCount, 3 * kOverloadFrameCount);
}

TEST_F(OverloadTest, LowersOnlyTheRateOfTheTilesUnderLightLoad) {
  recordWithStalls(kShortStallUs);
  // The first frame precedes the first stall, and presents all three tiles.
  EXPECT_EQ(tilePresentCount, kOverloadFrameCount + 2);
  EXPECT_EQ(programPresentCount, kOverloadFrameCount);
  EXPECT_EQ(countRepeatedFrames(), 0);
}

TEST_F(OverloadTest, RepeatsFramesUnderHeavyLoad) {
  recordWithStalls(kLongStallUs);
  EXPECT_EQ(decodeFrameIndexes().size(), kOverloadFrameCount);
  EXPECT_EQ(countRepeatedFrames(), 24);
}

TEST_F(OverloadTest, KeepsTheSoundContinuousUnderHeavyLoad) {
  constexpr size_t kTonePeriodSampleCount = 48;
  recordWithStalls(kLongStallUs);
  const auto samples = decodeTone();
  ASSERT_NEAR(std::ranges::max(samples), 0.125, 0.01);
  for (size_t index = kTonePeriodSampleCount; index < samples.size(); ++index) {
    ASSERT_NEAR(samples[index], samples[index % kTonePeriodSampleCount], 0.01) << index;
  }
}

TEST_F(OverloadTest, ReportsTheShareOfRepeatedFrames) {
  recordWithStalls(kLongStallUs);
  EXPECT_EQ(engine.waitForEvent({{"type", "engineStats"}})["lateFrameRatio"], 0.4);
}

}  // namespace takedeck::test
