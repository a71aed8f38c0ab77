#include <glm/ext/matrix_transform.hpp>
#include <glm/gtc/type_ptr.hpp>

#include "SceneFixture.h"

namespace takedeck::test {

namespace {

constexpr Rgb kPurple{128, 0, 128};

/** A centred half-size box, turned 45 degrees about `axis` and seen from one frame width away. */
Json createRotatedItem(const std::string& sourceId, glm::vec3 axis) {
  glm::mat4 perspective(1.0F);
  perspective[2][3] = -1;
  glm::mat4 transform = glm::translate(glm::mat4(1.0F), {0.5F, 0.5F, 0}) * perspective;
  transform = glm::rotate(transform, glm::radians(45.0F), axis);
  transform = glm::translate(glm::scale(transform, {0.5F, 0.5F, 1}), {-0.5F, -0.5F, 0});
  auto item = createDrawItem(sourceId);
  item["transform"] = std::vector(glm::value_ptr(transform), glm::value_ptr(transform) + 16);
  return item;
}

}  // namespace

class LayerTest : public SceneFixture {
 protected:
  /** Opens "stripes", whose quarters are green, white, blue and green from the left. */
  void addStripes() {
    addImage("stripes",
             "color=lime:320x180,format=rgb24,drawbox=x=80:w=80:c=white:t=fill,"
             "drawbox=x=160:w=80:c=blue:t=fill");
  }

  void showOverRed(const Json& item) {
    scene["compositions"]["red"].push_back(item);
    runScene();
  }
};

TEST_F(LayerTest, PlacesFourSourcesInAQuad) {
  addSource(createColorSource("green", "#00FF00"));
  addSource(createColorSource("white", "#FFFFFF"));
  scene["compositions"]["red"] = {
      createDrawItem("red", 0, 0, 0.5, 0.5), createDrawItem("blue", 0.5, 0, 0.5, 0.5),
      createDrawItem("green", 0, 0.5, 0.5, 0.5), createDrawItem("white", 0.5, 0.5, 0.5, 0.5)};
  runScene();
  EXPECT_THAT(engine.readProgramColor(0.499, 0.499), isNearColor(kRed));
  EXPECT_THAT(engine.readProgramColor(0.501, 0.499), isNearColor(kBlue));
  EXPECT_THAT(engine.readProgramColor(0.499, 0.501), isNearColor(kGreen));
  EXPECT_THAT(engine.readProgramColor(0.501, 0.501), isNearColor(kWhite));
}

TEST_F(LayerTest, CropsBeforeFitting) {
  addStripes();
  auto item = createDrawItem("stripes");
  item["crop"].update({{"left", 0.25}, {"right", 0.5}});
  showOverRed(item);
  EXPECT_THAT(engine.readProgramColor(0.36, 0.5), isNearColor(kRed));
  EXPECT_THAT(engine.readProgramColor(0.39, 0.5), isNearColor(kWhite));
  EXPECT_THAT(engine.readProgramColor(0.61, 0.5), isNearColor(kWhite));
  EXPECT_THAT(engine.readProgramColor(0.64, 0.5), isNearColor(kRed));
}

TEST_F(LayerTest, CoversItsBoxWithTheCenterOfTheSource) {
  addStripes();
  auto item = createDrawItem("stripes", 0, 0, 0.5, 1);
  item["fit"] = "cover";
  showOverRed(item);
  EXPECT_THAT(engine.readProgramColor(0.02, 0.01), isNearColor(kWhite));
  EXPECT_THAT(engine.readProgramColor(0.48, 0.99), isNearColor(kBlue));
  EXPECT_THAT(engine.readProgramColor(0.52, 0.5), isNearColor(kRed));
}

TEST_F(LayerTest, BlendsByOpacity) {
  auto item = createDrawItem("blue");
  item["opacity"] = 0.25;
  showOverRed(item);
  EXPECT_THAT(engine.readProgramColor(), isNearColor({191, 0, 64}));
}

TEST_F(LayerTest, DrawsTheNearEdgeOfARotatedLayerTaller) {
  showOverRed(createRotatedItem("blue", {0, 1, 0}));
  // The near edge is at x 0.285 and 0.61 high; the far edge is at x 0.65 and 0.42 high.
  EXPECT_THAT(engine.readProgramColor(0.31, 0.23), isNearColor(kBlue));
  EXPECT_THAT(engine.readProgramColor(0.63, 0.26), isNearColor(kRed));
  EXPECT_THAT(engine.readProgramColor(0.63, 0.32), isNearColor(kBlue));
}

TEST_F(LayerTest, DrawsTheNearEdgeOfATiltedLayerWider) {
  showOverRed(createRotatedItem("blue", {1, 0, 0}));
  EXPECT_THAT(engine.readProgramColor(0.23, 0.69), isNearColor(kBlue));
  EXPECT_THAT(engine.readProgramColor(0.26, 0.37), isNearColor(kRed));
}

TEST_F(LayerTest, MapsARotatedPictureWithPerspective) {
  addStripes();
  showOverRed(createRotatedItem("stripes", {0, 1, 0}));
  // The picture's centre stays on the axis. Linear mapping would move it to x 0.468.
  EXPECT_THAT(engine.readProgramColor(0.485, 0.5), isNearColor(kWhite));
  EXPECT_THAT(engine.readProgramColor(0.515, 0.5), isNearColor(kBlue));
}

TEST_F(LayerTest, AntialiasesTheEdgeOfARotatedLayer) {
  addSource(createColorSource("white", "#FFFFFF"));
  scene["compositions"]["red"] = Json::array({createRotatedItem("white", {0, 1, 0})});
  runScene();
  // The covered height must shrink smoothly from column to column, without whole-pixel steps.
  const auto picture = engine.renderFeed();
  const auto getCoveredHeight = [&](int column) {
    double height = 0;
    for (int row = 0; row < picture->height; ++row) {
      height += (picture->data[0][row * picture->linesize[0] + column] - 16) / 219.0;
    }
    return height;
  };
  for (int column = 100; column < 200; ++column) {
    ASSERT_NEAR(getCoveredHeight(column) - getCoveredHeight(column + 1), 0.28, 0.15) << column;
  }
}

/** The key is half-transparent blue on the left and transparent on the right. */
class DownstreamKeyTest : public SceneFixture {
 protected:
  DownstreamKeyTest() {
    addImage("key", "color=blue@0.5:160x180,format=rgba,pad=320:180:color=black@0");
    scene["downstreamKey"] = createDrawItem("key");
  }

