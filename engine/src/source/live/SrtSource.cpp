#include "source/live/SrtSource.h"

#include "protocol/SrtLimits.h"
#include "source/live/TransportStreamReader.h"

namespace takedeck {

namespace {

constexpr int kMaxListenerPort = 65'535;
constexpr int64_t kMaxAudioLagMs = 100;

constexpr int kPollTimeoutMs = 50;
constexpr int64_t kListenRetryDelayUs = 250'000;
/** A source that this one replaces may hold the port for a moment, which is no error yet. */
constexpr int kToleratedListenFailureCount = 8;
constexpr int64_t kStatsIntervalUs = 1'000'000;
/** After this time a caller has given the connection up. */
constexpr int64_t kMaxPollIntervalUs = 5'000'000;
/** libsrt closes a UDP socket up to this long after its last use, and would otherwise reuse it. */
constexpr int64_t kSocketReleaseDelayUs = 2'000'000;

SrtListenerSettings parseSettings(const Json& descriptor) {
  SrtListenerSettings settings{
      readString(descriptor, "bindAddress"), readNumber(descriptor, "port", 0, kMaxListenerPort),
      readString(descriptor, "passphrase"),
      readNumber(descriptor, "latencyMs", kMinSrtLatencyMs, kMaxSrtLatencyMs)};
  if (!isValidSrtPassphrase(settings.passphrase)) {
    throw std::invalid_argument("passphrase must have 10 to 79 bytes and no NUL");
  }
  return settings;
}

}  // namespace

SrtSource::SrtSource(EngineContext& context, const Json& descriptor)
    : LiveSource(context, descriptor, parseSignalLossPolicy(descriptor.at("signalLoss")),
                 readNumber<int64_t>(descriptor, "maxAudioLagMs", 0, kMaxAudioLagMs) * 1000),
      settings_(parseSettings(descriptor)) {}

SrtSource::~SrtSource() {
  isStopping_ = true;
  if (thread_.joinable()) {
    thread_.join();
  }
}

void SrtSource::advance(const FrameTick& tick) {
  // Not in the constructor, because the rest of its `setSources` may still prove invalid.
  if (!thread_.joinable()) {
    thread_ = std::thread([this] { runReceiver(); });
  }
  LiveSource::advance(tick);
}

std::optional<std::string> SrtSource::getErrorCode() const {
  if (listenFailureCount_ > kToleratedListenFailureCount) {
    return "listenFailed";
  }
  return cannotDecode_ ? std::optional("cannotDecode") : std::nullopt;
}

void SrtSource::runReceiver() {
  while (!isStopping_) {
    if (!listener_) {
      openListener();
    } else if (nextCaller_) {
      receiveStream();
    } else if (hasBeenSuspended()) {
      // iOS invalidates the sockets of a suspended app without reporting it.
      listener_.reset();
      sleepFor(kSocketReleaseDelayUs);
    } else {
      heartbeatTimeUs_ = clock_.getTimeUs();
      listener_->waitUntilReadable(kPollTimeoutMs);
      nextCaller_ = listener_->acceptCaller();
    }
  }
}

void SrtSource::openListener() {
  try {
    listener_ = SrtSocket::openListener(settings_);
    // A port that the system chose stays the same when the listener is opened again.
    settings_.port = listener_->getPort();
    listenFailureCount_ = 0;
    heartbeatTimeUs_ = clock_.getTimeUs();
    emitEvent("srtListening", {{"port", settings_.port}});
  } catch (const std::exception&) {
    ++listenFailureCount_;
    sleepFor(kListenRetryDelayUs);
  }
}

void SrtSource::receiveStream() {
  const auto connection = std::move(nextCaller_);
  statsTimeUs_ = clock_.getTimeUs();
  cannotDecode_ = false;
  try {
    readTransportStream([&](std::span<uint8_t> bytes) { return readMessage(*connection, bytes); },
                        *getBuffer());
  } catch (const std::exception&) {
    cannotDecode_ = true;
  }
}

int SrtSource::readMessage(SrtSocket& connection, std::span<uint8_t> bytes) {
  while (!isStopping_ && !nextCaller_ && !hasBeenSuspended()) {
    heartbeatTimeUs_ = clock_.getTimeUs();
    reportStats(connection);
    if (const int byteCount = connection.receiveMessage(bytes); byteCount != 0) {
      return byteCount;
    }
    // A phone that has restarted calls again before SRT notices that its old connection is dead.
    nextCaller_ = listener_->acceptCaller();
    connection.waitUntilReadable(kPollTimeoutMs);
  }
  return -1;
}

void SrtSource::reportStats(SrtSocket& connection) {
  if (clock_.getTimeUs() - statsTimeUs_ < kStatsIntervalUs) {
    return;
  }
  statsTimeUs_ = clock_.getTimeUs();
  const auto stats = connection.takeStats();
  emitEvent("linkStats", {{"bitrateKbps", stats.bitrateKbps},
                          {"roundTripMs", stats.roundTripMs},
                          {"lossPercent", stats.lossPercent},
                          {"droppedPacketCount", stats.droppedPacketCount}});
}

bool SrtSource::hasBeenSuspended() const {
  return clock_.getTimeUs() - heartbeatTimeUs_ > kMaxPollIntervalUs;
}

void SrtSource::sleepFor(int64_t durationUs) const {
  const int64_t endTimeUs = clock_.getTimeUs() + durationUs;
  while (!isStopping_ && clock_.getTimeUs() < endTimeUs) {
    std::this_thread::sleep_for(std::chrono::milliseconds(kPollTimeoutMs));
  }
}

}  // namespace takedeck
