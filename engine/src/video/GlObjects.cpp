#include "video/GlObjects.h"

#include <algorithm>
#include <bit>
#include <vector>

namespace takedeck {

namespace {

/** The last level is a 32nd of the picture's width, which is smaller than any tile. */
constexpr int kMaxLevelCount = 6;

GlHandle createTextureHandle() {
  GLuint name = 0;
  glGenTextures(1, &name);
  return {name, [](GLuint texture) { glDeleteTextures(1, &texture); }};
}

/** OpenGL ES guarantees only RGBA, and one more format that the driver chooses per framebuffer. */
bool canReadFramebufferAs(GLenum format) {
  GLint driverFormat = 0;
  GLint driverType = 0;
  glGetIntegerv(GL_IMPLEMENTATION_COLOR_READ_FORMAT, &driverFormat);
  glGetIntegerv(GL_IMPLEMENTATION_COLOR_READ_TYPE, &driverType);
  return format == GL_RGBA ||
         (static_cast<GLenum>(driverFormat) == format && driverType == GL_UNSIGNED_BYTE);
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

void GlTexture::upload(const uint8_t* pixels, int strideBytes, PixelRange rows) const {
  glBindTexture(GL_TEXTURE_2D, getName());
  glPixelStorei(GL_UNPACK_ALIGNMENT, 1);
  glPixelStorei(GL_UNPACK_ROW_LENGTH, strideBytes / bytesPerPixel_);
  glTexSubImage2D(GL_TEXTURE_2D, 0, 0, rows.start, size_.width, rows.getCount(), getFormat(),
                  GL_UNSIGNED_BYTE, pixels + rows.start * strideBytes);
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

void GlTexture::download(uint8_t* pixels, int strideBytes, PixelRange rows) const {
  glPixelStorei(GL_PACK_ALIGNMENT, 1);
  if (!canReadFramebufferAs(getFormat())) {
    downloadAsRgba(pixels, strideBytes, rows);
    return;
  }
  glPixelStorei(GL_PACK_ROW_LENGTH, strideBytes / bytesPerPixel_);
  glReadPixels(0, rows.start, size_.width, rows.getCount(), getFormat(), GL_UNSIGNED_BYTE,
               pixels + rows.start * strideBytes);
}

void GlTexture::downloadAsRgba(uint8_t* pixels, int strideBytes, PixelRange rows) const {
  std::vector<uint8_t> rgbaPixels(size_.width * rows.getCount() * 4);
  glPixelStorei(GL_PACK_ROW_LENGTH, 0);
  glReadPixels(0, rows.start, size_.width, rows.getCount(), GL_RGBA, GL_UNSIGNED_BYTE,
               rgbaPixels.data());
  const uint8_t* rgbaPixel = rgbaPixels.data();
  for (int row = rows.start; row < rows.end; ++row) {
    uint8_t* pixel = pixels + row * strideBytes;
    for (int column = 0; column < size_.width; ++column, rgbaPixel += 4) {
      pixel = std::copy_n(rgbaPixel, bytesPerPixel_, pixel);
    }
  }
}

GlHandle GlTexture::createFramebuffer() const {
  GLuint name = 0;
  glGenFramebuffers(1, &name);
  glBindFramebuffer(GL_FRAMEBUFFER, name);
  glFramebufferTexture2D(GL_FRAMEBUFFER, GL_COLOR_ATTACHMENT0, GL_TEXTURE_2D, getName(), 0);
  return {name, [](GLuint framebuffer) { glDeleteFramebuffers(1, &framebuffer); }};
}

}  // namespace takedeck
