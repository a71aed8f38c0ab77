#pragma once

#include "core/PictureScaler.h"
#include "core/VideoFrame.h"

namespace takedeck {

/** Turns decoded pictures into frames that the compositor can draw. Owned by one thread. */
class FrameConverter {
 public:
  /** `stream` supplies the container's rotation and pixel aspect ratio. */
  VideoFramePtr convert(FfmpegPtr<AVFrame> picture, const AVStream& stream);

 private:
  FfmpegPtr<AVFrame> convertPixels(FfmpegPtr<AVFrame> picture, bool hasAlpha);

  PictureScaler formatScaler_;
  PictureScaler sizeScaler_;
};

}  // namespace takedeck
