#pragma once

#include <atomic>

#include "EngineContext.h"
#include "ndi/Hx3Encoder.h"

namespace takedeck {

/** One NDI sender. The render thread calls it; the calls take effect in order on its own thread. */
class NdiOutput {
 public:
  struct Settings {
    std::string runId;
    std::string name;
    NdiMode mode = NdiMode::Full;
  };

  /** `runtime` may be null, which fails the output. */
  NdiOutput(EngineContext& context, std::shared_ptr<NdiRuntime> runtime, Settings settings)
      : context_(context), runtime_(std::move(runtime)), settings_(std::move(settings)) {}

  void start(VideoFormat format);
  void submitFrame(std::shared_ptr<const AVFrame> picture, std::span<const float> samples,
                   const FrameTick& tick);
  void stop();

  /** Whether it has reported `stopped` or `failed`, and released its name. */
  bool isFinished() const { return isFinished_; }

 private:
  /** Runs `task` unless the output has finished. An exception fails the output. */
  void postTask(std::function<void()> task);
  void openSender(VideoFormat format);
  /** `picture` is null if it is skipped. */
  void sendFrame(const AVFrame* picture, std::span<const float> samples, const FrameTick& tick);
  void finish(Json status);
  void emitStatus(Json status);

  EngineContext& context_;
  const std::shared_ptr<NdiRuntime> runtime_;
  const Settings settings_;
  std::unique_ptr<NdiSender> sender_;
  /** Empty for full-bandwidth NDI. */
  std::vector<std::unique_ptr<Hx3Encoder>> encoders_;
  std::atomic<bool> isFinished_ = false;
  TaskQueue tasks_;
};

}  // namespace takedeck
