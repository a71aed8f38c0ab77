#include "source/ClipBudget.h"

#include <algorithm>

namespace takedeck {

namespace {

constexpr int kMaxReadyClipCount = 6;

}  // namespace

void ClipBudget::noteUse(const std::string& sourceId) {
  if (const auto clipId = std::ranges::find(clipIds_, sourceId); clipId != clipIds_.end()) {
    std::rotate(clipIds_.begin(), clipId, clipId + 1);
  }
}

void ClipBudget::noteControl(const std::string& sourceId) {
  lastControlledId_ = sourceId;
}

void ClipBudget::distribute(const std::map<std::string, MediaSource*>& clips, const Scene& scene) {
  std::erase_if(clipIds_, [&](const std::string& id) { return !clips.contains(id); });
  for (const auto& [id, clip] : clips) {
    if (std::ranges::find(clipIds_, id) == clipIds_.end()) {
      clipIds_.push_back(id);
    }
  }
  for (const auto& compositionId : {scene.programId, scene.previewId}) {
    if (const auto composition = scene.compositions.find(compositionId);
        composition != scene.compositions.end()) {
      for (const auto& item : composition->second) {
        noteUse(item.sourceId);
      }
    }
  }
  noteUse(lastControlledId_);

  int pausedCount = 0;
  for (const auto& id : clipIds_) {
    MediaSource& clip = *clips.at(id);
    pausedCount += clip.isPlaying() ? 0 : 1;
    const auto budget =
        pausedCount <= kMaxReadyClipCount ? PausedClipBudget::ReadAhead : PausedClipBudget::Nothing;
    clip.setBudget(id == lastControlledId_ ? PausedClipBudget::StepHistory : budget);
  }
}

}  // namespace takedeck
