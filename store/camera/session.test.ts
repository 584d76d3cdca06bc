import {CodedError} from '../../domain/errors';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {launchApp, runAction} from '../../test/launchApp';
import {closeScreen, openScreen} from '../navigation';
import {settingsChanged} from '../settings';
import {selectCurrentPlan, selectSessionStatus} from './selectors';

function rejectSessions(recorder, code, isRejected) {
  const {configureSession} = recorder;
  recorder.configureSession = config =>
    isRejected(config)
      ? Promise.reject(new CodedError(code, 'rejected'))
      : configureSession(config);
}

const getFormatIds = recorder =>
  recorder.sessionConfig.streams.map(({formatId}) => formatId);

test('configures the best candidate at launch', async () => {
  const {recorder} = await launchApp();
  expect(getFormatIds(recorder)).toEqual(['3840x2160@30']);
});

test('does not open the camera without permission', async () => {
  const {recorder} = await launchApp(
    createFakeDevice({permissions: {camera: 'denied'}}),
  );
  expect(recorder.sessionConfig).toBeNull();
});

test('tries the next candidate when the cost is exceeded', async () => {
  const device = createFakeDevice({settings: {lastMode: 'dualRear'}});
  const {recorder} = await launchApp(device, services =>
    rejectSessions(services.recorder, 'session/costExceeded', config =>
      config.streams[1].formatId.startsWith('3840'),
    ),
  );
  expect(getFormatIds(recorder)).toEqual(['1920x1080@60', '1920x1440@60']);
});

test('falls back to Single when every dual candidate is rejected', async () => {
  const device = createFakeDevice({settings: {lastMode: 'dualRear'}});
  const {store} = await launchApp(device, ({recorder}) =>
    rejectSessions(
      recorder,
      'session/unsupported',
      config => config.streams.length === 2,
    ),
  );
  expect(selectCurrentPlan(store.getState())).toMatchObject({
    mode: 'single',
    downgradeReasons: ['mode/hardware'],
  });
});

test('reports a failure when every candidate is rejected', async () => {
  const {store} = await launchApp(createFakeDevice(), ({recorder}) =>
    rejectSessions(recorder, 'session/unsupported', () => true),
  );
  expect(selectSessionStatus(store.getState())).toBe('failed');
});

test('releases the session in the background', async () => {
  const {recorder, appLifecycle} = await launchApp();
  await runAction(() => appLifecycle.emitForeground(false));
  expect(recorder.sessionConfig).toBeNull();
});

test('configures the session again in the foreground', async () => {
  const {recorder, appLifecycle} = await launchApp();
  await runAction(() => appLifecycle.emitForeground(false));
  await runAction(() => appLifecycle.emitForeground(true));
  expect(recorder.sessionConfig).not.toBeNull();
});

test('releases the session for the duration of playback', async () => {
  const {recorder, store} = await launchApp();
  await runAction(() =>
    store.dispatch(
      openScreen({
        name: 'Player',
        params: {takeId: 'a', orientation: 'portrait'},
      }),
    ),
  );
  expect(recorder.sessionConfig).toBeNull();
  await runAction(() => store.dispatch(closeScreen('Player')));
  expect(recorder.sessionConfig).not.toBeNull();
});

test('keeps the session when a setting changes only the output', async () => {
  const {recorder, store} = await launchApp();
  const configureSession = jest.spyOn(recorder, 'configureSession');
  await runAction(() =>
    store.dispatch(
      settingsChanged({container: 'mp4', bitratePreset: 'dataSaver'}),
    ),
  );
  expect(configureSession).not.toHaveBeenCalled();
});

test('ends on the last of several rapid mode changes', async () => {
  const {recorder, store} = await launchApp();
  await runAction(() =>
    ['dualRear', 'single', 'frontBack'].forEach(lastMode =>
      store.dispatch(settingsChanged({lastMode})),
    ),
  );
  expect(recorder.sessionConfig.streams.map(({cameraId}) => cameraId)).toEqual([
    'front',
    'wide',
  ]);
});

test('replaces the cached capabilities at launch', async () => {
  const device = createFakeDevice();
  await launchApp(device);
  device.hardware.concurrentCameraSets = [];
  await launchApp(device);
  const {capabilities} = JSON.parse(
    device.keyValueStorage.items.get('persist:camera'),
  );
  expect(JSON.parse(capabilities)).toMatchObject({
    multiCam: false,
    frontBackSupported: false,
  });
});
