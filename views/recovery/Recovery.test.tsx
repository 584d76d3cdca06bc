import {screen} from '@testing-library/react-native';
import {pressControl, runAction} from '../../test/launchApp';
import {
  interruptTake,
  launchCamera,
  PHOTOS_DENIED,
  relaunchDuringTake,
  suspendSaves,
} from '../../test/takeScreens';

async function openRecovery(reason = 'call', deviceOptions = {}) {
  const app = await launchCamera(deviceOptions);
  await interruptTake(app, reason);
  return app;
}

/** The newer take, which is shown first, was stopped by heat and the older one by a call. */
async function openRecoveryWithTwoTakes() {
  const app = await openRecovery('call');
  await pressControl('Close');
  await interruptTake(app, 'thermal');
  return app;
}

test.each([
  ['call', /^A call interrupted/],
  ['background', /when you left Bothways/],
  ['cameraLost', /camera became unavailable/],
  ['thermal', /got too hot/],
  ['lowStorage', /run out of space/],
  ['writerError', /^A hardware error/],
])('names the cause %s', async (reason, expectedText) => {
  await openRecovery(reason);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('names a crash as the cause', async () => {
  await relaunchDuringTake();
  expect(screen.getByText(/^Bothways closed while/)).toBeOnTheScreen();
});

test('shows the time, duration and size', async () => {
  await openRecovery();
  expect(screen.getByText(/^Today, .* · 0:10 · 40 MB$/)).toBeOnTheScreen();
});

test('names the one readable clip of two', async () => {
  await relaunchDuringTake([1]);
  expect(screen.getByText(/Only the portrait clip/)).toBeOnTheScreen();
});

test('saves the one readable clip of two', async () => {
  const app = await relaunchDuringTake([1]);
  await pressControl('Save recovered clip');
  expect(app.photoLibrary.assets).toMatchObject([{outputSize: {width: 1080}}]);
});

test('offers no save for an unreadable take', async () => {
  await relaunchDuringTake([0, 1]);
  expect(screen.getByText(/could not be recovered/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Save/})).toBeNull();
});

test('allows no discard while the take is being saved', async () => {
  suspendSaves(await openRecovery());
  await pressControl('Save recovered clip');
  expect(screen.getByRole('button', {name: /^Saving/})).toBeBusy();
  expect(screen.getByRole('button', {name: 'Discard'})).toBeDisabled();
});

test('confirms a save', async () => {
  await openRecovery();
  await pressControl('Save recovered clip');
  expect(screen.getByText('Saved to Photos.')).toBeOnTheScreen();
});

test('hands a take that Photos refuses to the retry banner', async () => {
  await openRecovery('call', PHOTOS_DENIED);
  await pressControl('Save recovered clip');
  expect(screen.getByText('1 take is not in Photos yet')).toBeOnTheScreen();
  expect(screen.queryByText('Saved to Photos.')).toBeNull();
});

test('deletes the files only after the discard is confirmed', async () => {
  const {fileSystem} = await openRecovery();
  await pressControl('Discard');
  expect(fileSystem.files.size).toBeGreaterThan(0);
  await pressControl('Discard take');
  expect(fileSystem.files.size).toBe(0);
});

test.each([
  ['Keep it', () => pressControl('Keep it')],
  ['Back', app => runAction(app.appLifecycle.emitBack)],
])('%s cancels the discard', async (_name, cancelDiscard) => {
  const app = await openRecovery();
  await pressControl('Discard');
  await cancelDiscard(app);
  expect(screen.getByText('Save recovered clip')).toBeOnTheScreen();
});

test('closing keeps the take, and the banner reopens it', async () => {
  await openRecovery();
  await pressControl('Close');
  await pressControl('Review');
  expect(screen.getByText('We recovered your take')).toBeOnTheScreen();
});

test('pages through several takes', async () => {
  await openRecoveryWithTwoTakes();
  await pressControl('Next take');
  expect(screen.getByText('Take 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText(/^A call interrupted/)).toBeOnTheScreen();
});

test('asks about the next take after a discard', async () => {
  await openRecoveryWithTwoTakes();
  await pressControl('Discard');
  await pressControl('Discard take');
  expect(screen.getByText(/^A call interrupted/)).toBeOnTheScreen();
  expect(screen.queryByText('Discard take')).toBeNull();
});
