#include "output/ServerAddress.h"

#include <netdb.h>
#include <sys/socket.h>

#include <algorithm>
#include <array>
#include <cctype>
#include <string_view>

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

/** Returns the text between the scheme or the credentials and the path. */
std::string_view findAuthority(std::string_view url) {
  const size_t schemeEnd = url.find("://");
  if (schemeEnd == std::string_view::npos) {
    return {};
  }
  auto authority = url.substr(schemeEnd + 3);
  authority = authority.substr(0, authority.find_first_of("/?#"));
  const size_t credentialsEnd = authority.rfind('@');
  return credentialsEnd == std::string_view::npos ? authority
                                                  : authority.substr(credentialsEnd + 1);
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
  const std::string urlHost = isIpv6 ? "[" + host + "]" : host;
  return port < 0 ? urlHost : urlHost + ":" + std::to_string(port);
}

void validateText(const std::string& text, const std::string& name, size_t maxByteCount) {
  if (text.size() > maxByteCount || text.find('\0') != std::string::npos) {
    throw EngineError("invalidDestination", name + " must have at most " +
                                                std::to_string(maxByteCount) + " bytes and no NUL");
  }
}

ServerAddress parseServerAddress(const std::string& url) {
  validateText(url, "url", kMaxUrlLength);
  std::array<char, kMaxUrlLength + 1> scheme{};
  std::array<char, kMaxUrlLength + 1> credentials{};
  std::array<char, kMaxUrlLength + 1> host{};
  std::array<char, kMaxUrlLength + 1> path{};
  int port = -1;
  av_url_split(scheme.data(), scheme.size(), credentials.data(), credentials.size(), host.data(),
               host.size(), &port, path.data(), path.size(), url.c_str());
  ServerAddress address{scheme.data(), host.data(), port, path.data(), credentials[0] != '\0'};
  // FFmpeg ignores text after the digits of a port, and lets a large number overflow.
  if (address.host.empty() || port == 0 || port > kMaxPort ||
      findAuthority(url) != address.formatAuthority()) {
    throw EngineError("invalidDestination", "url needs a host and a port between 1 and 65535");
  }
  std::ranges::transform(address.scheme, address.scheme.begin(),
                         [](unsigned char character) { return std::tolower(character); });
  return address;
}

}  // namespace takedeck
