#pragma once

#include <functional>

#include "source/live/LiveBuffer.h"

namespace takedeck {

/** Waits for bytes and returns their count, or a negative number at the end. Must not throw. */
using ByteReader = std::function<int(std::span<uint8_t> buffer)>;

/**
 * Decodes the first video and audio streams of live MPEG-TS into `buffer`, until `readBytes` ends.
 * Throws `cannotDecode` for video other than H.264 or HEVC, and ignores sound other than AAC
 * or SMPTE 302M.
 */
void readTransportStream(ByteReader readBytes, LiveBuffer& buffer);

}  // namespace takedeck
