#include "source/live/InterfaceAddresses.h"

#include <arpa/inet.h>
#include <ifaddrs.h>
#include <net/if.h>
#include <netinet/in.h>

#include <array>
#include <memory>

namespace takedeck {

std::map<std::string, std::string> listInterfaceAddresses() {
  ifaddrs* firstEntry = nullptr;
  if (getifaddrs(&firstEntry) != 0) {
    return {};
  }
  const std::unique_ptr<ifaddrs, void (*)(ifaddrs*)> entries(firstEntry, &freeifaddrs);

  std::map<std::string, std::string> addresses;
  for (const ifaddrs* entry = entries.get(); entry != nullptr; entry = entry->ifa_next) {
    const bool isIpv4 = entry->ifa_addr != nullptr && entry->ifa_addr->sa_family == AF_INET;
    if (isIpv4 && (entry->ifa_flags & IFF_RUNNING) != 0) {
      std::array<char, INET_ADDRSTRLEN> address{};
      inet_ntop(AF_INET, &reinterpret_cast<const sockaddr_in*>(entry->ifa_addr)->sin_addr,
                address.data(), address.size());
      addresses.emplace(entry->ifa_name, address.data());
    }
  }
  return addresses;
}

}  // namespace takedeck
