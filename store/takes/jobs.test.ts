import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {
  failFinalization,
  rejectCalls,
  setFreeBytes,
  suspendCalls,
} from '../../test/fakes/serviceFaults';
import {launchStore, settleStore} from '../../test/launchStore';
import {stopRecording} from '../recording/thunks';
import {
  selectBytesToFree,
  selectLatestTake,
  selectSaveStatus,
  selectUnsavedTakes,
} from './selectors';
import {shareClips} from './sharing';
import {saveAllTakes, saveTake} from './thunks';

const launchWithPhotos = photos =>
  launchStore(createFakeDevice({permissions: {photos}}));

async function stopWithFreeBytes(app, freeBytes) {
  const takeId = await app.startTake(10_000);
  setFreeBytes(app.fileSystem, freeBytes);
  await app.run(stopRecording());
  return takeId;
}

test('Latest Take changes only when the save has ended', async () => {
  const app = await launchStore();
  const firstTakeId = await app.recordTake();
  suspendCalls(app.photoLibrary, 'saveVideo');
  await app.recordTake();
  expect(app.select(selectLatestTake).id).toBe(firstTakeId);
});

test('a failed thumbnail does not prevent the save', async () => {
  const app = await launchStore();
  rejectCalls(app.recorder, 'createThumbnail');
  expect(app.getTake(await app.recordTake()).state).toBe('saved');
});

test('a retry saves only the clip that failed', async () => {
  const app = await launchStore();
  const endFault = rejectCalls(
    app.photoLibrary,
    'saveVideo',
    'photos/saveFailed',
    path => path.includes('Portrait'),
  );
  const takeId = await app.recordTake();
  expect(app.select(selectSaveStatus, takeId)).toBe('saveFailed');
  endFault();
  await app.run(saveTake(takeId));
  expect(app.photoLibrary.assets).toHaveLength(2);
});

test('a kill between the two saves repeats neither', async () => {
  const killedApp = await launchStore(createFakeDevice(), services => {
    services.photoLibrary = {...services.photoLibrary};
    suspendCalls(services.photoLibrary, 'saveVideo', path =>
      path.includes('Landscape'),
    );
  });
  await killedApp.recordTake();
  const app = await launchStore(killedApp.device);
  expect(app.photoLibrary.assets).toHaveLength(2);
});

test.each([
  ['clip/exportFailed', 'saveFailed'],
  ['storage/full', 'storageFull'],
])('the finalization error %s can be retried', async (code, status) => {
  const app = await launchStore();
  const endFault = failFinalization(app.recorder, code);
  const takeId = await app.recordTake();
  expect(app.select(selectSaveStatus, takeId)).toBe(status);
  endFault();
  await app.run(saveTake(takeId));
  expect(app.getTake(takeId).state).toBe('saved');
});

test('an export that fails in the background is repeated on return', async () => {
  const app = await launchStore();
  const takeId = await app.startTake();
  const endFault = failFinalization(app.recorder, 'clip/exportFailed');
  await app.setForeground(false);
  await app.run(stopRecording());
  endFault();
  await app.setForeground(true);
  expect(app.getTake(takeId).state).toBe('saved');
});

test('a stopped take with one damaged clip says so', async () => {
  const app = await launchStore();
  await app.startTake();
  const [{path}] = app.recorder.recordingConfig.clips;
  app.fileSystem.writeFile(path, 'damaged');
  await app.run(stopRecording());
  expect(app.getToastCode()).toBe('takes/clipUnreadable');
});

test('a take that a save finds to be empty is not reported as saved', async () => {
  const app = await launchStore();
  const endFault = failFinalization(app.recorder, 'clip/exportFailed');
  const takeId = await app.recordTake(0);
  endFault();
  await app.run(saveTake(takeId));
  expect(app.getToastCode()).toBe('recording/noFrames');
});

describe('photo access', () => {
  test('is requested by the first save', async () => {
    const app = await launchWithPhotos('granted');
    app.permissions.statuses.photos = 'notRequested';
    expect(app.getTake(await app.recordTake()).state).toBe('saved');
  });

  test('is requested only after a running take', async () => {
    const app = await launchWithPhotos('granted');
    app.permissions.statuses.photos = 'notRequested';
    const resumeFinalization = suspendCalls(app.recorder, 'finalizeTake');
    await app.recordTake();
    await app.startTake();
    resumeFinalization();
    await settleStore();
    expect(app.permissions.statuses.photos).toBe('notRequested');
    await app.run(stopRecording());
    expect(app.photoLibrary.assets).toHaveLength(4);
  });
});

