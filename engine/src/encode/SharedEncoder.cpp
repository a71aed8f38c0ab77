#include "encode/SharedEncoder.h"

#include "core/EngineError.h"

namespace takedeck {

SharedEncoder::SharedEncoder(const EngineOptions& options, VideoFormat format, int videoBitrateKbps)
    : options_(options), format_(format), videoBitrateKbps_(videoBitrateKbps) {}

void SharedEncoder::postTask(std::function<void()> task) {
  tasks_.post([this, task = std::move(task)] {
    try {
      task();
    } catch (const std::exception& error) {
      for (const auto& sink : std::exchange(sinks_, {})) {
        sink->failStream(getErrorCode(error, "encoderFailed"));
      }
      videoEncoder_.reset();
    }
  });
}

void SharedEncoder::addSink(std::shared_ptr<PacketSink> sink) {
  postTask([this, sink = std::move(sink)] {
    sinks_.push_back(sink);
    if (!videoEncoder_) {
      audioEncoder_.emplace();
      videoEncoder_.emplace(options_.videoEncoderName, format_, videoBitrateKbps_);
    }
    videoEncoder_->requestKeyframe();
    sink->beginStream(
        {videoEncoder_->getParameters(), audioEncoder_->getParameters(), format_.frameRate});
  });
}

void SharedEncoder::removeSink(std::shared_ptr<PacketSink> sink) {
  postTask([this, sink = std::move(sink)] {
    std::erase(sinks_, sink);
    sink->endStream();
  });
}

void SharedEncoder::submitFrame(std::shared_ptr<const AVFrame> picture,
                                std::span<const float> samples, int64_t sampleIndex) {
  if (options_.clock->isSimulated()) {
    tasks_.waitUntilIdle();
  }
  // An encoder that is a second behind skips pictures, and never audio.
  if (tasks_.getPendingCount() > static_cast<size_t>(format_.frameRate)) {
    picture.reset();
  }
  postTask([this, picture = std::move(picture),
            samples = std::vector(samples.begin(), samples.end()), sampleIndex] {
    if (!videoEncoder_) {
      return;
    }
    if (picture) {
      publishPackets(StreamKind::Video, videoEncoder_->encodePicture(*picture, sampleIndex));
    }
    publishPackets(StreamKind::Audio, audioEncoder_->encodeSamples(samples, sampleIndex));
  });
}

void SharedEncoder::publishPackets(StreamKind streamKind,
                                   std::vector<FfmpegPtr<AVPacket>> packets) {
  for (auto& packet : packets) {
    const EncodedPacket encodedPacket{streamKind, std::move(packet)};
    for (const auto& sink : sinks_) {
      sink->pushPacket(encodedPacket);
    }
  }
}

}  // namespace takedeck
