#include "ndi/NdiOutput.h"

#include "core/EngineError.h"

namespace takedeck {

namespace {

/** A sender that is further behind skips pictures, and from the second count on also sound. */
constexpr size_t kMaxUnsentPictureCount = 3;
constexpr size_t kMaxPendingFrameCount = 60;

}  // namespace

void NdiOutput::postTask(std::function<void()> task) {
  tasks_.post([this, task = std::move(task)] {
    try {
      if (!isFinished_) {
        task();
      }
    } catch (const std::exception& error) {
      finish({{"status", "failed"}, {"errorCode", getErrorCode(error, "senderFailed")}});
    }
  });
}

void NdiOutput::start(VideoFormat format) {
  postTask([this, format] { openSender(format); });
}

void NdiOutput::openSender(VideoFormat format) {
  if (!runtime_) {
    throw EngineError("ndiUnavailable", "The build has no NDI SDK");
  }
  const bool isHx3 = settings_.mode == NdiMode::Hx3 && runtime_->canSendHx3();
  if (isHx3) {
    for (const auto stream : {NdiBandwidth::Full, NdiBandwidth::Proxy}) {
      encoders_.push_back(
          std::make_unique<Hx3Encoder>(context_.options.videoEncoderName, format, stream));
    }
  }
  sender_ = runtime_->createSender(settings_.name);
  emitStatus({{"status", "live"}, {"mode", isHx3 ? "hx3" : "full"}});
}

void NdiOutput::submitFrame(std::shared_ptr<const AVFrame> picture, std::span<const float> samples,
                            const FrameTick& tick) {
  if (context_.options.clock->isSimulated()) {
    tasks_.waitUntilIdle();
  }
  const size_t pendingCount = tasks_.getPendingCount();
  if (pendingCount > kMaxPendingFrameCount) {
    return;
  }
  if (pendingCount > kMaxUnsentPictureCount) {
    picture.reset();
  }
  postTask([this, picture = std::move(picture),
            samples = std::vector(samples.begin(), samples.end()), tick] {
    // The SDK stamps both with the time of sending, so sound goes before the slow compression.
    sender_->sendAudio(samples);
    if (!picture) {
      return;
    }
    if (encoders_.empty()) {
      sender_->sendPicture(*picture, tick.format.frameRate);
    }
    for (const auto& encoder : encoders_) {
      encoder->sendPicture(*sender_, *picture, tick.sampleIndex);
    }
  });
}

void NdiOutput::stop() {
  postTask([this] { finish({{"status", "stopped"}}); });
}

void NdiOutput::finish(Json status) {
  encoders_.clear();
  sender_.reset();
  isFinished_ = true;
  emitStatus(std::move(status));
}

void NdiOutput::emitStatus(Json status) {
  status["runId"] = settings_.runId;
  context_.events.emit("ndiOutputStatus", std::move(status));
}

}  // namespace takedeck
