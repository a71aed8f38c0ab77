#include "support/EngineHarness.h"
#include "support/NumberedClip.h"

namespace takedeck::test {

namespace {

constexpr int kFrameCount = 300;
const std::string kLongGop = "-c:v libx264 -g 250 -sc_threshold 0";

int64_t getFrameTimeUs(int frameIndex) {
  return frameIndex * kMicrosecondsPerSecond / 30;
}

struct SeekFormat {
  std::string fileName;
  std::string arguments;
};

void PrintTo(const SeekFormat& format, std::ostream* stream) {
  *stream << format.fileName;
}

}  // namespace

class MediaSeekTest : public testing::Test {
 protected:
  void openClip(const SeekFormat& format = {"clip.mp4", kLongGop}) {
    const auto path =
        media.generateFile(format.fileName, "-f lavfi -i \"" + getNumberedClipFilter(kFrameCount) +
                                                "\" " + format.arguments);
    engine.showSources({createMediaSource("clip", path)});
    engine.advanceFrames();
  }

  void sendControl(const std::string& action, const Json& fields = Json::object()) {
    auto command = createMediaCommand("clip", action);
    command.update(fields);
    engine.sendCommand(command);
  }

  int playFrames(int frameCount) {
    sendControl("play");
    engine.advanceFrames(frameCount);
    return readFrameIndex(*engine.renderFeed());
  }

  int showNextFrame() {
    engine.advanceFrames();
    return readFrameIndex(*engine.renderFeed());
  }

  int seekTo(int64_t positionUs) {
    sendControl("seek", {{"positionUs", positionUs}});
    return showNextFrame();
  }

  int stepBy(int frameCount) {
    sendControl("step", {{"frameCount", frameCount}});
    return showNextFrame();
  }

  Json getLastPosition() { return engine.getEvents("mediaPosition").back(); }

  TestMedia media;
  EngineHarness engine;
};

class ContainerSeekTest : public MediaSeekTest, public testing::WithParamInterface<SeekFormat> {};

TEST_P(ContainerSeekTest, M2SeeksToAFrameAndStepsBack) {
  openClip(GetParam());
  EXPECT_EQ(seekTo(getFrameTimeUs(137)), 137);
  EXPECT_EQ(stepBy(-1), 136);
}

TEST_P(ContainerSeekTest, StepsBackwardThroughEveryFrame) {
  openClip(GetParam());
  seekTo(getFrameTimeUs(kFrameCount - 1));
  for (int frameIndex = kFrameCount - 2; frameIndex >= 0; --frameIndex) {
    ASSERT_EQ(stepBy(-1), frameIndex);
  }
}

INSTANTIATE_TEST_SUITE_P(
    Formats, ContainerSeekTest,
    testing::Values(SeekFormat{"h264.mp4", kLongGop}, SeekFormat{"h264.mkv", kLongGop},
                    SeekFormat{"h264.ts", kLongGop},
                    SeekFormat{"open-gop.mp4", "-c:v libx265 -x265-params keyint=50:log-level=0"},
                    SeekFormat{"prores.mov", "-c:v prores"}));

TEST_F(MediaSeekTest, M2StepsByFramesAtAVariableFrameRate) {
  // Frames from 100 are three times as long, so frame 137 starts at 100 + 37 * 3 periods.
  openClip({"variable.mp4", "-vf \"setpts='if(lt(N,100),N,3*N-200)'\" -fps_mode vfr " + kLongGop});
  EXPECT_EQ(seekTo(getFrameTimeUs(212)), 137);
  EXPECT_EQ(stepBy(-1), 136);
  EXPECT_EQ(stepBy(2), 138);
}

TEST_F(MediaSeekTest, SeeksIntoAFrameThatLastsTenSeconds) {
  // With a fixed pattern of three B-frames, no frame refers to frame 101.
  openClip({"held.mp4", "-vf \"setpts='if(lte(N,101),N,N+300)'\" -fps_mode vfr " + kLongGop +
                            " -x264-params b-adapt=0:b-pyramid=none"});
  EXPECT_EQ(seekTo(getFrameTimeUs(390)), 101);
}

TEST_F(MediaSeekTest, PlaysOnFromAFrameThatBackwardStepsPrefetched) {
  openClip();
  seekTo(getFrameTimeUs(240));
  for (int stepCount = 0; stepCount < 130; ++stepCount) {
    stepBy(-1);
  }
  EXPECT_EQ(playFrames(51), 160);
}

TEST_F(MediaSeekTest, StepsBackwardFromTheEndOfAnAviWithReorderedFrames) {
  openClip({"reordered.avi", "-c:v mpeg4 -bf 2 -q:v 1"});
  const int lastIndex = stepBy(1000);
  EXPECT_GE(lastIndex, kFrameCount - 3);
  EXPECT_EQ(stepBy(-1), lastIndex - 1);
}

TEST_F(MediaSeekTest, ReportsTheTimeOfTheFrameAfterAStep) {
  openClip();
  stepBy(3);
  EXPECT_EQ(getLastPosition()["positionUs"], 100'000);
}

TEST_F(MediaSeekTest, PausesAndStepsFromTheFrameOnScreen) {
  openClip();
  const int frameIndex = playFrames(50);
  EXPECT_EQ(stepBy(-1), frameIndex - 1);
  EXPECT_EQ(showNextFrame(), frameIndex - 1);
}

TEST_F(MediaSeekTest, StopsSteppingAtBothEnds) {
  openClip();
  EXPECT_EQ(stepBy(-5), 0);
  EXPECT_EQ(stepBy(1000), kFrameCount - 1);
  EXPECT_EQ(stepBy(1), kFrameCount - 1);
}

TEST_F(MediaSeekTest, TakesALongStepExactlyAtAConstantFrameRate) {
  openClip();
  stepBy(260);
  EXPECT_EQ(stepBy(-101), 159);
}

TEST_F(MediaSeekTest, MergesTheRequestsOfOneFrame) {
  openClip();
  const size_t eventCount = engine.getEvents("mediaPosition").size();
  sendControl("step", {{"frameCount", 7}});
  sendControl("seek", {{"positionUs", getFrameTimeUs(280)}});
  sendControl("seek", {{"positionUs", getFrameTimeUs(40)}});
  sendControl("step", {{"frameCount", 1}});
  EXPECT_EQ(stepBy(1), 42);
  EXPECT_EQ(engine.getEvents("mediaPosition").size(), eventCount + 1);
}

TEST_F(MediaSeekTest, PlaysOnFromASteppedFrame) {
  openClip();
  stepBy(20);
  EXPECT_EQ(playFrames(11), 30);
}

TEST_F(MediaSeekTest, StopsWhenAPlayingClipIsMovedPastItsEnd) {
  openClip();
  playFrames(1);
  EXPECT_EQ(seekTo(getFrameTimeUs(1000)), kFrameCount - 1);
  EXPECT_EQ(getLastPosition()["isPlaying"], false);
}

}  // namespace takedeck::test
