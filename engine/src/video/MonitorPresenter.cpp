#include "video/MonitorPresenter.h"

#include <algorithm>
#include <future>

#include "encode/JpegWriter.h"

namespace takedeck {

namespace {

constexpr Size kThumbnailSize{640, 360};
constexpr std::string_view kOutputPrefix = "output:";
/** How long tiles stay at their lowest rate after a frame that exceeded its period. */
constexpr int64_t kOverloadHoldUs = 500'000;

bool isPrimaryFeed(const std::string& feedId) {
  return feedId == "program" || feedId == "preview" || feedId.starts_with(kOutputPrefix);
}

}  // namespace

MonitorPresenter::MonitorPresenter(EngineContext& context) : context_(context) {
  context.commands.addHandler("captureThumbnail", [this](const Json& command) {
    thumbnailRequests_.push_back({readString(command, "requestId"), readString(command, "feed"),
                                  readString(command, "path")});
  });
}

MonitorPresenter::~MonitorPresenter() {
  tasks_.post([this] {
    monitors_.clear();
    detachedSurfaces_.clear();
    compositor_.reset();
    glContext_.reset();
  });
}

void MonitorPresenter::attachMonitor(int monitorId, std::string feedId,
                                     std::shared_ptr<MonitorSurface> surface) {
  tasks_.post([this, monitorId, monitor = Monitor{std::move(feedId), std::move(surface)}] {
    removeMonitor(monitorId);
    monitors_[monitorId] = monitor;
  });
}

void MonitorPresenter::detachMonitor(int monitorId) {
  tasks_.post([this, monitorId] { removeMonitor(monitorId); });
}

void MonitorPresenter::removeMonitor(int monitorId) {
  auto node = monitors_.extract(monitorId);
  if (node && isSuspended_) {
    detachedSurfaces_.push_back(std::move(node.mapped().surface));
  }
}

void MonitorPresenter::setSuspended(bool isSuspended) {
  tasks_.post([this, isSuspended] {
    if (isSuspended && !isSuspended_ && glContext_) {
      glFinish();
    }
    isSuspended_ = isSuspended;
    if (!isSuspended) {
      detachedSurfaces_.clear();
      for (auto& [monitorId, monitor] : monitors_) {
        monitor.presentedPlan.reset();
      }
    }
  });
}

void MonitorPresenter::waitForEarlierCalls() {
  const auto completion = std::make_shared<std::promise<void>>();
  const auto future = completion->get_future();
  tasks_.post([completion] { completion->set_value(); });
  future.wait();
}

void MonitorPresenter::submitSnapshot(std::shared_ptr<const SceneSnapshot> snapshot) {
  for (const auto& request : std::exchange(thumbnailRequests_, {})) {
    tasks_.post([this, snapshot, request] { captureThumbnail(*snapshot, request); });
  }

  const FrameTick& tick = snapshot->state.tick;
  const int64_t elapsedUs = context_.options.clock->getTimeUs() - tick.timeUs;
  if (tick.isLate || elapsedUs > convertSamplesToUs(tick.getSampleCount())) {
    overloadEndUs_ = tick.timeUs + kOverloadHoldUs;
  }
  const bool isOverloaded = tick.timeUs < overloadEndUs_;

  const std::lock_guard lock(pendingFrameMutex_);
  if (!pendingFrame_.snapshot) {
    tasks_.post([this] { presentPendingFrame(); });
  }
  pendingFrame_ = {std::move(snapshot), isOverloaded};
}

bool MonitorPresenter::hasPendingFrame() {
  const std::lock_guard lock(pendingFrameMutex_);
  return pendingFrame_.snapshot != nullptr;
}

void MonitorPresenter::drawSurface(const RenderPlan& plan, MonitorSurface& surface) {
  if (isSuspended_) {
    throw std::logic_error("The monitor thread is suspended");
  }
  if (!compositor_) {
    glContext_ = context_.options.createGlContext();
    compositor_.emplace();
  }
  compositor_->drawPlan(plan, {surface.beginDrawing(*glContext_)});
  surface.present();
}

bool MonitorPresenter::presentMonitor(Monitor& monitor, const SceneSnapshot& snapshot) {
  const bool isOutput = monitor.feedId.starts_with(kOutputPrefix);
  auto plan = planFeed(snapshot, monitor.feedId.substr(isOutput ? kOutputPrefix.size() : 0));
  if (isOutput || monitor.feedId == "program") {
    plan.watermark = watermark_.createDrawCall(snapshot);
  }
  if (plan == monitor.presentedPlan) {
    return false;
  }
  monitor.presentedPlan = std::move(plan);
  monitor.presentedSampleIndex = snapshot.state.tick.sampleIndex;
  try {
    drawSurface(*monitor.presentedPlan, *monitor.surface);
  } catch (const std::exception& error) {
    context_.events.emitError("The monitor of feed " + monitor.feedId + " failed: " + error.what());
  }
  return true;
}

/** Presents the least recently presented tile, and further ones while there is time. */
void MonitorPresenter::presentTiles(const PendingFrame& frame) {
  std::vector<Monitor*> tiles;
  for (auto& [monitorId, monitor] : monitors_) {
    if (!isPrimaryFeed(monitor.feedId)) {
      tiles.push_back(&monitor);
    }
  }
  std::ranges::sort(tiles, {}, &Monitor::presentedSampleIndex);
  for (Monitor* tile : tiles) {
    if (presentMonitor(*tile, *frame.snapshot) &&
        (frame.isRenderThreadOverloaded || hasPendingFrame())) {
      return;
    }
  }
}

void MonitorPresenter::presentPendingFrame() {
  PendingFrame frame;
  {
    const std::lock_guard lock(pendingFrameMutex_);
    std::swap(frame, pendingFrame_);
  }
  if (isSuspended_) {
    return;
  }
  for (auto& [monitorId, monitor] : monitors_) {
    if (isPrimaryFeed(monitor.feedId)) {
      presentMonitor(monitor, *frame.snapshot);
    }
  }
  presentTiles(frame);
  if (compositor_) {
    compositor_->releaseIdleTextures();
  }
}

void MonitorPresenter::captureThumbnail(const SceneSnapshot& snapshot,
                                        const ThumbnailRequest& request) {
  bool isSaved = true;
  try {
    OffscreenSurface surface(kThumbnailSize,
                             [&](const AVFrame& picture) { writeJpeg(picture, request.path); });
    drawSurface(planFeed(snapshot, request.feedId), surface);
  } catch (const std::exception&) {
    isSaved = false;
  }
  context_.events.emit("thumbnailCaptured",
                       {{"requestId", request.requestId}, {"isSaved", isSaved}});
}

}  // namespace takedeck
