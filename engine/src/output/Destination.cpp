#include "output/Destination.h"

#include "output/FileDestination.h"
#include "output/RtmpDestination.h"

namespace takedeck {

std::unique_ptr<Destination> parseDestination(const Json& json, const EngineOptions& options) {
  const auto kind = readString(json, "kind");
  if (kind == "file") {
    return std::make_unique<FileDestination>(readString(json, "path"));
  }
  if (kind == "rtmp") {
    return std::make_unique<RtmpDestination>(readString(json, "url"), readString(json, "streamKey"),
                                             options.caFilePath);
  }
  throw std::invalid_argument("kind has the unknown value " + kind);
}

}  // namespace takedeck
