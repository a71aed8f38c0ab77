#pragma once

#include <condition_variable>
#include <deque>
#include <memory>
#include <mutex>
#include <optional>
#include <string>
#include <thread>
#include <utility>

#include "core/EngineError.h"

namespace takedeck {

/**
 * Runs a `Reader` ahead of playback on its own thread. The render thread consumes the items.
 * `Reader` has a type `Item`, `void seek(int64_t positionUs)` and `Item readItem()`.
 */
template <typename Reader>
class PrefetchQueue {
 public:
  using Item = typename Reader::Item;

  PrefetchQueue(Reader reader, size_t capacity)
      : reader_(std::move(reader)), capacity_(capacity), thread_([this] { runReader(); }) {}

  ~PrefetchQueue() {
    changeState([this] { isStopping_ = true; });
    thread_.join();
  }

  /** Discards the queued items. A seek that has not started yet is replaced. */
  void seek(int64_t positionUs) {
    changeState([&] {
      items_.clear();
      seekPositionUs_ = positionUs;
    });
  }

  /** Returns the next item, valid until `pop` or `seek`, or null if there is none yet. */
  const Item* peek(bool shouldWait) {
    std::unique_lock lock(mutex_);
    if (shouldWait) {
      condition_.wait(lock, [this] { return !items_.empty() || errorCode_; });
    }
    return items_.empty() ? nullptr : &items_.front();
  }

  void pop() {
    changeState([this] { items_.pop_front(); });
  }

  /** Returns the code of the failure that stopped the reader. */
  std::optional<std::string> getErrorCode() {
    const std::lock_guard lock(mutex_);
    return errorCode_;
  }

 private:
  template <typename Change>
  void changeState(Change change) {
    const std::lock_guard lock(mutex_);
    change();
    condition_.notify_all();
  }

  void runReader() {
    try {
      while (prefetchItem()) {
      }
    } catch (const std::exception& error) {
      changeState([&] { errorCode_ = takedeck::getErrorCode(error, "damagedFile"); });
    }
  }

  bool prefetchItem() {
    std::unique_lock lock(mutex_);
    condition_.wait(lock, [this] { return isStopping_ || items_.size() < capacity_; });
    if (isStopping_) {
      return false;
    }
    const auto positionUs = std::exchange(seekPositionUs_, std::nullopt);
    lock.unlock();

    if (positionUs) {
      reader_.seek(*positionUs);
    }
    auto item = reader_.readItem();
    changeState([&] {
      if (!seekPositionUs_) {
        items_.push_back(std::move(item));
      }
    });
    return true;
  }

  Reader reader_;
  const size_t capacity_;
  std::mutex mutex_;
  std::condition_variable condition_;
  std::deque<Item> items_;
  std::optional<int64_t> seekPositionUs_ = 0;
  std::optional<std::string> errorCode_;
  bool isStopping_ = false;
  std::thread thread_;
};

}  // namespace takedeck
