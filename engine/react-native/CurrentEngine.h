#pragma once

#include <memory>
#include <string>

#include "Engine.h"

/**
 * How video views and capture code reach the engine. The system creates them, so nobody can pass it
 * in, and they may outlive it when JavaScript reloads. Any thread may call these functions.
 */
namespace takedeck {

/** Called by NativeMediaEngine, which owns the engine. */
void setCurrentEngine(std::weak_ptr<Engine> engine);

/** Returns null while there is no engine. Do not store the result. */
std::shared_ptr<Engine> getCurrentEngine();

/** Lives as long as the process, so an audio callback may keep a plain pointer to it. */
const std::shared_ptr<MonitorAudioQueue>& getMonitorAudioQueue();

/** Returns false if there is no engine, or if it does not use `picture` or finds it invalid. */
bool pushPicture(const std::string& sourceId, const PushedPicture& picture);

/** Returns false if there is no engine, or if it does not use `audio` or finds it invalid. */
bool pushAudio(const std::string& deviceId, const PushedAudio& audio);

}  // namespace takedeck
