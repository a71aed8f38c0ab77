#pragma once

#include <atomic>

#include "audio/SampleRing.h"

namespace takedeck {

/**
 * Carries the monitor bus, as 48 kHz interleaved stereo, from the render thread to the platform's
 * audio callback. Each side has one method, which neither locks nor allocates.
 */
class MonitorAudioQueue {
 public:
  /** For the audio callback. Fills `block`, of up to 2048 samples, with sound or silence. */
  void read(std::span<float> block);

  /** For the render thread. Drops `block` if the callback has stopped reading. */
  void write(std::span<const float> block);

 private:
  /** 30 ms: what should still be queued when the next block arrives. It absorbs late frames. */
  static constexpr int kReserveSampleCount = 30 * kSampleRate / 1000;
  /** 150 ms. The reader discards a longer queue. */
  static constexpr int kMaxQueuedSampleCount = 150 * kSampleRate / 1000;
  static constexpr int kCapacity = 2 * kMaxQueuedSampleCount;

  /** Returns the samples to add to a block to follow the device's clock: -1, 0 or 1. */
  int updateDriftCorrection(int64_t queuedCount);

  SampleRing ring_{kCapacity};
  std::atomic<int64_t> writeIndex_ = 0;
  std::atomic<int64_t> readIndex_ = 0;
  static_assert(std::atomic<int64_t>::is_always_lock_free);

  // Owned by the render thread.
  double averageQueuedCount_ = kReserveSampleCount;

  // Owned by the audio callback.
  bool isPlaying_ = false;
  int prerollSampleCount_ = 0;
};

}  // namespace takedeck
