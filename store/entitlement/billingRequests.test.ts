import {createEntitlement} from '../../domain/entitlement/entitlement';
import {CodedError} from '../../domain/errors';
import {createDeferred} from '../../test/createDeferred';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {rejectCalls} from '../../test/fakes/serviceFaults';
import {launchStore, settleStore} from '../../test/launchStore';
import {stopRecording} from '../recording/thunks';
import {purchasePro, restorePurchases} from './billingRequests';
import {selectBillingRequest, selectIsRequestQueued} from './billingSlice';
import {selectEntitlementNotice} from './selectors';
import {selectIsPro} from './slice';
import {STORE_TIMEOUT_MS} from './storeTimeout';

const getStatus = app => app.select(selectBillingRequest).status;

async function restoreConnection(app) {
  app.network.emitConnection(true);
  await settleStore();
}

async function startUnansweredPurchase(app) {
  const outcome = createDeferred();
  app.billing.purchase = jest.fn(() => outcome.promise);
  await app.run(purchasePro());
  return outcome;
}

describe('a purchase', () => {
  test('times out after 15 s', async () => {
    const app = await launchStore();
    await startUnansweredPurchase(app);
    await settleStore(14_999);
    expect(getStatus(app)).toBe('running');
    await settleStore(1);
    expect(getStatus(app)).toBe('timedOut');
  });

  test('that succeeds after the timeout unlocks Pro', async () => {
    const app = await launchStore();
    const outcome = await startUnansweredPurchase(app);
    await settleStore(STORE_TIMEOUT_MS);
    outcome.resolve({
      status: 'purchased',
      entitlement: createEntitlement(true, Date.now()),
    });
    await settleStore();
    expect(app.select(selectIsPro)).toBe(true);
  });

  test('that fails after the timeout does not end its retry', async () => {
    const app = await launchStore();
    const firstOutcome = await startUnansweredPurchase(app);
    await settleStore(STORE_TIMEOUT_MS);
    await startUnansweredPurchase(app);
    firstOutcome.reject(new CodedError('billing/refused', 'refused'));
    await settleStore();
    expect(getStatus(app)).toBe('running');
  });

  test('calls the store once for two taps', async () => {
    const app = await launchStore();
    await startUnansweredPurchase(app);
    await app.run(purchasePro());
    expect(app.billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('does not open the store during a take', async () => {
    const app = await launchStore();
    await app.startTake();
    await startUnansweredPurchase(app);
    expect(app.billing.purchase).not.toHaveBeenCalled();
  });
});

describe('a queued purchase', () => {
  async function queuePurchase() {
    const app = await launchStore(createFakeDevice({isOnline: false}));
    await app.run(purchasePro());
    await settleStore(50);
    return app;
  }

  test('has no notice while offline', async () => {
    const app = await queuePurchase();
    expect(app.select(selectEntitlementNotice)).toBeNull();
  });

  test('does not open the store when the network returns', async () => {
    const app = await queuePurchase();
    await restoreConnection(app);
    expect(app.billing.isOwned).toBe(false);
  });

  test('has its notice after a relaunch', async () => {
    const {device} = await queuePurchase();
    const app = await launchStore({...device, isOnline: true});
    expect(app.select(selectEntitlementNotice)).toBe('purchaseQueued');
  });

  test('has no notice during a take', async () => {
    const app = await queuePurchase();
    await app.startTake();
    await restoreConnection(app);
    expect(app.select(selectEntitlementNotice)).toBeNull();
  });
});

describe('a queued restore', () => {
  async function queueRestore() {
    const app = await launchStore(createFakeDevice({isOnline: false}));
    await app.run(restorePurchases());
    await settleStore(50);
    return app;
  }

  test('runs when the network returns', async () => {
    const app = await queueRestore();
    app.billing.isOwned = true;
    await restoreConnection(app);
    expect(app.getToastCode()).toBe('pro/restored');
  });

  test('runs after a relaunch', async () => {
    const {device} = await queueRestore();
    device.billing.isOwned = true;
    const app = await launchStore({...device, isOnline: true});
    expect(app.getToastCode()).toBe('pro/restored');
  });

  test('never prompts for sign-in', async () => {
    const app = await queueRestore();
    const restore = jest.spyOn(app.billing, 'restore');
    await restoreConnection(app);
    expect(restore).not.toHaveBeenCalled();
  });

  test('waits for the end of a take', async () => {
    const app = await queueRestore();
    await app.startTake();
    await restoreConnection(app);
    expect(app.select(selectIsRequestQueued, 'restore')).toBe(true);
    await app.run(stopRecording());
    expect(app.select(selectIsRequestQueued, 'restore')).toBe(false);
  });

  test('says so if it finds nothing', async () => {
    const app = await queueRestore();
    await restoreConnection(app);
    expect(app.getToastCode()).toBe('pro/nothingToRestore');
  });

  test.each([
    ['billing/unreachable', true],
    ['billing/refused', false],
    ['billing/restricted', false],
  ])('that fails with %s leaves isQueued %s', async (code, expected) => {
    const app = await queueRestore();
    rejectCalls(app.billing, 'getEntitlement', code);
    await restoreConnection(app);
    expect(app.select(selectIsRequestQueued, 'restore')).toBe(expected);
  });
});

test('a restore that cannot reach the store keeps the cached entitlement', async () => {
  const app = await launchStore(createFakeDevice({isPro: true}));
  app.billing.outcome = 'unreachable';
  await app.run(restorePurchases());
  expect(app.select(selectIsPro)).toBe(true);
});
