#pragma once

#include <atomic>
#include <mutex>
#include <thread>

#include "output/Destination.h"
#include "output/PacketQueue.h"

namespace takedeck {

/**
 * One connection attempt or one file. It writes on its own thread, so a stall affects no other.
 * Encoder threads call it as a sink, and the render thread calls the rest.
 */
class Output final : public PacketSink {
 public:
  Output(EventSink& events, std::string runId, std::unique_ptr<Destination> destination,
         int bitrateKbps);
  ~Output() override;

  void beginStream(const StreamParameters& parameters) override { parameters_ = parameters; }
  void pushPacket(const EncodedPacket& packet) override;
  void endStream() override { queue_.close(); }
  void failStream(const std::string& errorCode) override { queue_.close(errorCode); }

  /** A file takes packets at once. A stream takes none while it connects, so it has no backlog. */
  bool isReadyForPackets() const { return destination_->isFile() || isOpen_; }

  bool isFile() const { return destination_->isFile(); }
  /** Makes a clean end count as the failure `interrupted`, since nobody asked for it. */
  void markInterrupted() { isInterrupted_ = true; }

  /** Limits the time that a stream has left to send. The caller must also end the stream. */
  void requestStop();

  /** Call once a frame. Reports statistics, and a stop that a blocked thread cannot report. */
  void reportProgress(int64_t sampleIndex);

  /**
   * Call once a frame in real time. After 10 s of frames without a packet it ends the stream with
   * `encoderFailed`, which an encoder that hangs inside a driver cannot do itself.
   */
  void checkEncoderTimeout(const FrameTick& tick);

  /** Whether the last status has been reported. */
  bool hasEnded() const;
  /** Whether the destructor would return at once. */
  bool isThreadFinished() const { return isThreadFinished_; }

 private:
  enum class Status { Starting, Live, Ended };

  void runOutput();
  void writePackets(AVIOContext& connection);
  void setTimeout(int64_t timeoutUs);
  bool isTimedOut() const { return clock_.getTimeUs() > operationDeadlineUs_; }
  bool isStopOverdue() const { return clock_.getTimeUs() > stopDeadlineUs_; }
  std::string getFailureCode(const std::exception& error) const;
  void reportStatus(Status status, Json fields);
  void reportStats(int64_t sampleIndex);

  EventSink& events_;
  const std::string runId_;
  const std::unique_ptr<Destination> destination_;
  PacketQueue queue_;
  /** Written before the first packet is queued, and read after it. */
  StreamParameters parameters_;

  /** Real time, because network calls block in real time. */
  SteadyClock clock_;
  std::atomic<int64_t> operationDeadlineUs_ = INT64_MAX;
  std::atomic<int64_t> stopDeadlineUs_ = INT64_MAX;

  /** Held while an event is emitted, so that none follows the last status. */
  mutable std::mutex statusMutex_;
  Status status_ = Status::Starting;
  std::atomic<int64_t> byteCount_ = 0;
  /** The start of the interval that the next statistics cover. */
  std::optional<int64_t> statsSampleIndex_;
  int64_t statsByteCount_ = 0;

  /** The frames that `checkEncoderTimeout` has counted since the last packet. */
  std::atomic<int> framesWithoutPacketCount_ = 0;

  std::atomic<bool> isOpen_ = false;
  std::atomic<bool> isInterrupted_ = false;
  std::atomic<bool> isThreadFinished_ = false;
  std::thread thread_;
};

}  // namespace takedeck
