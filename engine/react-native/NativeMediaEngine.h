#pragma once

#include <TakedeckSpecsJSI.h>

#include <memory>
#include <string>

#include "Engine.h"

namespace facebook::react {

/** The TurboModule of specs/NativeMediaEngine.ts. Owned by the JavaScript thread. */
class NativeMediaEngine : public NativeMediaEngineCxxSpec<NativeMediaEngine> {
 public:
  /** The platform's module provider supplies `options`. */
  NativeMediaEngine(std::shared_ptr<CallInvoker> jsInvoker, takedeck::EngineOptions options);

  void sendCommand(jsi::Runtime& runtime, std::string commandJson);

  /** For the platform's video views and capture code, which may outlive the module. */
  std::weak_ptr<takedeck::Engine> getEngine() const { return engine_; }

 private:
  std::shared_ptr<takedeck::Engine> engine_;
};

}  // namespace facebook::react
