#pragma once

#include <TakedeckSpecsJSI.h>

#include <map>
#include <memory>
#include <mutex>
#include <string>

#include "Engine.h"

namespace facebook::react {

/** The TurboModule of specs/NativeMediaEngine.ts. Owned by the JavaScript thread. */
class NativeMediaEngine : public NativeMediaEngineCxxSpec<NativeMediaEngine> {
 public:
  /** The platform's module provider supplies `options`, except for `monitorAudioQueue`. */
  NativeMediaEngine(std::shared_ptr<CallInvoker> jsInvoker, takedeck::EngineOptions options);
  ~NativeMediaEngine() override;

  void sendCommand(jsi::Runtime& runtime, std::string commandJson);
  std::map<std::string, std::string> getInterfaceAddresses(jsi::Runtime& runtime);

 private:
  /** A push in progress keeps the engine, and so its listener, alive longer than this module. */
  struct Lifetime {
    std::mutex mutex;
    bool hasEnded = false;
  };

  const std::shared_ptr<Lifetime> lifetime_ = std::make_shared<Lifetime>();
  std::shared_ptr<takedeck::Engine> engine_;
};

}  // namespace facebook::react
