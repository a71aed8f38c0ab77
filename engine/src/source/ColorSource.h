#pragma once

#include "source/Source.h"

namespace takedeck {

/** A solid colour or a two-stop gradient with a CSS angle. Owned by the render thread. */
class ColorSource final : public Source {
 public:
  ColorSource(EngineContext& context, const Json& descriptor);

  void advance(const FrameTick& /*tick*/) override {}
  VideoFramePtr getFrame() const override { return frame_; }

 private:
  VideoFramePtr frame_;
};

}  // namespace takedeck
