#include "core/Ffmpeg.h"

#include <array>
#include <new>

#include "core/EngineError.h"

namespace takedeck {

FfmpegOptions::FfmpegOptions(std::initializer_list<std::pair<const char*, std::string>> entries) {
  for (const auto& [name, value] : entries) {
    set(name, value);
  }
}

void FfmpegOptions::set(const char* name, const std::string& value) {
  av_dict_set(&dictionary_, name, value.c_str(), 0);
}

int checkFfmpeg(int result, const char* operation, const std::string& errorCode) {
  if (result < 0) {
    std::array<char, AV_ERROR_MAX_STRING_SIZE> description{};
    av_strerror(result, description.data(), description.size());
    throw EngineError(errorCode, std::string(operation) + " failed: " + description.data());
  }
  return result;
}

FfmpegPtr<AVFrame> allocatePicture(AVPixelFormat pixelFormat, Size size) {
  FfmpegPtr<AVFrame> picture(av_frame_alloc());
  picture->format = pixelFormat;
  picture->width = size.width;
  picture->height = size.height;
  if (av_frame_get_buffer(picture.get(), 0) < 0) {
    throw std::bad_alloc();
  }
  return picture;
}

}  // namespace takedeck
