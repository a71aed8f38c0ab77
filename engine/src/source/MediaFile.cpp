#include "source/MediaFile.h"

#include <filesystem>

#include "core/EngineError.h"

namespace takedeck {

namespace {

/** Playlist formats are left out, because they would open further files and URLs. */
constexpr const char* kAllowedFormats =
    "mov,matroska,avi,mpegts,mpeg,flv,mxf,asf,ogg,gif,apng,mp3,wav,aac,flac,"
    "image2,png_pipe,jpeg_pipe,webp_pipe,bmp_pipe,tiff_pipe";

/** Tells a container that is cut short from a file that is no media at all. */
bool hasKnownSignature(const std::string& url) {
  AVIOContext* openedInput = nullptr;
  avio_open(&openedInput, url.c_str(), AVIO_FLAG_READ);
  const FfmpegPtr<AVIOContext> input(openedInput);
  const AVInputFormat* format = nullptr;
  return input &&
         av_probe_input_buffer2(input.get(), &format, "", nullptr, 0, 0) > AVPROBE_SCORE_EXTENSION;
}

}  // namespace

DemuxerPtr openMediaFile(const std::string& path) {
  std::error_code sizeError;
  const auto byteCount = std::filesystem::file_size(path, sizeError);
  if (sizeError || byteCount == 0) {
    throw EngineError(sizeError ? "fileMissing" : "emptyFile", "Cannot read " + path);
  }

  const std::string url = "file:" + path;
  FfmpegOptions options{{"protocol_whitelist", "file"},
                        {"format_whitelist", kAllowedFormats},
                        {"pattern_type", "none"}};
  AVFormatContext* openedDemuxer = nullptr;
  if (avformat_open_input(&openedDemuxer, url.c_str(), nullptr, options.getAddress()) < 0) {
    throw EngineError(hasKnownSignature(url) ? "damagedFile" : "notMedia", "Cannot open " + path);
  }
  DemuxerPtr demuxer(openedDemuxer);
  checkFfmpeg(avformat_find_stream_info(demuxer.get(), nullptr), "avformat_find_stream_info",
              "damagedFile");
  return demuxer;
}

}  // namespace takedeck
