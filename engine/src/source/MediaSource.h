#pragma once

#include <vector>

#include "source/ClipAudioReader.h"
#include "source/ClipVideoReader.h"
#include "source/FileSource.h"
#include "source/PrefetchQueue.h"

namespace takedeck {

/**
 * A clip player. Owned by the render thread.
 *
 * The readers always loop, and the playhead decides whether to stop at the end. Looping and
 * restarting therefore need no seek.
 */
class MediaSource final : public FileSource {
 public:
  MediaSource(EngineContext& context, const Json& descriptor);

  void advance(const FrameTick& tick) override;
  VideoFramePtr getFrame() const override { return frame_; }
  std::span<const float> getAudio() const override { return samples_; }
  bool updateDescriptor(const Json& descriptor) override;

  /** Handles `controlMedia`. */
  void applyControl(const Json& command);

 private:
  void startReaders(const MediaInfo& info);
  void applyPendingSeek();
  void updateFrame();
  void readAudio(int64_t sampleCount);
  void movePlayhead(int sampleCount);
  void reportPosition();

  bool isLooping_;
  bool isPlaying_ = false;
  bool isWaitingForSeek_ = false;
  bool isPositionChanged_ = true;
  std::optional<int64_t> pendingSeekUs_;
  /** Sample indices on the readers' endless timeline. */
  int64_t playheadIndex_ = 0;
  int64_t loopStartIndex_ = 0;
  int64_t loopSampleCount_ = 0;
  VideoFramePtr frame_;
  std::vector<float> samples_;
  std::optional<PrefetchQueue<ClipVideoReader>> videoQueue_;
  std::optional<PrefetchQueue<ClipAudioReader>> audioQueue_;
};

}  // namespace takedeck
