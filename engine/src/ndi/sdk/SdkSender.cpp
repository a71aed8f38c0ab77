#include "ndi/sdk/NdiSdk.h"

#ifdef TAKEDECK_HAS_NDI

extern "C" {
#include <libavutil/imgutils.h>
}

namespace takedeck {

namespace {

NdiHandle<NDIlib_send_instance_t> openSender(const std::string& name) {
  // The engine's clock paces the frames, so the SDK must not.
  const NDIlib_send_create_t settings(name.c_str(), nullptr, /*clock_video_=*/false,
                                      /*clock_audio_=*/false);
#ifdef TAKEDECK_HAS_ADVANCED_NDI
  return ownInstance(NDIlib_send_create_v2(&settings, kVendorConfigJson), NDIlib_send_destroy,
                     "NDIlib_send_create_v2");
#else
  return ownInstance(NDIlib_send_create(&settings), NDIlib_send_destroy, "NDIlib_send_create");
#endif
}

NDIlib_video_frame_v2_t describeVideo(VideoFormat format) {
  NDIlib_video_frame_v2_t video;
  video.xres = format.size.width;
  video.yres = format.size.height;
  video.frame_rate_N = format.frameRate;
  video.frame_rate_D = 1;
  return video;
}

class SdkSender final : public NdiSender {
 public:
  explicit SdkSender(const std::string& name) : handle_(openSender(name)) {}

  void sendAudio(std::span<const float> samples, int64_t sampleIndex) override {
    NDIlib_audio_frame_interleaved_32f_t audio;
    audio.sample_rate = kSampleRate;
    audio.no_channels = kAudioChannelCount;
    audio.no_samples = static_cast<int>(samples.size() / kAudioChannelCount);
    audio.timecode = convertSamplesToNdiTicks(sampleIndex);
    audio.p_data = const_cast<float*>(samples.data());
    NDIlib_util_send_send_audio_interleaved_32f(handle_.get(), &audio);
  }

  void sendPicture(const AVFrame& picture, int frameRate, int64_t sampleIndex) override {
    // The SDK takes the planes as one block.
    const auto pixelFormat = static_cast<AVPixelFormat>(picture.format);
    pixels_.resize(av_image_get_buffer_size(pixelFormat, picture.width, picture.height, 1));
    av_image_copy_to_buffer(pixels_.data(), static_cast<int>(pixels_.size()), picture.data,
                            picture.linesize, pixelFormat, picture.width, picture.height, 1);
    auto video = describeVideo({{picture.width, picture.height}, frameRate});
    video.FourCC =
        pixelFormat == AV_PIX_FMT_NV12 ? NDIlib_FourCC_type_NV12 : NDIlib_FourCC_type_I420;
    video.timecode = convertSamplesToNdiTicks(sampleIndex);
    video.p_data = pixels_.data();
    video.line_stride_in_bytes = picture.width;
    NDIlib_send_send_video_v2(handle_.get(), &video);
  }

#ifdef TAKEDECK_HAS_ADVANCED_NDI
  void sendPacket(NdiBandwidth stream, VideoFormat format, std::span<const uint8_t> packet,
                  int64_t sampleIndex) override {
    auto video = describeStream(stream, format);
    video.timecode = convertSamplesToNdiTicks(sampleIndex);
    video.p_data = const_cast<uint8_t*>(packet.data());
    // For a compressed picture this field holds the size.
    video.line_stride_in_bytes = static_cast<int>(packet.size());
    NDIlib_send_send_video_v2(handle_.get(), &video);
  }

  bool isKeyframeRequired(NdiBandwidth stream) override {
    const auto video = describeStream(stream, {});
    return NDIlib_send_is_keyframe_required(handle_.get(), &video);
  }

  static NDIlib_video_frame_v2_t describeStream(NdiBandwidth stream, VideoFormat format) {
    auto video = describeVideo(format);
    video.FourCC = static_cast<decltype(video.FourCC)>(
        stream == NdiBandwidth::Full ? NDIlib_FourCC_type_H264_highest_bandwidth
                                     : NDIlib_FourCC_type_H264_lowest_bandwidth);
    return video;
  }
#else
  void sendPacket(NdiBandwidth /*stream*/, VideoFormat /*format*/,
                  std::span<const uint8_t> /*packet*/, int64_t /*sampleIndex*/) override {
    throw std::logic_error("sendPacket needs the Advanced SDK");
  }

  bool isKeyframeRequired(NdiBandwidth /*stream*/) override { return false; }
#endif

 private:
  const NdiHandle<NDIlib_send_instance_t> handle_;
  std::vector<uint8_t> pixels_;
};

}  // namespace

std::unique_ptr<NdiSender> createSdkSender(const std::string& name) {
  return std::make_unique<SdkSender>(name);
}

}  // namespace takedeck

#endif
