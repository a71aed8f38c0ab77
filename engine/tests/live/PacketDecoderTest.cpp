#include "source/live/PacketDecoder.h"

#include <gtest/gtest.h>

#include "encode/CodecSession.h"

namespace takedeck {

/** Software decoders take MediaCodec's place: one that fits the stream, and one that does not. */
class PacketDecoderTest : public testing::Test {
 protected:
  PacketDecoderTest() {
    AVCodecContext& context = encoder_.getContext();
    context.width = kSize.width;
    context.height = kSize.height;
    context.pix_fmt = AV_PIX_FMT_NV12;
    context.time_base = {1, 30};
    context.gop_size = 20;
    encoder_.open({{"tune", "zerolatency"}});
    std::fill_n(picture_->buf[0]->data, picture_->buf[0]->size, 128);
  }

  PacketDecoder createDecoder(const char* mediaCodecName) {
    return {AV_CODEC_ID_H264, buffer_, avcodec_find_decoder_by_name(mediaCodecName)};
  }

  /** Returns how many of the next `packetCount` packets give a picture. */
  int countDecodedPictures(PacketDecoder& decoder, int packetCount) {
    int pictureCount = 0;
    for (int index = 0; index < packetCount; ++index) {
      picture_->pts = frameIndex_++;
      for (const auto& packet : encoder_.encodeFrame(picture_.get())) {
        pictureCount += decoder.decodePacket(*packet) ? 1 : 0;
      }
    }
    return pictureCount;
  }

  double readFrameRate() {
    LiveBuffer::Period period;
    buffer_.readPeriod({}, period);
    return period.frameRate;
  }

 private:
  static constexpr Size kSize{64, 36};

  LiveBuffer buffer_{std::make_shared<SteadyClock>()};
  CodecSession encoder_{"libx264"};
  FfmpegPtr<AVFrame> picture_ = allocatePicture(AV_PIX_FMT_NV12, kSize);
  int64_t frameIndex_ = 0;
};

TEST_F(PacketDecoderTest, ReadsTheFrameRateThatTheStreamDeclares) {
  auto decoder = createDecoder("none");
  countDecodedPictures(decoder, 1);
  EXPECT_EQ(readFrameRate(), 30);
}

TEST_F(PacketDecoderTest, HandsTheStreamToMediaCodecWithoutLosingAPicture) {
  auto decoder = createDecoder("h264");
  EXPECT_EQ(countDecodedPictures(decoder, 10), 10);
  EXPECT_TRUE(decoder.isUsingMediaCodec());
}

TEST_F(PacketDecoderTest, ReturnsToSoftwareWhenMediaCodecGivesNoPictures) {
  auto decoder = createDecoder("png");
  ASSERT_EQ(countDecodedPictures(decoder, PacketDecoder::kMaxStalledPacketCount), 0);
  EXPECT_GT(countDecodedPictures(decoder, 20), 0);
  EXPECT_FALSE(decoder.isUsingMediaCodec());
}

}  // namespace takedeck
