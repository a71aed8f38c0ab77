#include "AtomicFile.h"

#include <unistd.h>

#include <cerrno>
#include <cstdio>
#include <memory>
#include <system_error>

namespace takedeck {

void writeFileAtomically(const std::string& path, std::string_view content) {
  const std::string temporaryPath = path + ".tmp";
  const std::unique_ptr<FILE, int (*)(FILE*)> file(std::fopen(temporaryPath.c_str(), "wb"),
                                                   &std::fclose);
  const bool isReplaced =
      file && std::fwrite(content.data(), 1, content.size(), file.get()) == content.size() &&
      std::fflush(file.get()) == 0 && fsync(fileno(file.get())) == 0 &&
      std::rename(temporaryPath.c_str(), path.c_str()) == 0;
  if (!isReplaced) {
    const int errorNumber = errno;
    unlink(temporaryPath.c_str());
    throw std::system_error(errorNumber, std::generic_category(), "Cannot replace " + path);
  }
}

}  // namespace takedeck
