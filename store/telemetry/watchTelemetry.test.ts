import {createDeferred} from '../../test/createDeferred';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {rejectCalls} from '../../test/fakes/serviceFaults';
import {launchStore, settleStore} from '../../test/launchStore';
import {purchasePro} from '../entitlement/billingRequests';
import {openScreen} from '../navigation';
import {settingsChanged} from '../settings';
import {eventQueued, selectQueuedEvents} from './slice';

const listNames = events => events.map(({name}) => name);

async function queueEvents(app, eventCount) {
  for (let index = 0; index < eventCount; index += 1) {
    app.store.dispatch(
      eventQueued({name: `event${index}`, occurredAt: '', properties: {}}),
    );
  }
  await settleStore();
}

const launchOffline = () => launchStore(createFakeDevice({isOnline: false}));

test('a launch is reported with the hour only', async () => {
  jest.useFakeTimers({now: Date.parse('2027-01-10T18:42:05Z')});
  const {telemetry} = await launchStore();
  expect(telemetry.events).toEqual([
    {
      name: 'appLaunched',
      occurredAt: '2027-01-10T18:00:00.000Z',
      properties: {
        appVersion: '1.0.0',
        proStatus: 'free',
        multiCam: true,
        frontBackSupported: true,
        logSupported: true,
      },
    },
  ]);
});

test('a take is reported once, without ids, paths or sizes', async () => {
  const app = await launchStore();
  await app.recordTake(70_000);
  expect(
    app.telemetry.events.slice(1).map(({properties}) => properties),
  ).toEqual([
    {
      appVersion: '1.0.0',
      state: 'saved',
      mode: 'single',
      timelapse: false,
      resolution: '1080p',
      fps: 30,
      bitratePreset: 'standard',
      codec: 'hevc',
      durationMinutes: 2,
      hasDroppedFrames: false,
    },
  ]);
});

test('an interrupted take is reported with its cause', async () => {
  const app = await launchStore();
  await app.startTake();
  app.recorder.interrupt('call');
  await settleStore();
  expect(app.telemetry.events.at(-1).properties).toMatchObject({
    state: 'recoverable',
    errorCode: 'interruption/call',
  });
});

test('a purchase is reported with the feature that led to it', async () => {
  const app = await launchStore();
  await app.run(openScreen({name: 'Paywall', params: {feature: 'log'}}));
  await app.run(purchasePro());
  expect(app.telemetry.events.slice(1)).toMatchObject([
    {name: 'paywallOpened', properties: {feature: 'log'}},
    {
      name: 'billingRequestEnded',
      properties: {kind: 'purchase', status: 'succeeded'},
    },
  ]);
});

test('events wait for the network', async () => {
  const app = await launchOffline();
  expect(app.telemetry.events).toEqual([]);
  app.network.emitConnection(true);
  await settleStore();
  expect(listNames(app.telemetry.events)).toEqual(['appLaunched']);
});

test('queued events survive a relaunch', async () => {
  const {device} = await launchOffline();
  await settleStore(50);
  const {telemetry} = await launchStore({...device, isOnline: true});
  expect(listNames(telemetry.events)).toEqual(['appLaunched', 'appLaunched']);
});

test('nothing is sent during a take', async () => {
  const app = await launchStore();
  await app.startTake();
  await queueEvents(app, 1);
  expect(listNames(app.select(selectQueuedEvents))).toEqual(['event0']);
});

test('the queue keeps the newest 500 events', async () => {
  const app = await launchOffline();
  await queueEvents(app, 510);
  const names = listNames(app.select(selectQueuedEvents));
  expect([names.length, names[0]]).toEqual([500, 'event10']);
});

test('a queue that overflows during a request loses no newer event', async () => {
  const device = createFakeDevice();
  const response = createDeferred();
  jest
    .spyOn(device.telemetry, 'sendEvents')
    .mockReturnValueOnce(response.promise);
  const app = await launchStore(device);
  await queueEvents(app, 500);
  response.resolve();
  await settleStore();
  expect(app.telemetry.events).toHaveLength(500);
});

test('the retry delay doubles from 30 s up to 30 min', async () => {
  const device = createFakeDevice();
  const attemptTimesMs = [];
  device.telemetry.sendEvents = async () => {
    attemptTimesMs.push(Date.now());
    throw new Error('unreachable');
  };
  await launchStore(device);
  await settleStore(100 * 60_000);
  const delaysSec = attemptTimesMs
    .slice(1)
    .map((timeMs, index) => (timeMs - attemptTimesMs[index]) / 1000);
  expect(delaysSec).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800]);
});

test('a retry delivers the events that failed', async () => {
  const device = createFakeDevice();
  device.telemetry.isReachable = false;
  await launchStore(device);
  device.telemetry.isReachable = true;
  await settleStore(30_000);
  expect(listNames(device.telemetry.events)).toEqual(['appLaunched']);
});

test('switching diagnostics off clears the queue', async () => {
  const app = await launchOffline();
  await app.run(settingsChanged({isTelemetryEnabled: false}));
  expect(app.select(selectQueuedEvents)).toEqual([]);
});

test('nothing is collected while diagnostics are off', async () => {
  const app = await launchStore(
    createFakeDevice({settings: {isTelemetryEnabled: false}}),
  );
  await app.recordTake();
  expect([...app.select(selectQueuedEvents), ...app.telemetry.events]).toEqual(
    [],
  );
});

test('nothing is collected while the stored settings cannot be read', async () => {
  const device = createFakeDevice({settings: {isTelemetryEnabled: false}});
  const isSettingsKey = key => key === 'persist:settings';
  rejectCalls(device.keyValueStorage, 'getItem', 'test/fault', isSettingsKey);
  const app = await launchStore(device);
  await app.recordTake();
  expect([...app.select(selectQueuedEvents), ...app.telemetry.events]).toEqual(
    [],
  );
});

test('diagnostics resume at the next launch that can read the settings', async () => {
  const {device} = await launchStore();
  await settleStore(50);
  const endFault = rejectCalls(device.keyValueStorage, 'getItem');
  await launchStore(device);
  await settleStore(50);
  endFault();
  const {telemetry} = await launchStore(device);
  expect(listNames(telemetry.events)).toEqual(['appLaunched', 'appLaunched']);
});

test('nothing is collected without an endpoint', async () => {
  const app = await launchStore({...createFakeDevice(), telemetry: null});
  await app.recordTake();
  expect(app.select(selectQueuedEvents)).toEqual([]);
});
