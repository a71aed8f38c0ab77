#include "output/PacketQueue.h"

namespace takedeck {

void PacketQueue::push(const EncodedPacket& packet) {
  const std::lock_guard lock(mutex_);
  const bool isFull = byteCount_ + packet.data->size > maxByteCount_;
  isWaitingForKeyframe_ = isFull || (isWaitingForKeyframe_ && !packet.isVideoKeyframe());
  if (!isWaitingForKeyframe_) {
    byteCount_ += packet.data->size;
    packets_.push_back(packet);
    condition_.notify_one();
  }
}

void PacketQueue::close() {
  const std::lock_guard lock(mutex_);
  isClosed_ = true;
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
  byteCount_ -= packet.data->size;
  return packet;
}

}  // namespace takedeck
