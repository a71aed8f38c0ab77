#pragma once

#include <initializer_list>
#include <nlohmann/json.hpp>
#include <optional>
#include <stdexcept>
#include <string>
#include <utility>

namespace takedeck {

using Json = nlohmann::json;

/** Readers throw if the field is missing, has another type or is out of range. */
template <typename Number>
Number readNumber(const Json& object, const char* name, Number minimum, Number maximum) {
  const auto value = object.at(name).get<double>();
  if (value < static_cast<double>(minimum) || value > static_cast<double>(maximum)) {
    throw std::out_of_range(std::string(name) + " must be between " + Json(minimum).dump() +
                            " and " + Json(maximum).dump() + ", received " + Json(value).dump());
  }
  return static_cast<Number>(value);
}

inline std::string readString(const Json& object, const char* name) {
  return object.at(name).get<std::string>();
}

inline bool readBoolean(const Json& object, const char* name) {
  return object.at(name).get<bool>();
}

inline std::optional<std::string> readNullableString(const Json& object, const char* name) {
  return object.at(name).is_null() ? std::nullopt : std::optional(readString(object, name));
}

inline const Json::array_t& readArray(const Json& object, const char* name) {
  return object.at(name).get_ref<const Json::array_t&>();
}

template <typename Enum>
Enum readEnum(const Json& object, const char* name,
              std::initializer_list<std::pair<const char*, Enum>> values) {
  const auto text = readString(object, name);
  for (const auto& [candidate, value] : values) {
    if (text == candidate) {
      return value;
    }
  }
  throw std::invalid_argument(std::string(name) + " has the unknown value " + text);
}

}  // namespace takedeck
