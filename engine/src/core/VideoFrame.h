#pragma once

#include <glm/mat2x2.hpp>
#include <memory>

#include "core/Ffmpeg.h"

namespace takedeck {

/** An immutable picture that any thread may read. */
struct VideoFrame {
  /** YUV420P, NV12, or RGBA with premultiplied alpha. YUV pictures carry their matrix and range. */
  FfmpegPtr<AVFrame> picture;
  /** Maps upright coordinates to stored coordinates, both relative to the centre. */
  glm::mat2 orientation{1.0F};
  /** Width divided by height of the upright picture. */
  float aspectRatio = 1.0F;
  bool hasAlpha = false;
  /** The upright size in square pixels, before any reduction of `picture`. */
  Size displaySize;
};

using VideoFramePtr = std::shared_ptr<const VideoFrame>;

}  // namespace takedeck
