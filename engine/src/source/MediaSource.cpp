#include "source/MediaSource.h"

#include <algorithm>
#include <cmath>

namespace takedeck {

namespace {

constexpr int64_t kMaxPositionUs = kMicrosecondsPerSecond * 60 * 60 * 24 * 7;
constexpr int kMaxStepCount = 1'000'000;
/** Longer steps are converted to a time with the clip's frame rate instead of being counted. */
constexpr int kMaxCountedStepCount = 32;
/** A running seek to within this distance of a newer one is completed, and brings it closer. */
constexpr int64_t kSeekInterruptDistanceUs = 2 * kMicrosecondsPerSecond;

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
    requestSeek(readNumber<int64_t>(command, "positionUs", 0, kMaxPositionUs));
  } else if (action == "step") {
    const int frameCount = readNumber(command, "frameCount", -kMaxStepCount, kMaxStepCount);
    pendingStepCount_ = std::clamp(pendingStepCount_ + frameCount, -kMaxStepCount, kMaxStepCount);
    isPlaying_ = false;
  } else {
    throw std::invalid_argument("action has the unknown value " + action);
  }
  isPositionChanged_ = true;
}

void MediaSource::requestSeek(int64_t positionUs) {
  pendingSeekUs_ = positionUs;
  pendingStepCount_ = 0;
  if (runningSeek_ && std::abs(positionUs - getPositionUs()) > kSeekInterruptDistanceUs) {
    decoders_->signals.isInterrupted = true;
  }
}

/** Returns the time that selects the frame for the playhead. */
int64_t MediaSource::getFrameTimeUs() const {
  return std::min(convertSamplesToUs(playheadIndex_) + kTimestampToleranceUs,
                  convertSamplesToUs(loopStartIndex_ + loopSampleCount_) - kTimestampToleranceUs);
}

void MediaSource::applyBudget() {
  const bool isBusy = isPlaying_ || hasPendingSeek() || runningSeek_;
  const auto usedBudget =
      hasStepHistory_ ? PausedClipBudget::StepHistory : PausedClipBudget::ReadAhead;
  if (decoders_ && !isBusy && usedBudget > budget_) {
    // A decoder returns its frame buffers to the system only when it is closed.
    getContext().backgroundTasks.dispose(std::move(decoders_));
    hasStepHistory_ = false;
  }
  if (!decoders_ && (isBusy || budget_ != PausedClipBudget::Nothing)) {
    decoders_ = std::make_shared<ClipDecoders>(getPath(), info_->durationUs,
                                               ClipVideoReader::EndBehavior::Loop);
    if (info_->hasAudio) {
      decoders_->audio.emplace(ClipAudioReader(getPath(), info_->durationUs), kAudioReadAheadCount);
    }
    if (!hasPendingSeek()) {
      startSeek(SeekKind::Position, getPositionUs(), 0, false);
    }
  }
}

void MediaSource::startSeek(SeekKind kind, int64_t positionUs, int frameOffset, bool keepsHistory) {
  playheadIndex_ = std::clamp<int64_t>(convertUsToSamples(positionUs), 0, loopSampleCount_);
  loopStartIndex_ = 0;
  runningSeek_ = kind;
  hasStepHistory_ = hasStepHistory_ || keepsHistory;
  decoders_->signals.playheadUs = 0;
  decoders_->signals.isInterrupted = false;
  // Reading ahead would discard the history.
  decoders_->video.setCapacity(keepsHistory ? 0 : kVideoReadAheadCount);
  decoders_->video.seek({getFrameTimeUs(), frameOffset, keepsHistory});
}

void MediaSource::startPendingSeek() {
  const int stepCount = std::exchange(pendingStepCount_, 0);
  // A playing clip that is moved to the very end would start from the top instead of stopping.
  const int64_t positionUs = std::min(
      std::exchange(pendingSeekUs_, std::nullopt).value_or(shownItem_.timeUs % info_->durationUs),
      convertSamplesToUs(loopSampleCount_ - (isPlaying_ ? 1 : 0)));
  const auto kind = stepCount == 0 ? SeekKind::Position : SeekKind::Step;
  if (std::abs(stepCount) <= kMaxCountedStepCount || info_->frameRate <= 0) {
    startSeek(kind, positionUs, stepCount, !isPlaying_);
  } else {
    const int64_t distanceUs = std::llround(stepCount / info_->frameRate * kMicrosecondsPerSecond);
    startSeek(kind, positionUs + distanceUs, 0, !isPlaying_);
  }
}

