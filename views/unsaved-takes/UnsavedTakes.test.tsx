import {screen} from '@testing-library/react-native';
import {takesLoaded} from '../../store/takes/slice';
import {
  launchApp,
  pressControl,
  recordTake,
  runAction,
} from '../../test/launchApp';
import {
  getSharedSuffixes,
  interruptTake,
  launchWithTake,
  PHOTOS_DENIED,
  relaunchDuringTake,
  startTake,
  suspendSaves,
} from '../../test/takeScreens';

const openList = () => pressControl(/not in Photos yet$/);

/** Lists a 10 s take whose save failed, and that a newer take has replaced as Latest Take. */
async function openListWithEarlierTake() {
  const app = await launchApp();
  const saveVideo = jest
    .spyOn(app.photoLibrary, 'saveVideo')
    .mockRejectedValue(new Error('the library is busy'));
  await recordTake(app);
  saveVideo.mockRestore();
  await recordTake(app, 3000);
  await openList();
  return app;
}

describe('banner', () => {
  test('Retry opens the system settings while access is blocked', async () => {
    const app = await launchWithTake(PHOTOS_DENIED);
    await pressControl('Retry');
    expect(app.permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  test('survives a relaunch', async () => {
    const {device} = await launchWithTake(PHOTOS_DENIED);
    await launchApp(device);
    expect(screen.getByText('1 take is not in Photos yet')).toBeOnTheScreen();
  });

  test('says how much space to free', async () => {
    const app = await launchApp();
    await startTake(app);
    app.fileSystem.capacityBytes = 45e6;
    await pressControl('Stop');
    expect(screen.getByText(/^Free up \d+ MB to save\.$/)).toBeOnTheScreen();
  });
});

test('says why a take is not in Photos', async () => {
  await openListWithEarlierTake();
  expect(screen.getByText(/^Saving did not work/)).toBeOnTheScreen();
});

test('opens an earlier take', async () => {
  await openListWithEarlierTake();
  await pressControl(/0:10 · 40 MB/);
  expect(screen.getByRole('header', {name: 'Earlier Take'})).toBeOnTheScreen();
});

test('shares both clips of a take', async () => {
  const app = await openListWithEarlierTake();
  await pressControl('Share');
  expect(getSharedSuffixes(app)).toEqual(['Portrait.mov', 'Landscape.mov']);
});

test('saves a take', async () => {
  const app = await openListWithEarlierTake();
  await pressControl('Save');
  expect(app.photoLibrary.assets).toHaveLength(4);
});

test('closes when no unsaved take is left', async () => {
  await openListWithEarlierTake();
  await pressControl('Save');
  expect(screen.queryByText('Not in Photos yet')).toBeNull();
});

test('shows a running save', async () => {
  suspendSaves(await openListWithEarlierTake());
  await pressControl('Save');
  expect(screen.getByText('Saving to Photos…')).toBeOnTheScreen();
});

test('allows no discard during a save', async () => {
  suspendSaves(await openListWithEarlierTake());
  await pressControl('Save');
  expect(screen.getByRole('button', {name: 'Discard'})).toBeDisabled();
});

test('discards a take after a confirmation', async () => {
  await openListWithEarlierTake();
  await pressControl('Discard');
  await pressControl('Discard take');
  expect(screen.queryByText(/not in Photos yet/i)).toBeNull();
});

test('saves unsaved and interrupted takes together', async () => {
  const app = await launchWithTake(PHOTOS_DENIED);
  await interruptTake(app);
  await pressControl('Close');
  await openList();
  app.permissions.statuses.photos = 'granted';
  await pressControl('Save all to Photos');
  expect(app.photoLibrary.assets).toHaveLength(4);
});

test('offers only Discard for an unreadable take', async () => {
  await relaunchDuringTake([0, 1]);
  await pressControl('Decide later');
  await pressControl('1 take was interrupted');
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Share'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Discard'})).toBeEnabled();
});

test('renders only the first cards of 200 takes', async () => {
  const {store} = await launchWithTake(PHOTOS_DENIED);
  const [take] = store.getState().takes.entries;
  const copies = Array.from({length: 199}, (_, index) => ({
    ...take,
    id: `copy-${index}`,
  }));
  await runAction(() => store.dispatch(takesLoaded(copies)));
  await openList();
  expect(screen.getByText(/^200 takes · 8 GB/)).toBeOnTheScreen();
  expect(screen.getAllByText('Share').length).toBeLessThan(10);
});
