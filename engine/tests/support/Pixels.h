#pragma once

#include <gmock/gmock.h>

#include <ostream>

#include "core/Ffmpeg.h"

namespace takedeck::test {

struct Rgb {
  int red = 0;
  int green = 0;
  int blue = 0;
};

constexpr Rgb kBlack{0, 0, 0};
constexpr Rgb kWhite{255, 255, 255};
constexpr Rgb kRed{255, 0, 0};
constexpr Rgb kGreen{0, 255, 0};
constexpr Rgb kBlue{0, 0, 255};

std::ostream& operator<<(std::ostream& stream, const Rgb& color);

/** Reads an RGBA picture, or a BT.709 NV12 or YUV420P one, at fractions of its size. */
Rgb readColor(const AVFrame& picture, double x, double y);

testing::Matcher<Rgb> isNearColor(Rgb expected, int tolerance = 3);

}  // namespace takedeck::test
