#pragma once

extern "C" {
#include <libavcodec/avcodec.h>
#include <libavformat/avformat.h>
#include <libavutil/audio_fifo.h>
#include <libavutil/opt.h>
#include <libavutil/pixdesc.h>
#include <libswresample/swresample.h>
#include <libswscale/swscale.h>
}

#include <initializer_list>
#include <memory>
#include <string>
#include <utility>

#include "core/Format.h"

namespace takedeck {

struct FfmpegDeleter {
  void operator()(AVFrame* frame) const { av_frame_free(&frame); }
  void operator()(AVPacket* packet) const { av_packet_free(&packet); }
  void operator()(AVCodecContext* context) const { avcodec_free_context(&context); }
  void operator()(AVCodecParameters* parameters) const { avcodec_parameters_free(&parameters); }
  void operator()(AVAudioFifo* fifo) const { av_audio_fifo_free(fifo); }
  void operator()(AVIOContext* context) const { avio_closep(&context); }
  void operator()(SwrContext* context) const { swr_free(&context); }
  void operator()(SwsContext* context) const { sws_freeContext(context); }
};

template <typename Type>
using FfmpegPtr = std::unique_ptr<Type, FfmpegDeleter>;

struct DemuxerDeleter {
  void operator()(AVFormatContext* context) const { avformat_close_input(&context); }
};
using DemuxerPtr = std::unique_ptr<AVFormatContext, DemuxerDeleter>;

/** Options for an FFmpeg open call. Owned by the calling thread. */
class FfmpegOptions {
 public:
  FfmpegOptions(std::initializer_list<std::pair<const char*, std::string>> entries = {});
  FfmpegOptions(const FfmpegOptions&) = delete;
  FfmpegOptions& operator=(const FfmpegOptions&) = delete;
  ~FfmpegOptions() { av_dict_free(&dictionary_); }

  void set(const char* name, const std::string& value);
  AVDictionary** getAddress() { return &dictionary_; }

 private:
  AVDictionary* dictionary_ = nullptr;
};

/** Returns `result`, or throws an EngineError with `errorCode` if it is negative. */
int checkFfmpeg(int result, const char* operation, const std::string& errorCode);

FfmpegPtr<AVFrame> allocatePicture(AVPixelFormat pixelFormat, Size size);

}  // namespace takedeck
