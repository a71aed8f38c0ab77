#include <deque>
#include <future>

#include "encode/SharedEncoder.h"
#include "encode/StreamSplicer.h"
#include "output/TestPackets.h"
#include "support/EngineHarness.h"

namespace takedeck::test {

namespace {

constexpr int kKeyframeInterval = 20;

/** Like MediaCodec: it ignores keyframe requests and returns each packet late. */
class FakeHardwareEncoder final : public VideoEncoder {
 public:
  /** Its packets have `id` as their stream index. */
  FakeHardwareEncoder(int id, size_t delayFrameCount)
      : id_(id), delayFrameCount_(delayFrameCount) {}

  void requestKeyframe() override {}

  std::vector<FfmpegPtr<AVPacket>> encodePicture(const AVFrame& /*picture*/,
                                                 int64_t sampleIndex) override {
    const bool isKeyframe = pictureCount_++ % kKeyframeInterval == 0;
    packets_.push_back(createPacketData(sampleIndex / kSamplesPerFrame, isKeyframe));
    packets_.back()->stream_index = id_;
    return takePackets(delayFrameCount_);
  }

  std::vector<FfmpegPtr<AVPacket>> drainPackets() override { return takePackets(0); }
  std::shared_ptr<const AVCodecParameters> getParameters() const override { return nullptr; }

 private:
  std::vector<FfmpegPtr<AVPacket>> takePackets(size_t remainingCount) {
    std::vector<FfmpegPtr<AVPacket>> packets;
    for (; packets_.size() > remainingCount; packets_.pop_front()) {
      packets.push_back(std::move(packets_.front()));
    }
    return packets;
  }

  const int id_;
  const size_t delayFrameCount_;
  int pictureCount_ = 0;
  std::deque<FfmpegPtr<AVPacket>> packets_;
};

struct CollectingSink final : PacketSink {
  void beginStream(const StreamParameters& /*parameters*/) override {}
  void pushPacket(const EncodedPacket& packet) override { packets.push_back(packet); }
  void endStream() override { status = "ended"; }
  void failStream(const std::string& errorCode) override { status = errorCode; }

  std::vector<EncodedPacket> packets;
  std::string status;
};

}  // namespace

class HardwareEncoderTest : public testing::Test {
 protected:
  SharedEncoder& startEncoder(size_t delayFrameCount) {
    const auto createEncoder = [id = static_cast<int>(encoders.size()), delayFrameCount] {
      return std::make_unique<FakeHardwareEncoder>(id, delayFrameCount);
    };
    return encoders.emplace_back(clock, createEncoder, nullptr, kFrameRate);
  }

  /** Another sink keeps the encoder running. */
  SharedEncoder& startSharedEncoder(size_t delayFrameCount) {
    SharedEncoder& encoder = startEncoder(delayFrameCount);
    encoder.addSink(std::make_shared<CollectingSink>());
    return encoder;
  }

  std::shared_ptr<PacketSink> subscribeTo(SharedEncoder& encoder) {
    auto input = splicer->addInput(frameIndex * kSamplesPerFrame);
    encoder.addSink(input);
    return input;
  }

  void submitFrames(int frameCount) {
    for (int count = 0; count < frameCount; ++count, ++frameIndex) {
      for (auto& encoder : encoders) {
        encoder.submitFrame(picture, {createPacket(StreamKind::Audio, frameIndex)},
                            frameIndex * kSamplesPerFrame);
      }
    }
  }

  /** Waits for the encoder threads. With `encoderId`, returns only that encoder's frames. */
  std::vector<int> getReceivedFrames(StreamKind kind, std::optional<int> encoderId = {}) {
    encoders.clear();
    auto packets = sink->packets;
    std::erase_if(packets, [&](const EncodedPacket& packet) {
      return encoderId && packet.data->stream_index != *encoderId;
    });
    return getFrameIndexes(packets, kind);
  }

