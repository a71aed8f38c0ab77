#include <gtest/gtest.h>

#include <filesystem>
#include <system_error>

#include "../../react-native/AtomicFile.h"
#include "support/TestMedia.h"

namespace takedeck::test {

class AtomicFileTest : public testing::Test {
 protected:
  AtomicFileTest() { media.writeFile("show.json", "the earlier content"); }

  TestMedia media;
  std::string path = media.getPath("show.json");
};

TEST_F(AtomicFileTest, ReplacesALongerFile) {
  writeFileAtomically(path, "new");
  EXPECT_EQ(TestMedia::readFile(path), "new");
}

TEST_F(AtomicFileTest, KeepsTheEarlierContentIfTheWriteFails) {
  std::filesystem::create_directory(path + ".tmp");
  EXPECT_THROW(writeFileAtomically(path, "new"), std::system_error);
  EXPECT_EQ(TestMedia::readFile(path), "the earlier content");
}

}  // namespace takedeck::test
