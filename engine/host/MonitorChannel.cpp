#include "MonitorChannel.h"

#include <unistd.h>

#include <array>
#include <cstring>
#include <span>

extern "C" {
#include <libavutil/imgutils.h>
}

namespace takedeck {

namespace {

constexpr int kMonitorDescriptor = 3;
constexpr int kMaxMonitorSide = 1920;

void writeBytes(std::span<const uint8_t> bytes) {
  while (!bytes.empty()) {
    const ssize_t writtenCount = write(kMonitorDescriptor, bytes.data(), bytes.size());
    if (writtenCount < 0) {
      throw std::system_error(errno, std::generic_category(), "Cannot write to file descriptor 3");
    }
    bytes = bytes.subspan(writtenCount);
  }
}

void writePicture(int monitorId, const AVFrame& picture) {
  const std::array<int32_t, 3> header{monitorId, picture.width, picture.height};
  const int rowByteCount = picture.width * 4;
  std::vector<uint8_t> message(sizeof(header) + rowByteCount * picture.height);
  std::memcpy(message.data(), header.data(), sizeof(header));
  av_image_copy_plane(message.data() + sizeof(header), rowByteCount, picture.data[0],
                      picture.linesize[0], rowByteCount, picture.height);
  writeBytes(message);
}

}  // namespace

bool handleMonitorCommand(MonitorPresenter& monitors, const Json& command) {
  if (!command.contains("monitorId")) {
    return false;
  }
  const int monitorId = readNumber(command, "monitorId", 0, INT32_MAX);
  if (readString(command, "type") == "detachMonitor") {
    monitors.detachMonitor(monitorId);
    return true;
  }
  const Size size{readNumber(command, "width", 1, kMaxMonitorSide),
                  readNumber(command, "height", 1, kMaxMonitorSide)};
  monitors.attachMonitor(
      monitorId, readString(command, "feed"),
      std::make_shared<OffscreenSurface>(
          size, [monitorId](const AVFrame& picture) { writePicture(monitorId, picture); }));
  return true;
}

}  // namespace takedeck
