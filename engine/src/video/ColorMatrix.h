#pragma once

#include <glm/mat4x4.hpp>

#include "core/Ffmpeg.h"

namespace takedeck {

/**
 * Returns the matrix from (R, G, B, A) to (Y, U, V, A). Its offsets are in the alpha column, so it
 * is also correct for premultiplied colours.
 */
glm::mat4 getRgbToYuvMatrix(AVColorSpace colorSpace, AVColorRange colorRange);

/**
 * Returns the matrix from premultiplied RGBA to the values of a target plane with `componentCount`
 * colour components: BT.709 limited-range Y for 1, its UV for 2, and RGB for 3.
 */
glm::mat4 getRgbToPlaneMatrix(int componentCount);

}  // namespace takedeck
