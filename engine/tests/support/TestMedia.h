#pragma once

#include <string>

namespace takedeck::test {

/** Runs a shell command and returns its standard output. Throws if it fails. */
std::string runProgram(const std::string& commandLine);

/** A temporary directory for files that the ffmpeg program generates. Owned by the test. */
class TestMedia {
 public:
  TestMedia();
  TestMedia(const TestMedia&) = delete;
  TestMedia& operator=(const TestMedia&) = delete;
  ~TestMedia();

  std::string getPath(const std::string& fileName) const { return directory_ + "/" + fileName; }

  /** Runs `ffmpeg <arguments> <file>` and returns the file's path. */
  std::string generateFile(const std::string& fileName, const std::string& arguments) const;
  std::string writeFile(const std::string& fileName, const std::string& content) const;
  static std::string readFile(const std::string& path);

 private:
  std::string directory_;
};

}  // namespace takedeck::test
