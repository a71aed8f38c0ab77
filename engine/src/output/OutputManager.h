#pragma once

#include <map>

#include "encode/SharedEncoder.h"
#include "output/Output.h"
#include "video/FeedRenderer.h"

namespace takedeck {

/** Starts and stops outputs, and shares encoders between them. Owned by the render thread. */
class OutputManager {
 public:
  explicit OutputManager(EngineContext& context);
  ~OutputManager();

  void processFrame(const FrameTick& tick, FeedRenderer& renderer, std::span<const float> samples);
  bool hasRunningOutput() const;

 private:
  struct EncoderKey {
    std::string feedId;
    int videoBitrateKbps = 0;
    auto operator<=>(const EncoderKey&) const = default;
  };

  enum class RunState { Requested, Running, Stopping };

  struct Run {
    EncoderKey encoderKey;
    std::shared_ptr<Output> output;
    RunState state = RunState::Requested;
  };

  void startOutput(const Json& command);
  void stopRun(Run& run);
  void attachRequestedRuns(VideoFormat format);
  void releaseFinishedRuns();
  void releaseUnusedEncoders();

  EngineContext& context_;
  std::map<std::string, Run> runs_;
  std::map<EncoderKey, std::shared_ptr<SharedEncoder>> encoders_;
};

}  // namespace takedeck
