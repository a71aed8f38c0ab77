#include "source/ClipVideoReader.h"

#include <gmock/gmock.h>

#include "support/NumberedClip.h"
#include "support/TestMedia.h"

namespace takedeck::test {

/** Reads a 10 s clip with a keyframe every 2 s. */
class ClipVideoReaderTest : public testing::Test {
 protected:
  ClipVideoReaderTest() {
    reader.seek({});
    reader.readItem();
  }

  int readNextIndex() { return readFrameIndex(*reader.readItem().frame->picture); }

  TestMedia media;
  ClipVideoReader::Signals signals;
  ClipVideoReader reader{
      media.generateFile(
          "clip.mp4", "-f lavfi -i \"" + getNumberedClipFilter(300) + "\" -g 60 -sc_threshold 0"),
      10'000'000, ClipVideoReader::EndBehavior::Loop, signals};
};

TEST_F(ClipVideoReaderTest, LeavesOutFramesThatThePlayheadHasPassed) {
  signals.playheadUs = 110'000;
  EXPECT_EQ(readNextIndex(), 3);
}

TEST_F(ClipVideoReaderTest, SkipsToTheNextKeyframeWhenFarBehind) {
  signals.playheadUs = 5'000'000;
  EXPECT_EQ(readNextIndex(), 180);
}

TEST_F(ClipVideoReaderTest, SkipsWholeLoops) {
  signals.playheadUs = 31'000'000;
  EXPECT_EQ(reader.readItem().timeUs, 32'000'000);
}

TEST_F(ClipVideoReaderTest, StaysNearAPlayheadThatIsTenTimesAsFast) {
  for (int64_t playheadUs = 0; playheadUs < 25'000'000; playheadUs += 333'333) {
    signals.playheadUs = playheadUs;
    const auto item = reader.readItem();
    ASSERT_GE(item.endUs, playheadUs - 500'000);
    signals.playheadUs = playheadUs = std::max(playheadUs, item.timeUs);
  }
}

TEST_F(ClipVideoReaderTest, FindsADroppedFrameAgain) {
  signals.playheadUs = 450'000;
  readNextIndex();
  readNextIndex();
  signals.playheadUs = 0;
  reader.seek({.positionUs = 301'000});
  EXPECT_EQ(readNextIndex(), 9);
}

TEST_F(ClipVideoReaderTest, ShowsProgressWhenASeekIsInterrupted) {
  signals.isInterrupted = true;
  reader.seek({.positionUs = 5'000'000});
  EXPECT_EQ(readNextIndex(), 120);
}

}  // namespace takedeck::test
