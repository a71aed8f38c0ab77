#pragma once

#include <numeric>
#include <vector>

#include "encode/PacketSink.h"

namespace takedeck::test {

constexpr int kFrameRate = 30;
constexpr int kSamplesPerFrame = kSampleRate / kFrameRate;

inline FfmpegPtr<AVPacket> createPacketData(int64_t frameIndex, bool isKeyframe) {
  FfmpegPtr<AVPacket> data(av_packet_alloc());
  data->pts = frameIndex * kSamplesPerFrame;
  data->duration = kSamplesPerFrame;
  data->flags = isKeyframe ? AV_PKT_FLAG_KEY : 0;
  return data;
}

inline EncodedPacket createPacket(StreamKind kind, int64_t frameIndex, bool isKeyframe = false) {
  return {kind, frameIndex * kSamplesPerFrame, createPacketData(frameIndex, isKeyframe)};
}

/** Returns the frame indexes of the packets of `kind`. */
inline std::vector<int> getFrameIndexes(const std::vector<EncodedPacket>& packets,
                                        StreamKind kind) {
  std::vector<int> indexes;
  for (const auto& packet : packets) {
    if (packet.streamKind == kind) {
      indexes.push_back(packet.frameTimestamp / kSamplesPerFrame);
    }
  }
  return indexes;
}

/** Returns `first` to `end` - 1. */
inline std::vector<int> createRange(int first, int end) {
  std::vector<int> values(end - first);
  std::iota(values.begin(), values.end(), first);
  return values;
}

}  // namespace takedeck::test
