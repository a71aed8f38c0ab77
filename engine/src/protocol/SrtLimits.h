#pragma once

#include <string>

// The limits that SRT listeners and callers share.
namespace takedeck {

constexpr int kMinSrtLatencyMs = 20;
constexpr int kMaxSrtLatencyMs = 8'000;

/** libsrt takes 10 to 79 bytes. */
inline bool isValidSrtPassphrase(const std::string& passphrase) {
  return passphrase.size() >= 10 && passphrase.size() <= 79;
}

}  // namespace takedeck
