#include "output/Destination.h"

#include "output/FileDestination.h"
#include "output/RtmpDestination.h"
#include "output/SrtDestination.h"
#include "protocol/SrtLimits.h"

namespace takedeck {

std::unique_ptr<Destination> parseDestination(const Json& json, int bitrateKbps,
                                              const EngineOptions& options) {
  const auto kind = readString(json, "kind");
  if (kind == "file") {
    return std::make_unique<FileDestination>(readString(json, "path"));
  }
  if (kind == "rtmp") {
    return std::make_unique<RtmpDestination>(
        RtmpSettings{.url = readString(json, "url"),
                     .streamKey = readString(json, "streamKey"),
                     .caFilePath = options.caFilePath,
                     .bitrateKbps = bitrateKbps});
  }
  if (kind == "srt") {
    return std::make_unique<SrtDestination>(
        SrtSettings{.url = readString(json, "url"),
                    .streamId = readString(json, "streamId"),
                    .passphrase = readNullableString(json, "passphrase").value_or(""),
                    .latencyMs = readNumber(json, "latencyMs", kMinSrtLatencyMs, kMaxSrtLatencyMs),
                    .bitrateKbps = bitrateKbps});
  }
  throw std::invalid_argument("kind has the unknown value " + kind);
}

}  // namespace takedeck
