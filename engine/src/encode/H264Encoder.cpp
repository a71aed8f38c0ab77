#include "encode/H264Encoder.h"

#include "core/EngineError.h"
#include "encode/PacketSink.h"

namespace takedeck {

namespace {

void configureContext(AVCodecContext& context, VideoFormat format, int bitrateKbps,
                      int keyframeIntervalFrameCount) {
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
  context.gop_size = keyframeIntervalFrameCount;
  context.max_b_frames = 0;
  context.bit_rate = context.rc_max_rate = context.rc_buffer_size = bitrateKbps * 1000;
  context.thread_count = 0;
  context.flags |= AV_CODEC_FLAG_GLOBAL_HEADER;
}

CodecSession openH264Session(const std::string& encoderName, VideoFormat format, int bitrateKbps,
                             int keyframeIntervalFrameCount) {
  const auto openSession = [&](std::initializer_list<std::pair<const char*, std::string>> options) {
    CodecSession session(encoderName);
    configureContext(session.getContext(), format, bitrateKbps, keyframeIntervalFrameCount);
    session.open(options);
    return session;
  };
  if (encoderName == "h264_videotoolbox") {
    return openSession({{"realtime", "1"}, {"profile", "high"}});
  }
  if (encoderName == "h264_mediacodec") {
    try {
      return openSession({{"bitrate_mode", "cbr"}});
    } catch (const EngineError&) {
      // An encoder need not support a constant bitrate, and may refuse to be configured with it.
      return openSession({{"bitrate_mode", "vbr"}});
    }
  }
  return openSession({{"preset", "superfast"},
                      {"tune", "zerolatency"},
                      {"nal-hrd", "cbr"},
                      {"forced-idr", "1"},
                      {"sc_threshold", "0"}});
}

}  // namespace

H264Encoder::H264Encoder(const std::string& encoderName, VideoFormat format, int bitrateKbps,
                         int keyframeIntervalFrameCount)
    : session_(openH264Session(encoderName, format, bitrateKbps, keyframeIntervalFrameCount)),
      keyframeIntervalSampleCount_(keyframeIntervalFrameCount * kSampleRate / format.frameRate) {}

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
    nextKeyframeSampleIndex_ = sampleIndex + keyframeIntervalSampleCount_;
  }
  return session_.encodeFrame(frame.get());
}

}  // namespace takedeck
