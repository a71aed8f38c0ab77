#include "output/OutputManager.h"

#include <algorithm>

#include "encode/H264Encoder.h"

namespace takedeck {

namespace {

constexpr int kMinBitrateKbps = 100;
constexpr int kMaxBitrateKbps = 100'000;
constexpr int kKeyframeIntervalSeconds = 2;

AudioCodec parseAudioCodec(const Json& command) {
  if (!command.contains("audioCodec")) {
    return AudioCodec::Aac;
  }
  const auto codec = readEnum<AudioCodec>(command, "audioCodec",
                                          {{"aac", AudioCodec::Aac}, {"pcm", AudioCodec::Pcm}});
  if (codec == AudioCodec::Pcm && readString(command.at("destination"), "kind") != "srt") {
    throw std::invalid_argument("audioCodec pcm needs a destination of kind srt");
  }
  return codec;
}

}  // namespace

OutputManager::OutputManager(EngineContext& context) : context_(context) {
  context.commands.addHandler("startOutput", [this](const Json& command) { startOutput(command); });
  // A run may have failed just before these two commands, so an unknown runId is no error.
  context.commands.addHandler("stopOutput", [this](const Json& command) {
    if (const auto run = runs_.find(readString(command, "runId")); run != runs_.end()) {
      stopRun(run->second);
    }
  });
  context.commands.addHandler("setOutputFeed", [this](const Json& command) {
    if (const auto run = runs_.find(readString(command, "runId")); run != runs_.end()) {
      run->second.requestedKey.feedId = readString(command, "feed");
    }
  });
}

OutputManager::~OutputManager() {
  for (auto& [runId, run] : runs_) {
    stopRun(run);
  }
  // The encoders deliver their last packets before the outputs close.
  encoders_.clear();
  closingEncoders_.clear();
}

bool OutputManager::hasRunningOutput() const {
  return std::ranges::any_of(runs_, [](const auto& entry) {
    return !entry.second.subscriptions.empty() && !entry.second.output->hasEnded();
  });
}

bool OutputManager::isEncoderBehind() const {
  return std::ranges::any_of(encoders_, [](const auto& entry) { return entry.second->isBehind(); });
}

void OutputManager::interruptRecordings() {
  for (auto& [runId, run] : runs_) {
    if (run.output->isFile() && !run.isStopping) {
      run.output->markInterrupted();
      stopRun(run);
    }
  }
}

void OutputManager::startOutput(const Json& command) {
  const auto runId = readString(command, "runId");
  if (runs_.contains(runId)) {
    throw std::invalid_argument("runId " + runId + " is already in use");
  }
  EncoderKey encoderKey{readString(command, "feed"),
                        readNumber(command, "videoBitrateKbps", kMinBitrateKbps, kMaxBitrateKbps),
                        parseAudioCodec(command)};
  const int bitrateKbps = encoderKey.videoBitrateKbps + getAudioBitrateKbps(encoderKey.audioCodec);
  const auto output = std::make_shared<Output>(
      context_.events, runId,
      parseDestination(command.at("destination"), bitrateKbps, context_.options), bitrateKbps);
  runs_.emplace(runId, Run{std::move(encoderKey), output, std::make_shared<StreamSplicer>(output)});
}

void OutputManager::stopRun(Run& run) {
  if (std::exchange(run.isStopping, true)) {
    return;
  }
  run.output->requestStop();
  if (run.subscriptions.empty()) {
    run.output->endStream();
  }
  for (const auto& subscription : std::exchange(run.subscriptions, {})) {
    encoders_.at(subscription.encoderKey)->removeSink(subscription.splicerInput);
  }
}

/** Leaves the encoders that `run` no longer needs. */
void OutputManager::releaseSubscriptions(Run& run) {
  if (run.output->hasEnded()) {
    stopRun(run);
  } else if (run.subscriptions.size() > 1 && !run.splicer->isSwitching()) {
    const auto& previous = run.subscriptions.front();
    encoders_.at(previous.encoderKey)->removeSink(previous.splicerInput);
    run.subscriptions.erase(run.subscriptions.begin());
  }
}

void OutputManager::subscribeToRequestedEncoder(Run& run, const FrameTick& tick) {
  const bool isStarting = run.subscriptions.empty() && run.output->isReadyForPackets();
  const bool isChangingFeed =
      run.subscriptions.size() == 1 && run.subscriptions.front().encoderKey != run.requestedKey;
  if (!run.isStopping && (isStarting || isChangingFeed)) {
    SharedEncoder& encoder = acquireEncoder(run.requestedKey, tick.format);
    run.subscriptions.push_back({run.requestedKey, run.splicer->addInput(tick.sampleIndex)});
    encoder.addSink(run.subscriptions.back().splicerInput);
  }
}

SharedEncoder& OutputManager::acquireEncoder(const EncoderKey& key, VideoFormat format) {
  const auto& audioEncoder =
      audioEncoders_.try_emplace(key.audioCodec, key.audioCodec).first->second;
  if (!encoders_.contains(key)) {
    const auto createVideoEncoder = [name = context_.options.videoEncoderName, format,
                                     bitrateKbps = key.videoBitrateKbps] {
      return std::make_unique<H264Encoder>(name, format, bitrateKbps,
                                           kKeyframeIntervalSeconds * format.frameRate);
    };
    encoders_.emplace(
        key, std::make_unique<SharedEncoder>(*context_.options.clock, createVideoEncoder,
                                             audioEncoder.getParameters(), format.frameRate));
  }
  return *encoders_.at(key);
}

void OutputManager::releaseUnusedEncoders() {
  for (auto encoder = encoders_.begin(); encoder != encoders_.end();) {
    const bool isUsed = std::ranges::any_of(runs_, [&](const auto& entry) {
      return std::ranges::count(entry.second.subscriptions, encoder->first,
                                &Subscription::encoderKey) > 0;
    });
    if (isUsed) {
      ++encoder;
    } else {
      closingEncoders_.push_back(std::move(encoder->second));
      encoder = encoders_.erase(encoder);
    }
  }
  std::erase_if(closingEncoders_, [](const auto& encoder) { return encoder->isIdle(); });
  std::erase_if(audioEncoders_, [this](const auto& audioEntry) {
    return std::ranges::none_of(
        encoders_, [&](const auto& entry) { return entry.first.audioCodec == audioEntry.first; });
  });
}

void OutputManager::processFrame(const FrameTick& tick, FeedRenderer& renderer,
                                 std::span<const float> samples) {
  for (auto& [runId, run] : runs_) {
    if (!context_.options.clock->isSimulated()) {
      run.output->checkEncoderTimeout(tick);
    }
    run.output->reportProgress(tick.sampleIndex);
    releaseSubscriptions(run);
  }
  std::erase_if(runs_, [](const auto& entry) {
    return entry.second.isStopping && entry.second.output->isThreadFinished();
  });
  releaseUnusedEncoders();
  for (auto& [runId, run] : runs_) {
    subscribeToRequestedEncoder(run, tick);
  }

  for (auto& [audioCodec, audioEncoder] : audioEncoders_) {
    const auto audioPackets = audioEncoder.encodeSamples(samples, tick.sampleIndex);
    for (const auto& [encoderKey, encoder] : encoders_) {
      if (encoderKey.audioCodec == audioCodec) {
        encoder->submitFrame(renderer.renderFeed(encoderKey.feedId), audioPackets,
                             tick.sampleIndex);
      }
    }
  }
}

}  // namespace takedeck
