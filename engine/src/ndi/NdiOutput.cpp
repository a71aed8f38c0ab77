#include "ndi/NdiOutput.h"

#include "audio/AudioMixer.h"
#include "core/EngineError.h"

namespace takedeck {

namespace {

/** A sender that is further behind skips pictures, and from the second count on also sound. */
constexpr size_t kMaxUnsentPictureCount = 3;
constexpr size_t kMaxPendingFrameCount = 60;
constexpr std::chrono::microseconds kPictureDelay(
    convertSamplesToUs(AudioMixer::kLatencySampleCount));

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
            samples = std::vector(samples.begin(), samples.end()),
            tick] { sendFrame(picture.get(), samples, tick); });
}

// The mix is later than its picture by the mixer's latency. Receivers synchronize either by
// timecode or by the time of sending, which the SDK stamps, so the picture is delayed in both.
void NdiOutput::sendFrame(const AVFrame* picture, std::span<const float> samples,
                          const FrameTick& tick) {
  sender_->sendAudio(samples, tick.sampleIndex);
  if (picture == nullptr) {
    return;
  }
  const int64_t sampleIndex = tick.sampleIndex + AudioMixer::kLatencySampleCount;
  // An HX3 picture is delayed by its encoder.
  for (const auto& encoder : encoders_) {
    encoder->sendPicture(*sender_, *picture, sampleIndex);
  }
  if (encoders_.empty()) {
    const bool isNextFrameWaiting = tasks_.getPendingCount() > 1;
    if (!isNextFrameWaiting) {
      std::this_thread::sleep_for(kPictureDelay);
    }
    sender_->sendPicture(*picture, tick.format.frameRate, sampleIndex);
  }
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
