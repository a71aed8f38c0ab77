#include "ndi/Hx3Packet.h"

#include <algorithm>
#include <bit>
#include <cstring>

#include "core/EngineError.h"
#include "ndi/NdiRuntime.h"

namespace takedeck {

namespace {

constexpr uint32_t kH264Code = MKTAG('H', '2', '6', '4');
constexpr uint32_t kHevcCode = MKTAG('H', 'E', 'V', 'C');
constexpr uint32_t kKeyframeFlag = 1;

struct [[gnu::packed]] Header {
  /** NDI calls it the version. A later one may be larger. */
  uint32_t headerByteCount;
  uint32_t codecCode;
  int64_t pts;
  int64_t dts;
  uint64_t reserved;
  uint32_t flags;
  uint32_t pictureByteCount;
  uint32_t parameterSetByteCount;
};
static_assert(sizeof(Header) == 44 && std::endian::native == std::endian::little);

}  // namespace

std::vector<uint8_t> writeHx3Packet(const AVPacket& packet,
                                    std::span<const uint8_t> parameterSets) {
  const bool isKeyframe = (packet.flags & AV_PKT_FLAG_KEY) != 0;
  const auto trailer = parameterSets.first(isKeyframe ? parameterSets.size() : 0);
  const int64_t pts = convertSamplesToNdiTicks(packet.pts);
  const Header header{.headerByteCount = sizeof(Header),
                      .codecCode = kH264Code,
                      .pts = pts,
                      .dts = pts,
                      .flags = isKeyframe ? kKeyframeFlag : 0,
                      .pictureByteCount = static_cast<uint32_t>(packet.size),
                      .parameterSetByteCount = static_cast<uint32_t>(trailer.size())};
  std::vector<uint8_t> bytes(sizeof(header) + packet.size + trailer.size());
  std::memcpy(bytes.data(), &header, sizeof(header));
  std::ranges::copy(trailer, std::copy_n(packet.data, packet.size, bytes.begin() + sizeof(header)));
  return bytes;
}

Hx3Picture readHx3Packet(std::span<const uint8_t> bytes) {
  Header header{};
  if (bytes.size() >= sizeof(header)) {
    std::memcpy(&header, bytes.data(), sizeof(header));
  }
  const uint64_t payloadByteCount =
      uint64_t{header.pictureByteCount} + header.parameterSetByteCount;
  if ((header.codecCode != kH264Code && header.codecCode != kHevcCode) ||
      header.headerByteCount + payloadByteCount > bytes.size()) {
    throw EngineError("cannotDecode", "A compressed NDI picture must be whole H.264 or HEVC");
  }

  Hx3Picture picture{header.codecCode == kH264Code ? AV_CODEC_ID_H264 : AV_CODEC_ID_HEVC,
                     FfmpegPtr<AVPacket>(av_packet_alloc())};
  checkFfmpeg(av_new_packet(picture.packet.get(), static_cast<int>(payloadByteCount)),
              "av_new_packet", "cannotDecode");
  const auto payload = bytes.subspan(header.headerByteCount, payloadByteCount);
  std::ranges::rotate_copy(payload, payload.begin() + header.pictureByteCount,
                           picture.packet->data);
  return picture;
}

}  // namespace takedeck
