#pragma once

#include <optional>

#include "source/FrameConverter.h"
#include "source/StreamDecoder.h"

namespace takedeck {

/** Reads a clip's pictures as an endless loop with rising times. Owned by its decoder thread. */
class ClipVideoReader {
 public:
  struct Item {
    int64_t timeUs = 0;
    VideoFramePtr frame;
  };

  ClipVideoReader(std::string path, int64_t durationUs)
      : path_(std::move(path)), durationUs_(durationUs) {}

  /** The next item is the picture that is visible at `positionUs` of the first loop. */
  void seek(int64_t positionUs);
  Item readItem();

 private:
  std::string path_;
  int64_t durationUs_;
  int64_t loopStartUs_ = 0;
  int64_t seekPositionUs_ = 0;
  std::optional<StreamDecoder> decoder_;
  FfmpegPtr<AVFrame> nextPicture_;
  FrameConverter converter_;
};

}  // namespace takedeck
