#include "audio/MixSettings.h"

#include <cmath>

#include "audio/DelayLine.h"

namespace takedeck {

namespace {

constexpr float kMaxGain = 100;
constexpr float kMaxCoefficient = 16;

BiquadCoefficients parseBiquad(const Json& json) {
  const auto readCoefficient = [&json](const char* name) {
    return readNumber(json, name, -kMaxCoefficient, kMaxCoefficient);
  };
  const BiquadCoefficients biquad{readCoefficient("b0"), readCoefficient("b1"),
                                  readCoefficient("b2"), readCoefficient("a1"),
                                  readCoefficient("a2")};
  if (!biquad.isStable()) {
    throw std::invalid_argument("An equalizer band must be stable, received " + json.dump());
  }
  return biquad;
}

EqualizerBands parseEqualizer(const Json& json) {
  return {parseBiquad(json.at("low")), parseBiquad(json.at("mid")), parseBiquad(json.at("high"))};
}

ChannelSettings parseChannel(const Json& json) {
  ChannelSettings channel{.inputId = readString(json, "inputId"),
                          .fromGain = readNumber(json, "fromGain", 0.0F, kMaxGain),
                          .toGain = readNumber(json, "toGain", 0.0F, kMaxGain),
                          .panGains = {readNumber(json, "leftGain", 0.0F, 1.0F),
                                       readNumber(json, "rightGain", 0.0F, 1.0F)}};
  if (json.contains("equalizer")) {
    channel.equalizer = parseEqualizer(json.at("equalizer"));
  }
  if (json.contains("delayMs")) {
    const auto delayMs = readNumber<double>(json, "delayMs", 0, DelayLine::kMaxDelayMs);
    channel.delaySampleCount = static_cast<int>(std::lround(delayMs * kSampleRate / 1000));
  }
  if (json.contains("soloGain")) {
    channel.soloGain = readNumber(json, "soloGain", 0.0F, kMaxGain);
  }
  return channel;
}

}  // namespace

MixSettings parseMixSettings(const Json& json) {
  MixSettings mix{.masterGain = readNumber(json, "masterGain", 0.0F, kMaxGain),
                  .transitionId = readNullableString(json, "transitionId"),
                  .isMonitorEnabled = json.value("isMonitorEnabled", false)};
  for (const auto& channelJson : readArray(json, "channels")) {
    const int index = readNumber(channelJson, "index", 1, kMixChannelCount);
    auto& channel = mix.channels.at(index - 1);
    if (!channel.inputId.empty()) {
      throw std::invalid_argument("index " + std::to_string(index) + " occurs twice in channels");
    }
    channel = parseChannel(channelJson);
  }
  return mix;
}

}  // namespace takedeck
