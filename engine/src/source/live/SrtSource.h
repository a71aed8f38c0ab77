#pragma once

#include <atomic>
#include <thread>

#include "source/live/LiveSource.h"
#include "source/live/SrtSocket.h"

namespace takedeck {

/**
 * Listens for one SRT caller at a time. Owned by the render thread; its own receiver thread uses
 * the sockets and decodes.
 */
class SrtSource final : public LiveSource {
 public:
  SrtSource(EngineContext& context, const Json& descriptor);
  ~SrtSource() override;

  void advance(const FrameTick& tick) override;

 private:
  std::optional<std::string> getErrorCode() const override;

  void runReceiver();
  void openListener();
  void receiveStream();
  /** Waits for a message. Returns -1 when the connection has ended or must give way. */
  int readMessage(SrtSocket& connection, std::span<uint8_t> bytes);
  void reportStats(SrtSocket& connection);
  bool hasBeenSuspended() const;
  void sleepFor(int64_t durationUs) const;

  SrtListenerSettings settings_;
  std::atomic<bool> isStopping_ = false;
  std::atomic<int> listenFailureCount_ = 0;
  std::atomic<bool> cannotDecode_ = false;

  // Only the receiver thread uses these. Sockets run in real time, whatever the engine's clock.
  SteadyClock clock_;
  std::unique_ptr<SrtSocket> listener_;
  std::unique_ptr<SrtSocket> nextCaller_;
  int64_t heartbeatTimeUs_ = 0;
  int64_t statsTimeUs_ = 0;
  std::thread thread_;
};

}  // namespace takedeck
