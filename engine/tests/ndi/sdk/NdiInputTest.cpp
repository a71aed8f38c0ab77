#include "ndi/sdk/NdiSdkTest.h"
#include "ndi/sdk/TestCamera.h"

#ifdef TAKEDECK_HAS_NDI

namespace takedeck::test {

constexpr std::array<uint8_t, 4> kCameraColor{200, 60, 40, 255};
constexpr Rgb kExpectedColor{200, 60, 40};

class NdiInputTest : public NdiSdkTest {
 protected:
  void showCamera(const Json& overrides = Json::object()) {
    engine.showSources({createNdiSource(TestCamera::kSenderName, overrides)});
  }

  bool connectPtzCamera() {
    camera->announcePtzSupport();
    showCamera();
    return waitForLatestEvent({{"type", "ptzSupport"}, {"isSupported", true}});
  }

  testing::AssertionResult waitForCommand(const std::string& xml) {
    const bool isReceived =
        engine.advanceUntil([&] { return camera->getCommands().find(xml) != std::string::npos; });
    return testing::AssertionResult(isReceived) << "The camera received " << camera->getCommands();
  }

  std::optional<TestCamera> camera{kCameraColor};
};

TEST_F(NdiInputTest, ReportsThatNdiIsAvailable) {
  engine.sendCommand({{"type", "getNdiCapabilities"}});
  EXPECT_TRUE(engine.hasLatestEvent({{"type", "ndiCapabilities"}, {"isAvailable", true}}));
}

TEST_F(NdiInputTest, DiscoversASenderUntilItStops) {
  engine.sendCommand({{"type", "setNdiDiscovery"}, {"isActive", true}});
  EXPECT_TRUE(
      waitForLatestEvent({{"type", "ndiSenders"}, {"senderNames", {TestCamera::kSenderName}}}));
  camera.reset();
  EXPECT_TRUE(waitForLatestEvent({{"type", "ndiSenders"}, {"senderNames", Json::array()}}));
}

TEST_F(NdiInputTest, ShowsThePicture) {
  showCamera();
  EXPECT_TRUE(waitForProgramColor(kExpectedColor));
}

TEST_F(NdiInputTest, ShowsTheProxyInTheSameColor) {
  showCamera({{"bandwidth", "proxy"}});
  ASSERT_TRUE(waitForReceivedWidth(640));
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kExpectedColor, 5));
}

TEST_F(NdiInputTest, KeepsAlpha) {
  camera.emplace(std::array<uint8_t, 4>{200, 60, 40, 128});
  showCamera();
  EXPECT_TRUE(waitForProgramColor({100, 30, 20}));
}

TEST_F(NdiInputTest, PlaysTheSound) {
  showCamera();
  engine.sendCommand(createUnityMixCommand("camera"));
  EXPECT_TRUE(engine.advanceUntil([&] {
    const float peak = std::ranges::max(engine.getPipeline().getMasterAudio());
    return std::abs(peak - TestCamera::kTonePeak) < 0.005;
  }));
}

TEST_F(NdiInputTest, MovesFromTheProxyToTheFullStreamWithoutAGap) {
  showCamera({{"bandwidth", "proxy"}});
  ASSERT_TRUE(waitForReceivedWidth(640));
  showCamera({{"bandwidth", "full"}});
  engine.advanceUntil([&] { return getReceivedWidth() != 640; });
  EXPECT_EQ(getReceivedWidth(), 1280);
}

TEST_F(NdiInputTest, SendsEachTallyState) {
  for (const std::string tally : {"program", "preview", "idle"}) {
    showCamera({{"tally", tally}});
    EXPECT_TRUE(engine.advanceUntil([&] {
      const auto state = camera->getTally();
      return state.on_program == (tally == "program") && state.on_preview == (tally == "preview");
    })) << tally;
  }
}

TEST_F(NdiInputTest, ReportsNoPtzSupportForAFixedCamera) {
  showCamera();
  ASSERT_TRUE(waitForProgramColor(kExpectedColor));
  EXPECT_THAT(engine.getEvents("ptzSupport"), testing::IsEmpty());
}

