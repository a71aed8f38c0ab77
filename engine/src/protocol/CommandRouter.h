#pragma once

#include <functional>
#include <map>
#include <string>

#include "protocol/EventSink.h"

namespace takedeck {

/** Passes each command to the subsystem that registered its type. Owned by the render thread. */
class CommandRouter {
 public:
  /** Validates the whole command before it changes any state, and throws if it is invalid. */
  using Handler = std::function<void(const Json& command)>;

  explicit CommandRouter(EventSink& events) : events_(events) {}

  void addHandler(const std::string& type, Handler handler);

  /** An invalid command yields an error event. */
  void dispatch(const std::string& commandJson);

 private:
  EventSink& events_;
  std::map<std::string, Handler> handlers_;
};

}  // namespace takedeck
