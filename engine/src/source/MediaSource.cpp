#include "source/MediaSource.h"

#include <algorithm>

namespace takedeck {

namespace {

constexpr size_t kVideoQueueCapacity = 6;
constexpr size_t kAudioQueueCapacity = 32;
/** Containers round timestamps, Matroska to whole milliseconds. */
constexpr int64_t kTimestampToleranceUs = 1000;
constexpr int64_t kMaxPositionUs = kMicrosecondsPerSecond * 60 * 60 * 24 * 7;

}  // namespace

MediaSource::MediaSource(EngineContext& context, const Json& descriptor)
    : FileSource(context, descriptor, MediaKind::Clip),
      isLooping_(readBoolean(descriptor, "loop")) {}

bool MediaSource::updateDescriptor(const Json& descriptor) {
  if (readString(descriptor, "kind") != "media" || readString(descriptor, "path") != getPath()) {
    return false;
  }
  isLooping_ = readBoolean(descriptor, "loop");
  return true;
}

void MediaSource::applyControl(const Json& command) {
  const auto action = readString(command, "action");
  if (action == "play" || action == "pause") {
    isPlaying_ = action == "play";
  } else if (action == "seek") {
    pendingSeekUs_ = readNumber<int64_t>(command, "positionUs", 0, kMaxPositionUs);
  } else {
    throw std::invalid_argument("action has the unknown value " + action);
  }
  isPositionChanged_ = true;
}

void MediaSource::startReaders(const MediaInfo& info) {
  frame_ = info.firstFrame;
  loopSampleCount_ = std::max<int64_t>(1, convertUsToSamples(info.durationUs));
  videoQueue_.emplace(ClipVideoReader(getPath(), info.durationUs), kVideoQueueCapacity);
  if (info.hasAudio) {
    audioQueue_.emplace(ClipAudioReader(getPath(), info.durationUs), kAudioQueueCapacity);
  }
  isWaitingForSeek_ = true;
}

void MediaSource::applyPendingSeek() {
  if (!pendingSeekUs_) {
    return;
  }
  playheadIndex_ = std::min(convertUsToSamples(*pendingSeekUs_), loopSampleCount_ - 1);
  loopStartIndex_ = 0;
  pendingSeekUs_.reset();
  videoQueue_->seek(convertSamplesToUs(playheadIndex_));
  if (audioQueue_) {
    audioQueue_->seek(convertSamplesToUs(playheadIndex_));
  }
  isWaitingForSeek_ = true;
}

void MediaSource::advance(const FrameTick& tick) {
  samples_.clear();
  if (const auto info = takeOpenedFile()) {
    startReaders(*info);
  }
  if (!videoQueue_) {
    return;
  }
  if (const auto errorCode = videoQueue_->getErrorCode()) {
    videoQueue_.reset();
    emitFailure(*errorCode);
    return;
  }

  applyPendingSeek();
  isWaitingForSeek_ = isWaitingForSeek_ && videoQueue_->peek(isSimulatedTime()) == nullptr;
  if (isWaitingForSeek_) {
    return;
  }
  if (isPlaying_ && playheadIndex_ == loopStartIndex_ + loopSampleCount_) {
    loopStartIndex_ = playheadIndex_;
  }
  updateFrame();
  if (isPlaying_) {
    movePlayhead(tick.getSampleCount());
  }
  reportPosition();
}

void MediaSource::updateFrame() {
  const int64_t loopEndUs = convertSamplesToUs(loopStartIndex_ + loopSampleCount_);
  const int64_t timeUs = std::min(convertSamplesToUs(playheadIndex_) + kTimestampToleranceUs,
                                  loopEndUs - kTimestampToleranceUs);
  while (const auto* item = videoQueue_->peek(isSimulatedTime())) {
    if (item->timeUs > timeUs) {
      return;
    }
    frame_ = item->frame;
    videoQueue_->pop();
  }
}

void MediaSource::movePlayhead(int sampleCount) {
  const int64_t remainingCount = loopStartIndex_ + loopSampleCount_ - playheadIndex_;
  const int64_t playedCount =
      isLooping_ ? sampleCount : std::min<int64_t>(sampleCount, remainingCount);
  if (audioQueue_) {
    samples_.assign(sampleCount * kAudioChannelCount, 0.0F);
    readAudio(playedCount);
  }
  playheadIndex_ += playedCount;
  if (isLooping_) {
    loopStartIndex_ = playheadIndex_ / loopSampleCount_ * loopSampleCount_;
  } else if (playedCount == remainingCount) {
    isPlaying_ = false;
  }
  isPositionChanged_ = true;
}

void MediaSource::readAudio(int64_t sampleCount) {
  const int64_t endIndex = playheadIndex_ + sampleCount;
  while (const auto* item = audioQueue_->peek(isSimulatedTime())) {
    const int64_t overlapStart = std::max(item->startSampleIndex, playheadIndex_);
    const int64_t overlapEnd = std::min(item->getEndSampleIndex(), endIndex);
    if (overlapStart < overlapEnd) {
      std::copy_n(
          item->samples.begin() + (overlapStart - item->startSampleIndex) * kAudioChannelCount,
          (overlapEnd - overlapStart) * kAudioChannelCount,
          samples_.begin() + (overlapStart - playheadIndex_) * kAudioChannelCount);
    }
    if (item->getEndSampleIndex() > endIndex) {
      return;
    }
    audioQueue_->pop();
  }
}

void MediaSource::reportPosition() {
  if (std::exchange(isPositionChanged_, false)) {
    emitEvent("mediaPosition",
              {{"positionUs", convertSamplesToUs(playheadIndex_ - loopStartIndex_)},
               {"isPlaying", isPlaying_}});
  }
}

}  // namespace takedeck
