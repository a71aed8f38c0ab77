#include "audio/AudioMixer.h"

#include <glm/glm.hpp>

namespace takedeck {

namespace {

constexpr float kMaxGain = 100;
constexpr int kLevelIntervalSampleCount = kSampleRate / 30;

}  // namespace

AudioMixer::AudioMixer(EngineContext& context) : events_(context.events) {
  context.commands.addHandler("setAudioMix",
                              [this](const Json& command) { setMix(command.at("mix")); });
}

void AudioMixer::setMix(const Json& mix) {
  std::array<ChannelSettings, kChannelCount> settings;
  for (const auto& channel : readArray(mix, "channels")) {
    settings.at(readNumber(channel, "index", 1, kChannelCount) - 1) = {
        readString(channel, "inputId"),
        readNumber(channel, "fromGain", 0.0F, kMaxGain),
        readNumber(channel, "toGain", 0.0F, kMaxGain),
        {readNumber(channel, "leftGain", 0.0F, 1.0F),
         readNumber(channel, "rightGain", 0.0F, 1.0F)}};
  }
  const float masterGain = readNumber(mix, "masterGain", 0.0F, kMaxGain);
  transitionId_ = readNullableString(mix, "transitionId");
  settings_ = settings;
  masterGain_ = masterGain;
}

void AudioMixer::mix(const FrameTick& tick, const SceneState& sceneState,
                     const InputReader& readInput) {
  // Scene and mix can arrive a frame apart. While their transition ids differ, the position holds.
  const auto& transition = sceneState.scene->transition;
  if (!transitionId_) {
    transitionPosition_ = 0;
  } else if (transition && transition->id == transitionId_) {
    transitionPosition_ = sceneState.transitionPosition;
  }

  output_.assign(tick.getSampleCount() * kAudioChannelCount, 0.0F);
  for (int index = 0; index < kChannelCount; ++index) {
    mixChannel(index, readInput(settings_[index].inputId),
               masterGain_ * (1 - sceneState.fadeAmount));
  }
  for (size_t index = 0; index < output_.size(); index += kAudioChannelCount) {
    masterPeaks_ = glm::max(masterPeaks_, glm::abs(glm::vec2(output_[index], output_[index + 1])));
  }
  reportLevels(tick.getSampleCount());
}

void AudioMixer::mixChannel(int index, std::span<const float> input, float masterGain) {
  const auto& settings = settings_[index];
  auto& state = states_[index];
  const float channelGain = glm::mix(settings.fromGain, settings.toGain, transitionPosition_);
  const glm::vec2 startGains = state.gains;
  state.gains = settings.panGains * channelGain * masterGain;

  for (size_t offset = 0; offset < input.size(); offset += kAudioChannelCount) {
    const glm::vec2 sample(input[offset], input[offset + 1]);
    const glm::vec2 gains = glm::mix(startGains, state.gains,
                                     static_cast<float>(offset) / static_cast<float>(input.size()));
    output_[offset] += sample.x * gains.x;
    output_[offset + 1] += sample.y * gains.y;
    state.peak =
        std::max({state.peak, std::abs(sample.x) * channelGain, std::abs(sample.y) * channelGain});
  }
}

void AudioMixer::reportLevels(int sampleCount) {
  unreportedSampleCount_ += sampleCount;
  if (unreportedSampleCount_ < kLevelIntervalSampleCount) {
    return;
  }
  unreportedSampleCount_ %= kLevelIntervalSampleCount;

  auto channels = Json::array();
  for (int index = 0; index < kChannelCount; ++index) {
    if (!settings_[index].inputId.empty()) {
      channels.push_back(
          {{"index", index + 1}, {"peak", std::exchange(states_[index].peak, 0.0F)}});
    }
  }
  events_.emit("audioLevels", {{"channels", channels},
                               {"master", {{"left", masterPeaks_.x}, {"right", masterPeaks_.y}}}});
  masterPeaks_ = glm::vec2(0);
}

}  // namespace takedeck
