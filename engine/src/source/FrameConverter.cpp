#include "source/FrameConverter.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <glm/glm.hpp>

namespace takedeck {

namespace {

/** Larger pictures are reduced when they are decoded, which bounds memory and upload time. */
constexpr int kMaxTextureSide = 1920;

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

/** Returns false if every pixel is opaque. */
bool premultiplyAlpha(AVFrame& picture) {
  const int width = picture.width;
  uint8_t commonAlphaBits = UINT8_MAX;
  for (int y = 0; y < picture.height; ++y) {
    uint8_t* pixel = picture.data[0] + y * picture.linesize[0];
    for (int x = 0; x < width; ++x, pixel += 4) {
      const uint8_t alpha = pixel[3];
      commonAlphaBits &= alpha;
      for (int component = 0; component < 3; ++component) {
        pixel[component] = static_cast<uint16_t>(pixel[component] * alpha + 127) / 255;
      }
    }
  }
  return commonAlphaBits != UINT8_MAX;
}

/** The JPEG formats are the plain ones with full range, which libswscale would reduce. */
void relabelJpegFormat(AVFrame& picture) {
  constexpr std::array<std::pair<AVPixelFormat, AVPixelFormat>, 4> kPlainFormats{
      {{AV_PIX_FMT_YUVJ420P, AV_PIX_FMT_YUV420P},
       {AV_PIX_FMT_YUVJ422P, AV_PIX_FMT_YUV422P},
       {AV_PIX_FMT_YUVJ440P, AV_PIX_FMT_YUV440P},
       {AV_PIX_FMT_YUVJ444P, AV_PIX_FMT_YUV444P}}};
  for (const auto& [jpegFormat, plainFormat] : kPlainFormats) {
    if (picture.format == jpegFormat) {
      picture.format = plainFormat;
      picture.color_range = AVCOL_RANGE_JPEG;
    }
  }
}

const AVPixFmtDescriptor& getDescriptor(const AVFrame& picture) {
  return *av_pix_fmt_desc_get(static_cast<AVPixelFormat>(picture.format));
}

}  // namespace

bool hasAlphaChannel(const AVFrame& picture) {
  return (getDescriptor(picture).flags & AV_PIX_FMT_FLAG_ALPHA) != 0;
}

void FrameConverter::convertAlphaPicture(const AVFrame& picture, VideoFrame& frame) {
  const Size storedSize{picture.width, picture.height};
  // Premultiplying before any scaling keeps the colour of transparent pixels out of the edges.
  frame.picture = formatScaler_.convert(picture, AV_PIX_FMT_RGBA, storedSize);
  frame.hasAlpha = premultiplyAlpha(*frame.picture);
  if (const Size size = limitSize(picture); size != storedSize) {
    frame.picture = sizeScaler_.convert(*frame.picture, AV_PIX_FMT_RGBA, size);
  }
}

FfmpegPtr<AVFrame> FrameConverter::convertOpaquePicture(FfmpegPtr<AVFrame> picture) {
  relabelJpegFormat(*picture);
  const Size size = limitSize(*picture);
  // Hardware decoders return NV12, and the tone-mapping shader reads only YUV420P.
  const bool isDrawable = picture->format == AV_PIX_FMT_YUV420P ||
                          (picture->format == AV_PIX_FMT_NV12 && !hasHdrTransfer(*picture));
  if (isDrawable && size == Size{picture->width, picture->height} && picture->linesize[0] > 0) {
    return picture;
  }
  const auto& descriptor = getDescriptor(*picture);
  const bool isYuv = (descriptor.flags & AV_PIX_FMT_FLAG_RGB) == 0 && descriptor.nb_components == 3;
  return formatScaler_.convert(*picture, isYuv ? AV_PIX_FMT_YUV420P : AV_PIX_FMT_RGBA, size);
}

VideoFramePtr FrameConverter::convert(FfmpegPtr<AVFrame> picture, const AVStream& stream) {
  auto frame = std::make_shared<VideoFrame>();
  frame->orientation = getOrientation(*picture, stream);
  const bool areAxesSwapped = frame->orientation[0][0] == 0.0F;
  const float storedAspectRatio = getStoredAspectRatio(*picture, stream);
  frame->aspectRatio = areAxesSwapped ? 1.0F / storedAspectRatio : storedAspectRatio;
  const int height = areAxesSwapped ? picture->width : picture->height;
  frame->displaySize = {static_cast<int>(std::lround(height * frame->aspectRatio)), height};
  if (hasAlphaChannel(*picture)) {
    convertAlphaPicture(*picture, *frame);
  } else {
    frame->picture = convertOpaquePicture(std::move(picture));
  }
  return frame;
}

}  // namespace takedeck
