#pragma once

#include <memory>
#include <optional>
#include <span>
#include <string>
#include <vector>

#include "core/Ffmpeg.h"

// The part of the NDI SDK that the engine uses, without the SDK's headers. One thread at a time
// uses a finder, a receiver or a sender.

namespace takedeck {

/** The unit of NDI's timestamps and timecodes. */
constexpr int64_t kNdiTicksPerSecond = 10'000'000;

inline int64_t convertSamplesToNdiTicks(int64_t sampleCount) {
  return av_rescale(sampleCount, kNdiTicksPerSecond, kSampleRate);
}

enum class NdiMode { Full, Hx3 };
enum class NdiBandwidth { AudioOnly, Proxy, Full };
enum class NdiTally { Idle, Preview, Program };

struct PtzControl {
  enum class Action { Move, Zoom, Focus, AutoFocus, Stop, StorePreset, RecallPreset };

  Action action = Action::Stop;
  /** For Move. Positive is right and up. */
  float panSpeed = 0;
  float tiltSpeed = 0;
  /** For Zoom and Focus. Positive is in and nearer. */
  float speed = 0;
  int presetIndex = 0;
};

/** A received picture or block of sound. */
struct NdiFrame {
  /** Null for a picture that is still compressed. */
  FfmpegPtr<AVFrame> decoded;
  /** A compressed picture, laid out as ndi/Hx3Packet.h describes. */
  std::vector<uint8_t> packet;
  /** Older senders have none. */
  std::optional<int64_t> timestampUs;
  /** For a picture that is not compressed. */
  AVRational frameRate{0, 1};
};

class NdiFinder {
 public:
  virtual ~NdiFinder() = default;
  /** Returns all senders, after a change or after `timeoutMs`. */
  virtual std::vector<std::string> waitForSenderNames(int timeoutMs) = 0;
};

/** Connects in the background, and again whenever its sender returns. */
class NdiReceiver {
 public:
  virtual ~NdiReceiver() = default;
  /** Returns sound at the bandwidth AudioOnly, and pictures at the others. */
  virtual std::optional<NdiFrame> receiveFrame(int timeoutMs) = 0;
  /** Also applies to later connections. */
  virtual void setTally(NdiTally tally) = 0;
  virtual bool isPtzSupported() = 0;
  virtual void controlPtz(const PtzControl& control) = 0;
};

/** Each `sampleIndex` is a time on the engine's timeline, which is sent as the timecode. */
class NdiSender {
 public:
  virtual ~NdiSender() = default;
  /** `samples` are in the engine's format. */
  virtual void sendAudio(std::span<const float> samples, int64_t sampleIndex) = 0;
  /** `picture` is NV12 or YUV420P. */
  virtual void sendPicture(const AVFrame& picture, int frameRate, int64_t sampleIndex) = 0;
  /** These two need `canSendHx3`. `stream` is Proxy or Full. */
  virtual void sendPacket(NdiBandwidth stream, VideoFormat format, std::span<const uint8_t> packet,
                          int64_t sampleIndex) = 0;
  virtual bool isKeyframeRequired(NdiBandwidth stream) = 0;
};

/** Any thread may use it. The `create` functions throw if the SDK refuses. */
class NdiRuntime {
 public:
  virtual ~NdiRuntime() = default;
  virtual bool canReceiveHx3() const = 0;
  virtual bool canSendHx3() const = 0;
  virtual std::unique_ptr<NdiFinder> createFinder() = 0;
  virtual std::unique_ptr<NdiReceiver> createReceiver(const std::string& senderName, NdiMode mode,
                                                      NdiBandwidth bandwidth) = 0;
  virtual std::unique_ptr<NdiSender> createSender(const std::string& name) = 0;
};

/** Returns null in a build without the SDK, and on a processor that it does not support. */
std::shared_ptr<NdiRuntime> createNdiRuntime();

}  // namespace takedeck
