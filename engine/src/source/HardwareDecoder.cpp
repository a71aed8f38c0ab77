#include "source/HardwareDecoder.h"

#include <algorithm>

extern "C" {
#include <libavutil/hwcontext.h>
}

namespace takedeck {

namespace {

/** One thread up to 720p, two for 1080p and four for 4K. Threads cost CPU time and memory. */
constexpr int64_t kPixelCountPerThread = 1 << 20;
constexpr int64_t kMaxDecoderThreadCount = 4;

bool is8Bit420(const AVCodecParameters& parameters) {
  return parameters.format == AV_PIX_FMT_YUV420P || parameters.format == AV_PIX_FMT_YUVJ420P;
}

/** What cameras record. Alpha is left to software, because the hardware decoders discard it. */
bool isCameraFormat(const AVCodecParameters& parameters) {
  return (parameters.codec_id == AV_CODEC_ID_H264 || parameters.codec_id == AV_CODEC_ID_HEVC) &&
         (is8Bit420(parameters) || parameters.format == AV_PIX_FMT_YUV420P10);
}

}  // namespace

const AVCodec* findMediaCodecDecoder(AVCodecID codecId) {
  const std::string name = std::string(avcodec_get_name(codecId)) + "_mediacodec";
  const bool isVideo = avcodec_get_type(codecId) == AVMEDIA_TYPE_VIDEO;
  return isVideo ? avcodec_find_decoder_by_name(name.c_str()) : nullptr;
}

bool attachVideoToolbox(AVCodecContext& context) {
  return context.codec_type == AVMEDIA_TYPE_VIDEO &&
         av_hwdevice_ctx_create(&context.hw_device_ctx, AV_HWDEVICE_TYPE_VIDEOTOOLBOX, nullptr,
                                nullptr, 0) >= 0;
}

FfmpegPtr<AVFrame> downloadPicture(FfmpegPtr<AVFrame> picture) {
  if (picture->hw_frames_ctx == nullptr) {
    return picture;
  }
  FfmpegPtr<AVFrame> copy(av_frame_alloc());
  if (av_hwframe_transfer_data(copy.get(), picture.get(), 0) < 0) {
    return nullptr;
  }
  av_frame_copy_props(copy.get(), picture.get());
  return copy;
}

FfmpegPtr<AVCodecContext> allocateDecoder(const AVCodec& codec, const AVStream& stream) {
  FfmpegPtr<AVCodecContext> context(avcodec_alloc_context3(&codec));
  avcodec_parameters_to_context(context.get(), stream.codecpar);
  context->pkt_timebase = stream.time_base;
  const int64_t pixelCount = static_cast<int64_t>(context->width) * context->height;
  context->thread_count =
      static_cast<int>(std::min(1 + pixelCount / kPixelCountPerThread, kMaxDecoderThreadCount));
  return context;
}

FfmpegPtr<AVCodecContext> openHardwareDecoder(const AVStream& stream) {
  const AVCodecParameters& parameters = *stream.codecpar;
  if (!isCameraFormat(parameters)) {
    return nullptr;
  }
  const AVCodec* mediaCodec = findMediaCodecDecoder(parameters.codec_id);
  auto context = allocateDecoder(
      mediaCodec != nullptr ? *mediaCodec : *avcodec_find_decoder(parameters.codec_id), stream);
  // FFmpeg copies only 8-bit pictures out of MediaCodec.
  const bool isSupported =
      mediaCodec != nullptr ? is8Bit420(parameters) : attachVideoToolbox(*context);
  if (!isSupported || avcodec_open2(context.get(), nullptr, nullptr) < 0) {
    return nullptr;
  }
  return context;
}

}  // namespace takedeck
