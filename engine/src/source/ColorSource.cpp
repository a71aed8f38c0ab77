#include "source/ColorSource.h"

#include <glm/glm.hpp>

namespace takedeck {

namespace {

/** Bilinear sampling reproduces a linear gradient, so a small picture is enough. */
constexpr Size kGradientSize{256, 144};

glm::vec3 parseColor(const std::string& text) {
  if (text.size() != 7 || text[0] != '#' ||
      text.find_first_not_of("0123456789abcdefABCDEF", 1) != std::string::npos) {
    throw std::invalid_argument("A colour must have the form #RRGGBB, received " + text);
  }
  const auto value = std::stoul(text.substr(1), nullptr, 16);
  return {(value >> 16) & 0xFF, (value >> 8) & 0xFF, value & 0xFF};
}

VideoFramePtr drawGradient(glm::vec3 startColor, glm::vec3 endColor, float angleDegrees) {
  const glm::vec2 size(kGradientSize.width, kGradientSize.height);
  const glm::vec2 direction(glm::sin(glm::radians(angleDegrees)),
                            -glm::cos(glm::radians(angleDegrees)));
  const float gradientLength = glm::dot(size, glm::abs(direction));

  auto picture = allocatePicture(AV_PIX_FMT_RGBA, kGradientSize);
  for (int y = 0; y < kGradientSize.height; ++y) {
    auto* row = reinterpret_cast<glm::u8vec4*>(picture->data[0] + y * picture->linesize[0]);
    for (int x = 0; x < kGradientSize.width; ++x) {
      const glm::vec2 offset = glm::vec2(x, y) + 0.5F - size / 2.0F;
      const float position = 0.5F + glm::dot(offset, direction) / gradientLength;
      row[x] = glm::u8vec4(glm::round(glm::mix(startColor, endColor, position)), 255);
    }
  }
  return std::make_shared<VideoFrame>(
      VideoFrame{.picture = std::move(picture), .aspectRatio = size.x / size.y});
}

}  // namespace

ColorSource::ColorSource(EngineContext& context, const Json& descriptor)
    : Source(context, readString(descriptor, "id")) {
  const auto colorA = readString(descriptor, "colorA");
  const auto colorB = readNullableString(descriptor, "colorB").value_or(colorA);
  frame_ = drawGradient(parseColor(colorA), parseColor(colorB),
                        readNumber(descriptor, "gradientAngle", 0.0F, 359.0F));
  emitReady(nullptr);
}

}  // namespace takedeck
