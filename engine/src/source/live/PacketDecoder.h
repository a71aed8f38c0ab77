#pragma once

#include "source/FrameConverter.h"
#include "source/live/LiveBuffer.h"

namespace takedeck {

/** Prepares a received picture, which has no container, for the compositor. */
VideoFramePtr convertLivePicture(FrameConverter& converter, FfmpegPtr<AVFrame> picture);

/** Decodes one live stream into a buffer, without delay. Owned by its receiver thread. */
class PacketDecoder {
 public:
  /** A MediaCodec decoder that gives no picture for this many packets is dropped. */
  static constexpr int kMaxStalledPacketCount = 30;

  /** Throws `cannotDecode` if FFmpeg has no decoder for `codecId`. */
  PacketDecoder(AVCodecID codecId, LiveBuffer& buffer);
  /** `mediaCodecDecoder` may be null. The other constructor finds one only on Android. */
  PacketDecoder(AVCodecID codecId, LiveBuffer& buffer, const AVCodec* mediaCodecDecoder);

  bool isUsingMediaCodec() const { return mediaCodecContext_ != nullptr; }

  AVCodecID getCodecId() const { return context_->codec_id; }

  /**
   * `packet` has its parameter sets in band and `pts` in microseconds. Returns whether it gave a
   * picture or sound: damaged packets and pictures before the first keyframe give none.
   */
  bool decodePacket(const AVPacket& packet);

 private:
  std::vector<FfmpegPtr<AVFrame>> decodeWithBestDecoder(const AVPacket& packet);

  LiveBuffer& buffer_;
  FfmpegPtr<AVCodecContext> context_;
  /** Null once it has been tried. */
  const AVCodec* mediaCodecDecoder_;
  FfmpegPtr<AVCodecContext> mediaCodecContext_;
  int stalledPacketCount_ = 0;
  FrameConverter converter_;
};

}  // namespace takedeck
