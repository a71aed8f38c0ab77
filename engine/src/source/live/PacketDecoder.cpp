#include "source/live/PacketDecoder.h"

#include <algorithm>

#include "core/EngineError.h"
#include "source/HardwareDecoder.h"

namespace takedeck {

namespace {

constexpr int kSliceThreadCount = 2;
constexpr int64_t kMaxPixelCount = 4096 * 4096;

/** `picture` was decoded from `keyframe`. Returns null if the device refuses the stream. */
FfmpegPtr<AVCodecContext> openMediaCodec(const AVCodec& codec, const AVFrame& picture,
                                         const AVPacket& keyframe) {
  FfmpegPtr<AVCodecContext> context(avcodec_alloc_context3(&codec));
  context->pkt_timebase = {1, kMicrosecondsPerSecond};
  context->max_pixels = kMaxPixelCount;
  context->width = picture.width;
  context->height = picture.height;
  context->colorspace = picture.colorspace;
  context->color_range = picture.color_range;
  // FFmpeg reads the parameter sets from it, and ignores the other NAL units.
  context->extradata =
      static_cast<uint8_t*>(av_mallocz(keyframe.size + AV_INPUT_BUFFER_PADDING_SIZE));
  context->extradata_size = keyframe.size;
  std::copy_n(keyframe.data, keyframe.size, context->extradata);
  return avcodec_open2(context.get(), &codec, nullptr) < 0 ? nullptr : std::move(context);
}

std::vector<FfmpegPtr<AVFrame>> decodeFrames(AVCodecContext& context, const AVPacket& packet) {
  std::vector<FfmpegPtr<AVFrame>> frames;
  // A refused packet is lost, but a full decoder accepts the next only after it has been drained.
  avcodec_send_packet(&context, &packet);
  while (true) {
    FfmpegPtr<AVFrame> frame(av_frame_alloc());
    if (avcodec_receive_frame(&context, frame.get()) < 0) {
      return frames;
    }
    frames.push_back(std::move(frame));
  }
}

}  // namespace

VideoFramePtr convertLivePicture(FrameConverter& converter, FfmpegPtr<AVFrame> picture) {
  return converter.convert(std::move(picture), AVStream{});
}

PacketDecoder::PacketDecoder(AVCodecID codecId, LiveBuffer& buffer)
    : PacketDecoder(codecId, buffer, findMediaCodecDecoder(codecId)) {}

PacketDecoder::PacketDecoder(AVCodecID codecId, LiveBuffer& buffer,
                             const AVCodec* mediaCodecDecoder)
    : buffer_(buffer), mediaCodecDecoder_(mediaCodecDecoder) {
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
  attachVideoToolbox(*context_);
  checkFfmpeg(avcodec_open2(context_.get(), codec, nullptr), "avcodec_open2", "cannotDecode");
}

/** MediaCodec needs the size and parameter sets to open, so software decodes the first picture. */
std::vector<FfmpegPtr<AVFrame>> PacketDecoder::decodeWithBestDecoder(const AVPacket& packet) {
  if (!mediaCodecContext_) {
    auto frames = decodeFrames(*context_, packet);
    const AVCodec* codec = frames.empty() ? nullptr : std::exchange(mediaCodecDecoder_, nullptr);
    // If pictures are reordered, `packet` is not the keyframe, and software continues.
    if (codec != nullptr && frames.front()->pts == packet.pts) {
      mediaCodecContext_ = openMediaCodec(*codec, *frames.front(), packet);
    }
    if (!mediaCodecContext_) {
      return frames;
    }
    avcodec_flush_buffers(context_.get());
  }
  auto frames = decodeFrames(*mediaCodecContext_, packet);
  stalledPacketCount_ = frames.empty() ? stalledPacketCount_ + 1 : 0;
  if (stalledPacketCount_ == kMaxStalledPacketCount) {
    mediaCodecContext_.reset();
  }
  return frames;
}

bool PacketDecoder::decodePacket(const AVPacket& packet) {
  // An empty packet would end the stream.
  if (packet.size == 0) {
    return false;
  }
  // One packet may hold several audio blocks, and its timestamp is that of the first.
  int64_t audioTimestampUs = packet.pts;
  auto frames = decodeWithBestDecoder(packet);
  for (auto& frame : frames) {
    if (context_->codec_type == AVMEDIA_TYPE_AUDIO) {
      buffer_.pushAudio(*frame, audioTimestampUs);
      audioTimestampUs += av_rescale(frame->nb_samples, kMicrosecondsPerSecond, frame->sample_rate);
    } else if (auto picture = downloadPicture(std::move(frame))) {
      const int64_t timestampUs = picture->pts != AV_NOPTS_VALUE ? picture->pts : packet.pts;
      buffer_.setFrameRate(context_->framerate);
      buffer_.pushFrame(convertLivePicture(converter_, std::move(picture)), timestampUs);
    }
  }
  return !frames.empty();
}

}  // namespace takedeck
