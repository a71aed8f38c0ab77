#pragma once

#include "core/PictureScaler.h"
#include "core/VideoFrame.h"

namespace takedeck {

bool hasAlphaChannel(const AVFrame& picture);

/** Turns decoded pictures into frames that the compositor can draw. Owned by one thread. */
class FrameConverter {
 public:
  /** `stream` supplies the container's rotation and pixel aspect ratio. */
  VideoFramePtr convert(FfmpegPtr<AVFrame> picture, const AVStream& stream);

 private:
  FfmpegPtr<AVFrame> convertOpaquePicture(FfmpegPtr<AVFrame> picture);
  void convertAlphaPicture(const AVFrame& picture, VideoFrame& frame);

  PictureScaler formatScaler_;
  PictureScaler sizeScaler_;
};

}  // namespace takedeck
