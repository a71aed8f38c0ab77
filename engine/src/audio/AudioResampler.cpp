#include "audio/AudioResampler.h"

#include <array>
#include <cmath>

namespace takedeck {

namespace {

/** libswresample takes a stretch as whole samples added to this many: steps of 1 ppm. */
constexpr int kStretchSampleCount = 1'000'000;

}  // namespace

void AudioResampler::configure(const AVFrame& frame) {
  context_.reset();
  AVChannelLayout outputLayout;
  av_channel_layout_default(&outputLayout, kAudioChannelCount);
  AVChannelLayout inputLayout = frame.ch_layout;
  SwrContext* context = nullptr;
  checkFfmpeg(
      swr_alloc_set_opts2(&context, &outputLayout, AV_SAMPLE_FMT_FLT, kSampleRate, &inputLayout,
                          static_cast<AVSampleFormat>(frame.format), frame.sample_rate, 0, nullptr),
      "swr_alloc_set_opts2", "unsupportedCodec");
  FfmpegPtr<SwrContext> ownedContext(context);
  // A surround downmix must not exceed full scale.
  av_opt_set_double(context, "rematrix_maxval", 1.0, 0);
  if (frame.ch_layout.nb_channels == 1) {
    // The default matrix would lower mono by 3 dB, in addition to the mixer's pan law.
    constexpr std::array kMonoMatrix{1.0, 1.0};
    swr_set_matrix(context, kMonoMatrix.data(), 1);
  }
  checkFfmpeg(swr_init(context), "swr_init", "unsupportedCodec");
  context_ = std::move(ownedContext);
}

void AudioResampler::resample(const AVFrame* frame, std::vector<float>& samples) {
  const int inputCount = frame != nullptr ? frame->nb_samples : 0;
  auto** input = frame != nullptr ? const_cast<const uint8_t**>(frame->extended_data) : nullptr;
  const int capacity = swr_get_out_samples(context_.get(), inputCount);
  const size_t startIndex = samples.size();
  samples.resize(startIndex + capacity * kAudioChannelCount);
  auto* output = reinterpret_cast<uint8_t*>(samples.data() + startIndex);
  const int sampleCount =
      checkFfmpeg(swr_convert(context_.get(), &output, capacity, input, inputCount), "swr_convert",
                  "damagedFile");
  samples.resize(startIndex + sampleCount * kAudioChannelCount);
}

std::vector<float> AudioResampler::convert(const AVFrame& frame) {
  std::vector<float> samples;
  const InputFormat format{frame.sample_rate, frame.format, frame.ch_layout.nb_channels};
  if (!context_ || format != inputFormat_) {
    if (context_) {
      resample(nullptr, samples);
    }
    configure(frame);
    inputFormat_ = format;
  }
  if (stretch_) {
    const auto addedCount = static_cast<int>(std::lround(*stretch_ * kStretchSampleCount));
    checkFfmpeg(swr_set_compensation(context_.get(), addedCount, kStretchSampleCount),
                "swr_set_compensation", "unsupportedCodec");
  }
  resample(&frame, samples);
  return samples;
}

int64_t AudioResampler::getDelayUs() const {
  return context_ ? swr_get_delay(context_.get(), kMicrosecondsPerSecond) : 0;
}

}  // namespace takedeck
