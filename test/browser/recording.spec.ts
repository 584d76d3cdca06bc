import {expect} from '@playwright/test';
import {
  openApp,
  openLatestTake,
  pressControl,
  readPreviewCounter,
  shareBoth,
  waitForFragments,
  waitForFrames,
} from './appActions';
import {COUNTER_FPS} from './counterVideo';
import {test} from './fixtures';

const FRAME_DURATION_SEC = 1 / 30;
const MIN_WATERMARK_PIXEL_COUNT = 300;

async function recordAndShare(page) {
  await pressControl(page, 'Record');
  await waitForFrames(page);
  await pressControl(page, 'Stop');
  await openLatestTake(page);
  return shareBoth(page);
}

/** Pauses while the camera delivers two seconds of frames, and resolves with the range of their counters. */
async function pauseAndResume(page) {
  await pressControl(page, 'Pause');
  await expect(page.getByRole('button', {name: 'Resume'})).toBeVisible();
  // The screen can lag behind the camera, so the range starts at a counter that appears after this one.
  const shownCounter = await readPreviewCounter(page);
  const pollCounter = expect.poll(() => readPreviewCounter(page));
  await pollCounter.toBeGreaterThan(shownCounter);
  const first = (await readPreviewCounter(page)) + 1;
  const last = first + 2 * COUNTER_FPS;
  await pollCounter.toBeGreaterThan(last);
  await pressControl(page, 'Resume');
  return {first, last};
}

function expectSyncedClips({portrait, landscape}) {
  const getTimestamps = clip => clip.frames.map(frame => frame.timestampSec);
  expect([portrait.size, landscape.size]).toEqual(['1080x1920', '1920x1080']);
  expect(portrait.frames.length).toBeGreaterThan(0);
  expect(getTimestamps(landscape)).toEqual(getTimestamps(portrait));
}

test('Share Both delivers a synced portrait and landscape clip with audio', async ({
  page,
}) => {
  await openApp(page);

  const clips = await recordAndShare(page);

  expectSyncedClips(clips);
  for (const clip of Object.values(clips)) {
    expect(clip.audioPeak).toBeGreaterThan(0.01);
    expect(Math.abs(clip.audioDurationSec - clip.durationSec)).toBeLessThan(
      FRAME_DURATION_SEC,
    );
  }
});

test('a pause leaves neither its frames nor its time in the clips', async ({
  page,
}) => {
  await openApp(page);
  await pressControl(page, 'Record');
  await waitForFrames(page);
  const paused = await pauseAndResume(page);
  await waitForFrames(page);
  await pressControl(page, 'Stop');
  await openLatestTake(page);

  const clips = await shareBoth(page);

  expectSyncedClips(clips);
  for (const {frames} of Object.values(clips)) {
    const before = frames.filter(({counter}) => counter < paused.first);
    const after = frames.filter(({counter}) => counter > paused.last);
    expect([...before, ...after]).toEqual(frames);
    expect(after[0].timestampSec - before.at(-1).timestampSec).toBeCloseTo(
      FRAME_DURATION_SEC,
    );
  }
});

test('the player plays the take to its end', async ({page}) => {
  await openApp(page);
  await pressControl(page, 'Record');
  await waitForFrames(page);
  await pressControl(page, 'Stop');
  await openLatestTake(page);

  await pressControl(page, 'Play Portrait');

  await expect(
    page.getByRole('button', {name: 'Play again'}).first(),
  ).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('videoHeight', 1920);
});

test('a free dual take has the watermark in every frame', async ({page}) => {
  await openApp(page, 'tier=free');
  await pressControl(page, 'Dual Rear', 'radio');

  const {portrait, landscape} = await recordAndShare(page);

  const counts = [...portrait.frames, ...landscape.frames].map(
    frame => frame.brightPixelCount,
  );
  expectSyncedClips({portrait, landscape});
  expect(Math.min(...counts)).toBeGreaterThan(MIN_WATERMARK_PIXEL_COUNT);
});

test('a Pro dual take has no watermark in any frame', async ({page}) => {
  await openApp(page, 'tier=pro');
  await pressControl(page, 'Dual Rear', 'radio');

  const {portrait, landscape} = await recordAndShare(page);

  const counts = [...portrait.frames, ...landscape.frames].map(
    frame => frame.brightPixelCount,
  );
  expectSyncedClips({portrait, landscape});
  expect(Math.max(...counts)).toBe(0);
});

test('a take that a reload cut off is recovered as two synced clips', async ({
  page,
}) => {
  await openApp(page);
  await pressControl(page, 'Record');
  await waitForFrames(page);
  await waitForFragments(page);
  await page.reload();

  await pressControl(page, 'Save recovered clip');
  await openLatestTake(page);

  expectSyncedClips(await shareBoth(page));
});
