#pragma once

#include <memory>
#include <string>

#include "EngineContext.h"
#include "core/Ffmpeg.h"

namespace takedeck {

/** Where an output's bytes go. Owned by its output thread; any thread may call a const method. */
class Destination {
 public:
  virtual ~Destination() = default;

  /** Blocks until connected or interrupted. Throws an EngineError that names the cause. */
  virtual FfmpegPtr<AVIOContext> open(const AVIOInterruptCB& interruptCallback) = 0;

  virtual const char* getMuxerName() const = 0;
  virtual FfmpegOptions getMuxerOptions() const = 0;

  /** Whether packets are sorted by timestamp, which delays each by up to two audio frames. */
  virtual bool isInterleaved() const { return true; }

  /** How much media the receiver must take before the output counts as live. */
  virtual int64_t getConfirmationDurationUs() const { return 0; }

  /** Returns the protocol's error code for a failed write with FFmpeg's `result`. */
  virtual std::string getWriteErrorCode(int /*result*/) const { return "connectionLost"; }

  /** Called after each keyframe. Throws an EngineError. */
  virtual void synchronize() {}

  /** Called last, also after a failure. `validByteCount` is 0 if no media was written. */
  virtual void finalize(int64_t /*validByteCount*/) noexcept {}

  /** A file gets every frame from the start command to the stop command; a stream may be cut. */
  virtual bool isFile() const { return false; }
};

/** `bitrateKbps` is the sum of video and audio, and sizes the send buffer of a stream. */
std::unique_ptr<Destination> parseDestination(const Json& json, int bitrateKbps,
                                              const EngineOptions& options);

}  // namespace takedeck
