#include "support/Pixels.h"

#include <algorithm>
#include <cmath>

namespace takedeck::test {

namespace {

int roundComponent(double value) {
  return std::clamp(static_cast<int>(std::lround(value)), 0, 255);
}

}  // namespace

std::ostream& operator<<(std::ostream& stream, const Rgb& color) {
  return stream << "rgb(" << color.red << ", " << color.green << ", " << color.blue << ")";
}

Rgb readColor(const AVFrame& picture, double x, double y) {
  const int column = std::min(static_cast<int>(x * picture.width), picture.width - 1);
  const int row = std::min(static_cast<int>(y * picture.height), picture.height - 1);
  if (picture.format == AV_PIX_FMT_RGBA) {
    const uint8_t* pixel = picture.data[0] + row * picture.linesize[0] + column * 4;
    return {pixel[0], pixel[1], pixel[2]};
  }
  const bool isNv12 = picture.format == AV_PIX_FMT_NV12;
  const int chromaOffset = row / 2 * picture.linesize[1] + column / 2 * (isNv12 ? 2 : 1);
  const double luma = (picture.data[0][row * picture.linesize[0] + column] - 16) * 255.0 / 219;
  const double blue = (picture.data[1][chromaOffset] - 128) * 255.0 / 224;
  const double red =
      ((isNv12 ? picture.data[1][chromaOffset + 1] : picture.data[2][chromaOffset]) - 128) * 255.0 /
      224;
  return {roundComponent(luma + 1.5748 * red), roundComponent(luma - 0.1873 * blue - 0.4681 * red),
          roundComponent(luma + 1.8556 * blue)};
}

testing::Matcher<Rgb> isNearColor(Rgb expected, int tolerance) {
  const auto isNear = [tolerance](int value) {
    return testing::AllOf(testing::Ge(value - tolerance), testing::Le(value + tolerance));
  };
  return testing::AllOf(testing::Field("red", &Rgb::red, isNear(expected.red)),
                        testing::Field("green", &Rgb::green, isNear(expected.green)),
                        testing::Field("blue", &Rgb::blue, isNear(expected.blue)));
}

}  // namespace takedeck::test
