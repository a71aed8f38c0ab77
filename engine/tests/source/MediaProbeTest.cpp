#include "support/EngineHarness.h"

namespace takedeck::test {

class MediaProbeTest : public testing::Test {
 protected:
  Json probeFile(const std::string& path, const std::string& kind = "media") {
    engine.sendCommand(
        {{"type", "probeMedia"}, {"requestId", "probe"}, {"kind", kind}, {"path", path}});
    return engine.waitForEvent({{"type", "mediaProbed"}});
  }

  std::string generateTruncatedClip(const std::string& muxerArguments) const {
    const auto content = TestMedia::readFile(
        media.generateFile("whole.mp4", "-f lavfi -i testsrc2=320x180:d=2 " + muxerArguments));
    return media.writeFile("truncated.mp4", content.substr(0, content.size() / 2));
  }

  TestMedia media;
  EngineHarness engine;
};

TEST_F(MediaProbeTest, DescribesAClip) {
  const auto path = media.generateFile(
      "clip.mov", "-f lavfi -i testsrc2=320x180:r=25:d=2 -f lavfi -i sine=d=2 -c:a pcm_s16le");
  const Json expected{{"width", 320},     {"height", 180},
                      {"frameRate", 25},  {"durationUs", 2'000'000},
                      {"hasAudio", true}, {"hasAlpha", false}};
  EXPECT_EQ(probeFile(path)["info"], expected);
}

TEST_F(MediaProbeTest, FindsNoAlphaInAnOpaqueRgbaPicture) {
  const auto path =
      media.generateFile("opaque.png", "-f lavfi -i color=red,format=rgba -frames:v 1");
  EXPECT_EQ(probeFile(path, "image")["info"]["hasAlpha"], false);
}

TEST_F(MediaProbeTest, FindsNoAlphaInAnOpaquePalettePicture) {
  const auto path =
      media.generateFile("palette.png", "-f lavfi -i color=red -pix_fmt pal8 -frames:v 1");
  EXPECT_EQ(probeFile(path, "image")["info"]["hasAlpha"], false);
}

TEST_F(MediaProbeTest, FindsAlphaInAClipThatStartsOpaque) {
  const auto path = media.generateFile(
      "fade.mov", "-f lavfi -i color=red:d=0.4,format=rgba,fade=out:2:5:alpha=1 -c:v qtrle");
  EXPECT_EQ(probeFile(path)["info"]["hasAlpha"], true);
}

TEST_F(MediaProbeTest, M7NamesAnEmptyFile) {
  EXPECT_EQ(probeFile(media.writeFile("empty.mp4", ""))["errorCode"], "emptyFile");
}

TEST_F(MediaProbeTest, M7NamesAFileThatIsNotMedia) {
  EXPECT_EQ(probeFile(media.writeFile("notes.mp4", "Running order\n1. Welcome\n"))["errorCode"],
            "notMedia");
}

TEST_F(MediaProbeTest, M7NamesAClipThatLostItsIndex) {
  EXPECT_EQ(probeFile(generateTruncatedClip(""))["errorCode"], "damagedFile");
}

TEST_F(MediaProbeTest, M7NamesAClipThatLostItsLastFrames) {
  EXPECT_EQ(probeFile(generateTruncatedClip("-movflags faststart"))["errorCode"], "damagedFile");
}

TEST_F(MediaProbeTest, NamesAMissingFile) {
  EXPECT_EQ(probeFile(media.getPath("absent.mp4"))["errorCode"], "fileMissing");
}

TEST_F(MediaProbeTest, NamesASoundFile) {
  EXPECT_EQ(probeFile(media.generateFile("tone.wav", "-f lavfi -i sine=d=1"))["errorCode"],
            "noVideo");
}

TEST_F(MediaProbeTest, RefusesAPictureWiderThan16384Pixels) {
  const auto path = media.generateFile("wide.png", "-f lavfi -i color=red:16386x2 -frames:v 1");
  EXPECT_EQ(probeFile(path, "image")["errorCode"], "pictureTooLarge");
}

TEST_F(MediaProbeTest, M7KeepsProgramRunningBesideABrokenSource) {
  engine.showSources({createColorSource("red", "#FF0000"),
                      createMediaSource("broken", media.writeFile("empty.mp4", ""))});
  engine.advanceFrames();
  engine.waitForEvent(
      {{"type", "sourceStatus"}, {"sourceId", "broken"}, {"errorCode", "emptyFile"}});
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kRed));
}

}  // namespace takedeck::test
