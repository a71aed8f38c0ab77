#pragma once

#include <cstdio>

#include "output/Destination.h"

namespace takedeck {

/** A new fragmented MP4 file that is playable after a crash. Owned by its output thread. */
class FileDestination final : public Destination {
 public:
  explicit FileDestination(std::string path) : path_(std::move(path)) {}

  FfmpegPtr<AVIOContext> open(const AVIOInterruptCB& interruptCallback) override;
  const char* getMuxerName() const override { return "mp4"; }
  FfmpegOptions getMuxerOptions() const override;
  std::string getWriteErrorCode(int result) const override;
  void synchronize() override;
  /** Cuts off a partly written fragment, and removes a file that has no media. */
  void finalize(int64_t validByteCount) noexcept override;
  bool isFile() const override { return true; }

 private:
  struct FileCloser {
    void operator()(FILE* file) const { std::fclose(file); }
  };

  std::string path_;
  /** A second handle to the file, because FFmpeg offers neither exclusive creation nor fsync. */
  std::unique_ptr<FILE, FileCloser> file_;
};

}  // namespace takedeck
