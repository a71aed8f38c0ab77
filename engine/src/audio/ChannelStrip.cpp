#include "audio/ChannelStrip.h"

#include <cmath>

namespace takedeck {

void ChannelStrip::setSettings(ChannelSettings settings) {
  isChangingInput_ = settings.inputId != settings_.inputId;
  if (!isChangingInput_) {
    settings_ = std::move(settings);
    equalizer_.setBands(settings_.equalizer);
    return;
  }
  nextSettings_ = std::move(settings);
  if (!isUsed()) {
    startNextInput();
  }
}

void ChannelStrip::startNextInput() {
  // A swap neither allocates nor frees the strings.
  std::swap(settings_, nextSettings_);
  isChangingInput_ = false;
  inputStage_ = {};
  delayLine_.reset(settings_.delaySampleCount);
  equalizer_ = {};
  equalizer_.setBands(settings_.equalizer);
  peak_ = 0;
}

std::span<float> ChannelStrip::delayInput(std::span<const float> input, int sampleCount) {
  const auto block = inputStage_.process(input, sampleCount);
  delayLine_.process(settings_.delaySampleCount, block);
  return block;
}

void ChannelStrip::sendBlock(std::span<const float> block, float transitionPosition,
                             std::span<float> masterBus, std::span<float> soloBus) {
  const float gain = std::lerp(settings_.fromGain, settings_.toGain, transitionPosition);
  const glm::vec2 inputPeaks = measurePeaks(block);
  peak_ = std::max({peak_, inputPeaks.x * gain, inputPeaks.y * gain});

  const glm::vec2 panGains = isChangingInput_ ? glm::vec2(0) : settings_.panGains;
  masterSend_.advanceTo(panGains * gain);
  soloSend_.advanceTo(panGains * settings_.soloGain.value_or(0));
  addToBus(block, masterSend_, masterBus);
  addToBus(block, soloSend_, soloBus);

  if (isChangingInput_) {
    startNextInput();
  }
}

}  // namespace takedeck
