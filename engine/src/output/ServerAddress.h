#pragma once

#include <string>

namespace takedeck {

/** The parts of a stream URL. */
struct ServerAddress {
  /** Lower case. */
  std::string scheme;
  /** An IPv6 address has no brackets. */
  std::string host;
  /** Negative if the URL has none. */
  int port = -1;
  /** With its leading slash and its query. */
  std::string path;
  /** Whether a user name or password precedes the host. */
  bool hasCredentials = false;

  bool isIpAddress() const;
  /** Blocks on the system's resolver. */
  bool isResolvable() const;
  /** Returns "host:port", with brackets around an IPv6 address. */
  std::string formatAuthority() const;
};

/** Throws `invalidDestination` if `url` has no host or its port is out of range. */
ServerAddress parseServerAddress(const std::string& url);

}  // namespace takedeck
