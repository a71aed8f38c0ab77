#include "support/EngineHarness.h"
#include "support/NumberedClip.h"

namespace takedeck::test {

namespace {

constexpr auto kTimeout = std::chrono::seconds(60);

/** Calls `advance` until `isDone`. Returns false after the timeout. */
bool advanceUntil(const std::function<void()>& advance, const std::function<bool()>& isDone) {
  const auto deadline = std::chrono::steady_clock::now() + kTimeout;
  while (!isDone() && std::chrono::steady_clock::now() < deadline) {
    advance();
    std::this_thread::sleep_for(std::chrono::microseconds(100));
  }
  return isDone();
}

int readIndex(const VideoFramePtr& frame) {
  return frame ? readFrameIndex(*frame->picture) : -1;
}

}  // namespace

/** With a real clock nothing waits for a decoder, and these tests tick faster than it decodes. */
class RealTimeClipTest : public testing::Test {
 protected:
  void sendControl(const std::string& action, const Json& fields = Json::object()) {
    auto command = createMediaCommand("clip", action);
    command.update(fields);
    clip.applyControl(command);
    clip.advance({});
  }

  bool waitForFrame(int frameIndex) {
    return advanceUntil([this] { clip.advance({}); },
                        [&] { return readIndex(clip.getFrame()) == frameIndex; });
  }

  TestMedia media;
  std::string path = media.generateFile(
      "clip.mp4", "-f lavfi -i \"" + getNumberedClipFilter(300) +
                      ",scale=640:360\" -f lavfi -i sine=d=10 -g 250 -sc_threshold 0");
  int positionEventCount = 0;
  EngineContext context{
      {.clock = std::make_shared<SteadyClock>()}, [this](const std::string& event) {
        positionEventCount += Json::parse(event)["type"] == "mediaPosition" ? 1 : 0;
      }};
  MediaSource clip{context, createMediaSource("clip", path)};
};

TEST_F(RealTimeClipTest, RunsOnlyTheNewestWaitingSeek) {
  ASSERT_TRUE(waitForFrame(0));
  for (int index = 0; index < 1000; ++index) {
    sendControl("seek", {{"positionUs", index % 2 == 0 ? 1'000'000 : 8'000'000}});
  }
  sendControl("seek", {{"positionUs", 5'000'000}});
  positionEventCount = 0;
  ASSERT_TRUE(waitForFrame(150));
  EXPECT_LE(positionEventCount, 2);
}

TEST_F(RealTimeClipTest, LosesNoStepWhileTheDecoderIsBusy) {
  sendControl("seek", {{"positionUs", 8'000'000}});
  for (int index = 0; index < 200; ++index) {
    sendControl("step", {{"frameCount", -1}});
  }
  EXPECT_TRUE(waitForFrame(40));
}

TEST_F(RealTimeClipTest, EndsOnTheLastFrameAfterTheDecoderFellBehind) {
  ASSERT_TRUE(waitForFrame(0));
  sendControl("play");
  while (clip.isPlaying()) {
    clip.advance({});
  }
  EXPECT_TRUE(waitForFrame(299));
}

TEST_F(RealTimeClipTest, BringsAVideoWipeToTheFrameOfItsLastPosition) {
  VideoWipePlayer wipe(path, 10'000'000);
  for (const float position : {0.1F, 0.9F, 0.2F, 0.8F}) {
    wipe.moveTo(position, false);
  }
  EXPECT_TRUE(advanceUntil([&] { wipe.moveTo(0.5F, false); },
                           [&] { return readIndex(wipe.getFrame()) == 150; }));
}

}  // namespace takedeck::test
