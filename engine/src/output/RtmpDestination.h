#pragma once

#include "output/Destination.h"

namespace takedeck {

/** An RTMP or RTMPS server. Owned by its output thread. */
class RtmpDestination final : public Destination {
 public:
  RtmpDestination(std::string url, std::string streamKey, std::string caFilePath);

  FfmpegPtr<AVIOContext> open(const AVIOInterruptCB& interruptCallback) override;
  const char* getMuxerName() const override { return "flv"; }
  FfmpegOptions getMuxerOptions() const override {
    return {{"flvflags", "no_duration_filesize"}, {"flush_packets", "1"}};
  }
  std::string getWriteErrorCode(int result) const override;
  bool isFile() const override { return false; }

 private:
  std::string url_;
  std::string streamKey_;
  std::string caFilePath_;
};

}  // namespace takedeck
