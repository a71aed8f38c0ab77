// A mutation fuzzer. --gtest_random_seed=N explores other commands than the default run does.
#include <filesystem>
#include <random>

#include "live/LiveCommands.h"
#include "support/EngineHarness.h"

namespace takedeck::test {

namespace {

constexpr int kMutationCount = 1500;
constexpr int kCommandsPerFrame = 3;

constexpr const char* kBoundaryValues = R"([
  null, true, false, [], {}, [[]], [0], [0, 63], "", "\u0000", "%s%n", "\u00e9\ud83c\udfac",
  "clip", "image", "camera", "color", "media", "pushed", "capture", "program", "preview",
  "cut", "mix", "wipe", "circle", "videoWipe", "cover", "play", "pause", "step", "pcm", "hx3",
  0, -0.0, 1, -1, 2, 0.5, 0.999999, 0.0001, 1e-45, 16, 18, 25, 60, 100, 359, 10000, 60000,
  1000000, -1000000, 604800000000, 2147483648, 18446744073709551615, 3e38, -3e38, 1e308])";

constexpr const char* kPlainCommands = R"([
  {"type": "setFormat", "format": {"width": 64, "height": 36, "frameRate": 30}},
  {"type": "setTransitionPosition", "transitionId": "transition", "position": 0.3},
  {"type": "controlMedia", "sourceId": "clip", "action": "play"},
  {"type": "controlMedia", "sourceId": "clip", "action": "seek", "positionUs": 500000},
  {"type": "controlMedia", "sourceId": "clip", "action": "step", "frameCount": -1},
  {"type": "setOutputFeed", "runId": "run", "feed": "preview"},
  {"type": "stopOutput", "runId": "run"},
  {"type": "resetLoudness"},
  {"type": "setNdiDiscovery", "isActive": true},
  {"type": "controlPtz", "sourceId": "ndi", "action": "move", "panSpeed": 1, "tiltSpeed": 0},
  {"type": "startNdiOutput", "runId": "ndi", "feed": "program", "name": "Show", "mode": "full"},
  {"type": "stopNdiOutput", "runId": "ndi"}])";

void collectValues(Json& json, std::vector<Json*>& values) {
  values.push_back(&json);
  if (json.is_structured()) {
    for (auto& child : json) {
      collectValues(child, values);
    }
  }
}

}  // namespace

/** The harness has no NDI runtime, so NDI commands are parsed and open nothing. */
class MutatedCommandTest : public testing::Test {
 protected:
  MutatedCommandTest() {
    auto scene = createScene({"clip", "image", "camera", "color"});
    scene["downstreamKey"] = createDrawItem("image");
    scene["transition"] = createTransition("videoWipe", "clip", "image", 0.5);
    scene["transition"].update({{"wipeSourceId", "clip"}, {"durationMs", 200}});
    auto mixCommand = createUnityMixCommand("clip");
    const Json band{{"b0", 1}, {"b1", 0}, {"b2", 0}, {"a1", 0}, {"a2", 0}};
    mixCommand["mix"]["channels"][0].update(
        {{"delayMs", 10},
         {"soloGain", 1},
         {"equalizer", {{"low", band}, {"mid", band}, {"high", band}}}});
    const Json sources{createMediaSource("clip", clipPath), createImageSource("image", imagePath),
                       createColorSource("color", "#FF0000"), createCameraSource("camera"),
                       createCaptureSource("capture", "microphone", {0, 1})};
    validCommands.insert(
        validCommands.end(),
        {{{"type", "setSources"}, {"sources", sources}},
         createSceneCommand(scene),
         mixCommand,
         createRecordCommand("run", recordingPath),
         {{"type", "probeMedia"}, {"requestId", "a"}, {"kind", "media"}, {"path", clipPath}},
         {{"type", "captureThumbnail"},
          {"requestId", "a"},
          {"feed", "program"},
          {"path", thumbnailPath}}});
  }

  template <typename Container>
  auto& chooseElement(Container& container) {
    return container[generator() % container.size()];
  }

  /** Replaces up to three values, and sometimes one byte. */
  std::string createMutatedCommand() {
    Json command = chooseElement(validCommands);
    for (auto remainingCount = generator() % 4; remainingCount > 0; --remainingCount) {
      std::vector<Json*> values;
      collectValues(command, values);
      *chooseElement(values) = chooseElement(boundaryValues);
    }
    auto text = command.dump();
    if (generator() % 8 == 0) {
      chooseElement(text) = static_cast<char>(generator());
    }
    return text;
  }

  /** Whether the command names no network kind and no path other than the test's own files. */
  bool isConfined(const std::string& commandJson) const {
    const std::vector<Json> paths{clipPath, imagePath, recordingPath, thumbnailPath};
    auto command = Json::parse(commandJson, nullptr, /*allow_exceptions=*/false);
    std::vector<Json*> values;
    collectValues(command, values);
    return std::ranges::none_of(values, [&](const Json* value) {
      const bool hasPath = value->contains("path") && value->at("path").is_string();
      return *value == "srt" || *value == "rtmp" ||
             (hasPath && std::ranges::count(paths, value->at("path")) == 0);
    });
  }

  TestMedia media;
  const std::string clipPath = media.generateFile(
      "clip.mp4", "-f lavfi -i testsrc2=64x36:d=1 -f lavfi -i sine=d=1 -pix_fmt yuv420p");
  const std::string imagePath =
      media.generateFile("image.png", "-f lavfi -i testsrc2=64x36 -frames:v 1");
  const std::string recordingPath = media.getPath("recording.mp4");
  const std::string thumbnailPath = media.getPath("thumbnail.jpg");
  std::vector<Json> validCommands = Json::parse(kPlainCommands);
  std::vector<Json> boundaryValues = Json::parse(kBoundaryValues);
  std::mt19937 generator{static_cast<unsigned>(GTEST_FLAG_GET(random_seed))};
  EngineHarness engine;
};

TEST_F(MutatedCommandTest, NeverBreaksAFrame) {
  for (int index = 0; index < kMutationCount; ++index) {
    const auto commandJson = createMutatedCommand();
    if (isConfined(commandJson)) {
      engine.getContext().commands.dispatch(commandJson);
    }
    if (index % kCommandsPerFrame == 0) {
      engine.advanceFrames();
      engine.renderFeed();
      ASSERT_THAT(
          engine.getPipeline().getMasterAudio(), testing::Truly([](std::span<const float> samples) {
            return std::ranges::all_of(samples, [](float sample) { return std::abs(sample) <= 1; });
          }));
      // An existing file would fail every later recording.
      std::filesystem::remove(recordingPath);
    }
  }
  engine.showSources({createColorSource("blue", "#0000FF")});
  // A mutated scene may have faded to black.
  engine.advanceFrames(60);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kBlue));
}

}  // namespace takedeck::test
