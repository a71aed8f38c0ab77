#include "video/GlPicture.h"

#include <cstring>
#include <glm/glm.hpp>

#include "core/PictureScaler.h"
#include "video/ColorMatrix.h"

namespace takedeck {

namespace {

/** Moves U and V into the two components that the chroma plane stores. */
const glm::mat4 kSelectChroma(glm::vec4(0), glm::vec4(1, 0, 0, 0), glm::vec4(0, 1, 0, 0),
                              glm::vec4(0, 0, 0, 1));
const glm::mat4 kSelectLuma(glm::vec4(1, 0, 0, 0), glm::vec4(0), glm::vec4(0),
                            glm::vec4(0, 0, 0, 1));

/** A premultiplied pixel is transparent when all its bytes are 0. */
glm::vec2 findVisibleRows(const AVFrame& rgbaPicture) {
  const std::vector<uint8_t> transparentRow(rgbaPicture.width * 4);
  const auto isTransparent = [&](int row) {
    return std::memcmp(rgbaPicture.data[0] + row * rgbaPicture.linesize[0], transparentRow.data(),
                       transparentRow.size()) == 0;
  };
  int top = 0;
  int bottom = rgbaPicture.height;
  while (top < bottom && isTransparent(top)) {
    ++top;
  }
  while (top < bottom && isTransparent(bottom - 1)) {
    --bottom;
  }
  return glm::vec2(top, bottom) / static_cast<float>(rgbaPicture.height);
}

}  // namespace

GlPicture::GlPicture(AVPixelFormat pixelFormat, Size size) : pixelFormat_(pixelFormat) {
  if (pixelFormat == AV_PIX_FMT_RGBA) {
    planes_.emplace_back(size, 4);
    return;
  }
  const Size chromaSize{(size.width + 1) / 2, (size.height + 1) / 2};
  planes_.emplace_back(size, 1);
  if (pixelFormat == AV_PIX_FMT_NV12) {
    planes_.emplace_back(chromaSize, 2);
  } else {
    planes_.emplace_back(chromaSize, 1);
    planes_.emplace_back(chromaSize, 1);
  }
  toRgb_ = glm::inverse(getRgbToYuvMatrix(AVCOL_SPC_BT709, AVCOL_RANGE_MPEG));
}

void GlPicture::upload(const AVFrame& picture) {
  hasMipmaps_ = false;
  for (size_t index = 0; index < planes_.size(); ++index) {
    planes_[index].upload(picture.data[index], picture.linesize[index]);
  }
  if (pixelFormat_ == AV_PIX_FMT_RGBA) {
    visibleRows_ = findVisibleRows(picture);
  } else {
    toRgb_ = glm::inverse(getRgbToYuvMatrix(getColorSpace(picture), picture.color_range));
  }
}

FfmpegPtr<AVFrame> GlPicture::download() {
  auto picture = allocatePicture(pixelFormat_, getSize());
  picture->colorspace = AVCOL_SPC_BT709;
  picture->color_range = AVCOL_RANGE_MPEG;
  const auto targets = getTargetPlanes();
  for (size_t index = 0; index < planes_.size(); ++index) {
    glBindFramebuffer(GL_FRAMEBUFFER, targets[index].framebuffer);
    planes_[index].download(picture->data[index], picture->linesize[index]);
  }
  return picture;
}

void GlPicture::updateMipmaps() {
  if (!std::exchange(hasMipmaps_, true)) {
    for (const auto& plane : planes_) {
      plane.generateMipmaps();
    }
  }
}

void GlPicture::bindTextures(int firstUnit, TextureFilter filter,
                             std::optional<Size> unscaledSize) const {
  for (size_t index = 0; index < planes_.size(); ++index) {
    glActiveTexture(GL_TEXTURE0 + firstUnit + index);
    planes_[index].bind(planes_[index].getSize() == unscaledSize ? TextureFilter::Nearest : filter);
  }
}

std::vector<TargetPlane> GlPicture::getTargetPlanes() {
  while (framebuffers_.size() < planes_.size()) {
    framebuffers_.push_back(planes_[framebuffers_.size()].createFramebuffer());
  }
  if (pixelFormat_ == AV_PIX_FMT_RGBA) {
    return {{framebuffers_[0].getName(), getSize()}};
  }
  const glm::mat4 toYuv = glm::inverse(toRgb_);
  return {{framebuffers_[0].getName(), planes_[0].getSize(), kSelectLuma * toYuv, false, 1},
          {framebuffers_[1].getName(), planes_[1].getSize(), kSelectChroma * toYuv, false, 2}};
}

}  // namespace takedeck
