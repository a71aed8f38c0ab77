#include "video/PictureShader.h"

#include <array>
#include <glm/gtc/type_ptr.hpp>
#include <locale>
#include <sstream>
#include <stdexcept>

#include "video/ColorMatrix.h"

namespace takedeck {

namespace {

constexpr const char* kVertexSource = R"(
uniform mat4 positionMatrix;
uniform mat3 textureMatrix;
uniform vec2 minCorner, maxCorner;
out vec2 corner, coordinate;
void main() {
  corner = mix(minCorner, maxCorner, bvec2(gl_VertexID & 1, gl_VertexID >> 1));
  coordinate = (textureMatrix * vec3(corner, 1.0)).xy;
  gl_Position = positionMatrix * vec4(corner, 0.0, 1.0);
})";

constexpr const char* kFragmentDeclarations = R"(
precision highp float;
uniform highp sampler2D planes[6];
uniform float opacity;
in vec2 corner, coordinate;
out vec4 color;
#define READ_UNIT(unit) texture(planes[unit], coordinate)
)";

// The transfer functions are those of ITU-R BT.2100, on a display of 1000 cd/m2 for HLG.
constexpr const char* kHdrSampleSource = R"(
uniform mat4 hdrToRgbMatrix;
uniform bool isHlg;
const float referenceWhiteNits = 203.0;
const float knee = 0.6;
const mat3 bt2020ToBt709 =
    mat3(1.6605, -0.1246, -0.0182, -0.5876, 1.1329, -0.1006, -0.0728, -0.0083, 1.1187);

vec3 convertHlgToNits(vec3 signal) {
  vec3 scene = mix((exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12.0,
                   signal * signal / 3.0, lessThan(signal, vec3(0.5)));
  return 1000.0 * scene * pow(max(dot(scene, vec3(0.2627, 0.678, 0.0593)), 1e-6), 0.2);
}

vec3 convertPqToNits(vec3 signal) {
  vec3 root = pow(signal, vec3(1.0 / 78.84375));
  vec3 ratio = max(root - 0.8359375, 0.0) / (18.8515625 - 18.6875 * root);
  return 10000.0 * pow(ratio, vec3(1.0 / 0.1593017578125));
}

vec4 readSample() {
  vec4 yuv = vec4(READ(0).r, READ(1).r, READ(2).r, 1.0);
  vec3 signal = clamp((hdrToRgbMatrix * yuv).rgb, 0.0, 1.0);
  vec3 nits = isHlg ? convertHlgToNits(signal) : convertPqToNits(signal);
  vec3 light = max(bt2020ToBt709 * nits / referenceWhiteNits, 0.0);
  // Light above the knee approaches 1. One gain for all components keeps the hue.
  float excess = max(max(light.r, max(light.g, light.b)) - knee, 0.0);
  float gain = (knee + (1.0 - knee) * excess / (excess + 1.0 - knee)) / (knee + excess);
  return vec4(pow(light * gain, vec3(1.0 / 2.4)), 1.0);
})";

/** Defines `READ(plane)`. */
const char* getReadSource(Effect effect) {
  return effect != Effect::CrossFade ? "#define READ(plane) READ_UNIT(plane)\n" : R"(
uniform float crossFadeAmount;
#define READ(plane) mix(READ_UNIT(plane), READ_UNIT(plane + 3), crossFadeAmount)
)";
}

std::string getSampleSource(PlaneSampling sampling) {
  const auto defineSample = [](const std::string& components) {
    return "vec4 readSample() { return vec4(" + components + "); }";
  };
  switch (sampling) {
    case PlaneSampling::None:
      return defineSample("0.0, 0.0, 0.0, 1.0");
    case PlaneSampling::Rgba:
      return defineSample("READ(0)");
    case PlaneSampling::Luma:
      return defineSample("READ(0).r, 0.0, 0.0, 1.0");
    case PlaneSampling::Nv12:
      return defineSample("READ(0).r, READ(1).rg, 1.0");
    case PlaneSampling::Nv12Chroma:
      return defineSample("0.0, READ(1).rg, 1.0");
    case PlaneSampling::Yuv420:
      return defineSample("READ(0).r, READ(1).r, READ(2).r, 1.0");
    case PlaneSampling::Yuv420Chroma:
      return defineSample("0.0, READ(1).r, READ(2).r, 1.0");
    case PlaneSampling::Hdr:
      return kHdrSampleSource;
  }
  throw std::invalid_argument("sampling has an unknown value");
}

const char* getCoverageSource(Effect effect) {
  switch (effect) {
    case Effect::None:
    case Effect::CrossFade:
    case Effect::Copy:
      return "float getCoverage() { return 1.0; }";
    case Effect::AntialiasedEdges:
      return R"(
float getCoverage() {
  vec2 pixelSize = max(abs(dFdx(corner)), abs(dFdy(corner)));
  vec2 ramp = clamp(min(corner, 1.0 - corner) / pixelSize, 0.0, 1.0);
  return ramp.x * ramp.y;
})";
    case Effect::Mask:
      return R"(
uniform vec2 maskCenter, maskScale, maskRamp;
float getCoverage() {
  return 1.0 - smoothstep(maskRamp.x, maskRamp.y, length((corner - maskCenter) * maskScale));
})";
  }
  throw std::invalid_argument("effect has an unknown value");
}

