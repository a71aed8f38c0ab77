#pragma once

#include <condition_variable>
#include <deque>
#include <mutex>
#include <optional>

#include "encode/PacketSink.h"

namespace takedeck {

/**
 * The bounded queue from an encoder thread to an output thread. It starts at a video keyframe, and
 * after an overflow it resumes at one.
 */
class PacketQueue {
 public:
  explicit PacketQueue(size_t maxByteCount) : maxByteCount_(maxByteCount) {}

  void push(const EncodedPacket& packet);
  void close();
  /** Blocks for the next packet. Returns nothing once the queue is closed and empty. */
  std::optional<EncodedPacket> pop();

 private:
  const size_t maxByteCount_;
  std::mutex mutex_;
  std::condition_variable condition_;
  std::deque<EncodedPacket> packets_;
  size_t byteCount_ = 0;
  bool isWaitingForKeyframe_ = true;
  bool isClosed_ = false;
};

}  // namespace takedeck
