#include "concurrency/ThreadedEngine.h"

#include "support/EngineHarness.h"
#include "video/EglContext.h"

namespace takedeck::test {

namespace {

constexpr auto kThreadedEventTimeout = std::chrono::seconds(120);

}  // namespace

ThreadedEngine::ThreadedEngine(std::shared_ptr<Clock> clock)
    : engine_(std::make_unique<Engine>(
          EngineOptions{.clock = std::move(clock),
                        .createGlContext = [] { return std::make_unique<EglContext>(); },
                        .videoEncoderName = "libx264"},
          [this](const std::string& eventJson) {
            const std::lock_guard lock(eventMutex_);
            events_.push_back(Json::parse(eventJson));
            eventCondition_.notify_all();
          })) {
  sendCommand(
      {{"type", "setFormat"}, {"format", {{"width", 160}, {"height", 90}, {"frameRate", 30}}}});
}

void ThreadedEngine::attachMonitor(int monitorId, const std::string& feedId,
                                   std::function<void()> onPresent) {
  getMonitors().attachMonitor(
      monitorId, feedId,
      std::make_shared<OffscreenSurface>(
          Size{64, 36}, [onPresent = std::move(onPresent)](const AVFrame&) { onPresent(); }));
}

std::vector<Json> ThreadedEngine::getEvents() {
  const std::lock_guard lock(eventMutex_);
  return events_;
}

Json ThreadedEngine::waitForEvent(const Json& fields) {
  const auto findEvent = [&] {
    return std::find_if(events_.rbegin(), events_.rend(),
                        [&](const Json& event) { return hasFields(event, fields); });
  };
  std::unique_lock lock(eventMutex_);
  if (!eventCondition_.wait_for(lock, kThreadedEventTimeout,
                                [&] { return findEvent() != events_.rend(); })) {
    throw std::runtime_error("Timeout waiting for " + fields.dump());
  }
  return *findEvent();
}

}  // namespace takedeck::test
