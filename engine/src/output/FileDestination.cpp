#include "output/FileDestination.h"

#include <unistd.h>

#include <cerrno>

#include "core/EngineError.h"

namespace takedeck {

FfmpegPtr<AVIOContext> FileDestination::open(const AVIOInterruptCB& /*interruptCallback*/) {
  file_.reset(std::fopen(path_.c_str(), "wx"));
  if (!file_) {
    throw EngineError(errno == EEXIST ? "fileExists" : getWriteErrorCode(AVERROR(errno)),
                      "Cannot create " + path_);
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
  return result == AVERROR(ENOSPC) ? "diskFull" : "writeFailed";
}

void FileDestination::synchronize() {
  fsync(fileno(file_.get()));
}

}  // namespace takedeck
