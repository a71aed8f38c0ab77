#pragma once

#include <cstdint>
#include <memory>
#include <span>
#include <string>

namespace takedeck {

struct SrtListenerSettings {
  std::string bindAddress;
  int port = 0;
  std::string passphrase;
  int latencyMs = 0;
};

struct LinkStats {
  double bitrateKbps = 0;
  double roundTripMs = 0;
  double lossPercent = 0;
  int droppedPacketCount = 0;
};

/** A listening or a connected libsrt socket. Owned by one thread. */
class SrtSocket {
 public:
  /** Throws `listenFailed`. */
  static std::unique_ptr<SrtSocket> openListener(const SrtListenerSettings& settings);

  explicit SrtSocket(int32_t handle);
  SrtSocket(const SrtSocket&) = delete;
  SrtSocket& operator=(const SrtSocket&) = delete;
  ~SrtSocket();

  int getPort() const;
  /** Returns null unless a caller with the right passphrase is waiting. */
  std::unique_ptr<SrtSocket> acceptCaller();
  /** Returns early when a caller or a message is waiting, or the connection breaks. */
  void waitUntilReadable(int timeoutMs);
  /** Returns the size of the next message, 0 if none is due, or -1 if the connection is closed. */
  int receiveMessage(std::span<uint8_t> buffer);
  /** Returns the statistics since the previous call. */
  LinkStats takeStats();

 private:
  int32_t handle_;
  int pollHandle_;
};

}  // namespace takedeck
