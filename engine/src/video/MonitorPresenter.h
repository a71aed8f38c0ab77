#pragma once

#include <mutex>

#include "EngineContext.h"
#include "video/Compositor.h"
#include "video/MonitorSurface.h"
#include "video/Watermark.h"

namespace takedeck {

/**
 * Draws feeds into video views and thumbnails. It owns the monitor thread; any thread may call it.
 *
 * The thread has its own context and textures and drops the frames that it cannot keep up with,
 * so neither a slow view nor the multiview's uploads delay Program. Tiles get the time that
 * the Program, Preview and output monitors leave.
 */
class MonitorPresenter {
 public:
  explicit MonitorPresenter(EngineContext& context);
  ~MonitorPresenter();

  /** Attaching an id again replaces its feed and surface. */
  void attachMonitor(int monitorId, std::string feedId, std::shared_ptr<MonitorSurface> surface);
  void detachMonitor(int monitorId);
  /** Returns when all earlier calls have taken effect, such as before a window is destroyed. */
  void waitForEarlierCalls();
  /** May never return while frames arrive faster than they are presented. */
  void waitUntilIdle() const { tasks_.waitUntilIdle(); }

  /**
   * While suspended it makes no GL call: nothing is presented, thumbnails fail, and detached
   * surfaces are kept until it resumes.
   */
  void setSuspended(bool isSuspended);

  /** Called by the render thread once a frame. */
  void submitSnapshot(std::shared_ptr<const SceneSnapshot> snapshot);

 private:
  struct Monitor {
    std::string feedId;
    std::shared_ptr<MonitorSurface> surface;
    std::optional<RenderPlan> presentedPlan;
    int64_t presentedSampleIndex = -1;
  };

  struct ThumbnailRequest {
    std::string requestId;
    std::string feedId;
    std::string path;
  };

  /** The newest snapshot that the monitor thread has not started on. */
  struct PendingFrame {
    std::shared_ptr<const SceneSnapshot> snapshot;
    bool isRenderThreadOverloaded = false;
  };

  void removeMonitor(int monitorId);
  bool hasPendingFrame();
  void presentPendingFrame();
  void presentTiles(const PendingFrame& frame);
  /** Returns false if the monitor already shows the picture. */
  bool presentMonitor(Monitor& monitor, const SceneSnapshot& snapshot);
  void captureThumbnail(const SceneSnapshot& snapshot, const ThumbnailRequest& request);
  void drawSurface(const RenderPlan& plan, MonitorSurface& surface);

  EngineContext& context_;
  /** Owned by the render thread. */
  std::vector<ThumbnailRequest> thumbnailRequests_;
  int64_t overloadEndUs_ = 0;

  std::mutex pendingFrameMutex_;
  PendingFrame pendingFrame_;

  /** Owned by the monitor thread. */
  Watermark watermark_;
  std::unique_ptr<GlContext> glContext_;
  std::optional<Compositor> compositor_;
  std::map<int, Monitor> monitors_;
  bool isSuspended_ = false;
  std::vector<std::shared_ptr<MonitorSurface>> detachedSurfaces_;
  TaskQueue tasks_;
};

}  // namespace takedeck
