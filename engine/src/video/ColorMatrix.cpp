#include "video/ColorMatrix.h"

#include <glm/glm.hpp>

namespace takedeck {

namespace {

const glm::mat4 kSelectLuma(glm::vec4(1, 0, 0, 0), glm::vec4(0), glm::vec4(0),
                            glm::vec4(0, 0, 0, 1));
/** Moves U and V into the two components that the chroma plane stores. */
const glm::mat4 kSelectChroma(glm::vec4(0), glm::vec4(1, 0, 0, 0), glm::vec4(0, 1, 0, 0),
                              glm::vec4(0, 0, 0, 1));

glm::vec3 getLumaWeights(AVColorSpace colorSpace) {
  switch (colorSpace) {
    case AVCOL_SPC_BT470BG:
    case AVCOL_SPC_SMPTE170M:
      return {0.299F, 0.587F, 0.114F};
    case AVCOL_SPC_BT2020_NCL:
      return {0.2627F, 0.678F, 0.0593F};
    default:
      return {0.2126F, 0.7152F, 0.0722F};
  }
}

}  // namespace

glm::mat4 getRgbToYuvMatrix(AVColorSpace colorSpace, AVColorRange colorRange) {
  const bool isFull = colorRange == AVCOL_RANGE_JPEG;
  const float lumaScale = isFull ? 1.0F : 219.0F / 255;
  const float chromaScale = isFull ? 1.0F : 224.0F / 255;
  const glm::vec3 luma = getLumaWeights(colorSpace);
  const glm::vec3 blueDifference = (glm::vec3(0, 0, 1) - luma) / (2 * (1 - luma.b));
  const glm::vec3 redDifference = (glm::vec3(1, 0, 0) - luma) / (2 * (1 - luma.r));
  return glm::transpose(glm::mat4(glm::vec4(luma * lumaScale, isFull ? 0.0F : 16.0F / 255),
                                  glm::vec4(blueDifference * chromaScale, 128.0F / 255),
                                  glm::vec4(redDifference * chromaScale, 128.0F / 255),
                                  glm::vec4(0, 0, 0, 1)));
}

glm::mat4 getRgbToPlaneMatrix(int componentCount) {
  if (componentCount == 3) {
    return glm::mat4(1.0F);
  }
  return (componentCount == 1 ? kSelectLuma : kSelectChroma) *
         getRgbToYuvMatrix(AVCOL_SPC_BT709, AVCOL_RANGE_MPEG);
}

}  // namespace takedeck
