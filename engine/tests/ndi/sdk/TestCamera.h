#pragma once

#include "ndi/sdk/NdiSdk.h"

#ifdef TAKEDECK_HAS_NDI

#include <array>
#include <atomic>
#include <thread>

namespace takedeck::test {

/** A 720p sender with a tone, written directly against the SDK. It sends on its own thread. */
class TestCamera {
 public:
  /** Its name on the network, under the machine name that run-isolated configures. */
  static constexpr const char* kSenderName = "TEST (Camera)";
  static constexpr float kTonePeak = 0.25F;

  /** `color` is RGBA with straight alpha. */
  explicit TestCamera(std::array<uint8_t, 4> color);
  ~TestCamera();

  void announcePtzSupport();
  NDIlib_tally_t getTally();
  /** Returns the XML of all commands so far. */
  std::string getCommands();

 private:
  void sendFrames(std::array<uint8_t, 4> color);

  NdiHandle<NDIlib_send_instance_t> sender_;
  std::string commands_;
  std::atomic<bool> isStopping_ = false;
  std::thread thread_;
};

}  // namespace takedeck::test

#endif
