#pragma once

#include <array>
#include <glm/vec2.hpp>
#include <optional>
#include <string>

#include "audio/Equalizer.h"
#include "protocol/Json.h"

// The types mirror src/domain/engine/audio-protocol.ts, which documents each field.
namespace takedeck {

constexpr int kMixChannelCount = 16;

struct ChannelSettings {
  /** Empty for an unused channel. */
  std::string inputId;
  float fromGain = 0;
  float toGain = 0;
  glm::vec2 panGains{0};
  EqualizerBands equalizer;
  int delaySampleCount = 0;
  std::optional<float> soloGain;
};

struct MixSettings {
  std::array<ChannelSettings, kMixChannelCount> channels;
  float masterGain = 1;
  std::optional<std::string> transitionId;
  bool isMonitorEnabled = false;
};

/** Throws if a field is invalid. */
MixSettings parseMixSettings(const Json& json);

}  // namespace takedeck
