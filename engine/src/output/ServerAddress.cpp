#include "output/ServerAddress.h"

#include <netdb.h>
#include <sys/socket.h>

#include <algorithm>
#include <array>
#include <cctype>

#include "core/EngineError.h"
#include "core/Ffmpeg.h"

namespace takedeck {

namespace {

constexpr int kMaxPort = 65'535;
/** The size of the buffers in which FFmpeg's protocols keep the parts of a URL. */
constexpr size_t kMaxUrlLength = 1023;

bool resolveHost(const std::string& host, int flags) {
  addrinfo hints{};
  hints.ai_flags = flags;
  addrinfo* addresses = nullptr;
  if (getaddrinfo(host.c_str(), nullptr, &hints, &addresses) != 0) {
    return false;
  }
  freeaddrinfo(addresses);
  return true;
}

}  // namespace

bool ServerAddress::isIpAddress() const {
  return resolveHost(host, AI_NUMERICHOST);
}

bool ServerAddress::isResolvable() const {
  return resolveHost(host, 0);
}

std::string ServerAddress::formatAuthority() const {
  const bool isIpv6 = host.find(':') != std::string::npos;
  return (isIpv6 ? "[" + host + "]" : host) + ":" + std::to_string(port);
}

ServerAddress parseServerAddress(const std::string& url) {
  std::array<char, kMaxUrlLength + 1> scheme{};
  std::array<char, kMaxUrlLength + 1> credentials{};
  std::array<char, kMaxUrlLength + 1> host{};
  std::array<char, kMaxUrlLength + 1> path{};
  int port = -1;
  av_url_split(scheme.data(), scheme.size(), credentials.data(), credentials.size(), host.data(),
               host.size(), &port, path.data(), path.size(), url.c_str());
  ServerAddress address{scheme.data(), host.data(), port, path.data(), credentials[0] != '\0'};
  if (url.size() > kMaxUrlLength || address.host.empty() || port == 0 || port > kMaxPort) {
    throw EngineError("invalidDestination", "url needs a host and a port between 1 and 65535");
  }
  std::ranges::transform(address.scheme, address.scheme.begin(),
                         [](unsigned char character) { return std::tolower(character); });
  return address;
}

}  // namespace takedeck
