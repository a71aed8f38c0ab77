#include "video/GlPicture.h"

#include <cstring>
#include <glm/glm.hpp>

#include "core/PictureScaler.h"
#include "video/ColorMatrix.h"

namespace takedeck {

namespace {

glm::mat4 getYuvToRgbMatrix(AVColorSpace colorSpace, AVColorRange colorRange) {
  return glm::inverse(getRgbToYuvMatrix(colorSpace, colorRange));
}

}  // namespace

GlPicture::GlPicture(AVPixelFormat pixelFormat, Size size)
    : pixelFormat_(pixelFormat), visibleColumns_{0, size.width}, visibleRows_{0, size.height} {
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
  toRgb_ = getYuvToRgbMatrix(AVCOL_SPC_BT709, AVCOL_RANGE_MPEG);
}

bool GlPicture::isBt709LimitedRange() const {
  return toRgb_ == getYuvToRgbMatrix(AVCOL_SPC_BT709, AVCOL_RANGE_MPEG);
}

/** A premultiplied pixel is transparent when all its bytes are 0. */
void GlPicture::findVisiblePixels(const AVFrame& rgbaPicture) {
  const int width = rgbaPicture.width;
  const std::vector<uint32_t> transparentRow(width);
  visibleColumns_ = {};
  visibleRows_ = {};
  for (int row = 0; row < rgbaPicture.height; ++row) {
    const auto* pixels =
        reinterpret_cast<const uint32_t*>(rgbaPicture.data[0] + row * rgbaPicture.linesize[0]);
    if (std::memcmp(pixels, transparentRow.data(), width * sizeof(uint32_t)) == 0) {
      continue;
    }
    visibleRows_ = visibleRows_.merge({row, row + 1});
    PixelRange columns{0, width};
    while (pixels[columns.start] == 0) {
      ++columns.start;
    }
    while (pixels[columns.end - 1] == 0) {
      --columns.end;
    }
    visibleColumns_ = visibleColumns_.merge(columns);
  }
}

void GlPicture::upload(const AVFrame& picture, PixelRange rows) {
  hasMipmaps_ = false;
  if (pixelFormat_ == AV_PIX_FMT_RGBA) {
    // The texture's other rows are transparent already.
    const PixelRange previousRows = visibleRows_;
    findVisiblePixels(picture);
    rows = visibleRows_.merge(previousRows);
  } else {
    toRgb_ = getYuvToRgbMatrix(getColorSpace(picture), picture.color_range);
  }
  for (size_t index = 0; index < planes_.size(); ++index) {
    planes_[index].upload(picture.data[index], picture.linesize[index], rows.convertToPlane(index));
  }
}

FfmpegPtr<AVFrame> GlPicture::download() {
  auto picture = allocatePicture(pixelFormat_, getSize());
  picture->colorspace = AVCOL_SPC_BT709;
  picture->color_range = AVCOL_RANGE_MPEG;
  downloadRows(*picture, {0, picture->height});
  return picture;
}

void GlPicture::downloadRows(AVFrame& picture, PixelRange rows) {
  const auto targets = getTargetPlanes();
  for (size_t index = 0; index < planes_.size(); ++index) {
    glBindFramebuffer(GL_FRAMEBUFFER, targets[index].framebuffer);
    planes_[index].download(picture.data[index], picture.linesize[index],
                            rows.convertToPlane(index));
  }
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
  return {{framebuffers_[0].getName(), planes_[0].getSize(), false, 1},
          {framebuffers_[1].getName(), planes_[1].getSize(), false, 2}};
}

}  // namespace takedeck
