#include "video/EglContext.h"

#include <EGL/eglext.h>

#include <algorithm>
#include <array>
#include <stdexcept>
#include <vector>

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

/** EGL lists the deepest colors first, so its first match may have 10 bits a component. */
EGLConfig chooseConfig(EGLDisplay display) {
  constexpr std::array<EGLint, 7> kAttributes{EGL_RENDERABLE_TYPE,
                                              EGL_OPENGL_ES3_BIT,
                                              EGL_SURFACE_TYPE,
                                              kSurfaceType,
                                              EGL_RED_SIZE,
                                              8,
                                              EGL_NONE};
  EGLint configCount = 0;
  eglChooseConfig(display, kAttributes.data(), nullptr, 0, &configCount);
  std::vector<EGLConfig> configs(configCount);
  eglChooseConfig(display, kAttributes.data(), configs.data(), configCount, &configCount);
  const auto config = std::ranges::find_if(configs, [display](EGLConfig candidate) {
    EGLint redBitCount = 0;
    eglGetConfigAttrib(display, candidate, EGL_RED_SIZE, &redBitCount);
    return redBitCount == 8;
  });
  checkEgl(config != configs.end(), "eglChooseConfig");
  return *config;
}

}  // namespace

void checkEgl(bool isSuccess, const std::string& operation) {
  if (!isSuccess) {
    throw std::runtime_error(operation + " failed with EGL error " + std::to_string(eglGetError()));
  }
}

EglContext::EglContext() : display_(openDisplay()) {
  checkEgl(eglInitialize(display_, nullptr, nullptr) == EGL_TRUE, "eglInitialize");
  config_ = chooseConfig(display_);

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
