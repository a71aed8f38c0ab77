#pragma once

#include <map>

#include "ndi/NdiOutput.h"
#include "video/FeedRenderer.h"

namespace takedeck {

/** Starts, feeds and stops NDI outputs. Owned by the render thread. */
class NdiOutputManager {
 public:
  NdiOutputManager(EngineContext& context, std::shared_ptr<NdiRuntime> runtime);
  ~NdiOutputManager();

  void processFrame(const FrameTick& tick, FeedRenderer& renderer, std::span<const float> samples);
  bool hasRunningOutput() const { return hasRun(RunState::Running); }

 private:
  enum class RunState { Requested, Running, Stopping };

  struct Run {
    std::string feedId;
    std::unique_ptr<NdiOutput> output;
    RunState state = RunState::Requested;
  };

  void startOutput(const Json& command);
  Run* findRun(const Json& command);
  bool hasRun(RunState state) const;

  EngineContext& context_;
  const std::shared_ptr<NdiRuntime> runtime_;
  std::map<std::string, Run> runs_;
};

}  // namespace takedeck
