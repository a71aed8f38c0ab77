#pragma once

#include <cstdint>

#include "core/Clock.h"

namespace takedeck {

/** All audio inside the engine is interleaved stereo float at this rate. */
constexpr int kSampleRate = 48'000;
constexpr int kAudioChannelCount = 2;

struct Size {
  int width = 0;
  int height = 0;
  bool operator==(const Size&) const = default;
};

struct VideoFormat {
  Size size{1280, 720};
  /** Divides kSampleRate, so that every frame has the same sample count. */
  int frameRate = 30;
  bool operator==(const VideoFormat&) const = default;
};

/** One frame period of the render thread. */
struct FrameTick {
  VideoFormat format;
  /** Samples per channel since the engine started: the timeline of all outputs. */
  int64_t sampleIndex = 0;
  /** The clock's time at which the frame was due. */
  int64_t timeUs = 0;
  /** The render thread is behind: outputs repeat their last picture, and audio continues. */
  bool isLate = false;

  int getSampleCount() const { return kSampleRate / format.frameRate; }
};

constexpr int64_t convertSamplesToUs(int64_t sampleCount) {
  return sampleCount * kMicrosecondsPerSecond / kSampleRate;
}

/** Rounds to the nearest sample. */
constexpr int64_t convertUsToSamples(int64_t timeUs) {
  const int64_t half = timeUs < 0 ? -kMicrosecondsPerSecond / 2 : kMicrosecondsPerSecond / 2;
  return (timeUs * kSampleRate + half) / kMicrosecondsPerSecond;
}

}  // namespace takedeck
