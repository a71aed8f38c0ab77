#include "video/Watermark.h"

#include <algorithm>
#include <array>
#include <glm/ext/matrix_transform.hpp>
#include <glm/glm.hpp>
#include <limits>

namespace takedeck {

namespace {

// The letters are lines and arcs, so the engine needs no font. Lengths are pixels of a 1080-line
// frame; x starts at a letter's left edge, and y rises from the baseline.
constexpr float kDesignHeight = 1080;
constexpr Size kPictureSize{216, 60};
constexpr glm::vec2 kOrigin{12, 44};
constexpr glm::vec2 kMargin{48, 36};
constexpr float kCapHeight = 30;
constexpr float kBowlRadius = 10;
constexpr float kXHeight = 2 * kBowlRadius;
constexpr float kStrokeRadius = 2.3F;
constexpr float kTextOpacity = 0.85F;
/** The shadow keeps white letters legible over a white picture. */
constexpr float kShadowOpacity = 0.3F;
constexpr float kShadowRadius = 7;

float getLineDistance(glm::vec2 point, glm::vec2 start, glm::vec2 end) {
  const glm::vec2 line = end - start;
  const float fraction = glm::dot(point - start, line) / glm::dot(line, line);
  return glm::distance(point, start + line * glm::clamp(fraction, 0.0F, 1.0F));
}

/** The bowl of a lower-case letter, counterclockwise from `startDegrees` to `endDegrees`. */
float getBowlDistance(glm::vec2 point, float startDegrees = 0, float endDegrees = 360) {
  const glm::vec2 offset = point - kBowlRadius;
  const float degrees = glm::mod(glm::degrees(glm::atan(offset.y, offset.x)), 360.0F);
  if (degrees >= startDegrees && degrees <= endDegrees) {
    return std::abs(glm::length(offset) - kBowlRadius);
  }
  const auto getEndDistance = [&](float radians) {
    return glm::distance(offset, kBowlRadius * glm::vec2(std::cos(radians), std::sin(radians)));
  };
  return std::min(getEndDistance(glm::radians(startDegrees)),
                  getEndDistance(glm::radians(endDegrees)));
}

float getLetterDistance(char letter, glm::vec2 point) {
  switch (letter) {
    case 'T':
      return std::min(getLineDistance(point, {0, kCapHeight}, {22, kCapHeight}),
                      getLineDistance(point, {11, 0}, {11, kCapHeight}));
    case 'a':
      return std::min(getBowlDistance(point), getLineDistance(point, {20, 0}, {20, kXHeight}));
    case 'd':
      return std::min(getBowlDistance(point), getLineDistance(point, {20, 0}, {20, kCapHeight}));
    case 'e':
      return std::min(getBowlDistance(point, 0, 318),
                      getLineDistance(point, {0, kBowlRadius}, {20, kBowlRadius}));
    case 'k':
      return std::min({getLineDistance(point, {0, 0}, {0, kCapHeight}),
                       getLineDistance(point, {0, 7}, {13.5F, kXHeight}),
                       getLineDistance(point, {5, 11.5F}, {14.5F, 0})});
    default:
      return getBowlDistance(point, 42, 318);
  }
}

/** Returns the distance from the outline of the word, negative inside a stroke. */
float getWordDistance(glm::vec2 point) {
  constexpr std::array<std::pair<char, float>, 8> kLetterOffsets{
      {{'T', 0}, {'a', 21}, {'k', 50}, {'e', 69}, {'d', 96}, {'e', 124}, {'c', 151}, {'k', 177}}};
  float distance = std::numeric_limits<float>::max();
  for (const auto& [letter, offset] : kLetterOffsets) {
    distance = std::min(distance, getLetterDistance(letter, point - glm::vec2(offset, 0)));
  }
  return distance - kStrokeRadius;
}

VideoFramePtr drawWordmark() {
  auto picture = allocatePicture(AV_PIX_FMT_RGBA, kPictureSize);
  for (int y = 0; y < kPictureSize.height; ++y) {
    auto* row = reinterpret_cast<glm::u8vec4*>(picture->data[0] + y * picture->linesize[0]);
    for (int x = 0; x < kPictureSize.width; ++x) {
      const float distance = getWordDistance({x + 0.5F - kOrigin.x, kOrigin.y - y - 0.5F});
      const float text = kTextOpacity * glm::clamp(0.5F - distance, 0.0F, 1.0F);
      const float falloff = glm::clamp(1 - distance / kShadowRadius, 0.0F, 1.0F);
      const float alpha = text + (1 - text) * kShadowOpacity * falloff * falloff;
      row[x] = glm::u8vec4(glm::round(255.0F * glm::vec4(text, text, text, alpha)));
    }
  }
  return std::make_shared<VideoFrame>(VideoFrame{.picture = std::move(picture), .hasAlpha = true});
}

}  // namespace

Watermark::Watermark() : frame_(drawWordmark()) {}

std::optional<DrawCall> Watermark::createDrawCall(const SceneSnapshot& snapshot) const {
  if (!snapshot.state.scene->hasWatermark) {
    return std::nullopt;
  }
  const glm::vec2 frameSize(snapshot.frameSize.width, snapshot.frameSize.height);
  const glm::vec2 designToFrame = std::min(frameSize.x, frameSize.y) / kDesignHeight / frameSize;
  const glm::vec2 size = glm::vec2(kPictureSize.width, kPictureSize.height) * designToFrame;
  const glm::vec2 topLeft = 1.0F - kMargin * designToFrame - size;
  return DrawCall{
      "engine:watermark", frame_,
      glm::scale(glm::translate(glm::mat4(1.0F), glm::vec3(topLeft, 0)), glm::vec3(size, 1))};
}

}  // namespace takedeck
