#pragma once

#include <optional>
#include <vector>

#include "audio/AudioResampler.h"
#include "source/StreamDecoder.h"

namespace takedeck {

/** Reads a clip's sound as an endless loop with rising indices. Owned by its decoder thread. */
class ClipAudioReader {
 public:
  /** A position in microseconds. */
  using Request = int64_t;

  struct Item {
    int64_t startSampleIndex = 0;
    std::vector<float> samples;

    int64_t getEndSampleIndex() const {
      return startSampleIndex + static_cast<int64_t>(samples.size()) / kAudioChannelCount;
    }
  };

  ClipAudioReader(std::string path, int64_t durationUs)
      : path_(std::move(path)), loopSampleCount_(convertUsToSamples(durationUs)) {}

  void seek(int64_t positionUs);
  Item readItem();

 private:
  /** Returns null at the end of the loop. */
  FfmpegPtr<AVFrame> decodeFrame();

  std::string path_;
  int64_t loopSampleCount_;
  int64_t loopStartIndex_ = 0;
  bool isAtLoopStart_ = false;
  /** Empty until the first frame after a seek gives its timestamp. */
  std::optional<int64_t> nextSampleIndex_;
  std::optional<StreamDecoder> decoder_;
  AudioResampler resampler_;
};

}  // namespace takedeck
