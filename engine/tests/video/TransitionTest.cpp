#include "SceneFixture.h"

namespace takedeck::test {

class TransitionPositionTest : public SceneFixture, public testing::WithParamInterface<double> {
 protected:
  void showTransition(const std::string& type) {
    scene["transition"] = createTransition(type, "red", "blue", 0);
    runScene();
    moveTransition(GetParam());
  }

  /** Expects blue where `distance`, a fraction of the edge's travel, is behind the edge. */
  void expectRevealed(double x, double y, double distance) {
    const bool isOnEdge =
        GetParam() > 0 && GetParam() < 1 && std::abs(distance - GetParam()) < 0.025;
    if (!isOnEdge) {
      EXPECT_THAT(engine.readProgramColor(x, y), isNearColor(distance < GetParam() ? kBlue : kRed))
          << "at " << x << ", " << y;
    }
  }
};

TEST_P(TransitionPositionTest, CutSwitchesAtTheEnd) {
  showTransition("cut");
  EXPECT_THAT(engine.readProgramColor(), isNearColor(GetParam() < 1 ? kRed : kBlue));
}

TEST_P(TransitionPositionTest, MixBlendsLinearly) {
  showTransition("mix");
  const int blue = static_cast<int>(255 * GetParam());
  EXPECT_THAT(engine.readProgramColor(), isNearColor({255 - blue, 0, blue}));
}

TEST_P(TransitionPositionTest, WipeRevealsFromTheLeft) {
  showTransition("wipe");
  for (int column = 0; column < 320; ++column) {
    const double x = (column + 0.5) / 320;
    expectRevealed(x, 0, x);
    expectRevealed(x, 0.999, x);
  }
}

TEST_P(TransitionPositionTest, CircleIsRoundAndGrowsFromTheCenter) {
  showTransition("circle");
  for (int row = 0; row < 180; row += 5) {
    for (int column = 0; column < 320; column += 5) {
      expectRevealed((column + 0.5) / 320, (row + 0.5) / 180,
                     std::hypot(column - 159.5, row - 89.5) / std::hypot(160, 90));
    }
  }
}

INSTANTIATE_TEST_SUITE_P(Positions, TransitionPositionTest, testing::Values(0, 0.25, 0.5, 1));

using WipeTest = SceneFixture;

TEST_F(WipeTest, HasASoftEdge) {
  scene["transition"] = createTransition("wipe", "red", "blue", 0.5);
  runScene();
  const Rgb color = readColor(*captureMonitor("program"), 0.5, 0.5);
  EXPECT_GT(std::min(color.red, color.blue), 40);
}

TEST_F(WipeTest, RevealsALayoutWithItsBlackBackground) {
  scene["compositions"]["blue"] = Json::array({createDrawItem("blue", 0, 0, 0.5, 0.5)});
  scene["transition"] = createTransition("wipe", "red", "blue", 0.25);
  runScene();
  EXPECT_THAT(engine.readProgramColor(0.1, 0.25), isNearColor(kBlue));
  EXPECT_THAT(engine.readProgramColor(0.1, 0.75), isNearColor(kBlack));
  EXPECT_THAT(engine.readProgramColor(0.4, 0.25), isNearColor(kRed));
}

TEST_F(WipeTest, RevealsBlack) {
  scene["transition"] = createTransition("wipe", "red", "absent", 0.5);
  runScene();
  EXPECT_THAT(engine.readProgramColor(0.25, 0.5), isNearColor(kBlack));
  EXPECT_THAT(engine.readProgramColor(0.75, 0.5), isNearColor(kRed));
}

}  // namespace takedeck::test
