#pragma once

#include <EGL/egl.h>

#include <string>

#include "video/GlContext.h"

namespace takedeck {

/** Throws std::runtime_error with the thread's EGL error unless `isSuccess`. */
void checkEgl(bool isSuccess, const std::string& operation);

/** A surfaceless context for Linux and Android. Owned by the thread that creates it. */
class EglContext final : public GlContext {
 public:
  EglContext();
  EglContext(const EglContext&) = delete;
  EglContext& operator=(const EglContext&) = delete;
  ~EglContext() override;

  EGLDisplay getDisplay() const { return display_; }
  EGLConfig getConfig() const { return config_; }
  /** Makes `surface`, which may be EGL_NO_SURFACE, the default framebuffer. */
  void makeCurrent(EGLSurface surface) const;

 private:
  EGLDisplay display_;
  EGLConfig config_ = nullptr;
  EGLContext context_ = EGL_NO_CONTEXT;
};

}  // namespace takedeck
