#include "support/EngineHarness.h"

namespace takedeck::test {

// The app's protocol-fixture.test.ts checks that it builds exactly these commands.
TEST(FixtureTest, DrawsTheHalfMixThatTheAppBuilds) {
  EngineHarness engine;
  for (const auto& command :
       Json::parse(TestMedia::readFile(FIXTURE_DIRECTORY "/half-mix-commands.json"))) {
    engine.sendCommand(command);
  }
  engine.advanceFrames();
  EXPECT_THAT(engine.readProgramColor(), isNearColor({128, 0, 128}));
}

}  // namespace takedeck::test
