#include "source/SourceRegistry.h"

#include "source/ColorSource.h"
#include "source/ImageSource.h"
#include "source/MediaProbe.h"
#include "source/MediaSource.h"

namespace takedeck {

SourceRegistry::SourceRegistry(EngineContext& context) : context_(context) {
  addSourceKind("color", [&context](const Json& descriptor) {
    return std::make_shared<ColorSource>(context, descriptor);
  });
  addSourceKind("image", [&context](const Json& descriptor) {
    return std::make_shared<ImageSource>(context, descriptor);
  });
  addSourceKind("media", [&context](const Json& descriptor) {
    return std::make_shared<MediaSource>(context, descriptor);
  });
  context.commands.addHandler("setSources", [this](const Json& command) { setSources(command); });
  context.commands.addHandler("controlMedia",
                              [this](const Json& command) { controlMedia(command); });
  context.commands.addHandler(
      "probeMedia", [&context](const Json& command) { startMediaProbe(context, command); });
}

std::shared_ptr<Source> SourceRegistry::openSource(const Json& descriptor) {
  const auto kind = readString(descriptor, "kind");
  const auto factory = factories_.find(kind);
  if (factory == factories_.end()) {
    throw std::invalid_argument("kind has the unknown value " + kind);
  }
  return factory->second(descriptor);
}

void SourceRegistry::addSourceKind(const std::string& kind, SourceFactory factory) {
  factories_.emplace(kind, std::move(factory));
}

void SourceRegistry::setSources(const Json& command) {
  std::map<std::string, Entry> entries;
  for (const auto& descriptor : readArray(command, "sources")) {
    const auto id = readString(descriptor, "id");
    const auto existing = entries_.find(id);
    const bool isReusable =
        existing != entries_.end() && (existing->second.descriptor == descriptor ||
                                       existing->second.source->updateDescriptor(descriptor));
    entries[id] = {descriptor, isReusable ? existing->second.source : openSource(descriptor)};
  }
  entries.swap(entries_);
  // Closing a source joins its threads.
  for (auto& [id, entry] : entries) {
    if (findSource<Source>(id) != entry.source.get()) {
      context_.backgroundTasks.dispose(std::move(entry.source));
    }
  }
}

void SourceRegistry::controlMedia(const Json& command) {
  const auto sourceId = readString(command, "sourceId");
  auto* source = findSource<MediaSource>(sourceId);
  if (source == nullptr) {
    throw std::invalid_argument("sourceId " + sourceId + " is not a media source");
  }
  source->applyControl(command);
  clipBudget_.noteControl(sourceId);
}

void SourceRegistry::openVideoWipe(const std::string& sourceId) {
  wipeSourceId_ = sourceId;
  const auto* clip = findSource<MediaSource>(sourceId);
  const bool isAvailable = clip != nullptr && clip->getInfo();
  if (videoWipe_ && (!isAvailable || videoWipe_->getPath() != clip->getPath())) {
    context_.backgroundTasks.dispose(std::move(videoWipe_));
  }
  if (!videoWipe_ && isAvailable) {
    videoWipe_ = std::make_shared<VideoWipePlayer>(clip->getPath(), clip->getInfo()->durationUs);
  }
}

void SourceRegistry::advanceVideoWipe(const SceneState& sceneState) {
  const auto& transition = sceneState.scene->transition;
  const bool isRunning = transition && transition->type == TransitionType::VideoWipe;
  openVideoWipe(isRunning ? transition->wipeSourceId.value_or("")
                          : sceneState.scene->preloadedWipeSourceId.value_or(wipeSourceId_));
  const auto transitionId = isRunning ? std::optional(transition->id) : std::nullopt;
  const bool isTransitionChanged = std::exchange(wipeTransitionId_, transitionId) != transitionId;
  if (videoWipe_ && isTransitionChanged) {
    videoWipe_->rewind();
  }
  if (videoWipe_ && isRunning && sceneState.transitionPosition < 1) {
    videoWipe_->moveTo(sceneState.transitionPosition, context_.options.clock->isSimulated());
  }
}

void SourceRegistry::advance(const FrameTick& tick, const SceneState& sceneState) {
  std::map<std::string, MediaSource*> clips;
  for (auto& [id, entry] : entries_) {
    if (auto* clip = dynamic_cast<MediaSource*>(entry.source.get())) {
      clips.emplace(id, clip);
    }
  }
  clipBudget_.distribute(clips, *sceneState.scene);
  for (auto& [id, entry] : entries_) {
    entry.source->advance(tick);
  }
  advanceVideoWipe(sceneState);
}

std::map<std::string, VideoFramePtr> SourceRegistry::getFrames() const {
  std::map<std::string, VideoFramePtr> frames;
  for (const auto& [id, entry] : entries_) {
    if (auto frame = entry.source->getFrame()) {
      frames.emplace(id, std::move(frame));
    }
  }
  if (videoWipe_ && videoWipe_->getFrame()) {
    frames.emplace(kVideoWipeFrameId, videoWipe_->getFrame());
  }
  return frames;
}

std::span<const float> SourceRegistry::getAudio(const std::string& sourceId) const {
  const auto* source = findSource<Source>(sourceId);
  return source != nullptr ? source->getAudio() : std::span<const float>();
}

}  // namespace takedeck
