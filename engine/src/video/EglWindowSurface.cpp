#include "video/EglWindowSurface.h"

namespace takedeck {

EglWindowSurface::~EglWindowSurface() {
  if (surface_ != EGL_NO_SURFACE) {
    // A current surface would stay connected to its window, which accepts only one at a time.
    eglMakeCurrent(display_, EGL_NO_SURFACE, EGL_NO_SURFACE, eglGetCurrentContext());
    eglDestroySurface(display_, surface_);
  }
  releaseWindow_();
}

TargetPlane EglWindowSurface::beginDrawing(GlContext& glContext) {
  const auto& context = dynamic_cast<const EglContext&>(glContext);
  if (surface_ == EGL_NO_SURFACE) {
    display_ = context.getDisplay();
    surface_ = eglCreateWindowSurface(display_, context.getConfig(), window_, nullptr);
    checkEgl(surface_ != EGL_NO_SURFACE, "eglCreateWindowSurface");
  }
  context.makeCurrent(surface_);
  // One thread presents every view, and the UI thread may be waiting for it, so it must not wait
  // for a display's refresh.
  eglSwapInterval(display_, 0);

  Size size;
  eglQuerySurface(display_, surface_, EGL_WIDTH, &size.width);
  eglQuerySurface(display_, surface_, EGL_HEIGHT, &size.height);
  return {.size = size, .isBottomUp = true};
}

void EglWindowSurface::present() {
  checkEgl(eglSwapBuffers(display_, surface_) == EGL_TRUE, "eglSwapBuffers");
}

}  // namespace takedeck
