#include <gmock/gmock.h>

#include "source/live/InterleaveChroma.h"

namespace takedeck {

namespace {

using testing::ElementsAre;
using testing::IsEmpty;

TEST(InterleaveChromaTest, InterleavesPlanarChromaWithoutItsPadding) {
  const std::vector<uint8_t> blueBytes{1, 2, 0, 3, 4};
  const std::vector<uint8_t> redBytes{11, 12, 0, 13, 14};
  EXPECT_THAT(interleaveChroma({blueBytes, redBytes, {2, 2}, /*rowStride=*/3, /*pixelStride=*/1}),
              ElementsAre(1, 11, 2, 12, 3, 13, 4, 14));
}

TEST(InterleaveChromaTest, SwapsTheOverlappingPlanesOfNv21) {
  const std::vector<uint8_t> bytes{11, 1, 12, 2};
  const std::span<const uint8_t> plane(bytes);
  EXPECT_THAT(
      interleaveChroma({plane.last(3), plane.first(3), {2, 1}, /*rowStride=*/4, /*pixelStride=*/2}),
      ElementsAre(1, 11, 2, 12));
}

TEST(InterleaveChromaTest, ReturnsNothingForAShortPlane) {
  const std::vector<uint8_t> bytes{1, 2, 3};
  EXPECT_THAT(interleaveChroma({bytes, bytes, {2, 2}, /*rowStride=*/2, /*pixelStride=*/1}),
              IsEmpty());
}

}  // namespace

}  // namespace takedeck
