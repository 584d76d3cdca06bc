import {RETRY_DELAY_MS} from '../helpers/createRetryingTask';
import {createFakeDevice} from '../test/fakes/createFakeDevice';
import {rejectCalls} from '../test/fakes/serviceFaults';
import {launchStore, settleStore} from '../test/launchStore';
import {selectSettings, settingsChanged} from './settings';

async function loadStoredSettings(device) {
  const app = await launchStore(device);
  return app.select(selectSettings);
}

test('a read that fails once is repeated', async () => {
  const device = createFakeDevice({settings: {fps: 24}});
  const endFault = rejectCalls(device.keyValueStorage, 'getItem');
  const settings = loadStoredSettings(device);
  endFault();
  expect((await settings).fps).toBe(24);
});

test('a record that cannot be read is not overwritten', async () => {
  const device = createFakeDevice({settings: {fps: 24}});
  const endFault = rejectCalls(device.keyValueStorage, 'getItem');
  const app = await launchStore(device);
  await app.run(settingsChanged({container: 'mp4'}));
  await settleStore(50);
  endFault();
  expect((await loadStoredSettings(device)).fps).toBe(24);
});

test('a malformed record is replaced', async () => {
  const device = createFakeDevice();
  device.keyValueStorage.items.set('persist:settings', '{"fps":"6');
  const app = await launchStore(device);
  await app.run(settingsChanged({fps: 24}));
  await settleStore(50);
  expect((await loadStoredSettings(device)).fps).toBe(24);
});

test('a failed write is repeated with the newest value', async () => {
  const app = await launchStore();
  const endFault = rejectCalls(app.keyValueStorage, 'setItem');
  for (const fps of [24, 60]) {
    await app.run(settingsChanged({fps}));
    await settleStore(50);
  }
  endFault();
  await settleStore(RETRY_DELAY_MS);
  expect((await loadStoredSettings(app.device)).fps).toBe(60);
});
