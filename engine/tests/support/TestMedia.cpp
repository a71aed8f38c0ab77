#include "support/TestMedia.h"

#include <array>
#include <cstdio>
#include <filesystem>
#include <fstream>
#include <sstream>
#include <stdexcept>

namespace takedeck::test {

std::string runProgram(const std::string& commandLine) {
  FILE* pipe = popen(commandLine.c_str(), "r");
  std::string output;
  std::array<char, 4096> buffer{};
  while (const size_t byteCount = std::fread(buffer.data(), 1, buffer.size(), pipe)) {
    output.append(buffer.data(), byteCount);
  }
  if (pclose(pipe) != 0) {
    throw std::runtime_error("The command failed: " + commandLine);
  }
  return output;
}

TestMedia::TestMedia()
    : directory_(std::filesystem::temp_directory_path() / "takedeck-test-XXXXXX") {
  if (mkdtemp(directory_.data()) == nullptr) {
    throw std::runtime_error("Cannot create " + directory_);
  }
}

TestMedia::~TestMedia() {
  std::filesystem::remove_all(directory_);
}

std::string TestMedia::generateFile(const std::string& fileName,
                                    const std::string& arguments) const {
  runProgram("ffmpeg -nostdin -loglevel error " + arguments + " '" + getPath(fileName) + "'");
  return getPath(fileName);
}

std::string TestMedia::writeFile(const std::string& fileName, const std::string& content) const {
  std::ofstream(getPath(fileName), std::ios::binary) << content;
  return getPath(fileName);
}

std::string TestMedia::readFile(const std::string& path) {
  std::ostringstream content;
  content << std::ifstream(path, std::ios::binary).rdbuf();
  return content.str();
}

}  // namespace takedeck::test
