#include "video/EglContext.h"

#include <EGL/eglext.h>

#include <array>
#include <stdexcept>
#include <string>

namespace takedeck {

namespace {

EGLDisplay getDisplay() {
#ifdef __ANDROID__
  return eglGetDisplay(EGL_DEFAULT_DISPLAY);
#else
  return eglGetPlatformDisplay(EGL_PLATFORM_SURFACELESS_MESA, EGL_DEFAULT_DISPLAY, nullptr);
#endif
}

void checkEgl(bool isSuccess, const std::string& operation) {
  if (!isSuccess) {
    throw std::runtime_error(operation + " failed with EGL error " + std::to_string(eglGetError()));
  }
}

}  // namespace

EglContext::EglContext() : display_(getDisplay()) {
  checkEgl(eglInitialize(display_, nullptr, nullptr) == EGL_TRUE, "eglInitialize");

  constexpr std::array<EGLint, 11> kConfigAttributes{EGL_RENDERABLE_TYPE,
                                                     EGL_OPENGL_ES3_BIT,
                                                     EGL_SURFACE_TYPE,
                                                     EGL_PBUFFER_BIT,
                                                     EGL_RED_SIZE,
                                                     8,
                                                     EGL_GREEN_SIZE,
                                                     8,
                                                     EGL_BLUE_SIZE,
                                                     8,
                                                     EGL_NONE};
  EGLConfig config = nullptr;
  EGLint configCount = 0;
  eglChooseConfig(display_, kConfigAttributes.data(), &config, 1, &configCount);
  checkEgl(configCount == 1, "eglChooseConfig");

  constexpr std::array<EGLint, 3> kContextAttributes{EGL_CONTEXT_CLIENT_VERSION, 3, EGL_NONE};
  context_ = eglCreateContext(display_, config, EGL_NO_CONTEXT, kContextAttributes.data());
  checkEgl(context_ != EGL_NO_CONTEXT, "eglCreateContext");
  checkEgl(eglMakeCurrent(display_, EGL_NO_SURFACE, EGL_NO_SURFACE, context_) == EGL_TRUE,
           "eglMakeCurrent");
}

EglContext::~EglContext() {
  eglMakeCurrent(display_, EGL_NO_SURFACE, EGL_NO_SURFACE, EGL_NO_CONTEXT);
  eglDestroyContext(display_, context_);
}

}  // namespace takedeck
