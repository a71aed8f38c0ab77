#include "ndi/NdiDiscovery.h"

#include <algorithm>

namespace takedeck {

namespace {

constexpr int kDiscoveryTimeoutMs = 100;

}  // namespace

NdiDiscovery::NdiDiscovery(EventSink& events, std::shared_ptr<NdiRuntime> runtime)
    : events_(events), runtime_(std::move(runtime)), thread_([this] {
        try {
          findSenders();
        } catch (const std::exception& error) {
          events_.emitError(std::string("NDI discovery stopped: ") + error.what());
        }
      }) {}

NdiDiscovery::~NdiDiscovery() {
  isStopping_ = true;
  thread_.join();
}

void NdiDiscovery::findSenders() {
  const auto finder = runtime_->createFinder();
  std::vector<std::string> reportedNames;
  while (!isStopping_) {
    auto names = finder->waitForSenderNames(kDiscoveryTimeoutMs);
    std::ranges::sort(names);
    if (isReportRequested_.exchange(false) || names != reportedNames) {
      reportedNames = names;
      events_.emit("ndiSenders", {{"senderNames", names}});
    }
  }
}

}  // namespace takedeck
