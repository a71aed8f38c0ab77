#include "output/FileDestination.h"

#include <unistd.h>

#include <cerrno>
#include <filesystem>

namespace takedeck {

FfmpegPtr<AVIOContext> FileDestination::open(const AVIOInterruptCB& /*interruptCallback*/) {
  file_.reset(std::fopen(path_.c_str(), "wx"));
  if (!file_) {
    const int result = AVERROR(errno);
    checkFfmpeg(result, "fopen",
                result == AVERROR(EEXIST) ? "fileExists" : getWriteErrorCode(result));
  }
  AVIOContext* output = nullptr;
  checkFfmpeg(avio_open(&output, ("file:" + path_).c_str(), AVIO_FLAG_WRITE), "avio_open",
              "writeFailed");
  return FfmpegPtr<AVIOContext>(output);
}

FfmpegOptions FileDestination::getMuxerOptions() const {
  return {{"movflags", "frag_keyframe+empty_moov+default_base_moof"},
          {"frag_duration", "500000"},
          {"flush_packets", "1"}};
}

std::string FileDestination::getWriteErrorCode(int result) const {
  return result == AVERROR(ENOSPC) || result == AVERROR(EDQUOT) ? "diskFull" : "writeFailed";
}

void FileDestination::synchronize() {
  // EINVAL means that the file system has no fsync.
  if (fsync(fileno(file_.get())) != 0 && errno != EINVAL) {
    const int result = AVERROR(errno);
    checkFfmpeg(result, "fsync", getWriteErrorCode(result));
  }
}

void FileDestination::finalize(int64_t validByteCount) noexcept {
  if (!file_) {
    return;  // Whatever is at `path_` belongs to somebody else.
  }
  file_.reset();
  // A failure here changes nothing: players stop at a partly written fragment.
  std::error_code ignoredError;
  if (validByteCount == 0) {
    std::filesystem::remove(path_, ignoredError);
  } else {
    std::filesystem::resize_file(path_, validByteCount, ignoredError);
  }
}

}  // namespace takedeck
