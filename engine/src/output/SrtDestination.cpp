#include "output/SrtDestination.h"

#include <cerrno>

#include "core/EngineError.h"
#include "output/ServerAddress.h"
#include "protocol/SrtLimits.h"

namespace takedeck {

namespace {

constexpr size_t kMaxStreamIdLength = 512;

/**
 * FFmpeg reports libsrt's own timeout and a rejection as the same error. Its timeout is the shorter
 * one, so that ETIMEDOUT means no answer and any other error is an answer.
 */
constexpr int64_t kFfmpegTimeoutUs = 5 * kMicrosecondsPerSecond;
constexpr int kLibsrtConnectTimeoutMs = 60'000;

constexpr int kPayloadByteCount = 1316;
/** libsrt divides its buffer size by this to get a packet count. */
constexpr int kBufferSlotByteCount = 1472;
/** Each video and audio frame ends in a partly filled packet. */
constexpr int kPartialPacketsPerSecond = 110;
constexpr int kSendBufferMarginMs = 500;

}  // namespace

void SrtDestination::validateSecrets() const {
  if (!settings_.passphrase.empty() && !isValidSrtPassphrase(settings_.passphrase)) {
    throw EngineError("invalidDestination", "passphrase must have 10 to 79 bytes and no NUL");
  }
  validateText(settings_.streamId, "streamId", kMaxStreamIdLength);
}

/** A small buffer makes writes block on a slow link, so that the queue drops whole frames. */
int64_t SrtDestination::getSendBufferByteCount() const {
  const int64_t packetsPerSecond =
      settings_.bitrateKbps * 1000 / 8 / kPayloadByteCount + kPartialPacketsPerSecond;
  return packetsPerSecond * (settings_.latencyMs + kSendBufferMarginMs) / 1000 *
         kBufferSlotByteCount;
}

FfmpegPtr<AVIOContext> SrtDestination::open(const AVIOInterruptCB& interruptCallback) {
  const auto address = parseServerAddress(settings_.url);
  if (address.scheme != "srt" || address.port < 0) {
    throw EngineError("invalidDestination", "url must have the form srt://host:port");
  }
  validateSecrets();
  if (!address.isResolvable()) {
    throw EngineError("hostNotFound", "The host of url has no address");
  }

  FfmpegOptions options{{"mode", "caller"},
                        {"srt_streamid", settings_.streamId},
                        {"latency", std::to_string(settings_.latencyMs * 1000)},
                        {"pkt_size", std::to_string(kPayloadByteCount)},
                        {"sndbuf", std::to_string(getSendBufferByteCount())},
                        // libsrt would drop parts of frames and hide the congestion.
                        {"snddropdelay", "-1"},
                        {"timeout", std::to_string(kFfmpegTimeoutUs)},
                        {"connect_timeout", std::to_string(kLibsrtConnectTimeoutMs)}};
  if (!settings_.passphrase.empty()) {
    options.set("passphrase", settings_.passphrase);
  }
  // The query is left out, because its parameters would override the options.
  const auto url = "srt://" + address.formatAuthority();
  AVIOContext* output = nullptr;
  const int result =
      avio_open2(&output, url.c_str(), AVIO_FLAG_WRITE, &interruptCallback, options.getAddress());
  const char* rejectionCode = settings_.passphrase.empty() ? "rejected" : "wrongPassphrase";
  checkFfmpeg(result, "avio_open2", result == AVERROR(ETIMEDOUT) ? "timeout" : rejectionCode);
  return FfmpegPtr<AVIOContext>(output);
}

FfmpegOptions SrtDestination::getMuxerOptions() const {
  return {// With its length, a receiver can decode a picture before the next one begins.
          {"omit_video_pes_length", "0"},
          // One audio frame per PES packet: the muxer collects frames for half of `max_delay`.
          {"pes_payload_size", "0"},
          {"max_delay", "40000"},
          {"flush_packets", "1"}};
}

}  // namespace takedeck
