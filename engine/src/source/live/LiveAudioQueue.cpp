#include "source/live/LiveAudioQueue.h"

#include <algorithm>

#include "audio/AudioBlock.h"

namespace takedeck {

namespace {

constexpr int kMaxSampleCount = 2 * kSampleRate;
/** A timestamp further from the end of the previous block marks a gap. */
constexpr int64_t kMaxTimestampJitterUs = 50'000;
constexpr int64_t kTimestampSmoothingUs = 2'000'000;
/** The range of timing errors that resampling corrects. Early sound would soon run out. */
constexpr int64_t kMaxEarlinessUs = 8'000;
constexpr int64_t kMaxLatenessUs = 40'000;
/** The time constant of that correction, and its largest change of pitch: 3.5 cents. */
constexpr double kCorrectionTimeUs = 5'000'000;
constexpr double kMaxStretch = 0.002;
/** Frame times are rounded, so consecutive reads may be this far apart. */
constexpr int64_t kRoundingSampleCount = 2;

int64_t convertClockTimeToSamples(int64_t timeUs) {
  return av_rescale(timeUs, kSampleRate, kMicrosecondsPerSecond);
}

}  // namespace

LiveAudioQueue::LiveAudioQueue()
    : fifo_(av_audio_fifo_alloc(AV_SAMPLE_FMT_FLT, kAudioChannelCount, kSampleRate / 4)) {}

void LiveAudioQueue::reset() {
  av_audio_fifo_reset(fifo_.get());
  resampler_ = AudioResampler();
  expectedTimestampUs_.reset();
  isAligned_ = false;
}

int64_t LiveAudioQueue::smoothTimestamp(const AVFrame& block, int64_t timestampUs) {
  const int64_t durationUs =
      av_rescale(block.nb_samples, kMicrosecondsPerSecond, block.sample_rate);
  const int64_t errorUs = timestampUs - expectedTimestampUs_.value_or(timestampUs);
  if (expectedTimestampUs_ && std::abs(errorUs) < kMaxTimestampJitterUs) {
    timestampUs =
        *expectedTimestampUs_ + errorUs * durationUs / (durationUs + kTimestampSmoothingUs);
  }
  expectedTimestampUs_ = timestampUs + durationUs;
  return timestampUs;
}

int64_t LiveAudioQueue::writeBlock(const AVFrame& block, int64_t dueTimeUs) {
  if (!startIndex_) {
    return dueTimeUs;
  }
  const int64_t startTimeUs =
      av_rescale(*startIndex_ + getSampleCount(), kMicrosecondsPerSecond, kSampleRate) +
      resampler_.getDelayUs();
  const int64_t earlinessUs = dueTimeUs - startTimeUs;
  isAligned_ = isAligned_ && earlinessUs <= kMaxEarlinessUs && earlinessUs >= -kMaxLatenessUs;
  const double stretch = isAligned_ ? static_cast<double>(earlinessUs) / kCorrectionTimeUs : 0;
  resampler_.setStretch(std::clamp(stretch, -kMaxStretch, kMaxStretch));
  auto samples = resampler_.convert(block);
  if (isAligned_) {
    appendSamples(samples);
    return startTimeUs;
  }

  const int64_t gapCount =
      std::min<int64_t>(convertClockTimeToSamples(earlinessUs), kMaxSampleCount);
  if (gapCount > 0) {
    std::vector<float> silence(gapCount * kAudioChannelCount);
    appendSamples(silence);
  }
  const size_t skippedValueCount = std::max<int64_t>(0, -gapCount) * kAudioChannelCount;
  if (skippedValueCount < samples.size()) {
    isAligned_ = true;
    isAfterSilence_ = true;
    appendSamples(std::span(samples).subspan(skippedValueCount));
  }
  return dueTimeUs;
}

void LiveAudioQueue::appendSamples(std::span<float> samples) {
  if (std::exchange(isAfterSilence_, false)) {
    fadeInStart(samples);
  }
  void* data = samples.data();
  av_audio_fifo_write(fifo_.get(), &data, static_cast<int>(samples.size() / kAudioChannelCount));
  discardSamples(std::max(0, getSampleCount() - kMaxSampleCount));
}

void LiveAudioQueue::discardSamples(int64_t sampleCount) {
  av_audio_fifo_drain(fifo_.get(),
                      static_cast<int>(std::min<int64_t>(sampleCount, getSampleCount())));
  *startIndex_ += sampleCount;
}

void LiveAudioQueue::readSamples(int64_t timeUs, std::span<float> samples) {
  const int64_t readIndex = convertClockTimeToSamples(timeUs);
  const int64_t missedCount = readIndex - startIndex_.value_or(readIndex);
  if (missedCount < -kRoundingSampleCount) {
    // The reader is so far behind that this period has left the queue.
    std::ranges::fill(samples, 0.0F);
    return;
  }
  if (missedCount > kRoundingSampleCount) {
    discardSamples(missedCount);
  }

  const auto sampleCount = static_cast<int>(samples.size() / kAudioChannelCount);
  void* data = samples.data();
  const int readCount = av_audio_fifo_read(fifo_.get(), &data, sampleCount);
  startIndex_ = readIndex + sampleCount;
  if (readCount < sampleCount) {
    const auto sound = samples.first(readCount * kAudioChannelCount);
    fadeOutEnd(sound);
    std::ranges::fill(samples.subspan(sound.size()), 0.0F);
    isAfterSilence_ = true;
  }
}

}  // namespace takedeck
