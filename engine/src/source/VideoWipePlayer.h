#pragma once

#include "source/ClipDecoders.h"

namespace takedeck {

/**
 * Shows the frame of a clip that a transition position selects. It has its own decoder, so the
 * source's playhead is not disturbed. Owned by the render thread, destroyed in the background.
 */
class VideoWipePlayer {
 public:
  VideoWipePlayer(std::string path, int64_t durationUs);

  const std::string& getPath() const { return path_; }
  /** Returns null after `rewind` until the next `moveTo`. */
  VideoFramePtr getFrame() const { return shownItem_.frame; }

  /** Reads ahead from the first frame, so that the next transition starts at once. */
  void rewind();
  /** Without `shouldWait`, the previous frame stays until the selected one is decoded. */
  void moveTo(float position, bool shouldWait);

 private:
  bool isShown(int64_t timeUs) const;
  void takeDecodedFrames(int64_t timeUs, bool shouldWait);

  std::string path_;
  int64_t durationUs_;
  ClipDecoders decoders_;
  ClipVideoReader::Item shownItem_;
  bool isSeeking_ = false;
  bool isRewound_ = false;
};

}  // namespace takedeck
