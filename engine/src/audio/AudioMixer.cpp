#include "audio/AudioMixer.h"

#include <glm/common.hpp>

namespace takedeck {

namespace {

constexpr int kLevelIntervalSampleCount = kSampleRate / 30;

}  // namespace

AudioMixer::AudioMixer(EngineContext& context)
    : events_(context.events), monitorQueue_(context.options.monitorAudioQueue) {
  masterBus_.reserve(std::tuple_size_v<BlockStorage>);
  monitorBus_.reserve(std::tuple_size_v<BlockStorage>);
  context.commands.addHandler(
      "setAudioMix", [this](const Json& command) { setMix(parseMixSettings(command.at("mix"))); });
  context.commands.addHandler("resetLoudness",
                              [this](const Json&) { loudnessMeter_ = LoudnessMeter(); });
}

void AudioMixer::setMix(MixSettings settings) {
  hasSolo_ = std::ranges::any_of(settings.channels,
                                 [](const auto& channel) { return channel.soloGain.has_value(); });
  for (int index = 0; index < kMixChannelCount; ++index) {
    strips_[index].setSettings(std::move(settings.channels[index]));
  }
  masterGain_ = settings.masterGain;
  isMonitorEnabled_ = settings.isMonitorEnabled;
  transitionId_ = std::move(settings.transitionId);
  if (!transitionId_) {
    transitionPosition_ = 0;
  }
}

void AudioMixer::updateTransitionPosition(const SceneState& sceneState) {
  // Scene and mix can arrive a frame apart. While their transition ids differ, the position holds.
  const auto& transition = sceneState.scene->transition;
  if (transition && transition->id == transitionId_) {
    transitionPosition_ = sceneState.transitionPosition;
  }
}

void AudioMixer::mix(const FrameTick& tick, const SceneState& sceneState,
                     const InputReader& readInput) {
  const int sampleCount = tick.getSampleCount();
  if (sampleCount > kMaxBlockSampleCount) {
    throw std::out_of_range("sampleCount must be at most " + std::to_string(kMaxBlockSampleCount) +
                            ", received " + std::to_string(sampleCount));
  }
  updateTransitionPosition(sceneState);

  masterBus_.assign(sampleCount * kAudioChannelCount, 0.0F);
  monitorBus_.assign(sampleCount * kAudioChannelCount, 0.0F);
  for (int index = 0; index < kMixChannelCount; index += 2) {
    mixChannelPair(strips_[index], strips_[index + 1], readInput);
  }
  masterRamp_.advanceTo(glm::vec2(masterGain_ * (1 - sceneState.fadeAmount)));
  applyGain(masterBus_, masterRamp_);
  if (monitorQueue_) {
    feedMonitor();
  }

  minLimiterGain_ = std::min(minLimiterGain_, masterLimiter_.process(masterBus_));
  masterPeaks_ = glm::max(masterPeaks_, measurePeaks(masterBus_));
  loudnessMeter_.addSamples(masterBus_);
  reportLevels(sampleCount);
}

void AudioMixer::mixChannelPair(ChannelStrip& first, ChannelStrip& second,
                                const InputReader& readInput) {
  if (!first.isUsed() && !second.isUsed()) {
    return;
  }
  const auto readBlock = [&](ChannelStrip& strip) {
    const auto input = strip.isUsed() ? readInput(strip.getInputId()) : std::span<const float>();
    return strip.delayInput(input, countSamples(masterBus_));
  };
  const auto firstBlock = readBlock(first);
  const auto secondBlock = readBlock(second);
  Equalizer::processPair(first.getEqualizer(), firstBlock, second.getEqualizer(), secondBlock);
  first.sendBlock(firstBlock, transitionPosition_, masterBus_, monitorBus_);
  second.sendBlock(secondBlock, transitionPosition_, masterBus_, monitorBus_);
}

void AudioMixer::feedMonitor() {
  masterToMonitorRamp_.advanceTo(glm::vec2(hasSolo_ ? 0 : 1));
  addToBus(masterBus_, masterToMonitorRamp_, monitorBus_);
  monitorLimiter_.process(monitorBus_);
  if (isMonitorEnabled_) {
    monitorQueue_->write(monitorBus_);
  }
}

void AudioMixer::reportLevels(int sampleCount) {
  unreportedSampleCount_ += sampleCount;
  if (unreportedSampleCount_ < kLevelIntervalSampleCount) {
    return;
  }
  unreportedSampleCount_ %= kLevelIntervalSampleCount;

  auto channels = Json::array();
  for (int index = 0; index < kMixChannelCount; ++index) {
    if (strips_[index].isUsed()) {
      channels.push_back({{"index", index + 1}, {"peak", strips_[index].takePeak()}});
    }
  }
  events_.emit("audioLevels", {{"channels", std::move(channels)},
                               {"master", {{"left", masterPeaks_.x}, {"right", masterPeaks_.y}}},
                               {"limiterGain", minLimiterGain_},
                               {"loudness", loudnessMeter_.getLoudness()}});
  masterPeaks_ = glm::vec2(0);
  minLimiterGain_ = 1;
}

}  // namespace takedeck