  SimulatedClock clock;
  std::shared_ptr<const AVFrame> picture = allocatePicture(AV_PIX_FMT_NV12, {16, 16});
  std::shared_ptr<CollectingSink> sink = std::make_shared<CollectingSink>();
  std::shared_ptr<StreamSplicer> splicer = std::make_shared<StreamSplicer>(sink);
  std::deque<SharedEncoder> encoders;
  int frameIndex = 0;
};

TEST_F(HardwareEncoderTest, DrainsTheDelayedFramesForTheLastSink) {
  auto& encoder = startEncoder(3);
  const auto input = subscribeTo(encoder);
  submitFrames(10);
  encoder.removeSink(input);
  EXPECT_EQ(getReceivedFrames(StreamKind::Video), createRange(0, 10));
  EXPECT_EQ(sink->status, "ended");
}

TEST_F(HardwareEncoderTest, EndsASinkAtItsLastFrameWhileTheEncoderContinues) {
  auto& encoder = startSharedEncoder(3);
  const auto input = subscribeTo(encoder);
  submitFrames(10);
  encoder.removeSink(input);
  submitFrames(10);
  EXPECT_EQ(getReceivedFrames(StreamKind::Video), createRange(0, 10));
  EXPECT_EQ(sink->status, "ended");
}

TEST_F(HardwareEncoderTest, StartsALateSinkAtTheNextKeyframe) {
  auto& encoder = startSharedEncoder(3);
  submitFrames(2);
  subscribeTo(encoder);
  submitFrames(31);
  EXPECT_EQ(getReceivedFrames(StreamKind::Video), createRange(20, 30));
  EXPECT_EQ(getReceivedFrames(StreamKind::Audio), createRange(20, 30));
}

TEST_F(HardwareEncoderTest, FailsWhenTheEncoderReturnsNothing) {
  subscribeTo(startEncoder(1000));
  submitFrames(200);
  encoders.clear();
  EXPECT_EQ(sink->status, "encoderFailed");
}

TEST_F(HardwareEncoderTest, SkipsPicturesAndKeepsAudioWhileItIsASecondBehind) {
  const SteadyClock realTimeClock;
  std::promise<void> opening;
  const auto openSlowly = [&] {
    opening.get_future().wait();
    return std::make_unique<FakeHardwareEncoder>(0, 0);
  };
  auto& encoder = encoders.emplace_back(realTimeClock, openSlowly, nullptr, kFrameRate);
  subscribeTo(encoder);
  submitFrames(50);
  EXPECT_TRUE(encoder.isBehind());
  opening.set_value();
  EXPECT_EQ(getReceivedFrames(StreamKind::Video), createRange(0, 30));
  EXPECT_EQ(getReceivedFrames(StreamKind::Audio), createRange(0, 50));
}

TEST_F(HardwareEncoderTest, EndsOnTheOldFeedWhenStoppedBeforeTheNewOneHasAKeyframe) {
  auto& oldEncoder = startSharedEncoder(0);
  auto& newEncoder = startSharedEncoder(0);
  const auto oldInput = subscribeTo(oldEncoder);
  submitFrames(5);
  const auto newInput = subscribeTo(newEncoder);
  submitFrames(5);
  oldEncoder.removeSink(oldInput);
  newEncoder.removeSink(newInput);
  EXPECT_EQ(getReceivedFrames(StreamKind::Video, 0), createRange(0, 10));
  EXPECT_EQ(sink->status, "ended");
}

/** The parameters are the delays of the old and the new encoder. */
class FeedChangeDelayTest : public HardwareEncoderTest,
                            public testing::WithParamInterface<std::pair<int, int>> {};

TEST_P(FeedChangeDelayTest, ChangesAtTheNextKeyframeWithEveryFrameOnce) {
  auto& oldEncoder = startSharedEncoder(GetParam().first);
  auto& newEncoder = startSharedEncoder(GetParam().second);
  subscribeTo(oldEncoder);
  submitFrames(5);
  const auto newInput = subscribeTo(newEncoder);
  submitFrames(35);
  newEncoder.removeSink(newInput);
  submitFrames(10);
  EXPECT_EQ(getReceivedFrames(StreamKind::Video, 0), createRange(0, 20));
  EXPECT_EQ(getReceivedFrames(StreamKind::Video, 1), createRange(20, 40));
  EXPECT_EQ(getReceivedFrames(StreamKind::Audio), createRange(0, 40));
}

INSTANTIATE_TEST_SUITE_P(Delays, FeedChangeDelayTest,
                         testing::Values(std::pair(0, 0), std::pair(0, 6), std::pair(6, 0)));

}  // namespace takedeck::test
