#include <cmath>
#include <numbers>

#include "support/EngineHarness.h"

namespace takedeck::test {

namespace {

constexpr double kAmplitude = 0.5;
constexpr int kFrequencyHz = 440;
const std::string kPictureInput = "-f lavfi -i color=red:64x36:r=30:d=2 ";

/** A 2 s tone in every channel of `layout`. It has whole periods, so its loop is seamless. */
std::string getToneInput(int sampleRate, const std::string& layout) {
  return "-f lavfi -i 'aevalsrc=0.5*sin(880*PI*t):d=3:s=" + std::to_string(sampleRate) +
         ":c=" + layout + ",atrim=end=2' ";
}

/** Returns the largest difference between `samples` and the tone from `startIndex`. */
double getToneError(std::span<const float> samples, int64_t startIndex) {
  double error = 0;
  for (const float sample : samples) {
    const double phase = 2 * std::numbers::pi * kFrequencyHz * startIndex++ / kSampleRate;
    error = std::max(error, std::abs(sample - kAmplitude * std::sin(phase)));
  }
  return error;
}

}  // namespace

/** Reads a looping clip's sound before the mixer. */
class ClipSoundTest : public testing::Test {
 protected:
  void playClip(const std::string& fileName, const std::string& arguments) {
    auto descriptor = createMediaSource("clip", media.generateFile(fileName, arguments));
    descriptor["loop"] = true;
    clip.emplace(engine.getContext(), descriptor);
    clip->applyControl(createMediaCommand("clip", "play"));
  }

  std::vector<float> readLeftChannel(int frameCount) {
    std::vector<float> samples;
    for (int frameIndex = 0; frameIndex < frameCount; ++frameIndex) {
      clip->advance({});
      for (size_t index = 0; index < clip->getAudio().size(); index += kAudioChannelCount) {
        samples.push_back(clip->getAudio()[index]);
      }
    }
    return samples;
  }

  TestMedia media;
  EngineHarness engine;
  std::optional<MediaSource> clip;
};

TEST_F(ClipSoundTest, M3LoopsATone100TimesWithoutAGapOrDrift) {
  playClip("tone.mov", kPictureInput + getToneInput(48'000, "stereo") + "-c:a pcm_s16le");
  const auto samples = readLeftChannel(100 * 60);
  ASSERT_EQ(samples.size(), 200 * kSampleRate);
  EXPECT_LT(getToneError(samples, 0), 0.001);
}

TEST_F(ClipSoundTest, M3LoopsAResampledMonoToneWithoutAClick) {
  playClip("tone.mov", kPictureInput + getToneInput(44'100, "mono") + "-c:a pcm_s16le");
  EXPECT_LT(getToneError(readLeftChannel(100 * 60), 0), 0.01);
}

TEST_F(ClipSoundTest, M3LoopsAnAacToneWithoutPrimingOrPadding) {
  playClip("tone.mp4", kPictureInput + getToneInput(44'100, "mono") + "-c:a aac -b:a 192k");
  EXPECT_LT(getToneError(readLeftChannel(100 * 60), 0), 0.05);
}

TEST_F(ClipSoundTest, M5MixesSurroundSoundDownAtItsPitch) {
  playClip("surround.mov", kPictureInput + getToneInput(48'000, "5.1") + "-c:a pcm_s16le");
  EXPECT_LT(getToneError(readLeftChannel(30), 0), 0.01);
}

TEST_F(ClipSoundTest, StartsAtTheSampleOfASeek) {
  playClip("tone.mp4", kPictureInput + getToneInput(48'000, "mono") + "-c:a aac -b:a 192k");
  auto command = createMediaCommand("clip", "seek");
  command["positionUs"] = 1'001'000;
  clip->applyControl(command);
  EXPECT_LT(getToneError(readLeftChannel(10), 48'048), 0.05);
}

TEST_F(ClipSoundTest, M5PlaysAClipWithoutSoundSilently) {
  playClip("silent.mp4", kPictureInput);
  EXPECT_THAT(readLeftChannel(10), testing::IsEmpty());
  EXPECT_NE(clip->getFrame(), nullptr);
}

}  // namespace takedeck::test
