#pragma once

#include "core/Ffmpeg.h"

namespace takedeck {

/** Returns the picture's matrix. Untagged pictures are BT.709 in HD and BT.601 below. */
AVColorSpace getColorSpace(const AVFrame& picture);

bool isFullRange(const AVFrame& picture);

/** Whether the transfer function is HLG or PQ. */
bool hasHdrTransfer(const AVFrame& picture);

/** Whether the picture is YUV420P with an HDR transfer function, and so is tone-mapped. */
bool isHdr(const AVFrame& picture);

/** Converts pictures with libswscale. Owned by one thread. */
class PictureScaler {
 public:
  /** Between YUV formats the result keeps the colour properties; from RGB it is JPEG's BT.601. */
  FfmpegPtr<AVFrame> convert(const AVFrame& picture, AVPixelFormat pixelFormat, Size size);

 private:
  FfmpegPtr<SwsContext> context_;
};

}  // namespace takedeck
