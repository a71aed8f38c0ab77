#pragma once

#include <string>

#include "core/Ffmpeg.h"

namespace takedeck {

/** Opens a local media file. Throws an EngineError that names the cause. */
DemuxerPtr openMediaFile(const std::string& path);

}  // namespace takedeck
