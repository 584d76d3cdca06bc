import type {Page} from '@playwright/test';
import type {Settings} from '../../domain/settings';
import type {Route} from '../../services/Navigator';

/** Each file in states/ exports `states: ScreenState[]`. */
export type ScreenState = {
  name: string;
  /** Query parameters of the preview, added to `permissions=granted&clock=manual`. */
  query?: string;
  /** Applied once the app has launched, before `steps`. */
  settings?: Partial<Settings>;
  steps?(page: Page): Promise<unknown>;
};

export async function waitForLaunch(page: Page): Promise<void> {
  await page.waitForFunction(
    () => window.preview?.store.getState().system.isLaunched,
  );
}

export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  await page.getByRole(role, {name, exact: true}).click();
}

export async function openScreen(page: Page, route: Route): Promise<void> {
  await page.evaluate(value => window.preview.openScreen(value), route);
}

/** Leaves the take recording, `elapsedMs` after its start. */
export async function startTake(
  page: Page,
  elapsedMs = 42_000,
  droppedFrameCount = 0,
): Promise<void> {
  await pressControl(page, 'Record');
  await page.waitForFunction(
    () => window.preview.recorder.getTakeState().recordingState === 'recording',
  );
  await page.evaluate(args => window.preview.recorder.captureFor(...args), [
    elapsedMs,
    droppedFrameCount,
  ] as const);
}

/** Returns once the files are closed, which is before the take is saved. */
export async function recordTake(
  ...[page, ...args]: Parameters<typeof startTake>
): Promise<void> {
  await startTake(page, ...args);
  await pressControl(page, 'Stop');
  await page.waitForFunction(
    () => window.preview.recorder.getTakeState().recordingState === 'idle',
  );
}
