#pragma once

#include <functional>
#include <span>
#include <vector>

#include "EngineContext.h"
#include "audio/ChannelStrip.h"
#include "audio/Limiter.h"
#include "audio/LoudnessMeter.h"
#include "video/Scene.h"

namespace takedeck {

/** Mixes the channels of the last `setAudioMix`. Owned by the render thread. */
class AudioMixer {
 public:
  /** Returns an input's samples for the current period, or an empty span for silence. */
  using InputReader = std::function<std::span<const float>(const std::string& inputId)>;

  /** From an input to the output, without a channel delay: 4 ms. */
  static constexpr int kLatencySampleCount = kEdgeFadeSampleCount + Limiter::kLookAheadSampleCount;

  explicit AudioMixer(EngineContext& context);

  /** Mixes one block without allocating or locking, then emits `audioLevels` if it is due. */
  void mix(const FrameTick& tick, const SceneState& sceneState, const InputReader& readInput);
  std::span<const float> getOutput() const { return masterBus_; }

 private:
  void setMix(MixSettings settings);
  void updateTransitionPosition(const SceneState& sceneState);
  void mixChannelPair(ChannelStrip& first, ChannelStrip& second, const InputReader& readInput);
  void feedMonitor();
  void reportLevels(int sampleCount);

  EventSink& events_;
  std::shared_ptr<MonitorAudioQueue> monitorQueue_;

  std::vector<ChannelStrip> strips_{kMixChannelCount};
  float masterGain_ = 1;
  std::optional<std::string> transitionId_;
  float transitionPosition_ = 0;
  bool isMonitorEnabled_ = false;
  bool hasSolo_ = false;

  std::vector<float> masterBus_;
  GainRamp masterRamp_{glm::vec2(1), glm::vec2(1)};
  Limiter masterLimiter_;

  std::vector<float> monitorBus_;
  GainRamp masterToMonitorRamp_;
  Limiter monitorLimiter_;

  LoudnessMeter loudnessMeter_;
  glm::vec2 masterPeaks_{0};
  float minLimiterGain_ = 1;
  int unreportedSampleCount_ = 0;
};

}  // namespace takedeck
