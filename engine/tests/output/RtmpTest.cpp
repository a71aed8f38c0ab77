#include <arpa/inet.h>
#include <sys/socket.h>
#include <unistd.h>

#include <csignal>
#include <future>

#include "core/EngineError.h"
#include "encode/AudioEncoder.h"
#include "encode/H264Encoder.h"
#include "output/Muxer.h"
#include "output/RtmpDestination.h"
#include "output/TestPackets.h"
#include "support/EngineHarness.h"

namespace takedeck::test {

namespace {

int findFreeTcpPort() {
  const int descriptor = socket(AF_INET, SOCK_STREAM, 0);
  sockaddr_in address{.sin_family = AF_INET, .sin_addr = {htonl(INADDR_LOOPBACK)}};
  socklen_t length = sizeof(address);
  EXPECT_EQ(bind(descriptor, reinterpret_cast<sockaddr*>(&address), length), 0);
  getsockname(descriptor, reinterpret_cast<sockaddr*>(&address), &length);
  close(descriptor);
  return ntohs(address.sin_port);
}

}  // namespace

/** Sends through the real muxer to the ffmpeg program, which listens for one connection. */
class RtmpTest : public testing::Test {
 protected:
  RtmpTest() { av_log_set_level(AV_LOG_QUIET); }

  void connectToReceiver(const std::string& receiverOptions) {
    receiverOutput = std::async(
        std::launch::async, runProgram,
        "timeout 60 ffmpeg -nostdin -v fatal -listen 1 -i " + url + "/key " + receiverOptions);
    while (!connection) {
      try {
        connection = destination.open({});
      } catch (const EngineError&) {
        ASSERT_EQ(receiverOutput.wait_for(std::chrono::milliseconds(20)),
                  std::future_status::timeout);
      }
    }
    muxer.emplace(destination, *connection,
                  StreamParameters{video.getParameters(), audio.getParameters(), kFrameRate}, 0);
  }

  void sendFrames(int64_t firstFrameIndex, int frameCount) {
    const auto picture = allocatePicture(AV_PIX_FMT_NV12, kFormat.size);
    std::fill_n(picture->buf[0]->data, picture->buf[0]->size, 128);
    const std::vector<float> silence(kSamplesPerFrame * kAudioChannelCount);
    for (int count = 0; count < frameCount; ++count) {
      const int64_t sampleIndex = (firstFrameIndex + count) * kSamplesPerFrame;
      for (auto& packet : video.encodePicture(*picture, sampleIndex)) {
        muxer->writePacket({StreamKind::Video, sampleIndex, std::move(packet)});
      }
      for (const auto& packet : audio.encodeSamples(silence, sampleIndex)) {
        muxer->writePacket(packet);
      }
    }
  }

  static constexpr VideoFormat kFormat{{64, 64}, kFrameRate};
  const std::string url = "rtmp://127.0.0.1:" + std::to_string(findFreeTcpPort()) + "/live";
  std::future<std::string> receiverOutput;
  RtmpDestination destination{{.url = url, .streamKey = "key"}};
  H264Encoder video{"libx264", kFormat, 100, 2 * kFrameRate};
  AudioEncoder audio{AudioCodec::Aac};
  FfmpegPtr<AVIOContext> connection;
  std::optional<Muxer> muxer;
};

TEST_F(RtmpTest, O2StaysDecodableWhenTimestampsExceed24Bits) {
  constexpr int64_t kLastFrameIndexIn24Bits = 16'777'215LL * kFrameRate / 1000;
  connectToReceiver("-copyts -an -fps_mode passthrough -enc_time_base 1:30 -f framecrc -");
  sendFrames(kLastFrameIndexIn24Bits - 29, 60);
  muxer->writeTrailer();
  connection.reset();

  std::vector<int> frameIndexes;
  std::istringstream lines(receiverOutput.get());
  for (std::string line; std::getline(lines, line);) {
    if (line.starts_with("0,")) {
      frameIndexes.push_back(std::stoi(line.substr(2)) - kLastFrameIndexIn24Bits);
    }
  }
  EXPECT_EQ(frameIndexes, createRange(-29, 31));
}

TEST_F(RtmpTest, WritingToAClosedConnectionRaisesNoSigpipe) {
  std::signal(SIGPIPE, SIG_DFL);
  connectToReceiver("-frames:v 1 -an -f null -");
  int64_t frameIndex = 0;
  const auto sendUntilFailure = [&] {
    while (true) {
      sendFrames(frameIndex++, 1);
    }
  };
  EXPECT_THROW(sendUntilFailure(), EngineError);
  // The first write after a reset fails with ECONNRESET. Those of the close fail with EPIPE.
  connection.reset();
}

TEST(HostVerificationTest, GnutlsVerifiesAnIpAddress) {
  EXPECT_TRUE(canVerifyHost({.host = "127.0.0.1"}, "--enable-gnutls", 59));
}

TEST(HostVerificationTest, OpensslVerifiesAHostNameFromFfmpeg8) {
  EXPECT_FALSE(canVerifyHost({.host = "localhost"}, "--enable-openssl", 61));
  EXPECT_TRUE(canVerifyHost({.host = "localhost"}, "--enable-openssl", 62));
}

TEST(HostVerificationTest, NoBuildVerifiesAUrlWithCredentials) {
  const auto address = parseServerAddress("rtmps://user:password@localhost/live");
  EXPECT_FALSE(canVerifyHost(address, "--enable-gnutls", 62));
}

TEST(HostVerificationTest, OpensslVerifiesNoIpAddress) {
  EXPECT_FALSE(canVerifyHost({.host = "127.0.0.1"}, "--enable-openssl", 62));
  EXPECT_FALSE(canVerifyHost({.host = "::1"}, "--enable-openssl", 62));
}

}  // namespace takedeck::test
