#include "MonitorAttachment.h"

#include <atomic>

#include "CurrentEngine.h"

namespace takedeck {

namespace {

std::atomic<int> nextMonitorId = 1;

}  // namespace

MonitorAttachment::MonitorAttachment(std::string feedId, std::shared_ptr<MonitorSurface> surface)
    : engine_(getCurrentEngine()), monitorId_(nextMonitorId++) {
  if (const auto engine = engine_.lock()) {
    engine->getMonitors().attachMonitor(monitorId_, std::move(feedId), std::move(surface));
  }
}

MonitorAttachment::~MonitorAttachment() {
  if (const auto engine = engine_.lock()) {
    engine->getMonitors().detachMonitor(monitorId_);
    engine->getMonitors().waitForEarlierCalls();
  }
}

}  // namespace takedeck
