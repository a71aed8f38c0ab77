#pragma once

#include <string>

#include "core/Ffmpeg.h"

namespace takedeck::test {

/** Returns a filter graph for a 30 fps clip of up to 400 frames whose luma encodes their index. */
std::string getNumberedClipFilter(int frameCount);

/** Reads the index from the upper half of a YUV picture of such a clip. */
int readFrameIndex(const AVFrame& picture);

}  // namespace takedeck::test
