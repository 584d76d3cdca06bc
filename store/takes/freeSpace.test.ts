import {SHARE_RETENTION_MS} from '../../domain/take/retention';
import {setFreeBytes, suspendCalls} from '../../test/fakes/serviceFaults';
import {launchStoreWithTake, settleStore} from '../../test/launchStore';
import {selectRecordingStatus} from '../recording/slice';
import {startRecording} from '../recording/thunks';
import {shareClips} from './sharing';

describe('a Record tap below 500 MB', () => {
  async function tapRecord(app) {
    setFreeBytes(app.fileSystem, 470e6);
    await app.run(startRecording());
    return app.select(selectRecordingStatus);
  }

  test('frees the clips that are in Photos', async () => {
    const {app, takeId} = await launchStoreWithTake();
    expect(await tapRecord(app)).toBe('recording');
    expect(app.getFileNames(takeId)).toEqual(['portrait.jpg', 'landscape.jpg']);
  });

  test('keeps the clips that are not in Photos', async () => {
    const {app} = await launchStoreWithTake({photos: 'denied'});
    expect(await tapRecord(app)).toBe('idle');
  });

  test('keeps the clips of a recent share', async () => {
    const {app, takeId} = await launchStoreWithTake();
    await app.run(shareClips(takeId, ['portrait']));
    expect(await tapRecord(app)).toBe('idle');
  });

  test('keeps the clips of an open share sheet', async () => {
    const {app, takeId} = await launchStoreWithTake();
    suspendCalls(app.shareSheet, 'shareFiles');
    await app.run(shareClips(takeId, ['portrait']));
    await settleStore(2 * SHARE_RETENTION_MS);
    expect(await tapRecord(app)).toBe('idle');
  });
});

test('a running take gets the space of the clips that are in Photos', async () => {
  const {app} = await launchStoreWithTake();
  await app.startTake();
  setFreeBytes(app.fileSystem, 230e6);
  // Each second takes 4 MB, and the saved take holds 40 MB.
  for (let second = 0; second < 10; second++) {
    app.recorder.captureFor(1000);
    await settleStore();
  }
  expect(app.select(selectRecordingStatus)).toBe('recording');
});
