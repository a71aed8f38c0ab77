#pragma once

#include <gmock/gmock.h>

#include <atomic>
#include <mutex>
#include <vector>

#include "Pipeline.h"
#include "support/Commands.h"
#include "support/Pixels.h"
#include "support/TestMedia.h"

namespace takedeck::test {

bool hasFields(const Json& event, const Json& fields);

/** Time that moves only when the test advances it. Any thread may read it. */
class SimulatedClock final : public Clock {
 public:
  int64_t getTimeUs() const override { return timeUs_; }
  void sleepUntil(int64_t timeUs) override { timeUs_ = std::max<int64_t>(timeUs_, timeUs); }
  bool isSimulated() const override { return true; }

 private:
  std::atomic<int64_t> timeUs_ = 0;
};

/** Runs the real pipeline in simulated time at 320x180 and 30 fps, on the test's thread. */
class EngineHarness {
 public:
  explicit EngineHarness(const std::shared_ptr<NdiRuntime>& ndiRuntime = nullptr);

  void sendCommand(const Json& command) { context_.commands.dispatch(command.dump()); }
  void advanceFrames(int frameCount = 1);
  /** Advances at the pace of real time, for live senders. Returns false after a timeout. */
  bool advanceUntil(const std::function<bool()>& isDone);

  /** Opens `sources`, gives each a full-frame composition, and puts the first on Program. */
  void showSources(const std::vector<Json>& sources);

  /** Renders `feedId` as an output would receive it for the last frame. */
  FeedRenderer::Picture renderFeed(const std::string& feedId = "program");
  /** Reads Program at a position given as fractions of the frame. */
  Rgb readProgramColor(double x = 0.5, double y = 0.5) { return readColor(*renderFeed(), x, y); }
  /** The left channel of the master mix of the next `frameCount` frames. */
  std::vector<float> recordLeftChannel(int frameCount);

  std::vector<Json> getEvents(const std::string& type);
  /** Whether the latest event of the type in `fields` has all of `fields`. */
  bool hasLatestEvent(const Json& fields);
  /** Waits in real time for an event that has all of `fields`. Throws after a timeout. */
  Json waitForEvent(const Json& fields);

  EngineContext& getContext() { return context_; }
  MonitorPresenter& getMonitors() { return monitors_; }
  Pipeline& getPipeline() { return pipeline_; }

 private:
  std::mutex eventMutex_;
  std::vector<Json> events_;
  int64_t timeNs_ = 0;
  EngineContext context_;
  MonitorPresenter monitors_;
  Pipeline pipeline_;
};

}  // namespace takedeck::test
