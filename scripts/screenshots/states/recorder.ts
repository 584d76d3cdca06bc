import type {Page} from '@playwright/test';
import type {DeviceOrientation} from 'bothways-recorder';
import {
  pressControl,
  recordTake,
  startTake,
  type ScreenState,
} from '../screenState';

const PRO = 'tier=pro&deviceFixture=iphonePro';

async function rotateDevice(
  page: Page,
  orientation: DeviceOrientation,
): Promise<void> {
  await page.evaluate(
    value => window.preview.recorder.setDeviceOrientation(value),
    orientation,
  );
}

const openManualDrawer = (page: Page): Promise<void> =>
  pressControl(page, 'Manual controls');

export const states: ScreenState[] = [
  {
    name: 'single',
    async steps(page) {
      await recordTake(page);
      await page
        .getByRole('button', {name: 'Latest Take'})
        .locator('img')
        .nth(1)
        .waitFor({state: 'attached'});
    },
  },
  {name: 'no-take-yet', query: 'deviceFixture=iphonePro'},
  {
    name: 'dual-rear-paused',
    settings: {lastMode: 'dualRear'},
    async steps(page) {
      await startTake(page);
      await pressControl(page, 'Pause');
    },
  },
  {
    name: 'manual-recording',
    query: 'tier=pro',
    settings: {resolution: '4k', bitratePreset: 'high'},
    async steps(page) {
      await startTake(page, 67_000);
      await page
        .getByRole('button', {name: 'Back camera preview'})
        .click({delay: 900});
      await openManualDrawer(page);
      await pressControl(page, 'ISO', 'radio');
      const ruler = page.getByRole('slider', {name: 'ISO'});
      await ruler.dragTo(ruler, {
        sourcePosition: {x: 100, y: 20},
        targetPosition: {x: 40, y: 20},
        steps: 10,
      });
    },
  },
  {
    name: 'picture-in-picture',
    query: PRO,
    settings: {
      lastMode: 'dualRear',
      dualLayout: 'pictureInPicture',
      isSafeZoneVisible: true,
    },
  },
  {
    name: 'front-back',
    settings: {lastMode: 'frontBack', isThirdsGridVisible: true},
  },
  {
    name: 'pro-badges',
    settings: {lastMode: 'dualRear'},
    steps: openManualDrawer,
  },
  {
    name: 'log-manual',
    query: PRO,
    settings: {logEnabled: true},
    steps: openManualDrawer,
  },
  {
    name: 'guides',
    settings: {isThirdsGridVisible: true, countdownSec: 3},
    steps: page => pressControl(page, 'Guides and countdown'),
  },
  {
    name: 'countdown',
    settings: {countdownSec: 10},
    steps: page => pressControl(page, 'Record'),
  },
  {
    name: 'timelapse',
    steps: page => pressControl(page, 'Time-lapse', 'switch'),
  },
  {
    name: 'timelapse-recording',
    async steps(page) {
      await pressControl(page, 'Time-lapse', 'switch');
      await startTake(page, 42_000);
      await page.clock.setFixedTime(Date.now() + 42_000);
      await page.getByText(/^00:4/).waitFor();
    },
  },
  {name: 'sideways', steps: page => rotateDevice(page, 'landscapeLeft')},
  {
    name: 'sideways-dual',
    settings: {lastMode: 'dualRear', isSafeZoneVisible: true},
    steps: page => rotateDevice(page, 'landscapeRight'),
  },
  {name: 'unsupported-modes', query: 'deviceFixture=androidBasic'},
  {name: 'camera-starting', query: 'suspendedCalls=recorder.configureSession'},
  {
    name: 'camera-in-use',
    query: 'failedCalls=recorder.configureSession:session/cameraUnavailable',
  },
  {
    name: 'camera-failed',
    query: 'failedCalls=recorder.configureSession:session/unsupported',
  },
  {
    name: 'downgrade',
    query: `${PRO}&thermalState=serious`,
    settings: {lastMode: 'dualRear', resolution: '4k'},
  },
  {
    name: 'too-hot',
    steps: page =>
      page.evaluate(() => window.preview.recorder.setThermalState('critical')),
  },
  {name: 'storage-full', query: 'freeStorageMb=420'},
  {
    name: 'storage-low',
    query: 'freeStorageMb=600',
    steps: page => startTake(page),
  },
  {
    name: 'silent-microphone',
    async steps(page) {
      await page.evaluate(() => window.preview.recorder.setPeakDb(-160));
      await startTake(page, 6000);
      await page.getByText('No sound is being recorded').waitFor();
    },
  },
  {
    name: 'torch-unavailable',
    settings: {lastMode: 'frontBack'},
    async steps(page) {
      await page.evaluate(() =>
        window.preview.overrides.failCall(
          'recorder.setTorch',
          'torch/unavailable',
        ),
      );
      await pressControl(page, 'Torch', 'switch');
    },
  },
];
