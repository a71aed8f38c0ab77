#include "source/live/PacketDecoder.h"

extern "C" {
#include <libavutil/hwcontext.h>
}

#include "core/EngineError.h"

namespace takedeck {

namespace {

constexpr int kSliceThreadCount = 2;
constexpr int64_t kMaxPixelCount = 4096 * 4096;

/** Returns a picture in main memory, or null if the hardware decoder has lost it. */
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

}  // namespace

VideoFramePtr convertLivePicture(FrameConverter& converter, FfmpegPtr<AVFrame> picture) {
  return converter.convert(std::move(picture), AVStream{});
}

PacketDecoder::PacketDecoder(AVCodecID codecId, LiveBuffer& buffer) : buffer_(buffer) {
  const AVCodec* codec = avcodec_find_decoder(codecId);
  if (codec == nullptr) {
    throw EngineError("cannotDecode", std::string("No decoder for ") + avcodec_get_name(codecId));
  }
  context_.reset(avcodec_alloc_context3(codec));
  context_->pkt_timebase = {1, kMicrosecondsPerSecond};
  context_->max_pixels = kMaxPixelCount;
  // Each frame thread would add a frame of delay.
  context_->thread_type = FF_THREAD_SLICE;
  context_->thread_count = kSliceThreadCount;
  if (codec->type == AVMEDIA_TYPE_VIDEO) {
    // This succeeds only on iOS. Without a device, or if it refuses a stream, FFmpeg uses software.
    av_hwdevice_ctx_create(&context_->hw_device_ctx, AV_HWDEVICE_TYPE_VIDEOTOOLBOX, nullptr,
                           nullptr, 0);
  }
  checkFfmpeg(avcodec_open2(context_.get(), codec, nullptr), "avcodec_open2", "cannotDecode");
}

bool PacketDecoder::decodePacket(const AVPacket& packet) {
  // An empty packet would end the stream.
  if (packet.size == 0 || avcodec_send_packet(context_.get(), &packet) < 0) {
    return false;
  }
  // One packet may hold several audio blocks, and its timestamp is that of the first.
  int64_t audioTimestampUs = packet.pts;
  bool hasOutput = false;
  while (true) {
    FfmpegPtr<AVFrame> frame(av_frame_alloc());
    if (avcodec_receive_frame(context_.get(), frame.get()) < 0) {
      return hasOutput;
    }
    hasOutput = true;
    if (context_->codec_type == AVMEDIA_TYPE_AUDIO) {
      buffer_.pushAudio(*frame, audioTimestampUs);
      audioTimestampUs += av_rescale(frame->nb_samples, kMicrosecondsPerSecond, frame->sample_rate);
    } else if (auto picture = downloadPicture(std::move(frame))) {
      const int64_t timestampUs = picture->pts != AV_NOPTS_VALUE ? picture->pts : packet.pts;
      buffer_.pushFrame(convertLivePicture(converter_, std::move(picture)), timestampUs);
    }
  }
}

}  // namespace takedeck
