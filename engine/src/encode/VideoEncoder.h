#pragma once

#include <vector>

#include "core/Ffmpeg.h"

namespace takedeck {

/**
 * An encoder without B-frames. A packet may appear some pictures after its own, as in hardware
 * encoders. Failures throw `encoderFailed`. Owned by its encoder thread.
 */
class VideoEncoder {
 public:
  virtual ~VideoEncoder() = default;

  /** Asks that the next picture be a keyframe. MediaCodec ignores it. */
  virtual void requestKeyframe() = 0;
  /** Returns the packets that are ready. The pts of a packet is its picture's `sampleIndex`. */
  virtual std::vector<FfmpegPtr<AVPacket>> encodePicture(const AVFrame& picture,
                                                         int64_t sampleIndex) = 0;
  /** Returns the remaining packets. No picture may follow. */
  virtual std::vector<FfmpegPtr<AVPacket>> drainPackets() = 0;
  virtual std::shared_ptr<const AVCodecParameters> getParameters() const = 0;
};

}  // namespace takedeck
