import {screen} from '@testing-library/react-native';
import {stopRecording} from '../../store/recording/thunks';
import {suspendCalls} from '../../test/fakes/serviceFaults';
import {
  launchApp,
  pressControl,
  recordTake,
  runAction,
} from '../../test/launchApp';
import {
  getSharedSuffixes,
  launchWithTake,
  PHOTOS_DENIED,
  relaunchDuringTake,
  startTake,
  suspendSaves,
} from '../../test/takeScreens';

async function openNewTake(deviceOptions) {
  const app = await launchWithTake(deviceOptions);
  await pressControl('Latest Take');
  return app;
}

test('says that there is no take yet', async () => {
  await launchApp();
  await pressControl('Latest Take');
  expect(screen.getByText('No takes yet')).toBeOnTheScreen();
});

test('marks the button as busy while a take is being saved', async () => {
  const app = await launchApp();
  suspendSaves(app);
  await recordTake(app);
  expect(screen.getByRole('button', {name: 'Latest Take'})).toBeBusy();
});

test('opened during a save, waits for the new take instead of showing the previous one', async () => {
  const app = await launchWithTake();
  const resumeSaves = suspendSaves(app);
  await recordTake(app, 3000);
  await pressControl('Latest Take');
  expect(screen.getByText('Saving your take…')).toBeOnTheScreen();
  await resumeSaves();
  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test('opened while the files are closing, waits for the new take', async () => {
  const app = await launchWithTake();
  const resumeStop = suspendCalls(app.recorder, 'stop');
  await recordTake(app, 3000);
  await pressControl('Latest Take');
  await runAction(resumeStop);
  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test('shows the status, duration, frame rate, format and size', async () => {
  await openNewTake();
  for (const text of [
    /^Saved to Photos · Today, /,
    '0:10',
    '30 fps',
    'HEVC · MOV',
    '20 MB',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows both clips of a two-camera take at once', async () => {
  await openNewTake({settings: {lastMode: 'dualRear'}});
  expect(screen.getByText('1080×1920')).toBeOnTheScreen();
  expect(screen.getByText('1920×1080')).toBeOnTheScreen();
});

test('shows one clip of a single-lens take at a time', async () => {
  await openNewTake();
  expect(screen.queryByText('1920×1080')).toBeNull();
  await pressControl('Landscape', 'radio');
  expect(screen.getByText('1920×1080')).toBeOnTheScreen();
  expect(screen.queryByText('1080×1920')).toBeNull();
});

test.each([
  ['Share Portrait', ['Portrait.mov']],
  ['Share Landscape', ['Landscape.mov']],
  ['Share Both', ['Portrait.mov', 'Landscape.mov']],
])('%s shares %j', async (label, expectedSuffixes) => {
  const app = await openNewTake();
  await pressControl(label);
  expect(getSharedSuffixes(app)).toEqual(expectedSuffixes);
});

test('reports a failed share', async () => {
  const app = await openNewTake();
  app.shareSheet.shareFiles.mockRejectedValue(new Error('no activity'));
  await pressControl('Share Both');
  // A toast is outside the modal sheet, so screen readers get it as an announcement.
  expect(
    screen.getByText(/^Sharing did not work/, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('opens the take in Photos', async () => {
  const app = await openNewTake();
  await pressControl('Open in Photos');
  expect(app.photoLibrary.openGallery).toHaveBeenCalledWith('asset-1');
});

test('reports the measured frame rate when frames were dropped', async () => {
  const app = await launchApp();
  await pressControl('Record');
  await runAction(() =>
    app.recorder.captureFor(10_000, {droppedFrameCount: 16}),
  );
  await pressControl('Stop');
  await pressControl('Latest Take');
  expect(screen.getByText('28.4 fps')).toBeOnTheScreen();
  expect(screen.getByText(/dropped 16 frames/)).toBeOnTheScreen();
});

test('disables playback during a recording', async () => {
  await startTake(await launchWithTake());
  await pressControl('Latest Take');
  expect(screen.getByRole('button', {name: 'Play Portrait'})).toBeDisabled();
});

test('keeps its take when a newer one finishes', async () => {
  const app = await launchWithTake();
  await startTake(app, 3000);
  await pressControl('Latest Take');
  await runAction(() => app.store.dispatch(stopRecording()));
  expect(screen.getByRole('header', {name: 'Earlier Take'})).toBeOnTheScreen();
  expect(screen.getByText('0:10')).toBeOnTheScreen();
});

test('plays a clip that has no thumbnail', async () => {
  const app = await launchApp(undefined, ({recorder}) => {
    recorder.createThumbnail = () => Promise.reject(new Error('no frame'));
  });
  await recordTake(app);
  await pressControl('Latest Take');
  await pressControl('Play Portrait');
  expect(screen.getByTestId('video-player')).toBeOnTheScreen();
});

test('offers only the recovered clip of a damaged take', async () => {
  await relaunchDuringTake([0]);
  await pressControl('Save recovered clip');
  await pressControl('Latest Take');
  expect(screen.getByText(/^Only the landscape clip/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Share/})).toHaveAccessibleName(
    'Share Landscape',
  );
});

test('offers only Photos for clips whose local files are gone', async () => {
  const {device} = await launchWithTake();
  device.fileSystem.files.clear();
  await launchApp(device);
  await pressControl('Latest Take');
  expect(
    screen.getByText(/both clips are now only in Photos/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^(Share|Play)/})).toBeNull();
  expect(screen.getByRole('button', {name: 'Open in Photos'})).toBeEnabled();
});

test('saves a take that is not in Photos', async () => {
  const app = await openNewTake(PHOTOS_DENIED);
  app.permissions.statuses.photos = 'granted';
  await pressControl('Save to Photos');
  expect(screen.getByText(/^Saved to Photos · /)).toBeOnTheScreen();
});

test('closes when its take is discarded', async () => {
  await openNewTake(PHOTOS_DENIED);
  await pressControl('Discard');
  await pressControl('Discard take');
  expect(screen.queryByRole('header', {name: 'Latest Take'})).toBeNull();
});
