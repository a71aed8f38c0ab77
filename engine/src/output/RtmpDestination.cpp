#include "output/RtmpDestination.h"

#include <cerrno>

namespace takedeck {

namespace {

constexpr int64_t kTimeoutUs = 10 * kMicrosecondsPerSecond;

std::string getConnectionErrorCode(int result) {
  switch (result) {
    case AVERROR(ECONNREFUSED):
    case AVERROR(EHOSTUNREACH):
    case AVERROR(ENETUNREACH):
      return "connectionRefused";
    case AVERROR(ETIMEDOUT):
      return "timeout";
    default:
      return "rejected";
  }
}

}  // namespace

RtmpDestination::RtmpDestination(std::string url, std::string streamKey, std::string caFilePath)
    : url_(std::move(url)), streamKey_(std::move(streamKey)), caFilePath_(std::move(caFilePath)) {
  if (!url_.starts_with("rtmp://") && !url_.starts_with("rtmps://")) {
    throw std::invalid_argument("url must begin with rtmp:// or rtmps://");
  }
}

FfmpegPtr<AVIOContext> RtmpDestination::open(const AVIOInterruptCB& interruptCallback) {
  // The application and key are options, because FFmpeg would split a joined URL elsewhere.
  const size_t pathStart = url_.find('/', url_.find("://") + 3);
  FfmpegOptions options{
      {"rtmp_app", pathStart == std::string::npos ? "" : url_.substr(pathStart + 1)},
      {"rtmp_playpath", streamKey_},
      {"rw_timeout", std::to_string(kTimeoutUs)},
      {"tls_verify", "1"},
      {"ca_file", caFilePath_}};
  AVIOContext* output = nullptr;
  const int result =
      avio_open2(&output, url_.c_str(), AVIO_FLAG_WRITE, &interruptCallback, options.getAddress());
  checkFfmpeg(result, "avio_open2", getConnectionErrorCode(result));
  return FfmpegPtr<AVIOContext>(output);
}

std::string RtmpDestination::getWriteErrorCode(int result) const {
  return result == AVERROR(ETIMEDOUT) ? "timeout" : "connectionLost";
}

}  // namespace takedeck
