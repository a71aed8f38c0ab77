#include "source/live/LiveSource.h"

#include <algorithm>
#include <array>

namespace takedeck {

namespace {

constexpr int64_t kMinLossTimeMs = 100;
constexpr int64_t kMaxLossTimeMs = 60'000;

VideoFramePtr createBlackFrame(float aspectRatio) {
  auto picture = allocatePicture(AV_PIX_FMT_RGBA, {1, 1});
  std::ranges::copy(std::array<uint8_t, 4>{0, 0, 0, 255}, picture->data[0]);
  return std::make_shared<VideoFrame>(
      VideoFrame{.picture = std::move(picture), .aspectRatio = aspectRatio});
}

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
    info_ = PictureInfo{frame_->displaySize, period_.frameRate};
    isHoldingFrame_ = true;
  } else if (isHoldingFrame_ && signalLoss_ &&
             tick.timeUs - *lastFrameTimeUs_ >= signalLoss_->holdUs) {
    // A lost camera is black, also in a layer. A lost graphic must not cover what is behind it.
    frame_ = frame_->hasAlpha ? nullptr : createBlackFrame(frame_->aspectRatio);
    isHoldingFrame_ = false;
  }
  reportStatus(tick.timeUs);
}

void LiveSource::reportStatus(int64_t timeUs) {
  const bool isLive =
      lastFrameTimeUs_ && (!signalLoss_ || timeUs - *lastFrameTimeUs_ < signalLoss_->lostAfterUs);
  const auto errorCode = isLive ? std::nullopt : getErrorCode();
  const char* inactiveStatus = lastFrameTimeUs_ ? "lost" : "connecting";
  const std::string state = isLive ? "live" : errorCode.value_or(inactiveStatus);
  if (state == reportedState_ && info_ == reportedInfo_) {
    return;
  }
  reportedState_ = state;
  reportedInfo_ = info_;
  Json event =
      errorCode ? Json{{"status", "error"}, {"errorCode", state}} : Json{{"status", state}};
  if (info_) {
    event["info"] = {{"width", info_->size.width},
                     {"height", info_->size.height},
                     {"frameRate", info_->frameRate}};
  }
  emitEvent("liveStatus", std::move(event));
}

}  // namespace takedeck
