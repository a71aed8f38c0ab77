#include "CurrentEngine.h"

#include <mutex>

namespace takedeck {

namespace {

std::mutex currentEngineMutex;
std::weak_ptr<Engine> currentEngine;

/** An exception must not cross into Swift or Java, so it becomes an event and a refusal. */
template <typename Push>
bool pushToEngine(Push push) {
  const auto engine = getCurrentEngine();
  try {
    return engine && push(engine->getPushedInputs());
  } catch (const std::exception& error) {
    engine->reportError(std::string("A push failed: ") + error.what());
    return false;
  }
}

}  // namespace

void setCurrentEngine(std::weak_ptr<Engine> engine) {
  const std::lock_guard lock(currentEngineMutex);
  currentEngine = std::move(engine);
}

std::shared_ptr<Engine> getCurrentEngine() {
  const std::lock_guard lock(currentEngineMutex);
  return currentEngine.lock();
}

const std::shared_ptr<MonitorAudioQueue>& getMonitorAudioQueue() {
  static const auto queue = std::make_shared<MonitorAudioQueue>();
  return queue;
}

bool pushPicture(const std::string& sourceId, const PushedPicture& picture) {
  return pushToEngine([&](PushedInputs& inputs) { return inputs.pushPicture(sourceId, picture); });
}

bool pushAudio(const std::string& deviceId, const PushedAudio& audio) {
  return pushToEngine([&](PushedInputs& inputs) { return inputs.pushAudio(deviceId, audio); });
}

}  // namespace takedeck
