#include "audio/AudioResampler.h"

#include <array>

namespace takedeck {

void AudioResampler::configure(const AVFrame& frame) {
  AVChannelLayout outputLayout;
  av_channel_layout_default(&outputLayout, kAudioChannelCount);
  AVChannelLayout inputLayout = frame.ch_layout;
  SwrContext* context = nullptr;
  checkFfmpeg(
      swr_alloc_set_opts2(&context, &outputLayout, AV_SAMPLE_FMT_FLT, kSampleRate, &inputLayout,
                          static_cast<AVSampleFormat>(frame.format), frame.sample_rate, 0, nullptr),
      "swr_alloc_set_opts2", "unsupportedCodec");
  context_.reset(context);
  // A surround downmix must not exceed full scale.
  av_opt_set_double(context, "rematrix_maxval", 1.0, 0);
  if (frame.ch_layout.nb_channels == 1) {
    // The default matrix would lower mono by 3 dB, in addition to the mixer's pan law.
    constexpr std::array kMonoMatrix{1.0, 1.0};
    swr_set_matrix(context, kMonoMatrix.data(), 1);
  }
  checkFfmpeg(swr_init(context), "swr_init", "unsupportedCodec");
}

std::vector<float> AudioResampler::convert(const AVFrame& frame) {
  const InputFormat format{frame.sample_rate, frame.format, frame.ch_layout.nb_channels};
  if (format != inputFormat_) {
    configure(frame);
    inputFormat_ = format;
  }
  const int capacity = swr_get_out_samples(context_.get(), frame.nb_samples);
  std::vector<float> samples(capacity * kAudioChannelCount);
  auto* output = reinterpret_cast<uint8_t*>(samples.data());
  const int sampleCount =
      swr_convert(context_.get(), &output, capacity,
                  const_cast<const uint8_t**>(frame.extended_data), frame.nb_samples);
  samples.resize(checkFfmpeg(sampleCount, "swr_convert", "damagedFile") * kAudioChannelCount);
  return samples;
}

}  // namespace takedeck
