#include "output/Output.h"

#include "core/EngineError.h"
#include "output/Muxer.h"

namespace takedeck {

namespace {

constexpr size_t kMaxFileQueueByteCount = 64 << 20;
constexpr size_t kMaxStreamQueueByteCount = 4 << 20;
/** How long a stopped stream may take to send what it has queued. */
constexpr int64_t kStopTimeoutUs = 300'000;

}  // namespace

Output::Output(EventSink& events, std::string runId, std::unique_ptr<Destination> destination)
    : events_(events),
      runId_(std::move(runId)),
      destination_(std::move(destination)),
      queue_(destination_->isFile() ? kMaxFileQueueByteCount : kMaxStreamQueueByteCount),
      thread_([this] { runOutput(); }) {}

Output::~Output() {
  endStream();
  thread_.join();
}

void Output::endStream() {
  if (!destination_->isFile()) {
    interruptTimeUs_ = std::min<int64_t>(interruptTimeUs_, clock_.getTimeUs() + kStopTimeoutUs);
  }
  queue_.close();
}

void Output::failStream(const std::string& errorCode) {
  encoderErrorCode_ = errorCode;
  queue_.close();
}

bool Output::isInterrupted() const {
  return clock_.getTimeUs() > interruptTimeUs_;
}

void Output::emitStatus(Json fields) {
  fields["runId"] = runId_;
  events_.emit("outputStatus", std::move(fields));
}

void Output::writePackets() {
  const AVIOInterruptCB interruptCallback{
      [](void* output) { return static_cast<Output*>(output)->isInterrupted() ? 1 : 0; }, this};
  const auto connection = destination_->open(interruptCallback);

  if (const auto firstPacket = queue_.pop()) {
    Muxer muxer(*destination_, *connection, parameters_, firstPacket->data->pts);
    muxer.writePacket(*firstPacket);
    emitStatus({{"status", "live"}});
    while (const auto packet = queue_.pop()) {
      muxer.writePacket(*packet);
      if (packet->isVideoKeyframe()) {
        destination_->synchronize();
      }
    }
    muxer.writeTrailer();
    destination_->synchronize();
  }
  if (encoderErrorCode_) {
    throw EngineError(*encoderErrorCode_, "The encoder failed");
  }
}

void Output::runOutput() {
  Json status{{"status", "stopped"}};
  try {
    writePackets();
  } catch (const std::exception& error) {
    if (!isInterrupted()) {
      status = {{"status", "failed"}, {"errorCode", getErrorCode(error, "writeFailed")}};
    }
  }
  emitStatus(status);
  isFinished_ = true;
}

}  // namespace takedeck
