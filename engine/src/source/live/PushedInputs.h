#pragma once

#include <map>
#include <mutex>
#include <string>

#include "source/live/LiveBuffer.h"
#include "source/live/PushedPicture.h"

namespace takedeck {

/** One buffer of a capture device, in memory that the caller owns. */
struct PushedAudio {
  /** Interleaved, with full scale at 1. */
  std::span<const float> samples;
  /** 1 to 64. */
  int channelCount = 0;
  /** 8,000 to 192,000. */
  int sampleRate = 0;
  /** The time at which the first sample was captured. */
  int64_t timestampUs = 0;
};

/**
 * Where platform code pushes pictures and sound. Any thread may call it, except a real-time audio
 * callback: a push copies its data, takes locks and allocates.
 *
 * A push returns false if no open source uses it, and throws std::invalid_argument if its fields
 * disagree.
 */
class PushedInputs {
 public:
  bool pushPicture(const std::string& sourceId, const PushedPicture& picture);
  bool pushAudio(const std::string& deviceId, const PushedAudio& audio);

  enum class Timing { Timestamped, Immediate };

  /** For sources. A route ends when its buffer is destroyed. */
  void addPictureRoute(const std::string& sourceId, const std::shared_ptr<LiveBuffer>& buffer,
                       Timing timing);
  void addAudioRoute(const std::string& deviceId, const std::shared_ptr<LiveBuffer>& buffer,
                     std::vector<int> channelIndices);

 private:
  struct Route {
    std::weak_ptr<LiveBuffer> buffer;
    Timing timing = Timing::Timestamped;
    std::vector<int> channelIndices;
  };
  using Routes = std::multimap<std::string, Route>;

  void addRoute(Routes& routes, const std::string& id, Route route);
  std::vector<Route> findRoutes(const Routes& routes, const std::string& id) const;

  mutable std::mutex mutex_;
  Routes pictureRoutes_;
  Routes audioRoutes_;
};

}  // namespace takedeck
