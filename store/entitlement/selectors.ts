import {getOfflineDaysLeft} from '../../domain/entitlement/entitlementCache';
import {isTierReason} from '../../domain/entitlement/tierSettings';
import {selectCurrentPlan} from '../camera/selectors';
import {selectIsTakeActive} from '../recording/slice';
import {selectIsOnline} from '../system';
import type {RootState} from '../types';
import {selectIsRequestQueued} from './billingSlice';
import {
  selectEntitlementCache,
  selectHasAcceptedLapse,
  selectProStatus,
} from './slice';

export type EntitlementNotice = 'purchaseQueued' | 'verificationDue' | 'lapsed';

export function selectOfflineDaysLeft(state: RootState): number {
  const cache = selectEntitlementCache(state);
  return cache ? getOfflineDaysLeft(cache) : 0;
}

/** What the Recorder's banner shows. */
export function selectEntitlementNotice(
  state: RootState,
): EntitlementNotice | null {
  const status = selectProStatus(state);
  if (selectIsTakeActive(state) || status === 'active') {
    return null;
  }
  if (status !== 'free') {
    return status;
  }
  return selectIsOnline(state) && selectIsRequestQueued(state, 'purchase')
    ? 'purchaseQueued'
    : null;
}

/** Whether the next take is the first that a lapsed entitlement would watermark or downgrade. */
export function selectShouldConfirmLapse(state: RootState): boolean {
  if (selectProStatus(state) !== 'lapsed' || selectHasAcceptedLapse(state)) {
    return false;
  }
  const plan = selectCurrentPlan(state);
  return (
    plan !== null &&
    (plan.isWatermarked || plan.downgradeReasons.some(isTierReason))
  );
}
