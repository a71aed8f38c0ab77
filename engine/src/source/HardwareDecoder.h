#pragma once

#include <functional>
#include <stdexcept>

#include "core/Ffmpeg.h"

// FFmpeg offers MediaCodec as separate decoders and VideoToolbox as a device for its own decoders.
// Its build for each platform has only that platform's, so this code needs no conditions.
namespace takedeck {

/** Returns null except for video on Android. */
const AVCodec* findMediaCodecDecoder(AVCodecID codecId);

/**
 * Lets `context`, which is not open yet, decode on VideoToolbox. Returns false except on iOS.
 * FFmpeg uses software for a stream that the device refuses.
 */
bool attachVideoToolbox(AVCodecContext& context);

/** Returns a picture in main memory, or null if the hardware decoder has lost it. */
FfmpegPtr<AVFrame> downloadPicture(FfmpegPtr<AVFrame> picture);

/** Returns a context with the parameters of `stream`, which is not open yet. */
FfmpegPtr<AVCodecContext> allocateDecoder(const AVCodec& codec, const AVStream& stream);

/** Returns an open decoder for a file's stream, or null if software must decode it. */
FfmpegPtr<AVCodecContext> openHardwareDecoder(const AVStream& stream);
using HardwareDecoderFactory = std::function<FfmpegPtr<AVCodecContext>(const AVStream&)>;

/** A hardware decoder that had opened cannot continue. Software may still decode the stream. */
class HardwareDecoderError : public std::runtime_error {
 public:
  using std::runtime_error::runtime_error;
};

}  // namespace takedeck
