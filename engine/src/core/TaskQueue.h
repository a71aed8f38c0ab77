#pragma once

#include <condition_variable>
#include <deque>
#include <functional>
#include <memory>
#include <mutex>
#include <thread>

namespace takedeck {

/** Runs tasks in order on its own thread. Any thread may post. Tasks must not throw. */
class TaskQueue {
 public:
  TaskQueue();
  /** Runs the remaining tasks. */
  ~TaskQueue();

  void post(std::function<void()> task);

  /** Destroys `object` on the queue's thread, for destructors that block. */
  void dispose(std::shared_ptr<void> object);

  /** Counts waiting tasks and the running one. */
  size_t getPendingCount() const;
  void waitUntilIdle() const;

 private:
  void runTasks();

  mutable std::mutex mutex_;
  mutable std::condition_variable condition_;
  std::deque<std::function<void()>> tasks_;
  size_t pendingCount_ = 0;
  bool isStopping_ = false;
  std::thread thread_;
};

}  // namespace takedeck
