#pragma once

#ifdef __APPLE__
#include <OpenGLES/ES3/gl.h>
#else
#include <GLES3/gl3.h>
#endif

#include <cstdint>
#include <utility>

#include "core/Format.h"
#include "video/PixelRange.h"

namespace takedeck {

/** A GL object name with its delete function. Owned by the thread of its context. */
class GlHandle {
 public:
  using Deleter = void (*)(GLuint);

  GlHandle(GLuint name, Deleter deleter) : name_(name), deleter_(deleter) {}
  GlHandle(GlHandle&& other) noexcept
      : name_(std::exchange(other.name_, 0)), deleter_(other.deleter_) {}
  GlHandle& operator=(GlHandle&& other) noexcept {
    std::swap(name_, other.name_);
    std::swap(deleter_, other.deleter_);
    return *this;
  }
  ~GlHandle() {
    if (name_ != 0) {
      deleter_(name_);
    }
  }

  GLuint getName() const { return name_; }

 private:
  GLuint name_;
  Deleter deleter_;
};

enum class TextureFilter { Nearest, Bilinear, Trilinear };

/** One plane of a picture with 1, 2 or 4 bytes per pixel. Owned by the thread of its context. */
class GlTexture {
 public:
  GlTexture(Size size, int bytesPerPixel);

  /** `pixels` is the first row of the whole plane, here and in `download`. */
  void upload(const uint8_t* pixels, int strideBytes, PixelRange rows) const;
  void generateMipmaps() const;
  /** Binds to the active texture unit. `Trilinear` needs current mipmaps. */
  void bind(TextureFilter filter) const;
  /** Copies the bound framebuffer, whose attachment is this texture, to `pixels`. */
  void download(uint8_t* pixels, int strideBytes, PixelRange rows) const;
  GlHandle createFramebuffer() const;

  GLuint getName() const { return handle_.getName(); }
  Size getSize() const { return size_; }

 private:
  GLenum getFormat() const;
  void downloadAsRgba(uint8_t* pixels, int strideBytes, PixelRange rows) const;

  GlHandle handle_;
  Size size_;
  int bytesPerPixel_;
};

}  // namespace takedeck
