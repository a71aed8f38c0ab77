#include "PushChannel.h"

#include <sys/socket.h>

#include <iostream>

#include "protocol/Json.h"

namespace takedeck {

namespace {

constexpr int kPushDescriptor = 4;
constexpr uint32_t kMaxPartByteCount = 4096 * 4096 * 4;
constexpr int kMaxInteger = 1'000'000;
constexpr int64_t kMaxTimestampUs = int64_t{1} << 53;

/** Returns false at the end of the channel. */
bool readBytes(void* bytes, size_t byteCount) {
  auto* cursor = static_cast<uint8_t*>(bytes);
  while (byteCount > 0) {
    const ssize_t readCount = recv(kPushDescriptor, cursor, byteCount, MSG_WAITALL);
    if (readCount == 0 || (readCount < 0 && errno != EINTR)) {
      return false;
    }
    cursor += std::max<ssize_t>(readCount, 0);
    byteCount -= std::max<ssize_t>(readCount, 0);
  }
  return true;
}

/** The payload has the planes one after the other, without padding. */
PushedPicture parsePicture(const Json& header, std::span<const uint8_t> payload) {
  using Format = PushedPicture::Format;
  PushedPicture picture{
      .format = readEnum<Format>(
          header, "format",
          {{"nv12", Format::Nv12}, {"rgba", Format::Rgba}, {"bgra", Format::Bgra}}),
      .size = {readNumber(header, "width", 1, kMaxInteger),
               readNumber(header, "height", 1, kMaxInteger)},
      .rotationDegrees = header.value("rotationDegrees", 0),
      .isMirrored = header.value("isMirrored", false),
      .timestampUs = readNumber(header, "timestampUs", -kMaxTimestampUs, kMaxTimestampUs)};
  const auto [width, height] = picture.size;
  if (picture.format == Format::Nv12) {
    const size_t lumaByteCount = std::min(payload.size(), static_cast<size_t>(width) * height);
    picture.planes = {{{payload, width}, {payload.subspan(lumaByteCount), width + width % 2}}};
  } else {
    picture.planes[0] = {payload, width * 4};
  }
  return picture;
}

PushedAudio parseAudio(const Json& header, std::span<const uint8_t> payload) {
  return {
      .samples = {reinterpret_cast<const float*>(payload.data()), payload.size() / sizeof(float)},
      .channelCount = readNumber(header, "channelCount", 1, kMaxInteger),
      .sampleRate = readNumber(header, "sampleRate", 1, kMaxInteger),
      .timestampUs = readNumber(header, "timestampUs", -kMaxTimestampUs, kMaxTimestampUs)};
}

}  // namespace

PushChannel::PushChannel(PushedInputs& inputs) : inputs_(inputs) {
  // Without a socket from the parent, the descriptor is closed or one of the engine's own files.
  int socketType = 0;
  socklen_t optionSize = sizeof(socketType);
  if (getsockopt(kPushDescriptor, SOL_SOCKET, SO_TYPE, &socketType, &optionSize) == 0) {
    thread_ = std::thread([this] { readMessages(); });
  }
}

PushChannel::~PushChannel() {
  if (thread_.joinable()) {
    shutdown(kPushDescriptor, SHUT_RD);
    thread_.join();
  }
}

void PushChannel::readMessages() {
  std::array<uint32_t, 2> sizes{};
  std::string headerJson;
  std::vector<uint8_t> payload;
  while (readBytes(sizes.data(), sizeof(sizes)) &&
         std::max(sizes[0], sizes[1]) <= kMaxPartByteCount) {
    headerJson.resize(sizes[0]);
    payload.resize(sizes[1]);
    if (!readBytes(headerJson.data(), headerJson.size()) ||
        !readBytes(payload.data(), payload.size())) {
      return;
    }
    try {
      const auto header = Json::parse(headerJson);
      if (header.contains("deviceId")) {
        inputs_.pushAudio(readString(header, "deviceId"), parseAudio(header, payload));
      } else {
        inputs_.pushPicture(readString(header, "sourceId"), parsePicture(header, payload));
      }
    } catch (const std::exception& error) {
      std::cerr << "Invalid pushed message: " << error.what() << '\n';
    }
  }
}

}  // namespace takedeck
