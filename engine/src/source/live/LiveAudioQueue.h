#pragma once

#include <optional>
#include <span>

#include "audio/AudioResampler.h"

namespace takedeck {

/**
 * Holds a live input's sound until it is due. Small timing errors, such as clock drift, are
 * corrected by resampling; large ones by inserting silence or skipping. Not thread-safe.
 */
class LiveAudioQueue {
 public:
  LiveAudioQueue();

  /** Returns the block's timestamp without jitter. Call it once for each block. */
  int64_t smoothTimestamp(const AVFrame& block, int64_t timestampUs);

  /** Queues a block that should start at `dueTimeUs`, and returns the time at which it will. */
  int64_t writeBlock(const AVFrame& block, int64_t dueTimeUs);

  /** Fills `samples` with the sound from `timeUs` on, and with silence where there is none. */
  void readSamples(int64_t timeUs, std::span<float> samples);

  /** Discards all sound. */
  void reset();

  int getSampleCount() const { return av_audio_fifo_size(fifo_.get()); }

 private:
  void appendSamples(std::span<float> samples);
  void discardSamples(int64_t sampleCount);

  AudioResampler resampler_;
  FfmpegPtr<AVAudioFifo> fifo_;
  /** The time of the first queued sample on the engine's clock, in samples. */
  std::optional<int64_t> startIndex_;
  std::optional<int64_t> expectedTimestampUs_;
  bool isAligned_ = false;
  bool isAfterSilence_ = true;
};

}  // namespace takedeck
