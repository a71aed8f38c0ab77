#pragma once

#include <EGL/egl.h>

#include "video/GlContext.h"

namespace takedeck {

/** A surfaceless context for Linux and Android. Owned by the thread that creates it. */
class EglContext final : public GlContext {
 public:
  EglContext();
  EglContext(const EglContext&) = delete;
  EglContext& operator=(const EglContext&) = delete;
  ~EglContext() override;

 private:
  EGLDisplay display_;
  EGLContext context_ = EGL_NO_CONTEXT;
};

}  // namespace takedeck
