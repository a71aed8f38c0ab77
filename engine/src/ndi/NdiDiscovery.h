#pragma once

#include <atomic>
#include <thread>

#include "EngineContext.h"
#include "ndi/NdiRuntime.h"

namespace takedeck {

/** Reports the senders on the network for as long as it exists. It searches on its own thread. */
class NdiDiscovery {
 public:
  NdiDiscovery(EventSink& events, std::shared_ptr<NdiRuntime> runtime);
  ~NdiDiscovery();

  /** Repeats the list even if it has not changed. */
  void requestReport() { isReportRequested_ = true; }

 private:
  void findSenders();

  EventSink& events_;
  const std::shared_ptr<NdiRuntime> runtime_;
  std::atomic<bool> isReportRequested_ = true;
  std::atomic<bool> isStopping_ = false;
  std::thread thread_;
};

}  // namespace takedeck
