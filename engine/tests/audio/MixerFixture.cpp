#include "audio/MixerFixture.h"

#include <cmath>
#include <fstream>
#include <numbers>
#include <numeric>

#include "support/Commands.h"

namespace takedeck::test {

Signal createTone(double frequencyHz, float amplitude) {
  return [=](int64_t sampleIndex) {
    return amplitude * std::cos(2 * std::numbers::pi * frequencyHz * sampleIndex / kSampleRate);
  };
}

Signal createImpulse(int64_t sampleIndex, float amplitude) {
  return [=](int64_t index) { return index == sampleIndex ? amplitude : 0; };
}

Json readEqualizerFixture() {
  return Json::parse(std::ifstream(FIXTURE_DIRECTORY "/equalizers.json"));
}

float measurePeak(const Samples& samples) {
  const auto [minimum, maximum] = std::ranges::minmax(samples);
  return std::max(-minimum, maximum);
}

double measureGainDb(const Samples& samples, float referenceAmplitude) {
  const double squareSum = std::inner_product(samples.begin(), samples.end(), samples.begin(), 0.0);
  return 20 * std::log10(std::sqrt(2 * squareSum / samples.size()) / referenceAmplitude);
}

float measureMaxStep(const Samples& samples) {
  float maxStep = 0;
  for (size_t index = 1; index < samples.size(); ++index) {
    maxStep = std::max(maxStep, std::abs(samples[index] - samples[index - 1]));
  }
  return maxStep;
}

Samples extractSide(std::span<const float> block, int sideIndex) {
  Samples samples;
  for (size_t index = sideIndex; index < block.size(); index += kAudioChannelCount) {
    samples.push_back(block[index]);
  }
  return samples;
}

MixerFixture::MixerFixture()
    : context({.monitorAudioQueue = monitorQueue},
              [this](const std::string& eventJson) { events.push_back(Json::parse(eventJson)); }),
      mixer(context),
      command_(createUnityMixCommand("tone")) {
  context.commands.dispatch(command_.dump());
}

void MixerFixture::updateChannel(const Json& fields, int index) {
  Json& channel = command_["mix"]["channels"][index - 1];
  if (channel.is_null()) {
    channel = createUnityMixCommand("tone")["mix"]["channels"][0];
    channel["index"] = index;
  }
  channel.merge_patch(fields);
  context.commands.dispatch(command_.dump());
}

void MixerFixture::updateMix(const Json& fields) {
  command_["mix"].update(fields);
  context.commands.dispatch(command_.dump());
}

Samples MixerFixture::record(int frameCount, int sideIndex) {
  std::vector<float> block;
  const auto readInput = [&](const std::string& inputId) {
    block.clear();
    if (const auto input = inputs.find(inputId); input != inputs.end()) {
      for (int index = 0; index < tick.getSampleCount(); ++index) {
        block.insert(block.end(), kAudioChannelCount, input->second(tick.sampleIndex + index));
      }
    }
    return std::span<const float>(block);
  };
  std::vector<float> output;
  for (int frameIndex = 0; frameIndex < frameCount; ++frameIndex) {
    mixer.mix(tick, sceneState, readInput);
    tick.sampleIndex += tick.getSampleCount();
    std::ranges::copy(mixer.getOutput(), std::back_inserter(output));
  }
  return extractSide(output, sideIndex);
}

Samples MixerFixture::recordSettled(int sideIndex) {
  record(6);
  return record(3, sideIndex);
}

Samples MixerFixture::recordAround(const std::function<void()>& change) {
  auto samples = recordSettled();
  change();
  std::ranges::copy(record(6), std::back_inserter(samples));
  return samples;
}

std::vector<Json> MixerFixture::getEvents(const std::string& type) const {
  std::vector<Json> matches;
  std::ranges::copy_if(events, std::back_inserter(matches),
                       [&](const Json& event) { return event["type"] == type; });
  return matches;
}

}  // namespace takedeck::test
