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
  /** Returns "host:port", or the host alone without a port, with brackets around an IPv6 address.
   */
  std::string formatAuthority() const;
};

/** Throws `invalidDestination` if `text` is too long, or has a NUL, at which FFmpeg would cut it.
 */
void validateText(const std::string& text, const std::string& name, size_t maxByteCount);

/** Throws `invalidDestination` if `url` has no host or a malformed port. */
ServerAddress parseServerAddress(const std::string& url);

}  // namespace takedeck
