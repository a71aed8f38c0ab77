#include "source/VideoWipePlayer.h"

#include <algorithm>
#include <cmath>

namespace takedeck {

VideoWipePlayer::VideoWipePlayer(std::string path, int64_t durationUs)
    : path_(std::move(path)),
      durationUs_(durationUs),
      decoders_(path_, durationUs_, ClipVideoReader::EndBehavior::Hold) {
  rewind();
}

void VideoWipePlayer::rewind() {
  if (!std::exchange(isRewound_, true)) {
    shownItem_ = {};
    decoders_.video.setCapacity(kVideoReadAheadCount);
    decoders_.video.seek({});
    isSeeking_ = true;
  }
}

bool VideoWipePlayer::isShown(int64_t timeUs) const {
  return shownItem_.timeUs <= timeUs && timeUs < shownItem_.endUs;
}

void VideoWipePlayer::takeDecodedFrames(int64_t timeUs, bool shouldWait) {
  while (isSeeking_ || shownItem_.endUs <= timeUs) {
    if (!isSeeking_) {
      decoders_.video.setCapacity(kVideoReadAheadCount);
    }
    const auto* item = decoders_.video.peek(shouldWait);
    if (item == nullptr) {
      return;
    }
    shownItem_ = *item;
    isSeeking_ = false;
    decoders_.video.pop();
  }
}

void VideoWipePlayer::moveTo(float position, bool shouldWait) {
  isRewound_ = false;
  const int64_t timeUs = std::min<int64_t>(
      std::llround(static_cast<double>(position) * durationUs_) + kTimestampToleranceUs,
      durationUs_ - 1);
  takeDecodedFrames(timeUs, shouldWait);
  if (isSeeking_ || isShown(timeUs)) {
    return;
  }
  // The position moved backward, or forward faster than the read-ahead. Reading ahead after a
  // backward move would discard the history that the next one needs.
  const bool isBackward = timeUs < shownItem_.timeUs;
  decoders_.video.setCapacity(isBackward ? 0 : kVideoReadAheadCount);
  decoders_.video.seek({.positionUs = timeUs, .keepsHistory = isBackward});
  isSeeking_ = true;
  takeDecodedFrames(timeUs, shouldWait);
}

}  // namespace takedeck
