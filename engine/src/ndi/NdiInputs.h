#pragma once

#include "ndi/NdiDiscovery.h"
#include "source/SourceRegistry.h"

namespace takedeck {

/** Handles the source kind `ndi`, discovery, PTZ and capabilities. Owned by the render thread. */
class NdiInputs {
 public:
  /** `runtime` is null where NDI is unavailable. */
  NdiInputs(EngineContext& context, SourceRegistry& sources, std::shared_ptr<NdiRuntime> runtime);

 private:
  void reportCapabilities();
  void setDiscovery(bool isActive);
  void controlPtz(const Json& command);

  EngineContext& context_;
  SourceRegistry& sources_;
  const std::shared_ptr<NdiRuntime> runtime_;
  std::shared_ptr<NdiDiscovery> discovery_;
};

}  // namespace takedeck
