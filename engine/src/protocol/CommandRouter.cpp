#include "protocol/CommandRouter.h"

namespace takedeck {

namespace {

/** Copying and comparing JSON is recursive, so unlimited nesting could overflow the stack. */
constexpr int kMaxNestingDepth = 16;

bool limitDepth(int depth, Json::parse_event_t /*event*/, Json& /*value*/) {
  return depth <= kMaxNestingDepth;
}

}  // namespace

void CommandRouter::addHandler(const std::string& type, Handler handler) {
  handlers_.emplace(type, std::move(handler));
}

void CommandRouter::dispatch(const std::string& commandJson) {
  // The parser's own exceptions quote their input, which may contain a stream key.
  const auto command = Json::parse(commandJson, limitDepth, /*allow_exceptions=*/false);
  if (!command.contains("type") || !command["type"].is_string()) {
    events_.emitError("A command must be a JSON object with a string type");
    return;
  }
  const auto type = readString(command, "type");
  const auto handler = handlers_.find(type);
  if (handler == handlers_.end()) {
    events_.emitError("Unknown command type " + type);
    return;
  }
  try {
    handler->second(command);
  } catch (const std::exception& error) {
    events_.emitError(type + ": " + error.what());
  }
}

}  // namespace takedeck
