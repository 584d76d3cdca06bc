import {createSlice, type PayloadAction, type Reducer} from '@reduxjs/toolkit';
import {boolean, object} from 'yup';
import type {Services} from '../../services/Services';
import {screenClosed} from '../navigation';
import {persistFields} from '../persistence';
import type {RootState} from '../types';
import {entitlementVerified} from './slice';

export type BillingRequestKind = 'purchase' | 'restore';

export type BillingRequestStatus =
  | 'running'
  | 'succeeded'
  | 'pending'
  | 'cancelled'
  | 'notOwned'
  | 'timedOut'
  | 'offline'
  | 'unreachable'
  | 'restricted'
  | 'refused';

export type BillingRequest = {
  id: string;
  kind: BillingRequestKind;
  status: BillingRequestStatus;
};

type Price =
  {status: 'loading' | 'unavailable'} | {status: 'loaded'; text: string};

type BillingState = {
  price: Price;
  /** The newest purchase or restore. */
  request: BillingRequest | null;
  /** The requests that failed and wait for another attempt. */
  queue: Record<BillingRequestKind, boolean>;
};

const initialState: BillingState = {
  price: {status: 'loading'},
  request: null,
  queue: {purchase: false, restore: false},
};

const QUEUED_STATUSES: BillingRequestStatus[] = [
  'offline',
  'unreachable',
  'refused',
];
const UNSETTLED_STATUSES: BillingRequestStatus[] = ['running', 'pending'];

const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    priceChanged(state, {payload}: PayloadAction<Price>) {
      state.price = payload;
    },
    requestStarted(
      state,
      {payload}: PayloadAction<Omit<BillingRequest, 'status'>>,
    ) {
      state.request = {...payload, status: 'running'};
    },
    /** Ignored once a newer request has started. */
    requestEnded(state, {payload}: PayloadAction<BillingRequest>) {
      if (state.request?.id === payload.id) {
        state.request = payload;
        state.queue[payload.kind] = QUEUED_STATUSES.includes(payload.status);
      }
    },
    requestDequeued(state, {payload}: PayloadAction<BillingRequestKind>) {
      state.queue[payload] = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(entitlementVerified, (state, {payload}) => {
      if (payload.isPro) {
        state.queue = initialState.queue;
        if (state.request && state.request.status !== 'running') {
          state.request.status = 'succeeded';
        }
      }
    });
    builder.addCase(screenClosed, state => {
      if (state.request && !UNSETTLED_STATUSES.includes(state.request.status)) {
        state.request = null;
      }
    });
  },
});

export const {priceChanged, requestStarted, requestEnded, requestDequeued} =
  billingSlice.actions;

export function createBillingReducer({
  keyValueStorage,
}: Services): Reducer<BillingState> {
  const queue = object({
    purchase: boolean().required(),
    restore: boolean().required(),
  }).required();
  return persistFields(
    'billing',
    billingSlice.reducer,
    {queue},
    keyValueStorage,
  );
}

export const selectPrice = (state: RootState): Price => state.billing.price;
export const selectBillingRequest = (state: RootState): BillingRequest | null =>
  state.billing.request;
export const selectIsRequestQueued = (
  state: RootState,
  kind: BillingRequestKind,
): boolean => state.billing.queue[kind];

export function selectRunningRequestKind(
  state: RootState,
): BillingRequestKind | null {
  const request = selectBillingRequest(state);
  return request?.status === 'running' ? request.kind : null;
}
