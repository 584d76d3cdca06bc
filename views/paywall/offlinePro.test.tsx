import {screen, within} from '@testing-library/react-native';
import {DAY_MS} from '../../domain/entitlement/entitlementCache';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {
  advanceTime,
  launchApp,
  pressControl,
  runAction,
} from '../../test/launchApp';

const queryButton = name => screen.queryByRole('button', {name});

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
});

test('starts no take when the question is cancelled', async () => {
  await launchOffline(8);
  await pressControl('Record');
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
