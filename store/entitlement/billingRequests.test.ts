import {createEntitlement} from '../../domain/entitlement/entitlement';
import {CodedError} from '../../domain/errors';
import {createDeferred} from '../../test/createDeferred';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {launchStore, settleStore} from '../../test/launchStore';
import {stopRecording} from '../recording/thunks';
import {selectToast} from '../toast';
import {purchasePro, restorePurchases} from './billingRequests';
import {selectBillingRequest} from './billingSlice';
import {selectEntitlementNotice} from './selectors';
import {selectIsPro} from './slice';
import {STORE_TIMEOUT_MS} from './storeTimeout';

const getStatus = app => app.select(selectBillingRequest).status;

async function reconnect(app) {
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
    await reconnect(app);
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
    await reconnect(app);
    expect(app.select(selectEntitlementNotice)).toBeNull();
  });
});

describe('a queued restore', () => {
  async function queueRestore(restore) {
    const app = await launchStore(createFakeDevice({isOnline: false}));
    app.billing.restore = jest.fn(restore);
    await app.run(restorePurchases());
    await settleStore(50);
    return app;
  }

  const resolveAsOwned = async () => createEntitlement(true, Date.now());

  test('runs when the network returns', async () => {
    const app = await queueRestore(resolveAsOwned);
    await reconnect(app);
    expect(app.select(selectIsPro)).toBe(true);
  });

  test('runs after a relaunch', async () => {
    const {device} = await queueRestore(resolveAsOwned);
    const app = await launchStore({...device, isOnline: true});
    expect(app.select(selectIsPro)).toBe(true);
  });

  test('waits for the end of a take', async () => {
    const app = await queueRestore(resolveAsOwned);
    await app.startTake();
    await reconnect(app);
    expect(app.billing.restore).not.toHaveBeenCalled();
    await app.run(stopRecording());
    expect(app.billing.restore).toHaveBeenCalledTimes(1);
  });

  test('says so if it finds nothing', async () => {
    const app = await queueRestore(async () =>
      createEntitlement(false, Date.now()),
    );
    await reconnect(app);
    expect(app.select(selectToast)).toEqual({code: 'pro/nothingToRestore'});
  });

  test.each([
    ['billing/unreachable', 2],
    ['billing/refused', 1],
    ['billing/cancelled', 1],
  ])(
    'that fails with %s has run %i times after the next return',
    async (code, callCount) => {
      const app = await queueRestore(() =>
        Promise.reject(new CodedError(code, 'failed')),
      );
      await reconnect(app);
      await app.setForeground(false);
      await app.setForeground(true);
      expect(app.billing.restore).toHaveBeenCalledTimes(callCount);
    },
  );
});

test('a restore that cannot reach the store keeps the cached entitlement', async () => {
  const app = await launchStore(createFakeDevice({isPro: true}));
  app.billing.outcome = 'unreachable';
  await app.run(restorePurchases());
  expect(app.select(selectIsPro)).toBe(true);
});
