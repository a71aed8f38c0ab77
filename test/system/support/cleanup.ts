import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const cleanupTasks: (() => unknown)[] = [];

/** Runs `task` after the current test, before the tasks that were added earlier. */
export function addCleanup(task: () => unknown) {
  cleanupTasks.unshift(task);
}

afterEach(async () => {
  for (const task of cleanupTasks.splice(0)) {
    await task();
  }
}, 30_000);

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'takedeck-test-'));
  addCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
