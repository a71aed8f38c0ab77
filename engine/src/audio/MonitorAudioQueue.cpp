#include "audio/MonitorAudioQueue.h"

#include <cmath>

#include "audio/AudioBlock.h"

namespace takedeck {

namespace {

constexpr double kAveragingWeight = 0.01;
constexpr int kDriftToleranceSampleCount = 5 * kSampleRate / 1000;

/** Fills `output` by linear interpolation, keeping the first and last sample of `input`. */
void stretchBlock(std::span<const float> input, std::span<float> output) {
  const int lastInputIndex = countSamples(input) - 1;
  const int lastOutputIndex = countSamples(output) - 1;
  for (int index = 0; index <= lastOutputIndex; ++index) {
    const double position = static_cast<double>(index) * lastInputIndex / lastOutputIndex;
    const int inputIndex = std::min(static_cast<int>(position), lastInputIndex - 1);
    const auto fraction = static_cast<float>(position - inputIndex);
    for (int side = 0; side < kAudioChannelCount; ++side) {
      output[2 * index + side] =
          std::lerp(input[2 * inputIndex + side], input[2 * inputIndex + 2 + side], fraction);
    }
  }
}

}  // namespace

int MonitorAudioQueue::updateDriftCorrection(int64_t queuedCount) {
  averageQueuedCount_ += (queuedCount - averageQueuedCount_) * kAveragingWeight;
  const double excessCount = averageQueuedCount_ - kReserveSampleCount;
  if (std::abs(excessCount) <= kDriftToleranceSampleCount) {
    return 0;
  }
  return excessCount > 0 ? -1 : 1;
}

void MonitorAudioQueue::write(std::span<const float> block) {
  const int64_t writeIndex = writeIndex_;
  const int64_t queuedCount = writeIndex - readIndex_;
  if (queuedCount > kMaxQueuedSampleCount) {
    return;
  }
  const int sampleCount = countSamples(block) + updateDriftCorrection(queuedCount);
  std::array<float, (kMaxBlockSampleCount + 1) * kAudioChannelCount> storage;
  const auto stretchedBlock = std::span(storage).first(sampleCount * kAudioChannelCount);
  stretchBlock(block, stretchedBlock);
  ring_.write(writeIndex, stretchedBlock);
  writeIndex_ = writeIndex + sampleCount;
}

void MonitorAudioQueue::read(std::span<float> block) {
  std::ranges::fill(block, 0.0F);
  const int requestedCount = countSamples(block);
  const int64_t readIndex = readIndex_;
  const int64_t queuedCount = writeIndex_ - readIndex;
  const bool isOverrun = queuedCount > kMaxQueuedSampleCount;

  if (!isPlaying_ && !isOverrun && prerollSampleCount_ < kReserveSampleCount) {
    prerollSampleCount_ += queuedCount > 0 ? requestedCount : 0;
    return;
  }

  // Playback stops while enough samples remain for a fade.
  const bool isStopping = isOverrun || queuedCount < requestedCount + kEdgeFadeSampleCount;
  const auto samples =
      block.first(std::min<int64_t>(queuedCount, requestedCount) * kAudioChannelCount);
  if (isPlaying_ || !isStopping) {
    ring_.read(readIndex, samples);
  }
  if (!isPlaying_) {
    fadeInStart(samples);
  }
  if (isStopping) {
    fadeOutEnd(samples);
    prerollSampleCount_ = 0;
  }
  isPlaying_ = !isStopping;
  readIndex_ = readIndex + (isStopping ? queuedCount : requestedCount);
}

}  // namespace takedeck
