#pragma once

#include <glm/mat4x4.hpp>
#include <optional>
#include <vector>

#include "core/Ffmpeg.h"
#include "video/GlObjects.h"

namespace takedeck {

/** One framebuffer to draw into. */
struct TargetPlane {
  GLuint framebuffer = 0;
  Size size;
  /** Window surfaces show their first row at the bottom. */
  bool isBottomUp = false;
  /** 1 for Y, 2 for UV and 3 for RGB. */
  int componentCount = 3;
};

/** A YUV420P, NV12 or RGBA picture in textures. Owned by the thread of its context. */
class GlPicture {
 public:
  /** Until the first upload, a YUV picture is BT.709 limited range. */
  GlPicture(AVPixelFormat pixelFormat, Size size);

  bool hasLayout(AVPixelFormat pixelFormat, Size size) const {
    return pixelFormat == pixelFormat_ && size == getSize();
  }
  AVPixelFormat getPixelFormat() const { return pixelFormat_; }
  Size getSize() const { return planes_.front().getSize(); }
  const glm::mat4& getToRgbMatrix() const { return toRgb_; }
  bool isBt709LimitedRange() const;

  /** The bounding box of the pixels of the last upload that are not transparent. */
  PixelRange getVisibleColumns() const { return visibleColumns_; }
  PixelRange getVisibleRows() const { return visibleRows_; }

  /** Of a YUV picture only `rows` are uploaded. An RGBA picture is always complete afterwards. */
  void upload(const AVFrame& picture, PixelRange rows);
  FfmpegPtr<AVFrame> download();
  /** `picture` has this picture's layout. Its other rows stay as they are. */
  void downloadRows(AVFrame& picture, PixelRange rows);
  /** Does nothing if the mipmaps are those of the last upload. */
  void updateMipmaps();
  /** A plane of `unscaledSize` maps one to one to the target, so it is not interpolated. */
  void bindTextures(int firstUnit, TextureFilter filter, std::optional<Size> unscaledSize) const;
  /** For NV12 and RGBA pictures. */
  std::vector<TargetPlane> getTargetPlanes();

 private:
  void findVisiblePixels(const AVFrame& rgbaPicture);

  AVPixelFormat pixelFormat_;
  std::vector<GlTexture> planes_;
  std::vector<GlHandle> framebuffers_;
  glm::mat4 toRgb_{1.0F};
  PixelRange visibleColumns_;
  PixelRange visibleRows_;
  bool hasMipmaps_ = false;
};

}  // namespace takedeck
