import type {Entitlement} from '../../domain/entitlement/entitlement';
import {isResponseTrusted} from '../../domain/entitlement/entitlementCache';
import {CodedError, getErrorCode} from '../../domain/errors';
import {selectIsOnline} from '../system';
import {toastShown} from '../toast';
import type {AppThunk} from '../types';
import {
  entitlementVerified,
  selectEntitlementCache,
  selectIsPro,
  verificationFailed,
} from './slice';
import {waitForStore} from './storeTimeout';

/** Caches the result of `queryStore`. Rejects with `billing/unreachable` if that result cannot be trusted. */
export function refreshEntitlement(
  queryStore: () => Promise<Entitlement>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousCache = selectEntitlementCache(getState());
    const response = await queryStore();
    const cache = selectEntitlementCache(getState());
    if (!isResponseTrusted(response, cache, selectIsOnline(getState()))) {
      throw new CodedError(
        'billing/unreachable',
        'The store responded from its cache while isOnline was false',
      );
    }
    // Closing the store's sheet starts a query, which can predate the purchase and still arrive after it.
    const isSuperseded = cache?.entitlement !== previousCache?.entitlement;
    if (response.isPro || !isSuperseded) {
      dispatch(entitlementVerified(response));
    }
  };
}

/** While Screen Time blocks in-app purchases, no query can succeed, so an owner would lose Pro for good. */
function queryOrRenewEntitlement(): AppThunk<Promise<Entitlement>> {
  return async (_dispatch, getState, {billing}) => {
    try {
      return await billing.getEntitlement();
    } catch (error) {
      const cache = selectEntitlementCache(getState());
      if (!cache || getErrorCode(error) !== 'billing/restricted') {
        throw error;
      }
      return {...cache.entitlement, lastVerifiedAt: new Date().toISOString()};
    }
  };
}

/** Never prompts and never rejects. Offline, the cache has aged by the time this call returns its promise. */
export function verifyEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const recordFailure = (): void => {
      dispatch(verificationFailed(Date.now()));
    };
    if (!selectIsOnline(getState())) {
      recordFailure();
    }
    await waitForStore(
      dispatch(refreshEntitlement(() => dispatch(queryOrRenewEntitlement()))),
      recordFailure,
    ).catch(recordFailure);
  };
}

/** `entitlement` comes from a transaction and not from the store's cache, so it counts offline too. */
export function applyTransaction(entitlement: Entitlement): AppThunk {
  return (dispatch, getState) => {
    const wasPro = selectIsPro(getState());
    dispatch(entitlementVerified(entitlement));
    if (!wasPro && selectIsPro(getState())) {
      dispatch(toastShown({code: 'pro/unlocked'}));
    }
  };
}
