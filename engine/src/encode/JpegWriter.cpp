#include "encode/JpegWriter.h"

#include <filesystem>
#include <fstream>

#include "core/PictureScaler.h"
#include "encode/CodecSession.h"

namespace takedeck {

namespace {

constexpr int kQuantizer = 3;

}  // namespace

void writeJpeg(const AVFrame& picture, const std::string& path) {
  CodecSession session("mjpeg");
  AVCodecContext& context = session.getContext();
  context.width = picture.width;
  context.height = picture.height;
  context.pix_fmt = AV_PIX_FMT_YUVJ420P;
  context.time_base = {1, 1};
  context.qmin = context.qmax = kQuantizer;
  session.open({});

  const auto jpegPicture =
      PictureScaler().convert(picture, context.pix_fmt, {picture.width, picture.height});
  const std::string temporaryPath = path + ".tmp";
  std::ofstream file;
  file.exceptions(std::ios::failbit | std::ios::badbit);
  file.open(temporaryPath, std::ios::binary);
  for (const auto& packet : session.encodeFrame(jpegPicture.get())) {
    file.write(reinterpret_cast<const char*>(packet->data), packet->size);
  }
  file.close();
  std::filesystem::rename(temporaryPath, path);
}

}  // namespace takedeck
