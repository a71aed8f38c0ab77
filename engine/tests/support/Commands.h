#pragma once

#include <string>
#include <vector>

#include "protocol/Json.h"

namespace takedeck::test {

Json createColorSource(const std::string& id, const std::string& color);
Json createImageSource(const std::string& id, const std::string& path);
Json createMediaSource(const std::string& id, const std::string& path);

/** Fits the source into a box whose position and size are fractions of a 16:9 frame. */
Json createDrawItem(const std::string& sourceId, double x = 0, double y = 0, double width = 1,
                    double height = 1);
/** One full-frame composition per source; the first is on Program and the last on Preview. */
Json createScene(const std::vector<std::string>& sourceIds);
/** A manual transition with the id "transition". */
Json createTransition(const std::string& type, const std::string& fromId, const std::string& toId,
                      double position);

Json createSceneCommand(const Json& scene);
Json createMediaCommand(const std::string& sourceId, const std::string& action);
/** Routes `inputId` to the master at unity gain on channel 1. */
Json createUnityMixCommand(const std::string& inputId);
Json createOutputCommand(const std::string& runId, const Json& destination);
Json createRecordCommand(const std::string& runId, const std::string& path);

}  // namespace takedeck::test
