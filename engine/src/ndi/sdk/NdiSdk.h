#pragma once

// The files of this directory are the only ones that call the SDK. Without it they are empty,
// except for a createNdiRuntime that returns null.
#ifdef TAKEDECK_HAS_NDI

// Older SDK headers use NULL without including it.
#include <cstddef>
#include <stdexcept>
#include <type_traits>

#ifdef TAKEDECK_HAS_ADVANCED_NDI
#include <Processing.NDI.Advanced.h>
#else
#include <Processing.NDI.Lib.h>
#endif

#include "ndi/NdiRuntime.h"

namespace takedeck {

#ifdef TAKEDECK_HAS_ADVANCED_NDI
/** Licenses compressed sending and receiving. */
constexpr const char* kVendorConfigJson = R"({"ndi":{"vendor":{"name":")" TAKEDECK_NDI_VENDOR_NAME
                                          R"(","id":")" TAKEDECK_NDI_VENDOR_ID R"("}}})";
#endif

template <typename Instance>
using NdiHandle = std::shared_ptr<std::remove_pointer_t<Instance>>;

/** Takes ownership of `instance`, and throws if `operation` has returned none. */
template <typename Instance>
NdiHandle<Instance> ownInstance(Instance instance, void (*destroy)(Instance),
                                const char* operation) {
  if (instance == nullptr) {
    throw std::runtime_error(std::string(operation) + " failed");
  }
  return {instance, destroy};
}

std::unique_ptr<NdiReceiver> createSdkReceiver(const std::string& senderName, NdiMode mode,
                                               NdiBandwidth bandwidth);
std::unique_ptr<NdiSender> createSdkSender(const std::string& name);

}  // namespace takedeck

#endif
