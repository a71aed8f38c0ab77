#pragma once

#include <vector>

#include "source/ClipDecoders.h"
#include "source/FileSource.h"

namespace takedeck {

/** What a paused clip may keep in memory besides the frame that it shows. */
enum class PausedClipBudget { Nothing, ReadAhead, StepHistory };

/**
 * A clip player. Owned by the render thread.
 *
 * The readers always loop, and the playhead decides whether to stop at the end. Looping and
 * restarting therefore need no seek. One seek runs at a time, and later requests merge into one.
 */
class MediaSource final : public FileSource {
 public:
  MediaSource(EngineContext& context, const Json& descriptor);

  void advance(const FrameTick& tick) override;
  VideoFramePtr getFrame() const override { return shownItem_.frame; }
  std::span<const float> getAudio() const override { return samples_; }
  bool updateDescriptor(const Json& descriptor) override;

  /** Handles `controlMedia`. */
  void applyControl(const Json& command);

  void setBudget(PausedClipBudget budget) { budget_ = budget; }
  bool isPlaying() const { return isPlaying_; }
  /** Empty until the file has opened, and after a failure. It has no `firstFrame`. */
  const std::optional<MediaInfo>& getInfo() const { return info_; }

 private:
  enum class SeekKind { Position, Step };

  bool hasPendingSeek() const { return pendingSeekUs_ || pendingStepCount_ != 0; }
  int64_t getPositionUs() const { return convertSamplesToUs(playheadIndex_ - loopStartIndex_); }
  int64_t getFrameTimeUs() const;
  void requestSeek(int64_t positionUs);
  void applyBudget();
  void startSeek(SeekKind kind, int64_t positionUs, int frameOffset, bool keepsHistory);
  void startPendingSeek();
  void finishSeek();
  bool isAudioReady();
  void updateFrame();
  void holdFrame();
  void play(int sampleCount);
  void readAudio(int64_t sampleCount);
  void movePlayhead(int sampleCount);
  void reportPosition();

  std::optional<MediaInfo> info_;
  std::shared_ptr<ClipDecoders> decoders_;
  PausedClipBudget budget_ = PausedClipBudget::ReadAhead;
  bool hasStepHistory_ = false;
  bool isLooping_;
  bool isPlaying_ = false;
  bool isPositionChanged_ = true;

  std::optional<int64_t> pendingSeekUs_;
  /** Applies after `pendingSeekUs_`. */
  int pendingStepCount_ = 0;
  std::optional<SeekKind> runningSeek_;
  bool isAudioSeeking_ = false;

  /** Sample indices on the readers' endless timeline. */
  int64_t playheadIndex_ = 0;
  int64_t loopStartIndex_ = 0;
  int64_t loopSampleCount_ = 0;
  ClipVideoReader::Item shownItem_;
  std::vector<float> samples_;
};

}  // namespace takedeck
