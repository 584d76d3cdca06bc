import {
  createTakeFixture,
  FIXTURE_TIME_MS,
} from '../../test/fakes/createTakeFixture';
import {reconcileFiles, reconcileState} from './reconciliation';
import {SHARE_RETENTION_MS} from './retention';

const PORTRAIT_NAME = 'Bothways_20270110_184205_Portrait.mov';

test.each(['recording', 'paused'])('a %s take has crashed', state => {
  expect(reconcileState(createTakeFixture({state}), 0)).toMatchObject({
    state: 'finalizing',
    errorCode: 'interruption/crash',
  });
});

test('a take is not saved without asset ids', () => {
  const take = createTakeFixture({state: 'saved'});
  expect(reconcileState(take, 0).state).toBe('savedLocalOnly');
});

test('a take whose clips are all in Photos is not offered again', () => {
  const take = createTakeFixture({state: 'recoverable'}, {photoAssetId: 'a'});
  expect(reconcileState(take, 0).state).toBe('saved');
});

test('times from a wrong clock are limited', () => {
  const time = '2099-01-01T00:00:00.000Z';
  const take = createTakeFixture({retainUntil: time, deleteAfter: time});
  const {retainUntil, deleteAfter} = reconcileState(take, FIXTURE_TIME_MS);
  expect([retainUntil, deleteAfter].map(Date.parse)).toEqual([
    FIXTURE_TIME_MS + SHARE_RETENTION_MS,
    FIXTURE_TIME_MS,
  ]);
});

test('a take from a wrong clock does not stay newer than the next takes', () => {
  const take = createTakeFixture({createdAt: '2099-01-01T00:00:00.000Z'});
  const {createdAt} = reconcileState(take, FIXTURE_TIME_MS);
  expect(Date.parse(createdAt)).toBe(FIXTURE_TIME_MS);
});

test.each([
  [{fileState: 'ready', photoAssetId: 'a'}, [], 'deleted'],
  [{fileState: 'ready', photoAssetId: null}, [], 'partial'],
  [{fileState: 'deleted', photoAssetId: 'a'}, [PORTRAIT_NAME], 'ready'],
  [{fileState: 'unreadable'}, [PORTRAIT_NAME], 'unreadable'],
])('a clip %j with the files %j is %s', (clip, fileNames, expected) => {
  const take = reconcileFiles(createTakeFixture({}, clip), fileNames);
  expect(take.clips[0].fileState).toBe(expected);
});

test('a missing thumbnail is noticed', () => {
  const take = createTakeFixture({}, {hasThumbnail: true});
  const {clips} = reconcileFiles(take, ['landscape.jpg']);
  expect(clips.map(({hasThumbnail}) => hasThumbnail)).toEqual([false, true]);
});
