#include "Engine.h"

#include "Pipeline.h"

namespace takedeck {

namespace {

constexpr int64_t kNanosecondsPerMicrosecond = 1000;
/** Up to this delay every frame is still rendered; beyond it, pictures repeat. */
constexpr int64_t kLateThresholdUs = 100'000;
/** A longer delay means that the process was suspended. The missed frames are skipped. */
constexpr int64_t kSuspensionThresholdUs = 5'000'000;
/** For a render thread that has stopped. iOS allows five seconds to enter the background. */
constexpr auto kSuspendTimeout = std::chrono::seconds(4);

}  // namespace

Engine::Engine(EngineOptions options, EventListener listener)
    : context_(std::move(options), std::move(listener)), monitors_(context_) {
  // FFmpeg's log lines contain stream keys. Failures are reported as events instead.
  av_log_set_level(AV_LOG_QUIET);
  renderThread_ = std::thread([this] {
    try {
      runRenderLoop();
    } catch (const std::exception& error) {
      context_.events.emitError(std::string("The render thread stopped: ") + error.what());
    }
  });
}

Engine::~Engine() {
  isStopping_ = true;
  renderThread_.join();
}

void Engine::sendCommand(std::string commandJson) {
  const std::lock_guard lock(commandMutex_);
  pendingCommands_.push_back(std::move(commandJson));
}

void Engine::setSuspended(bool isSuspended) {
  monitors_.setSuspended(isSuspended);
  std::unique_lock lock(suspensionMutex_);
  isSuspensionRequested_ = isSuspended;
  if (isSuspended) {
    suspensionCondition_.wait_for(lock, kSuspendTimeout, [this] { return isPipelineSuspended_; });
    lock.unlock();
    monitors_.waitForEarlierCalls();
  }
}

void Engine::applySuspension(Pipeline& pipeline) {
  const std::lock_guard lock(suspensionMutex_);
  pipeline.setSuspended(isSuspensionRequested_);
  isPipelineSuspended_ = isSuspensionRequested_;
  suspensionCondition_.notify_all();
}

void Engine::dispatchCommands() {
  std::vector<std::string> commands;
  {
    const std::lock_guard lock(commandMutex_);
    commands.swap(pendingCommands_);
  }
  for (const auto& command : commands) {
    context_.commands.dispatch(command);
  }
}

void Engine::runRenderLoop() {
  Pipeline pipeline(context_, monitors_, pushedInputs_, createNdiRuntime());
  Clock& clock = *context_.options.clock;
  int64_t dueTimeNs = clock.getTimeUs() * kNanosecondsPerMicrosecond;

  while (!isStopping_) {
    const int64_t dueTimeUs = dueTimeNs / kNanosecondsPerMicrosecond;
    clock.sleepUntil(dueTimeUs);
    const int64_t delayUs = clock.getTimeUs() - dueTimeUs;
    if (delayUs > kSuspensionThresholdUs) {
      dueTimeNs += delayUs * kNanosecondsPerMicrosecond;
      continue;
    }
    dispatchCommands();
    applySuspension(pipeline);
    try {
      pipeline.processFrame(dueTimeUs, delayUs > kLateThresholdUs);
    } catch (const std::exception& error) {
      context_.events.emitError(std::string("A frame failed: ") + error.what());
    }
    dueTimeNs += pipeline.getFrameDurationNs();
  }
  dispatchCommands();
}

}  // namespace takedeck
