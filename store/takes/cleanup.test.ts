import {SHARE_RETENTION_MS} from '../../domain/take/retention';
import {RETRY_DELAY_MS} from '../../helpers/createRetryingTask';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {
  rejectCalls,
  setFreeBytes,
  suspendCalls,
} from '../../test/fakes/serviceFaults';
import {launchStore, settleStore} from '../../test/launchStore';
import {openScreen, screenClosed} from '../navigation';
import {selectRecordingStatus} from '../recording/slice';
import {startRecording} from '../recording/thunks';
import {selectTakes} from './selectors';
import {discardTake, openInPhotos, shareTake} from './thunks';

/** Two clips and two thumbnails. */
const FILE_COUNT = 4;

async function launchWithTake({photos = 'granted'} = {}) {
  const app = await launchStore(createFakeDevice());
  app.permissions.statuses.photos = photos;
  return {app, takeId: await app.recordTake()};
}

describe('a replaced take', () => {
  test('loses its files and its entry', async () => {
    const {app, takeId} = await launchWithTake();
    const nextTakeId = await app.recordTake();
    expect(app.getFileNames(takeId)).toEqual([]);
    expect(app.getStoredTakes()).toMatchObject([{id: nextTakeId}]);
  });

  test('is kept until its sheet closes', async () => {
    const {app, takeId} = await launchWithTake();
    await app.run(openScreen({name: 'LatestTake', params: {takeId}}));
    await app.recordTake();
    expect(app.getTake(takeId).state).toBe('saved');
    await app.run(screenClosed('LatestTake'));
    expect(app.getFileNames(takeId)).toEqual([]);
  });

  test('is kept while its share sheet is open', async () => {
    const {app, takeId} = await launchWithTake();
    suspendCalls(app.shareSheet, 'shareFiles');
    await app.run(shareTake(takeId, ['portrait']));
    await app.recordTake();
    await settleStore(2 * SHARE_RETENTION_MS);
    expect(app.getFileNames(takeId)).toHaveLength(FILE_COUNT);
  });

  test('is deleted an hour after a share', async () => {
    const {app, takeId} = await launchWithTake();
    await app.run(shareTake(takeId, ['portrait']));
    await app.recordTake();
    await settleStore(SHARE_RETENTION_MS - 2000);
    expect(app.getFileNames(takeId)).toHaveLength(FILE_COUNT);
    await settleStore(2000);
    expect(app.getFileNames(takeId)).toEqual([]);
  });
});

describe('a discarded take', () => {
  test('keeps its files for a share across a relaunch', async () => {
    const {app, takeId} = await launchWithTake({photos: 'denied'});
    await app.run(shareTake(takeId, ['portrait']));
    await app.run(discardTake(takeId));
    const relaunchedApp = await launchStore(app.device);
    expect(relaunchedApp.select(selectTakes)).toEqual([]);
    expect(relaunchedApp.getFileNames(takeId)).toHaveLength(FILE_COUNT);
  });

  test('is marked in the index before a file is removed', async () => {
    const {app, takeId} = await launchWithTake({photos: 'denied'});
    suspendCalls(app.keyValueStorage, 'setItem');
    await app.run(discardTake(takeId));
    expect(app.getFileNames(takeId)).toHaveLength(FILE_COUNT);
  });

  test('keeps its entry until a failed removal is repeated', async () => {
    const {app, takeId} = await launchWithTake({photos: 'denied'});
    const endFault = rejectCalls(app.fileSystem, 'remove');
    await app.run(discardTake(takeId));
    expect(app.getStoredTakes()).toHaveLength(1);
    endFault();
    await settleStore(RETRY_DELAY_MS);
    expect(app.getStoredTakes()).toEqual([]);
  });
});

describe('a Record tap below 500 MB', () => {
  async function tapRecord(app) {
    setFreeBytes(app.fileSystem, 470e6);
    await app.run(startRecording());
    return app.select(selectRecordingStatus);
  }

  test('frees the clips that are in Photos', async () => {
    const {app, takeId} = await launchWithTake();
    expect(await tapRecord(app)).toBe('recording');
    expect(app.getFileNames(takeId)).toEqual(['portrait.jpg', 'landscape.jpg']);
  });

  test('keeps the clips that are not in Photos', async () => {
    const {app} = await launchWithTake({photos: 'denied'});
    expect(await tapRecord(app)).toBe('idle');
  });

  test('keeps the clips of a recent share', async () => {
    const {app, takeId} = await launchWithTake();
    await app.run(shareTake(takeId, ['portrait']));
    expect(await tapRecord(app)).toBe('idle');
  });

  test('keeps the clips of an open share sheet', async () => {
    const {app, takeId} = await launchWithTake();
    suspendCalls(app.shareSheet, 'shareFiles');
    await app.run(shareTake(takeId, ['portrait']));
    await settleStore(2 * SHARE_RETENTION_MS);
    expect(await tapRecord(app)).toBe('idle');
  });
});

describe('leaving with a take', () => {
  test('a share sends the requested clip', async () => {
    const {app, takeId} = await launchWithTake();
    await app.run(shareTake(takeId, ['landscape']));
    expect(app.shareSheet.shareFiles.mock.calls).toEqual([
      [[app.photoLibrary.assets[1].path]],
    ]);
  });

  test('a rejected share is reported', async () => {
    const {app, takeId} = await launchWithTake();
    rejectCalls(app.shareSheet, 'shareFiles');
    expect(await app.store.dispatch(shareTake(takeId, ['portrait']))).toBe(
      'failed',
    );
  });

  test('Photos opens at the first asset', async () => {
    const {app, takeId} = await launchWithTake();
    await app.run(openInPhotos(takeId));
    expect(app.photoLibrary.openGallery).toHaveBeenCalledWith('asset-1');
  });

  test('Photos does not open during a take', async () => {
    const {app, takeId} = await launchWithTake();
    await app.startTake();
    await app.run(openInPhotos(takeId));
    expect(app.photoLibrary.openGallery).not.toHaveBeenCalled();
  });
});
