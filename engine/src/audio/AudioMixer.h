#pragma once

#include <array>
#include <functional>
#include <glm/vec2.hpp>
#include <span>
#include <vector>

#include "EngineContext.h"
#include "core/Format.h"
#include "video/Scene.h"

namespace takedeck {

/** Sums the channels of the last `setAudioMix`, with ramped gains. Owned by the render thread. */
class AudioMixer {
 public:
  /** Returns an input's samples for the current period, or an empty span for silence. */
  using InputReader = std::function<std::span<const float>(const std::string& inputId)>;

  explicit AudioMixer(EngineContext& context);

  void mix(const FrameTick& tick, const SceneState& sceneState, const InputReader& readInput);
  std::span<const float> getOutput() const { return output_; }

 private:
  static constexpr int kChannelCount = 16;

  struct ChannelSettings {
    std::string inputId;
    float fromGain = 0;
    float toGain = 0;
    glm::vec2 panGains{0};
  };

  struct ChannelState {
    glm::vec2 gains{0};
    float peak = 0;
  };

  void setMix(const Json& mix);
  void mixChannel(int index, std::span<const float> input, float masterGain);
  void reportLevels(int sampleCount);

  EventSink& events_;
  std::array<ChannelSettings, kChannelCount> settings_;
  std::array<ChannelState, kChannelCount> states_;
  float masterGain_ = 1;
  std::optional<std::string> transitionId_;
  float transitionPosition_ = 0;
  std::vector<float> output_;
  glm::vec2 masterPeaks_{0};
  int unreportedSampleCount_ = 0;
};

}  // namespace takedeck
