import type {Page} from '@playwright/test';
import {openScreen, pressControl, type ScreenState} from '../screenState';
import {ageEntitlement} from './paywall';

async function openSettings(page: Page, sectionTitle?: string): Promise<void> {
  await openScreen(page, {name: 'Settings', params: {}});
  if (sectionTitle) {
    await page
      .getByRole('heading', {name: sectionTitle, exact: true})
      .evaluate(heading => heading.scrollIntoView());
  }
}

async function pressRestore(page: Page): Promise<void> {
  await openSettings(page, 'Pro');
  await pressControl(page, 'Restore Purchases');
}

export const states: ScreenState[] = [
  {
    name: 'free',
    query: 'deviceFixture=iphonePro',
    settings: {lastMode: 'dualRear', container: 'mp4'},
    steps: openSettings,
  },
  {
    name: 'pro-4k60-max',
    query: 'deviceFixture=iphonePro&tier=pro',
    settings: {resolution: '4k', fps: 60, bitratePreset: 'max'},
    steps: openSettings,
  },
  {
    name: 'downgraded',
    query: 'deviceFixture=androidFlagship&tier=pro',
    settings: {
      lastMode: 'frontBack',
      resolution: '4k',
      fps: 60,
      logEnabled: true,
    },
    steps: openSettings,
  },
  {
    name: 'stored-pro-choices',
    query: 'deviceFixture=iphonePro',
    settings: {resolution: '4k', bitratePreset: 'high'},
    steps: openSettings,
  },
  {
    name: 'basic-device-full',
    query: 'deviceFixture=androidBasic&freeStorageMb=300',
    steps: openSettings,
  },
  {
    name: 'log-locked',
    query: 'deviceFixture=androidFlagship',
    steps: page => openSettings(page, 'Quality'),
  },
  {
    name: 'log-in-dual-mode',
    query: 'deviceFixture=iphonePro',
    settings: {lastMode: 'dualRear'},
    steps: page => openSettings(page, 'Colour'),
  },
  {
    name: 'log-on',
    query: 'deviceFixture=iphonePro&tier=pro',
    settings: {logEnabled: true, timelapseIntervalSec: 2.5},
    steps: page => openSettings(page, 'Colour'),
  },
  {
    name: 'restoring',
    query: 'suspendedCalls=billing.restore',
    steps: pressRestore,
  },
  {name: 'nothing-to-restore', steps: pressRestore},
  {name: 'restored', query: 'tier=pro', steps: pressRestore},
  {name: 'restore-queued', query: 'isOnline=false', steps: pressRestore},
  {
    name: 'lapsed',
    query: 'tier=pro',
    async steps(page) {
      await ageEntitlement(page, 8);
      await openSettings(page, 'Pro');
    },
  },
];
