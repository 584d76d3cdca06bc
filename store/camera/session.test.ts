import {CodedError} from '../../domain/errors';
import {createDeferred} from '../../test/createDeferred';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {launchStore, settleStore} from '../../test/launchStore';
import {openScreen, screenClosed} from '../navigation';
import {requestPermission} from '../permissions';
import {settingsChanged} from '../settings';
import {toastExpired} from '../toast';
import {
  selectCapabilities,
  selectCurrentPlan,
  selectSessionStatus,
} from './selectors';
import {chooseMode, restartSession} from './session';

const PLAYER = {name: 'Player', params: {takeId: 'a', orientation: 'portrait'}};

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
  const {recorder} = await launchStore();
  expect(getFormatIds(recorder)).toEqual(['3840x2160@30']);
});

test('does not open the camera without permission', async () => {
  const {recorder} = await launchStore(
    createFakeDevice({permissions: {camera: 'denied'}}),
  );
  expect(recorder.sessionConfig).toBeNull();
});

test('tries the next candidate when the cost is exceeded', async () => {
  const device = createFakeDevice({settings: {lastMode: 'dualRear'}});
  const {recorder} = await launchStore(device, services =>
    rejectSessions(services.recorder, 'session/costExceeded', config =>
      config.streams[1].formatId.startsWith('3840'),
    ),
  );
  expect(getFormatIds(recorder)).toEqual(['1920x1080@60', '1920x1440@60']);
});

describe('when every dual candidate is rejected', () => {
  async function launchWithRejectedDual() {
    const camera = {isDualRejected: true};
    const device = createFakeDevice({settings: {lastMode: 'dualRear'}});
    const app = await launchStore(device, ({recorder}) =>
      rejectSessions(
        recorder,
        'session/unsupported',
        config => camera.isDualRejected && config.streams.length === 2,
      ),
    );
    return {app, camera};
  }

  test('falls back to Single', async () => {
    const {app} = await launchWithRejectedDual();
    expect(app.select(selectCurrentPlan)).toMatchObject({
      mode: 'single',
      downgradeReasons: ['mode/hardware'],
    });
  });

  test('choosing the mode again retries it', async () => {
    const {app, camera} = await launchWithRejectedDual();
    camera.isDualRejected = false;
    await app.run(chooseMode('dualRear'));
    expect(app.recorder.sessionConfig.streams).toHaveLength(2);
  });

  test('a failed retry shows the downgrade again', async () => {
    const {app} = await launchWithRejectedDual();
    await app.run(toastExpired());
    await app.run(chooseMode('dualRear'));
    expect(app.getToastCode()).toBe('format/downgraded');
  });
});

test('Retry after a failed hardware query configures one session', async () => {
  const app = await launchStore(createFakeDevice(), ({recorder}) =>
    jest
      .spyOn(recorder, 'getHardwareInfo')
      .mockRejectedValueOnce(new Error('failed')),
  );
  const result = createDeferred();
  const configureSession = jest
    .spyOn(app.recorder, 'configureSession')
    .mockReturnValue(result.promise);
  await app.run(restartSession());
  result.resolve({streamSizes: [{width: 2160, height: 3840}]});
  await settleStore();
  expect(configureSession).toHaveBeenCalledTimes(1);
});

test('reports a failure when every candidate is rejected', async () => {
  const {store} = await launchStore(createFakeDevice(), ({recorder}) =>
    rejectSessions(recorder, 'session/unsupported', () => true),
  );
  expect(selectSessionStatus(store.getState())).toBe('failed');
});

test('releases the session in the background', async () => {
  const app = await launchStore();
  await app.setForeground(false);
  expect(app.recorder.sessionConfig).toBeNull();
});

test('configures the session again in the foreground', async () => {
  const app = await launchStore();
  await app.setForeground(false);
  await app.setForeground(true);
  expect(app.recorder.sessionConfig).not.toBeNull();
});

test('releases the session during playback', async () => {
  const app = await launchStore();
  await app.run(openScreen(PLAYER));
  expect(app.recorder.sessionConfig).toBeNull();
});

test('configures the session again after playback', async () => {
  const app = await launchStore();
  await app.run(openScreen(PLAYER));
  await app.run(screenClosed('Player'));
  expect(app.recorder.sessionConfig).not.toBeNull();
});

test('keeps the session when a setting changes only the output', async () => {
  const app = await launchStore();
  const configureSession = jest.spyOn(app.recorder, 'configureSession');
  await app.run(
    settingsChanged({container: 'mp4', bitratePreset: 'dataSaver'}),
  );
  expect(configureSession).not.toHaveBeenCalled();
});

test('ends on the last of several rapid mode changes', async () => {
  const {recorder, store} = await launchStore();
  ['dualRear', 'single', 'frontBack'].forEach(mode =>
    store.dispatch(chooseMode(mode)),
  );
  await settleStore();
  expect(recorder.sessionConfig.streams.map(({cameraId}) => cameraId)).toEqual([
    'front',
    'wide',
  ]);
});

test('replaces the cached capabilities at launch', async () => {
  const device = createFakeDevice();
  await launchStore(device);
  device.hardware.concurrentCameraSets = [];
  await launchStore(device);
  await settleStore(50);
  const {capabilities} = JSON.parse(
    device.keyValueStorage.items.get('persist:camera'),
  );
  expect(JSON.parse(capabilities)).toMatchObject({
    multiCam: false,
    frontBackSupported: false,
  });
});

test('reads the hardware again once the camera is granted', async () => {
  const device = createFakeDevice({permissions: {camera: 'notRequested'}});
  const app = await launchStore(device);
  device.hardware.concurrentCameraSets = [];
  await app.run(requestPermission('camera'));
  expect(app.select(selectCapabilities).multiCam).toBe(false);
});
