import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {
  isIndexKey,
  rejectCalls,
  setFreeBytes,
  suspendCalls,
} from '../../test/fakes/serviceFaults';
import {launchStore, settleStore} from '../../test/launchStore';
import {timelapseToggled} from '../camera/slice';
import {selectLatestTake, selectTakes} from '../takes/selectors';
import {selectActivePlan, selectRecordingStatus} from './slice';
import {
  pauseRecording,
  resumeRecording,
  startRecording,
  stopRecording,
} from './thunks';

const launchPro = settings =>
  launchStore(createFakeDevice({isPro: true, settings}));

describe('start', () => {
  test('waits for the index write', async () => {
    const app = await launchStore();
    suspendCalls(app.keyValueStorage, 'setItem');
    await app.run(startRecording());
    expect(app.recorder.recordingConfig).toBeNull();
  });

  test('records even if the index cannot be written', async () => {
    const app = await launchStore();
    rejectCalls(app.keyValueStorage, 'setItem', 'io', isIndexKey);
    await app.recordTake();
    expect(app.photoLibrary.assets).toHaveLength(2);
  });

  test('writes both partial files into the take directory', async () => {
    const app = await launchPro({container: 'mp4'});
    expect(app.getFileNames(await app.startTake())).toEqual([
      'portrait.partial.mov',
      'landscape.partial.mov',
    ]);
  });

  test('ignores a second tap', async () => {
    const app = await launchStore();
    app.store.dispatch(startRecording());
    await app.run(startRecording());
    expect(app.getStoredTakes()).toHaveLength(1);
  });

  test.each([
    ['recording/storageFull', app => setFreeBytes(app.fileSystem, 499_999_999)],
    [
      'recording/tooHot',
      app => app.recorder.emitters.thermal.emit({state: 'critical'}),
    ],
    [
      'recording/cameraNotReady',
      app => app.recorder.emitters.sessionState.emit({state: 'lost'}),
    ],
    [
      'recording/startFailed',
      app => rejectCalls(app.recorder, 'start', 'writer/failed'),
    ],
    [
      'recording/startFailed',
      app => rejectCalls(app.recorder, 'start', 'encoder/unsupported'),
    ],
  ])('refuses with %s and leaves no take (%#)', async (code, prepare) => {
    const app = await launchStore();
    prepare(app);
    await app.run(startRecording());
    expect(app.getToastCode()).toBe(code);
    expect(app.select(selectRecordingStatus)).toBe('idle');
    expect(app.getStoredTakes()).toEqual([]);
  });

  test('is abandoned if the app leaves the screen first', async () => {
    const app = await launchStore();
    app.store.dispatch(startRecording());
    await app.setForeground(false);
    expect(app.recorder.recordingConfig).toBeNull();
  });

  test('falls back to a smaller output that the encoder accepts', async () => {
    const app = await launchPro({resolution: '4k'});
    rejectCalls(
      app.recorder,
      'start',
      'encoder/unsupported',
      ({clips}) => clips[0].outputSize.width === 2160,
    );
    await app.startTake();
    const format = {resolution: '1080p', downgradeReason: 'resolution/encoder'};
    expect(app.select(selectActivePlan).effectiveFormat).toMatchObject(format);
    expect(app.getStoredTakes()).toMatchObject([{effectiveFormat: format}]);
  });

  test('does not wait for the save of the previous take', async () => {
    const app = await launchStore();
    suspendCalls(app.photoLibrary, 'saveVideo');
    await app.recordTake();
    await app.startTake();
    expect(app.select(selectTakes).map(({state}) => state)).toEqual([
      'recording',
      'finalizing',
    ]);
  });

  test.each([
    [false, true],
    [true, false],
  ])('with shouldBakeLut %p gives clips with log %p', async (isBaked, log) => {
    const app = await launchPro({
      logEnabled: true,
      lutId: 'natural',
      shouldBakeLut: isBaked,
    });
    await settleStore(100);
    const take = app.getTake(await app.recordTake());
    expect(take.clips).toMatchObject([{log}, {log}]);
  });
});

describe('pause', () => {
  test('is stored in the index', async () => {
    const app = await launchStore();
    await app.startTake();
    await app.run(pauseRecording());
    expect(app.getStoredTakes()).toMatchObject([{state: 'paused'}]);
  });

  test('is excluded from the duration', async () => {
    const app = await launchStore();
    await app.startTake(2000);
    await app.run(pauseRecording());
    app.recorder.captureFor(5000);
    await app.run(resumeRecording());
    app.recorder.captureFor(1000);
    await app.run(stopRecording());
    expect(app.select(selectLatestTake).durationMs).toBe(3000);
  });

  test('is undone if the recorder rejects it', async () => {
    const app = await launchStore();
    await app.startTake();
    rejectCalls(app.recorder, 'pause');
    await app.run(pauseRecording());
    expect(app.select(selectRecordingStatus)).toBe('recording');
  });

  test('is not undone by a state query that overtakes it', async () => {
    const app = await launchStore();
    await app.startTake();
    const resumeCalls = suspendCalls(app.recorder, 'pause');
    await app.run(pauseRecording());
    await app.setForeground(true);
    resumeCalls();
    await settleStore();
    expect(app.select(selectRecordingStatus)).toBe('paused');
  });

  test('does not apply to a time-lapse', async () => {
    const app = await launchStore();
    await app.run(timelapseToggled(true));
    await app.startTake();
    await app.run(pauseRecording());
    expect(app.select(selectRecordingStatus)).toBe('recording');
  });
});

describe('stop', () => {
  test('saves each clip once after two taps', async () => {
    const app = await launchStore();
    await app.startTake();
    app.store.dispatch(stopRecording());
    await app.run(stopRecording());
    expect(app.photoLibrary.assets.map(({path}) => path)).toEqual([
      expect.stringMatching(/\/Bothways_\d{8}_\d{6}_Portrait\.mov$/),
      expect.stringMatching(/\/Bothways_\d{8}_\d{6}_Landscape\.mov$/),
    ]);
  });

  test('keeps the frame counts', async () => {
    const app = await launchStore();
    await app.startTake(0);
    app.recorder.captureFor(10_000, {droppedFrameCount: 12});
    await app.run(stopRecording());
    expect(app.select(selectLatestTake)).toMatchObject({
      frameCount: 288,
      droppedFrameCount: 12,
    });
  });

  test('during the start removes the empty take with a notice', async () => {
    const app = await launchStore();
    app.store.dispatch(startRecording());
    await app.run(stopRecording());
    expect(app.getToastCode()).toBe('recording/noFrames');
    expect(app.getStoredTakes()).toEqual([]);
  });

  test('leaves the take running if the recorder rejects it', async () => {
    const app = await launchStore();
    rejectCalls(app.recorder, 'stop');
    await app.recordTake();
    expect(app.getToastCode()).toBe('recording/stopFailed');
    expect(app.select(selectRecordingStatus)).toBe('recording');
  });

  test('saves a take that an interruption closes at the same time', async () => {
    const app = await launchStore();
    const resumeStop = suspendCalls(app.recorder, 'stop');
    const takeId = await app.recordTake();
    app.recorder.interrupt('call');
    resumeStop();
    await settleStore();
    expect(app.getTake(takeId).state).toBe('saved');
  });
});
