#pragma once

#include <utility>

#include "audio/DelayLine.h"
#include "audio/InputStage.h"
#include "audio/MixSettings.h"

namespace takedeck {

/** One channel: input stage, delay, equalizer, gain, meter and pan. Owned by the render thread. */
class ChannelStrip {
 public:
  /** With another `inputId`, the settings take effect once the current input has faded out. */
  void setSettings(ChannelSettings settings);

  /** The input that `delayInput` needs next. Empty while the channel is unused. */
  const std::string& getInputId() const { return settings_.inputId; }
  bool isUsed() const { return !settings_.inputId.empty(); }

  /** Returns the next block of `sampleCount` samples, which the caller passes to the equalizer. */
  std::span<float> delayInput(std::span<const float> input, int sampleCount);
  Equalizer& getEqualizer() { return equalizer_; }
  /** Meters the equalized `block`, and adds it to both buses. */
  void sendBlock(std::span<const float> block, float transitionPosition, std::span<float> masterBus,
                 std::span<float> soloBus);

  /** Returns the peak since the last call. */
  float takePeak() { return std::exchange(peak_, 0.0F); }

 private:
  void startNextInput();

  ChannelSettings settings_;
  ChannelSettings nextSettings_;
  bool isChangingInput_ = false;
  InputStage inputStage_;
  DelayLine delayLine_;
  Equalizer equalizer_;
  GainRamp masterSend_;
  GainRamp soloSend_;
  float peak_ = 0;
};

}  // namespace takedeck
