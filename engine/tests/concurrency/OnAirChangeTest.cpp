#include <random>

#include "concurrency/ThreadedEngine.h"
#include "live/LiveCommands.h"
#include "support/EngineHarness.h"

namespace takedeck::test {

namespace {

constexpr int kChangeCount = 40;
constexpr const char* kPhonePassphrase = "phone-passphrase";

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
    engine.sendCommand({{"type", "setSources"}, {"sources", sources}});
    engine.sendCommand(createSceneCommand(createScene({"camera", "clip"})));
    engine.sendCommand(createRecordCommand("show", media.getPath("show.mp4")));
    engine.attachMonitor(0, "program");
    engine.waitForOutputStatus("show", "live");
  }

  /** Returns when the render thread and the monitor thread have applied all earlier commands. */
  void waitForFrame() {
    const auto requestId = std::to_string(++thumbnailCount);
    engine.sendCommand({{"type", "captureThumbnail"},
                        {"requestId", requestId},
                        {"feed", "program"},
                        {"path", media.getPath(requestId + ".jpg")}});
    engine.waitForEvent(
        {{"type", "thumbnailCaptured"}, {"requestId", requestId}, {"isSaved", true}});
  }

  /** Keeps three random sources, and mixes between two that may have just been removed. */
  void changeSources() {
    std::ranges::shuffle(sources, generator);
    const std::vector<Json> openSources(sources.begin(), sources.begin() + 3);
    engine.sendCommand({{"type", "setSources"}, {"sources", openSources}});
    for (const auto& source : openSources) {
      if (source["kind"] == "media") {
        auto seekCommand = createMediaCommand(source["id"], "seek");
        seekCommand["positionUs"] = generator() % 2'000'000;
        engine.sendCommand(seekCommand);
        engine.sendCommand(createMediaCommand(source["id"], "play"));
      }
    }
    const auto fromId = readString(sources[generator() % sources.size()], "id");
    const auto toId = readString(sources[0], "id");
    auto scene = createScene({fromId, toId});
    scene["transition"] =
        createTransition(generator() % 2 == 0 ? "mix" : "videoWipe", fromId, toId, 0.5);
    scene["transition"]["wipeSourceId"] = "clip";
    engine.sendCommand(createSceneCommand(scene));
    engine.sendCommand(createUnityMixCommand(toId));
    engine.attachMonitor(1, toId);
  }

  /** Starts a run, changes the feed of the previous one, and stops the one before that. */
  void changeOutputs(int runIndex) {
    const auto runId = std::to_string(runIndex);
    auto startCommand = createRecordCommand(runId, media.getPath(runId + ".mp4"));
    startCommand["videoBitrateKbps"] = generator() % 2 == 0 ? 500 : 300;
    engine.sendCommand(startCommand);
    engine.sendCommand(
        {{"type", "setOutputFeed"}, {"runId", std::to_string(runIndex - 1)}, {"feed", "preview"}});
    engine.sendCommand({{"type", "stopOutput"}, {"runId", std::to_string(runIndex - 2)}});
  }

  /** Puts an SRT source on air, and returns when `phone` sends pictures to it as the run "link". */
  void connectPhone(ThreadedEngine& phone) {
    const Json source{{"id", "phone"},
                      {"kind", "srt"},
                      {"bindAddress", "127.0.0.1"},
                      {"port", 0},
                      {"passphrase", kPhonePassphrase},
                      {"latencyMs", 120},
                      {"maxAudioLagMs", 20},
                      {"signalLoss", createSignalLoss()}};
    engine.sendCommand({{"type", "setSources"}, {"sources", Json::array({source})}});
    engine.sendCommand(createSceneCommand(createScene({"phone"})));
    engine.sendCommand(createUnityMixCommand("phone"));
    const int port = engine.waitForEvent({{"type", "srtListening"}})["port"];

    auto command = createOutputCommand("link", {{"kind", "srt"},
                                                {"url", "srt://127.0.0.1:" + std::to_string(port)},
                                                {"streamId", ""},
                                                {"passphrase", kPhonePassphrase},
                                                {"latencyMs", 120}});
    command["audioCodec"] = "pcm";
    phone.sendCommand(command);
    engine.waitForEvent({{"type", "liveStatus"}, {"sourceId", "phone"}, {"status", "live"}});
  }

  void stopEngine() {
    cameraThread = {};
    engine.stop();
  }

  /** Call it after `stopEngine`. */
  void expectCompleteRecording() {
    for (const auto& event : engine.getEvents()) {
      EXPECT_FALSE(event["type"] == "error" || event.contains("errorCode")) << event;
    }
    engine.waitForOutputStatus("show", "stopped");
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
  ThreadedEngine engine;
  std::jthread cameraThread{pushCameraInput, std::ref(engine.getPushedInputs())};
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

TEST_F(OnAirChangeTest, KeepsRecordingWhenASendingSrtPhoneIsRemoved) {
  ThreadedEngine phone;
  connectPhone(phone);
  engine.sendCommand({{"type", "setSources"}, {"sources", sources}});
  phone.waitForOutputStatus("link", "failed");
  stopEngine();
  expectCompleteRecording();
}

TEST_F(OnAirChangeTest, KeepsRecordingWhenAPhoneStopsItsSrtOutput) {
  ThreadedEngine phone;
  connectPhone(phone);
  phone.sendCommand({{"type", "stopOutput"}, {"runId", "link"}});
  phone.waitForOutputStatus("link", "stopped");
  engine.waitForEvent({{"type", "liveStatus"}, {"sourceId", "phone"}, {"status", "lost"}});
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
