#pragma once

#include <chrono>
#include <cstdint>
#include <thread>

namespace takedeck {

constexpr int64_t kMicrosecondsPerSecond = 1'000'000;

/** The engine's monotonic time. Any thread may read it. */
class Clock {
 public:
  virtual ~Clock() = default;
  virtual int64_t getTimeUs() const = 0;
  virtual void sleepUntil(int64_t timeUs) = 0;
  /** In simulated time the render thread waits for decoders and encoders and drops nothing. */
  virtual bool isSimulated() const = 0;
};

/** Real time. Any thread may use it. */
class SteadyClock final : public Clock {
 public:
  int64_t getTimeUs() const override {
    const auto elapsed = std::chrono::steady_clock::now().time_since_epoch();
    return std::chrono::duration_cast<std::chrono::microseconds>(elapsed).count();
  }
  void sleepUntil(int64_t timeUs) override {
    std::this_thread::sleep_for(std::chrono::microseconds(timeUs - getTimeUs()));
  }
  bool isSimulated() const override { return false; }
};

}  // namespace takedeck
