// A PTZ sender for the app's NDI tests. It prints what receivers have sent to it as one JSON object
// a line, on every change, and stops when its standard input closes.

#include "ndi/sdk/NdiSdk.h"

#ifdef TAKEDECK_HAS_NDI

#include <poll.h>
#include <unistd.h>

#include <iostream>

#include "ndi/sdk/NdiSdkTest.h"
#include "ndi/sdk/TestCamera.h"

namespace {

constexpr std::array<uint8_t, 4> kColor{200, 60, 30, 255};
constexpr int kPollIntervalMs = 20;

}  // namespace

int main() {
  const auto runtime = takedeck::test::createIsolatedRuntime();
  takedeck::test::TestCamera camera(kColor);
  camera.announcePtzSupport();

  takedeck::Json lastState;
  pollfd input{.fd = STDIN_FILENO, .events = POLLIN, .revents = 0};
  while (poll(&input, 1, kPollIntervalMs) == 0) {
    const auto tally = camera.getTally();
    const takedeck::Json state{{"isOnProgram", tally.on_program},
                               {"isOnPreview", tally.on_preview},
                               {"commandXml", camera.getCommands()}};
    if (state != lastState) {
      std::cout << state << '\n' << std::flush;
      lastState = state;
    }
  }
}

#endif
