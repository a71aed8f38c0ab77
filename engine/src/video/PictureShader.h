#pragma once

#include <compare>
#include <glm/mat3x3.hpp>
#include <glm/mat4x4.hpp>
#include <string>

#include "video/GlObjects.h"
#include "video/Mask.h"
#include "video/QuadGeometry.h"

namespace takedeck {

/** Which planes of a picture a draw reads. `Hdr` reads YUV420P and tone-maps it to BT.709 RGB. */
enum class PlaneSampling { None, Rgba, Luma, Nv12, Nv12Chroma, Yuv420, Yuv420Chroma, Hdr };

/**
 * `CrossFade` blends with a second picture of the same format, so that a mix is one pass. `Copy` is
 * for opaque Y or UV values that need no conversion.
 */
enum class Effect { None, AntialiasedEdges, Mask, CrossFade, Copy };

/** The texture unit of the first plane of a cross-fade's second picture. */
constexpr int kCrossFadeTextureUnit = 3;

struct ShaderVariant {
  PlaneSampling sampling;
  /** The colour components that the target plane stores: 1 for Y, 2 for UV, 3 for RGB. */
  int componentCount;
  Effect effect;

  auto operator<=>(const ShaderVariant&) const = default;
};

struct DrawUniforms {
  glm::mat4 positionMatrix;
  glm::mat3 textureMatrix;
  /** The part of the quad that is drawn. */
  QuadBounds bounds;
  /** From the sampled components to the target plane's. `Rgba` has it as a constant instead. */
  glm::mat4 colorMatrix;
  float opacity = 1;
  Mask mask;
  float crossFadeAmount = 0;
  /** For `Hdr`: from YUV to BT.2020 RGB, and whether the transfer function is HLG or PQ. */
  glm::mat4 hdrToRgbMatrix{1.0F};
  bool isHlg = false;
};

/** Draws one textured quad. Owned by the thread of its context. */
class PictureShader {
 public:
  explicit PictureShader(ShaderVariant variant);

  void drawQuad(const DrawUniforms& uniforms) const;

 private:
  GLint getLocation(const char* name) const {
    return glGetUniformLocation(program_.getName(), name);
  }

  ShaderVariant variant_;
  GlHandle program_;
};

}  // namespace takedeck
