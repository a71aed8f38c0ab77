#include "video/EglContext.h"

#include <EGL/eglext.h>

#include <array>
#include <stdexcept>

namespace takedeck {

namespace {

#ifdef __ANDROID__
constexpr EGLint kSurfaceType = EGL_WINDOW_BIT;
EGLDisplay openDisplay() {
  return eglGetDisplay(EGL_DEFAULT_DISPLAY);
}
#else
constexpr EGLint kSurfaceType = EGL_PBUFFER_BIT;
EGLDisplay openDisplay() {
  return eglGetPlatformDisplay(EGL_PLATFORM_SURFACELESS_MESA, EGL_DEFAULT_DISPLAY, nullptr);
}
#endif

}  // namespace

void checkEgl(bool isSuccess, const std::string& operation) {
  if (!isSuccess) {
    throw std::runtime_error(operation + " failed with EGL error " + std::to_string(eglGetError()));
  }
}

EglContext::EglContext() : display_(openDisplay()) {
  checkEgl(eglInitialize(display_, nullptr, nullptr) == EGL_TRUE, "eglInitialize");

  constexpr std::array<EGLint, 11> kConfigAttributes{EGL_RENDERABLE_TYPE,
                                                     EGL_OPENGL_ES3_BIT,
                                                     EGL_SURFACE_TYPE,
                                                     kSurfaceType,
                                                     EGL_RED_SIZE,
                                                     8,
                                                     EGL_GREEN_SIZE,
                                                     8,
                                                     EGL_BLUE_SIZE,
                                                     8,
                                                     EGL_NONE};
  EGLint configCount = 0;
  eglChooseConfig(display_, kConfigAttributes.data(), &config_, 1, &configCount);
  checkEgl(configCount == 1, "eglChooseConfig");

  constexpr std::array<EGLint, 3> kContextAttributes{EGL_CONTEXT_CLIENT_VERSION, 3, EGL_NONE};
  context_ = eglCreateContext(display_, config_, EGL_NO_CONTEXT, kContextAttributes.data());
  checkEgl(context_ != EGL_NO_CONTEXT, "eglCreateContext");
  makeCurrent(EGL_NO_SURFACE);
}

void EglContext::makeCurrent(EGLSurface surface) const {
  checkEgl(eglMakeCurrent(display_, surface, surface, context_) == EGL_TRUE, "eglMakeCurrent");
}

EglContext::~EglContext() {
  eglMakeCurrent(display_, EGL_NO_SURFACE, EGL_NO_SURFACE, EGL_NO_CONTEXT);
  eglDestroyContext(display_, context_);
}

}  // namespace takedeck
