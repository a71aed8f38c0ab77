#include "output/RtmpDestination.h"

#include <algorithm>
#include <cerrno>

#include "core/EngineError.h"

namespace takedeck {

namespace {

constexpr int kDefaultRtmpPort = 1935;
constexpr int kDefaultRtmpsPort = 443;
constexpr unsigned kFirstAvformatWithOpensslHostCheck = 62;
/** RTMP sends the key's length in 16 bits. */
constexpr size_t kMaxStreamKeyLength = 65'535;

/** Servers accept `publish` with any key, and disconnect after inspecting up to 2 s of media. */
constexpr int64_t kConfirmationDurationUs = 3 * kMicrosecondsPerSecond;

/** The system's default buffer would hide a stall for several seconds. */
constexpr int kSendBufferDurationMs = 500;
constexpr int kMinSendBufferByteCount = 32 << 10;

ServerAddress parseRtmpAddress(const std::string& url) {
  auto address = parseServerAddress(url);
  if (address.scheme != "rtmp" && address.scheme != "rtmps") {
    throw EngineError("invalidDestination", "url must begin with rtmp:// or rtmps://");
  }
  if (address.port < 0) {
    address.port = address.scheme == "rtmps" ? kDefaultRtmpsPort : kDefaultRtmpPort;
  }
  return address;
}

/** Returns `path` without the slashes around it. */
std::string getApplicationName(const std::string& path) {
  const size_t start = path.find_first_not_of('/');
  return start == std::string::npos ? ""
                                    : path.substr(start, path.find_last_not_of('/') + 1 - start);
}

}  // namespace

bool canVerifyHost(const ServerAddress& address, std::string_view ffmpegConfiguration,
                   unsigned avformatMajorVersion) {
  if (address.hasCredentials) {
    return false;
  }
  return ffmpegConfiguration.find("--enable-gnutls") != std::string_view::npos ||
         (avformatMajorVersion >= kFirstAvformatWithOpensslHostCheck && !address.isIpAddress());
}

FfmpegPtr<AVIOContext> RtmpDestination::open(const AVIOInterruptCB& interruptCallback) {
  const auto address = parseRtmpAddress(settings_.url);
  validateText(settings_.streamKey, "streamKey", kMaxStreamKeyLength);
  if (address.scheme == "rtmps" &&
      !canVerifyHost(address, avformat_configuration(), AV_VERSION_MAJOR(avformat_version()))) {
    throw EngineError("certificateUnverifiable", "This FFmpeg cannot verify the host of url");
  }

  const int sendBufferByteCount =
      std::max(settings_.bitrateKbps * kSendBufferDurationMs / 8, kMinSendBufferByteCount);
  // The application and key are options, because FFmpeg would split a joined URL elsewhere.
  FfmpegOptions options{{"rtmp_app", getApplicationName(address.path)},
                        {"rtmp_playpath", settings_.streamKey},
                        {"send_buffer_size", std::to_string(sendBufferByteCount)},
                        {"tls_verify", "1"},
                        {"ca_file", settings_.caFilePath},
                        {"http_proxy", ""}};
  const auto url = address.scheme + settings_.url.substr(address.scheme.size());
  AVIOContext* output = nullptr;
  const int result =
      avio_open2(&output, url.c_str(), AVIO_FLAG_WRITE, &interruptCallback, options.getAddress());
  if (result < 0) {
    checkFfmpeg(result, "avio_open2", diagnoseFailure(result, address, interruptCallback));
  }
  return FfmpegPtr<AVIOContext>(output);
}

/** Connects and disconnects without sending any data. */
bool RtmpDestination::tryTlsHandshake(const ServerAddress& address, const char* tlsVerify,
                                      const AVIOInterruptCB& interruptCallback) const {
  FfmpegOptions options{
      {"tls_verify", tlsVerify}, {"ca_file", settings_.caFilePath}, {"http_proxy", ""}};
  AVIOContext* connection = nullptr;
  const int result = avio_open2(&connection, ("tls://" + address.formatAuthority()).c_str(),
                                AVIO_FLAG_WRITE, &interruptCallback, options.getAddress());
  avio_closep(&connection);
  return result >= 0;
}

/** FFmpeg returns EIO for DNS, TLS and RTMP failures alike, so each step is repeated alone. */
std::string RtmpDestination::diagnoseFailure(int result, const ServerAddress& address,
                                             const AVIOInterruptCB& interruptCallback) const {
  switch (result) {
    case AVERROR(ECONNREFUSED):
      return "connectionRefused";
    case AVERROR(EHOSTUNREACH):
    case AVERROR(ENETUNREACH):
    case AVERROR(ENETDOWN):
    case AVERROR(EADDRNOTAVAIL):
      return "hostUnreachable";
    case AVERROR(ETIMEDOUT):
    case AVERROR_EXIT:
      return "timeout";
    default:
      break;
  }
  if (!address.isResolvable()) {
    return "hostNotFound";
  }
  if (address.scheme == "rtmps" && !tryTlsHandshake(address, "1", interruptCallback)) {
    return tryTlsHandshake(address, "0", interruptCallback) ? "untrustedCertificate" : "tlsFailed";
  }
  return "rejected";
}

FfmpegOptions RtmpDestination::getMuxerOptions() const {
  return {{"flvflags", "no_duration_filesize"},
          // While video is dropped, audio waits no longer than this for the next picture.
          {"max_interleave_delta", "200000"},
          {"flush_packets", "1"}};
}

int64_t RtmpDestination::getConfirmationDurationUs() const {
  return kConfirmationDurationUs;
}

}  // namespace takedeck
