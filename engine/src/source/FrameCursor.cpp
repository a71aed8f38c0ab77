#include "source/FrameCursor.h"

#include <algorithm>
#include <cmath>

#include "core/EngineError.h"

extern "C" {
#include <libavutil/imgutils.h>
}

namespace takedeck {

namespace {

/** Covers the read-ahead queue, so that a step from the frame on screen needs no seek. */
constexpr int kMinHistoryCount = 8;
constexpr int kMaxHistoryCount = 120;
constexpr int kMaxHistoryByteCount = 96 << 20;
/** Up to the first distance, decoding on is faster than any seek. Beyond the second, never. */
constexpr int64_t kNearDistanceUs = 100'000;
constexpr int64_t kFarDistanceUs = 10 * kMicrosecondsPerSecond;

size_t getMaxHistoryCount(const AVFrame& picture) {
  const int byteCount = av_image_get_buffer_size(static_cast<AVPixelFormat>(picture.format),
                                                 picture.width, picture.height, 1);
  return std::clamp(kMaxHistoryByteCount / std::max(1, byteCount), kMinHistoryCount,
                    kMaxHistoryCount);
}

}  // namespace

bool FrameCursor::decodeNextFrame() {
  auto picture = decoder_.decodeFrame();
  if (!picture) {
    return false;
  }
  maxHistoryCount_ = getMaxHistoryCount(*picture);
  int64_t timeUs = decoder_.getPositionUs(*picture);
  if (!window_.empty() && timeUs <= window_.back().timeUs) {
    // AVI gives no timestamp to the frames that are drained from the decoder at the end.
    const size_t count = window_.size();
    const int64_t intervalUs = count > 1 ? window_.back().timeUs - window_[count - 2].timeUs : 1;
    timeUs = window_.back().timeUs + intervalUs;
  }
  window_.push_back({timeUs, std::move(picture)});
  return true;
}

void FrameCursor::clearWindow() {
  window_.clear();
  index_ = 0;
  setDropsFrames(false);
  hasDroppedFrames_ = false;
}

bool FrameCursor::isReachableWithoutSeek(int64_t positionUs) const {
  if (window_.empty() || hasDroppedFrames_ || positionUs < window_.front().timeUs) {
    return false;
  }
  const int64_t distanceUs = positionUs - window_.back().timeUs;
  if (distanceUs <= kNearDistanceUs) {
    return true;
  }
  const auto keyframeUs = decoder_.findKeyframeUs(positionUs);
  return distanceUs <= kFarDistanceUs && keyframeUs && *keyframeUs <= window_.back().timeUs;
}

void FrameCursor::seekBefore(int64_t positionUs) {
  // A seek can land late: in containers without an index, and before a reordered keyframe.
  for (int64_t marginUs = 0;; marginUs = std::max(kMicrosecondsPerSecond, marginUs * 2)) {
    const int64_t startUs = std::max<int64_t>(0, positionUs - marginUs);
    clearWindow();
    decoder_.seek(startUs);
    const auto isBeforePosition = [&] {
      return window_.front().picture->best_effort_timestamp != AV_NOPTS_VALUE &&
             getTimeUs() <= positionUs;
    };
    if (decodeNextFrame() && (startUs == 0 || isBeforePosition())) {
      return;
    }
    if (startUs == 0) {
      throw EngineError("damagedFile", "The clip has no decodable picture");
    }
  }
}

size_t FrameCursor::getHistoryCapacity() const {
  return keepsHistory_ ? maxHistoryCount_ : kMinHistoryCount;
}

/** Returns the time before which frames would leave the history on the way to `positionUs`. */
std::optional<int64_t> FrameCursor::findDropEndUs(int64_t positionUs) const {
  // Older codecs come in containers whose packet and frame timestamps differ.
  const AVCodecID codecId = decoder_.getStream().codecpar->codec_id;
  const double frameRate = decoder_.getFrameRate();
  if ((codecId != AV_CODEC_ID_H264 && codecId != AV_CODEC_ID_HEVC) || !(frameRate > 0)) {
    return std::nullopt;
  }
  const int64_t dropEndUs =
      positionUs - std::llround((getHistoryCapacity() + 1) * kMicrosecondsPerSecond / frameRate);
  return dropEndUs > window_.back().timeUs ? std::optional(dropEndUs) : std::nullopt;
}

void FrameCursor::decodeUpTo(int64_t positionUs, const std::function<bool()>& isInterrupted) {
  while (!isInterrupted() && getNextTimeUs().value_or(INT64_MAX) <= positionUs) {
    moveForward();
  }
}

void FrameCursor::moveTo(int64_t positionUs, const std::function<bool()>& isInterrupted) {
  if (!isReachableWithoutSeek(positionUs)) {
    seekBefore(positionUs);
  }
  while (index_ > 0 && getTimeUs() > positionUs) {
    --index_;
  }
  const auto dropEndUs = findDropEndUs(positionUs);
  if (!dropEndUs) {
    decodeUpTo(positionUs, isInterrupted);
    return;
  }

  decoder_.dropFramesBefore(*dropEndUs);
  decodeUpTo(positionUs, isInterrupted);
  setDropsFrames(false);
  if (getTimeUs() >= *dropEndUs) {
    for (; window_.front().timeUs < *dropEndUs; --index_) {
      window_.pop_front();
    }
  } else if (isInterrupted()) {
    hasDroppedFrames_ = true;
  } else {
    // The visible frame is far longer than the frame rate says, so it may have been dropped.
    seekBefore(positionUs);
    decodeUpTo(positionUs, isInterrupted);
  }
}

bool FrameCursor::moveForward() {
  if (!getNextTimeUs()) {
    return false;
  }
  ++index_;
  while (index_ > getHistoryCapacity()) {
    window_.pop_front();
    --index_;
  }
  return true;
}

bool FrameCursor::skipToKeyframe(int64_t positionUs) {
  clearWindow();
  decoder_.skipToKeyframe(positionUs);
  return decodeNextFrame();
}

void FrameCursor::setDropsFrames(bool dropsFrames) {
  decoder_.dropFramesBefore(dropsFrames ? INT64_MAX : INT64_MIN);
  hasDroppedFrames_ = hasDroppedFrames_ || dropsFrames;
}

std::optional<int64_t> FrameCursor::getNextTimeUs() {
  if (index_ + 1 == window_.size() && !decodeNextFrame()) {
    return std::nullopt;
  }
  return window_[index_ + 1].timeUs;
}

VideoFramePtr FrameCursor::getFrame() {
  Entry& entry = window_[index_];
  if (!entry.frame) {
    entry.frame = converter_.convert(std::move(entry.picture), decoder_.getStream());
  }
  return entry.frame;
}

}  // namespace takedeck
