#include "Pipeline.h"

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

Pipeline::Pipeline(EngineContext& context, MonitorPresenter& monitors)
    : context_(context),
      monitors_(monitors),
      sources_(context),
      timeline_(context),
      mixer_(context),
      renderer_(context.options.createGlContext()),
      outputs_(context) {
  context.commands.addHandler("setFormat",
                              [this](const Json& command) { setFormat(command.at("format")); });
}

void Pipeline::setFormat(const Json& format) {
  const auto parsedFormat = parseFormat(format);
  if (parsedFormat != format_ && outputs_.hasRunningOutput()) {
    throw std::logic_error("The format cannot change while an output runs");
  }
  format_ = parsedFormat;
}

void Pipeline::processFrame(int64_t timeUs, bool isLate) {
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
  monitors_.submitSnapshot(snapshot_);
  reportStats(isLate);
}

void Pipeline::reportStats(bool isLate) {
  lateFrameCount_ += isLate ? 1 : 0;
  if (++frameCount_ % format_.frameRate == 0) {
    context_.events.emit("engineStats",
                         {{"frameCount", frameCount_}, {"lateFrameCount", lateFrameCount_}});
  }
}

}  // namespace takedeck
