#pragma once

#include "source/ClipAudioReader.h"
#include "source/ClipVideoReader.h"
#include "source/PrefetchQueue.h"

namespace takedeck {

constexpr size_t kVideoReadAheadCount = 6;
/** 2 s of AAC, which the render thread reads at once after a stall of that length. */
constexpr size_t kAudioReadAheadCount = 96;

/** The decoder threads of one open clip. Used by the render thread, destroyed in the background. */
struct ClipDecoders {
  ClipDecoders(const std::string& path, int64_t durationUs,
               ClipVideoReader::EndBehavior endBehavior)
      : video(ClipVideoReader(path, durationUs, endBehavior, signals), kVideoReadAheadCount) {}
  ~ClipDecoders() { signals.isInterrupted = true; }

  ClipVideoReader::Signals signals;
  PrefetchQueue<ClipVideoReader> video;
  std::optional<PrefetchQueue<ClipAudioReader>> audio;
};

}  // namespace takedeck
