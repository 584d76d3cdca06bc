import type {Page} from '@playwright/test';
import {DAY_MS} from '../../../domain/entitlement/entitlementCache';
import type {ProFeature} from '../../../domain/entitlement/tierRules';
import {verificationFailed} from '../../../store/entitlement/slice';
import {openScreen, pressControl, type ScreenState} from '../screenState';

function openPaywall(
  page: Page,
  feature: ProFeature | null = 'resolution4k',
): Promise<void> {
  return openScreen(page, {name: 'Paywall', params: {feature}});
}

async function pressBuy(page: Page): Promise<void> {
  await openPaywall(page);
  await pressControl(page, /^Buy/);
}

function createResultState(
  name: string,
  query: string,
  text: RegExp,
): ScreenState {
  return {
    name,
    query,
    async steps(page) {
      await pressBuy(page);
      await page.getByText(text).waitFor();
    },
  };
}

export async function ageEntitlement(
  page: Page,
  dayCount: number,
): Promise<void> {
  await page.waitForFunction(
    () => window.preview.store.getState().entitlement.cache,
  );
  await page.evaluate(
    action => window.preview.store.dispatch(action),
    verificationFailed(
      (await page.evaluate(() => Date.now())) + dayCount * DAY_MS,
    ),
  );
}

export const states: ScreenState[] = [
  {name: 'offer', query: 'deviceFixture=iphonePro', steps: openPaywall},
  {
    name: 'limited-device',
    query: 'deviceFixture=androidBasic',
    steps: page => openPaywall(page, 'highBitrate'),
  },
  {
    name: 'loading-price',
    query: 'deviceFixture=iphonePro&suspendedCalls=billing.getProduct',
    steps: page => openPaywall(page, 'manualControls'),
  },
  {
    name: 'purchasing',
    query: 'deviceFixture=iphonePro&suspendedCalls=billing.purchase',
    steps: pressBuy,
  },
  createResultState(
    'pending',
    'deviceFixture=iphonePro&billingOutcome=pending',
    /waiting for approval/,
  ),
  createResultState(
    'cancelled',
    'deviceFixture=iphonePro&billingOutcome=cancel',
    /Purchase cancelled/,
  ),
  createResultState(
    'restricted',
    'deviceFixture=iphonePro&billingOutcome=restricted',
    /Screen Time/,
  ),
  {
    name: 'timed-out',
    query: 'deviceFixture=iphonePro&suspendedCalls=billing.purchase',
    async steps(page) {
      await pressBuy(page);
      await page.getByText(/taking too long/).waitFor({timeout: 30_000});
    },
  },
  createResultState(
    'offline-queued',
    'deviceFixture=iphonePro&isOnline=false&billingOutcome=unreachable',
    /You are offline/,
  ),
  {
    name: 'price-unavailable',
    query: 'deviceFixture=iphonePro&billingOutcome=unreachable',
    steps: page => openPaywall(page, 'noWatermark'),
  },
  {
    name: 'nothing-to-restore',
    query: 'deviceFixture=iphonePro',
    async steps(page) {
      await openPaywall(page, null);
      await pressControl(page, 'Restore Purchases');
      await page.getByText(/Nothing to restore/).waitFor();
    },
  },
  {
    name: 'already-pro',
    query: 'deviceFixture=iphonePro&tier=pro',
    steps: openPaywall,
  },
  {
    name: 'lapsed',
    query: 'deviceFixture=iphonePro&tier=pro',
    async steps(page) {
      await ageEntitlement(page, 8);
      await openPaywall(page);
    },
  },
  {
    name: 'finish-purchase-banner',
    query: 'isOnline=false',
    async steps(page) {
      await pressBuy(page);
      await pressControl(page, 'Close');
      await page.evaluate(() => window.preview.network.emitConnection(true));
      await page.getByText('Finish your purchase').waitFor();
    },
  },
  {
    name: 'offline-warning-banner',
    query: 'tier=pro',
    steps: page => ageEntitlement(page, 5),
  },
  {
    name: 'lapsed-banner',
    query: 'tier=pro',
    steps: page => ageEntitlement(page, 8),
  },
  {
    name: 'lapsed-prompt',
    query: 'tier=pro',
    settings: {lastMode: 'dualRear', resolution: '4k'},
    async steps(page) {
      await ageEntitlement(page, 8);
      await pressControl(page, 'Record');
      await page.getByText('Record without Pro?').waitFor();
    },
  },
];
