// The engine on Linux: commands are JSON lines on stdin, events are JSON lines on stdout.

#include <csignal>
#include <cstdlib>
#include <iostream>

#include "Engine.h"
#include "MonitorChannel.h"
#include "PushChannel.h"
#include "video/EglContext.h"

using namespace takedeck;

int main() {
  // A receiver that disconnects must fail its output, not terminate the process.
  std::signal(SIGPIPE, SIG_IGN);
  // Reading a command must not flush stdout, which the engine's threads write to.
  std::cin.tie(nullptr);

  const char* caFilePath = std::getenv("SSL_CERT_FILE");
  Engine engine(
      {.clock = std::make_shared<SteadyClock>(),
       .createGlContext = [] { return std::make_unique<EglContext>(); },
       .videoEncoderName = "libx264",
       .caFilePath = caFilePath != nullptr ? caFilePath : "/etc/ssl/certs/ca-certificates.crt"},
      [](const std::string& eventJson) { std::cout << eventJson << '\n'
                                                   << std::flush; });
  const PushChannel pushChannel(engine.getPushedInputs());

  for (std::string line; std::getline(std::cin, line);) {
    try {
      if (!handleMonitorCommand(engine.getMonitors(),
                                Json::parse(line, nullptr, /*allow_exceptions=*/false))) {
        engine.sendCommand(line);
      }
    } catch (const std::exception& error) {
      std::cerr << "Invalid monitor command: " << error.what() << '\n';
    }
  }
  return EXIT_SUCCESS;
}
