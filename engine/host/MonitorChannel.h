#pragma once

#include "video/MonitorPresenter.h"

namespace takedeck {

/**
 * Handles the host's own commands `attachMonitor` and `detachMonitor`, and returns false for
 * others.
 *
 * Each picture goes to file descriptor 3 as three little-endian 32-bit integers (monitor id, width,
 * height) followed by its RGBA rows.
 */
bool handleMonitorCommand(MonitorPresenter& monitors, const Json& command);

}  // namespace takedeck
