#pragma once

#include <functional>
#include <mutex>
#include <string>

#include "protocol/Json.h"

namespace takedeck {

using EventListener = std::function<void(const std::string& eventJson)>;

/** Serializes events. Any thread may emit; the listener is called by one at a time. */
class EventSink {
 public:
  explicit EventSink(EventListener listener) : listener_(std::move(listener)) {}

  void emit(const char* type, Json fields);
  void emitError(const std::string& message);

 private:
  std::mutex mutex_;
  EventListener listener_;
};

}  // namespace takedeck
