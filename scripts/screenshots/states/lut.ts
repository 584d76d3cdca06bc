import type {Page} from '@playwright/test';
import {dialogChanged, gradingChanged} from '../../../store/lut/slice';
import {createCubeText} from '../../../test/cubeFiles';
import {
  openScreen,
  pressControl,
  startTake,
  type ScreenState,
} from '../screenState';

const LONG_NAME = 'Golden Hour Kodak 2383 Print Film Emulation v2 (33 point)';
const TEAL_CUBE = createCubeText(5, ([red, green, blue]) => [
  red ** 1.4,
  green,
  0.15 + blue * 0.7,
]);

async function openDrawer(page: Page): Promise<void> {
  await pressControl(page, 'Manual controls');
  await pressControl(page, 'LUT', 'radio');
}

async function showSettingsCard(page: Page): Promise<void> {
  await page
    .getByRole('switch', {name: 'Bake LUT'})
    .evaluate(element => element.scrollIntoView({block: 'center'}));
}

async function openSettings(page: Page): Promise<void> {
  await openScreen(page, {name: 'Settings', params: {}});
  await showSettingsCard(page);
}

async function pickFile(page: Page, name: string, text: string): Promise<void> {
  page.once('filechooser', chooser =>
    chooser.setFiles({
      name: `${name}.cube`,
      mimeType: 'text/plain',
      buffer: Buffer.from(text),
    }),
  );
  await pressControl(page, 'Import');
  await page.getByText('What was this LUT made for?').waitFor();
}

async function confirmImport(page: Page): Promise<void> {
  await pressControl(page, 'Normal video', 'radio');
  await page.getByRole('button', {name: 'Import', exact: true}).last().click();
}

async function importFile(page: Page, name: string): Promise<void> {
  await pickFile(page, name, TEAL_CUBE);
  await confirmImport(page);
  await page.getByText('Import LUT').waitFor({state: 'detached'});
}

async function dispatchAction(
  page: Page,
  action: {type: string},
): Promise<void> {
  await page.evaluate(value => window.preview.store.dispatch(value), action);
}

const logStates: ScreenState[] = [
  {name: 'none', settings: {lutId: null}, steps: openDrawer},
  {name: 'natural', settings: {lutIntensity: 0.8}, steps: openDrawer},
  {
    name: 'grading',
    async steps(page) {
      await openDrawer(page);
      await dispatchAction(
        page,
        gradingChanged({contrast: 0.35, temperature: -0.5}),
      );
      await pressControl(page, 'Adjust colour');
    },
  },
  {
    name: 'imported',
    async steps(page) {
      await openDrawer(page);
      await importFile(page, LONG_NAME);
    },
  },
  {
    name: 'baking',
    settings: {lutId: 'warm', shouldBakeLut: true},
    async steps(page) {
      await page.waitForFunction(
        () => window.preview.store.getState().lut.loadedTableKey,
      );
      await startTake(page);
      await openDrawer(page);
    },
  },
  {
    name: 'settings',
    settings: {shouldBakeLut: true},
    async steps(page) {
      await openSettings(page);
      await importFile(page, LONG_NAME);
      await showSettingsCard(page);
    },
  },
  {
    name: 'import-input',
    async steps(page) {
      await openSettings(page);
      await pickFile(page, 'Teal and Orange', TEAL_CUBE);
    },
  },
  {
    name: 'import-progress',
    async steps(page) {
      await dispatchAction(
        page,
        dialogChanged({
          step: 'importing',
          lutId: 'sample',
          name: `${LONG_NAME}.cube`,
          input: 'log',
          progress: 0.42,
        }),
      );
      await openScreen(page, {name: 'LutImport', params: {}});
    },
  },
  {
    name: 'import-malformed',
    async steps(page) {
      await openSettings(page);
      await pickFile(page, 'Teal and Orange', 'LUT_3D_SIZE 2\n0 0 0\n1 0\n');
      await confirmImport(page);
      await page.getByText('LUT not imported').waitFor();
    },
  },
  {
    name: 'removal',
    async steps(page) {
      await openSettings(page);
      await importFile(page, 'Teal and Orange');
      await pressControl(page, 'Remove Teal and Orange');
    },
  },
];

export const states: ScreenState[] = logStates.map(state => ({
  ...state,
  query: 'tier=pro&deviceFixture=iphonePro',
  settings: {logEnabled: true, lutId: 'natural', ...state.settings},
}));
