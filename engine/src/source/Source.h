#pragma once

#include <span>
#include <string>

#include "EngineContext.h"
#include "core/Format.h"
#include "core/VideoFrame.h"

namespace takedeck {

/** A producer of pictures and sound. Used by the render thread, destroyed in the background. */
class Source {
 public:
  Source(EngineContext& context, std::string id) : context_(context), id_(std::move(id)) {}
  virtual ~Source() = default;

  /** Moves to the frame period `tick`. In real time it never blocks. */
  virtual void advance(const FrameTick& tick) = 0;

  /** Returns null while there is no picture. */
  virtual VideoFramePtr getFrame() const = 0;

  /** Returns the period's samples, or an empty span for silence. */
  virtual std::span<const float> getAudio() const { return {}; }

  /** Applies a changed descriptor, or returns false if the source must be opened again. */
  virtual bool updateDescriptor(const Json& /*descriptor*/) { return false; }

 protected:
  EngineContext& getContext() const { return context_; }
  bool isSimulatedTime() const { return context_.options.clock->isSimulated(); }

  void emitEvent(const char* type, Json fields) const {
    fields["sourceId"] = id_;
    context_.events.emit(type, std::move(fields));
  }
  void emitReady(const Json& info) const {
    emitEvent("sourceStatus", {{"status", "ready"}, {"info", info}});
  }
  void emitFailure(const std::string& errorCode) const {
    emitEvent("sourceStatus", {{"status", "error"}, {"errorCode", errorCode}});
  }

 private:
  EngineContext& context_;
  std::string id_;
};

}  // namespace takedeck
