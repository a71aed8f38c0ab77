#include <gmock/gmock.h>

#include "source/live/InterfaceAddresses.h"

namespace takedeck {

namespace {

TEST(InterfaceAddressesTest, ListsTheLoopbackInterfaceWithItsIpv4Address) {
  EXPECT_THAT(listInterfaceAddresses(),
              testing::Contains(testing::Pair(testing::StartsWith("lo"), "127.0.0.1")));
}

}  // namespace

}  // namespace takedeck
