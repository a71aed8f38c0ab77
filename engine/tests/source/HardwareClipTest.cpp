#include <gmock/gmock.h>

#include "source/ClipVideoReader.h"
#include "support/NumberedClip.h"
#include "support/TestMedia.h"

namespace takedeck::test {

/** FFmpeg's own H.264 decoder replaces the hardware, and fails after a number of pictures. */
class HardwareClipTest : public testing::Test {
 protected:
  static constexpr int kFrameCount = 300;

  std::vector<int> readIndices(int frameCount) {
    std::vector<int> indices(frameCount);
    std::ranges::generate(indices,
                          [this] { return readFrameIndex(*reader.readItem().frame->picture); });
    return indices;
  }

  static std::vector<int> createSequence(int firstIndex, int frameCount) {
    std::vector<int> indices(frameCount);
    std::ranges::generate(indices,
                          [index = firstIndex]() mutable { return index++ % kFrameCount; });
    return indices;
  }

  int stepBackwardFrom(int frameIndex) {
    reader.seek({frameIndex * kMicrosecondsPerSecond / 30 + kTimestampToleranceUs, -1, true});
    return readIndices(1).front();
  }

  std::atomic<int> openCount = 0;
  std::atomic<int> pictureCount = 0;
  std::atomic<int> maxPictureCount = INT_MAX;
  bool isStreamRefused = false;

 private:
  FfmpegPtr<AVCodecContext> openFailingDecoder(const AVStream& stream) {
    ++openCount;
    if (isStreamRefused) {
      return nullptr;
    }
    auto decoder = allocateDecoder(*avcodec_find_decoder(AV_CODEC_ID_H264), stream);
    decoder->opaque = this;
    decoder->get_buffer2 = [](AVCodecContext* context, AVFrame* picture, int flags) {
      auto& test = *static_cast<HardwareClipTest*>(context->opaque);
      return ++test.pictureCount > test.maxPictureCount
                 ? AVERROR_EXTERNAL
                 : avcodec_default_get_buffer2(context, picture, flags);
    };
    avcodec_open2(decoder.get(), nullptr, nullptr);
    return decoder;
  }

  TestMedia media_;
  ClipVideoReader::Signals signals_;

 protected:
  ClipVideoReader reader{
      media_.generateFile("clip.mp4", "-f lavfi -i \"" + getNumberedClipFilter(kFrameCount) +
                                          "\" -g 250 -sc_threshold 0"),
      10'000'000, ClipVideoReader::EndBehavior::Loop, signals_,
      [this](const AVStream& stream) { return openFailingDecoder(stream); }};
};

TEST_F(HardwareClipTest, LoopsOnOneHardwareDecoder) {
  reader.seek({});
  EXPECT_EQ(readIndices(400), createSequence(0, 400));
  EXPECT_GE(pictureCount, 400);
  EXPECT_EQ(openCount, 1);
}

TEST_F(HardwareClipTest, UsesSoftwareForAStreamThatHardwareRefuses) {
  isStreamRefused = true;
  reader.seek({});
  EXPECT_EQ(readIndices(10), createSequence(0, 10));
}

TEST_F(HardwareClipTest, UsesSoftwareWhenHardwareFailsAtTheFirstPicture) {
  maxPictureCount = 0;
  reader.seek({});
  EXPECT_EQ(readIndices(10), createSequence(0, 10));
}

TEST_F(HardwareClipTest, LosesNoFrameWhenHardwareFailsDuringPlayback) {
  maxPictureCount = 340;
  reader.seek({});
  EXPECT_EQ(readIndices(400), createSequence(0, 400));
}

TEST_F(HardwareClipTest, LosesNoStepWhenHardwareFailsDuringAPrefetch) {
  ASSERT_EQ(stepBackwardFrom(240), 239);
  maxPictureCount = 0;
  for (int frameIndex = 239; frameIndex > 0; --frameIndex) {
    ASSERT_EQ(stepBackwardFrom(frameIndex), frameIndex - 1);
  }
}

TEST_F(HardwareClipTest, DecodesOnlyReferenceFramesOnTheWayToASeekTarget) {
  reader.seek({.positionUs = 8'001'000});
  EXPECT_EQ(readIndices(1).front(), 240);
  EXPECT_LT(pictureCount, 230);
}

TEST(HardwareDecoderTest, KeepsTheHdrOfItsPixelFormats) {
  for (const auto pixelFormat : {AV_PIX_FMT_NV12, AV_PIX_FMT_P010}) {
    auto picture = allocatePicture(pixelFormat, {64, 36});
    std::fill_n(picture->buf[0]->data, picture->buf[0]->size, 128);
    picture->color_trc = AVCOL_TRC_ARIB_STD_B67;
    EXPECT_TRUE(isHdr(*FrameConverter().convert(std::move(picture), AVStream{})->picture))
        << av_get_pix_fmt_name(pixelFormat);
  }
}

TEST(HardwareDecoderTest, IsUnavailableOnLinux) {
  const TestMedia media;
  const StreamDecoder decoder(media.generateFile("clip.mp4", "-f lavfi -i testsrc2=64x36:d=0.1"),
                              AVMEDIA_TYPE_VIDEO);
  EXPECT_EQ(openHardwareDecoder(decoder.getStream()), nullptr);
}

}  // namespace takedeck::test
