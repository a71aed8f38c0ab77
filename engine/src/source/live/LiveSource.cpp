#include "source/live/LiveSource.h"

namespace takedeck {

namespace {

constexpr int64_t kMinLossTimeMs = 100;
constexpr int64_t kMaxLossTimeMs = 60'000;

}  // namespace

SignalLossPolicy parseSignalLossPolicy(const Json& policy) {
  return {readNumber(policy, "lostAfterMs", kMinLossTimeMs, kMaxLossTimeMs) * 1000,
          readNumber(policy, "holdMs", kMinLossTimeMs, kMaxLossTimeMs) * 1000};
}

LiveSource::LiveSource(EngineContext& context, const Json& descriptor,
                       std::optional<SignalLossPolicy> signalLoss, int64_t maxAudioLagUs)
    : Source(context, readString(descriptor, "id")),
      signalLoss_(signalLoss),
      buffer_(std::make_shared<LiveBuffer>(context.options.clock, maxAudioLagUs)) {}

void LiveSource::advance(const FrameTick& tick) {
  buffer_->readPeriod(tick, period_);
  if (period_.frame) {
    frame_ = period_.frame;
    lastFrameTimeUs_ = tick.timeUs;
  } else if (frame_ && signalLoss_ && tick.timeUs - *lastFrameTimeUs_ >= signalLoss_->holdUs) {
    frame_.reset();
  }
  reportStatus(tick.timeUs);
}

void LiveSource::reportStatus(int64_t timeUs) {
  const bool isLive =
      lastFrameTimeUs_ && (!signalLoss_ || timeUs - *lastFrameTimeUs_ < signalLoss_->lostAfterUs);
  const auto errorCode = isLive ? std::nullopt : getErrorCode();
  const char* inactiveStatus = lastFrameTimeUs_ ? "lost" : "connecting";
  const std::string state = isLive ? "live" : errorCode.value_or(inactiveStatus);
  if (state == reportedState_) {
    return;
  }
  reportedState_ = state;
  emitEvent("liveStatus",
            errorCode ? Json{{"status", "error"}, {"errorCode", state}} : Json{{"status", state}});
}

}  // namespace takedeck
