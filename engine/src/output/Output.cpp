#include "output/Output.h"

#include <algorithm>

#include "core/EngineError.h"
#include "output/Muxer.h"

namespace takedeck {

namespace {

constexpr int64_t kConnectTimeoutUs = 10 * kMicrosecondsPerSecond;
constexpr int64_t kWriteTimeoutUs = 5 * kMicrosecondsPerSecond;
/** How long a stopped stream may take to send what it has queued. */
constexpr int64_t kStopTimeoutUs = 300'000;
/** Longer than the 5 s of frames that the render thread submits at once after a stall. */
constexpr int kEncoderTimeoutSeconds = 10;

constexpr int64_t kMaxStreamDelayUs = 1'500'000;
/** Delay does not matter to a file, so its limit follows from memory. */
constexpr int64_t kMaxFileQueueByteCount = 64 << 20;

int64_t getMaxVideoDelayUs(const Destination& destination, int bitrateKbps) {
  const int64_t bytesPerSecond = bitrateKbps * 1000 / 8;
  return destination.isFile() ? kMaxFileQueueByteCount * kMicrosecondsPerSecond / bytesPerSecond
                              : kMaxStreamDelayUs;
}

}  // namespace

Output::Output(EventSink& events, std::string runId, std::unique_ptr<Destination> destination,
               int bitrateKbps)
    : events_(events),
      runId_(std::move(runId)),
      destination_(std::move(destination)),
      queue_(getMaxVideoDelayUs(*destination_, bitrateKbps)),
      thread_([this] { runOutput(); }) {}

Output::~Output() {
  requestStop();
  queue_.close();
  thread_.join();
}

void Output::pushPacket(const EncodedPacket& packet) {
  framesWithoutPacketCount_ = 0;
  queue_.push(packet);
}

void Output::checkEncoderTimeout(const FrameTick& tick) {
  if (isReadyForPackets() &&
      ++framesWithoutPacketCount_ == kEncoderTimeoutSeconds * tick.format.frameRate) {
    failStream("encoderFailed");
  }
}

void Output::requestStop() {
  if (!destination_->isFile()) {
    const int64_t deadlineUs = clock_.getTimeUs() + (isOpen_ ? kStopTimeoutUs : 0);
    stopDeadlineUs_ = std::min<int64_t>(stopDeadlineUs_, deadlineUs);
  }
}

void Output::setTimeout(int64_t timeoutUs) {
  if (!destination_->isFile()) {
    operationDeadlineUs_ = clock_.getTimeUs() + timeoutUs;
  }
}

void Output::runOutput() {
  const AVIOInterruptCB interruptCallback{
      [](void* opaque) {
        const auto& output = *static_cast<const Output*>(opaque);
        return output.isTimedOut() || output.isStopOverdue() ? 1 : 0;
      },
      this};
  Json lastStatus{{"status", "stopped"}};
  FfmpegPtr<AVIOContext> connection;
  try {
    setTimeout(kConnectTimeoutUs);
    connection = destination_->open(interruptCallback);
    isOpen_ = true;
    writePackets(*connection);
    if (isInterrupted_) {
      lastStatus = {{"status", "failed"}, {"errorCode", "interrupted"}};
    }
  } catch (const std::exception& error) {
    const bool isStoppedStream = stopDeadlineUs_ != INT64_MAX;
    if (!isStoppedStream) {
      lastStatus = {{"status", "failed"}, {"errorCode", getFailureCode(error)}};
    }
    // Closing would otherwise try to write to the failed connection.
    setTimeout(-1);
  }
  queue_.close();
  connection.reset();
  destination_->finalize(byteCount_);
  reportStatus(Status::Ended, lastStatus);
  isThreadFinished_ = true;
}

void Output::writePackets(AVIOContext& connection) {
  if (auto packet = queue_.pop()) {
    const int64_t startTimestamp = packet->frameTimestamp;
    const int64_t liveTimestamp =
        startTimestamp + convertUsToSamples(destination_->getConfirmationDurationUs());
    setTimeout(kWriteTimeoutUs);
    Muxer muxer(*destination_, connection, parameters_, startTimestamp);
    bool isLive = false;
    for (; packet; packet = queue_.pop()) {
      setTimeout(kWriteTimeoutUs);
      muxer.writePacket(*packet);
      byteCount_ = muxer.getValidByteCount();
      if (!isLive && packet->isVideo() && packet->frameTimestamp >= liveTimestamp) {
        isLive = true;
        reportStatus(Status::Live, {{"status", "live"}});
      }
      if (packet->isVideoKeyframe()) {
        destination_->synchronize();
      }
    }
    setTimeout(kWriteTimeoutUs);
    muxer.writeTrailer();
    byteCount_ = muxer.getValidByteCount();
    destination_->synchronize();
  }
  if (const auto errorCode = queue_.getErrorCode()) {
    throw EngineError(*errorCode, "The encoder failed");
  }
}

std::string Output::getFailureCode(const std::exception& error) const {
  auto errorCode = getErrorCode(error, "writeFailed");
  // A name lookup cannot be interrupted, so its own result is the better cause.
  if (isTimedOut() && errorCode != "hostNotFound" && errorCode != "encoderFailed") {
    return "timeout";
  }
  const std::lock_guard lock(statusMutex_);
  return errorCode == "connectionLost" && status_ == Status::Starting ? "rejected" : errorCode;
}

void Output::reportStatus(Status status, Json fields) {
  const std::lock_guard lock(statusMutex_);
  if (status_ != Status::Ended) {
    status_ = status;
    fields["runId"] = runId_;
    events_.emit("outputStatus", std::move(fields));
  }
}

bool Output::hasEnded() const {
  const std::lock_guard lock(statusMutex_);
  return status_ == Status::Ended;
}

void Output::reportProgress(int64_t sampleIndex) {
  if (isStopOverdue()) {
    reportStatus(Status::Ended, {{"status", "stopped"}});
  }
  reportStats(sampleIndex);
}

void Output::reportStats(int64_t sampleIndex) {
  const std::lock_guard lock(statusMutex_);
  if (status_ != Status::Live ||
      (statsSampleIndex_ && sampleIndex - *statsSampleIndex_ < kSampleRate)) {
    return;
  }
  const int64_t byteCount = byteCount_;
  if (statsSampleIndex_) {
    const auto health = queue_.getHealth();
    events_.emit("outputStats", {{"runId", runId_},
                                 {"bitrateKbps", (byteCount - statsByteCount_) * 8 / 1000},
                                 {"droppedFrameCount", health.droppedFrameCount},
                                 {"congestion", health.congestion},
                                 {"writtenByteCount", byteCount}});
  }
  statsSampleIndex_ = sampleIndex;
  statsByteCount_ = byteCount;
}

}  // namespace takedeck
