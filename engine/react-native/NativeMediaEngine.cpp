#include "NativeMediaEngine.h"

#include "CurrentEngine.h"
#include "source/live/InterfaceAddresses.h"

namespace facebook::react {

NativeMediaEngine::NativeMediaEngine(std::shared_ptr<CallInvoker> jsInvoker,
                                     takedeck::EngineOptions options)
    : NativeMediaEngineCxxSpec(std::move(jsInvoker)) {
  options.monitorAudioQueue = takedeck::getMonitorAudioQueue();
  engine_ = std::make_shared<takedeck::Engine>(
      std::move(options), [this, lifetime = lifetime_](const std::string& eventJson) {
        const std::lock_guard lock(lifetime->mutex);
        if (!lifetime->hasEnded) {
          // The emitter is thread-safe and delivers each event on the JavaScript thread.
          emitOnEvent(eventJson);
        }
      });
  takedeck::setCurrentEngine(engine_);
}

NativeMediaEngine::~NativeMediaEngine() {
  const std::lock_guard lock(lifetime_->mutex);
  lifetime_->hasEnded = true;
}

void NativeMediaEngine::sendCommand(jsi::Runtime& /*runtime*/, std::string commandJson) {
  engine_->sendCommand(std::move(commandJson));
}

std::map<std::string, std::string> NativeMediaEngine::getInterfaceAddresses(
    jsi::Runtime& /*runtime*/) {
  return takedeck::listInterfaceAddresses();
}

}  // namespace facebook::react
