#include "source/FileSource.h"

#include "core/EngineError.h"

namespace takedeck {

FileSource::FileSource(EngineContext& context, const Json& descriptor, MediaKind kind)
    : Source(context, readString(descriptor, "id")) {
  openFile(readString(descriptor, "path"), kind);
}

void FileSource::openFile(std::string path, MediaKind kind) {
  path_ = std::move(path);
  // Files open one at a time, so a show with many large pictures never decodes them all at once.
  auto task = std::make_shared<std::packaged_task<MediaInfo()>>(
      [path = path_, kind] { return probeMedia(path, kind); });
  pendingInfo_ = task->get_future();
  getContext().backgroundTasks.post([task] { (*task)(); });
}

std::optional<MediaInfo> FileSource::takeOpenedFile() {
  if (!pendingInfo_.valid()) {
    return std::nullopt;
  }
  if (!isSimulatedTime() &&
      pendingInfo_.wait_for(std::chrono::seconds(0)) != std::future_status::ready) {
    return std::nullopt;
  }
  try {
    auto info = pendingInfo_.get();
    emitReady(info);
    return info;
  } catch (const std::exception& error) {
    emitFailure(getErrorCode(error, "damagedFile"));
    return std::nullopt;
  }
}

}  // namespace takedeck
