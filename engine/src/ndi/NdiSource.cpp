#include "ndi/NdiSource.h"

#include "core/EngineError.h"
#include "ndi/Hx3Packet.h"
#include "ndi/NdiJson.h"

namespace takedeck {

namespace {

/** Also the longest wait of a tally or PTZ command. */
constexpr int kReceiveTimeoutMs = 20;
/** The SDK sends in the background, and a destroyed receiver sends nothing more. */
constexpr auto kPtzStopDelay = std::chrono::milliseconds(200);

Json getFixedFields(Json descriptor) {
  descriptor.erase("bandwidth");
  descriptor.erase("tally");
  return descriptor;
}

}  // namespace

NdiSource::NdiSource(EngineContext& context, const Json& descriptor,
                     std::shared_ptr<NdiRuntime> runtime)
    : LiveSource(context, descriptor, parseSignalLossPolicy(descriptor.at("signalLoss"))),
      runtime_(std::move(runtime)),
      fixedFields_(getFixedFields(descriptor)),
      senderName_(readNdiName(descriptor, "senderName")),
      mode_(readNdiMode(descriptor)) {
  readAdjustableFields(descriptor);
}

NdiSource::~NdiSource() {
  isStopping_ = true;
  for (auto& thread : threads_) {
    thread.join();
  }
}

void NdiSource::readAdjustableFields(const Json& descriptor) {
  const auto bandwidth = readEnum<NdiBandwidth>(
      descriptor, "bandwidth", {{"full", NdiBandwidth::Full}, {"proxy", NdiBandwidth::Proxy}});
  tally_ = readEnum<NdiTally>(
      descriptor, "tally",
      {{"idle", NdiTally::Idle}, {"preview", NdiTally::Preview}, {"program", NdiTally::Program}});
  bandwidth_ = bandwidth;
}

bool NdiSource::updateDescriptor(const Json& descriptor) {
  if (getFixedFields(descriptor) != fixedFields_) {
    return false;
  }
  readAdjustableFields(descriptor);
  return true;
}

/** A standard SDK that cannot decode HX3 would deliver a picture of its own error message. */
bool NdiSource::canReceive() const {
  return runtime_ && (mode_ == NdiMode::Full || runtime_->canReceiveHx3());
}

std::optional<std::string> NdiSource::getErrorCode() const {
  if (!runtime_ || hasSdkFailed_) {
    return "ndiUnavailable";
  }
  return !canReceive() || cannotDecode_ ? std::optional("cannotDecode") : std::nullopt;
}

void NdiSource::advance(const FrameTick& tick) {
  // Not in the constructor, because the rest of its `setSources` may still prove invalid.
  if (threads_.empty() && canReceive()) {
    startThread(&NdiSource::runControlLoop);
    startThread(&NdiSource::runVideoLoop);
  }
  LiveSource::advance(tick);
}

void NdiSource::startThread(void (NdiSource::*loop)()) {
  threads_.emplace_back([this, loop] {
    try {
      (this->*loop)();
    } catch (const std::exception& error) {
      hasSdkFailed_ = true;
      getContext().events.emitError(std::string("An NDI receiver stopped: ") + error.what());
    }
  });
}

int64_t NdiSource::getTimestampUs(const NdiFrame& frame) const {
  return frame.timestampUs.value_or(getContext().options.clock->getTimeUs());
}

void NdiSource::controlPtz(const PtzControl& control) {
  const std::lock_guard lock(ptzMutex_);
  if (canReceive() && !hasSdkFailed_) {
    pendingPtzControls_.push_back(control);
  }
}

bool NdiSource::sendPtzControls(NdiReceiver& receiver) {
  std::vector<PtzControl> controls;
  {
    const std::lock_guard lock(ptzMutex_);
    controls.swap(pendingPtzControls_);
  }
  for (const auto& control : controls) {
    receiver.controlPtz(control);
  }
  return !controls.empty();
}

void NdiSource::runControlLoop() {
  const auto receiver = runtime_->createReceiver(senderName_, mode_, NdiBandwidth::AudioOnly);
  std::optional<NdiTally> sentTally;
  bool isPtzSupported = false;
  bool hasUsedPtz = false;
  while (!isStopping_) {
    if (const NdiTally tally = tally_; std::exchange(sentTally, tally) != tally) {
      receiver->setTally(tally);
    }
    hasUsedPtz = sendPtzControls(*receiver) || hasUsedPtz;
    if (const auto frame = receiver->receiveFrame(kReceiveTimeoutMs)) {
      getBuffer()->pushAudio(*frame->decoded, getTimestampUs(*frame));
    }
    if (receiver->isPtzSupported() != isPtzSupported) {
      isPtzSupported = !isPtzSupported;
      emitEvent("ptzSupport", {{"isSupported", isPtzSupported}});
    }
  }
  if (hasUsedPtz) {
    receiver->controlPtz({.action = PtzControl::Action::Stop});
    std::this_thread::sleep_for(kPtzStopDelay);
  }
}

std::unique_ptr<NdiSource::VideoConnection> NdiSource::connectVideo(NdiBandwidth bandwidth) {
  auto connection = std::make_unique<VideoConnection>();
  connection->bandwidth = bandwidth;
  connection->receiver = runtime_->createReceiver(senderName_, mode_, bandwidth);
  return connection;
}

void NdiSource::runVideoLoop() {
  auto current = connectVideo(bandwidth_);
  std::unique_ptr<VideoConnection> next;
  while (!isStopping_) {
    if (const NdiBandwidth bandwidth = bandwidth_; !next && bandwidth != current->bandwidth) {
      next = connectVideo(bandwidth);
    }
    if (next && next->bandwidth == bandwidth_ && receivePicture(*next, 0)) {
      std::swap(current, next);
    }
    if (next && next->bandwidth != bandwidth_) {
      // Destroying a receiver blocks.
      getContext().backgroundTasks.dispose(std::move(next->receiver));
      next.reset();
    }
    receivePicture(*current, kReceiveTimeoutMs);
  }
}

bool NdiSource::receivePicture(VideoConnection& connection, int timeoutMs) {
  auto frame = connection.receiver->receiveFrame(timeoutMs);
  if (!frame) {
    return false;
  }
  try {
    const bool hasPicture = decodePicture(connection, std::move(*frame));
    cannotDecode_ = false;
    return hasPicture;
  } catch (const EngineError&) {
    cannotDecode_ = true;
    return false;
  }
}

bool NdiSource::decodePicture(VideoConnection& connection, NdiFrame frame) {
  const int64_t timestampUs = getTimestampUs(frame);
  if (frame.decoded) {
    getBuffer()->setFrameRate(frame.frameRate);
    getBuffer()->pushFrame(convertLivePicture(converter_, std::move(frame.decoded)), timestampUs);
    return true;
  }
  const auto [codecId, packet] = readHx3Packet(frame.packet);
  if (!connection.decoder || connection.decoder->getCodecId() != codecId) {
    connection.decoder.emplace(codecId, *getBuffer());
  }
  packet->pts = timestampUs;
  return connection.decoder->decodePacket(*packet);
}

}  // namespace takedeck
