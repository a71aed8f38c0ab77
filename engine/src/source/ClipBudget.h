#pragma once

#include <map>
#include <string>
#include <vector>

#include "source/MediaSource.h"
#include "video/Scene.h"

namespace takedeck {

/** Lets only the most recently used paused clips keep decoders. Owned by the render thread. */
class ClipBudget {
 public:
  void noteControl(const std::string& sourceId);
  void distribute(const std::map<std::string, MediaSource*>& clips, const Scene& scene);

 private:
  void noteUse(const std::string& sourceId);

  /** The most recently used first. */
  std::vector<std::string> clipIds_;
  std::string lastControlledId_;
};

}  // namespace takedeck
