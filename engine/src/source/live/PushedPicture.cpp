#include "source/live/PushedPicture.h"

#include <algorithm>
#include <stdexcept>

extern "C" {
#include <libavutil/imgutils.h>
}

#include "core/PictureScaler.h"

namespace takedeck {

namespace {

constexpr int kMaxPushedSide = 4096;

AVPixelFormat getPixelFormat(PushedPicture::Format format) {
  switch (format) {
    case PushedPicture::Format::Nv12:
      return AV_PIX_FMT_NV12;
    case PushedPicture::Format::Rgba:
      return AV_PIX_FMT_RGBA;
    case PushedPicture::Format::Bgra:
      return AV_PIX_FMT_BGRA;
  }
  throw std::invalid_argument("format has an unknown value");
}

/** Maps upright to stored coordinates. Both have y down. */
glm::mat2 getPushedOrientation(const PushedPicture& picture) {
  if (picture.rotationDegrees < 0 || picture.rotationDegrees > 270 ||
      picture.rotationDegrees % 90 != 0) {
    throw std::invalid_argument("rotationDegrees must be 0, 90, 180 or 270, received " +
                                std::to_string(picture.rotationDegrees));
  }
  const glm::mat2 counterclockwiseTurn(0, -1, 1, 0);
  glm::mat2 orientation(picture.isMirrored ? -1 : 1, 0, 0, 1);
  for (int degrees = 0; degrees < picture.rotationDegrees; degrees += 90) {
    orientation = counterclockwiseTurn * orientation;
  }
  return orientation;
}

/** Returns a frame that points to the caller's memory. */
FfmpegPtr<AVFrame> wrapPlanes(const PushedPicture& picture) {
  const auto [width, height] = picture.size;
  if (std::min(width, height) < 1 || std::max(width, height) > kMaxPushedSide) {
    throw std::invalid_argument("width and height must be between 1 and 4096, received " +
                                std::to_string(width) + "x" + std::to_string(height));
  }
  const AVPixelFormat pixelFormat = getPixelFormat(picture.format);
  FfmpegPtr<AVFrame> view(av_frame_alloc());
  view->format = pixelFormat;
  view->width = width;
  view->height = height;
  for (int index = 0; index < av_pix_fmt_count_planes(pixelFormat); ++index) {
    const auto& plane = picture.planes.at(index);
    const int64_t rowByteCount = av_image_get_linesize(pixelFormat, width, index);
    const int64_t rowCount = index == 0 ? height : (height + 1) / 2;
    if (plane.strideByteCount < rowByteCount ||
        std::ssize(plane.bytes) < (rowCount - 1) * plane.strideByteCount + rowByteCount) {
      throw std::invalid_argument("planes[" + std::to_string(index) + "] must have " +
                                  std::to_string(rowCount) + " rows of " +
                                  std::to_string(rowByteCount) + " bytes");
    }
    view->data[index] = const_cast<uint8_t*>(plane.bytes.data());
    view->linesize[index] = plane.strideByteCount;
  }
  return view;
}

}  // namespace

VideoFramePtr copyPushedPicture(const PushedPicture& picture) {
  auto frame = std::make_shared<VideoFrame>();
  frame->orientation = getPushedOrientation(picture);
  const auto view = wrapPlanes(picture);
  if (picture.format == PushedPicture::Format::Bgra) {
    frame->picture = PictureScaler().convert(*view, AV_PIX_FMT_RGBA, picture.size);
  } else {
    frame->picture = allocatePicture(getPixelFormat(picture.format), picture.size);
    av_frame_copy(frame->picture.get(), view.get());
  }
  frame->hasAlpha = picture.format != PushedPicture::Format::Nv12;
  if (!frame->hasAlpha) {
    frame->picture->colorspace = picture.colorSpace;
    frame->picture->color_range = picture.isFullRange ? AVCOL_RANGE_JPEG : AVCOL_RANGE_MPEG;
  }
  const auto [width, height] = picture.size;
  frame->displaySize = picture.rotationDegrees % 180 == 0 ? picture.size : Size{height, width};
  frame->aspectRatio =
      static_cast<float>(frame->displaySize.width) / static_cast<float>(frame->displaySize.height);
  return frame;
}

}  // namespace takedeck
