#include "ndi/NdiInputs.h"

#include "ndi/NdiSource.h"

namespace takedeck {

namespace {

constexpr int kMaxPresetIndex = 99;

PtzControl parsePtzControl(const Json& command) {
  using Action = PtzControl::Action;
  PtzControl control{readEnum<Action>(command, "action",
                                      {{"move", Action::Move},
                                       {"zoom", Action::Zoom},
                                       {"focus", Action::Focus},
                                       {"autoFocus", Action::AutoFocus},
                                       {"stop", Action::Stop},
                                       {"storePreset", Action::StorePreset},
                                       {"recallPreset", Action::RecallPreset}})};
  if (control.action == Action::Move) {
    control.panSpeed = readNumber(command, "panSpeed", -1.0F, 1.0F);
    control.tiltSpeed = readNumber(command, "tiltSpeed", -1.0F, 1.0F);
  } else if (control.action == Action::Zoom || control.action == Action::Focus) {
    control.speed = readNumber(command, "speed", -1.0F, 1.0F);
  } else if (control.action == Action::StorePreset || control.action == Action::RecallPreset) {
    control.presetIndex = readNumber(command, "presetIndex", 0, kMaxPresetIndex);
  }
  return control;
}

}  // namespace

NdiInputs::NdiInputs(EngineContext& context, SourceRegistry& sources,
                     std::shared_ptr<NdiRuntime> runtime)
    : context_(context), sources_(sources), runtime_(std::move(runtime)) {
  sources.addSourceKind("ndi", [this](const Json& descriptor) {
    return std::make_shared<NdiSource>(context_, descriptor, runtime_);
  });
  context.commands.addHandler("getNdiCapabilities",
                              [this](const Json& /*command*/) { reportCapabilities(); });
  context.commands.addHandler("setNdiDiscovery", [this](const Json& command) {
    setDiscovery(readBoolean(command, "isActive"));
  });
  context.commands.addHandler("controlPtz", [this](const Json& command) { controlPtz(command); });
}

void NdiInputs::reportCapabilities() {
  context_.events.emit("ndiCapabilities", {{"isAvailable", runtime_ != nullptr},
                                           {"canReceiveHx3", runtime_ && runtime_->canReceiveHx3()},
                                           {"canSendHx3", runtime_ && runtime_->canSendHx3()}});
}

void NdiInputs::setDiscovery(bool isActive) {
  if (!isActive) {
    context_.backgroundTasks.dispose(std::move(discovery_));
  } else if (!runtime_) {
    context_.events.emit("ndiSenders", {{"senderNames", Json::array()}});
  } else if (discovery_) {
    discovery_->requestReport();
  } else {
    discovery_ = std::make_shared<NdiDiscovery>(context_.events, runtime_);
  }
}

void NdiInputs::controlPtz(const Json& command) {
  const auto sourceId = readString(command, "sourceId");
  auto* source = sources_.findSource<NdiSource>(sourceId);
  if (source == nullptr) {
    throw std::invalid_argument("sourceId " + sourceId + " is not an NDI source");
  }
  source->controlPtz(parsePtzControl(command));
}

}  // namespace takedeck
