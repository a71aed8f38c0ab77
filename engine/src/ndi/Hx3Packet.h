#pragma once

#include <span>
#include <vector>

#include "core/Ffmpeg.h"

// NDI's compressed packet: a 44-byte little-endian header, the picture in Annex B, and on a
// keyframe the parameter sets.

namespace takedeck {

/** `packet` is H.264, with `pts` in samples. */
std::vector<uint8_t> writeHx3Packet(const AVPacket& packet, std::span<const uint8_t> parameterSets);

struct Hx3Picture {
  AVCodecID codecId = AV_CODEC_ID_NONE;
  /** With its parameter sets in front, and no timestamp. */
  FfmpegPtr<AVPacket> packet;
};

/** Throws `cannotDecode` unless `bytes` is a whole H.264 or HEVC packet. */
Hx3Picture readHx3Packet(std::span<const uint8_t> bytes);

}  // namespace takedeck
