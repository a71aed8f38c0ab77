#include "support/EngineHarness.h"

#include <algorithm>

#include "video/EglContext.h"

namespace takedeck::test {

namespace {

constexpr auto kEventTimeout = std::chrono::seconds(30);

}  // namespace

bool hasFields(const Json& event, const Json& fields) {
  const auto items = fields.items();
  return std::all_of(items.begin(), items.end(), [&](const auto& field) {
    return event.contains(field.key()) && event.at(field.key()) == field.value();
  });
}

EngineHarness::EngineHarness(const std::shared_ptr<NdiRuntime>& ndiRuntime)
    : context_({.clock = std::make_shared<SimulatedClock>(),
                .createGlContext = [] { return std::make_unique<EglContext>(); },
                .videoEncoderName = "libx264"},
               [this](const std::string& eventJson) {
                 const std::lock_guard lock(eventMutex_);
                 events_.push_back(Json::parse(eventJson));
               }),
      monitors_(context_),
      pipeline_(context_, monitors_, std::make_shared<PushedInputs>(), ndiRuntime) {
  av_log_set_level(AV_LOG_QUIET);
  sendCommand(
      {{"type", "setFormat"}, {"format", {{"width", 320}, {"height", 180}, {"frameRate", 30}}}});
}

void EngineHarness::advanceFrames(int frameCount) {
  for (int index = 0; index < frameCount; ++index) {
    timeNs_ += pipeline_.getFrameDurationNs();
    context_.options.clock->sleepUntil(timeNs_ / 1000);
    pipeline_.processFrame(timeNs_ / 1000, false);
  }
}

bool EngineHarness::advanceUntil(const std::function<bool()>& isDone) {
  const auto startTime = std::chrono::steady_clock::now();
  for (auto dueTime = startTime; dueTime - startTime < kEventTimeout;) {
    dueTime += std::chrono::nanoseconds(pipeline_.getFrameDurationNs());
    std::this_thread::sleep_until(dueTime);
    advanceFrames();
    if (isDone()) {
      return true;
    }
  }
  return false;
}

void EngineHarness::showSources(const std::vector<Json>& sources) {
  std::vector<std::string> sourceIds;
  sourceIds.reserve(sources.size());
  for (const auto& source : sources) {
    sourceIds.push_back(readString(source, "id"));
  }
  sendCommand({{"type", "setSources"}, {"sources", sources}});
  sendCommand(createSceneCommand(createScene(sourceIds)));
}

FeedRenderer::Picture EngineHarness::renderFeed(const std::string& feedId) {
  return pipeline_.getRenderer().renderFeed(feedId);
}

std::vector<float> EngineHarness::recordLeftChannel(int frameCount) {
  std::vector<float> samples;
  for (int frameIndex = 0; frameIndex < frameCount; ++frameIndex) {
    advanceFrames();
    const auto block = pipeline_.getMasterAudio();
    for (size_t index = 0; index < block.size(); index += kAudioChannelCount) {
      samples.push_back(block[index]);
    }
  }
  return samples;
}

std::vector<Json> EngineHarness::getEvents(const std::string& type) {
  const std::lock_guard lock(eventMutex_);
  std::vector<Json> events;
  std::ranges::copy_if(events_, std::back_inserter(events),
                       [&](const Json& event) { return event["type"] == type; });
  return events;
}

bool EngineHarness::hasLatestEvent(const Json& fields) {
  const auto events = getEvents(fields.at("type"));
  return !events.empty() && hasFields(events.back(), fields);
}

Json EngineHarness::waitForEvent(const Json& fields) {
  const auto deadline = std::chrono::steady_clock::now() + kEventTimeout;
  while (std::chrono::steady_clock::now() < deadline) {
    for (const auto& event : getEvents(fields.at("type"))) {
      if (hasFields(event, fields)) {
        return event;
      }
    }
    std::this_thread::sleep_for(std::chrono::milliseconds(5));
  }
  throw std::runtime_error("Timeout waiting for " + fields.dump() + ", received " +
                           Json(getEvents(fields.at("type"))).dump());
}

}  // namespace takedeck::test
