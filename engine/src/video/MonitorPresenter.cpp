#include "video/MonitorPresenter.h"

#include "encode/JpegWriter.h"

namespace takedeck {

namespace {

constexpr Size kThumbnailSize{640, 360};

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
    compositor_.reset();
    glContext_.reset();
  });
}

void MonitorPresenter::attachMonitor(int monitorId, std::string feedId,
                                     std::shared_ptr<MonitorSurface> surface) {
  tasks_.post([this, monitorId, monitor = Monitor{std::move(feedId), std::move(surface)}] {
    monitors_[monitorId] = monitor;
  });
}

void MonitorPresenter::detachMonitor(int monitorId) {
  tasks_.post([this, monitorId] { monitors_.erase(monitorId); });
}

void MonitorPresenter::submitSnapshot(std::shared_ptr<const SceneSnapshot> snapshot) {
  for (const auto& request : std::exchange(thumbnailRequests_, {})) {
    tasks_.post([this, snapshot, request] { captureThumbnail(*snapshot, request); });
  }
  if (!isPresenting_.exchange(true)) {
    tasks_.post([this, snapshot = std::move(snapshot)] {
      presentMonitors(*snapshot);
      isPresenting_ = false;
    });
  }
}

void MonitorPresenter::drawSurface(const RenderPlan& plan, MonitorSurface& surface) {
  if (!compositor_) {
    glContext_ = context_.options.createGlContext();
    compositor_.emplace();
  }
  compositor_->drawPlan(plan, {surface.beginDrawing(*glContext_)});
  surface.present();
}

void MonitorPresenter::presentMonitors(const SceneSnapshot& snapshot) {
  for (auto& [monitorId, monitor] : monitors_) {
    auto plan = planFeed(snapshot, monitor.feedId);
    if (plan == monitor.presentedPlan) {
      continue;
    }
    monitor.presentedPlan = std::move(plan);
    try {
      drawSurface(*monitor.presentedPlan, *monitor.surface);
    } catch (const std::exception& error) {
      context_.events.emitError("Monitor " + std::to_string(monitorId) +
                                " failed: " + error.what());
    }
  }
  if (compositor_) {
    compositor_->releaseUnusedTextures(snapshot);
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
