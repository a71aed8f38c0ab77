#pragma once

#include "output/Destination.h"

namespace takedeck {

struct SrtSettings {
  std::string url;
  std::string streamId;
  /** Empty for no encryption. */
  std::string passphrase;
  int latencyMs = 0;
  int bitrateKbps = 0;
};

/** MPEG-TS to an SRT listener, with no delay in the muxer. Owned by its output thread. */
class SrtDestination final : public Destination {
 public:
  explicit SrtDestination(SrtSettings settings) : settings_(std::move(settings)) {}

  FfmpegPtr<AVIOContext> open(const AVIOInterruptCB& interruptCallback) override;
  const char* getMuxerName() const override { return "mpegts"; }
  FfmpegOptions getMuxerOptions() const override;
  bool isInterleaved() const override { return false; }

 private:
  void validateSecrets() const;
  int64_t getSendBufferByteCount() const;

  const SrtSettings settings_;
};

}  // namespace takedeck
