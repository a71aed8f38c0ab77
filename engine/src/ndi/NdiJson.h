#pragma once

#include "ndi/NdiRuntime.h"
#include "protocol/Json.h"

namespace takedeck {

inline NdiMode readNdiMode(const Json& object) {
  return readEnum<NdiMode>(object, "mode", {{"full", NdiMode::Full}, {"hx3", NdiMode::Hx3}});
}

inline std::string readNdiName(const Json& object, const char* fieldName) {
  auto name = readString(object, fieldName);
  if (name.empty()) {
    throw std::invalid_argument(std::string(fieldName) + " must not be empty");
  }
  return name;
}

}  // namespace takedeck
