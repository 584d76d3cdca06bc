import {screen} from '@testing-library/react-native';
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
  test('shows a spinner while the price loads', async () => {
    await launchPaywall('slow');
    expect(queryButton('Loading the price…')).toBeBusy();
  });

  test('shows a spinner during a slow purchase', async () => {
    const app = await launchPaywall('succeed');
    app.billing.outcome = 'slow';
    await pressControl('Buy for $9.99');
    expect(queryButton('Waiting for the store…')).toBeBusy();
  });

  test('closes when a slow purchase completes', async () => {
    const app = await launchPaywall('succeed');
    app.billing.outcome = 'slow';
    await pressControl('Buy for $9.99');
    await advanceTime(5000);
    expect(isPaywallOpen(app)).toBe(false);
  });

  test.each([
    ['cancel', /Purchase cancelled/],
    ['pending', /waiting for approval/],
    ['unreachable', /cannot be reached/],
    ['restricted', /Screen Time/],
  ])('explains the outcome %s', async (outcome, text) => {
    await launchPaywall(outcome);
    await pressControl(/^Buy/);
    expect(screen.getByRole('alert')).toHaveTextContent(text);
  });

  test('allows another attempt after a failure', async () => {
    const app = await launchPaywall('unreachable');
    await pressControl(/^Buy/);
    app.billing.outcome = 'succeed';
    await pressControl(/^Buy/);
    expect(selectIsPro(app.store.getState())).toBe(true);
  });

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

  test('keeps a native view for the VoiceOver escape gesture', async () => {
    await launchPaywall('succeed');
    const [view] = screen.root.findAll(
      ({props}) => props.onAccessibilityEscape,
    );
    expect(view.props.collapsable).toBe(false);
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
