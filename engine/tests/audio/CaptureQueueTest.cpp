#include <gmock/gmock.h>

#include "../../react-native/CaptureQueue.h"

namespace takedeck::test {

class CaptureQueueTest : public testing::Test {
 protected:
  void writeBuffers(uint64_t firstTime, uint64_t lastTime) {
    for (uint64_t time = firstTime; time <= lastTime; ++time) {
      queue.write([time](CaptureQueue::Buffer& buffer) { buffer.captureTime = time; });
    }
  }

  std::vector<uint64_t> drainTimes() {
    std::vector<uint64_t> times;
    queue.drain([&](const CaptureQueue::Buffer& buffer) { times.push_back(buffer.captureTime); });
    return times;
  }

  CaptureQueue queue{2};
};

TEST_F(CaptureQueueTest, DeliversEachBufferOnceAndInOrder) {
  writeBuffers(1, 15);
  drainTimes();
  writeBuffers(16, 18);
  EXPECT_THAT(drainTimes(), testing::ElementsAre(16, 17, 18));
}

TEST_F(CaptureQueueTest, DropsNewBuffersWhileFull) {
  writeBuffers(1, 20);
  EXPECT_EQ(drainTimes().back(), 16);
}

}  // namespace takedeck::test
