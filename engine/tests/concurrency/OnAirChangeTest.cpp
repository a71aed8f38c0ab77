#include <condition_variable>
#include <random>

#include "Engine.h"
#include "live/LiveCommands.h"
#include "support/EngineHarness.h"
#include "video/EglContext.h"

namespace takedeck::test {

namespace {

constexpr int kChangeCount = 40;
constexpr auto kOnAirEventTimeout = std::chrono::seconds(120);

/** Pushes pictures and sound like a capture thread, whether or not a source uses them. */
void pushCameraInput(const std::stop_token& stopToken, PushedInputs& inputs) {
  const std::vector<uint8_t> pixels(64 * 36 * 4, 255);
  const std::vector<float> samples(kSampleRate / 50, 0.1F);
  SteadyClock clock;
  while (!stopToken.stop_requested()) {
    const int64_t timeUs = clock.getTimeUs();
    inputs.pushPicture("camera",
                       {.size = {64, 36}, .planes = {{{pixels, 64 * 4}}}, .timestampUs = timeUs});
    inputs.pushAudio("microphone", {samples, 1, kSampleRate, timeUs});
    clock.sleepUntil(timeUs + 20'000);
  }
}

}  // namespace

/** Runs the engine on its own threads in real time, with a recording, a monitor and a camera. */
class OnAirChangeTest : public testing::Test {
 protected:
  void SetUp() override {
    sendCommand(
        {{"type", "setFormat"}, {"format", {{"width", 160}, {"height", 90}, {"frameRate", 30}}}});
    sendCommand({{"type", "setSources"}, {"sources", sources}});
    sendCommand(createSceneCommand(createScene({"camera", "clip"})));
    sendCommand(createRecordCommand("show", media.getPath("show.mp4")));
    attachMonitor(0, "program");
    waitForStatus("show", "live");
  }

  void sendCommand(const Json& command) { engine->sendCommand(command.dump()); }

  void attachMonitor(int monitorId, const std::string& feedId) {
    engine->getMonitors().attachMonitor(
        monitorId, feedId, std::make_shared<OffscreenSurface>(Size{64, 36}, [](const AVFrame&) {}));
  }

  void waitForEvent(const Json& expectedEvent) {
    std::unique_lock lock(eventMutex);
    if (!eventCondition.wait_for(lock, kOnAirEventTimeout,
                                 [&] { return std::ranges::count(events, expectedEvent) > 0; })) {
      throw std::runtime_error("Timeout waiting for " + expectedEvent.dump());
    }
  }

  void waitForStatus(const std::string& runId, const std::string& status) {
    waitForEvent({{"type", "outputStatus"}, {"runId", runId}, {"status", status}});
  }

  /** Returns when the render thread and the monitor thread have applied all earlier commands. */
  void waitForFrame() {
    const auto requestId = std::to_string(++thumbnailCount);
    sendCommand({{"type", "captureThumbnail"},
                 {"requestId", requestId},
                 {"feed", "program"},
                 {"path", media.getPath(requestId + ".jpg")}});
    waitForEvent({{"type", "thumbnailCaptured"}, {"requestId", requestId}, {"isSaved", true}});
  }

  /** Keeps three random sources, and mixes between two that may have just been removed. */
  void changeSources() {
    std::ranges::shuffle(sources, generator);
    const std::vector<Json> openSources(sources.begin(), sources.begin() + 3);
    sendCommand({{"type", "setSources"}, {"sources", openSources}});
    for (const auto& source : openSources) {
      if (source["kind"] == "media") {
        auto seekCommand = createMediaCommand(source["id"], "seek");
        seekCommand["positionUs"] = generator() % 2'000'000;
        sendCommand(seekCommand);
        sendCommand(createMediaCommand(source["id"], "play"));
      }
    }
    const auto fromId = readString(sources[generator() % sources.size()], "id");
    const auto toId = readString(sources[0], "id");
    auto scene = createScene({fromId, toId});
    scene["transition"] =
        createTransition(generator() % 2 == 0 ? "mix" : "videoWipe", fromId, toId, 0.5);
    scene["transition"]["wipeSourceId"] = "clip";
    sendCommand(createSceneCommand(scene));
    sendCommand(createUnityMixCommand(toId));
    attachMonitor(1, toId);
  }

  /** Starts a run, changes the feed of the previous one, and stops the one before that. */
  void changeOutputs(int runIndex) {
    const auto runId = std::to_string(runIndex);
    auto startCommand = createRecordCommand(runId, media.getPath(runId + ".mp4"));
    startCommand["videoBitrateKbps"] = generator() % 2 == 0 ? 500 : 300;
    sendCommand(startCommand);
    sendCommand(
        {{"type", "setOutputFeed"}, {"runId", std::to_string(runIndex - 1)}, {"feed", "preview"}});
    sendCommand({{"type", "stopOutput"}, {"runId", std::to_string(runIndex - 2)}});
  }

  void stopEngine() {
    cameraThread = {};
    engine.reset();
  }

  /** Call it after `stopEngine`. */
  void expectCompleteRecording() {
    for (const auto& event : events) {
      EXPECT_FALSE(event["type"] == "error" || event.contains("errorCode")) << event;
    }
    waitForStatus("show", "stopped");
    EXPECT_EQ(
        runProgram("ffmpeg -v error -xerror -i " + media.getPath("show.mp4") + " -f null - 2>&1"),
        "");
  }

  TestMedia media;
  std::vector<Json> sources{
      createColorSource("color", "#FF0000"),
      createImageSource("image",
                        media.generateFile("image.png", "-f lavfi -i testsrc2=64x36 -frames:v 1")),
      createMediaSource("clip", media.generateFile("clip.mp4",
                                                   "-f lavfi -i testsrc2=160x90:d=2 "
                                                   "-f lavfi -i sine=d=2 -pix_fmt yuv420p")),
      createCameraSource("camera"), createCaptureSource("capture", "microphone", {0})};
  std::mt19937 generator{1};
  int thumbnailCount = 0;
  std::mutex eventMutex;
  std::condition_variable eventCondition;
  std::vector<Json> events;
  std::unique_ptr<Engine> engine = std::make_unique<Engine>(
      EngineOptions{.clock = std::make_shared<SteadyClock>(),
                    .createGlContext = [] { return std::make_unique<EglContext>(); },
                    .videoEncoderName = "libx264"},
      [this](const std::string& eventJson) {
        const std::lock_guard lock(eventMutex);
        events.push_back(Json::parse(eventJson));
        eventCondition.notify_all();
      });
  std::jthread cameraThread{pushCameraInput, std::ref(engine->getPushedInputs())};
};

TEST_F(OnAirChangeTest, KeepsRecordingWhileSourcesAreAddedAndRemoved) {
  for (int index = 0; index < kChangeCount; ++index) {
    changeSources();
    waitForFrame();
  }
  stopEngine();
  expectCompleteRecording();
}

TEST_F(OnAirChangeTest, KeepsRecordingWhileOutputsStartAndStop) {
  for (int index = 0; index < kChangeCount; ++index) {
    changeOutputs(index);
    waitForFrame();
  }
  stopEngine();
  expectCompleteRecording();
}

TEST_F(OnAirChangeTest, CompletesTheRecordingAtShutdownWithCommandsPending) {
  for (int index = 0; index < 4; ++index) {
    waitForFrame();
    changeSources();
    changeOutputs(index);
  }
  stopEngine();
  expectCompleteRecording();
}

}  // namespace takedeck::test
