#pragma once

#include <functional>
#include <memory>
#include <string>

#include "audio/MonitorAudioQueue.h"
#include "core/Clock.h"
#include "core/TaskQueue.h"
#include "protocol/CommandRouter.h"
#include "protocol/EventSink.h"
#include "video/GlContext.h"

namespace takedeck {

/** What differs between iOS, Android and Linux. */
struct EngineOptions {
  std::shared_ptr<Clock> clock;
  /** Creates a context that is current on the calling thread. */
  std::function<std::unique_ptr<GlContext>()> createGlContext;
  /** The name of libavcodec's H.264 encoder. */
  std::string videoEncoderName;
  /** PEM bundle of trusted certificate authorities for RTMPS. */
  std::string caFilePath;
  /** The platform's audio callback reads the monitor bus from it. May be null. */
  std::shared_ptr<MonitorAudioQueue> monitorAudioQueue;
};

/** What all subsystems share. It outlives them, and its members name their own threads. */
struct EngineContext {
  EngineContext(EngineOptions engineOptions, EventListener listener)
      : options(std::move(engineOptions)), events(std::move(listener)), commands(events) {}

  const EngineOptions options;
  EventSink events;
  CommandRouter commands;
  /** For file access and destructors that must not block the render thread. */
  TaskQueue backgroundTasks;
};

}  // namespace takedeck
