#include "source/ClipAudioReader.h"

#include <algorithm>

namespace takedeck {

void ClipAudioReader::seek(int64_t positionUs) {
  if (!decoder_) {
    decoder_.emplace(path_, AVMEDIA_TYPE_AUDIO);
  }
  decoder_->seek(positionUs);
  resampler_ = AudioResampler();
  loopStartIndex_ = 0;
  nextSampleIndex_.reset();
}

ClipAudioReader::Item ClipAudioReader::readItem() {
  const auto frame = decoder_->decodeFrame();
  if (!frame) {
    const int64_t nextLoopStartIndex = loopStartIndex_ + loopSampleCount_;
    seek(0);
    loopStartIndex_ = nextLoopStartIndex;
    return {nextLoopStartIndex, {}};
  }

  const int64_t startIndex =
      std::min(loopSampleCount_,
               nextSampleIndex_.value_or(convertUsToSamples(decoder_->getPositionUs(*frame))));
  auto samples = resampler_.convert(*frame);
  // The encoder's padding after the end of the clip would overlap the next loop.
  const int64_t sampleCount =
      std::min<int64_t>(samples.size() / kAudioChannelCount, loopSampleCount_ - startIndex);
  samples.resize(sampleCount * kAudioChannelCount);
  nextSampleIndex_ = startIndex + sampleCount;
  return {loopStartIndex_ + startIndex, std::move(samples)};
}

}  // namespace takedeck
