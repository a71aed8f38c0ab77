#pragma once

#include <map>
#include <memory>
#include <string>

#include "source/ClipBudget.h"
#include "source/Source.h"
#include "source/VideoWipePlayer.h"
#include "video/Scene.h"

namespace takedeck {

/** Keeps the open sources equal to the last `setSources` list. Owned by the render thread. */
class SourceRegistry {
 public:
  using SourceFactory = std::function<std::shared_ptr<Source>(const Json& descriptor)>;

  explicit SourceRegistry(EngineContext& context);

  /** Makes `setSources` accept descriptors whose kind is `kind`. */
  void addSourceKind(const std::string& kind, SourceFactory factory);

  void advance(const FrameTick& tick, const SceneState& sceneState);

  /** Returns the current picture of every source that has one, and that of a running video wipe. */
  std::map<std::string, VideoFramePtr> getFrames() const;
  std::span<const float> getAudio(const std::string& sourceId) const;

  /** Returns null unless `sourceId` is an open source of that type. */
  template <typename SourceType>
  SourceType* findSource(const std::string& sourceId) const {
    const auto entry = entries_.find(sourceId);
    return entry == entries_.end() ? nullptr
                                   : dynamic_cast<SourceType*>(entry->second.source.get());
  }

 private:
  struct Entry {
    Json descriptor;
    std::shared_ptr<Source> source;
  };

  void setSources(const Json& command);
  void controlMedia(const Json& command);
  void openVideoWipe(const std::string& sourceId);
  void advanceVideoWipe(const SceneState& sceneState);
  std::shared_ptr<Source> openSource(const Json& descriptor);

  EngineContext& context_;
  std::map<std::string, SourceFactory> factories_;
  std::map<std::string, Entry> entries_;
  ClipBudget clipBudget_;
  /** Stays open between transitions. */
  std::shared_ptr<VideoWipePlayer> videoWipe_;
  std::string wipeSourceId_;
  std::optional<std::string> wipeTransitionId_;
};

}  // namespace takedeck
