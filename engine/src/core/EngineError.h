#pragma once

#include <stdexcept>
#include <string>
#include <utility>

namespace takedeck {

/** A failure that the app explains to the operator. `code` is an error code of the protocol. */
class EngineError : public std::runtime_error {
 public:
  EngineError(std::string code, const std::string& message)
      : std::runtime_error(message), code_(std::move(code)) {}

  const std::string& getCode() const { return code_; }

 private:
  std::string code_;
};

/** Returns the code of an EngineError, and `defaultCode` for any other exception. */
inline std::string getErrorCode(const std::exception& error, const std::string& defaultCode) {
  const auto* engineError = dynamic_cast<const EngineError*>(&error);
  return engineError != nullptr ? engineError->getCode() : defaultCode;
}

}  // namespace takedeck