TEST_F(NdiInputTest, SendsEachPtzControl) {
  ASSERT_TRUE(connectPtzCamera());
  const std::vector<std::pair<Json, std::string>> cases{
      {{{"action", "move"}, {"panSpeed", 0.5}, {"tiltSpeed", 0.25}},
       R"(<ntk_ptz_pan_tilt_speed pan_speed="-0.500000" tilt_speed="0.250000")"},
      {{{"action", "zoom"}, {"speed", 0.75}}, R"(<ntk_ptz_zoom_speed zoom_speed="0.750000")"},
      {{{"action", "focus"}, {"speed", -0.5}},
       R"(<ntk_ptz_focus_speed mode="manual" distance="-0.500000")"},
      {{{"action", "autoFocus"}}, R"(<ntk_ptz_focus mode="auto")"},
      {{{"action", "storePreset"}, {"presetIndex", 3}}, R"(<ntk_ptz_store_preset index="3")"},
      {{{"action", "recallPreset"}, {"presetIndex", 4}}, R"(<ntk_ptz_recall_preset index="4")"}};
  for (const auto& [control, expectedXml] : cases) {
    engine.sendCommand(createPtzCommand(control));
    ASSERT_TRUE(waitForCommand(expectedXml));
  }
}

TEST_F(NdiInputTest, KeepsAutoFocusWhenAMoveStops) {
  ASSERT_TRUE(connectPtzCamera());
  engine.sendCommand(createPtzCommand({{"action", "stop"}}));
  engine.sendCommand(createPtzCommand({{"action", "recallPreset"}, {"presetIndex", 0}}));
  ASSERT_TRUE(waitForCommand("ntk_ptz_recall_preset"));
  EXPECT_THAT(camera->getCommands(), testing::Not(testing::HasSubstr("ntk_ptz_focus")));
}

TEST_F(NdiInputTest, StopsARunningFocus) {
  ASSERT_TRUE(connectPtzCamera());
  engine.sendCommand(createPtzCommand({{"action", "focus"}, {"speed", 1}}));
  engine.sendCommand(createPtzCommand({{"action", "stop"}}));
  EXPECT_TRUE(waitForCommand(R"(distance="0.000000")"));
}

TEST_F(NdiInputTest, StopsAMovingCameraWhenItsSourceCloses) {
  ASSERT_TRUE(connectPtzCamera());
  engine.sendCommand(createPtzCommand({{"action", "move"}, {"panSpeed", 1}, {"tiltSpeed", 1}}));
  ASSERT_TRUE(waitForCommand("ntk_ptz_pan_tilt_speed"));
  engine.sendCommand({{"type", "setSources"}, {"sources", Json::array()}});
  EXPECT_TRUE(waitForCommand(R"(pan_speed="0.000000" tilt_speed="0.000000")"));
}

TEST_F(NdiInputTest, SaysThatTheStandardSdkCannotDecodeHx3) {
  showCamera({{"mode", "hx3"}});
  EXPECT_TRUE(waitForLatestEvent({{"type", "liveStatus"}, {"errorCode", "cannotDecode"}}));
}

TEST_F(NdiInputTest, ShowsBlackTwoSecondsAfterTheSenderOnProgramStops) {
  showCamera();
  ASSERT_TRUE(waitForProgramColor(kExpectedColor));
  camera.reset();
  ASSERT_TRUE(waitForLatestEvent({{"type", "liveStatus"}, {"status", "lost"}}));
  // The status changes 500 ms after the last picture, which leaves 45 frames of the hold.
  engine.advanceFrames(42);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kExpectedColor, 5));
  engine.advanceFrames(4);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kBlack));
}

TEST_F(NdiInputTest, ReconnectsToASenderThatReturnsAndRestoresItsTally) {
  showCamera({{"tally", "program"}});
  ASSERT_TRUE(waitForProgramColor(kExpectedColor));
  camera.reset();
  ASSERT_TRUE(waitForProgramColor(kBlack));
  camera.emplace(std::array<uint8_t, 4>{0, 0, 255, 255});
  EXPECT_TRUE(waitForProgramColor(kBlue));
  EXPECT_TRUE(engine.advanceUntil([&] { return camera->getTally().on_program; }));
}

TEST_F(NdiInputTest, ReportsTheSizeAndFrameRateOfItsSender) {
  showCamera();
  EXPECT_TRUE(waitForLatestEvent(
      {{"type", "liveStatus"}, {"info", {{"width", 1280}, {"height", 720}, {"frameRate", 15}}}}));
}

}  // namespace takedeck::test

#endif
