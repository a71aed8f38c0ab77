#include "live/LiveCommands.h"
#include "support/EngineHarness.h"

namespace takedeck::test {

using Format = PushedPicture::Format;
using Pixel = std::array<uint8_t, 4>;
using testing::ElementsAre;

constexpr Pixel kOpaqueRed{255, 0, 0, 255};
constexpr Pixel kOpaqueBlue{0, 0, 255, 255};

class PushedSourceTest : public testing::Test {
 protected:
  PushedInputs& getInputs() { return engine.getPipeline().getPushedInputs(); }
  int64_t getTimeUs() { return engine.getContext().options.clock->getTimeUs(); }

  /** Pushes a picture with `leftPixel` in its left half, and shows it. */
  void pushHalves(Pixel leftPixel, Pixel rightPixel, PushedPicture picture = {.size = {64, 36}}) {
    const auto [width, height] = picture.size;
    std::vector<uint8_t> bytes;
    for (int index = 0; index < width * height; ++index) {
      const auto& pixel = index % width < width / 2 ? leftPixel : rightPixel;
      bytes.insert(bytes.end(), pixel.begin(), pixel.end());
    }
    picture.planes[0] = {bytes, width * 4};
    picture.timestampUs = getTimeUs();
    getInputs().pushPicture("input", picture);
    engine.advanceFrames();
  }

  /** Pushes constant `levels`, one per channel, for half a second. */
  void pushLevels(const std::string& deviceId, const std::vector<float>& levels) {
    std::vector<float> samples;
    for (int index = 0; index < kSampleRate / 30; ++index) {
      samples.insert(samples.end(), levels.begin(), levels.end());
    }
    for (int frameIndex = 0; frameIndex < 15; ++frameIndex) {
      getInputs().pushAudio(deviceId,
                            {samples, static_cast<int>(levels.size()), kSampleRate, getTimeUs()});
      engine.advanceFrames();
    }
  }

  void mixSource(const std::vector<Json>& sources) {
    engine.showSources(sources);
    engine.sendCommand(createUnityMixCommand(sources.front()["id"]));
  }

  std::span<const float> getMasterLevels() { return engine.getPipeline().getMasterAudio().last(2); }

  static auto areLevels(float left, float right) {
    return ElementsAre(testing::FloatNear(left, 0.001), testing::FloatNear(right, 0.001));
  }

  std::vector<std::string> getStatuses() {
    std::vector<std::string> statuses;
    for (const auto& event : engine.getEvents("liveStatus")) {
      statuses.push_back(event["status"]);
    }
    return statuses;
  }

  EngineHarness engine;
};

TEST_F(PushedSourceTest, KeysAPageOverProgramWithItsAlpha) {
  engine.showSources({createColorSource("background", "#0000ff"), createPageSource("input")});
  auto scene = createScene({"background"});
  scene["downstreamKey"] = createDrawItem("input");
  engine.sendCommand(createSceneCommand(scene));
  pushHalves({128, 0, 0, 128}, {0, 0, 0, 0});
  EXPECT_THAT(engine.readProgramColor(0.25), isNearColor({128, 0, 127}));
  EXPECT_THAT(engine.readProgramColor(0.75), isNearColor(kBlue));
}

TEST_F(PushedSourceTest, KeepsThePictureOfAPageThatNeverPaintsAgain) {
  engine.showSources({createPageSource("input")});
  pushHalves(kOpaqueRed, kOpaqueRed);
  engine.advanceFrames(30 * 60);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kRed));
  EXPECT_THAT(getStatuses(), ElementsAre("live"));
}

TEST_F(PushedSourceTest, ReadsBgra) {
  engine.showSources({createPageSource("input")});
  pushHalves(kOpaqueRed, kOpaqueRed, {.format = Format::Bgra, .size = {64, 36}});
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kBlue));
}

TEST_F(PushedSourceTest, ReadsFullRangeNv12WithPaddedRows) {
  engine.showSources({createCameraSource("input")});
  const std::vector<uint8_t> luma(80 * 36, 40);
  const std::vector<uint8_t> chroma(80 * 18, 128);
  getInputs().pushPicture("input", {.format = Format::Nv12,
                                    .size = {64, 36},
                                    .planes = {{{luma, 80}, {chroma, 80}}},
                                    .isFullRange = true});
  engine.advanceFrames();
  EXPECT_THAT(engine.readProgramColor(), isNearColor({40, 40, 40}));
}

TEST_F(PushedSourceTest, RotatesClockwise) {
  engine.showSources({createCameraSource("input")});
  pushHalves(kOpaqueRed, kOpaqueBlue, {.size = {64, 36}, .rotationDegrees = 90});
  EXPECT_THAT(engine.readProgramColor(0.5, 0.25), isNearColor(kRed));
  EXPECT_THAT(engine.readProgramColor(0.5, 0.75), isNearColor(kBlue));
}

TEST_F(PushedSourceTest, MirrorsLeftToRight) {
  engine.showSources({createCameraSource("input")});
  pushHalves(kOpaqueRed, kOpaqueBlue, {.size = {64, 36}, .isMirrored = true});
  EXPECT_THAT(engine.readProgramColor(0.25), isNearColor(kBlue));
}

TEST_F(PushedSourceTest, I3FitsACameraThatTurnsToPortrait) {
  engine.showSources({createCameraSource("input")});
  pushHalves(kOpaqueRed, kOpaqueRed, {.size = {1280, 720}});
  pushHalves(kOpaqueRed, kOpaqueRed, {.size = {720, 1280}});
  EXPECT_EQ(engine.renderFeed()->width, 320);
  EXPECT_EQ(engine.renderFeed()->height, 180);
  EXPECT_THAT(engine.readProgramColor(0.32), isNearColor(kBlack));
  EXPECT_THAT(engine.readProgramColor(0.37), isNearColor(kRed));
}

