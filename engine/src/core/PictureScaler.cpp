#include "core/PictureScaler.h"

#include "core/EngineError.h"

namespace takedeck {

namespace {

constexpr int kMaxStandardDefinitionHeight = 576;
constexpr int kUnityFixedPoint = 1 << 16;

bool isRgb(const AVFrame& picture) {
  const auto* descriptor = av_pix_fmt_desc_get(static_cast<AVPixelFormat>(picture.format));
  return (descriptor->flags & (AV_PIX_FMT_FLAG_RGB | AV_PIX_FMT_FLAG_PAL)) != 0;
}

/** The accurate flags would rule out the vector code that keeps 1080p WebM alpha in real time. */
int getScalerFlags(const AVFrame& picture) {
  return picture.format == AV_PIX_FMT_YUVA420P
             ? SWS_BILINEAR
             : SWS_BILINEAR | SWS_ACCURATE_RND | SWS_FULL_CHR_H_INT;
}

}  // namespace

AVColorSpace getColorSpace(const AVFrame& picture) {
  if (picture.colorspace != AVCOL_SPC_UNSPECIFIED && picture.colorspace != AVCOL_SPC_RGB) {
    return picture.colorspace;
  }
  return picture.height > kMaxStandardDefinitionHeight ? AVCOL_SPC_BT709 : AVCOL_SPC_BT470BG;
}

bool isFullRange(const AVFrame& picture) {
  return picture.color_range == AVCOL_RANGE_JPEG;
}

bool hasHdrTransfer(const AVFrame& picture) {
  return picture.color_trc == AVCOL_TRC_ARIB_STD_B67 || picture.color_trc == AVCOL_TRC_SMPTE2084;
}

bool isHdr(const AVFrame& picture) {
  return picture.format == AV_PIX_FMT_YUV420P && hasHdrTransfer(picture);
}

FfmpegPtr<AVFrame> PictureScaler::convert(const AVFrame& picture, AVPixelFormat pixelFormat,
                                          Size size) {
  context_.reset(sws_getCachedContext(
      context_.release(), picture.width, picture.height, static_cast<AVPixelFormat>(picture.format),
      size.width, size.height, pixelFormat, getScalerFlags(picture), nullptr, nullptr, nullptr));
  if (!context_) {
    throw EngineError("unsupportedCodec",
                      "No conversion from pixel format " + std::to_string(picture.format));
  }

  auto result = allocatePicture(pixelFormat, size);
  result->colorspace = isRgb(picture) ? AVCOL_SPC_BT470BG : getColorSpace(picture);
  result->color_trc = picture.color_trc;
  result->color_range =
      isRgb(picture) || isFullRange(picture) ? AVCOL_RANGE_JPEG : AVCOL_RANGE_MPEG;
  const int* coefficients = sws_getCoefficients(result->colorspace);
  const int range = isFullRange(*result) ? 1 : 0;
  sws_setColorspaceDetails(context_.get(), coefficients, range, coefficients, range, 0,
                           kUnityFixedPoint, kUnityFixedPoint);
  sws_scale(context_.get(), picture.data, picture.linesize, 0, picture.height, result->data,
            result->linesize);
  return result;
}

}  // namespace takedeck
