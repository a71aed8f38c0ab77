#include "support/EngineHarness.h"

namespace takedeck::test {

class EngineStatsTest : public testing::Test {
 protected:
  /** Processes one second, whose first `lateFrameCount` frames are late, and returns its stats. */
  Json processSecond(int lateFrameCount) {
    for (int index = 0; index < 30; ++index) {
      engine.getPipeline().processFrame(0, index < lateFrameCount);
    }
    return engine.getEvents("engineStats").back();
  }

  EngineHarness engine;
};

TEST_F(EngineStatsTest, ReportsTheShareOfLateFramesInTheLastSecondOnly) {
  EXPECT_EQ(processSecond(15)["lateFrameRatio"], 0.5);
  EXPECT_EQ(processSecond(0)["lateFrameRatio"], 0);
}

TEST_F(EngineStatsTest, CountsLateFramesSinceTheStart) {
  processSecond(15);
  EXPECT_EQ(processSecond(3)["lateFrameCount"], 18);
}

}  // namespace takedeck::test
