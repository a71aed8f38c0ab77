#pragma once

#include "protocol/Json.h"

namespace takedeck::test {

/** The app's values: lost after 500 ms, black after 2 s. */
inline Json createSignalLoss() {
  return {{"lostAfterMs", 500}, {"holdMs", 2000}};
}

inline Json createPageSource(const std::string& id) {
  return {{"id", id}, {"kind", "pushed"}, {"signalLoss", nullptr}, {"audio", nullptr}};
}

inline Json createCameraSource(const std::string& id) {
  return {{"id", id}, {"kind", "pushed"}, {"signalLoss", createSignalLoss()}, {"audio", nullptr}};
}

inline Json createCaptureSource(const std::string& id, const std::string& deviceId,
                                const std::vector<int>& channels) {
  return {{"id", id}, {"kind", "capture"}, {"deviceId", deviceId}, {"channels", channels}};
}

}  // namespace takedeck::test