TEST_F(PushedSourceTest, ReportsTheUprightSizeWheneverItChanges) {
  engine.showSources({createCameraSource("input")});
  pushHalves(kOpaqueRed, kOpaqueRed, {.size = {64, 36}});
  pushHalves(kOpaqueRed, kOpaqueRed, {.size = {64, 36}});
  pushHalves(kOpaqueRed, kOpaqueRed, {.size = {64, 36}, .rotationDegrees = 90});
  const auto events = engine.getEvents("liveStatus");
  ASSERT_EQ(events.size(), 2);
  EXPECT_EQ(events[0]["info"], Json({{"width", 64}, {"height", 36}, {"frameRate", 0}}));
  EXPECT_EQ(events[1]["info"], Json({{"width", 36}, {"height", 64}, {"frameRate", 0}}));
}

TEST_F(PushedSourceTest, IsLostHalfASecondAfterItsLastPicture) {
  engine.showSources({createCameraSource("input")});
  engine.advanceFrames();
  pushHalves(kOpaqueRed, kOpaqueRed);
  engine.advanceFrames(14);
  EXPECT_THAT(getStatuses(), ElementsAre("connecting", "live"));
  engine.advanceFrames(2);
  EXPECT_THAT(getStatuses(), ElementsAre("connecting", "live", "lost"));
}

TEST_F(PushedSourceTest, HoldsItsLastPictureForTwoSecondsAndThenShowsBlack) {
  engine.showSources({createCameraSource("input")});
  pushHalves(kOpaqueRed, kOpaqueRed);
  engine.advanceFrames(59);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kRed));
  engine.advanceFrames(2);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kBlack));
}

TEST_F(PushedSourceTest, IsBlackInALayerOnceItsHoldHasEnded) {
  engine.showSources({createColorSource("backdrop", "#FFFFFF"), createCameraSource("input")});
  auto scene = createScene({"backdrop"});
  scene["compositions"]["backdrop"].push_back(createDrawItem("input", 0.25, 0.25, 0.5, 0.5));
  engine.sendCommand(createSceneCommand(scene));
  const std::vector<uint8_t> bytes(64 * 36, 128);
  getInputs().pushPicture("input", {.format = PushedPicture::Format::Nv12,
                                    .size = {64, 36},
                                    .planes = {{{bytes, 64}, {bytes, 64}}}});
  engine.advanceFrames(61);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kBlack));
}

TEST_F(PushedSourceTest, RejectsAPlaneThatIsShorterThanThePicture) {
  engine.showSources({createPageSource("input")});
  const std::vector<uint8_t> bytes(64 * 36 * 4 - 1);
  EXPECT_THROW(getInputs().pushPicture("input", {.size = {64, 36}, .planes = {{{bytes, 256}}}}),
               std::invalid_argument);
}

TEST_F(PushedSourceTest, TellsTheCallerThatNoSourceUsesAPicture) {
  EXPECT_FALSE(getInputs().pushPicture("unknown", {}));
}

TEST_F(PushedSourceTest, PlaysAStereoPairOfADevice) {
  mixSource({createCaptureSource("pair", "usb", {2, 3})});
  pushLevels("usb", {0.1F, 0.2F, 0.3F, 0.4F});
  EXPECT_THAT(getMasterLevels(), areLevels(0.3F, 0.4F));
}

TEST_F(PushedSourceTest, PlaysOneChannelOfADeviceOnBothSides) {
  mixSource({createCaptureSource("channel", "usb", {1})});
  pushLevels("usb", {0.1F, 0.2F, 0.3F, 0.4F});
  EXPECT_THAT(getMasterLevels(), areLevels(0.2F, 0.2F));
}

TEST_F(PushedSourceTest, IsSilentOnAChannelThatTheDeviceLacks) {
  mixSource({createCaptureSource("pair", "usb", {1, 2})});
  pushLevels("usb", {0.1F, 0.2F});
  EXPECT_THAT(getMasterLevels(), areLevels(0.2F, 0));
}

TEST_F(PushedSourceTest, PlaysTheMicrophoneOfACamera) {
  auto camera = createCameraSource("input");
  camera["audio"] = {{"deviceId", "microphone"}, {"channels", {0}}};
  mixSource({camera});
  pushLevels("microphone", {0.25F});
  EXPECT_THAT(getMasterLevels(), areLevels(0.25F, 0.25F));
}

TEST_F(PushedSourceTest, PlaysOneDeviceWhileAnotherIsStarved) {
  mixSource(
      {createCaptureSource("speaker", "microphone", {0}), createCaptureSource("band", "usb", {0})});
  auto command = createUnityMixCommand("speaker");
  auto channel = createUnityMixCommand("band")["mix"]["channels"][0];
  channel["index"] = 2;
  command["mix"]["channels"].push_back(channel);
  engine.sendCommand(command);
  pushLevels("usb", {0.5F});
  pushLevels("microphone", {0.25F});
  EXPECT_THAT(getMasterLevels(), areLevels(0.25F, 0.25F));
}

TEST_F(PushedSourceTest, RejectsANegativeChannelIndex) {
  engine.showSources({createCaptureSource("channel", "usb", {-1})});
  EXPECT_THAT(engine.getEvents("error").at(0)["message"].get<std::string>(),
              testing::HasSubstr("channels must be"));
}

}  // namespace takedeck::test
