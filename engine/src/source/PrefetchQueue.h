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
 * `Reader` has `void seek(Request)` and `Item readItem()`. Reading starts with the first seek.
 */
template <typename Reader>
class PrefetchQueue {
 public:
  using Item = typename Reader::Item;
  using Request = typename Reader::Request;

  PrefetchQueue(Reader reader, size_t capacity)
      : reader_(std::move(reader)), capacity_(capacity), thread_([this] { runReader(); }) {}

  ~PrefetchQueue() {
    changeState([this] { isStopping_ = true; });
    thread_.join();
  }

  /** Discards the queued items. A seek that has not started yet is replaced. */
  void seek(const Request& request) {
    changeState([&] {
      items_.clear();
      request_ = request;
      isStarted_ = true;
    });
  }

  /** With 0, only the first item after each seek is read. */
  void setCapacity(size_t capacity) {
    const std::lock_guard lock(mutex_);
    if (std::exchange(capacity_, capacity) < capacity) {
      condition_.notify_all();
    }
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
    condition_.wait(lock, [this] {
      return isStopping_ || request_ || (isStarted_ && items_.size() < capacity_);
    });
    if (isStopping_) {
      return false;
    }
    const auto request = std::exchange(request_, std::nullopt);
    lock.unlock();

    if (request) {
      reader_.seek(*request);
    }
    auto item = reader_.readItem();
    changeState([&] {
      if (!request_) {
        items_.push_back(std::move(item));
      }
    });
    return true;
  }

  Reader reader_;
  size_t capacity_;
  std::mutex mutex_;
  std::condition_variable condition_;
  std::deque<Item> items_;
  std::optional<Request> request_;
  std::optional<std::string> errorCode_;
  bool isStarted_ = false;
  bool isStopping_ = false;
  std::thread thread_;
};

}  // namespace takedeck
