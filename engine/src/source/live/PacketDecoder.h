#pragma once

#include "source/FrameConverter.h"
#include "source/live/LiveBuffer.h"

namespace takedeck {

/** Prepares a received picture, which has no container, for the compositor. */
VideoFramePtr convertLivePicture(FrameConverter& converter, FfmpegPtr<AVFrame> picture);

/** Decodes one live stream into a buffer, without delay. Owned by its receiver thread. */
class PacketDecoder {
 public:
  /** Throws `cannotDecode` if FFmpeg has no decoder for `codecId`. */
  PacketDecoder(AVCodecID codecId, LiveBuffer& buffer);

  AVCodecID getCodecId() const { return context_->codec_id; }

  /**
   * `packet` has its parameter sets in band and `pts` in microseconds. Returns whether it gave a
   * picture or sound: damaged packets and pictures before the first keyframe give none.
   */
  bool decodePacket(const AVPacket& packet);

 private:
  LiveBuffer& buffer_;
  FfmpegPtr<AVCodecContext> context_;
  FrameConverter converter_;
};

}  // namespace takedeck
