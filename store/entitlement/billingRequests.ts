import {nanoid} from '@reduxjs/toolkit';
import {
  PRO_PRODUCT_ID,
  type Entitlement,
} from '../../domain/entitlement/entitlement';
import {getErrorCode} from '../../domain/errors';
import {openScreen} from '../navigation';
import {refuseDuringTake} from '../recording/refusals';
import {selectIsOnline} from '../system';
import {toastShown} from '../toast';
import type {AppThunk} from '../types';
import {
  priceChanged,
  requestDequeued,
  requestEnded,
  requestStarted,
  selectPrice,
  selectRunningRequestKind,
  type BillingRequestKind,
  type BillingRequestStatus,
} from './billingSlice';
import {selectIsPro} from './slice';
import {waitForStore} from './storeTimeout';
import {applyTransaction, refreshEntitlement} from './verification';

/** Resolves with null if the request did not start. */
type RequestThunk = AppThunk<Promise<BillingRequestStatus | null>>;

function getFailureStatus(error: unknown): BillingRequestStatus {
  switch (getErrorCode(error)) {
    case 'billing/unreachable':
      return 'unreachable';
    case 'billing/restricted':
      return 'restricted';
    case 'billing/cancelled':
      return 'cancelled';
    default:
      return 'refused';
  }
}

function runRequest(
  kind: BillingRequestKind,
  callStore: () => Promise<BillingRequestStatus>,
): RequestThunk {
  return async (dispatch, getState) => {
    // The store's sheet would interrupt the take.
    if (dispatch(refuseDuringTake())) {
      return null;
    }
    if (selectRunningRequestKind(getState()) !== null) {
      return null;
    }
    const request = {id: nanoid(), kind};
    dispatch(requestStarted(request));
    const status = selectIsOnline(getState())
      ? await waitForStore(callStore(), () =>
          dispatch(requestEnded({...request, status: 'timedOut'})),
        ).catch(getFailureStatus)
      : 'offline';
    dispatch(requestEnded({...request, status}));
    return status;
  };
}

export function purchasePro(): RequestThunk {
  return (dispatch, _getState, {billing}) =>
    dispatch(
      runRequest('purchase', async () => {
        const outcome = await billing.purchase(PRO_PRODUCT_ID);
        if (outcome.status !== 'purchased') {
          return outcome.status;
        }
        dispatch(applyTransaction(outcome.entitlement));
        return 'succeeded';
      }),
    );
}

function runRestore(queryStore: () => Promise<Entitlement>): RequestThunk {
  return (dispatch, getState) =>
    dispatch(
      runRequest('restore', async () => {
        const wasPro = selectIsPro(getState());
        await dispatch(refreshEntitlement(queryStore));
        if (!selectIsPro(getState())) {
          return 'notOwned';
        }
        if (!wasPro) {
          dispatch(toastShown({code: 'pro/restored'}));
        }
        return 'succeeded';
      }),
    );
}

export function restorePurchases(): RequestThunk {
  return (dispatch, _getState, {billing}) =>
    dispatch(runRestore(() => billing.restore()));
}

export function finishQueuedPurchase(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(openScreen({name: 'Paywall', params: {feature: null}}));
    await dispatch(purchasePro());
  };
}

/** Uses `getEntitlement`, because `restore` prompts for sign-in, which only a tap may cause. */
export function runQueuedRestore(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {billing}) => {
    const status = await dispatch(runRestore(() => billing.getEntitlement()));
    if (status === 'notOwned') {
      dispatch(toastShown({code: 'pro/nothingToRestore'}));
    }
    if (status === 'refused' || status === 'restricted') {
      dispatch(requestDequeued('restore'));
      dispatch(toastShown({code: 'pro/restoreFailed'}));
    }
  };
}

/** A price that is already known stays visible while it is refreshed. */
export function loadPrice(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {billing}) => {
    const setMissingPrice = (status: 'loading' | 'unavailable'): void => {
      if (selectPrice(getState()).status !== 'loaded') {
        dispatch(priceChanged({status}));
      }
    };
    setMissingPrice(selectIsOnline(getState()) ? 'loading' : 'unavailable');
    try {
      const {price} = await waitForStore(
        billing.getProduct(PRO_PRODUCT_ID),
        () => setMissingPrice('unavailable'),
      );
      dispatch(priceChanged({status: 'loaded', text: price}));
    } catch {
      setMissingPrice('unavailable');
    }
  };
}
