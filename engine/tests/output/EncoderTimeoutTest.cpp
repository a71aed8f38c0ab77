#include "encode/H264Encoder.h"
#include "output/FileDestination.h"
#include "output/Output.h"
#include "output/TestPackets.h"
#include "support/EngineHarness.h"

namespace takedeck::test {

class EncoderTimeoutTest : public testing::Test {
 protected:
  void passSeconds(int secondCount) {
    for (int index = 0; index < secondCount * kFrameRate; ++index) {
      output.checkEncoderTimeout({});
    }
  }

  EngineHarness engine;
  TestMedia media;
  Output output{engine.getContext().events, "run",
                std::make_unique<FileDestination>(media.getPath("recording.mp4")), 500};
};

TEST_F(EncoderTimeoutTest, FailsAnOutputWhoseEncoderIsSilentForTenSeconds) {
  passSeconds(10);
  EXPECT_EQ(engine.waitForEvent({{"type", "outputStatus"}})["errorCode"], "encoderFailed");
}

TEST_F(EncoderTimeoutTest, CountsFromTheLastPacket) {
  const std::shared_ptr<const AVCodecParameters> video =
      H264Encoder("libx264", {{64, 36}}, 100, kFrameRate).getParameters();
  output.beginStream({video, AudioEncoder(AudioCodec::Aac).getParameters(), kFrameRate});
  passSeconds(9);
  // The muxer ignores a packet whose pts precedes its frame, so this one needs no data.
  output.pushPacket({StreamKind::Audio, kSamplesPerFrame, createPacketData(0, false)});
  passSeconds(9);
  output.endStream();
  EXPECT_EQ(engine.waitForEvent({{"type", "outputStatus"}})["status"], "stopped");
}

}  // namespace takedeck::test
