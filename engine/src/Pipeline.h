#pragma once

#include "EngineContext.h"
#include "audio/AudioMixer.h"
#include "ndi/NdiInputs.h"
#include "ndi/NdiOutputManager.h"
#include "output/OutputManager.h"
#include "source/SourceRegistry.h"
#include "source/live/PushedInputs.h"
#include "video/FeedRenderer.h"
#include "video/MonitorPresenter.h"
#include "video/SceneTimeline.h"

namespace takedeck {

/** The work of one frame: sources, scene, mix, outputs, monitors. Owned by the render thread. */
class Pipeline {
 public:
  /** `ndiRuntime` is null where NDI is unavailable. */
  Pipeline(EngineContext& context, MonitorPresenter& monitors,
           std::shared_ptr<PushedInputs> pushedInputs,
           const std::shared_ptr<NdiRuntime>& ndiRuntime);

  /** Processes the frame that is due at `timeUs`. */
  void processFrame(int64_t timeUs, bool isLate);

  /** See `Engine::setSuspended`. */
  void setSuspended(bool isSuspended);

  int64_t getFrameDurationNs() const { return 1'000'000'000 / format_.frameRate; }

  /** The last frame's state and master mix. */
  const SceneSnapshot& getSnapshot() const { return *snapshot_; }
  std::span<const float> getMasterAudio() const { return mixer_.getOutput(); }
  FeedRenderer& getRenderer() { return renderer_; }
  PushedInputs& getPushedInputs() { return *pushedInputs_; }

 private:
  /** The frames since the last `engineStats` event. */
  struct StatsInterval {
    int frameCount = 0;
    int lateFrameCount = 0;
    int64_t workTimeUs = 0;
  };

  void setFormat(const Json& format);
  void addLiveSourceKinds();
  void reportStats(const FrameTick& tick, int64_t workTimeUs);

  EngineContext& context_;
  MonitorPresenter& monitors_;
  const std::shared_ptr<PushedInputs> pushedInputs_;
  VideoFormat format_;
  int64_t sampleIndex_ = 0;
  int64_t frameCount_ = 0;
  int64_t lateFrameCount_ = 0;
  StatsInterval interval_;
  SourceRegistry sources_;
  SceneTimeline timeline_;
  AudioMixer mixer_;
  FeedRenderer renderer_;
  OutputManager outputs_;
  NdiInputs ndiInputs_;
  NdiOutputManager ndiOutputs_;
  std::shared_ptr<const SceneSnapshot> snapshot_;
};

}  // namespace takedeck
