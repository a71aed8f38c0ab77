#include <sys/resource.h>

#include <csignal>
#include <filesystem>
#include <set>

#include "output/FileDestination.h"
#include "support/EngineHarness.h"

namespace takedeck::test {

namespace {

/** Makes this process's writes fail past a file size. Owned by the test. */
class FileSizeLimit {
 public:
  explicit FileSizeLimit(rlim_t byteCount) : previousHandler_(std::signal(SIGXFSZ, SIG_IGN)) {
    getrlimit(RLIMIT_FSIZE, &previousLimit_);
    const rlimit limit{byteCount, previousLimit_.rlim_max};
    setrlimit(RLIMIT_FSIZE, &limit);
  }

  ~FileSizeLimit() {
    setrlimit(RLIMIT_FSIZE, &previousLimit_);
    std::signal(SIGXFSZ, previousHandler_);
  }

 private:
  void (*previousHandler_)(int);
  rlimit previousLimit_{};
};

}  // namespace

class RecordingTest : public testing::Test {
 protected:
  RecordingTest() {
    engine.showSources(
        {createColorSource("white", "#FFFFFF"), createColorSource("black", "#000000")});
  }

  void setFeed(const std::string& runId, const std::string& feedId) {
    engine.sendCommand({{"type", "setOutputFeed"}, {"runId", runId}, {"feed", feedId}});
  }

  /** Returns a character for each frame of a file: W for white (Program), B for black (Preview). */
  static std::string decodeFrames(const std::string& filePath) {
    auto frames = runProgram("ffmpeg -v error -xerror -i " + filePath +
                             " -vf scale=1:1,format=gray -fps_mode passthrough -f rawvideo -");
    for (char& frame : frames) {
      frame = static_cast<unsigned char>(frame) > 128 ? 'W' : 'B';
    }
    return frames;
  }

