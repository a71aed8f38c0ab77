#pragma once

#include <string>

#include "core/Ffmpeg.h"

namespace takedeck {

/** Writes an RGBA picture to `path`, which is replaced atomically. Throws on failure. */
void writeJpeg(const AVFrame& picture, const std::string& path);

}  // namespace takedeck
