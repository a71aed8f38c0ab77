#pragma once

#include <condition_variable>

#include "Engine.h"

namespace takedeck::test {

/** Runs an engine on its own threads at 160x90 and 30 fps, and keeps its events. */
class ThreadedEngine {
 public:
  explicit ThreadedEngine(std::shared_ptr<Clock> clock = std::make_shared<SteadyClock>());

  void sendCommand(const Json& command) { engine_->sendCommand(command.dump()); }
  /** `onPresent` is called on the monitor thread. */
  void attachMonitor(
      int monitorId, const std::string& feedId, std::function<void()> onPresent = [] {});
  MonitorPresenter& getMonitors() { return engine_->getMonitors(); }
  PushedInputs& getPushedInputs() { return engine_->getPushedInputs(); }

  /** Completes the outputs. Only the events may be used afterwards. */
  void stop() { engine_.reset(); }

  std::vector<Json> getEvents();
  /** Returns the latest event that has all of `fields`, once there is one. Throws after a timeout.
   */
  Json waitForEvent(const Json& fields);
  void waitForOutputStatus(const std::string& runId, const std::string& status) {
    waitForEvent({{"type", "outputStatus"}, {"runId", runId}, {"status", status}});
  }

 private:
  std::mutex eventMutex_;
  std::condition_variable eventCondition_;
  std::vector<Json> events_;
  std::unique_ptr<Engine> engine_;
};

}  // namespace takedeck::test
