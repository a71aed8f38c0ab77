#include "support/EngineHarness.h"

namespace takedeck::test {

class RecordingTest : public testing::Test {
 protected:
  RecordingTest() { engine.showSources({createColorSource("red", "#FF0000")}); }

  void stopRecording(const std::string& runId) {
    engine.sendCommand({{"type", "stopOutput"}, {"runId", runId}});
    engine.waitForEvent({{"type", "outputStatus"}, {"runId", runId}, {"status", "stopped"}});
  }

  /** Returns ffprobe's description of the streams, video first. */
  Json probeStreams() const {
    return Json::parse(
        runProgram("ffprobe -v error -count_frames -show_streams -of json " + path))["streams"];
  }

  TestMedia media;
  std::string path = media.getPath("recording.mp4");
  EngineHarness engine;
};

TEST_F(RecordingTest, WritesEveryFrame) {
  engine.sendCommand(createRecordCommand("run", path));
  engine.advanceFrames(75);
  stopRecording("run");
  EXPECT_EQ(probeStreams()[0]["nb_read_frames"], "75");
}

TEST_F(RecordingTest, JoinsARunningEncoderWithoutLosingAFrame) {
  engine.sendCommand(createRecordCommand("first", media.getPath("first.mp4")));
  engine.advanceFrames(10);
  engine.sendCommand(createRecordCommand("second", path));
  engine.advanceFrames(20);
  stopRecording("second");
  EXPECT_EQ(probeStreams()[0]["nb_read_frames"], "20");
}

TEST_F(RecordingTest, NeverOverwritesAFile) {
  media.writeFile("recording.mp4", "earlier recording");
  engine.sendCommand(createRecordCommand("run", path));
  engine.waitForEvent({{"type", "outputStatus"}, {"errorCode", "fileExists"}});
  EXPECT_EQ(TestMedia::readFile(path), "earlier recording");
}

TEST_F(RecordingTest, RefusesAFormatChange) {
  engine.sendCommand(createRecordCommand("run", path));
  engine.advanceFrames();
  engine.sendCommand(
      {{"type", "setFormat"}, {"format", {{"width", 640}, {"height", 360}, {"frameRate", 30}}}});
  EXPECT_EQ(engine.getEvents("error").size(), 1);
}

}  // namespace takedeck::test
