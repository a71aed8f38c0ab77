#pragma once

#include "source/live/LiveSource.h"
#include "source/live/PushedInputs.h"

namespace takedeck {

/** Pictures that platform code pushes, optionally with sound. Owned by the render thread. */
class PushedSource final : public LiveSource {
 public:
  PushedSource(EngineContext& context, const Json& descriptor, PushedInputs& inputs);
};

/** One channel or a stereo pair of a capture device. Owned by the render thread. */
class CaptureSource final : public Source {
 public:
  CaptureSource(EngineContext& context, const Json& descriptor, PushedInputs& inputs);

  void advance(const FrameTick& tick) override { buffer_->readPeriod(tick, period_); }
  VideoFramePtr getFrame() const override { return nullptr; }
  std::span<const float> getAudio() const override { return period_.samples; }

 private:
  const std::shared_ptr<LiveBuffer> buffer_;
  LiveBuffer::Period period_;
};

}  // namespace takedeck
