#include "support/NumberedClip.h"

#include <cmath>

namespace takedeck::test {

// The left and right halves hold the two base-20 digits of the index, as luma 30 + 10 * digit.

std::string getNumberedClipFilter(int frameCount) {
  return "color=black:64x36:r=30,trim=end_frame=" + std::to_string(frameCount) +
         ",geq=lum='30+10*if(lt(X,32),trunc(N/20),mod(N,20))':cb=128:cr=128";
}

int readFrameIndex(const AVFrame& picture) {
  const uint8_t* row = picture.data[0] + picture.height / 4 * picture.linesize[0];
  const auto readDigit = [&](int x) { return static_cast<int>(std::lround((row[x] - 30) / 10.0)); };
  return readDigit(picture.width / 4) * 20 + readDigit(picture.width * 3 / 4);
}

}  // namespace takedeck::test
