#include "NativeMediaEngine.h"

namespace facebook::react {

NativeMediaEngine::NativeMediaEngine(std::shared_ptr<CallInvoker> jsInvoker,
                                     takedeck::EngineOptions options)
    : NativeMediaEngineCxxSpec(std::move(jsInvoker)),
      // The emitter is thread-safe and delivers each event on the JavaScript thread.
      engine_(std::make_shared<takedeck::Engine>(
          std::move(options), [this](const std::string& eventJson) { emitOnEvent(eventJson); })) {}

void NativeMediaEngine::sendCommand(jsi::Runtime& /*runtime*/, std::string commandJson) {
  engine_->sendCommand(std::move(commandJson));
}

}  // namespace facebook::react
