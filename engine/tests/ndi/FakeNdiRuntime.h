#pragma once

#include <deque>
#include <map>
#include <mutex>

#include "ndi/NdiRuntime.h"

namespace takedeck::test {

/**
 * Stands in for the Advanced SDK. It has one sender, whose packets it records and passes to the
 * receiver of the same bandwidth. Any thread may use it.
 */
class FakeNdiRuntime final : public NdiRuntime {
 public:
  struct SentPacket {
    Size size;
    std::vector<uint8_t> bytes;
  };

  bool canReceiveHx3() const override { return true; }
  bool canSendHx3() const override { return true; }
  std::unique_ptr<NdiFinder> createFinder() override;
  std::unique_ptr<NdiReceiver> createReceiver(const std::string& senderName, NdiMode mode,
                                              NdiBandwidth bandwidth) override;
  std::unique_ptr<NdiSender> createSender(const std::string& name) override;

  std::vector<SentPacket> getSentPackets(NdiBandwidth stream);
  void sendPacket(NdiBandwidth stream, SentPacket packet);
  /** Makes the sender's next `isKeyframeRequired` for `stream` true. */
  void requestKeyframe(NdiBandwidth stream);
  /** While it is blocked, a stream's packets reach no receiver. */
  void setBlocked(NdiBandwidth stream, bool isBlocked);

 private:
  class Receiver;
  class Sender;

  struct Stream {
    std::vector<SentPacket> sentPackets;
    std::deque<std::vector<uint8_t>> unreceivedPackets;
    bool isKeyframeRequired = false;
    bool isBlocked = false;
  };

  std::mutex mutex_;
  std::map<NdiBandwidth, Stream> streams_;
};

}  // namespace takedeck::test
