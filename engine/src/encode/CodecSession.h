#pragma once

#include <string>
#include <vector>

#include "core/Ffmpeg.h"

namespace takedeck {

/** One libavcodec encoder. Failures throw `encoderFailed`. Owned by one thread. */
class CodecSession {
 public:
  explicit CodecSession(const std::string& encoderName);

  /** Configure the context, then call `open`. */
  AVCodecContext& getContext() const { return *context_; }
  void open(FfmpegOptions options);

  /** Returns the packets that are ready. A null `frame` drains the encoder. */
  std::vector<FfmpegPtr<AVPacket>> encodeFrame(const AVFrame* frame);
  std::shared_ptr<const AVCodecParameters> getParameters() const;

 private:
  FfmpegPtr<AVCodecContext> context_;
};

}  // namespace takedeck
