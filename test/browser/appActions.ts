import {expect, test} from '@playwright/test';
import {pressControl} from '../../scripts/screenshots/screenState';
import {decodeCounter, DIGIT_POINTS} from './counterVideo';
import {inspectClip} from './inspectClip';

export {pressControl};

export async function openApp(page, query = '') {
  await page.goto(`/?permissions=granted&${query}`);
  await expect(
    page.getByRole('button', {name: 'Record', exact: true}),
  ).toBeEnabled();
}

/** Waits for frames, not for time, because a slow machine drops most of them. */
export async function waitForFrames(page, addedFrameCount = 10) {
  await page.waitForFunction(
    () => window.preview.recorder.getTakeState().recordingState === 'recording',
  );
  const {frameCount, durationMs} = await page.evaluate(() =>
    window.preview.recorder.getSummary(),
  );
  await page.waitForFunction(
    minimum => {
      const summary = window.preview.recorder.getSummary();
      return (
        summary.frameCount >= minimum.frameCount &&
        summary.durationMs >= minimum.durationMs
      );
    },
    {frameCount: frameCount + addedFrameCount, durationMs: durationMs + 1000},
  );
}

async function readClipSizes(page) {
  return page.evaluate(async () => {
    const {takesDirectory, listDirectory} = window.preview.fileSystem;
    const [take] = await listDirectory(takesDirectory);
    const clips = await listDirectory(`${takesDirectory}/${take.name}`);
    return clips.map(clip => clip.sizeBytes).sort((a, b) => a - b);
  });
}

/** Waits until both files of the only take have grown past their header twice, so that the first fragments are stored. */
export async function waitForFragments(page) {
  const pollSmallestSize = expect.poll(
    async () => (await readClipSizes(page))[0],
  );
  await pollSmallestSize.toBeGreaterThan(1000);
  await pollSmallestSize.toBeGreaterThan((await readClipSizes(page))[1]);
}

/** The index of the camera frame that is on the screen. */
export async function readPreviewCounter(page) {
  const greyLevels = await page
    .locator('canvas')
    .first()
    .evaluate(
      (canvas, points) =>
        points.map(
          ([x, y]) =>
            canvas
              .getContext('2d')
              .getImageData(x * canvas.width, y * canvas.height, 1, 1).data[0],
        ),
      DIGIT_POINTS,
    );
  return decodeCounter(greyLevels);
}

export async function openLatestTake(page) {
  await pressControl(page, 'Latest Take');
  await expect(page.getByRole('button', {name: 'Share Both'})).toBeEnabled();
}

/** Resolves with the two delivered files, decoded. */
export async function shareBoth(page) {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await pressControl(page, 'Share Both');
  await expect.poll(() => downloads.length).toBe(2);
  async function inspectDownload(label) {
    const download = downloads.find(item =>
      item.suggestedFilename().includes(label),
    );
    const path = test.info().outputPath(download.suggestedFilename());
    await download.saveAs(path);
    return inspectClip(page.context(), path);
  }
  return {
    portrait: await inspectDownload('_Portrait.'),
    landscape: await inspectDownload('_Landscape.'),
  };
}
