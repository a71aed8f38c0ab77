#include "support/EngineHarness.h"

namespace takedeck::test {

using testing::HasSubstr;
using testing::Not;

class InvalidCommandTest : public testing::TestWithParam<std::string> {};

TEST_P(InvalidCommandTest, YieldsAnErrorEvent) {
  EngineHarness engine;
  engine.getContext().commands.dispatch(GetParam());
  engine.advanceFrames();
  EXPECT_EQ(engine.getEvents("error").size(), 1);
}

INSTANTIATE_TEST_SUITE_P(
    Commands, InvalidCommandTest,
    testing::Values("", "{", "[]", R"({"type":3})", R"({"type":"unknown"})",
                    R"({"type":"setScene"})", R"({"type":"setSources","sources":{}})",
                    R"({"type":"setSources","sources":[{"id":"a","kind":"unknown"}]})",
                    R"({"type":"setFormat","format":{"width":1e30,"height":720,"frameRate":30}})",
                    R"({"type":"setFormat","format":{"width":1280,"height":720,"frameRate":29}})",
                    R"({"type":"controlMedia","sourceId":"absent","action":"play"})"));

TEST(CommandTest, KeepsTheSceneAfterAnInvalidOne) {
  EngineHarness engine;
  engine.showSources({createColorSource("red", "#FF0000")});
  auto scene = createScene({"other"});
  scene["compositions"]["other"][0]["opacity"] = 2;
  engine.sendCommand(createSceneCommand(scene));
  engine.advanceFrames();
  EXPECT_THAT(engine.readProgramColor(), isNearColor(kRed));
}

TEST(CommandTest, DoesNotQuoteMalformedJson) {
  EngineHarness engine;
  engine.getContext().commands.dispatch(R"({"type":"startOutput","streamKey":"secret-key)");
  EXPECT_THAT(engine.getEvents("error").at(0).dump(), Not(HasSubstr("secret-key")));
}

}  // namespace takedeck::test
