#pragma once

#include <future>
#include <optional>

#include "source/MediaProbe.h"
#include "source/Source.h"

namespace takedeck {

/** A source whose file is opened in the background. Owned by the render thread. */
class FileSource : public Source {
 public:
  const std::string& getPath() const { return path_; }

 protected:
  FileSource(EngineContext& context, const Json& descriptor, MediaKind kind);

  /** Starts opening `path`. A file that is still opening is abandoned and reports nothing. */
  void openFile(std::string path, MediaKind kind);

  /** Returns the file's description once, when it has opened. Reports success or failure. */
  std::optional<MediaInfo> takeOpenedFile();

 private:
  std::string path_;
  std::future<MediaInfo> pendingInfo_;
};

}  // namespace takedeck
