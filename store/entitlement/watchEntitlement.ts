import type {AppThunk} from '../types';
import {entitlementVerified} from './slice';

export function watchEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {billing}) => {
    dispatch(entitlementVerified(await billing.getEntitlement()));
  };
}
