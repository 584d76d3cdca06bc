import {screen} from '@testing-library/react-native';
import {DAY_MS} from '../../domain/entitlement/entitlementCache';
import {openPaywall} from '../../store/entitlement/openPaywall';
import {selectIsPro} from '../../store/entitlement/slice';
import {STORE_TIMEOUT_MS} from '../../store/entitlement/storeTimeout';
import {selectIsScreenOpen} from '../../store/navigation';
import {createDeferred} from '../../test/createDeferred';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {
  advanceTime,
  launchApp,
  pressControl,
  runAction,
} from '../../test/launchApp';

async function launchPaywall(outcome, options = {}) {
  const device = createFakeDevice(options);
  device.billing.outcome = outcome;
  const app = await launchApp(device);
  await runAction(() => app.store.dispatch(openPaywall(null)));
  return app;
}

const isPaywallOpen = ({store}) =>
  selectIsScreenOpen(store.getState(), 'Paywall');
const queryButton = name => screen.queryByRole('button', {name});

describe('the Paywall', () => {
  test('waits for a slow store, then closes', async () => {
    const app = await launchPaywall('slow');
    expect(queryButton('Loading the price…')).toBeBusy();
    await advanceTime(5000);
    await pressControl('Buy for $9.99');
    expect(queryButton('Waiting for the store…')).toBeBusy();
    await advanceTime(5000);
    expect(isPaywallOpen(app)).toBe(false);
  });

  test.each([
    ['cancel', /Purchase cancelled/],
    ['pending', /waiting for approval/],
    ['unreachable', /cannot be reached/],
  ])(
    'explains the outcome %s and allows another attempt',
    async (outcome, text) => {
      await launchPaywall(outcome);
      await pressControl(/^Buy/);
      expect(screen.getByRole('alert')).toHaveTextContent(text);
      expect(queryButton(/^Buy/)).toBeEnabled();
    },
  );

  test('closes when a pending purchase is approved', async () => {
    const app = await launchPaywall('pending');
    await pressControl(/^Buy/);
    await runAction(() => app.billing.emitOwnership(true));
    expect(isPaywallOpen(app)).toBe(false);
  });

  test('stops its spinner at the timeout', async () => {
    const {billing} = await launchPaywall('succeed');
    billing.purchase = () => createDeferred().promise;
    await pressControl(/^Buy/);
    await advanceTime(STORE_TIMEOUT_MS);
    expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
    expect(queryButton(/^Buy/)).toBeEnabled();
  });

  test('says when there is nothing to restore', async () => {
    await launchPaywall('succeed');
    await pressControl('Restore Purchases');
    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing to restore/);
  });

  test('does not show an earlier result when it is opened again', async () => {
    const {store} = await launchPaywall('cancel');
    await pressControl(/^Buy/);
    await pressControl('Close');
    await runAction(() => store.dispatch(openPaywall(null)));
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('offers no purchase to a Pro user', async () => {
    await launchPaywall('succeed', {isPro: true});
    expect(screen.getByText(/You have Pro/)).toBeOnTheScreen();
    expect(queryButton(/^Buy/)).toBeNull();
  });
});

describe('a purchase that was queued offline', () => {
  async function queuePurchaseAndReconnect() {
    const app = await launchPaywall('succeed', {isOnline: false});
    await pressControl(/^Buy/);
    await pressControl('Close');
    await runAction(() => app.network.emitConnection(true));
    return app;
  }

  test('is finished with one tap', async () => {
    const app = await queuePurchaseAndReconnect();
    await pressControl('Finish your purchase');
    expect(selectIsPro(app.store.getState())).toBe(true);
    expect(isPaywallOpen(app)).toBe(false);
  });

  test('can be dismissed', async () => {
    await queuePurchaseAndReconnect();
    await pressControl('Not now');
    expect(queryButton('Finish your purchase')).toBeNull();
  });
});

describe('Pro without a connection', () => {
  async function goOffline(dayCount, lastMode = 'dualRear') {
    const app = await launchApp(
      createFakeDevice({isPro: true, settings: {lastMode}}),
    );
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    await runAction(() => app.network.emitConnection(false));
    return app;
  }

  test('warns from day 5', async () => {
    await goOffline(5);
    expect(
      screen.getByText('Connect within 2 days to keep Pro.'),
    ).toBeOnTheScreen();
  });

  test('has a warning that can be hidden', async () => {
    await goOffline(5);
    await pressControl('Hide');
    expect(screen.queryByText('Pro needs a connection')).toBeNull();
  });

  test('asks after day 7, before a watermarked take starts', async () => {
    await goOffline(8);
    await pressControl('Record');
    expect(
      screen.getByText('Both clips will carry a watermark.'),
    ).toBeOnTheScreen();
    await pressControl('Cancel');
    expect(queryButton('Stop')).toBeNull();
  });

  test('asks only once', async () => {
    await goOffline(8);
    await pressControl('Record');
    await pressControl('Record anyway');
    await pressControl('Stop');
    await pressControl('Record');
    expect(queryButton('Stop')).toBeOnTheScreen();
  });

  test('does not ask before a take that needs no Pro feature', async () => {
    await goOffline(8, 'single');
    await pressControl('Record');
    expect(queryButton('Stop')).toBeOnTheScreen();
  });

  test('withdraws the question when the connection returns', async () => {
    const {network} = await goOffline(8);
    await pressControl('Record');
    await runAction(() => network.emitConnection(true));
    expect(queryButton('Record anyway')).toBeNull();
  });

  test('offers Restore, and no second purchase, after day 7', async () => {
    await goOffline(8);
    await pressControl('Pro needs a connection');
    expect(queryButton('Restore Purchases')).toBeEnabled();
    expect(queryButton(/^Buy/)).toBeNull();
  });
});
