#include "core/TaskQueue.h"

namespace takedeck {

TaskQueue::TaskQueue() : thread_([this] { runTasks(); }) {}

TaskQueue::~TaskQueue() {
  {
    const std::lock_guard lock(mutex_);
    isStopping_ = true;
  }
  condition_.notify_all();
  thread_.join();
}

void TaskQueue::post(std::function<void()> task) {
  {
    const std::lock_guard lock(mutex_);
    tasks_.push_back(std::move(task));
    ++pendingCount_;
  }
  condition_.notify_all();
}

void TaskQueue::dispose(std::shared_ptr<void> object) {
  post([object = std::move(object)]() mutable { object.reset(); });
}

size_t TaskQueue::getPendingCount() const {
  const std::lock_guard lock(mutex_);
  return pendingCount_;
}

void TaskQueue::waitUntilIdle() const {
  std::unique_lock lock(mutex_);
  condition_.wait(lock, [this] { return pendingCount_ == 0; });
}

void TaskQueue::runTasks() {
  std::unique_lock lock(mutex_);
  while (true) {
    condition_.wait(lock, [this] { return isStopping_ || !tasks_.empty(); });
    if (tasks_.empty()) {
      return;
    }
    auto task = std::move(tasks_.front());
    tasks_.pop_front();
    lock.unlock();
    task();
    task = nullptr;
    lock.lock();
    --pendingCount_;
    condition_.notify_all();
  }
}

}  // namespace takedeck
