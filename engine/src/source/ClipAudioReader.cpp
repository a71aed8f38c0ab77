#include "source/ClipAudioReader.h"

#include <algorithm>

namespace takedeck {

namespace {

/** The first frames after a seek are incomplete in codecs whose frames overlap. */
constexpr int64_t kPrerollUs = 100'000;
/** Samples follow each other without a gap while their timestamps are this close. */
constexpr int64_t kTimestampToleranceSampleCount = convertUsToSamples(20'000);
constexpr int64_t kLoopToleranceSampleCount = convertUsToSamples(3'000);

}  // namespace

void ClipAudioReader::seek(int64_t positionUs) {
  if (!decoder_) {
    decoder_.emplace(path_, AVMEDIA_TYPE_AUDIO);
  }
  decoder_->seek(std::max<int64_t>(0, positionUs - kPrerollUs));
  resampler_ = AudioResampler();
  loopStartIndex_ = 0;
  nextSampleIndex_.reset();
}

FfmpegPtr<AVFrame> ClipAudioReader::decodeFrame() {
  while (auto frame = decoder_->decodeFrame()) {
    // Priming before the first picture and padding after the last would overlap the next loop.
    const int64_t startIndex =
        av_rescale(decoder_->getPositionUs(*frame), frame->sample_rate, kMicrosecondsPerSecond);
    const int64_t endIndex = av_rescale(loopSampleCount_, frame->sample_rate, kSampleRate);
    if (startIndex >= endIndex) {
      break;
    }
    if (startIndex + frame->nb_samples > 0) {
      frame->nb_samples = std::min<int64_t>(frame->nb_samples, endIndex - startIndex);
      return frame;
    }
  }
  return nullptr;
}

ClipAudioReader::Item ClipAudioReader::readItem() {
  const auto frame = decodeFrame();
  if (!frame) {
    // The resampler continues into the next loop, because it still holds the last samples.
    decoder_->seek(0);
    loopStartIndex_ += loopSampleCount_;
    isAtLoopStart_ = true;
    // An empty item lets the playhead pass a clip whose sound has no decodable frame.
    return {loopStartIndex_ - kLoopToleranceSampleCount, {}};
  }

  const int64_t timestampIndex =
      loopStartIndex_ + convertUsToSamples(decoder_->getPositionUs(*frame));
  const int64_t tolerance = std::exchange(isAtLoopStart_, false) ? kLoopToleranceSampleCount
                                                                 : kTimestampToleranceSampleCount;
  const bool isContinuous =
      nextSampleIndex_ && std::abs(timestampIndex - *nextSampleIndex_) <= tolerance;
  Item item{isContinuous ? *nextSampleIndex_ : timestampIndex, resampler_.convert(*frame)};
  nextSampleIndex_ = item.getEndSampleIndex();
  return item;
}

}  // namespace takedeck
