#include "support/EngineHarness.h"
#include "support/NumberedClip.h"

namespace takedeck::test {

namespace {

constexpr Rgb kOrange{200, 100, 50};

struct ClipFormat {
  std::string fileName;
  std::string arguments;
};

void PrintTo(const ClipFormat& format, std::ostream* stream) {
  *stream << format.fileName;
}

}  // namespace

class ClipFormatTest : public testing::Test {
 protected:
  void showClip(const std::string& fileName, const std::string& arguments) {
    engine.showSources({createMediaSource("clip", media.generateFile(fileName, arguments))});
    engine.advanceFrames();
  }

  /** Shows a 10-bit HEVC clip whose BT.2020 signal has the RGB value `color`. */
  void showHdrClip(const std::string& transfer, const std::string& color) {
    showClip("hdr.mov", "-f lavfi -i color=" + color +
                            ":64x36:d=0.1,format=rgb24 -vf scale=out_color_matrix=bt2020 "
                            "-pix_fmt yuv420p10le -c:v libx265 -x265-params log-level=0:qp=4 "
                            "-colorspace bt2020nc -color_primaries bt2020 -color_trc " +
                            transfer);
  }

  Json getInfo() {
    return engine.waitForEvent({{"type", "sourceStatus"}, {"sourceId", "clip"}})["info"];
  }

  TestMedia media;
  EngineHarness engine;
};

class ClipColorTest : public ClipFormatTest, public testing::WithParamInterface<ClipFormat> {};

TEST_P(ClipColorTest, M5KeepsTheColor) {
  showClip(GetParam().fileName,
           "-f lavfi -i color=0xC86432:320x180:d=0.1,format=rgb24 " + GetParam().arguments);
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kOrange, 4));
  EXPECT_THAT(engine.readProgramColor(0.999, 0.999), isNearColor(kOrange, 4));
}

INSTANTIATE_TEST_SUITE_P(
    Formats, ClipColorTest,
    testing::Values(
        ClipFormat{"bt709.mp4",
                   "-vf scale=out_color_matrix=bt709 -pix_fmt yuv420p -colorspace bt709"},
        ClipFormat{"bt601.mp4", "-pix_fmt yuv420p -colorspace smpte170m"},
        ClipFormat{"full-range.mp4",
                   "-vf scale=out_color_matrix=bt709 -pix_fmt yuvj420p -colorspace bt709"},
        ClipFormat{"full-range-10-bit.mov",
                   "-vf scale=out_range=full -pix_fmt yuv420p10le -color_range pc"},
        ClipFormat{"motion-jpeg.avi", "-c:v mjpeg -q:v 2 -pix_fmt yuvj422p"},
        ClipFormat{"odd-size.webm",
                   "-vf scale=329:185 -pix_fmt yuv420p -c:v libvpx-vp9 -lossless 1"},
        ClipFormat{"uhd.mp4",
                   "-vf scale=3840:2160 -pix_fmt yuv420p -preset ultrafast -colorspace smpte170m"},
        ClipFormat{"Été à 100% (1).MOV", "-c:v prores"}));

// The expected values follow from BT.2100 with reference white at 203 cd/m2 (BT.2408).
TEST_F(ClipFormatTest, M5MapsHlgMidGreyToSdrMidGrey) {
  showHdrClip("arib-std-b67", "0x616161");
  EXPECT_THAT(engine.readProgramColor(), isNearColor({108, 108, 108}));
}

TEST_F(ClipFormatTest, M5MapsHlgReferenceWhiteBelowClipping) {
  showHdrClip("arib-std-b67", "0xBFBFBF");
  EXPECT_THAT(engine.readProgramColor(), isNearColor({232, 232, 232}));
}

TEST_F(ClipFormatTest, M5ConvertsHlgPrimariesToBt709) {
  // The HLG signal of BT.709 red at half of reference white. Unconverted, it looks brown.
  showHdrClip("arib-std-b67", "0x963319");
  const Rgb color = engine.readProgramColor();
  EXPECT_NEAR(color.red, 191, 4);
  EXPECT_LT(std::max(color.green, color.blue), 32);
}

TEST_F(ClipFormatTest, MapsPqReferenceWhiteLikeHlg) {
  showHdrClip("smpte2084", "0x949494");
  EXPECT_THAT(engine.readProgramColor(), isNearColor({232, 232, 232}));
}

TEST_F(ClipFormatTest, M5WidensNonSquarePixels) {
  showClip("anamorphic.mp4", "-f lavfi -i color=red:240x180:d=0.1 -aspect 16:9");
  EXPECT_THAT(engine.readProgramColor(0.01, 0.5), isNearColor(kRed));
  EXPECT_EQ(getInfo()["width"], 320);
}

TEST_F(ClipFormatTest, M5PlaysAFilmRateAtItsSpeed) {
  showClip("film.mp4", "-f lavfi -i \"" + getNumberedClipFilter(300) +
                           ",settb=1001/24000,setpts=N\" -r 24000/1001");
  engine.sendCommand(createMediaCommand("clip", "play"));
  engine.advanceFrames(301);
  EXPECT_EQ(readFrameIndex(*engine.renderFeed()), 239);
}

class AlphaClipTest : public ClipFormatTest, public testing::WithParamInterface<ClipFormat> {};

TEST_P(AlphaClipTest, M6KeepsAlpha) {
  const auto path = media.generateFile(
      GetParam().fileName,
      "-f lavfi -i 'color=red@0.5:160x180:d=0.2,format=rgba,pad=320:180:color=black@0' " +
          GetParam().arguments);
  engine.showSources({createColorSource("blue", "#0000FF"), createMediaSource("clip", path)});
  auto scene = createScene({"blue"});
  scene["downstreamKey"] = createDrawItem("clip");
  engine.sendCommand(createSceneCommand(scene));
  engine.sendCommand(createMediaCommand("clip", "play"));
  engine.advanceFrames(3);

  EXPECT_THAT(engine.readProgramColor(0.25, 0.5), isNearColor({128, 0, 128}, 5));
  EXPECT_THAT(engine.readProgramColor(0.75, 0.5), isNearColor(kBlue));
  EXPECT_EQ(getInfo()["hasAlpha"], true);
}

INSTANTIATE_TEST_SUITE_P(
    Formats, AlphaClipTest,
    testing::Values(ClipFormat{"prores-4444.mov", "-c:v prores_ks -profile:v 4444"},
                    ClipFormat{"animation.mov", "-c:v qtrle"},
                    ClipFormat{"vp9.webm", "-c:v libvpx-vp9 -pix_fmt yuva420p"}));

}  // namespace takedeck::test
