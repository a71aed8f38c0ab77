#include <gmock/gmock.h>

#include "output/PacketQueue.h"
#include "output/TestPackets.h"

namespace takedeck::test {

/** The queue allows 30 frames of delay, and a keyframe comes every 20. */
class PacketQueueTest : public testing::Test {
 protected:
  void pushFrames(int frameCount, int keyframeInterval = 20) {
    for (int count = 0; count < frameCount; ++count, ++frameIndex) {
      queue.push(createPacket(StreamKind::Video, frameIndex, frameIndex % keyframeInterval == 0));
      queue.push(createPacket(StreamKind::Audio, frameIndex));
    }
  }

  std::vector<int> popAll(StreamKind kind) {
    queue.close();
    std::vector<EncodedPacket> packets;
    while (const auto packet = queue.pop()) {
      packets.push_back(*packet);
    }
    return getFrameIndexes(packets, kind);
  }

  PacketQueue queue{kMicrosecondsPerSecond};
  int frameIndex = 0;
};

TEST_F(PacketQueueTest, DropsNothingWithinTheDelayLimit) {
  pushFrames(31);
  EXPECT_EQ(popAll(StreamKind::Video), createRange(0, 31));
}

TEST_F(PacketQueueTest, DropsLateVideoUpToAQueuedKeyframe) {
  pushFrames(32);
  EXPECT_EQ(popAll(StreamKind::Video), createRange(20, 32));
}

TEST_F(PacketQueueTest, DropsVideoUntilTheNextKeyframeWhenNoneIsQueued) {
  pushFrames(70, 60);
  EXPECT_EQ(popAll(StreamKind::Video), createRange(60, 70));
}

TEST_F(PacketQueueTest, KeepsAudioWhileVideoIsDropped) {
  pushFrames(70, 60);
  EXPECT_EQ(popAll(StreamKind::Audio), createRange(0, 70));
}

TEST_F(PacketQueueTest, BoundsAudioDuringALongStall) {
  pushFrames(3000);
  EXPECT_EQ(popAll(StreamKind::Audio), createRange(2909, 3000));
}

TEST_F(PacketQueueTest, CountsDroppedPictures) {
  pushFrames(70, 60);
  EXPECT_EQ(queue.getHealth().droppedFrameCount, 60);
}

TEST_F(PacketQueueTest, CountsPicturesThatTheEncoderSkipped) {
  pushFrames(1);
  frameIndex += 4;
  pushFrames(1);
  EXPECT_EQ(queue.getHealth().droppedFrameCount, 4);
}

TEST_F(PacketQueueTest, ReportsCongestionAsAFractionOfTheDelayLimit) {
  pushFrames(16);
  EXPECT_DOUBLE_EQ(queue.getHealth().congestion, 0.5);
}

}  // namespace takedeck::test
