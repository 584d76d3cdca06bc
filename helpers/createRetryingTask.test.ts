import {createRetryingTask, RETRY_DELAY_MS} from './createRetryingTask';

beforeEach(() => {
  jest.useFakeTimers();
});

test('repeats a rejected task until it succeeds', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('task failed'));
  await createRetryingTask(task)();
  await jest.advanceTimersByTimeAsync(5 * RETRY_DELAY_MS);
  expect(task).toHaveBeenCalledTimes(2);
});

test('cancels the retry when a trigger comes first', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('task failed'));
  const trigger = createRetryingTask(task);
  await trigger();
  await trigger();
  expect(jest.getTimerCount()).toBe(0);
});
