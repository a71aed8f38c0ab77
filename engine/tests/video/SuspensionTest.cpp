#include <future>

#include "Engine.h"
#include "SceneFixture.h"
#include "video/EglContext.h"

namespace takedeck::test {

class SuspensionTest : public SceneFixture {
 protected:
  void setSuspended(bool isSuspended) {
    engine.getPipeline().setSuspended(isSuspended);
    engine.getMonitors().setSuspended(isSuspended);
    engine.getMonitors().waitUntilIdle();
  }

  std::weak_ptr<MonitorSurface> attachCountingMonitor() {
    const auto surface = std::make_shared<OffscreenSurface>(
        Size{32, 18}, [this](const AVFrame&) { ++presentationCount; });
    engine.getMonitors().attachMonitor(1, "program", surface);
    return surface;
  }

  void presentFrame() {
    engine.advanceFrames();
    engine.getMonitors().waitUntilIdle();
  }

  int presentationCount = 0;
};

TEST_F(SuspensionTest, RepeatsTheLastPictureOfAFeed) {
  runScene();
  engine.renderFeed();
  setSuspended(true);
  scene["programId"] = "blue";
  runScene();
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kRed));
}

TEST_F(SuspensionTest, RendersAFeedWithoutAnEarlierPictureBlack) {
  setSuspended(true);
  runScene();
  EXPECT_THAT(engine.readProgramColor(), isNearColor({0, 0, 0}));
}

TEST_F(SuspensionTest, RendersAgainAfterResuming) {
  setSuspended(true);
  runScene();
  engine.renderFeed();
  setSuspended(false);
  runScene();
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kRed));
}

TEST_F(SuspensionTest, PresentsNoMonitor) {
  attachCountingMonitor();
  setSuspended(true);
  presentFrame();
  EXPECT_EQ(presentationCount, 0);
}

TEST_F(SuspensionTest, PresentsAnUnchangedPictureAgainAfterResuming) {
  attachCountingMonitor();
  presentFrame();
  setSuspended(true);
  setSuspended(false);
  presentFrame();
  EXPECT_EQ(presentationCount, 2);
}

TEST_F(SuspensionTest, KeepsADetachedSurfaceUntilItResumes) {
  const auto surface = attachCountingMonitor();
  setSuspended(true);
  engine.getMonitors().detachMonitor(1);
  engine.getMonitors().waitForEarlierCalls();
  EXPECT_FALSE(surface.expired());
  setSuspended(false);
  EXPECT_TRUE(surface.expired());
}

TEST_F(SuspensionTest, SavesNoThumbnail) {
  setSuspended(true);
  engine.sendCommand({{"type", "captureThumbnail"},
                      {"requestId", "request"},
                      {"feed", "program"},
                      {"path", media.getPath("thumbnail.jpg")}});
  engine.advanceFrames();
  EXPECT_EQ(engine.waitForEvent({{"type", "thumbnailCaptured"}})["isSaved"], false);
}

TEST_F(SuspensionTest, CompletesARecordingAndReportsItAsInterrupted) {
  const auto path = media.getPath("recording.mp4");
  engine.sendCommand(createRecordCommand("run", path));
  engine.advanceFrames(20);
  setSuspended(true);
  engine.advanceFrames(5);
  engine.waitForEvent({{"type", "outputStatus"}, {"errorCode", "interrupted"}});
  const auto probe =
      Json::parse(runProgram("ffprobe -v error -count_frames -show_streams -of json " + path));
  EXPECT_EQ(probe["streams"][0]["nb_read_frames"], "20");
}

TEST(EngineSuspensionTest, InterruptsARecordingOnTheRenderThread) {
  TestMedia media;
  std::promise<void> liveEvent;
  std::promise<Json> lastEvent;
  Engine engine({.clock = std::make_shared<SteadyClock>(),
                 .createGlContext = [] { return std::make_unique<EglContext>(); },
                 .videoEncoderName = "libx264"},
                [&](const std::string& eventJson) {
                  const auto event = Json::parse(eventJson);
                  if (event["type"] == "outputStatus") {
                    event["status"] == "live" ? liveEvent.set_value() : lastEvent.set_value(event);
                  }
                });
  engine.sendCommand(createRecordCommand("run", media.getPath("recording.mp4")).dump());
  ASSERT_EQ(liveEvent.get_future().wait_for(std::chrono::seconds(60)), std::future_status::ready);

  engine.setSuspended(true);

  auto lastStatus = lastEvent.get_future();
  ASSERT_EQ(lastStatus.wait_for(std::chrono::seconds(60)), std::future_status::ready);
  EXPECT_EQ(lastStatus.get()["errorCode"], "interrupted");
}

}  // namespace takedeck::test
