import type {Page} from '@playwright/test';
import {pressControl, type ScreenState} from '../screenState';
import {openNewTake, updateNewestTake} from '../takeSteps';

const settings = {lastMode: 'dualRear'} as const;

/** Pauses a third of the way through. */
async function playClip(page: Page, name: string): Promise<void> {
  await openNewTake(page, 67_000);
  await pressControl(page, name);
  await pressControl(page, 'Pause');
  await page
    .getByRole('slider', {name: 'Position'})
    .click({position: {x: 64, y: 22}});
}

export const states: ScreenState[] = [
  {name: 'portrait', settings, steps: page => playClip(page, 'Play Portrait')},
  {
    name: 'landscape',
    settings,
    steps: page => playClip(page, 'Play Landscape'),
  },
  {
    name: 'full-screen',
    settings,
    async steps(page) {
      await playClip(page, 'Play Landscape');
      await pressControl(page, 'Fill the screen');
      await page
        .getByRole('slider', {name: 'Position'})
        .click({position: {x: 22, y: 200}});
    },
  },
  {
    name: 'loading',
    async steps(page) {
      await openNewTake(page);
      await page.evaluate(() =>
        document.addEventListener(
          'loadedmetadata',
          event => event.stopPropagation(),
          {capture: true},
        ),
      );
      await pressControl(page, 'Play Portrait');
    },
  },
  {
    name: 'ended',
    async steps(page) {
      await openNewTake(page, 2000);
      await pressControl(page, 'Play Portrait');
      await page.getByRole('button', {name: 'Play again'}).waitFor();
    },
  },
  {
    name: 'unplayable',
    async steps(page) {
      await openNewTake(page);
      await updateNewestTake(page, take => ({
        ...take,
        clips: take.clips.map(clip => ({
          ...clip,
          localUri: `${take.id}/${clip.orientation}.jpg`,
        })),
      }));
      await pressControl(page, 'Play Portrait');
      await page.getByText('This clip will not play here').waitFor();
    },
  },
];
