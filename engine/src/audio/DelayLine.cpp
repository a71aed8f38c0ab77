#include "audio/DelayLine.h"

namespace takedeck {

void DelayLine::process(int delaySampleCount, std::span<float> block) {
  history_.write(writeIndex_, block);
  history_.read(writeIndex_ - delaySampleCount, block);
  if (delaySampleCount != delaySampleCount_) {
    BlockStorage storage;
    const auto previous = std::span(storage).first(block.size());
    history_.read(writeIndex_ - delaySampleCount_, previous);
    crossfadeFrom(previous, block);
    delaySampleCount_ = delaySampleCount;
  }
  writeIndex_ += countSamples(block);
}

void DelayLine::reset(int delaySampleCount) {
  history_.clear();
  delaySampleCount_ = delaySampleCount;
}

}  // namespace takedeck
