#include "encode/H264Encoder.h"

#include "encode/PacketSink.h"

namespace takedeck {

namespace {

constexpr int kKeyframeIntervalSeconds = 2;

FfmpegOptions getEncoderOptions(const std::string& encoderName) {
  if (encoderName == "h264_videotoolbox") {
    return {{"realtime", "1"}, {"profile", "high"}};
  }
  if (encoderName == "h264_mediacodec") {
    return {{"bitrate_mode", "cbr"}};
  }
  return {{"preset", "superfast"},
          {"tune", "zerolatency"},
          {"nal-hrd", "cbr"},
          {"forced-idr", "1"},
          {"sc_threshold", "0"}};
}

}  // namespace

H264Encoder::H264Encoder(const std::string& encoderName, VideoFormat format, int bitrateKbps)
    : session_(encoderName) {
  AVCodecContext& context = session_.getContext();
  context.width = format.size.width;
  context.height = format.size.height;
  context.sample_aspect_ratio = {1, 1};
  context.pix_fmt = AV_PIX_FMT_NV12;
  context.colorspace = AVCOL_SPC_BT709;
  context.color_primaries = AVCOL_PRI_BT709;
  context.color_trc = AVCOL_TRC_BT709;
  context.color_range = AVCOL_RANGE_MPEG;
  context.time_base = kPacketTimeBase;
  context.framerate = {format.frameRate, 1};
  context.gop_size = format.frameRate * kKeyframeIntervalSeconds;
  context.max_b_frames = 0;
  context.bit_rate = context.rc_max_rate = context.rc_buffer_size = bitrateKbps * 1000;
  context.thread_count = 0;
  context.flags |= AV_CODEC_FLAG_GLOBAL_HEADER;
  session_.open(getEncoderOptions(encoderName));
}

std::vector<FfmpegPtr<AVPacket>> H264Encoder::encodePicture(const AVFrame& picture,
                                                            int64_t sampleIndex) {
  const auto frame =
      picture.format == AV_PIX_FMT_NV12
          ? FfmpegPtr<AVFrame>(av_frame_clone(&picture))
          : scaler_.convert(picture, AV_PIX_FMT_NV12, {picture.width, picture.height});
  frame->pts = sampleIndex;
  frame->pict_type = AV_PICTURE_TYPE_NONE;
  // `gop_size` counts pictures, so alone it would stretch the interval when pictures are skipped.
  if (sampleIndex >= nextKeyframeSampleIndex_) {
    frame->pict_type = AV_PICTURE_TYPE_I;
    nextKeyframeSampleIndex_ = sampleIndex + kKeyframeIntervalSeconds * kSampleRate;
  }
  return session_.encodeFrame(frame.get());
}

}  // namespace takedeck
