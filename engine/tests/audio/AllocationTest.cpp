#include <cstdlib>

#include "audio/MixerFixture.h"

namespace {

thread_local int64_t allocationCount = 0;

}  // namespace

// These replace the allocation functions of the whole test executable.
void* operator new(size_t size, const std::nothrow_t& /*tag*/) noexcept {
  ++allocationCount;
  return std::malloc(std::max<size_t>(size, 1));
}

void* operator new(size_t size) {
  void* memory = operator new(size, std::nothrow);
  if (memory == nullptr) {
    throw std::bad_alloc();
  }
  return memory;
}

[[gnu::noinline]] void operator delete(void* memory) noexcept {
  std::free(memory);
}

void operator delete(void* memory, size_t /*size*/) noexcept {
  operator delete(memory);
}

namespace takedeck::test {

class AllocationTest : public MixerFixture {
 protected:
  int64_t countAllocationsOfNextBlock() {
    const std::vector<float> input(tick.getSampleCount() * kAudioChannelCount, kAmplitude);
    const int64_t initialCount = allocationCount;
    mixer.mix(tick, sceneState, [&input](const std::string&) { return std::span(input); });
    return allocationCount - initialCount;
  }
};

TEST_F(AllocationTest, AllocatesOnlyForTheLevelsEventWhileEverySettingChanges) {
  // At 60 fps, every second block is followed by an event.
  tick.format.frameRate = 60;
  updateMix({{"isMonitorEnabled", true}, {"masterGain", 50}});
  updateChannel({{"inputId", "an identifier too long for the small string optimization"}}, 1);
  updateChannel({{"soloGain", 1}}, 2);
  updateChannel(
      {{"delayMs", 250}, {"equalizer", readEqualizerFixture()["cases"]["allBands"]["equalizer"]}},
      2);

  EXPECT_EQ(countAllocationsOfNextBlock(), 0);
  EXPECT_GT(countAllocationsOfNextBlock(), 0);
}

}  // namespace takedeck::test
