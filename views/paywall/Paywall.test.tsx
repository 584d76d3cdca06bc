import {screen, within} from '@testing-library/react-native';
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
  test('shows a spinner while the price loads', async () => {
    await launchPaywall('slow');
    expect(queryButton('Loading the price…')).toBeBusy();
  });

  test('waits for a slow purchase before it closes', async () => {
    const app = await launchPaywall('succeed');
    app.billing.outcome = 'slow';
    await pressControl('Buy for $9.99');
    expect(queryButton('Waiting for the store…')).toBeBusy();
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

describe('Pro without a connection', () => {
  function launchAsPro(settings = {}) {
    return launchApp(
      createFakeDevice({
        isPro: true,
        settings: {lastMode: 'dualRear', ...settings},
      }),
    );
  }

  async function disconnectAfterDays({network}, dayCount) {
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    await runAction(() => network.emitConnection(false));
  }

  async function launchOffline(dayCount, settings = {}) {
    const app = await launchAsPro(settings);
    await disconnectAfterDays(app, dayCount);
    return app;
  }

  test('warns from day 5', async () => {
    await launchOffline(5);
    expect(
      screen.getByText('Connect within 2 days to keep Pro.'),
    ).toBeOnTheScreen();
  });

  test('has a warning that can be hidden', async () => {
    await launchOffline(5);
    await pressControl('Hide');
    expect(screen.queryByText('Pro needs a connection')).toBeNull();
  });

  test('asks after day 7, before a watermarked take starts', async () => {
    await launchOffline(8);
    await pressControl('Record');
    expect(
      screen.getByText('Both clips will carry a watermark.'),
    ).toBeOnTheScreen();
    await pressControl('Cancel');
    expect(queryButton('Stop')).toBeNull();
  });

  test('asks if Pro lapses during the countdown', async () => {
    const app = await launchAsPro({countdownSec: 3});
    await pressControl('Record');
    await disconnectAfterDays(app, 8);
    for (let second = 0; second < 3; second += 1) {
      await advanceTime(1000);
    }
    expect(queryButton('Record anyway')).toBeOnTheScreen();
  });

  test('hides the Recorder from TalkBack while it asks', async () => {
    await launchOffline(8);
    await pressControl('Record');
    // A role query would pass with `accessibilityViewIsModal` alone, which Android ignores.
    const [coveredView] = screen.UNSAFE_getAllByProps({
      'aria-hidden': true,
      collapsable: false,
    });
    expect(
      within(coveredView).getByLabelText('Record', {hidden: true}),
    ).toBeOnTheScreen();
  });

  test('asks only once', async () => {
    await launchOffline(8);
    await pressControl('Record');
    await pressControl('Record anyway');
    await pressControl('Stop');
    await pressControl('Record');
    expect(queryButton('Stop')).toBeOnTheScreen();
  });

  test('does not ask before a take that needs no Pro feature', async () => {
    await launchOffline(8, {lastMode: 'single'});
    await pressControl('Record');
    expect(queryButton('Stop')).toBeOnTheScreen();
  });

  test('withdraws the question when the connection returns', async () => {
    const {network} = await launchOffline(8);
    await pressControl('Record');
    await runAction(() => network.emitConnection(true));
    expect(queryButton('Record anyway')).toBeNull();
  });

  test('offers Restore in place of Buy after day 7', async () => {
    await launchOffline(8);
    await pressControl('Pro needs a connection');
    expect(queryButton('Restore Purchases')).toBeEnabled();
    expect(queryButton(/^Buy/)).toBeNull();
  });
});
