#pragma once

#include "source/FileSource.h"

namespace takedeck {

/** A still picture. Owned by the render thread. */
class ImageSource final : public FileSource {
 public:
  ImageSource(EngineContext& context, const Json& descriptor)
      : FileSource(context, descriptor, MediaKind::Image) {}

  /** The current picture stays until the next file has opened, so a change on air has no gap. */
  bool updateDescriptor(const Json& descriptor) override {
    if (readString(descriptor, "kind") != "image") {
      return false;
    }
    openFile(readString(descriptor, "path"), MediaKind::Image);
    return true;
  }

  void advance(const FrameTick& /*tick*/) override {
    if (const auto info = takeOpenedFile()) {
      frame_ = info->firstFrame;
    }
  }
  VideoFramePtr getFrame() const override { return frame_; }

 private:
  VideoFramePtr frame_;
};

}  // namespace takedeck
