import {createCoalescedTask} from './createCoalescedTask';

export const RETRY_DELAY_MS = 10_000;

/** Like `createCoalescedTask`, but a run that rejects is repeated after `RETRY_DELAY_MS`. The trigger never rejects. */
export function createRetryingTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const trigger = createCoalescedTask(async () => {
    clearTimeout(retryTimer);
    try {
      await task();
    } catch {
      retryTimer = setTimeout(trigger, RETRY_DELAY_MS);
    }
  });
  return trigger;
}
