#pragma once

#include <functional>
#include <optional>

#include "video/GlContext.h"
#include "video/GlPicture.h"

namespace takedeck {

/** Where a video view's pixels go. Used and destroyed by the monitor thread. */
class MonitorSurface {
 public:
  virtual ~MonitorSurface() = default;
  /** Prepares the surface for drawing and returns its RGB plane. */
  virtual TargetPlane beginDrawing(GlContext& glContext) = 0;
  virtual void present() = 0;
};

/** A surface without a window, which hands RGBA pictures to a callback. */
class OffscreenSurface final : public MonitorSurface {
 public:
  using PictureListener = std::function<void(const AVFrame& picture)>;

  OffscreenSurface(Size size, PictureListener listener)
      : size_(size), listener_(std::move(listener)) {}

  TargetPlane beginDrawing(GlContext& /*glContext*/) override {
    if (!picture_) {
      picture_.emplace(AV_PIX_FMT_RGBA, size_);
    }
    return picture_->getTargetPlanes().front();
  }
  void present() override { listener_(*picture_->download()); }

 private:
  Size size_;
  PictureListener listener_;
  std::optional<GlPicture> picture_;
};

}  // namespace takedeck
