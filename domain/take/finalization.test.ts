import {createTakeFixture} from '../../test/fakes/createTakeFixture';
import {applyFinalization, hasNoFrames} from './finalization';
import {getMeasuredFps} from './takeQueries';
import {endFinalization} from './transitions';

const movie = {
  path: '/takes/take-1/Bothways_20270110_184205_Portrait.mp4',
  width: 2160,
  height: 3840,
  sizeBytes: 50_000_000,
  durationMs: 4000,
  frameCount: 236,
  codec: 'h264',
};
const partialFile = {name: 'landscape.partial.mov', sizeBytes: 900};

function finalizePortrait(landscapeErrorCode, takeChanges = {}) {
  const take = createTakeFixture(takeChanges, {fileState: 'partial'});
  const results = new Map([
    [take.clips[0].id, {movie, error: null}],
    [take.clips[1].id, {movie: null, error: {code: landscapeErrorCode}}],
  ]);
  return applyFinalization(take, results, [partialFile]);
}

test('a clip takes its actual path and measurements', () => {
  expect(finalizePortrait('clip/unreadable').clips[0]).toMatchObject({
    localUri: 'take-1/Bothways_20270110_184205_Portrait.mp4',
    fileState: 'ready',
    width: 2160,
    sizeBytes: 50_000_000,
    codec: 'h264',
  });
});

test('the take reports the container that the file has', () => {
  const {effectiveFormat} = finalizePortrait('clip/unreadable');
  expect(effectiveFormat.container).toBe('mp4');
});

test('the frame rate is measured from the file', () => {
  expect(getMeasuredFps(finalizePortrait('clip/unreadable'))).toBe(59);
});

test.each([
  ['clip/unreadable', 'unreadable'],
  ['clip/exportFailed', 'partial'],
  ['storage/full', 'partial'],
])('the error %s leaves a clip %s', (code, fileState) => {
  expect(finalizePortrait(code).clips[1]).toMatchObject({
    fileState,
    sizeBytes: 900,
  });
});

test('the format of an unindexed take is measured', () => {
  const take = finalizePortrait('clip/unreadable', {
    errorCode: 'index/missingEntry',
  });
  expect(take.effectiveFormat).toMatchObject({
    resolution: '4k',
    fps: 60,
    bitrateBps: 100_000_000,
  });
});

test('a failed take with a readable clip becomes recoverable', () => {
  const take = finalizePortrait('clip/unreadable', {state: 'failed'});
  expect(endFinalization(take).state).toBe('recoverable');
});

test.each([
  [0, [partialFile], true],
  [null, [], true],
  [null, [{name: 'portrait.jpg', sizeBytes: 900}], true],
  [null, [partialFile], false],
  [300, [partialFile], false],
])(
  'unreadable clips with frameCount %p and the files %j have no frames: %p',
  (frameCount, files, expected) => {
    const take = createTakeFixture({frameCount}, {fileState: 'unreadable'});
    expect(hasNoFrames(take, files)).toBe(expected);
  },
);
