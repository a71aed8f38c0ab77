#pragma once

#include <memory>
#include <string>

#include "core/Ffmpeg.h"

namespace takedeck {

/** Both streams count time in samples of the engine's timeline. */
constexpr AVRational kPacketTimeBase{1, kSampleRate};

enum class StreamKind { Video, Audio };

/** A stream of packets is sorted by `frameTimestamp`, and a frame's video precedes its audio. */
struct EncodedPacket {
  StreamKind streamKind = StreamKind::Video;
  /** The `sampleIndex` of the frame that produced the packet. For video it equals the pts. */
  int64_t frameTimestamp = 0;
  std::shared_ptr<const AVPacket> data;

  bool isVideo() const { return streamKind == StreamKind::Video; }
  bool isVideoKeyframe() const { return isVideo() && (data->flags & AV_PKT_FLAG_KEY) != 0; }
};

struct StreamParameters {
  std::shared_ptr<const AVCodecParameters> video;
  std::shared_ptr<const AVCodecParameters> audio;
  int frameRate = 0;
};

/** A consumer of an encoder. Called on the encoder's thread, and never blocks it. */
class PacketSink {
 public:
  virtual ~PacketSink() = default;
  virtual void beginStream(const StreamParameters& parameters) = 0;
  virtual void pushPacket(const EncodedPacket& packet) = 0;
  /** No packet follows either of these. */
  virtual void endStream() = 0;
  virtual void failStream(const std::string& errorCode) = 0;
};

}  // namespace takedeck
