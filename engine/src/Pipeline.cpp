#include "Pipeline.h"

#include "source/live/PushedSource.h"
#include "source/live/SrtSource.h"

namespace takedeck {

namespace {

constexpr int kMinFrameSide = 16;
constexpr int kMaxFrameSide = 1920;
constexpr int kMinFrameRate = 25;
constexpr int kMaxFrameRate = 60;

VideoFormat parseFormat(const Json& json) {
  const VideoFormat format{{readNumber(json, "width", kMinFrameSide, kMaxFrameSide),
                            readNumber(json, "height", kMinFrameSide, kMaxFrameSide)},
                           readNumber(json, "frameRate", kMinFrameRate, kMaxFrameRate)};
  if (format.size.width % 2 != 0 || format.size.height % 2 != 0 ||
      kSampleRate % format.frameRate != 0) {
    throw std::invalid_argument(
        "width and height must be even and frameRate must divide 48000, received " + json.dump());
  }
  return format;
}

}  // namespace

Pipeline::Pipeline(EngineContext& context, MonitorPresenter& monitors,
                   std::shared_ptr<PushedInputs> pushedInputs,
                   const std::shared_ptr<NdiRuntime>& ndiRuntime)
    : context_(context),
      monitors_(monitors),
      pushedInputs_(std::move(pushedInputs)),
      sources_(context),
      timeline_(context),
      mixer_(context),
      renderer_(context.options.createGlContext()),
      outputs_(context),
      ndiInputs_(context, sources_, ndiRuntime),
      ndiOutputs_(context, ndiRuntime) {
  context.commands.addHandler("setFormat",
                              [this](const Json& command) { setFormat(command.at("format")); });
  addLiveSourceKinds();
}

void Pipeline::addLiveSourceKinds() {
  sources_.addSourceKind("pushed", [this](const Json& descriptor) {
    return std::make_shared<PushedSource>(context_, descriptor, *pushedInputs_);
  });
  sources_.addSourceKind("capture", [this](const Json& descriptor) {
    return std::make_shared<CaptureSource>(context_, descriptor, *pushedInputs_);
  });
  sources_.addSourceKind("srt", [this](const Json& descriptor) {
    return std::make_shared<SrtSource>(context_, descriptor);
  });
}

void Pipeline::setFormat(const Json& format) {
  const auto parsedFormat = parseFormat(format);
  if (parsedFormat != format_ && (outputs_.hasRunningOutput() || ndiOutputs_.hasRunningOutput())) {
    throw std::logic_error("The format cannot change while an output runs");
  }
  format_ = parsedFormat;
}

void Pipeline::setSuspended(bool isSuspended) {
  renderer_.setSuspended(isSuspended);
  if (isSuspended) {
    outputs_.interruptRecordings();
  }
}

void Pipeline::processFrame(int64_t timeUs, bool isLate) {
  const int64_t startTimeUs = context_.options.clock->getTimeUs();
  const FrameTick tick{format_, sampleIndex_, timeUs, isLate};
  sampleIndex_ += tick.getSampleCount();

  const auto sceneState = timeline_.advance(tick);
  sources_.advance(tick, sceneState);
  snapshot_ = std::make_shared<SceneSnapshot>(
      SceneSnapshot{sceneState, format_.size, sources_.getFrames()});
  mixer_.mix(tick, sceneState,
             [this](const std::string& inputId) { return sources_.getAudio(inputId); });

  renderer_.beginFrame(snapshot_, isLate);
  outputs_.processFrame(tick, renderer_, mixer_.getOutput());
  ndiOutputs_.processFrame(tick, renderer_, mixer_.getOutput());
  monitors_.submitSnapshot(snapshot_);
  reportStats(tick, context_.options.clock->getTimeUs() - startTimeUs);
}

void Pipeline::reportStats(const FrameTick& tick, int64_t workTimeUs) {
  interval_.lateFrameCount += tick.isLate || outputs_.isEncoderBehind() ? 1 : 0;
  interval_.workTimeUs += workTimeUs;
  if (++interval_.frameCount < format_.frameRate) {
    return;
  }
  const auto interval = std::exchange(interval_, {});
  frameCount_ += interval.frameCount;
  lateFrameCount_ += interval.lateFrameCount;
  context_.events.emit(
      "engineStats",
      {{"frameCount", frameCount_},
       {"lateFrameCount", lateFrameCount_},
       {"lateFrameRatio", static_cast<double>(interval.lateFrameCount) / interval.frameCount},
       {"renderLoad", static_cast<double>(interval.workTimeUs) / kMicrosecondsPerSecond}});
}

}  // namespace takedeck
