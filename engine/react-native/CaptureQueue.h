#pragma once

#include <array>
#include <atomic>
#include <cstddef>
#include <cstdint>
#include <vector>

namespace takedeck {

/**
 * Carries buffers from one real-time audio callback to one thread that may push them. Neither side
 * locks or allocates.
 */
class CaptureQueue {
 public:
  static constexpr int kMaxFrameCount = 4096;

  struct Buffer {
    /** Interleaved, with room for kMaxFrameCount frames. */
    std::vector<float> samples;
    int frameCount = 0;
    /** In the platform's own unit. */
    uint64_t captureTime = 0;
  };

  explicit CaptureQueue(int channelCount) {
    for (auto& buffer : buffers_) {
      buffer.samples.resize(static_cast<size_t>(kMaxFrameCount) * channelCount);
    }
  }

  /** For the callback. Calls `fillBuffer` with a free buffer, unless the queue is full. */
  template <typename Fill>
  void write(Fill fillBuffer) {
    if (writeCount_ - readCount_ < buffers_.size()) {
      fillBuffer(buffers_[writeCount_ % buffers_.size()]);
      ++writeCount_;
    }
  }

  /** For the other thread. Calls `consumeBuffer` with each queued buffer, the oldest first. */
  template <typename Consume>
  void drain(Consume consumeBuffer) {
    for (; readCount_ != writeCount_; ++readCount_) {
      consumeBuffer(buffers_[readCount_ % buffers_.size()]);
    }
  }

 private:
  std::array<Buffer, 16> buffers_;
  std::atomic<size_t> writeCount_ = 0;
  std::atomic<size_t> readCount_ = 0;
};

}  // namespace takedeck
