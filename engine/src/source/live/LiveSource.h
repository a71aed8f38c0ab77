#pragma once

#include "source/Source.h"
#include "source/live/LiveBuffer.h"

namespace takedeck {

/** Both times count from the last picture. */
struct SignalLossPolicy {
  int64_t lostAfterUs = 0;
  int64_t holdUs = 0;
};

SignalLossPolicy parseSignalLossPolicy(const Json& policy);

/** A source that shows what arrives in its buffer, with its status. Owned by the render thread. */
class LiveSource : public Source {
 public:
  void advance(const FrameTick& tick) override;
  VideoFramePtr getFrame() const override { return frame_; }
  std::span<const float> getAudio() const override { return period_.samples; }

 protected:
  /** Without `signalLoss`, the source is never lost and keeps its last picture. */
  LiveSource(EngineContext& context, const Json& descriptor,
             std::optional<SignalLossPolicy> signalLoss, int64_t maxAudioLagUs = 0);

  const std::shared_ptr<LiveBuffer>& getBuffer() const { return buffer_; }

  /** Returns the reason why no picture can arrive, if one is known. */
  virtual std::optional<std::string> getErrorCode() const { return std::nullopt; }

 private:
  struct PictureInfo {
    Size size;
    double frameRate = 0;

    bool operator==(const PictureInfo&) const = default;
  };

  void reportStatus(int64_t timeUs);

  const std::optional<SignalLossPolicy> signalLoss_;
  const std::shared_ptr<LiveBuffer> buffer_;
  LiveBuffer::Period period_;
  VideoFramePtr frame_;
  bool isHoldingFrame_ = false;
  std::optional<int64_t> lastFrameTimeUs_;
  /** Describes the last picture. */
  std::optional<PictureInfo> info_;
  /** The reported status, or error code. */
  std::string reportedState_;
  std::optional<PictureInfo> reportedInfo_;
};

}  // namespace takedeck