  Rgb readKeyedColor(const std::string& feedId) {
    return readColor(*engine.renderFeed(feedId), 0.25, 0.5);
  }
};

TEST_F(DownstreamKeyTest, BlendsOverProgramByAlpha) {
  runScene();
  EXPECT_THAT(readKeyedColor("program"), isNearColor(kPurple));
  EXPECT_THAT(engine.readProgramColor(0.75, 0.5), isNearColor(kRed));
}

TEST_F(DownstreamKeyTest, DrawsEveryRowOfALowerThird) {
  addImage("lowerThird", "color=blue:320x30,format=rgba,pad=320:180:0:120:black@0");
  scene["downstreamKey"] = createDrawItem("lowerThird");
  runScene();
  for (int row = 0; row < 180; ++row) {
    ASSERT_THAT(engine.readProgramColor(0.5, (row + 0.5) / 180),
                isNearColor(row >= 120 && row < 150 ? kBlue : kRed))
        << row;
  }
}

TEST_F(DownstreamKeyTest, IsAbsentFromTheCleanFeed) {
  runScene();
  EXPECT_THAT(readKeyedColor("cleanProgram"), isNearColor(kRed));
}

TEST_F(DownstreamKeyTest, StaysAboveATransition) {
  scene["transition"] = createTransition("wipe", "blue", "red", 0.5);
  runScene();
  EXPECT_THAT(readKeyedColor("program"), isNearColor(kPurple));
}

TEST_F(DownstreamKeyTest, FadesToBlackWithThePicture) {
  scene["fadeToBlack"]["isActive"] = true;
  runScene(15);
  EXPECT_THAT(readKeyedColor("program"), isNearColor({64, 0, 64}));
  engine.advanceFrames(15);
  EXPECT_THAT(readKeyedColor("program"), isNearColor(kBlack, 0));
}

using FadeToBlackTest = SceneFixture;

TEST_F(FadeToBlackTest, DarkensTheCleanFeedButNotPreview) {
  scene["fadeToBlack"]["isActive"] = true;
  runScene(31);
  EXPECT_THAT(readColor(*engine.renderFeed("cleanProgram"), 0.5, 0.5), isNearColor(kBlack));
  EXPECT_THAT(readColor(*engine.renderFeed("preview"), 0.5, 0.5), isNearColor(kBlue));
}

TEST_F(FadeToBlackTest, ReversesFromWhereItIs) {
  scene["fadeToBlack"]["isActive"] = true;
  runScene(20);
  scene["fadeToBlack"]["isActive"] = false;
  runScene(5);
  EXPECT_THAT(engine.readProgramColor(), isNearColor({128, 0, 0}));
}

}  // namespace takedeck::test
