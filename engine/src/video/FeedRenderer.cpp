#include "video/FeedRenderer.h"

#include <cstring>

namespace takedeck {

namespace {

/** Whether the first layer fills the frame unscaled and already has the output's format. */
bool hasUnchangedBackground(const RenderPlan& plan, Size frameSize) {
  if (plan.base.empty() || plan.incomingOpacity > 0) {
    return false;
  }
  const DrawCall& call = plan.base.front();
  const AVFrame& picture = *call.frame->picture;
  return call.coversFrame() && call.textureMatrix == glm::mat3(1.0F) &&
         picture.format != AV_PIX_FMT_RGBA && Size{picture.width, picture.height} == frameSize &&
         getColorSpace(picture) == AVCOL_SPC_BT709 && !isFullRange(picture) && !isHdr(picture);
}

FeedRenderer::Picture createBlackPicture(Size size) {
  constexpr int kBlackLuma = 16;
  constexpr int kNeutralChroma = 128;
  auto picture = allocatePicture(AV_PIX_FMT_NV12, size);
  const auto rowCount = static_cast<size_t>(size.height);
  std::memset(picture->data[0], kBlackLuma, picture->linesize[0] * rowCount);
  std::memset(picture->data[1], kNeutralChroma, picture->linesize[1] * rowCount / 2);
  return picture;
}

}  // namespace

void FeedRenderer::setSuspended(bool isSuspended) {
  if (isSuspended && !isSuspended_) {
    glFinish();
  }
  isSuspended_ = isSuspended;
}

void FeedRenderer::beginFrame(std::shared_ptr<const SceneSnapshot> snapshot, bool isLate) {
  if (snapshot_ && snapshot_->frameSize != snapshot->frameSize) {
    feeds_.clear();
  }
  snapshot_ = std::move(snapshot);
  isLate_ = isLate;
  std::erase_if(feeds_, [](const auto& entry) { return !entry.second.isUsed; });
  for (auto& [feedId, feed] : feeds_) {
    feed.isUsed = false;
  }
  if (isSuspended_) {
    return;
  }
  if (!target_ || target_->getSize() != snapshot_->frameSize) {
    target_.emplace(AV_PIX_FMT_NV12, snapshot_->frameSize);
  }
  compositor_.releaseIdleTextures();
}

FeedRenderer::Picture FeedRenderer::renderPlan(const RenderPlan& plan) {
  const Size size = snapshot_->frameSize;
  if (!hasUnchangedBackground(plan, size)) {
    compositor_.drawPlan(plan, target_->getTargetPlanes());
    return target_->download();
  }
  // Only the rows under a title, an inset or the watermark go to the GPU and back.
  const VideoFramePtr& background = plan.base.front().frame;
  const PixelRange rows = compositor_.drawOverlaidRows(plan, target_->getTargetPlanes());
  if (rows.isEmpty()) {
    return {background, background->picture.get()};
  }
  auto picture = scaler_.convert(*background->picture, AV_PIX_FMT_NV12, size);
  target_->downloadRows(*picture, rows);
  return picture;
}

FeedRenderer::Picture FeedRenderer::renderFeed(const std::string& feedId) {
  auto& feed = feeds_[feedId];
  feed.isUsed = true;
  if (isSuspended_) {
    if (!feed.picture) {
      feed.picture = createBlackPicture(snapshot_->frameSize);
    }
    return feed.picture;
  }
  auto plan = planFeed(*snapshot_, feedId);
  plan.watermark = watermark_.createDrawCall(*snapshot_);
  if (!feed.picture || (!isLate_ && plan != feed.plan)) {
    feed.picture = renderPlan(plan);
    feed.plan = std::move(plan);
  }
  return feed.picture;
}

}  // namespace takedeck
