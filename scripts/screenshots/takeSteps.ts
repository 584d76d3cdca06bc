import type {Page} from '@playwright/test';
import type {InterruptionReason} from 'bothways-recorder';
import {getPartialName} from '../../domain/take/takePaths';
import type {ClipOrientation} from '../../domain/format/types';
import type {Take} from '../../domain/take/types';
import {takesLoaded, takeStored} from '../../store/takes/slice';
import {
  pressControl,
  recordTake,
  startTake,
  waitForLaunch,
} from './screenState';

export async function waitForTakeJobs(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const {takes, recording} = window.preview.store.getState();
    return recording.status === 'idle' && Object.keys(takes.jobs).length === 0;
  });
}

export async function finishTake(
  ...[page, ...args]: Parameters<typeof recordTake>
): Promise<void> {
  await recordTake(page, ...args);
  await waitForTakeJobs(page);
}

export async function finishUnsavedTake(page: Page): Promise<void> {
  await page.evaluate(() =>
    window.preview.permissions.setStatus('photos', 'denied'),
  );
  await finishTake(page);
}

export async function openNewTake(
  ...[page, ...args]: Parameters<typeof recordTake>
): Promise<void> {
  await finishTake(page, ...args);
  await pressControl(page, 'Latest Take');
}

/** Returns with the Recovery sheet open. */
export async function interruptTake(
  page: Page,
  reason: InterruptionReason,
): Promise<void> {
  await startTake(page);
  await page.evaluate(
    value => window.preview.recorder.interrupt(value),
    reason,
  );
  await page.getByRole('heading', {name: /recovered/}).waitFor();
}

/** Stands for a process that is killed during a take and leaves the given clips unreadable. */
export async function crashDuringTake(
  page: Page,
  unreadableOrientations: ClipOrientation[] = [],
): Promise<void> {
  await startTake(page);
  await page.evaluate(async fileNames => {
    const {recorder, fileSystem, store} = window.preview;
    const takeId = store.getState().takes.entries.at(-1)!.id;
    recorder.emitters.state.emit = () => {};
    await recorder.stop();
    for (const fileName of fileNames) {
      const path = `${fileSystem.takesDirectory}/${takeId}/${fileName}`;
      await fileSystem.writeText(path, 'not a movie'.repeat(100_000));
    }
  }, unreadableOrientations.map(getPartialName));
  await page.reload();
  await waitForLaunch(page);
  await page.getByRole('heading', {name: /recovered/}).waitFor();
}

function getNewestTake(page: Page): Promise<Take> {
  return page.evaluate(() =>
    window.preview.store.getState().takes.entries.at(-1)!,
  );
}

export async function updateNewestTake(
  page: Page,
  update: (take: Take) => Take,
): Promise<void> {
  await page.evaluate(
    action => window.preview.store.dispatch(action),
    takeStored(update(await getNewestTake(page))),
  );
}

/** Adds older entries that show the newest take's files, each with its own changes. */
export async function addEarlierTakes(
  page: Page,
  changes: Partial<Take>[],
): Promise<void> {
  const take = await getNewestTake(page);
  const intervalMs = 9.3 * 60 * 60 * 1000;
  const takes = changes.map((change, index) => ({
    ...take,
    id: `earlier-${index}`,
    createdAt: new Date(Date.now() - (index + 1) * intervalMs).toISOString(),
    ...change,
  }));
  await page.evaluate(
    action => window.preview.store.dispatch(action),
    takesLoaded(takes),
  );
}

export async function suspendSaves(page: Page): Promise<void> {
  await page.evaluate(() =>
    window.preview.overrides.suspendCall('photoLibrary.saveVideo'),
  );
}

/** Finishes a take whose clips do not fit into Photos. */
export async function finishOversizedTake(page: Page): Promise<void> {
  await startTake(page, 240_000);
  await page.evaluate(() => window.preview.fileSystem.setFreeBytes(260e6));
  await pressControl(page, 'Stop');
  await waitForTakeJobs(page);
}
