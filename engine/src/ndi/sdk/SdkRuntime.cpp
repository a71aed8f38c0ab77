#include "ndi/NdiRuntime.h"
#include "ndi/sdk/NdiSdk.h"

namespace takedeck {

#ifdef TAKEDECK_HAS_NDI

namespace {

#ifdef TAKEDECK_HAS_ADVANCED_NDI
constexpr bool kIsAdvancedSdk = true;
#else
constexpr bool kIsAdvancedSdk = false;
#endif

/** The standard SDK decodes HX3 only with a decoder of the operating system. */
#ifdef __APPLE__
constexpr bool kHasSystemDecoder = true;
#else
constexpr bool kHasSystemDecoder = false;
#endif

class SdkFinder final : public NdiFinder {
 public:
  std::vector<std::string> waitForSenderNames(int timeoutMs) override {
    NDIlib_find_wait_for_sources(handle_.get(), timeoutMs);
    uint32_t senderCount = 0;
    const auto* senders = NDIlib_find_get_current_sources(handle_.get(), &senderCount);
    std::vector<std::string> names;
    for (const auto& sender : std::span(senders, senderCount)) {
      names.emplace_back(sender.p_ndi_name);
    }
    return names;
  }

 private:
  const NdiHandle<NDIlib_find_instance_t> handle_ =
      ownInstance(NDIlib_find_create_v2(nullptr), NDIlib_find_destroy, "NDIlib_find_create_v2");
};

class SdkRuntime final : public NdiRuntime {
 public:
  bool canReceiveHx3() const override { return kIsAdvancedSdk || kHasSystemDecoder; }
  bool canSendHx3() const override { return kIsAdvancedSdk; }
  std::unique_ptr<NdiFinder> createFinder() override { return std::make_unique<SdkFinder>(); }
  std::unique_ptr<NdiReceiver> createReceiver(const std::string& senderName, NdiMode mode,
                                              NdiBandwidth bandwidth) override {
    return createSdkReceiver(senderName, mode, bandwidth);
  }
  std::unique_ptr<NdiSender> createSender(const std::string& name) override {
    return createSdkSender(name);
  }
};

}  // namespace

// NDIlib_destroy is optional, and would end the SDK for every engine in the process.
std::shared_ptr<NdiRuntime> createNdiRuntime() {
  return NDIlib_initialize() ? std::make_shared<SdkRuntime>() : nullptr;
}

#else

std::shared_ptr<NdiRuntime> createNdiRuntime() {
  return nullptr;
}

#endif

}  // namespace takedeck
