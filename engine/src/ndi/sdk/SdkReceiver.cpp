#include "ndi/sdk/NdiSdk.h"

#ifdef TAKEDECK_HAS_NDI

#include <algorithm>
#include <chrono>
#include <thread>
#include <utility>

namespace takedeck {

namespace {

constexpr int64_t kNdiTicksPerMicrosecond = kNdiTicksPerSecond / kMicrosecondsPerSecond;
constexpr int kStandardDefinitionWidth = 720;
constexpr float kPresetRecallSpeed = 1.0F;

using ReceiverHandle = NdiHandle<NDIlib_recv_instance_t>;

ReceiverHandle openReceiver(const std::string& senderName, [[maybe_unused]] NdiMode mode,
                            NdiBandwidth bandwidth) {
  NDIlib_recv_create_v3_t settings;
  settings.source_to_connect_to.p_ndi_name = senderName.c_str();
  settings.color_format = NDIlib_recv_color_format_UYVY_RGBA;
  settings.allow_video_fields = false;
  if (bandwidth == NdiBandwidth::AudioOnly) {
    settings.bandwidth = NDIlib_recv_bandwidth_audio_only;
  } else if (bandwidth == NdiBandwidth::Proxy) {
    settings.bandwidth = NDIlib_recv_bandwidth_lowest;
  } else {
    settings.bandwidth = NDIlib_recv_bandwidth_highest;
  }
#ifdef TAKEDECK_HAS_ADVANCED_NDI
  if (mode == NdiMode::Hx3) {
    settings.color_format =
        static_cast<NDIlib_recv_color_format_e>(NDIlib_recv_color_format_compressed_v4);
    settings.allow_video_fields = true;
  }
  return ownInstance(NDIlib_recv_create_v4(&settings, kVendorConfigJson), NDIlib_recv_destroy,
                     "NDIlib_recv_create_v4");
#else
  return ownInstance(NDIlib_recv_create_v3(&settings), NDIlib_recv_destroy,
                     "NDIlib_recv_create_v3");
#endif
}

std::optional<int64_t> convertTimestamp(int64_t timestamp) {
  return timestamp == NDIlib_recv_timestamp_undefined
             ? std::nullopt
             : std::optional(timestamp / kNdiTicksPerMicrosecond);
}

/** Returns AV_PIX_FMT_NONE for a compressed picture. */
AVPixelFormat getPixelFormat(const NDIlib_video_frame_v2_t& video) {
  switch (video.FourCC) {
    case NDIlib_FourCC_type_UYVY:
    case NDIlib_FourCC_type_UYVA:
      return AV_PIX_FMT_UYVY422;
    case NDIlib_FourCC_type_RGBA:
      return AV_PIX_FMT_RGBA;
    case NDIlib_FourCC_type_RGBX:
      return AV_PIX_FMT_RGB0;
    default:
      return AV_PIX_FMT_NONE;
  }
}

/** A captured picture, which goes back to its receiver when it is destroyed. */
struct CapturedVideo {
  explicit CapturedVideo(ReceiverHandle handle) : receiver(std::move(handle)) {}
  CapturedVideo(const CapturedVideo&) = delete;
  CapturedVideo& operator=(const CapturedVideo&) = delete;
  ~CapturedVideo() {
    if (video.p_data != nullptr) {
      NDIlib_recv_free_video_v2(receiver.get(), &video);
    }
  }

  ReceiverHandle receiver;
  NDIlib_video_frame_v2_t video;
};

/** Returns a frame that owns the SDK's memory, without a copy. */
FfmpegPtr<AVFrame> wrapPicture(std::unique_ptr<CapturedVideo> captured) {
  const auto video = captured->video;
  FfmpegPtr<AVFrame> picture(av_frame_alloc());
  picture->format = getPixelFormat(video);
  picture->width = video.xres;
  picture->height = video.yres;
  picture->data[0] = video.p_data;
  picture->linesize[0] = video.line_stride_in_bytes;
  // NDI has no colour tags. A proxy is small, but keeps the matrix of its HD original.
  picture->colorspace =
      video.xres == kStandardDefinitionWidth ? AVCOL_SPC_BT470BG : AVCOL_SPC_BT709;
  if (video.picture_aspect_ratio > 0) {
    picture->sample_aspect_ratio =
        av_d2q(static_cast<double>(video.picture_aspect_ratio) * video.yres / video.xres, 1000);
  }
  picture->buf[0] = av_buffer_create(
      video.p_data, static_cast<size_t>(video.line_stride_in_bytes) * video.yres,
      [](void* owner, uint8_t* /*data*/) { delete static_cast<CapturedVideo*>(owner); },
      captured.release(), AV_BUFFER_FLAG_READONLY);
  return picture;
}

/** Further channels are separate signals, not a surround mix, so only the first pair is used. */
FfmpegPtr<AVFrame> copyAudio(const NDIlib_audio_frame_v2_t& audio) {
  FfmpegPtr<AVFrame> block(av_frame_alloc());
  block->format = AV_SAMPLE_FMT_FLTP;
  block->sample_rate = audio.sample_rate;
  block->nb_samples = audio.no_samples;
  av_channel_layout_default(&block->ch_layout, std::min(audio.no_channels, kAudioChannelCount));
  if (audio.sample_rate <= 0 || av_frame_get_buffer(block.get(), 0) < 0) {
    return nullptr;
  }
  for (int index = 0; index < block->ch_layout.nb_channels; ++index) {
    std::copy_n(
        reinterpret_cast<const uint8_t*>(audio.p_data) + index * audio.channel_stride_in_bytes,
        audio.no_samples * sizeof(float), block->data[index]);
  }
  return block;
}

class SdkReceiver final : public NdiReceiver {
 public:
  SdkReceiver(ReceiverHandle handle, NdiBandwidth bandwidth)
      : handle_(std::move(handle)), bandwidth_(bandwidth) {}

