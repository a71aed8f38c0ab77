#pragma once

#include <string_view>

#include "output/Destination.h"
#include "output/ServerAddress.h"

namespace takedeck {

struct RtmpSettings {
  std::string url;
  std::string streamKey;
  std::string caFilePath;
  int bitrateKbps = 0;
};

/**
 * Whether an FFmpeg build compares a certificate with the host of `address`. Its GnuTLS backend
 * always does. Its OpenSSL backend does from libavformat 62, and not for an IP address. With
 * credentials in the URL, every build connects a second time without its TLS options.
 */
bool canVerifyHost(const ServerAddress& address, std::string_view ffmpegConfiguration,
                   unsigned avformatMajorVersion);

/** An RTMP or RTMPS server. Owned by its output thread. */
class RtmpDestination final : public Destination {
 public:
  explicit RtmpDestination(RtmpSettings settings) : settings_(std::move(settings)) {}

  FfmpegPtr<AVIOContext> open(const AVIOInterruptCB& interruptCallback) override;
  const char* getMuxerName() const override { return "flv"; }
  FfmpegOptions getMuxerOptions() const override;
  int64_t getConfirmationDurationUs() const override;

 private:
  bool tryTlsHandshake(const ServerAddress& address, const char* tlsVerify,
                       const AVIOInterruptCB& interruptCallback) const;
  std::string diagnoseFailure(int result, const ServerAddress& address,
                              const AVIOInterruptCB& interruptCallback) const;

  const RtmpSettings settings_;
};

}  // namespace takedeck
