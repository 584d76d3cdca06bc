import type {Page} from '@playwright/test';
import type {Clip} from '../../../domain/take/types';
import {
  pressControl,
  recordTake,
  startTake,
  type ScreenState,
} from '../screenState';
import {
  crashDuringTake,
  finishOversizedTake,
  finishTake,
  finishUnsavedTake,
  openNewTake,
  suspendSaves,
  updateNewestTake,
  waitForTakeJobs,
} from '../takeSteps';

const settings = {lastMode: 'dualRear'} as const;

async function openChangedTake(
  page: Page,
  change: Partial<Clip>,
): Promise<void> {
  await openNewTake(page);
  await updateNewestTake(page, take => ({
    ...take,
    clips: take.clips.map(clip => ({...clip, ...change})),
  }));
}

export const states: ScreenState[] = [
  {name: 'two-cameras', settings, steps: page => openNewTake(page, 67_000)},
  {name: 'single-portrait', steps: openNewTake},
  {
    name: 'single-not-in-photos',
    async steps(page) {
      await finishUnsavedTake(page);
      await pressControl(page, 'Latest Take');
      await pressControl(page, 'Landscape', 'radio');
    },
  },
  {name: 'empty', steps: page => pressControl(page, 'Latest Take')},
  {
    name: 'saving',
    async steps(page) {
      await suspendSaves(page);
      await recordTake(page);
      await pressControl(page, 'Latest Take');
    },
  },
  {
    name: 'missing-thumbnail',
    settings,
    steps: page => openChangedTake(page, {hasThumbnail: false}),
  },
  {
    name: 'one-clip-recovered',
    async steps(page) {
      await crashDuringTake(page, ['portrait']);
      await pressControl(page, 'Save recovered clip');
      await waitForTakeJobs(page);
      await pressControl(page, 'Latest Take');
    },
  },
  {
    name: 'only-in-photos',
    settings,
    steps: page => openChangedTake(page, {fileState: 'deleted'}),
  },
  {
    name: 'share-failed',
    settings,
    async steps(page) {
      await openNewTake(page);
      await page.evaluate(() =>
        window.preview.overrides.failCall(
          'shareSheet.shareFiles',
          'share/failed',
        ),
      );
      await pressControl(page, 'Share Both');
      await page.getByText('Sharing did not work').waitFor();
    },
  },
  {
    name: 'dropped-frames',
    settings,
    steps: page => openNewTake(page, 42_000, 71),
  },
  {
    name: 'during-recording',
    async steps(page) {
      await finishTake(page);
      await startTake(page);
      await pressControl(page, 'Latest Take');
    },
  },
  {
    name: 'not-enough-space',
    settings,
    async steps(page) {
      await finishOversizedTake(page);
      await pressControl(page, 'Latest Take');
    },
  },
  {
    name: 'discard-confirmation',
    async steps(page) {
      await finishUnsavedTake(page);
      await pressControl(page, 'Latest Take');
      await pressControl(page, 'Discard');
    },
  },
  {
    name: 'unreadable',
    async steps(page) {
      await crashDuringTake(page, ['portrait', 'landscape']);
      await pressControl(page, 'Decide later');
      await pressControl(page, '1 take was interrupted');
      await pressControl(page, /Damaged/);
    },
  },
];
