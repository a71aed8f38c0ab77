#include "source/live/SrtSocket.h"

#include <netdb.h>
#include <srt/srt.h>

#include "core/EngineError.h"

namespace takedeck {

namespace {

void checkSrt(int result, const char* operation) {
  if (result == SRT_ERROR) {
    throw EngineError("listenFailed",
                      std::string(operation) + " failed: " + srt_getlasterror_str());
  }
}

template <typename Value>
void setOption(SRTSOCKET handle, SRT_SOCKOPT option, Value value) {
  checkSrt(srt_setsockflag(handle, option, &value, sizeof(value)), "srt_setsockflag");
}

auto parseAddress(const SrtListenerSettings& settings) {
  const addrinfo hints{.ai_flags = AI_NUMERICHOST | AI_NUMERICSERV, .ai_socktype = SOCK_DGRAM};
  addrinfo* address = nullptr;
  if (getaddrinfo(settings.bindAddress.c_str(), std::to_string(settings.port).c_str(), &hints,
                  &address) != 0) {
    throw EngineError("listenFailed",
                      "bindAddress must be numeric, received " + settings.bindAddress);
  }
  return std::unique_ptr<addrinfo, void (*)(addrinfo*)>(address, freeaddrinfo);
}

}  // namespace

// libsrt counts srt_startup calls, and runs until as many srt_cleanup calls have followed.
SrtSocket::SrtSocket(int32_t handle) : handle_(handle) {
  srt_startup();
  pollHandle_ = srt_epoll_create();
  const int events = SRT_EPOLL_IN | SRT_EPOLL_ERR;
  srt_epoll_add_usock(pollHandle_, handle_, &events);
}

SrtSocket::~SrtSocket() {
  srt_epoll_release(pollHandle_);
  srt_close(handle_);
  srt_cleanup();
}

std::unique_ptr<SrtSocket> SrtSocket::openListener(const SrtListenerSettings& settings) {
  const auto address = parseAddress(settings);
  // Failures are reported as events, not on stderr.
  srt_setloglevel(LOG_CRIT);
  srt_startup();
  auto listener = std::make_unique<SrtSocket>(srt_create_socket());
  srt_cleanup();

  // Accepted sockets inherit these options.
  const SRTSOCKET handle = listener->handle_;
  setOption(handle, SRTO_RCVSYN, false);
  setOption(handle, SRTO_LATENCY, settings.latencyMs);
  setOption(handle, SRTO_ENFORCEDENCRYPTION, true);
  if (address->ai_family == AF_INET6) {
    setOption(handle, SRTO_IPV6ONLY, 0);
  }
  checkSrt(srt_setsockflag(handle, SRTO_PASSPHRASE, settings.passphrase.data(),
                           static_cast<int>(settings.passphrase.size())),
           "srt_setsockflag");
  checkSrt(srt_bind(handle, address->ai_addr, static_cast<int>(address->ai_addrlen)), "srt_bind");
  checkSrt(srt_listen(handle, /*backlog=*/2), "srt_listen");
  return listener;
}

int SrtSocket::getPort() const {
  // The port has the same position in IPv4 and IPv6 addresses.
  sockaddr_in6 address{};
  int addressSize = sizeof(address);
  checkSrt(srt_getsockname(handle_, reinterpret_cast<sockaddr*>(&address), &addressSize),
           "srt_getsockname");
  return ntohs(address.sin6_port);
}

std::unique_ptr<SrtSocket> SrtSocket::acceptCaller() {
  // srt_accept fails by throwing internally, which is too slow to do for every message.
  SRT_EPOLL_EVENT event{};
  if (srt_epoll_uwait(pollHandle_, &event, 1, 0) <= 0) {
    return nullptr;
  }
  const SRTSOCKET handle = srt_accept(handle_, nullptr, nullptr);
  return handle == SRT_INVALID_SOCK ? nullptr : std::make_unique<SrtSocket>(handle);
}

void SrtSocket::waitUntilReadable(int timeoutMs) {
  SRT_EPOLL_EVENT event{};
  srt_epoll_uwait(pollHandle_, &event, 1, timeoutMs);
}

int SrtSocket::receiveMessage(std::span<uint8_t> buffer) {
  const int byteCount =
      srt_recvmsg(handle_, reinterpret_cast<char*>(buffer.data()), static_cast<int>(buffer.size()));
  if (byteCount > 0) {
    return byteCount;
  }
  return byteCount == SRT_ERROR && srt_getlasterror(nullptr) == SRT_EASYNCRCV ? 0 : -1;
}

LinkStats SrtSocket::takeStats() {
  SRT_TRACEBSTATS stats{};
  srt_bstats(handle_, &stats, /*clear=*/1);
  const auto packetCount = static_cast<double>(stats.pktRecvUnique + stats.pktRcvDrop);
  return {.bitrateKbps = stats.mbpsRecvRate * 1000,
          .roundTripMs = stats.msRTT,
          .lossPercent = std::min(100.0, 100 * stats.pktRcvLoss / std::max(1.0, packetCount)),
          .droppedPacketCount = stats.pktRcvDrop};
}

}  // namespace takedeck
