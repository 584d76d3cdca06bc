import {createEntitlement} from '../../domain/entitlement/entitlement';
import {DAY_MS} from '../../domain/entitlement/entitlementCache';
import {createDeferred} from '../../test/createDeferred';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {launchStore, settleStore} from '../../test/launchStore';
import {selectActivePlan} from '../recording/slice';
import {purchasePro} from './billingRequests';
import {selectIsPro, selectProStatus} from './slice';
import {STORE_TIMEOUT_MS} from './storeTimeout';

/** A device on which Pro was verified `ageMs` ago. */
async function createProDevice(ageMs, settings = {}) {
  const device = createFakeDevice({isPro: true, settings});
  await launchStore(device);
  await settleStore(50);
  jest.setSystemTime(Date.now() + ageMs - 50);
  return device;
}

async function setConnection(app, isOnline) {
  app.network.emitConnection(isOnline);
  await settleStore();
}

async function launchAndListLogProfiles(device) {
  let configureSession;
  await launchStore(device, ({recorder}) => {
    configureSession = jest.spyOn(recorder, 'configureSession');
  });
  return configureSession.mock.calls.map(([config]) => config.logProfile);
}

test('the camera starts while the store has not responded', async () => {
  const device = createFakeDevice();
  device.billing.outcome = 'slow';
  const {recorder} = await launchStore(device);
  expect(recorder.sessionConfig).not.toBeNull();
});

describe('offline', () => {
  test.each([
    [7 * DAY_MS, true],
    [7 * DAY_MS + 1, false],
  ])('%i ms after the verification isPro is %s', async (ageMs, expected) => {
    const device = await createProDevice(ageMs);
    device.isOnline = false;
    const app = await launchStore(device);
    expect(app.select(selectIsPro)).toBe(expected);
  });

  test.each([
    [6, 'appleLog'],
    [8, null],
  ])(
    'after %i days the only session has the log profile %s',
    async (dayCount, logProfile) => {
      const device = await createProDevice(dayCount * DAY_MS, {
        logEnabled: true,
      });
      device.isOnline = false;
      expect(await launchAndListLogProfiles(device)).toEqual([logProfile]);
    },
  );

  test("an empty list from the store's cache is not a refund", async () => {
    const device = await createProDevice(DAY_MS);
    device.isOnline = false;
    device.billing.isOwned = false;
    const app = await launchStore(device);
    expect(app.select(selectIsPro)).toBe(true);
  });

  test('a return to the foreground applies the time that has passed', async () => {
    const device = await createProDevice(0);
    device.isOnline = false;
    const app = await launchStore(device);
    jest.setSystemTime(Date.now() + 8 * DAY_MS);
    await app.setForeground(true);
    expect(app.select(selectProStatus)).toBe('lapsed');
  });

  test('setting the clock back does not bring lapsed Pro back at the next launch', async () => {
    const device = await createProDevice(8 * DAY_MS);
    device.isOnline = false;
    await launchStore(device);
    await settleStore(50);
    jest.setSystemTime(Date.now() - 8 * DAY_MS);
    const app = await launchStore(device);
    expect(app.select(selectProStatus)).toBe('lapsed');
  });

  test('reconnecting brings lapsed Pro back', async () => {
    const device = await createProDevice(8 * DAY_MS);
    device.isOnline = false;
    const app = await launchStore(device);
    await setConnection(app, true);
    expect(app.select(selectProStatus)).toBe('active');
  });
});

describe('online', () => {
  test.each([
    [7 * DAY_MS, true],
    [7 * DAY_MS + 1, false],
  ])(
    'with an unreachable store, after %i ms isPro is %s',
    async (ageMs, expected) => {
      const device = await createProDevice(ageMs);
      device.billing.outcome = 'unreachable';
      const app = await launchStore(device);
      expect(app.select(selectIsPro)).toBe(expected);
    },
  );

  test('a launch after a month keeps Pro while the store responds', async () => {
    const device = await createProDevice(30 * DAY_MS, {logEnabled: true});
    device.billing.outcome = 'slow';
    expect(await launchAndListLogProfiles(device)).toEqual(['appleLog']);
  });

  test('a store that never responds counts as unreachable after the timeout', async () => {
    const device = await createProDevice(30 * DAY_MS);
    device.billing.getEntitlement = () => createDeferred().promise;
    const app = await launchStore(device);
    await settleStore(STORE_TIMEOUT_MS);
    expect(app.select(selectProStatus)).toBe('lapsed');
  });

  test('an owner keeps Pro while the phone blocks in-app purchases', async () => {
    const device = await createProDevice(30 * DAY_MS);
    device.billing.outcome = 'restricted';
    const app = await launchStore(device);
    await setConnection(app, false);
    expect(app.select(selectProStatus)).toBe('active');
  });

  test('blocking in-app purchases gives a free user no Pro', async () => {
    const app = await launchStore();
    app.billing.outcome = 'restricted';
    await app.setForeground(true);
    expect(app.select(selectProStatus)).toBe('free');
  });

  test('a refund is found on the next return to the foreground', async () => {
    const app = await launchStore(createFakeDevice({isPro: true}));
    app.billing.isOwned = false;
    await app.setForeground(true);
    expect(app.select(selectProStatus)).toBe('free');
  });

  test('a response from before a purchase does not revoke it', async () => {
    const device = createFakeDevice();
    const response = createDeferred();
    device.billing.getEntitlement = () => response.promise;
    const app = await launchStore(device);
    await app.run(purchasePro());
    response.resolve(createEntitlement(false, Date.now()));
    await settleStore();
    expect(app.select(selectIsPro)).toBe(true);
  });
});

test('a refund event removes Pro at once', async () => {
  const app = await launchStore(createFakeDevice({isPro: true}));
  app.billing.emitOwnership(false);
  expect(app.select(selectIsPro)).toBe(false);
});

test('a refund does not change the running take', async () => {
  const app = await launchStore(
    createFakeDevice({isPro: true, settings: {lastMode: 'dualRear'}}),
  );
  await app.startTake();
  app.billing.emitOwnership(false);
  expect(app.select(selectActivePlan).isWatermarked).toBe(false);
});

test('a stored cache with an invalid date is discarded', async () => {
  const device = createFakeDevice();
  device.billing.outcome = 'unreachable';
  const entitlement = {
    ...createEntitlement(true, Date.now()),
    expiresAt: 'never',
  };
  const cache = JSON.stringify({entitlement, ageMs: 0, clockMs: Date.now()});
  device.keyValueStorage.items.set(
    'persist:entitlement',
    JSON.stringify({cache}),
  );
  const app = await launchStore(device);
  expect(app.select(selectProStatus)).toBe('free');
});
