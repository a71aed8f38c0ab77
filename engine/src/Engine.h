#pragma once

#include <atomic>
#include <condition_variable>
#include <mutex>
#include <string>
#include <thread>
#include <vector>

#include "EngineContext.h"
#include "source/live/PushedInputs.h"
#include "video/MonitorPresenter.h"

namespace takedeck {

class Pipeline;

/** The engine's public interface. It owns the render thread; any thread may call it. */
class Engine {
 public:
  /** `listener` is called on engine threads and must not block. */
  Engine(EngineOptions options, EventListener listener);
  /** Stops all outputs and completes their files. */
  ~Engine();

  /** Queues a command, which takes effect on the next frame. */
  void sendCommand(std::string commandJson);

  /**
   * For the iOS background, where a GL call terminates the app and the process may be frozen at any
   * time. While suspended, the engine makes no GL call, streams repeat their last picture, and
   * recordings are completed and end as `interrupted`. Returns when the last GL call has finished.
   */
  void setSuspended(bool isSuspended);

  /** Emits an `error` event, for a failure in platform code. */
  void reportError(const std::string& message) { context_.events.emitError(message); }

  MonitorPresenter& getMonitors() { return monitors_; }
  PushedInputs& getPushedInputs() { return *pushedInputs_; }

 private:
  void runRenderLoop();
  void dispatchCommands();
  void applySuspension(Pipeline& pipeline);

  EngineContext context_;
  MonitorPresenter monitors_;
  const std::shared_ptr<PushedInputs> pushedInputs_ = std::make_shared<PushedInputs>();
  std::mutex commandMutex_;
  std::vector<std::string> pendingCommands_;
  std::mutex suspensionMutex_;
  std::condition_variable suspensionCondition_;
  bool isSuspensionRequested_ = false;
  bool isPipelineSuspended_ = false;
  std::atomic<bool> isStopping_ = false;
  std::thread renderThread_;
};

}  // namespace takedeck
