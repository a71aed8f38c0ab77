#include "video/PictureShader.h"

#include <array>
#include <glm/gtc/type_ptr.hpp>
#include <stdexcept>

namespace takedeck {

namespace {

constexpr const char* kVertexSource = R"(
uniform mat4 positionMatrix;
uniform mat3 textureMatrix;
out vec2 coordinate;
void main() {
  vec2 corner = vec2(gl_VertexID & 1, gl_VertexID >> 1);
  coordinate = (textureMatrix * vec3(corner, 1.0)).xy;
  gl_Position = positionMatrix * vec4(corner, 0.0, 1.0);
})";

constexpr const char* kFragmentSource = R"(
precision highp float;
uniform mediump sampler2D plane0, plane1, plane2;
uniform mat4 colorMatrix;
in vec2 coordinate;
out vec4 color;
void main() {
  color = colorMatrix * SAMPLE;
})";

std::string getSampleExpression(PlaneSampling sampling) {
  switch (sampling) {
    case PlaneSampling::None:
      return "vec4(0.0, 0.0, 0.0, 1.0)";
    case PlaneSampling::Rgba:
      return "texture(plane0, coordinate)";
    case PlaneSampling::Luma:
      return "vec4(texture(plane0, coordinate).r, 0.0, 0.0, 1.0)";
    case PlaneSampling::Nv12:
      return "vec4(texture(plane0, coordinate).r, texture(plane1, coordinate).rg, 1.0)";
    case PlaneSampling::Yuv420:
      return "vec4(texture(plane0, coordinate).r, texture(plane1, coordinate).r, texture(plane2, "
             "coordinate).r, 1.0)";
  }
  throw std::invalid_argument("sampling has an unknown value");
}

void attachShader(GLuint program, GLenum stage, const std::string& body) {
  const GlHandle shader(glCreateShader(stage), [](GLuint name) { glDeleteShader(name); });
  const std::string source = "#version 300 es\n" + body;
  const char* sourcePointer = source.c_str();
  glShaderSource(shader.getName(), 1, &sourcePointer, nullptr);
  glCompileShader(shader.getName());
  glAttachShader(program, shader.getName());
}

}  // namespace

PictureShader::PictureShader(PlaneSampling sampling)
    : program_(glCreateProgram(), [](GLuint name) { glDeleteProgram(name); }) {
  const GLuint program = program_.getName();
  attachShader(program, GL_VERTEX_SHADER, kVertexSource);
  attachShader(program, GL_FRAGMENT_SHADER,
               "#define SAMPLE " + getSampleExpression(sampling) + kFragmentSource);
  glLinkProgram(program);

  GLint linkStatus = GL_FALSE;
  glGetProgramiv(program, GL_LINK_STATUS, &linkStatus);
  if (linkStatus != GL_TRUE) {
    std::array<char, 1024> log{};
    glGetProgramInfoLog(program, log.size(), nullptr, log.data());
    throw std::runtime_error(std::string("glLinkProgram failed: ") + log.data());
  }
  glUseProgram(program);
  glUniform1i(getLocation("plane1"), 1);
  glUniform1i(getLocation("plane2"), 2);
}

void PictureShader::drawQuad(const DrawUniforms& uniforms) const {
  glUseProgram(program_.getName());
  glUniformMatrix4fv(getLocation("positionMatrix"), 1, GL_FALSE,
                     glm::value_ptr(uniforms.positionMatrix));
  glUniformMatrix3fv(getLocation("textureMatrix"), 1, GL_FALSE,
                     glm::value_ptr(uniforms.textureMatrix));
  glUniformMatrix4fv(getLocation("colorMatrix"), 1, GL_FALSE, glm::value_ptr(uniforms.colorMatrix));
  glDrawArrays(GL_TRIANGLE_STRIP, 0, 4);
}

}  // namespace takedeck
