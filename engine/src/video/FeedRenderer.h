#pragma once

#include "core/PictureScaler.h"
#include "video/Compositor.h"
#include "video/GlContext.h"
#include "video/Watermark.h"

namespace takedeck {

/** Renders each feed that outputs ask for once a frame at most. Owned by the render thread. */
class FeedRenderer {
 public:
  using Picture = std::shared_ptr<const AVFrame>;

  explicit FeedRenderer(std::unique_ptr<GlContext> glContext) : glContext_(std::move(glContext)) {}

  /** With `isLate`, feeds repeat their previous picture. */
  void beginFrame(std::shared_ptr<const SceneSnapshot> snapshot, bool isLate);

  /** While suspended it makes no GL call: feeds repeat their previous picture, or are black. */
  void setSuspended(bool isSuspended);

  /**
   * Returns an NV12 or YUV420P picture of the frame size in BT.709 limited range. It has the
   * watermark if the scene asks for one.
   */
  Picture renderFeed(const std::string& feedId);

 private:
  struct RenderedFeed {
    RenderPlan plan;
    Picture picture;
    bool isUsed = false;
  };

  Picture renderPlan(const RenderPlan& plan);

  std::unique_ptr<GlContext> glContext_;
  Compositor compositor_;
  PictureScaler scaler_;
  Watermark watermark_;
  std::optional<GlPicture> target_;
  std::shared_ptr<const SceneSnapshot> snapshot_;
  bool isLate_ = false;
  bool isSuspended_ = false;
  std::map<std::string, RenderedFeed> feeds_;
};

}  // namespace takedeck
