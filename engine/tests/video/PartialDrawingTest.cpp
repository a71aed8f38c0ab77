#include "SceneFixture.h"

namespace takedeck::test {

namespace {

/** Returns the largest difference between the samples of two NV12 pictures of one size. */
int getMaxDifference(const AVFrame& first, const AVFrame& second) {
  int maxDifference = 0;
  for (int plane = 0; plane < 2; ++plane) {
    for (int row = 0; row < first.height >> plane; ++row) {
      for (int column = 0; column < first.width; ++column) {
        const int difference = first.data[plane][row * first.linesize[plane] + column] -
                               second.data[plane][row * second.linesize[plane] + column];
        maxDifference = std::max(maxDifference, std::abs(difference));
      }
    }
  }
  return maxDifference;
}

}  // namespace

/** Program is a clip that has the output's format, so only the rows under overlays are drawn. */
class PartialDrawingTest : public SceneFixture {
 protected:
  PartialDrawingTest() {
    addSource(createMediaSource(
        "clip",
        media.generateFile("clip.mp4", "-f lavfi -i testsrc2=320x180:d=0.2 -colorspace bt709")));
    addImage("title", "color=lime@0.8:150x31,format=rgba,pad=320:180:41:121:black@0");
    scene["programId"] = "clip";
  }

  /** Compares Program with the same plan drawn whole, with transparent pixels included. */
  int getDifferenceFromFullDrawing() {
    runScene();
    const auto program = engine.renderFeed();
    Compositor compositor;
    GlPicture target(AV_PIX_FMT_NV12, {320, 180});
    auto snapshot = engine.getPipeline().getSnapshot();
    snapshot.frames["title"] = addFaintCorners(*snapshot.frames["title"]);
    compositor.drawPlan(planFeed(snapshot, "program"), target.getTargetPlanes());
    return getMaxDifference(*program, *target.download());
  }

 private:
  /** An alpha of 1 in two opposite corners makes the whole picture count as visible. */
  static VideoFramePtr addFaintCorners(const VideoFrame& frame) {
    const AVFrame& source = *frame.picture;
    auto picture = allocatePicture(AV_PIX_FMT_RGBA, {source.width, source.height});
    av_frame_copy(picture.get(), &source);
    picture->data[0][3] = 1;
    picture->data[0][(source.height - 1) * picture->linesize[0] + source.width * 4 - 1] = 1;
    return std::make_shared<VideoFrame>(VideoFrame{
        .picture = std::move(picture), .aspectRatio = frame.aspectRatio, .hasAlpha = true});
  }
};

TEST_F(PartialDrawingTest, MatchesAFullDrawingUnderADownstreamKey) {
  scene["downstreamKey"] = createDrawItem("title");
  EXPECT_LE(getDifferenceFromFullDrawing(), 1);
}

TEST_F(PartialDrawingTest, MatchesAFullDrawingUnderACroppedAndEnlargedTitle) {
  auto item = createDrawItem("title", 0.1, -0.2, 0.9, 1.1);
  item["crop"].update({{"left", 0.2}, {"top", 0.5}, {"right", 0.3}});
  scene["compositions"]["clip"].push_back(item);
  EXPECT_LE(getDifferenceFromFullDrawing(), 2);
}

TEST_F(PartialDrawingTest, MatchesAFullDrawingUnderATitleThatIsReadFromMipmaps) {
  scene["compositions"]["clip"].push_back(createDrawItem("title", 0.3, 0.3, 0.13, 0.13));
  EXPECT_LE(getDifferenceFromFullDrawing(), 2);
}

TEST_F(PartialDrawingTest, MatchesAFullDrawingUnderARotatedInset) {
  auto item = createDrawItem("blue", 0.4, 0.3, 0.3, 0.3);
  item["transform"][1] = 0.1;
  item["transform"][4] = -0.05;
  scene["compositions"]["clip"].push_back(item);
  EXPECT_EQ(getDifferenceFromFullDrawing(), 0);
}

TEST_F(PartialDrawingTest, UploadsTheOtherRowsWhenTheSameFrameIsScaledLater) {
  scene["downstreamKey"] = createDrawItem("title");
  runScene();
  engine.renderFeed();
  scene["compositions"]["clip"] = Json::array({createDrawItem("clip", 0, 0, 0.5, 0.5)});
  EXPECT_LE(getDifferenceFromFullDrawing(), 1);
}

TEST_F(PartialDrawingTest, LeavesNothingOfATitlesPreviousPicture) {
  scene["downstreamKey"] = createDrawItem("title");
  runScene();
  engine.renderFeed();
  sources.back()["path"] = media.generateFile(
      "moved.png",
      "-f lavfi -i color=red:150x20,format=rgba,pad=320:180:41:101:black@0 -frames:v 1");
  engine.sendCommand({{"type", "setSources"}, {"sources", sources}});
  EXPECT_LE(getDifferenceFromFullDrawing(), 1);
}

TEST_F(PartialDrawingTest, PassesTheSourceThroughUnderATransparentOverlay) {
  addImage("empty", "color=black@0:320x180,format=rgba");
  scene["downstreamKey"] = createDrawItem("empty");
  runScene();
  EXPECT_EQ(engine.renderFeed().get(),
            engine.getPipeline().getSnapshot().frames.at("clip")->picture.get());
}

}  // namespace takedeck::test
