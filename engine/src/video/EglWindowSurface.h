#pragma once

#include <functional>

#include "video/EglContext.h"
#include "video/MonitorSurface.h"

namespace takedeck {

/**
 * A video view's window on Android. Used and destroyed by the monitor thread, whose context must be
 * an EglContext. It keeps the size of its first picture, so a resized view needs a new one.
 */
class EglWindowSurface final : public MonitorSurface {
 public:
  /** Calls `releaseWindow` when it no longer uses `window`. */
  EglWindowSurface(EGLNativeWindowType window, std::function<void()> releaseWindow)
      : window_(window), releaseWindow_(std::move(releaseWindow)) {}
  EglWindowSurface(const EglWindowSurface&) = delete;
  EglWindowSurface& operator=(const EglWindowSurface&) = delete;
  ~EglWindowSurface() override;

  TargetPlane beginDrawing(GlContext& glContext) override;
  void present() override;

 private:
  EGLNativeWindowType window_;
  std::function<void()> releaseWindow_;
  EGLDisplay display_ = EGL_NO_DISPLAY;
  EGLSurface surface_ = EGL_NO_SURFACE;
};

}  // namespace takedeck
