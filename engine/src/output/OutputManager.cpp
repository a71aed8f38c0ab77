#include "output/OutputManager.h"

#include <algorithm>

namespace takedeck {

namespace {

constexpr int kMinBitrateKbps = 100;
constexpr int kMaxBitrateKbps = 100'000;

}  // namespace

OutputManager::OutputManager(EngineContext& context) : context_(context) {
  context.commands.addHandler("startOutput", [this](const Json& command) { startOutput(command); });
  context.commands.addHandler("stopOutput", [this](const Json& command) {
    if (const auto run = runs_.find(readString(command, "runId")); run != runs_.end()) {
      stopRun(run->second);
    }
  });
}

OutputManager::~OutputManager() {
  for (auto& [runId, run] : runs_) {
    stopRun(run);
  }
}

bool OutputManager::hasRunningOutput() const {
  return std::ranges::any_of(
      runs_, [](const auto& entry) { return entry.second.state == RunState::Running; });
}

void OutputManager::startOutput(const Json& command) {
  const auto runId = readString(command, "runId");
  if (runs_.contains(runId)) {
    throw std::invalid_argument("runId " + runId + " is already in use");
  }
  EncoderKey encoderKey{readString(command, "feed"),
                        readNumber(command, "videoBitrateKbps", kMinBitrateKbps, kMaxBitrateKbps)};
  auto destination =
      parseDestination(command.at("destination"), encoderKey.videoBitrateKbps, context_.options);
  runs_.emplace(runId,
                Run{std::move(encoderKey),
                    std::make_shared<Output>(context_.events, runId, std::move(destination))});
}

void OutputManager::stopRun(Run& run) {
  if (run.state == RunState::Running) {
    encoders_.at(run.encoderKey)->removeSink(run.output);
  } else if (run.state == RunState::Requested) {
    run.output->endStream();
  }
  run.state = RunState::Stopping;
}

void OutputManager::attachRequestedRuns(VideoFormat format) {
  for (auto& [runId, run] : runs_) {
    if (run.state != RunState::Requested) {
      continue;
    }
    auto& encoder = encoders_[run.encoderKey];
    if (!encoder) {
      encoder = std::make_shared<SharedEncoder>(context_.options, format,
                                                run.encoderKey.videoBitrateKbps);
    }
    encoder->addSink(run.output);
    run.state = RunState::Running;
  }
}

void OutputManager::releaseFinishedRuns() {
  for (auto run = runs_.begin(); run != runs_.end();) {
    if (run->second.output->isFinished()) {
      stopRun(run->second);
      run = runs_.erase(run);
    } else {
      ++run;
    }
  }
}

void OutputManager::releaseUnusedEncoders() {
  for (auto encoder = encoders_.begin(); encoder != encoders_.end();) {
    const bool isUsed = std::ranges::any_of(runs_, [&](const auto& entry) {
      return entry.second.state == RunState::Running && entry.second.encoderKey == encoder->first;
    });
    if (isUsed) {
      ++encoder;
    } else {
      context_.backgroundTasks.dispose(std::move(encoder->second));
      encoder = encoders_.erase(encoder);
    }
  }
}

void OutputManager::processFrame(const FrameTick& tick, FeedRenderer& renderer,
                                 std::span<const float> samples) {
  releaseFinishedRuns();
  releaseUnusedEncoders();
  attachRequestedRuns(tick.format);
  for (const auto& [encoderKey, encoder] : encoders_) {
    encoder->submitFrame(renderer.renderFeed(encoderKey.feedId), samples, tick.sampleIndex);
  }
}

}  // namespace takedeck
