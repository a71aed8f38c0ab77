#pragma once

#include <thread>

#include "source/live/PushedInputs.h"

namespace takedeck {

/**
 * Passes the pictures and sound on file descriptor 4 to the engine, on its own thread.
 *
 * A message is two little-endian 32-bit sizes, a JSON header of the first size and a payload of the
 * second. dev/engine/host-engine.ts has the headers' fields.
 */
class PushChannel {
 public:
  explicit PushChannel(PushedInputs& inputs);
  ~PushChannel();

 private:
  void readMessages();

  PushedInputs& inputs_;
  std::thread thread_;
};

}  // namespace takedeck
