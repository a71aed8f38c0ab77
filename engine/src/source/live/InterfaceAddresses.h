#pragma once

#include <map>
#include <string>

namespace takedeck {

/**
 * Returns the first IPv4 address of each running network interface, by interface name. The map is
 * empty if the system cannot list them. Any thread may call it.
 */
std::map<std::string, std::string> listInterfaceAddresses();

}  // namespace takedeck
