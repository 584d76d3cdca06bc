import {createTakeFixture} from '../../test/fakes/createTakeFixture';
import {parseTakeEntry, parseTakeIndex, serializeTakeIndex} from './takeIndex';

const take = createTakeFixture({}, {photoAssetId: 'asset-1'});
const parseEntry = entry => parseTakeEntry(entry, 0, () => 'generated-id');

test('a take survives serialization unchanged', () => {
  expect(parseTakeIndex(serializeTakeIndex([take])).map(parseEntry)).toEqual([
    take,
  ]);
});

test('the index carries its schema version', () => {
  expect(JSON.parse(serializeTakeIndex([]))).toEqual({version: 1, takes: []});
});

test.each([null, '', '{"takes":[', 'null', '[]', '{"takes":7}'])(
  'the index text %p has no entries',
  text => {
    expect(parseTakeIndex(text)).toEqual([]);
  },
);

test.each([null, 7, [], {}, {id: ''}, {id: '..'}, {id: 'a/b'}])(
  'the entry %p is rejected',
  entry => {
    expect(parseEntry(entry)).toBeNull();
  },
);

test.each([
  ['durationMs', -1, 0],
  ['mode', 'triple', 'single'],
  ['deleteAfter', 'soon', null],
  ['deleteAfter', 0, null],
  ['createdAt', 'yesterday', '1970-01-01T00:00:00.000Z'],
])('%s of %p alone falls back to %p', (field, value, expected) => {
  expect(parseEntry({...take, [field]: value})).toEqual({
    ...take,
    [field]: expected,
  });
});

test('an invalid format field loses no other', () => {
  const effectiveFormat = {...take.effectiveFormat, fps: 25, container: 'mp4'};
  expect(parseEntry({...take, effectiveFormat}).effectiveFormat).toMatchObject({
    fps: 30,
    container: 'mp4',
  });
});

test('an invalid clip field keeps the asset id', () => {
  const clips = take.clips.map(clip => ({...clip, sizeBytes: 'large'}));
  expect(parseEntry({...take, clips}).clips[0]).toEqual({
    ...take.clips[0],
    sizeBytes: 0,
  });
});

test('an invalid clip is replaced by one that awaits finalization', () => {
  const {clips} = parseEntry({...take, clips: [null, take.clips[1]]});
  expect(clips).toEqual([
    expect.objectContaining({orientation: 'portrait', fileState: 'partial'}),
    take.clips[1],
  ]);
});

test.each([
  ['../other/clip.mov', 'take-1/clip.mov'],
  ['take-1/..', 'take-1/portrait.partial.mov'],
  ['take-1/', 'take-1/portrait.partial.mov'],
])('the localUri %p stays inside the take directory', (localUri, expected) => {
  const clips = [{...take.clips[0], localUri}];
  expect(parseEntry({...take, clips}).clips[0].localUri).toBe(expected);
});

test('a take with an invalid state is treated as unindexed', () => {
  expect(parseEntry({...take, state: 'gone'})).toMatchObject({
    state: 'finalizing',
    errorCode: 'index/missingEntry',
  });
});
