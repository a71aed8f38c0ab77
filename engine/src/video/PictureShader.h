#pragma once

#include <glm/mat3x3.hpp>
#include <glm/mat4x4.hpp>
#include <string>

#include "video/GlObjects.h"

namespace takedeck {

/** Which planes of a picture a draw reads. */
enum class PlaneSampling { None, Rgba, Luma, Nv12, Yuv420 };

struct DrawUniforms {
  glm::mat4 positionMatrix;
  glm::mat3 textureMatrix;
  /** From the sampled components to the target plane's, multiplied by the opacity. */
  glm::mat4 colorMatrix;
};

/** Draws one textured quad. Owned by the thread of its context. */
class PictureShader {
 public:
  explicit PictureShader(PlaneSampling sampling);

  void drawQuad(const DrawUniforms& uniforms) const;

 private:
  GLint getLocation(const char* name) const {
    return glGetUniformLocation(program_.getName(), name);
  }

  GlHandle program_;
};

}  // namespace takedeck
