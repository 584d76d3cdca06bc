import type {Page} from '@playwright/test';
import {pressControl, type ScreenState} from '../screenState';
import {
  addEarlierTakes,
  finishOversizedTake,
  finishUnsavedTake,
  interruptTake,
  suspendSaves,
} from '../takeSteps';

function openList(page: Page): Promise<void> {
  return pressControl(page, /not in Photos yet/);
}

async function openMixedList(page: Page): Promise<void> {
  await finishUnsavedTake(page);
  await addEarlierTakes(page, [
    {state: 'recoverable', errorCode: 'interruption/call'},
    {durationMs: 187_000},
  ]);
  await openList(page);
}

export const states: ScreenState[] = [
  {name: 'banner', steps: finishUnsavedTake},
  {
    name: 'banner-interrupted',
    async steps(page) {
      await interruptTake(page, 'call');
      await pressControl(page, 'Close');
    },
  },
  {name: 'list', steps: openMixedList},
  {
    name: 'many-takes',
    async steps(page) {
      await finishUnsavedTake(page);
      await addEarlierTakes(page, Array(199).fill({}));
      await openList(page);
    },
  },
  {
    name: 'saving',
    async steps(page) {
      await openMixedList(page);
      await suspendSaves(page);
      await page.evaluate(() =>
        window.preview.permissions.setStatus('photos', 'granted'),
      );
      await pressControl(page, 'Save all to Photos');
    },
  },
  {
    name: 'not-enough-space',
    async steps(page) {
      await finishOversizedTake(page);
      await openList(page);
    },
  },
  {
    name: 'discard-confirmation',
    async steps(page) {
      await openMixedList(page);
      await page.getByRole('button', {name: 'Discard'}).first().click();
    },
  },
];
