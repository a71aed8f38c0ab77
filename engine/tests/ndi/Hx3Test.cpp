extern "C" {
#include <libavutil/intreadwrite.h>
}

#include "ndi/FakeNdiRuntime.h"
#include "ndi/NdiTest.h"

namespace takedeck::test {

namespace {

// Positions in NDI's compressed packet.
constexpr size_t kFlagsOffset = 32;
constexpr size_t kPictureSizeOffset = 36;
constexpr size_t kParameterSetSizeOffset = 40;
constexpr size_t kHeaderSize = 44;

uint32_t readField(const FakeNdiRuntime::SentPacket& packet, size_t offset) {
  return AV_RL32(&packet.bytes.at(offset));
}

}  // namespace

using testing::ElementsAre;

/** Sends the composition "red" as HX3. */
class Hx3Test : public NdiTest {
 protected:
  explicit Hx3Test(const std::shared_ptr<FakeNdiRuntime>& fake = std::make_shared<FakeNdiRuntime>())
      : NdiTest(fake), runtime(fake) {
    showSources({});
    engine.sendCommand(createNdiOutputCommand("red", "hx3"));
  }

  void showSources(std::vector<Json> sources) {
    sources.push_back(createColorSource("red", "#ff0000"));
    engine.showSources(sources);
  }

  void receiveOutput(const std::string& bandwidth) {
    showSources({createNdiSource("Output", {{"mode", "hx3"}, {"bandwidth", bandwidth}})});
  }

  std::vector<FakeNdiRuntime::SentPacket> stopAndGetPackets(NdiBandwidth stream) {
    engine.sendCommand({{"type", "stopNdiOutput"}, {"runId", "run"}});
    engine.waitForEvent({{"type", "ndiOutputStatus"}, {"status", "stopped"}});
    return runtime->getSentPackets(stream);
  }

  std::vector<int> stopAndGetKeyframeIndices(NdiBandwidth stream) {
    std::vector<int> indices;
    const auto packets = stopAndGetPackets(stream);
    for (int index = 0; index < std::ssize(packets); ++index) {
      if (readField(packets[index], kFlagsOffset) == 1) {
        indices.push_back(index);
      }
    }
    return indices;
  }

  std::shared_ptr<FakeNdiRuntime> runtime;
};

TEST_F(Hx3Test, ReportsThatItSendsHx3) {
  EXPECT_TRUE(
      waitForLatestEvent({{"type", "ndiOutputStatus"}, {"status", "live"}, {"mode", "hx3"}}));
}

TEST_F(Hx3Test, SendsAFullStreamAndOneThatIs640PixelsWide) {
  engine.advanceFrames();
  EXPECT_EQ(stopAndGetPackets(NdiBandwidth::Full).at(0).size, (Size{320, 180}));
  EXPECT_EQ(stopAndGetPackets(NdiBandwidth::Proxy).at(0).size, (Size{640, 360}));
}

TEST_F(Hx3Test, SendsAKeyframeEvery20Pictures) {
  engine.advanceFrames(90);
  EXPECT_THAT(stopAndGetKeyframeIndices(NdiBandwidth::Full), ElementsAre(0, 20, 40, 60, 80));
}

TEST_F(Hx3Test, SendsAKeyframeOnRequestInThatStreamOnly) {
  engine.advanceUntil([&] { return runtime->getSentPackets(NdiBandwidth::Proxy).size() >= 2; });
  runtime->requestKeyframe(NdiBandwidth::Proxy);
  engine.advanceFrames(5);
  EXPECT_EQ(stopAndGetKeyframeIndices(NdiBandwidth::Proxy).size(), 2);
  EXPECT_EQ(stopAndGetKeyframeIndices(NdiBandwidth::Full).size(), 1);
}

TEST_F(Hx3Test, AppendsTheParameterSetsToEachKeyframe) {
  engine.advanceFrames(21);
  const auto packet = stopAndGetPackets(NdiBandwidth::Full).at(20);
  const auto trailer =
      std::span(packet.bytes).subspan(kHeaderSize + readField(packet, kPictureSizeOffset));
  ASSERT_EQ(trailer.size(), readField(packet, kParameterSetSizeOffset));
  // An Annex B start code and the header of a sequence parameter set.
  EXPECT_THAT(trailer.first(5), ElementsAre(0, 0, 0, 1, 0x67));
}

TEST_F(Hx3Test, DecodesAStreamThatItJoinsBetweenKeyframes) {
  runtime->setBlocked(NdiBandwidth::Full, true);
  engine.advanceFrames(5);
  runtime->setBlocked(NdiBandwidth::Full, false);
  receiveOutput("full");
  EXPECT_TRUE(waitForProgramColor(kRed));
}

TEST_F(Hx3Test, KeepsTheProxyUntilTheFullStreamHasAPicture) {
  runtime->setBlocked(NdiBandwidth::Full, true);
  receiveOutput("proxy");
  ASSERT_TRUE(waitForReceivedWidth(640));

  receiveOutput("full");
  int frameCount = 0;
  engine.advanceUntil([&] { return ++frameCount == 75; });
  EXPECT_EQ(getReceivedWidth(), 640);

  runtime->setBlocked(NdiBandwidth::Full, false);
  EXPECT_TRUE(waitForReceivedWidth(320));
}

TEST_F(Hx3Test, ReportsAPacketThatItCannotDecode) {
  engine.advanceFrames();
  auto packet = stopAndGetPackets(NdiBandwidth::Proxy).at(0);
  packet.bytes.pop_back();
  runtime->sendPacket(NdiBandwidth::Full, packet);
  receiveOutput("full");
  EXPECT_TRUE(waitForLatestEvent({{"type", "liveStatus"}, {"errorCode", "cannotDecode"}}));
}

TEST_F(Hx3Test, RefusesAChangeOfFormatWhileItSends) {
  engine.advanceFrames();
  engine.sendCommand(
      {{"type", "setFormat"}, {"format", {{"width", 640}, {"height", 360}, {"frameRate", 30}}}});
  EXPECT_EQ(engine.getEvents("error").size(), 1);
}

}  // namespace takedeck::test
