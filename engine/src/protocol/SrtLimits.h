#pragma once

#include <string>

// The limits that SRT listeners and callers share.
namespace takedeck {

constexpr int kMinSrtLatencyMs = 20;
constexpr int kMaxSrtLatencyMs = 8'000;

/** libsrt takes 10 to 79 bytes, and FFmpeg would cut them at a NUL. */
inline bool isValidSrtPassphrase(const std::string& passphrase) {
  return passphrase.size() >= 10 && passphrase.size() <= 79 &&
         passphrase.find('\0') == std::string::npos;
}

}  // namespace takedeck
