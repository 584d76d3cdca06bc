import {createFakeDevice} from '../test/fakes/createFakeDevice';
import {rejectCalls, setFreeBytes} from '../test/fakes/serviceFaults';
import {launchStore} from '../test/launchStore';
import {refreshFreeBytes, selectFreeBytes, selectStorageLevel} from './storage';

function launchWithFreeBytes(freeBytes, options = {}) {
  const device = createFakeDevice(options);
  setFreeBytes(device.fileSystem, freeBytes);
  return launchStore(device);
}

test.each([
  [499_999_999, 'full'],
  [500_000_000, 'low'],
  [1_000_000_000, 'normal'],
])('%d free bytes are %s at 1080p', async (freeBytes, expected) => {
  const app = await launchWithFreeBytes(freeBytes);
  expect(app.select(selectStorageLevel)).toBe(expected);
});

test('storage is low within three minutes of the automatic stop', async () => {
  const app = await launchWithFreeBytes(3e9, {
    isPro: true,
    settings: {resolution: '4k'},
  });
  expect(app.select(selectStorageLevel)).toBe('low');
});

test('storage is low, not full, while a take runs below 500 MB', async () => {
  const app = await launchWithFreeBytes(510e6);
  await app.startTake(10_000);
  expect(app.select(selectFreeBytes)).toBe(470e6);
  expect(app.select(selectStorageLevel)).toBe('low');
});

test('a failed query keeps the previous figure', async () => {
  const app = await launchWithFreeBytes(2e9);
  rejectCalls(app.fileSystem, 'getFreeBytes');
  await app.run(refreshFreeBytes());
  expect(app.select(selectFreeBytes)).toBe(2e9);
});
