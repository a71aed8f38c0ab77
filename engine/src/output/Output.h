#pragma once

#include <atomic>
#include <thread>

#include "output/Destination.h"
#include "output/PacketQueue.h"

namespace takedeck {

/** One connection attempt or one file. It writes on its own thread, so a stall affects no other. */
class Output final : public PacketSink {
 public:
  Output(EventSink& events, std::string runId, std::unique_ptr<Destination> destination);
  ~Output() override;

  void beginStream(const StreamParameters& parameters) override { parameters_ = parameters; }
  void pushPacket(const EncodedPacket& packet) override { queue_.push(packet); }
  void endStream() override;
  void failStream(const std::string& errorCode) override;

  /** Whether the last status has been reported. Any thread may ask. */
  bool isFinished() const { return isFinished_; }

 private:
  void runOutput();
  void writePackets();
  bool isInterrupted() const;
  void emitStatus(Json fields);

  EventSink& events_;
  const std::string runId_;
  std::unique_ptr<Destination> destination_;
  PacketQueue queue_;
  /** The encoder thread writes these before the packet or the close that publishes them. */
  StreamParameters parameters_;
  std::optional<std::string> encoderErrorCode_;
  /** Real time, because network calls block in real time. */
  SteadyClock clock_;
  std::atomic<int64_t> interruptTimeUs_ = INT64_MAX;
  std::atomic<bool> isFinished_ = false;
  std::thread thread_;
};

}  // namespace takedeck
