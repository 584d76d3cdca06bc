import {createDefaultSettings} from '../domain/settings';
import {createFakeDevice} from '../test/fakes/createFakeDevice';
import {launchStore, settleStore} from '../test/launchStore';
import {selectSettings, settingsChanged} from './settings';

const fallbacks = {...createDefaultSettings('mov'), isTelemetryEnabled: false};

/** redux-persist stores an object whose values are JSON texts. */
async function loadSettings(storedText) {
  const device = createFakeDevice();
  device.keyValueStorage.items.set('persist:settings', storedText);
  const app = await launchStore(device);
  return app.select(selectSettings);
}

test('the first launch has the defaults', async () => {
  const app = await launchStore();
  expect(app.select(selectSettings)).toMatchObject(
    createDefaultSettings('mov'),
  );
});

test('a change survives a relaunch', async () => {
  const firstApp = await launchStore();
  await firstApp.run(settingsChanged({fps: 60}));
  await settleStore(50);
  const app = await launchStore(firstApp.device);
  expect(app.select(selectSettings).fps).toBe(60);
});

test('missing fields get their fallbacks', async () => {
  expect(await loadSettings(JSON.stringify({fps: '24'}))).toMatchObject({
    ...fallbacks,
    fps: 24,
  });
});

test.each([
  ['resolution', '"8k"'],
  ['fps', '"60"'],
  ['stabilization', 'null'],
  ['timelapseIntervalSec', '0.1'],
  ['lutIntensity', '{"value":1}'],
  ['bitratePreset', '"ma'],
  ['isTelemetryEnabled', 'fal'],
])('an invalid %s of %s falls back alone', async (field, text) => {
  const storedText = JSON.stringify({[field]: text, container: '"mp4"'});
  expect(await loadSettings(storedText)).toMatchObject({
    ...fallbacks,
    container: 'mp4',
  });
});

test('an unknown field is dropped', async () => {
  expect(
    await loadSettings(JSON.stringify({theme: '"light"'})),
  ).not.toHaveProperty('theme');
});

test.each(['{"fps":"6', 'null', '[]', '42', ''])(
  'the unreadable record %j loads the fallbacks',
  async storedText => {
    expect(await loadSettings(storedText)).toMatchObject(fallbacks);
  },
);
