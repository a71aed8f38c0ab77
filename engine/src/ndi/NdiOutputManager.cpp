#include "ndi/NdiOutputManager.h"

#include <algorithm>

#include "ndi/NdiJson.h"

namespace takedeck {

NdiOutputManager::NdiOutputManager(EngineContext& context, std::shared_ptr<NdiRuntime> runtime)
    : context_(context), runtime_(std::move(runtime)) {
  context.commands.addHandler("startNdiOutput",
                              [this](const Json& command) { startOutput(command); });
  // A run may have failed just before either of these arrives.
  context.commands.addHandler("setNdiOutputFeed", [this](const Json& command) {
    if (auto* run = findRun(command)) {
      run->feedId = readString(command, "feed");
    }
  });
  context.commands.addHandler("stopNdiOutput", [this](const Json& command) {
    if (auto* run = findRun(command)) {
      run->output->stop();
      run->state = RunState::Stopping;
    }
  });
}

NdiOutputManager::~NdiOutputManager() {
  for (auto& [runId, run] : runs_) {
    run.output->stop();
  }
}

NdiOutputManager::Run* NdiOutputManager::findRun(const Json& command) {
  const auto run = runs_.find(readString(command, "runId"));
  return run != runs_.end() ? &run->second : nullptr;
}

bool NdiOutputManager::hasRun(RunState state) const {
  return std::ranges::any_of(runs_,
                             [state](const auto& entry) { return entry.second.state == state; });
}

void NdiOutputManager::startOutput(const Json& command) {
  const NdiOutput::Settings settings{readString(command, "runId"), readNdiName(command, "name"),
                                     readNdiMode(command)};
  if (runs_.contains(settings.runId)) {
    throw std::invalid_argument("runId " + settings.runId + " is already in use");
  }
  runs_.emplace(settings.runId, Run{readString(command, "feed"),
                                    std::make_unique<NdiOutput>(context_, runtime_, settings)});
}

void NdiOutputManager::processFrame(const FrameTick& tick, FeedRenderer& renderer,
                                    std::span<const float> samples) {
  std::erase_if(runs_, [](const auto& entry) { return entry.second.output->isFinished(); });
  // A new run may have the name of one that is still closing.
  const bool canStart = !hasRun(RunState::Stopping);
  for (auto& [runId, run] : runs_) {
    if (run.state == RunState::Requested && canStart) {
      run.output->start(tick.format);
      run.state = RunState::Running;
    }
    if (run.state == RunState::Running) {
      run.output->submitFrame(renderer.renderFeed(run.feedId), samples, tick);
    }
  }
}

}  // namespace takedeck
