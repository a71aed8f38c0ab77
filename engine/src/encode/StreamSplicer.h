#pragma once

#include <deque>
#include <mutex>
#include <optional>

#include "encode/PacketSink.h"

namespace takedeck {

/**
 * Joins the streams of successive encoders with equal settings into one that has every frame once.
 * Each stream takes over at its first keyframe. Any thread may call it and its inputs.
 */
class StreamSplicer : public std::enable_shared_from_this<StreamSplicer> {
 public:
  explicit StreamSplicer(std::shared_ptr<PacketSink> sink) : sink_(std::move(sink)) {}

  /**
   * Returns an input that takes over at its first keyframe from `startTimestamp`. Call it before
   * that frame is submitted to any encoder, and not while `isSwitching`.
   */
  std::shared_ptr<PacketSink> addInput(int64_t startTimestamp);

  /** Whether the previous input is still needed. */
  bool isSwitching() const;

 private:
  class Input;

  struct Segment {
    /** The frame at which the segment starts; until `hasKeyframe`, the earliest possible one. */
    int64_t startTimestamp = 0;
    bool hasKeyframe = false;
    bool isEnded = false;
    std::deque<EncodedPacket> packets;
  };

  void forwardPackets();
  void forwardPacketsBefore(int64_t frameTimestamp);

  mutable std::mutex mutex_;
  const std::shared_ptr<PacketSink> sink_;
  /** The sink's stream has begun, or has ended or failed. */
  bool isBegun_ = false;
  bool isClosed_ = false;
  std::shared_ptr<Segment> current_;
  std::shared_ptr<Segment> next_;
};

}  // namespace takedeck
