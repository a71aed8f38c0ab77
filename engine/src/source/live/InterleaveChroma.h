#pragma once

#include <cstdint>
#include <span>
#include <vector>

#include "core/Format.h"

namespace takedeck {

/** The chroma of an Android camera, which may be planar, NV12 or NV21. The caller owns it. */
struct ChromaPlanes {
  std::span<const uint8_t> blueBytes;
  std::span<const uint8_t> redBytes;
  /** In chroma samples. */
  Size size;
  /** In bytes. The last row may end with its last sample. */
  int rowStride = 0;
  int pixelStride = 0;
};

/** Returns NV12's second plane without padding, or nothing if a plane is too short. */
std::vector<uint8_t> interleaveChroma(const ChromaPlanes& planes);

}  // namespace takedeck
