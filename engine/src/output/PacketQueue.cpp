#include "output/PacketQueue.h"

#include <algorithm>

namespace takedeck {

namespace {

constexpr int kAudioAgeFactor = 3;

}  // namespace

PacketQueue::PacketQueue(int64_t maxVideoDelayUs)
    : maxVideoAge_(convertUsToSamples(maxVideoDelayUs)) {}

void PacketQueue::push(const EncodedPacket& packet) {
  const std::lock_guard lock(mutex_);
  if (isClosed_) {
    return;
  }
  newestTimestamp_ = packet.frameTimestamp;
  if (packet.isVideo()) {
    countSkippedPictures(packet);
    isWaitingForKeyframe_ = isWaitingForKeyframe_ && !packet.isVideoKeyframe();
    if (isWaitingForKeyframe_) {
      ++droppedFrameCount_;
      return;
    }
  }
  packets_.push_back(packet);
  dropLateVideo();
  while (!packets_.empty() && getAge(packets_.front()) > kAudioAgeFactor * maxVideoAge_) {
    packets_.pop_front();
  }
  condition_.notify_one();
}

void PacketQueue::countSkippedPictures(const EncodedPacket& packet) {
  const int64_t gap = packet.frameTimestamp - nextVideoTimestamp_.value_or(packet.frameTimestamp);
  droppedFrameCount_ += gap / packet.data->duration;
  nextVideoTimestamp_ = packet.frameTimestamp + packet.data->duration;
}

void PacketQueue::dropLateVideo() {
  const auto oldestVideo = std::ranges::find_if(packets_, &EncodedPacket::isVideo);
  if (oldestVideo == packets_.end() || getAge(*oldestVideo) <= maxVideoAge_) {
    return;
  }
  const auto keyframe = std::find_if(oldestVideo, packets_.end(), [this](const auto& packet) {
    return packet.isVideoKeyframe() && getAge(packet) <= maxVideoAge_;
  });
  isWaitingForKeyframe_ = isWaitingForKeyframe_ || keyframe == packets_.end();
  const auto dropped = std::ranges::remove_if(oldestVideo, keyframe, &EncodedPacket::isVideo);
  droppedFrameCount_ += std::ssize(dropped);
  packets_.erase(dropped.begin(), dropped.end());
}

int64_t PacketQueue::getAge(const EncodedPacket& packet) const {
  return newestTimestamp_ - packet.frameTimestamp;
}

void PacketQueue::close(std::optional<std::string> errorCode) {
  const std::lock_guard lock(mutex_);
  if (!std::exchange(isClosed_, true)) {
    errorCode_ = std::move(errorCode);
  }
  condition_.notify_one();
}

std::optional<EncodedPacket> PacketQueue::pop() {
  std::unique_lock lock(mutex_);
  condition_.wait(lock, [this] { return isClosed_ || !packets_.empty(); });
  if (packets_.empty()) {
    return std::nullopt;
  }
  auto packet = std::move(packets_.front());
  packets_.pop_front();
  return packet;
}

std::optional<std::string> PacketQueue::getErrorCode() const {
  const std::lock_guard lock(mutex_);
  return errorCode_;
}

PacketQueue::Health PacketQueue::getHealth() const {
  const std::lock_guard lock(mutex_);
  const int64_t age = packets_.empty() ? 0 : std::min(getAge(packets_.front()), maxVideoAge_);
  return {droppedFrameCount_,
          isWaitingForKeyframe_ ? 1 : static_cast<double>(age) / static_cast<double>(maxVideoAge_)};
}

}  // namespace takedeck
