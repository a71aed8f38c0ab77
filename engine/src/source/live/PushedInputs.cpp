#include "source/live/PushedInputs.h"

#include <stdexcept>

namespace takedeck {

namespace {

constexpr int kMaxChannelCount = 64;
constexpr int kMinSampleRate = 8'000;
constexpr int kMaxSampleRate = 192'000;

void validateAudio(const PushedAudio& audio) {
  if (audio.channelCount < 1 || audio.channelCount > kMaxChannelCount ||
      audio.samples.size() % audio.channelCount != 0) {
    throw std::invalid_argument(
        "channelCount must be between 1 and 64 and divide the sample count, received " +
        std::to_string(audio.channelCount));
  }
  if (audio.sampleRate < kMinSampleRate || audio.sampleRate > kMaxSampleRate) {
    throw std::invalid_argument("sampleRate must be between 8000 and 192000, received " +
                                std::to_string(audio.sampleRate));
  }
}

/** A channel that the device does not have is silent. */
FfmpegPtr<AVFrame> selectChannels(const PushedAudio& audio,
                                  const std::vector<int>& channelIndices) {
  FfmpegPtr<AVFrame> block(av_frame_alloc());
  block->format = AV_SAMPLE_FMT_FLTP;
  block->sample_rate = audio.sampleRate;
  block->nb_samples = static_cast<int>(audio.samples.size()) / audio.channelCount;
  av_channel_layout_default(&block->ch_layout, static_cast<int>(channelIndices.size()));
  if (av_frame_get_buffer(block.get(), 0) < 0) {
    throw std::bad_alloc();
  }
  for (size_t planeIndex = 0; planeIndex < channelIndices.size(); ++planeIndex) {
    const int channelIndex = channelIndices[planeIndex];
    auto* plane = reinterpret_cast<float*>(block->data[planeIndex]);
    for (int index = 0; index < block->nb_samples; ++index) {
      plane[index] = channelIndex < audio.channelCount
                         ? audio.samples[index * audio.channelCount + channelIndex]
                         : 0.0F;
    }
  }
  return block;
}

}  // namespace

void PushedInputs::addRoute(Routes& routes, const std::string& id, Route route) {
  const std::lock_guard lock(mutex_);
  std::erase_if(routes, [](const auto& entry) { return entry.second.buffer.expired(); });
  routes.emplace(id, std::move(route));
}

std::vector<PushedInputs::Route> PushedInputs::findRoutes(const Routes& routes,
                                                          const std::string& id) const {
  const std::lock_guard lock(mutex_);
  std::vector<Route> matches;
  for (auto [entry, end] = routes.equal_range(id); entry != end; ++entry) {
    if (!entry->second.buffer.expired()) {
      matches.push_back(entry->second);
    }
  }
  return matches;
}

void PushedInputs::addPictureRoute(const std::string& sourceId,
                                   const std::shared_ptr<LiveBuffer>& buffer, Timing timing) {
  addRoute(pictureRoutes_, sourceId, {.buffer = buffer, .timing = timing});
}

void PushedInputs::addAudioRoute(const std::string& deviceId,
                                 const std::shared_ptr<LiveBuffer>& buffer,
                                 std::vector<int> channelIndices) {
  addRoute(audioRoutes_, deviceId, {.buffer = buffer, .channelIndices = std::move(channelIndices)});
}

bool PushedInputs::pushPicture(const std::string& sourceId, const PushedPicture& picture) {
  const auto routes = findRoutes(pictureRoutes_, sourceId);
  if (routes.empty()) {
    return false;
  }
  const auto frame = copyPushedPicture(picture);
  for (const auto& route : routes) {
    const auto buffer = route.buffer.lock();
    if (buffer && route.timing == Timing::Immediate) {
      buffer->pushUntimedFrame(frame);
    } else if (buffer) {
      buffer->pushFrame(frame, picture.timestampUs);
    }
  }
  return true;
}

bool PushedInputs::pushAudio(const std::string& deviceId, const PushedAudio& audio) {
  validateAudio(audio);
  const auto routes = findRoutes(audioRoutes_, deviceId);
  for (const auto& route : routes) {
    if (const auto buffer = route.buffer.lock(); buffer && !audio.samples.empty()) {
      buffer->pushAudio(*selectChannels(audio, route.channelIndices), audio.timestampUs);
    }
  }
  return !routes.empty();
}

}  // namespace takedeck
