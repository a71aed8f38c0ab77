#include "video/GlObjects.h"

#include <algorithm>
#include <bit>

namespace takedeck {

namespace {

/** The last level is a 32nd of the picture's width, which is smaller than any tile. */
constexpr int kMaxLevelCount = 6;

GlHandle createTextureHandle() {
  GLuint name = 0;
  glGenTextures(1, &name);
  return {name, [](GLuint texture) { glDeleteTextures(1, &texture); }};
}

}  // namespace

GlTexture::GlTexture(Size size, int bytesPerPixel)
    : handle_(createTextureHandle()), size_(size), bytesPerPixel_(bytesPerPixel) {
  const GLenum planeFormat = bytesPerPixel == 1 ? GL_R8 : GL_RG8;
  glBindTexture(GL_TEXTURE_2D, getName());
  const auto longestSide = static_cast<unsigned>(std::max(size.width, size.height));
  const int levelCount = std::min<int>(kMaxLevelCount, std::bit_width(longestSide));
  glTexStorage2D(GL_TEXTURE_2D, levelCount, bytesPerPixel == 4 ? GL_RGBA8 : planeFormat, size.width,
                 size.height);
  glTexParameteri(GL_TEXTURE_2D, GL_TEXTURE_WRAP_S, GL_CLAMP_TO_EDGE);
  glTexParameteri(GL_TEXTURE_2D, GL_TEXTURE_WRAP_T, GL_CLAMP_TO_EDGE);
}

GLenum GlTexture::getFormat() const {
  const GLenum planeFormat = bytesPerPixel_ == 1 ? GL_RED : GL_RG;
  return bytesPerPixel_ == 4 ? GL_RGBA : planeFormat;
}

void GlTexture::upload(const uint8_t* pixels, int strideBytes) const {
  glBindTexture(GL_TEXTURE_2D, getName());
  glPixelStorei(GL_UNPACK_ALIGNMENT, 1);
  glPixelStorei(GL_UNPACK_ROW_LENGTH, strideBytes / bytesPerPixel_);
  glTexSubImage2D(GL_TEXTURE_2D, 0, 0, 0, size_.width, size_.height, getFormat(), GL_UNSIGNED_BYTE,
                  pixels);
}

void GlTexture::generateMipmaps() const {
  glBindTexture(GL_TEXTURE_2D, getName());
  glGenerateMipmap(GL_TEXTURE_2D);
}

void GlTexture::bind(TextureFilter filter) const {
  const GLint levelFilter = filter == TextureFilter::Nearest ? GL_NEAREST : GL_LINEAR;
  glBindTexture(GL_TEXTURE_2D, getName());
  glTexParameteri(GL_TEXTURE_2D, GL_TEXTURE_MAG_FILTER, levelFilter);
  glTexParameteri(GL_TEXTURE_2D, GL_TEXTURE_MIN_FILTER,
                  filter == TextureFilter::Trilinear ? GL_LINEAR_MIPMAP_LINEAR : levelFilter);
}

void GlTexture::download(uint8_t* pixels, int strideBytes) const {
  glPixelStorei(GL_PACK_ALIGNMENT, 1);
  glPixelStorei(GL_PACK_ROW_LENGTH, strideBytes / bytesPerPixel_);
  glReadPixels(0, 0, size_.width, size_.height, getFormat(), GL_UNSIGNED_BYTE, pixels);
}

GlHandle GlTexture::createFramebuffer() const {
  GLuint name = 0;
  glGenFramebuffers(1, &name);
  glBindFramebuffer(GL_FRAMEBUFFER, name);
  glFramebufferTexture2D(GL_FRAMEBUFFER, GL_COLOR_ATTACHMENT0, GL_TEXTURE_2D, getName(), 0);
  return {name, [](GLuint framebuffer) { glDeleteFramebuffers(1, &framebuffer); }};
}

}  // namespace takedeck
