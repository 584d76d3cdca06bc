import {screen} from '@testing-library/react-native';
import {stopRecording} from '../../store/recording/thunks';
import {createDeferred} from '../createDeferred';
import {advanceTime, pressControl, runAction} from '../launchApp';
import {
  getSharedPaths,
  launchWithTake,
  PHOTOS_DENIED,
  relaunchDuringTake,
  startTake,
} from '../takeScreens';

const PORTRAIT_SIZE = {width: 1080, height: 1920};
const LANDSCAPE_SIZE = {width: 1920, height: 1080};
const BOTH_CLIPS = [
  {outputSize: PORTRAIT_SIZE, durationMs: 10_000},
  {outputSize: LANDSCAPE_SIZE, durationMs: 10_000},
];

function readSharedClips(app) {
  return getSharedPaths(app).map(path =>
    JSON.parse(app.fileSystem.files.get(path).text),
  );
}

test('check 8: a take that finishes during a share leaves the earlier portrait clip as the shared file', async () => {
  const app = await launchWithTake();
  const share = createDeferred();
  app.shareSheet.shareFiles.mockReturnValue(share.promise);
  await startTake(app, 3000);
  await pressControl('Latest Take');
  await pressControl('Share Portrait');

  // The sheets cover the Stop button.
  await runAction(() => app.store.dispatch(stopRecording()));
  expect(app.photoLibrary.assets).toHaveLength(4);
  await runAction(() => share.resolve());
  await pressControl('Close');
  await advanceTime(60_000);

  expect(readSharedClips(app)).toMatchObject([
    {outputSize: PORTRAIT_SIZE, durationMs: 10_000},
  ]);
});

test('check 10: after a kill during a take, the recovery modal saves the partial clips to Photos', async () => {
  const app = await relaunchDuringTake();
  expect(screen.getByText('We recovered your take')).toBeOnTheScreen();
  expect(app.photoLibrary.assets).toEqual([]);

  await pressControl('Save recovered clip');

  expect(app.photoLibrary.assets).toMatchObject(BOTH_CLIPS);
  expect(screen.queryByText('We recovered your take')).toBeNull();
});

test('check 11: without photo access a take is kept in the app, and Retry saves it once access is granted', async () => {
  const app = await launchWithTake(PHOTOS_DENIED);
  expect(screen.getByText('1 take is not in Photos yet')).toBeOnTheScreen();
  await pressControl('Latest Take');
  expect(screen.getByText(/^Saved in this app only/)).toBeOnTheScreen();
  await pressControl('Close');

  app.permissions.statuses.photos = 'granted';
  await pressControl('Retry');

  expect(app.photoLibrary.assets).toMatchObject(BOTH_CLIPS);
  expect(screen.queryByText('1 take is not in Photos yet')).toBeNull();
});

test('check 12: recording and sharing work in airplane mode', async () => {
  const app = await launchWithTake({isOnline: false});
  await pressControl('Latest Take');
  await pressControl('Share Both');

  expect(app.photoLibrary.assets).toMatchObject(BOTH_CLIPS);
  expect(readSharedClips(app)).toMatchObject(BOTH_CLIPS);
});
