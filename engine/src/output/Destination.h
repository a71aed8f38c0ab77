#pragma once

#include <memory>
#include <string>

#include "EngineContext.h"
#include "core/Ffmpeg.h"

namespace takedeck {

/** Where an output's bytes go. Owned by its output thread. */
class Destination {
 public:
  virtual ~Destination() = default;

  /** Blocks until connected or interrupted. Throws an EngineError that names the cause. */
  virtual FfmpegPtr<AVIOContext> open(const AVIOInterruptCB& interruptCallback) = 0;

  virtual const char* getMuxerName() const = 0;
  virtual FfmpegOptions getMuxerOptions() const = 0;

  /** Returns the protocol's error code for a failed write with FFmpeg's `result`. */
  virtual std::string getWriteErrorCode(int result) const = 0;

  /** Called after each keyframe and after the last byte. */
  virtual void synchronize() {}

  /** A file gets every queued packet before it closes; a stream may be cut off. */
  virtual bool isFile() const = 0;
};

std::unique_ptr<Destination> parseDestination(const Json& json, const EngineOptions& options);

}  // namespace takedeck
