#include "encode/StreamSplicer.h"

namespace takedeck {

/** Called on its encoder's thread. It ignores every call once its segment has been replaced. */
class StreamSplicer::Input final : public PacketSink {
 public:
  Input(std::shared_ptr<StreamSplicer> splicer, const std::shared_ptr<Segment>& segment)
      : splicer_(std::move(splicer)), segment_(segment) {}

  void beginStream(const StreamParameters& parameters) override {
    updateSegment([&](Segment& /*segment*/) {
      if (!std::exchange(splicer_->isBegun_, true)) {
        splicer_->sink_->beginStream(parameters);
      }
    });
  }

  void pushPacket(const EncodedPacket& packet) override {
    updateSegment([&](Segment& segment) {
      if (!segment.hasKeyframe && packet.frameTimestamp >= segment.startTimestamp) {
        segment.hasKeyframe = packet.isVideoKeyframe();
        segment.startTimestamp = packet.frameTimestamp + (segment.hasKeyframe ? 0 : 1);
      }
      if (segment.hasKeyframe) {
        segment.packets.push_back(packet);
      }
    });
  }

  void endStream() override {
    updateSegment([](Segment& segment) { segment.isEnded = true; });
  }

  void failStream(const std::string& errorCode) override {
    updateSegment([&](Segment& /*segment*/) {
      splicer_->isClosed_ = true;
      splicer_->sink_->failStream(errorCode);
    });
  }

 private:
  template <typename Update>
  void updateSegment(const Update& update) {
    const std::lock_guard lock(splicer_->mutex_);
    if (const auto segment = segment_.lock(); segment && !splicer_->isClosed_) {
      update(*segment);
      if (!splicer_->isClosed_) {
        splicer_->forwardPackets();
      }
    }
  }

  const std::shared_ptr<StreamSplicer> splicer_;
  const std::weak_ptr<Segment> segment_;
};

std::shared_ptr<PacketSink> StreamSplicer::addInput(int64_t startTimestamp) {
  const std::lock_guard lock(mutex_);
  auto& segment = current_ ? next_ : current_;
  segment = std::make_shared<Segment>(Segment{.startTimestamp = startTimestamp});
  return std::make_shared<Input>(shared_from_this(), segment);
}

bool StreamSplicer::isSwitching() const {
  const std::lock_guard lock(mutex_);
  return next_ != nullptr;
}

void StreamSplicer::forwardPackets() {
  if (next_ && next_->isEnded && !next_->hasKeyframe) {
    next_.reset();
  }
  if (next_) {
    forwardPacketsBefore(next_->startTimestamp);
    // A packet that is left over shows that the current encoder has passed the splice point.
    const bool isCurrentComplete = current_->isEnded || !current_->packets.empty();
    if (!next_->hasKeyframe || !isCurrentComplete) {
      return;
    }
    current_ = std::exchange(next_, nullptr);
  }
  forwardPacketsBefore(INT64_MAX);
  if (current_->isEnded) {
    isClosed_ = true;
    sink_->endStream();
  }
}

void StreamSplicer::forwardPacketsBefore(int64_t frameTimestamp) {
  auto& packets = current_->packets;
  while (!packets.empty() && packets.front().frameTimestamp < frameTimestamp) {
    sink_->pushPacket(packets.front());
    packets.pop_front();
  }
}

}  // namespace takedeck
