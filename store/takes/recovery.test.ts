import {getRecoveryCause} from '../../domain/take/takeQueries';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {
  rejectCalls,
  setFreeBytes,
  suspendCalls,
} from '../../test/fakes/serviceFaults';
import {launchStore, settleStore} from '../../test/launchStore';
import {screenClosed} from '../navigation';
import {selectRecordingStatus} from '../recording/slice';
import {startRecording, stopRecording} from '../recording/thunks';
import {selectLatestTake, selectRecoveryTakes} from './selectors';
import {shareClips} from './sharing';
import {discardTake, saveTake} from './thunks';

const getCauses = app => app.select(selectRecoveryTakes).map(getRecoveryCause);

async function interruptTake(app, reason = 'call') {
  const takeId = await app.startTake();
  app.recorder.interrupt(reason);
  await settleStore();
  return takeId;
}

async function relaunchDuringTake(damagedClipCount = 0) {
  const app = await launchStore();
  const takeId = await app.startTake();
  app.recorder.recordingConfig.clips
    .slice(0, damagedClipCount)
    .forEach(({path}) => app.fileSystem.writeFile(path, 'damaged'));
  return {app: await launchStore(app.device), takeId};
}

describe('an interruption', () => {
  test.each(['call', 'cameraLost', 'thermal', 'writerError'])(
    'by %s opens Recovery with that cause',
    async reason => {
      const app = await launchStore();
      await interruptTake(app, reason);
      expect(getCauses(app)).toEqual([reason]);
      expect(app.getScreenNames()).toEqual(['Recovery']);
    },
  );

  test('happens at 200 MB of free space', async () => {
    const app = await launchStore();
    setFreeBytes(app.fileSystem, 500e6);
    await app.startTake(75_000);
    expect(getCauses(app)).toEqual(['lowStorage']);
  });

  test('changes neither Photos nor Latest Take', async () => {
    const app = await launchStore();
    await interruptTake(app);
    expect(app.photoLibrary.assets).toEqual([]);
    expect(app.select(selectLatestTake)).toBeNull();
  });

  test('before `start` resolves ends the take', async () => {
    const app = await launchStore();
    const {start} = app.recorder;
    app.recorder.start = async config => {
      await start(config);
      app.recorder.captureFor(1000);
      app.recorder.interrupt('call');
    };
    await app.run(startRecording());
    expect(getCauses(app)).toEqual(['call']);
  });

  test('of the previous take does not end the next one', async () => {
    const app = await launchStore();
    await app.startTake();
    app.recorder.emitters.interrupted.emit({reason: 'call'});
    await settleStore();
    expect(app.select(selectRecordingStatus)).toBe('recording');
  });

  test('that was missed is found on return', async () => {
    const app = await launchStore(createFakeDevice(), ({recorder}) => {
      recorder.onInterrupted = () => {};
    });
    await interruptTake(app, 'background');
    await app.setForeground(true);
    expect(getCauses(app)).toEqual(['background']);
  });
});

describe('the Recovery screen', () => {
  test('waits for the return from the background', async () => {
    const app = await launchStore();
    await app.startTake();
    await app.setForeground(false);
    app.recorder.interrupt('background');
    await settleStore();
    expect(app.getScreenNames()).toEqual([]);
    await app.setForeground(true);
    expect(app.getScreenNames()).toEqual(['Recovery']);
  });

  test('waits for the end of a running take', async () => {
    const app = await launchStore();
    const resumeFinalization = suspendCalls(app.recorder, 'finalizeTake');
    await interruptTake(app);
    await app.startTake();
    resumeFinalization();
    await settleStore();
    expect(app.getScreenNames()).toEqual([]);
    await app.run(stopRecording());
    expect(app.getScreenNames()).toEqual(['Recovery']);
  });

  test('waits for an open share sheet', async () => {
    const app = await launchStore();
    const closeShareSheet = suspendCalls(app.shareSheet, 'shareFiles');
    await app.run(shareClips(await app.recordTake()));
    await interruptTake(app);
    expect(app.getScreenNames()).toEqual([]);
    closeShareSheet();
    await settleStore();
    expect(app.getScreenNames()).toEqual(['Recovery']);
  });

  test('gets the thumbnails that failed in the background', async () => {
    const app = await launchStore();
    const takeId = await app.startTake();
    const endFault = rejectCalls(app.recorder, 'createThumbnail');
    await app.setForeground(false);
    app.recorder.interrupt('background');
    await settleStore();
    endFault();
    await app.setForeground(true);
    expect(app.getTake(takeId).clips).toMatchObject([
      {hasThumbnail: true},
      {hasThumbnail: true},
    ]);
  });

  test('stays closed until the next launch', async () => {
    const app = await launchStore();
    await interruptTake(app);
    await app.run(screenClosed('Recovery'));
    await app.setForeground(true);
    expect(app.getScreenNames()).toEqual([]);
    const relaunchedApp = await launchStore(app.device);
    expect(relaunchedApp.getScreenNames()).toEqual(['Recovery']);
  });
});

describe('after a kill during a take', () => {
  test('the take has its cause, duration and thumbnails', async () => {
    const {app, takeId} = await relaunchDuringTake();
    expect(app.getTake(takeId)).toMatchObject({
      state: 'recoverable',
      errorCode: 'interruption/crash',
      durationMs: 10_000,
      clips: [{hasThumbnail: true}, {hasThumbnail: true}],
    });
  });

  test.each([
    [0, 2],
    [1, 1],
  ])('with %d damaged clips, %d are saved', async (damagedCount, expected) => {
    const {app, takeId} = await relaunchDuringTake(damagedCount);
    await app.run(saveTake(takeId));
    expect(app.photoLibrary.assets).toHaveLength(expected);
  });

  test('unreadable files are kept until the user discards them', async () => {
    const {app, takeId} = await relaunchDuringTake(2);
    expect(app.getTake(takeId).state).toBe('failed');
    expect(app.getFileNames(takeId)).toHaveLength(2);
    await app.run(discardTake(takeId));
    expect(app.getFileNames(takeId)).toEqual([]);
  });
});

describe('a revoked permission', () => {
  test('stops and saves the running take', async () => {
    const app = await launchStore();
    const takeId = await app.startTake();
    app.permissions.statuses.microphone = 'denied';
    await app.setForeground(true);
    expect(app.getTake(takeId).state).toBe('saved');
  });

  test('saves the take of the killed process without asking', async () => {
    const killedApp = await launchStore();
    const takeId = await killedApp.startTake();
    killedApp.permissions.statuses.camera = 'denied';
    const app = await launchStore(killedApp.device);
    expect(app.getTake(takeId).state).toBe('saved');
    expect(app.getScreenNames()).toEqual([]);
  });
});
