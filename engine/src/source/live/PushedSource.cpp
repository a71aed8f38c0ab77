#include "source/live/PushedSource.h"

#include <algorithm>

namespace takedeck {

namespace {

constexpr int kMaxChannelIndex = 63;

void routeCaptureInput(const Json& input, const std::shared_ptr<LiveBuffer>& buffer,
                       PushedInputs& inputs) {
  const auto& channels = readArray(input, "channels");
  const auto isChannelIndex = [](const Json& index) {
    return index.is_number_integer() && index >= 0 && index <= kMaxChannelIndex;
  };
  if (channels.empty() || channels.size() > kAudioChannelCount ||
      !std::ranges::all_of(channels, isChannelIndex)) {
    throw std::invalid_argument("channels must be one or two indices between 0 and 63, received " +
                                Json(channels).dump());
  }
  inputs.addAudioRoute(readString(input, "deviceId"), buffer, Json(channels));
}

std::optional<SignalLossPolicy> parseNullablePolicy(const Json& policy) {
  return policy.is_null() ? std::nullopt : std::optional(parseSignalLossPolicy(policy));
}

}  // namespace

PushedSource::PushedSource(EngineContext& context, const Json& descriptor, PushedInputs& inputs)
    : LiveSource(context, descriptor, parseNullablePolicy(descriptor.at("signalLoss"))) {
  const bool hasAudio = !descriptor.at("audio").is_null();
  if (hasAudio) {
    routeCaptureInput(descriptor.at("audio"), getBuffer(), inputs);
  }
  // A page may paint only once, so its picture is never discarded for being late.
  const bool isPage = !hasAudio && descriptor.at("signalLoss").is_null();
  inputs.addPictureRoute(
      readString(descriptor, "id"), getBuffer(),
      isPage ? PushedInputs::Timing::Immediate : PushedInputs::Timing::Timestamped);
}

CaptureSource::CaptureSource(EngineContext& context, const Json& descriptor, PushedInputs& inputs)
    : Source(context, readString(descriptor, "id")),
      buffer_(std::make_shared<LiveBuffer>(context.options.clock)) {
  routeCaptureInput(descriptor, buffer_, inputs);
}

}  // namespace takedeck
