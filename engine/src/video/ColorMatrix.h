#pragma once

#include <glm/mat4x4.hpp>

#include "core/Ffmpeg.h"

namespace takedeck {

/**
 * Returns the matrix from (R, G, B, A) to (Y, U, V, A). Its offsets are in the alpha column, so it
 * is also correct for premultiplied colours.
 */
glm::mat4 getRgbToYuvMatrix(AVColorSpace colorSpace, AVColorRange colorRange);

}  // namespace takedeck