  /** Returns the differences between successive timestamps of the stream, in samples. */
  std::set<int> probeTimestampSteps(const std::string& streamSpecifier) const {
    const auto packets =
        Json::parse(runProgram("ffprobe -v error -show_packets -of json -select_streams " +
                               streamSpecifier + " " + path))["packets"];
    std::set<int> steps;
    // The muxer stretches the first audio packet back to the start of the file.
    for (size_t index = 2; index < packets.size(); ++index) {
      steps.insert(packets[index]["pts"].get<int>() - packets[index - 1]["pts"].get<int>());
    }
    return steps;
  }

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

TEST_F(RecordingTest, CompensatesForTheLatencyOfTheMixer) {
  const auto clipPath =
      media.generateFile("step.mov",
                         "-f lavfi -i color=s=64x36:d=1 "
                         "-f lavfi -i 'aevalsrc=gte(n\\,24000)/2:s=48000:d=1' -c:a pcm_s16le");
  engine.showSources({createMediaSource("clip", clipPath)});
  engine.sendCommand(createUnityMixCommand("clip"));
  engine.sendCommand(createMediaCommand("clip", "play"));
  engine.sendCommand(createRecordCommand("run", path));
  engine.advanceFrames(30);
  stopRecording("run");
  const auto metadata =
      runProgram("ffmpeg -v error -i " + path +
                 " -af aresample=async=1:min_hard_comp=0.001,silencedetect=n=0.2:d=0.1,"
                 "ametadata=print:key=lavfi.silence_end:file=- -f null -");
  EXPECT_NEAR(std::stod(metadata.substr(metadata.rfind('=') + 1)), 0.5, 0.001);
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

TEST_F(RecordingTest, LeavesNoFileWithoutAFrame) {
  engine.sendCommand(createRecordCommand("run", path));
  stopRecording("run");
  EXPECT_FALSE(std::filesystem::exists(path));
}

TEST_F(RecordingTest, CompletesTheFileAtShutdown) {
  {
    EngineHarness otherEngine;
    otherEngine.sendCommand(createRecordCommand("run", path));
    otherEngine.advanceFrames(40);
  }
  EXPECT_EQ(probeStreams()[0]["nb_read_frames"], "40");
}

TEST_F(RecordingTest, ReportsAMissingDirectory) {
  engine.sendCommand(createRecordCommand("run", media.getPath("missing/recording.mp4")));
  EXPECT_EQ(engine.waitForEvent({{"type", "outputStatus"}})["errorCode"], "writeFailed");
}

TEST_F(RecordingTest, KeepsTheCompleteFragmentsAfterAWriteError) {
  {
    const FileSizeLimit limit(150'000);
    engine.sendCommand(createRecordCommand("run", path));
    engine.advanceFrames(150);
    engine.waitForEvent({{"type", "outputStatus"}, {"errorCode", "writeFailed"}});
  }
  EXPECT_THAT(decodeFrames(path), testing::MatchesRegex("W{45,}"));
}

TEST_F(RecordingTest, LeavesNoFileWhenTheFirstFragmentFails) {
  const FileSizeLimit limit(2000);
  engine.sendCommand(createRecordCommand("run", path));
  engine.advanceFrames(60);
  engine.waitForEvent({{"type", "outputStatus"}, {"errorCode", "writeFailed"}});
  EXPECT_FALSE(std::filesystem::exists(path));
}

TEST_F(RecordingTest, NamesAFullDisk) {
  EXPECT_EQ(FileDestination(path).getWriteErrorCode(AVERROR(ENOSPC)), "diskFull");
}

TEST_F(RecordingTest, ChangesTheFeedOnTheNextFrame) {
  engine.sendCommand(createRecordCommand("run", path));
  engine.advanceFrames(5);
  setFeed("run", "preview");
  engine.advanceFrames(7);
  stopRecording("run");
  EXPECT_EQ(decodeFrames(path), "WWWWWBBBBBBB");
}

TEST_F(RecordingTest, RecordsBlackForAFeedThatDoesNotExist) {
  engine.sendCommand(createRecordCommand("run", path));
  setFeed("run", "deleted");
  engine.advanceFrames(3);
  stopRecording("run");
  EXPECT_EQ(decodeFrames(path), "BBB");
}

TEST_F(RecordingTest, LeavesOtherOutputsOnTheirFeed) {
  engine.sendCommand(createRecordCommand("run", path));
  engine.sendCommand(createRecordCommand("other", media.getPath("other.mp4")));
  engine.advanceFrames(5);
  setFeed("other", "preview");
  engine.advanceFrames(7);
  stopRecording("run");
  EXPECT_EQ(decodeFrames(path), "WWWWWWWWWWWW");
}

TEST_F(RecordingTest, KeepsTimestampsContinuousThroughRapidFeedChanges) {
  engine.sendCommand(createRecordCommand("run", path));
  for (int index = 0; index < 60; ++index) {
    setFeed("run", index % 2 == 0 ? "program" : "preview");
    engine.advanceFrames();
  }
  stopRecording("run");
  EXPECT_EQ(decodeFrames(path).size(), 60);
  EXPECT_THAT(probeTimestampSteps("v"), testing::ElementsAre(1600));
  EXPECT_THAT(probeTimestampSteps("a"), testing::ElementsAre(1024));
}

TEST_F(RecordingTest, ReportsStatisticsOnceASecond) {
  engine.sendCommand(createRecordCommand("run", path));
  engine.advanceFrames(2);
  engine.waitForEvent({{"type", "outputStatus"}, {"status", "live"}});
  engine.advanceFrames(100);
  EXPECT_EQ(engine.getEvents("outputStats").size(), 3);
}

TEST_F(RecordingTest, RefusesPcm) {
  auto command = createRecordCommand("run", path);
  command["audioCodec"] = "pcm";
  engine.sendCommand(command);
  EXPECT_EQ(engine.getEvents("error").size(), 1);
}

TEST_F(RecordingTest, RefusesAFormatChange) {
  engine.sendCommand(createRecordCommand("run", path));
  engine.advanceFrames();
  engine.sendCommand(
      {{"type", "setFormat"}, {"format", {{"width", 640}, {"height", 360}, {"frameRate", 30}}}});
  EXPECT_EQ(engine.getEvents("error").size(), 1);
}

}  // namespace takedeck::test