describe('with photo access denied', () => {
  async function recordUnsavedTake() {
    const app = await launchWithPhotos('granted');
    app.permissions.statuses.photos = 'denied';
    return {app, takeId: await app.recordTake()};
  }

  test('every take stays listed after a relaunch', async () => {
    const {app} = await recordUnsavedTake();
    await app.recordTake();
    const relaunchedApp = await launchStore(app.device);
    expect(relaunchedApp.select(selectUnsavedTakes)).toHaveLength(2);
  });

  test('Retry opens the system settings', async () => {
    const {app} = await recordUnsavedTake();
    await app.run(saveAllTakes());
    expect(app.permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  test('Retry finalizes a take, so that it can be shared', async () => {
    const app = await launchWithPhotos('granted');
    app.permissions.statuses.photos = 'denied';
    const endFault = failFinalization(app.recorder, 'clip/exportFailed');
    const takeId = await app.recordTake();
    endFault();
    await app.run(saveTake(takeId));
    await app.run(shareClips(takeId));
    expect(app.shareSheet.shareFiles).toHaveBeenCalledTimes(1);
  });

  test('Retry does not leave the app during a take', async () => {
    const {app} = await recordUnsavedTake();
    await app.startTake();
    await app.run(saveAllTakes());
    expect(app.permissions.openSettings).not.toHaveBeenCalled();
    expect(app.getToastCode()).toBe('recording/lockedDuringTake');
  });

  test.each([
    ['on return', app => app.setForeground(true)],
    ['by Retry', app => app.run(saveAllTakes())],
    ['at launch', app => launchStore(app.device)],
  ])('a later grant saves the take %s', async (_name, trigger) => {
    const {app} = await recordUnsavedTake();
    app.permissions.statuses.photos = 'granted';
    await trigger(app);
    expect(app.photoLibrary.assets).toHaveLength(2);
  });
});

describe('with little space', () => {
  test('a save that would fill the disk is deferred', async () => {
    const app = await launchStore();
    const takeId = await stopWithFreeBytes(app, 21e6);
    expect(app.select(selectSaveStatus, takeId)).toBe('storageFull');
  });

  test.each([
    ['not shared', async () => {}],
    ['shared', (app, takeId) => app.run(shareClips(takeId))],
  ])('the named amount saves a take that is %s', async (_name, prepare) => {
    const app = await launchStore();
    const takeId = await stopWithFreeBytes(app, 15e6);
    await prepare(app, takeId);
    app.fileSystem.capacityBytes += app.select(selectBytesToFree, takeId);
    await app.setForeground(true);
    expect(app.getTake(takeId).state).toBe('saved');
  });

  test('a deferred take can be shared', async () => {
    const app = await launchStore();
    const takeId = await stopWithFreeBytes(app, 0);
    await app.run(shareClips(takeId));
    expect(app.shareSheet.shareFiles).toHaveBeenCalledTimes(1);
  });

  test('a deferred save resumes on return', async () => {
    const app = await launchStore();
    const takeId = await stopWithFreeBytes(app, 0);
    setFreeBytes(app.fileSystem, 1e9);
    await app.setForeground(true);
    expect(app.getTake(takeId).state).toBe('saved');
  });

  test('the saved clip makes room for the other one', async () => {
    const app = await launchStore();
    const take = app.getTake(await stopWithFreeBytes(app, 75e6));
    expect(take).toMatchObject({
      state: 'saved',
      clips: [{fileState: 'deleted'}, {fileState: 'ready'}],
    });
  });

  test('a save does not push a running take to its limit', async () => {
    const app = await launchStore();
    const takeId = await stopWithFreeBytes(app, 0);
    setFreeBytes(app.fileSystem, 1e9);
    await app.startTake();
    setFreeBytes(app.fileSystem, 210e6);
    await app.run(saveTake(takeId));
    expect(app.select(selectSaveStatus, takeId)).toBe('storageFull');
  });
});
