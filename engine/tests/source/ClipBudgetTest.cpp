#include <filesystem>

#include "support/EngineHarness.h"
#include "support/NumberedClip.h"

namespace takedeck::test {

namespace {

int64_t getThreadCount() {
  return std::distance(std::filesystem::directory_iterator("/proc/self/task"), {});
}

}  // namespace

/** Opens 64 paused clips with sound. */
class ClipBudgetTest : public testing::Test {
 protected:
  ClipBudgetTest() {
    const auto path = media.generateFile(
        "clip.mp4", "-f lavfi -i \"" + getNumberedClipFilter(60) + "\" -f lavfi -i sine=d=2");
    std::vector<Json> sources(64);
    for (size_t index = 0; index < sources.size(); ++index) {
      sources[index] = createMediaSource("clip" + std::to_string(index), path);
    }
    engine.showSources(sources);
    engine.advanceFrames();
  }

  void stepEveryClip(int frameCount) {
    for (int index = 0; index < 64; ++index) {
      auto command = createMediaCommand("clip" + std::to_string(index), "step");
      command["frameCount"] = frameCount;
      engine.sendCommand(command);
      engine.advanceFrames();
    }
  }

  TestMedia media;
  EngineHarness engine;
  int64_t initialThreadCount = getThreadCount();
};

TEST_F(ClipBudgetTest, KeepsTheThreadsOfAFewPausedClipsOnly) {
  stepEveryClip(5);
  engine.getContext().backgroundTasks.waitUntilIdle();
  // Seven clips, each with two readers. A picture this small has no decoder threads.
  EXPECT_LE(getThreadCount() - initialThreadCount, 7 * 2);
}

TEST_F(ClipBudgetTest, ResumesAClosedClipFromItsFrame) {
  stepEveryClip(5);
  EXPECT_EQ(readFrameIndex(*engine.renderFeed("clip20")), 5);
  engine.sendCommand(createMediaCommand("clip20", "play"));
  engine.advanceFrames(3);
  EXPECT_EQ(readFrameIndex(*engine.renderFeed("clip20")), 7);
}

}  // namespace takedeck::test