/** The matrix of an RGBA picture depends only on the target, so the compiler can simplify it. */
std::string getColorMatrixSource(ShaderVariant variant) {
  if (variant.sampling != PlaneSampling::Rgba) {
    return "\nuniform mat4 colorMatrix;";
  }
  const glm::mat4 matrix = getRgbToPlaneMatrix(variant.componentCount);
  std::ostringstream source;
  source.imbue(std::locale::classic());
  source << "\nconst mat4 colorMatrix = mat4(";
  for (int index = 0; index < 16; ++index) {
    source << matrix[index / 4][index % 4] << (index < 15 ? ", " : ");");
  }
  return source.str();
}

/** Leaves out the arithmetic for components that the target does not store. */
std::string getMainSource(ShaderVariant variant) {
  if (variant.effect == Effect::Copy) {
    return variant.componentCount == 1 ? "void main() { color = readSample(); }"
                                       : "void main() { color = vec4(readSample().gb, 0.0, 1.0); }";
  }
  constexpr std::array kComponents{"mapped.r, 0.0, 0.0", "mapped.rg, 0.0", "mapped.rgb"};
  return std::string(R"(
void main() {
  vec4 source = readSample();
  vec4 mapped = colorMatrix * source;
  color = opacity * getCoverage() * vec4()") +
         kComponents.at(variant.componentCount - 1) + ", source.a);\n}";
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

PictureShader::PictureShader(ShaderVariant variant)
    : variant_(variant), program_(glCreateProgram(), [](GLuint name) { glDeleteProgram(name); }) {
  const GLuint program = program_.getName();
  attachShader(program, GL_VERTEX_SHADER, kVertexSource);
  attachShader(program, GL_FRAGMENT_SHADER,
               std::string(kFragmentDeclarations) + getReadSource(variant.effect) +
                   getSampleSource(variant.sampling) + getCoverageSource(variant.effect) +
                   getColorMatrixSource(variant) + getMainSource(variant));
  glLinkProgram(program);

  GLint linkStatus = GL_FALSE;
  glGetProgramiv(program, GL_LINK_STATUS, &linkStatus);
  if (linkStatus != GL_TRUE) {
    std::array<char, 1024> log{};
    glGetProgramInfoLog(program, log.size(), nullptr, log.data());
    throw std::runtime_error(std::string("glLinkProgram failed: ") + log.data());
  }
  glUseProgram(program);
  constexpr std::array<GLint, 6> kTextureUnits{0, 1, 2, 3, 4, 5};
  glUniform1iv(getLocation("planes"), kTextureUnits.size(), kTextureUnits.data());
}

void PictureShader::drawQuad(const DrawUniforms& uniforms) const {
  glUseProgram(program_.getName());
  glUniformMatrix4fv(getLocation("positionMatrix"), 1, GL_FALSE,
                     glm::value_ptr(uniforms.positionMatrix));
  glUniformMatrix3fv(getLocation("textureMatrix"), 1, GL_FALSE,
                     glm::value_ptr(uniforms.textureMatrix));
  glUniform2fv(getLocation("minCorner"), 1, glm::value_ptr(uniforms.bounds.min));
  glUniform2fv(getLocation("maxCorner"), 1, glm::value_ptr(uniforms.bounds.max));
  glUniform1f(getLocation("opacity"), uniforms.opacity);
  if (variant_.sampling != PlaneSampling::Rgba) {
    glUniformMatrix4fv(getLocation("colorMatrix"), 1, GL_FALSE,
                       glm::value_ptr(uniforms.colorMatrix));
  }
  if (variant_.effect == Effect::Mask) {
    const Mask& mask = uniforms.mask;
    glUniform2f(getLocation("maskCenter"), mask.center.x, mask.center.y);
    glUniform2f(getLocation("maskScale"), mask.scale.x, mask.scale.y);
    glUniform2f(getLocation("maskRamp"), mask.radius - mask.softness, mask.radius);
  }
  if (variant_.effect == Effect::CrossFade) {
    glUniform1f(getLocation("crossFadeAmount"), uniforms.crossFadeAmount);
  }
  if (variant_.sampling == PlaneSampling::Hdr) {
    glUniformMatrix4fv(getLocation("hdrToRgbMatrix"), 1, GL_FALSE,
                       glm::value_ptr(uniforms.hdrToRgbMatrix));
    glUniform1i(getLocation("isHlg"), uniforms.isHlg ? 1 : 0);
  }
  glDrawArrays(GL_TRIANGLE_STRIP, 0, 4);
}

}  // namespace takedeck
