#include "encode/AudioEncoder.h"

namespace takedeck {

AudioEncoder::AudioEncoder() : session_("aac") {
  AVCodecContext& context = session_.getContext();
  context.sample_rate = kSampleRate;
  context.sample_fmt = AV_SAMPLE_FMT_FLTP;
  av_channel_layout_default(&context.ch_layout, kAudioChannelCount);
  context.time_base = kPacketTimeBase;
  context.bit_rate = kAudioBitrateKbps * 1000;
  context.flags |= AV_CODEC_FLAG_GLOBAL_HEADER;
  session_.open({{"aac_coder", "fast"}});
}

FfmpegPtr<AVFrame> AudioEncoder::takeFrame() {
  const AVCodecContext& context = session_.getContext();
  FfmpegPtr<AVFrame> frame(av_frame_alloc());
  frame->format = context.sample_fmt;
  frame->nb_samples = context.frame_size;
  av_channel_layout_copy(&frame->ch_layout, &context.ch_layout);
  checkFfmpeg(av_frame_get_buffer(frame.get(), 0), "av_frame_get_buffer", "encoderFailed");
  for (int channel = 0; channel < kAudioChannelCount; ++channel) {
    auto* plane = reinterpret_cast<float*>(frame->data[channel]);
    for (int index = 0; index < frame->nb_samples; ++index) {
      plane[index] = pendingSamples_[index * kAudioChannelCount + channel];
    }
  }
  pendingSamples_.erase(pendingSamples_.begin(),
                        pendingSamples_.begin() + frame->nb_samples * kAudioChannelCount);
  return frame;
}

std::vector<EncodedPacket> AudioEncoder::encodeSamples(std::span<const float> samples,
                                                       int64_t sampleIndex) {
  int64_t frameIndex = sampleIndex - std::ssize(pendingSamples_) / kAudioChannelCount;
  pendingSamples_.insert(pendingSamples_.end(), samples.begin(), samples.end());

  const int frameSize = session_.getContext().frame_size;
  std::vector<EncodedPacket> packets;
  for (; std::ssize(pendingSamples_) >= frameSize * kAudioChannelCount; frameIndex += frameSize) {
    const auto frame = takeFrame();
    frame->pts = frameIndex;
    for (auto& packet : session_.encodeFrame(frame.get())) {
      packets.push_back({StreamKind::Audio, sampleIndex, std::move(packet)});
    }
  }
  return packets;
}

}  // namespace takedeck
