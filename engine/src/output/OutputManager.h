#pragma once

#include <map>

#include "encode/AudioEncoder.h"
#include "encode/SharedEncoder.h"
#include "encode/StreamSplicer.h"
#include "output/Output.h"
#include "video/FeedRenderer.h"

namespace takedeck {

/** Starts and stops outputs, and shares encoders between them. Owned by the render thread. */
class OutputManager {
 public:
  explicit OutputManager(EngineContext& context);
  ~OutputManager();

  void processFrame(const FrameTick& tick, FeedRenderer& renderer, std::span<const float> samples);
  /** Completes every recording's file, and reports its run as failed with `interrupted`. */
  void interruptRecordings();
  /** Whether an output has an encoder, and so depends on the video format. */
  bool hasRunningOutput() const;
  /** Whether an encoder skips pictures because it cannot keep up. */
  bool isEncoderBehind() const;

 private:
  struct EncoderKey {
    std::string feedId;
    int videoBitrateKbps = 0;
    AudioCodec audioCodec = AudioCodec::Aac;
    auto operator<=>(const EncoderKey&) const = default;
  };

  struct Subscription {
    EncoderKey encoderKey;
    std::shared_ptr<PacketSink> splicerInput;
  };

  struct Run {
    EncoderKey requestedKey;
    std::shared_ptr<Output> output;
    std::shared_ptr<StreamSplicer> splicer;
    /** None while a stream connects, and two while the feed changes, the older one first. */
    std::vector<Subscription> subscriptions;
    bool isStopping = false;
  };

  void startOutput(const Json& command);
  void stopRun(Run& run);
  void releaseSubscriptions(Run& run);
  void subscribeToRequestedEncoder(Run& run, const FrameTick& tick);
  SharedEncoder& acquireEncoder(const EncoderKey& key, VideoFormat format);
  void releaseUnusedEncoders();

  EngineContext& context_;
  std::map<std::string, Run> runs_;
  std::map<EncoderKey, std::unique_ptr<SharedEncoder>> encoders_;
  /** Unused encoders, kept until they are idle so that no thread waits for one that hangs. */
  std::vector<std::unique_ptr<SharedEncoder>> closingEncoders_;
  /** Each exists while a video encoder uses it. */
  std::map<AudioCodec, AudioEncoder> audioEncoders_;
};

}  // namespace takedeck
