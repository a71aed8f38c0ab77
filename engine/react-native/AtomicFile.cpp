#include "AtomicFile.h"

#include <fcntl.h>
#include <unistd.h>

#include <cerrno>
#include <cstdio>
#include <memory>
#include <system_error>

namespace takedeck {

namespace {

bool syncFile(int fileDescriptor) {
#ifdef __APPLE__
  // After fsync, the drive may still write the rename before the content.
  return fcntl(fileDescriptor, F_FULLFSYNC) == 0;
#else
  return fsync(fileDescriptor) == 0;
#endif
}

}  // namespace

void writeFileAtomically(const std::string& path, std::string_view content) {
  const std::string temporaryPath = path + ".tmp";
  const std::unique_ptr<FILE, int (*)(FILE*)> file(std::fopen(temporaryPath.c_str(), "wb"),
                                                   &std::fclose);
  const bool isReplaced =
      file && std::fwrite(content.data(), 1, content.size(), file.get()) == content.size() &&
      std::fflush(file.get()) == 0 && syncFile(fileno(file.get())) &&
      std::rename(temporaryPath.c_str(), path.c_str()) == 0;
  if (!isReplaced) {
    const int errorNumber = errno;
    unlink(temporaryPath.c_str());
    throw std::system_error(errorNumber, std::generic_category(), "Cannot replace " + path);
  }
}

}  // namespace takedeck
