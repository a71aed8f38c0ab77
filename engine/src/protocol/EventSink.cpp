#include "protocol/EventSink.h"

namespace takedeck {

void EventSink::emit(const char* type, Json fields) {
  fields["type"] = type;
  const auto eventJson = fields.dump(-1, ' ', false, Json::error_handler_t::replace);
  const std::lock_guard lock(mutex_);
  listener_(eventJson);
}

void EventSink::emitError(const std::string& message) {
  emit("error", {{"message", message}});
}

}  // namespace takedeck
