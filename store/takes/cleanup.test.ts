import {SHARE_RETENTION_MS} from '../../domain/take/retention';
import {RETRY_DELAY_MS} from '../../helpers/createRetryingTask';
import {rejectCalls, suspendCalls} from '../../test/fakes/serviceFaults';
import {
  launchStore,
  launchStoreWithTake,
  settleStore,
} from '../../test/launchStore';
import {openScreen, screenClosed} from '../navigation';
import {selectTakes} from './selectors';
import {shareClips} from './sharing';
import {discardTake} from './thunks';

/** Two clips and two thumbnails. */
const FILE_COUNT = 4;

describe('a replaced take', () => {
  test('loses its files and its entry', async () => {
    const {app, takeId} = await launchStoreWithTake();
    const nextTakeId = await app.recordTake();
    expect(app.getFileNames(takeId)).toEqual([]);
    expect(app.getStoredTakes()).toMatchObject([{id: nextTakeId}]);
  });

  test('is kept until its sheet closes', async () => {
    const {app, takeId} = await launchStoreWithTake();
    await app.run(openScreen({name: 'LatestTake', params: {takeId}}));
    await app.recordTake();
    expect(app.getTake(takeId).state).toBe('saved');
    await app.run(screenClosed('LatestTake'));
    expect(app.getFileNames(takeId)).toEqual([]);
  });

  test('is kept while its share sheet is open', async () => {
    const {app, takeId} = await launchStoreWithTake();
    suspendCalls(app.shareSheet, 'shareFiles');
    await app.run(shareClips(takeId, ['portrait']));
    await app.recordTake();
    await settleStore(2 * SHARE_RETENTION_MS);
    expect(app.getFileNames(takeId)).toHaveLength(FILE_COUNT);
  });

  test('is deleted an hour after a share', async () => {
    const {app, takeId} = await launchStoreWithTake();
    await app.run(shareClips(takeId, ['portrait']));
    await app.recordTake();
    await settleStore(SHARE_RETENTION_MS - 2000);
    expect(app.getFileNames(takeId)).toHaveLength(FILE_COUNT);
    await settleStore(2000);
    expect(app.getFileNames(takeId)).toEqual([]);
  });
});

describe('a discarded take', () => {
  test('keeps its files for a share across a relaunch', async () => {
    const {app, takeId} = await launchStoreWithTake({photos: 'denied'});
    await app.run(shareClips(takeId, ['portrait']));
    await app.run(discardTake(takeId));
    const relaunchedApp = await launchStore(app.device);
    expect(relaunchedApp.select(selectTakes)).toEqual([]);
    expect(relaunchedApp.getFileNames(takeId)).toHaveLength(FILE_COUNT);
  });

  test('is marked in the index before a file is removed', async () => {
    const {app, takeId} = await launchStoreWithTake({photos: 'denied'});
    suspendCalls(app.keyValueStorage, 'setItem');
    await app.run(discardTake(takeId));
    expect(app.getFileNames(takeId)).toHaveLength(FILE_COUNT);
  });

  test('keeps its entry until a failed removal is repeated', async () => {
    const {app, takeId} = await launchStoreWithTake({photos: 'denied'});
    const endFault = rejectCalls(app.fileSystem, 'remove');
    await app.run(discardTake(takeId));
    expect(app.getStoredTakes()).toHaveLength(1);
    endFault();
    await settleStore(RETRY_DELAY_MS);
    expect(app.getStoredTakes()).toEqual([]);
  });
});
