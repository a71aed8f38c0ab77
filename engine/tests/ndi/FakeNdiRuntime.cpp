#include "ndi/FakeNdiRuntime.h"

#include <stdexcept>
#include <thread>

namespace takedeck::test {

class FakeNdiRuntime::Receiver final : public NdiReceiver {
 public:
  Receiver(FakeNdiRuntime& runtime, NdiBandwidth bandwidth)
      : runtime_(runtime), bandwidth_(bandwidth) {}

  std::optional<NdiFrame> receiveFrame(int timeoutMs) override {
    std::this_thread::sleep_for(std::chrono::milliseconds(std::min(timeoutMs, 2)));
    const std::lock_guard lock(runtime_.mutex_);
    auto& packets = runtime_.streams_[bandwidth_].unreceivedPackets;
    if (packets.empty()) {
      return std::nullopt;
    }
    NdiFrame frame{.packet = std::move(packets.front())};
    packets.pop_front();
    return frame;
  }
  void setTally(NdiTally /*tally*/) override {}
  bool isPtzSupported() override { return false; }
  void controlPtz(const PtzControl& /*control*/) override {}

 private:
  FakeNdiRuntime& runtime_;
  const NdiBandwidth bandwidth_;
};

class FakeNdiRuntime::Sender final : public NdiSender {
 public:
  explicit Sender(FakeNdiRuntime& runtime) : runtime_(runtime) {}

  void sendAudio(std::span<const float> /*samples*/, int64_t /*sampleIndex*/) override {}
  void sendPicture(const AVFrame& /*picture*/, int /*frameRate*/,
                   int64_t /*sampleIndex*/) override {}
  void sendPacket(NdiBandwidth stream, VideoFormat format, std::span<const uint8_t> packet,
                  int64_t /*sampleIndex*/) override {
    runtime_.sendPacket(stream, {format.size, {packet.begin(), packet.end()}});
  }
  bool isKeyframeRequired(NdiBandwidth stream) override {
    const std::lock_guard lock(runtime_.mutex_);
    return std::exchange(runtime_.streams_[stream].isKeyframeRequired, false);
  }

 private:
  FakeNdiRuntime& runtime_;
};

std::unique_ptr<NdiFinder> FakeNdiRuntime::createFinder() {
  throw std::logic_error("Discovery is tested with the real SDK");
}

std::unique_ptr<NdiReceiver> FakeNdiRuntime::createReceiver(const std::string& /*senderName*/,
                                                            NdiMode /*mode*/,
                                                            NdiBandwidth bandwidth) {
  return std::make_unique<Receiver>(*this, bandwidth);
}

std::unique_ptr<NdiSender> FakeNdiRuntime::createSender(const std::string& /*name*/) {
  return std::make_unique<Sender>(*this);
}

std::vector<FakeNdiRuntime::SentPacket> FakeNdiRuntime::getSentPackets(NdiBandwidth stream) {
  const std::lock_guard lock(mutex_);
  return streams_[stream].sentPackets;
}

void FakeNdiRuntime::sendPacket(NdiBandwidth stream, SentPacket packet) {
  const std::lock_guard lock(mutex_);
  if (!streams_[stream].isBlocked) {
    streams_[stream].unreceivedPackets.push_back(packet.bytes);
  }
  streams_[stream].sentPackets.push_back(std::move(packet));
}

void FakeNdiRuntime::requestKeyframe(NdiBandwidth stream) {
  const std::lock_guard lock(mutex_);
  streams_[stream].isKeyframeRequired = true;
}

void FakeNdiRuntime::setBlocked(NdiBandwidth stream, bool isBlocked) {
  const std::lock_guard lock(mutex_);
  streams_[stream].isBlocked = isBlocked;
}

}  // namespace takedeck::test
