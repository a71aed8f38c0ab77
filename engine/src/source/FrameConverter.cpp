#include "source/FrameConverter.h"

#include <algorithm>
#include <glm/glm.hpp>

namespace takedeck {

namespace {

/** Larger pictures are reduced when they are decoded, which bounds memory and upload time. */
constexpr int kMaxTextureSide = 2048;

const uint8_t* findDisplayMatrix(const AVFrame& picture, [[maybe_unused]] const AVStream& stream) {
  if (const auto* sideData = av_frame_get_side_data(&picture, AV_FRAME_DATA_DISPLAYMATRIX)) {
    return sideData->data;
  }
#if LIBAVFORMAT_VERSION_MAJOR < 61
  // Later versions copy the container's matrix to each frame.
  return av_stream_get_side_data(&stream, AV_PKT_DATA_DISPLAYMATRIX, nullptr);
#else
  return nullptr;
#endif
}

glm::mat2 getOrientation(const AVFrame& picture, const AVStream& stream) {
  const auto* matrix = reinterpret_cast<const int32_t*>(findDisplayMatrix(picture, stream));
  if (matrix == nullptr) {
    return glm::mat2(1.0F);
  }
  // The display matrix maps stored to upright coordinates; its inverse is its transpose.
  const glm::mat2 orientation(glm::sign(matrix[0]), glm::sign(matrix[3]), glm::sign(matrix[1]),
                              glm::sign(matrix[4]));
  const bool isRightAngle = std::abs(glm::determinant(orientation)) == 1.0F;
  return isRightAngle ? orientation : glm::mat2(1.0F);
}

float getStoredAspectRatio(const AVFrame& picture, const AVStream& stream) {
  const AVRational pixelRatio =
      stream.sample_aspect_ratio.num > 0 ? stream.sample_aspect_ratio : picture.sample_aspect_ratio;
  return static_cast<float>((pixelRatio.num > 0 ? av_q2d(pixelRatio) : 1.0) * picture.width /
                            picture.height);
}

Size limitSize(const AVFrame& picture) {
  const int longestSide = std::max(picture.width, picture.height);
  if (longestSide <= kMaxTextureSide) {
    return {picture.width, picture.height};
  }
  return {std::max(1, picture.width * kMaxTextureSide / longestSide),
          std::max(1, picture.height * kMaxTextureSide / longestSide)};
}

void premultiplyAlpha(AVFrame& picture) {
  for (int y = 0; y < picture.height; ++y) {
    uint8_t* pixel = picture.data[0] + y * picture.linesize[0];
    for (int x = 0; x < picture.width; ++x, pixel += 4) {
      for (int component = 0; component < 3; ++component) {
        pixel[component] = static_cast<uint8_t>((pixel[component] * pixel[3] + 127) / 255);
      }
    }
  }
}

}  // namespace

FfmpegPtr<AVFrame> FrameConverter::convertPixels(FfmpegPtr<AVFrame> picture, bool hasAlpha) {
  const Size storedSize{picture->width, picture->height};
  const Size size = limitSize(*picture);
  if (hasAlpha) {
    // Premultiplying before any scaling keeps the colour of transparent pixels out of the edges.
    auto rgbaPicture = formatScaler_.convert(*picture, AV_PIX_FMT_RGBA, storedSize);
    premultiplyAlpha(*rgbaPicture);
    return size == storedSize ? std::move(rgbaPicture)
                              : sizeScaler_.convert(*rgbaPicture, AV_PIX_FMT_RGBA, size);
  }
  if (size == storedSize &&
      (picture->format == AV_PIX_FMT_YUV420P || picture->format == AV_PIX_FMT_NV12)) {
    return picture;
  }
  const auto* descriptor = av_pix_fmt_desc_get(static_cast<AVPixelFormat>(picture->format));
  const bool isLimitedYuv = (descriptor->flags & AV_PIX_FMT_FLAG_RGB) == 0 &&
                            descriptor->nb_components == 3 && !isFullRange(*picture);
  return formatScaler_.convert(*picture, isLimitedYuv ? AV_PIX_FMT_YUV420P : AV_PIX_FMT_RGBA, size);
}

VideoFramePtr FrameConverter::convert(FfmpegPtr<AVFrame> picture, const AVStream& stream) {
  auto frame = std::make_shared<VideoFrame>();
  frame->orientation = getOrientation(*picture, stream);
  const bool areAxesSwapped = frame->orientation[0][0] == 0.0F;
  const float storedAspectRatio = getStoredAspectRatio(*picture, stream);
  frame->aspectRatio = areAxesSwapped ? 1.0F / storedAspectRatio : storedAspectRatio;
  const auto* descriptor = av_pix_fmt_desc_get(static_cast<AVPixelFormat>(picture->format));
  frame->hasAlpha = (descriptor->flags & AV_PIX_FMT_FLAG_ALPHA) != 0;
  frame->picture = convertPixels(std::move(picture), frame->hasAlpha);
  return frame;
}

}  // namespace takedeck
