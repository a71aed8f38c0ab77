#pragma once

#include <ifaddrs.h>
#include <net/if.h>

#include "ndi/NdiTest.h"

namespace takedeck::test {

/** Throws unless loopback is the only interface that is up, as under run-isolated. */
inline std::shared_ptr<NdiRuntime> createIsolatedRuntime() {
  ifaddrs* interfaces = nullptr;
  bool isIsolated = getifaddrs(&interfaces) == 0;
  for (const auto* entry = interfaces; entry != nullptr; entry = entry->ifa_next) {
    isIsolated = isIsolated && (entry->ifa_flags & (IFF_UP | IFF_LOOPBACK)) != IFF_UP;
  }
  freeifaddrs(interfaces);
  if (!isIsolated) {
    throw std::runtime_error("NDI tests must run under engine/tests/ndi/sdk/run-isolated");
  }
  return createNdiRuntime();
}

/** An engine with the real NDI runtime. */
class NdiSdkTest : public NdiTest {
 protected:
  NdiSdkTest() : NdiTest(createIsolatedRuntime()) {}
};

}  // namespace takedeck::test