  std::optional<NdiFrame> receiveFrame(int timeoutMs) override {
    return bandwidth_ == NdiBandwidth::AudioOnly ? receiveAudio(timeoutMs)
                                                 : receiveVideo(timeoutMs);
  }

  void setTally(NdiTally tally) override {
    const NDIlib_tally_t state(tally == NdiTally::Program, tally == NdiTally::Preview);
    NDIlib_recv_set_tally(handle_.get(), &state);
  }

  bool isPtzSupported() override { return NDIlib_recv_ptz_is_supported(handle_.get()); }

  void controlPtz(const PtzControl& control) override {
    auto* receiver = handle_.get();
    switch (control.action) {
      case PtzControl::Action::Move:
        // A positive pan speed of NDI moves left.
        NDIlib_recv_ptz_pan_tilt_speed(receiver, -control.panSpeed, control.tiltSpeed);
        break;
      case PtzControl::Action::Zoom:
        NDIlib_recv_ptz_zoom_speed(receiver, control.speed);
        break;
      case PtzControl::Action::Focus:
        NDIlib_recv_ptz_focus_speed(receiver, control.speed);
        isFocusing_ = control.speed != 0;
        break;
      case PtzControl::Action::AutoFocus:
        NDIlib_recv_ptz_auto_focus(receiver);
        break;
      case PtzControl::Action::Stop:
        NDIlib_recv_ptz_pan_tilt_speed(receiver, 0, 0);
        NDIlib_recv_ptz_zoom_speed(receiver, 0);
        // Any focus speed, even 0, switches the camera to manual focus.
        if (std::exchange(isFocusing_, false)) {
          NDIlib_recv_ptz_focus_speed(receiver, 0);
        }
        break;
      case PtzControl::Action::StorePreset:
        NDIlib_recv_ptz_store_preset(receiver, control.presetIndex);
        break;
      case PtzControl::Action::RecallPreset:
        NDIlib_recv_ptz_recall_preset(receiver, control.presetIndex, kPresetRecallSpeed);
        break;
    }
  }

 private:
  NDIlib_frame_type_e captureFrame(NDIlib_video_frame_v2_t* video, NDIlib_audio_frame_v2_t* audio,
                                   int timeoutMs) {
    const auto type = NDIlib_recv_capture_v2(handle_.get(), video, audio, nullptr, timeoutMs);
    if (type == NDIlib_frame_type_error) {
      // A lost connection is reported at once, which must not become a busy loop.
      std::this_thread::sleep_for(std::chrono::milliseconds(timeoutMs));
    }
    return type;
  }

  std::optional<NdiFrame> receiveAudio(int timeoutMs) {
    NDIlib_audio_frame_v2_t audio;
    if (captureFrame(nullptr, &audio, timeoutMs) != NDIlib_frame_type_audio) {
      return std::nullopt;
    }
    NdiFrame frame{.decoded = copyAudio(audio), .timestampUs = convertTimestamp(audio.timestamp)};
    NDIlib_recv_free_audio_v2(handle_.get(), &audio);
    return frame.decoded ? std::optional(std::move(frame)) : std::nullopt;
  }

  std::optional<NdiFrame> receiveVideo(int timeoutMs) {
    auto captured = std::make_unique<CapturedVideo>(handle_);
    const auto& video = captured->video;
    if (captureFrame(&captured->video, nullptr, timeoutMs) != NDIlib_frame_type_video) {
      return std::nullopt;
    }
    NdiFrame frame{.timestampUs = convertTimestamp(video.timestamp),
                   .frameRate = {video.frame_rate_N, video.frame_rate_D}};
    if (getPixelFormat(video) == AV_PIX_FMT_NONE) {
      // For a compressed picture this field holds the size.
      frame.packet.assign(video.p_data, video.p_data + video.line_stride_in_bytes);
    } else {
      frame.decoded = wrapPicture(std::move(captured));
    }
    return frame;
  }

  const ReceiverHandle handle_;
  const NdiBandwidth bandwidth_;
  bool isFocusing_ = false;
};

}  // namespace

std::unique_ptr<NdiReceiver> createSdkReceiver(const std::string& senderName, NdiMode mode,
                                               NdiBandwidth bandwidth) {
  return std::make_unique<SdkReceiver>(openReceiver(senderName, mode, bandwidth), bandwidth);
}

}  // namespace takedeck

#endif
