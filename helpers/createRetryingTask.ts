import {createCoalescedTask} from './createCoalescedTask';

export const RETRY_DELAY_MS = 10_000;

/** Like `createCoalescedTask`, but a run that rejects is repeated after `getDelayMs()`. The trigger never rejects. */
export function createRetryingTask(
  task: () => Promise<void>,
  getDelayMs: () => number = () => RETRY_DELAY_MS,
): () => Promise<void> {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const trigger = createCoalescedTask(async () => {
    clearTimeout(retryTimer);
    try {
      await task();
    } catch {
      retryTimer = setTimeout(trigger, getDelayMs());
    }
  });
  return trigger;
}
