#include "encode/AudioEncoder.h"

#include "audio/AudioMixer.h"

namespace takedeck {

AudioEncoder::AudioEncoder(AudioCodec codec)
    : session_(codec == AudioCodec::Aac ? "aac" : "s302m") {
  AVCodecContext& context = session_.getContext();
  context.sample_rate = kSampleRate;
  context.sample_fmt = codec == AudioCodec::Aac ? AV_SAMPLE_FMT_FLTP : AV_SAMPLE_FMT_S16;
  av_channel_layout_default(&context.ch_layout, kAudioChannelCount);
  context.time_base = kPacketTimeBase;
  context.bit_rate = getAudioBitrateKbps(codec) * 1000;
  context.flags |= AV_CODEC_FLAG_GLOBAL_HEADER;
  // FFmpeg marks its SMPTE 302M encoder as experimental.
  session_.open(codec == AudioCodec::Aac ? FfmpegOptions{{"aac_coder", "fast"}}
                                         : FfmpegOptions{{"strict", "experimental"}});

  SwrContext* converter = nullptr;
  swr_alloc_set_opts2(&converter, &context.ch_layout, context.sample_fmt, kSampleRate,
                      &context.ch_layout, AV_SAMPLE_FMT_FLT, kSampleRate, 0, nullptr);
  converter_.reset(converter);
  checkFfmpeg(swr_init(converter), "swr_init", "encoderFailed");
}

FfmpegPtr<AVFrame> AudioEncoder::takeFrame(int sampleCount) {
  const AVCodecContext& context = session_.getContext();
  FfmpegPtr<AVFrame> frame(av_frame_alloc());
  frame->format = context.sample_fmt;
  frame->nb_samples = sampleCount;
  av_channel_layout_copy(&frame->ch_layout, &context.ch_layout);
  checkFfmpeg(av_frame_get_buffer(frame.get(), 0), "av_frame_get_buffer", "encoderFailed");
  const auto* input = reinterpret_cast<const uint8_t*>(pendingSamples_.data());
  swr_convert(converter_.get(), frame->data, sampleCount, &input, sampleCount);
  pendingSamples_.erase(pendingSamples_.begin(),
                        pendingSamples_.begin() + frame->nb_samples * kAudioChannelCount);
  return frame;
}

std::vector<EncodedPacket> AudioEncoder::encodeSamples(std::span<const float> samples,
                                                       int64_t sampleIndex) {
  int64_t frameIndex = sampleIndex - std::ssize(pendingSamples_) / kAudioChannelCount;
  pendingSamples_.insert(pendingSamples_.end(), samples.begin(), samples.end());

  // PCM has no frame size, and takes each block whole.
  const int codecFrameSize = session_.getContext().frame_size;
  const int frameSize =
      codecFrameSize > 0 ? codecFrameSize : static_cast<int>(samples.size()) / kAudioChannelCount;
  std::vector<EncodedPacket> packets;
  for (; std::ssize(pendingSamples_) >= frameSize * kAudioChannelCount; frameIndex += frameSize) {
    const auto frame = takeFrame(frameSize);
    // The mix is later than the pictures by the mixer's latency.
    frame->pts = frameIndex - AudioMixer::kLatencySampleCount;
    for (auto& packet : session_.encodeFrame(frame.get())) {
      packets.push_back({StreamKind::Audio, sampleIndex, std::move(packet)});
    }
  }
  return packets;
}

}  // namespace takedeck
