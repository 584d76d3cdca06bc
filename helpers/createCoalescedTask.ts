/**
 * Returns a trigger that never runs `task` concurrently. All triggers during a
 * run cause one more run after it, so `task` must read its input when it runs.
 */
export function createCoalescedTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let isRunning = false;
  let isRequested = false;
  return async () => {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (isRequested) {
        isRequested = false;
        await task();
      }
    } finally {
      isRunning = false;
    }
  };
}
