#pragma once

#include <atomic>
#include <mutex>
#include <thread>

#include "ndi/NdiRuntime.h"
#include "source/live/LiveSource.h"
#include "source/live/PacketDecoder.h"

namespace takedeck {

/**
 * Receives one NDI sender. Owned by the render thread.
 *
 * A receiver's bandwidth is fixed, so a change needs a new one. Sound, tally and PTZ therefore have
 * their own receiver and thread, which such a change does not interrupt.
 */
class NdiSource final : public LiveSource {
 public:
  /** `runtime` may be null, which the source reports. */
  NdiSource(EngineContext& context, const Json& descriptor, std::shared_ptr<NdiRuntime> runtime);
  ~NdiSource() override;

  void advance(const FrameTick& tick) override;
  bool updateDescriptor(const Json& descriptor) override;

  void controlPtz(const PtzControl& control);

 private:
  struct VideoConnection {
    NdiBandwidth bandwidth = NdiBandwidth::Full;
    std::shared_ptr<NdiReceiver> receiver;
    std::optional<PacketDecoder> decoder;
  };

  std::optional<std::string> getErrorCode() const override;
  bool canReceive() const;
  void readAdjustableFields(const Json& descriptor);
  void startThread(void (NdiSource::*loop)());
  int64_t getTimestampUs(const NdiFrame& frame) const;

  void runControlLoop();
  /** Returns whether any were waiting. */
  bool sendPtzControls(NdiReceiver& receiver);

  void runVideoLoop();
  std::unique_ptr<VideoConnection> connectVideo(NdiBandwidth bandwidth);
  /** Returns whether a picture has reached the buffer. */
  bool receivePicture(VideoConnection& connection, int timeoutMs);
  bool decodePicture(VideoConnection& connection, NdiFrame frame);

  const std::shared_ptr<NdiRuntime> runtime_;
  const Json fixedFields_;
  const std::string senderName_;
  const NdiMode mode_;
  std::atomic<NdiBandwidth> bandwidth_;
  std::atomic<NdiTally> tally_;
  std::atomic<bool> isStopping_ = false;
  std::atomic<bool> cannotDecode_ = false;
  std::atomic<bool> hasSdkFailed_ = false;
  std::mutex ptzMutex_;
  std::vector<PtzControl> pendingPtzControls_;
  /** For the video thread. */
  FrameConverter converter_;
  std::vector<std::thread> threads_;
};

}  // namespace takedeck
