#pragma once

#include <deque>
#include <functional>
#include <vector>

#include "core/TaskQueue.h"
#include "encode/PacketSink.h"
#include "encode/VideoEncoder.h"

namespace takedeck {

/**
 * Encodes one feed for any number of sinks, and merges the encoded master mix into its stream. The
 * render thread calls it, and the calls take effect in order on its own thread.
 */
class SharedEncoder {
 public:
  using VideoEncoderFactory = std::function<std::unique_ptr<VideoEncoder>()>;

  SharedEncoder(const Clock& clock, VideoEncoderFactory createVideoEncoder,
                std::shared_ptr<const AVCodecParameters> audioParameters, int frameRate);

  /** Requests a keyframe. The sink may receive other packets before it. */
  void addSink(std::shared_ptr<PacketSink> sink);
  /** Ends the sink's stream after the frames that were submitted before. */
  void removeSink(std::shared_ptr<PacketSink> sink);
  /** Skips `picture` while `isBehind`, and never `audioPackets`. */
  void submitFrame(std::shared_ptr<const AVFrame> picture, std::vector<EncodedPacket> audioPackets,
                   int64_t sampleIndex);

  /** Whether more than a second of frames waits for the encoder thread. */
  bool isBehind() const { return tasks_.getPendingCount() > static_cast<size_t>(frameRate_); }
  /** Whether the destructor would return at once. */
  bool isIdle() const { return tasks_.getPendingCount() == 0; }

 private:
  /** What must follow a picture that is still inside the video encoder. */
  struct PendingFrame {
    int64_t sampleIndex = 0;
    bool hasPicture = false;
    std::vector<EncodedPacket> audioPackets;
    std::vector<std::shared_ptr<PacketSink>> endingSinks;
  };

  /** Runs `task` on the encoder thread. An exception fails every sink. */
  void postTask(std::function<void()> task);
  void encodeFrame(const AVFrame* picture, std::vector<EncodedPacket> audioPackets,
                   int64_t sampleIndex);
  void publishVideo(std::vector<FfmpegPtr<AVPacket>> packets);
  void publishPacket(const EncodedPacket& packet);
  void completeFramesBefore(int64_t sampleIndex);
  void endSink(const std::shared_ptr<PacketSink>& sink);
  size_t countEndingSinks() const;

  const Clock& clock_;
  const VideoEncoderFactory createVideoEncoder_;
  const std::shared_ptr<const AVCodecParameters> audioParameters_;
  const int frameRate_;
  /** Exists while there is a sink. */
  std::unique_ptr<VideoEncoder> videoEncoder_;
  std::vector<std::shared_ptr<PacketSink>> sinks_;
  std::deque<PendingFrame> pendingFrames_;
  TaskQueue tasks_;
};

}  // namespace takedeck
