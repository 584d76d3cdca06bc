import {createCoalescedTask} from './createCoalescedTask';

test('triggers during a run cause one more run', async () => {
  const task = jest.fn(async () => {});
  const trigger = createCoalescedTask(task);
  await Promise.all([trigger(), trigger(), trigger()]);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not block the next trigger', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed'));
  const trigger = createCoalescedTask(task);
  await expect(trigger()).rejects.toThrow('failed');
  await trigger();
  expect(task).toHaveBeenCalledTimes(2);
});