void MediaSource::finishSeek() {
  const auto* item = runningSeek_ ? decoders_->video.peek(isSimulatedTime()) : nullptr;
  if (item == nullptr) {
    return;
  }
  shownItem_ = *item;
  decoders_->video.pop();
  if (std::exchange(runningSeek_, std::nullopt) == SeekKind::Step) {
    playheadIndex_ =
        std::clamp<int64_t>(convertUsToSamples(shownItem_.timeUs), 0, loopSampleCount_);
  }
  if (decoders_->audio) {
    decoders_->audio->seek(getPositionUs());
    isAudioSeeking_ = true;
  }
  isPositionChanged_ = true;
  reportPosition();
}

bool MediaSource::isAudioReady() {
  isAudioSeeking_ = isAudioSeeking_ && decoders_->audio->peek(isSimulatedTime()) == nullptr &&
                    !decoders_->audio->getErrorCode();
  return !isAudioSeeking_;
}

void MediaSource::advance(const FrameTick& tick) {
  samples_.clear();
  if (auto info = takeOpenedFile()) {
    info_ = std::move(info);
    shownItem_.frame = std::exchange(info_->firstFrame, nullptr);
    loopSampleCount_ = std::max<int64_t>(1, convertUsToSamples(info_->durationUs));
    info_->durationUs = convertSamplesToUs(loopSampleCount_);
  }
  if (!info_) {
    return;
  }
  applyBudget();
  if (!decoders_) {
    reportPosition();
    return;
  }
  if (const auto errorCode = decoders_->video.getErrorCode()) {
    getContext().backgroundTasks.dispose(std::move(decoders_));
    info_.reset();
    runningSeek_.reset();
    emitFailure(*errorCode);
    return;
  }

  finishSeek();
  if (!runningSeek_ && hasPendingSeek()) {
    startPendingSeek();
    finishSeek();
  }
  if (runningSeek_) {
    return;
  }
  if (isPlaying_ && isAudioReady()) {
    play(tick.getSampleCount());
  } else {
    holdFrame();
  }
  reportPosition();
}

void MediaSource::updateFrame() {
  const int64_t timeUs = getFrameTimeUs();
  while (shownItem_.endUs <= timeUs) {
    decoders_->video.setCapacity(kVideoReadAheadCount);
    const auto* item = decoders_->video.peek(isSimulatedTime());
    if (item == nullptr || item->timeUs > timeUs) {
      return;
    }
    shownItem_ = *item;
    decoders_->video.pop();
  }
}

void MediaSource::holdFrame() {
  decoders_->signals.playheadUs = 0;
  updateFrame();
  const auto* nextItem = decoders_->video.peek(false);
  const bool isFrameSkipped = shownItem_.endUs <= getFrameTimeUs() && nextItem != nullptr &&
                              nextItem->timeUs > getFrameTimeUs();
  if (isFrameSkipped) {
    startSeek(SeekKind::Position, getPositionUs(), 0, false);
  }
}

void MediaSource::play(int sampleCount) {
  if (playheadIndex_ == loopStartIndex_ + loopSampleCount_) {
    loopStartIndex_ = playheadIndex_;
  }
  decoders_->signals.playheadUs = convertSamplesToUs(playheadIndex_);
  decoders_->video.setCapacity(kVideoReadAheadCount);
  updateFrame();
  movePlayhead(sampleCount);
}

void MediaSource::movePlayhead(int sampleCount) {
  const int64_t remainingCount = loopStartIndex_ + loopSampleCount_ - playheadIndex_;
  const int64_t playedCount =
      isLooping_ ? sampleCount : std::min<int64_t>(sampleCount, remainingCount);
  if (decoders_->audio) {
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
  while (const auto* item = decoders_->audio->peek(isSimulatedTime())) {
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
    decoders_->audio->pop();
  }
}

void MediaSource::reportPosition() {
  if (std::exchange(isPositionChanged_, false)) {
    emitEvent("mediaPosition", {{"positionUs", getPositionUs()}, {"isPlaying", isPlaying_}});
  }
}

}  // namespace takedeck
