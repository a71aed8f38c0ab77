#pragma once

#include <memory>
#include <string>

#include "Engine.h"

namespace takedeck {

/** Shows a feed of the current engine on a surface while it exists. Owned by the UI thread. */
class MonitorAttachment {
 public:
  /** Shows nothing if there is no engine. The monitor thread uses and releases `surface`. */
  MonitorAttachment(std::string feedId, std::shared_ptr<MonitorSurface> surface);
  MonitorAttachment(const MonitorAttachment&) = delete;
  MonitorAttachment& operator=(const MonitorAttachment&) = delete;
  /** Returns when the monitor thread has released the surface, so its window may be destroyed. */
  ~MonitorAttachment();

 private:
  std::weak_ptr<Engine> engine_;
  int monitorId_;
};

}  // namespace takedeck
