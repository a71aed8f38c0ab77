#pragma once

#include "encode/PacketSink.h"
#include "output/Destination.h"

namespace takedeck {

/** Writes one video and one audio stream to an open destination. Owned by its output thread. */
class Muxer {
 public:
  /** Writes the header. Timestamps count from `startTimestamp`. */
  Muxer(const Destination& destination, AVIOContext& output, const StreamParameters& parameters,
        int64_t startTimestamp);

  /** Ignores packets from before `startTimestamp`. */
  void writePacket(const EncodedPacket& packet);
  void writeTrailer();

  /** The bytes written so far, or 0 while they are only the header. */
  int64_t getValidByteCount() const;

 private:
  struct ContextDeleter {
    void operator()(AVFormatContext* context) const { avformat_free_context(context); }
  };

  AVStream& addStream(const AVCodecParameters& parameters);
  void checkWrite(int result, const char* operation) const;

  const Destination& destination_;
  const int64_t startTimestamp_;
  std::unique_ptr<AVFormatContext, ContextDeleter> context_;
  int64_t headerByteCount_ = 0;
};

}  // namespace takedeck
