#pragma once

#include <atomic>
#include <mutex>
#include <string>
#include <thread>
#include <vector>

#include "EngineContext.h"
#include "video/MonitorPresenter.h"

namespace takedeck {

/** The engine's public interface. It owns the render thread; any thread may call it. */
class Engine {
 public:
  /** `listener` is called on engine threads and must not block. */
  Engine(EngineOptions options, EventListener listener);
  /** Stops all outputs and completes their files. */
  ~Engine();

  /** Queues a command, which takes effect on the next frame. */
  void sendCommand(std::string commandJson);

  MonitorPresenter& getMonitors() { return monitors_; }

 private:
  void runRenderLoop();
  void dispatchCommands();

  EngineContext context_;
  MonitorPresenter monitors_;
  std::mutex commandMutex_;
  std::vector<std::string> pendingCommands_;
  std::atomic<bool> isStopping_ = false;
  std::thread renderThread_;
};

}  // namespace takedeck
