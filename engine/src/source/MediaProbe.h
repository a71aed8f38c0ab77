#pragma once

#include <string>

#include "EngineContext.h"
#include "core/VideoFrame.h"

namespace takedeck {

enum class MediaKind { Image, Clip };

struct MediaInfo {
  Size displaySize;
  double frameRate = 0;
  int64_t durationUs = 0;
  bool hasAudio = false;
  bool hasAlpha = false;
  VideoFramePtr firstFrame;
};

void to_json(Json& json, const MediaInfo& info);

/** Decodes the file's first picture. Blocks, and throws an EngineError that names the cause. */
MediaInfo probeMedia(const std::string& path, MediaKind kind);

/** Handles `probeMedia` in the background and answers with `mediaProbed`. */
void startMediaProbe(EngineContext& context, const Json& command);

}  // namespace takedeck
