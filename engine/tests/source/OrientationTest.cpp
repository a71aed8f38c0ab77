#include "support/EngineHarness.h"

namespace takedeck::test {

namespace {

/** A 16:9 picture whose left half is red and whose right half is blue. */
const std::string kRedBlueInput =
    "-f lavfi -i 'color=red:320x180:d=0.2,drawbox=x=160:w=160:h=180:c=blue:t=fill'";

std::string generateRotatedClip(const TestMedia& media, int counterclockwiseDegrees) {
  const auto path = media.generateFile("stored.mp4", kRedBlueInput);
  return media.generateFile("rotated.mp4", "-i " + path + " -c copy -metadata:s:v rotate=" +
                                               std::to_string(counterclockwiseDegrees));
}

struct RotationCase {
  int counterclockwiseDegrees;
  double redX;
  double redY;
};

}  // namespace

class RotatedClipTest : public testing::TestWithParam<RotationCase> {};

TEST_P(RotatedClipTest, M1ShowsTheClipUpright) {
  const TestMedia media;
  EngineHarness engine;
  engine.showSources(
      {createMediaSource("clip", generateRotatedClip(media, GetParam().counterclockwiseDegrees))});
  engine.advanceFrames();
  EXPECT_THAT(engine.readProgramColor(GetParam().redX, GetParam().redY), isNearColor(kRed));
  EXPECT_THAT(engine.readProgramColor(1 - GetParam().redX, 1 - GetParam().redY),
              isNearColor(kBlue));
}

INSTANTIATE_TEST_SUITE_P(Rotations, RotatedClipTest,
                         testing::Values(RotationCase{90, 0.5, 0.75}, RotationCase{180, 0.75, 0.5},
                                         RotationCase{270, 0.5, 0.25}));

TEST(OrientationTest, M1FitsAPortraitClipBetweenBlackBars) {
  const TestMedia media;
  EngineHarness engine;
  engine.showSources({createMediaSource("clip", generateRotatedClip(media, 90))});
  engine.advanceFrames();
  // A 9:16 picture spans 0.342 to 0.658 of a 16:9 frame.
  EXPECT_THAT(engine.readProgramColor(0.33, 0.75), isNearColor(kBlack));
  EXPECT_THAT(engine.readProgramColor(0.36, 0.75), isNearColor(kRed));
}

TEST(OrientationTest, M1AppliesTheExifOrientationOfAJpeg) {
  const TestMedia media;
  auto jpeg = TestMedia::readFile(media.generateFile("stored.jpg", kRedBlueInput + " -frames:v 1"));
  // An APP1 segment with orientation 6: rotate 90 degrees clockwise.
  using namespace std::string_literals;
  jpeg.insert(2,
              "\xFF\xE1\0\x22"
              "Exif\0\0MM\0\x2A\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0"s);
  EngineHarness engine;
  engine.showSources({createImageSource("photo", media.writeFile("photo.jpg", jpeg))});
  engine.advanceFrames();
  EXPECT_THAT(engine.readProgramColor(0.5, 0.25), isNearColor(kRed));
  EXPECT_THAT(engine.readProgramColor(0.5, 0.75), isNearColor(kBlue));
}

}  // namespace takedeck::test
