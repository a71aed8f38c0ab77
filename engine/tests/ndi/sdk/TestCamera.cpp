#include "ndi/sdk/TestCamera.h"

#ifdef TAKEDECK_HAS_NDI

#include <cmath>
#include <numbers>

namespace takedeck::test {

namespace {

constexpr Size kSize{1280, 720};
constexpr int kFrameRate = 15;
constexpr int kToneSampleRate = 44'100;
constexpr double kToneHz = 600;

}  // namespace

TestCamera::TestCamera(std::array<uint8_t, 4> color) {
  const NDIlib_send_create_t settings("Camera", nullptr, /*clock_video_=*/true,
                                      /*clock_audio_=*/false);
  sender_ = ownInstance(NDIlib_send_create(&settings), NDIlib_send_destroy, "NDIlib_send_create");
  thread_ = std::thread([this, color] { sendFrames(color); });
}

TestCamera::~TestCamera() {
  isStopping_ = true;
  thread_.join();
}

void TestCamera::sendFrames(std::array<uint8_t, 4> color) {
  std::vector pixels(kSize.width * kSize.height, color);
  NDIlib_video_frame_v2_t video(kSize.width, kSize.height,
                                color[3] == 255 ? NDIlib_FourCC_type_RGBX : NDIlib_FourCC_type_RGBA,
                                kFrameRate, 1);
  video.p_data = pixels.front().data();
  video.line_stride_in_bytes = kSize.width * 4;

  std::vector<float> samples(kToneSampleRate / kFrameRate);
  for (int index = 0; index < std::ssize(samples); ++index) {
    samples[index] =
        kTonePeak *
        static_cast<float>(std::sin(2 * std::numbers::pi * kToneHz * index / kToneSampleRate));
  }
  NDIlib_audio_frame_v2_t audio(kToneSampleRate, 1, static_cast<int>(samples.size()));
  audio.p_data = samples.data();
  audio.channel_stride_in_bytes = static_cast<int>(samples.size() * sizeof(float));

  while (!isStopping_) {
    NDIlib_send_send_video_v2(sender_.get(), &video);
    NDIlib_send_send_audio_v2(sender_.get(), &audio);
  }
}

void TestCamera::announcePtzSupport() {
  std::string xml = R"(<ndi_capabilities ntk_ptz="true"/>)";
  const NDIlib_metadata_frame_t metadata(0, NDIlib_send_timecode_synthesize, xml.data());
  NDIlib_send_add_connection_metadata(sender_.get(), &metadata);
}

NDIlib_tally_t TestCamera::getTally() {
  NDIlib_tally_t tally;
  NDIlib_send_get_tally(sender_.get(), &tally, 0);
  return tally;
}

std::string TestCamera::getCommands() {
  NDIlib_metadata_frame_t metadata;
  while (NDIlib_send_capture(sender_.get(), &metadata, 0) == NDIlib_frame_type_metadata) {
    commands_ += metadata.p_data;
    NDIlib_send_free_metadata(sender_.get(), &metadata);
  }
  return commands_;
}

}  // namespace takedeck::test

#endif
