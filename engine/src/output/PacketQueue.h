#pragma once

#include <condition_variable>
#include <deque>
#include <mutex>
#include <optional>

#include "encode/PacketSink.h"

namespace takedeck {

/**
 * The queue from an encoder thread to an output thread, bounded by the age of its packets. Video
 * that is too old is dropped up to the next keyframe. Audio is kept three times as long.
 */
class PacketQueue {
 public:
  struct Health {
    /** Pictures that this queue dropped or that never reached it. */
    int64_t droppedFrameCount = 0;
    /** The age of the oldest packet as a fraction of `maxVideoDelayUs`; 1 while dropping. */
    double congestion = 0;
  };

  explicit PacketQueue(int64_t maxVideoDelayUs);

  void push(const EncodedPacket& packet);
  /** Only the first call has an effect. `errorCode` says why the stream failed, if it did. */
  void close(std::optional<std::string> errorCode = std::nullopt);
  /** Blocks for the next packet. Returns nothing once the queue is closed and empty. */
  std::optional<EncodedPacket> pop();

  std::optional<std::string> getErrorCode() const;
  Health getHealth() const;

 private:
  void countSkippedPictures(const EncodedPacket& packet);
  void dropLateVideo();
  int64_t getAge(const EncodedPacket& packet) const;

  /** In kPacketTimeBase, like the timestamps. */
  const int64_t maxVideoAge_;
  mutable std::mutex mutex_;
  std::condition_variable condition_;
  std::deque<EncodedPacket> packets_;
  int64_t newestTimestamp_ = 0;
  std::optional<int64_t> nextVideoTimestamp_;
  int64_t droppedFrameCount_ = 0;
  bool isWaitingForKeyframe_ = false;
  bool isClosed_ = false;
  std::optional<std::string> errorCode_;
};

}  // namespace takedeck
