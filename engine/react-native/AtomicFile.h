#pragma once

#include <string>
#include <string_view>

namespace takedeck {

/**
 * Replaces the file at `path`, so that a crash or power loss leaves either its old or its new
 * content. It blocks, and calls for one path must not overlap. Throws std::system_error.
 */
void writeFileAtomically(const std::string& path, std::string_view content);

}  // namespace takedeck
