#include "encode/SharedEncoder.h"

#include <algorithm>

#include "core/EngineError.h"

namespace takedeck {

namespace {

/** An encoder that keeps more pictures than this has stopped working. */
constexpr int kMaxPendingPictureCount = 120;

}  // namespace

SharedEncoder::SharedEncoder(const Clock& clock, VideoEncoderFactory createVideoEncoder,
                             std::shared_ptr<const AVCodecParameters> audioParameters,
                             int frameRate)
    : clock_(clock),
      createVideoEncoder_(std::move(createVideoEncoder)),
      audioParameters_(std::move(audioParameters)),
      frameRate_(frameRate) {}

void SharedEncoder::postTask(std::function<void()> task) {
  tasks_.post([this, task = std::move(task)] {
    try {
      task();
    } catch (const std::exception& error) {
      for (const auto& sink : std::exchange(sinks_, {})) {
        sink->failStream(getErrorCode(error, "encoderFailed"));
      }
      pendingFrames_.clear();
      videoEncoder_.reset();
    }
  });
}

void SharedEncoder::addSink(std::shared_ptr<PacketSink> sink) {
  postTask([this, sink = std::move(sink)] {
    sinks_.push_back(sink);
    if (!videoEncoder_) {
      videoEncoder_ = createVideoEncoder_();
    }
    videoEncoder_->requestKeyframe();
    sink->beginStream({videoEncoder_->getParameters(), audioParameters_, frameRate_});
  });
}

void SharedEncoder::removeSink(std::shared_ptr<PacketSink> sink) {
  postTask([this, sink = std::move(sink)] {
    if (std::ranges::find(sinks_, sink) == sinks_.end()) {
      return;  // It has already failed.
    }
    if (pendingFrames_.empty()) {
      endSink(sink);
    } else {
      pendingFrames_.back().endingSinks.push_back(sink);
    }
    if (countEndingSinks() == sinks_.size()) {
      publishVideo(videoEncoder_->drainPackets());
      completeFramesBefore(INT64_MAX);
      videoEncoder_.reset();
    }
  });
}

void SharedEncoder::submitFrame(std::shared_ptr<const AVFrame> picture,
                                std::vector<EncodedPacket> audioPackets, int64_t sampleIndex) {
  if (clock_.isSimulated()) {
    tasks_.waitUntilIdle();
  }
  if (isBehind()) {
    picture.reset();
  }
  postTask([this, picture = std::move(picture), audioPackets = std::move(audioPackets),
            sampleIndex] { encodeFrame(picture.get(), audioPackets, sampleIndex); });
}

void SharedEncoder::encodeFrame(const AVFrame* picture, std::vector<EncodedPacket> audioPackets,
                                int64_t sampleIndex) {
  if (!videoEncoder_) {
    return;
  }
  pendingFrames_.push_back({sampleIndex, picture != nullptr, std::move(audioPackets)});
  if (picture != nullptr) {
    publishVideo(videoEncoder_->encodePicture(*picture, sampleIndex));
  }
  while (!pendingFrames_.empty() && !pendingFrames_.front().hasPicture) {
    completeFramesBefore(pendingFrames_.front().sampleIndex + 1);
  }
  if (std::ranges::count(pendingFrames_, true, &PendingFrame::hasPicture) >
      kMaxPendingPictureCount) {
    throw EngineError("encoderFailed", "The video encoder returns no packets");
  }
}

void SharedEncoder::publishVideo(std::vector<FfmpegPtr<AVPacket>> packets) {
  for (auto& packet : packets) {
    const int64_t sampleIndex = packet->pts;
    packet->duration = kSampleRate / frameRate_;
    // Earlier frames are pending if their pictures were skipped, here or by the encoder.
    completeFramesBefore(sampleIndex);
    publishPacket({StreamKind::Video, sampleIndex, std::move(packet)});
    completeFramesBefore(sampleIndex + 1);
  }
}

void SharedEncoder::publishPacket(const EncodedPacket& packet) {
  for (const auto& sink : sinks_) {
    sink->pushPacket(packet);
  }
}

void SharedEncoder::completeFramesBefore(int64_t sampleIndex) {
  while (!pendingFrames_.empty() && pendingFrames_.front().sampleIndex < sampleIndex) {
    for (const auto& packet : pendingFrames_.front().audioPackets) {
      publishPacket(packet);
    }
    for (const auto& sink : pendingFrames_.front().endingSinks) {
      endSink(sink);
    }
    pendingFrames_.pop_front();
  }
}

void SharedEncoder::endSink(const std::shared_ptr<PacketSink>& sink) {
  std::erase(sinks_, sink);
  sink->endStream();
}

size_t SharedEncoder::countEndingSinks() const {
  size_t count = 0;
  for (const auto& frame : pendingFrames_) {
    count += frame.endingSinks.size();
  }
  return count;
}

}  // namespace takedeck
