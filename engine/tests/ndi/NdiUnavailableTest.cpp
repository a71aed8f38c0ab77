#include "ndi/NdiTest.h"

namespace takedeck::test {

class NdiUnavailableTest : public NdiTest {
 protected:
  NdiUnavailableTest() : NdiTest(nullptr) {}
};

TEST_F(NdiUnavailableTest, ReportsNoCapability) {
  engine.sendCommand({{"type", "getNdiCapabilities"}});
  EXPECT_TRUE(engine.hasLatestEvent({{"type", "ndiCapabilities"},
                                     {"isAvailable", false},
                                     {"canReceiveHx3", false},
                                     {"canSendHx3", false}}));
}

TEST_F(NdiUnavailableTest, FindsNoSenders) {
  engine.sendCommand({{"type", "setNdiDiscovery"}, {"isActive", true}});
  EXPECT_TRUE(engine.hasLatestEvent({{"type", "ndiSenders"}, {"senderNames", Json::array()}}));
}

TEST_F(NdiUnavailableTest, ReportsTheCauseForASource) {
  engine.showSources({createNdiSource("STUDIO (Camera)")});
  EXPECT_TRUE(waitForLatestEvent({{"type", "liveStatus"}, {"errorCode", "ndiUnavailable"}}));
}

TEST_F(NdiUnavailableTest, StillOpensTheOtherSources) {
  engine.showSources({createColorSource("red", "#ff0000"), createNdiSource("STUDIO (Camera)")});
  EXPECT_TRUE(waitForProgramColor(kRed));
}

TEST_F(NdiUnavailableTest, FailsAnOutput) {
  engine.sendCommand(createNdiOutputCommand("program", "full"));
  EXPECT_TRUE(waitForLatestEvent({{"type", "ndiOutputStatus"}, {"errorCode", "ndiUnavailable"}}));
}

TEST_F(NdiUnavailableTest, RejectsAPtzSpeedOutOfRange) {
  engine.showSources({createNdiSource("STUDIO (Camera)")});
  engine.sendCommand(createPtzCommand({{"action", "zoom"}, {"speed", 2}}));
  EXPECT_THAT(engine.getEvents("error").at(0)["message"].get<std::string>(),
              testing::HasSubstr("speed must be between"));
}

}  // namespace takedeck::test
