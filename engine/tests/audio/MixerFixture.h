#pragma once

#include <gmock/gmock.h>

#include <map>

#include "audio/AudioMixer.h"

namespace takedeck::test {

/** Returns the value of both audio channels at a sample index. */
using Signal = std::function<float(int64_t sampleIndex)>;
/** One audio channel. */
using Samples = std::vector<float>;

/** A cosine. At a multiple of 30 Hz, every frame begins on a peak, where a cut clicks most. */
Signal createTone(double frequencyHz, float amplitude);
/** One sample of `amplitude` at `sampleIndex`, in silence. */
Signal createImpulse(int64_t sampleIndex, float amplitude);
Json readEqualizerFixture();

float measurePeak(const Samples& samples);
/** The level of a tone relative to one of `referenceAmplitude`. */
double measureGainDb(const Samples& samples, float referenceAmplitude);
/** The largest difference between adjacent samples. */
float measureMaxStep(const Samples& samples);
Samples extractSide(std::span<const float> block, int sideIndex);

/** Runs the mixer alone at 30 fps. Channel 1 plays the input "tone" at unity gain. */
class MixerFixture : public testing::Test {
 protected:
  static constexpr float kAmplitude = 0.1F;
  static constexpr int kFrameSampleCount = 1600;
  /** About twice the largest step of the default tone, and 1/30 of the step of a hard cut. */
  static constexpr float kMaxSmoothStep = kAmplitude / 30;

  MixerFixture();

  /** Applies `fields` to channel `index`, which starts at unity gain, and sends the mix. */
  void updateChannel(const Json& fields, int index = 1);
  void updateMix(const Json& fields);
  void setGain(float gain) { updateChannel({{"fromGain", gain}, {"toGain", gain}}); }

  /** Mixes `frameCount` frames, and returns one side of their output. */
  Samples record(int frameCount, int sideIndex = 0);
  /** Lets ramps and filters settle, then records 100 ms. */
  Samples recordSettled(int sideIndex = 0);
  /** Records from before `change` until after it has settled. */
  Samples recordAround(const std::function<void()>& change);

  std::vector<Json> getEvents(const std::string& type) const;
  Json getLastLevels() const { return getEvents("audioLevels").back(); }

  std::map<std::string, Signal> inputs{{"tone", createTone(120, kAmplitude)}};
  FrameTick tick;
  SceneState sceneState{std::make_shared<Scene>()};
  std::vector<Json> events;
  std::shared_ptr<MonitorAudioQueue> monitorQueue = std::make_shared<MonitorAudioQueue>();
  EngineContext context;
  AudioMixer mixer;

 private:
  Json command_;
};

}  // namespace takedeck::test
