#pragma once

#include <optional>
#include <span>
#include <vector>

#include "EngineContext.h"
#include "encode/AudioEncoder.h"
#include "encode/PacketSink.h"
#include "encode/VideoEncoder.h"

namespace takedeck {

/**
 * Encodes one feed and the master mix for any number of sinks. The render thread calls it, and the
 * calls take effect in order on its own thread.
 */
class SharedEncoder {
 public:
  SharedEncoder(const EngineOptions& options, VideoFormat format, int videoBitrateKbps);

  /** The sink's first picture is a keyframe. */
  void addSink(std::shared_ptr<PacketSink> sink);
  /** Ends the sink's stream after the frames that were submitted before. */
  void removeSink(std::shared_ptr<PacketSink> sink);
  void submitFrame(std::shared_ptr<const AVFrame> picture, std::span<const float> samples,
                   int64_t sampleIndex);

 private:
  /** Runs `task` on the encoder thread. An exception fails every sink. */
  void postTask(std::function<void()> task);
  void publishPackets(StreamKind streamKind, std::vector<FfmpegPtr<AVPacket>> packets);

  const EngineOptions& options_;
  const VideoFormat format_;
  const int videoBitrateKbps_;
  std::optional<VideoEncoder> videoEncoder_;
  std::optional<AudioEncoder> audioEncoder_;
  std::vector<std::shared_ptr<PacketSink>> sinks_;
  TaskQueue tasks_;
};

}  // namespace takedeck
