import {
  getLockedFeature,
  type ProFeature,
  type TierOption,
} from '../../domain/entitlement/tierRules';
import {waitUntil} from '../listeners';
import {openScreen, selectIsScreenOpen} from '../navigation';
import {refuseDuringTake} from '../recording/refusals';
import type {AppThunk} from '../types';
import {selectIsPro} from './slice';

/** Resolves when the Paywall closes, with whether the user has Pro, so that the caller can apply the tapped option. */
export function openPaywall(
  feature: ProFeature | null,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (dispatch(refuseDuringTake())) {
      return false;
    }
    await dispatch(openScreen({name: 'Paywall', params: {feature}}));
    await dispatch(waitUntil(state => !selectIsScreenOpen(state, 'Paywall')));
    return selectIsPro(getState());
  };
}

/** Calls `applyOption` at once if the tier allows `option`, and otherwise after a purchase in the Paywall. */
export function requestOption(
  option: TierOption,
  applyOption: () => void,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const lockedFeature = getLockedFeature(option, selectIsPro(getState()));
    if (
      lockedFeature === null ||
      (await dispatch(openPaywall(lockedFeature)))
    ) {
      applyOption();
    }
  };
}
