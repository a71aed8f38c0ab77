#pragma once

#include <array>
#include <span>

#include "core/VideoFrame.h"

namespace takedeck {

/** A picture in memory that the caller owns. */
struct PushedPicture {
  /** RGBA and BGRA have premultiplied alpha. */
  enum class Format { Nv12, Rgba, Bgra };

  struct Plane {
    std::span<const uint8_t> bytes;
    /** From the start of one row to the start of the next. */
    int strideByteCount = 0;
  };

  Format format = Format::Rgba;
  /** As stored, before rotation. At most 4096 pixels a side. */
  Size size;
  /** Only NV12 has a second plane. */
  std::array<Plane, 2> planes;
  /** The clockwise rotation that makes the picture upright: 0, 90, 180 or 270. */
  int rotationDegrees = 0;
  /** Flips the upright picture left to right. */
  bool isMirrored = false;
  /** For NV12. */
  AVColorSpace colorSpace = AVCOL_SPC_BT709;
  bool isFullRange = false;
  /** The time of capture, on the same clock as the sound that belongs to the picture. */
  int64_t timestampUs = 0;
};

/** Copies `picture` into a frame. Throws std::invalid_argument if its fields disagree. */
VideoFramePtr copyPushedPicture(const PushedPicture& picture);

}  // namespace takedeck
