/**
 * Wraps the async function `task` so that its runs never overlap. All calls made during a run
 * share the one run that follows it.
 */
export function createSerialTask(task) {
  let lastRun = null;
  let isRunQueued = false;

  async function runAfter(previousRun) {
    await Promise.allSettled([previousRun]);
    isRunQueued = false;
    return task();
  }

  return function queueRun() {
    if (!isRunQueued) lastRun = runAfter(lastRun);
    isRunQueued = true;
    return lastRun;
  };
}
