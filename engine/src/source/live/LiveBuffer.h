#pragma once

#include <deque>
#include <mutex>
#include <vector>

#include "core/VideoFrame.h"
#include "source/live/LiveAudioQueue.h"
#include "source/live/OffsetEstimator.h"

namespace takedeck {

/**
 * Moves a live input's pictures and sound from the sender's clock to the engine's, with the
 * smallest delay that their jitter allows. Any thread may push; the render thread reads.
 *
 * Both streams' timestamps are in microseconds on one clock of the sender, with any origin.
 */
class LiveBuffer {
 public:
  static constexpr size_t kMaxFrameCount = 32;

  struct Period {
    /** The picture that has become due, or null if none has. */
    VideoFramePtr frame;
    /** Empty until the input has had sound. */
    std::vector<float> samples;
    /** The rate that the sender declares, or 0. */
    double frameRate = 0;
  };

  struct Depth {
    size_t frameCount = 0;
    int sampleCount = 0;
  };

  /** Pictures wait for their sound, except for the last `maxAudioLagUs`. */
  explicit LiveBuffer(std::shared_ptr<Clock> clock, int64_t maxAudioLagUs = 0)
      : clock_(std::move(clock)), maxAudioLagUs_(maxAudioLagUs) {}

  void pushFrame(VideoFramePtr frame, int64_t timestampUs);
  /** Queues a picture for the next period, whatever its time. */
  void pushUntimedFrame(VideoFramePtr frame);
  /** `frameRate` is what the sender declares. A value with a zero in it means unknown. */
  void setFrameRate(AVRational frameRate);
  /** `block` may have any rate, sample format and layout, and these may change. */
  void pushAudio(const AVFrame& block, int64_t timestampUs);

  /** Never waits for the input. `period` is reused, so that reading allocates nothing. */
  void readPeriod(const FrameTick& tick, Period& period);

  Depth getDepth() const;

 private:
  struct TimedFrame {
    VideoFramePtr frame;
    int64_t timestampUs = 0;
  };

  /** Returns false for an item that must be discarded. Starts over after a restart. */
  bool acceptTimestamp(OffsetEstimator& estimator, int64_t timestampUs, int64_t readyTimeUs);
  int64_t getVideoOffsetUs(int64_t timeUs) const;
  void takeOldestFrame();

  const std::shared_ptr<Clock> clock_;
  const int64_t maxAudioLagUs_;
  mutable std::mutex mutex_;
  int64_t periodUs_ = kMicrosecondsPerSecond / VideoFormat().frameRate;
  OffsetEstimator videoEstimator_;
  OffsetEstimator audioEstimator_;
  std::deque<TimedFrame> frames_;
  VideoFramePtr dueFrame_;
  double frameRate_ = 0;
  int64_t videoOffsetUs_ = 0;
  LiveAudioQueue audio_;
  /** The offset at which sound really plays, which trails the estimate. */
  std::optional<int64_t> audioOffsetUs_;
};

}  // namespace takedeck
