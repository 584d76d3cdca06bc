import {createSlice, type PayloadAction, type Reducer} from '@reduxjs/toolkit';
import {boolean} from 'yup';
import type {Entitlement} from '../../domain/entitlement/entitlement';
import {
  advanceCache,
  createCache,
  entitlementCacheSchema,
  getProStatus,
  type EntitlementCache,
  type ProStatus,
} from '../../domain/entitlement/entitlementCache';
import type {Services} from '../../services/Services';
import {persistFields} from '../persistence';
import type {RootState} from '../types';

type EntitlementState = {
  cache: EntitlementCache | null;
  /** Whether the user agreed to record on the free tier since the last verification. */
  hasAcceptedLapse: boolean;
};

const initialState: EntitlementState = {cache: null, hasAcceptedLapse: false};

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementVerified(state, {payload}: PayloadAction<Entitlement>) {
      state.cache = createCache(payload);
      state.hasAcceptedLapse = false;
    },
    /** The cache ages only here, so an online launch after a long absence keeps Pro while the store responds. */
    verificationFailed(state, {payload: nowMs}: PayloadAction<number>) {
      state.cache &&= advanceCache(state.cache, nowMs);
    },
    lapseAccepted(state) {
      state.hasAcceptedLapse = true;
    },
  },
});

export const {entitlementVerified, verificationFailed, lapseAccepted} =
  entitlementSlice.actions;

export function createEntitlementReducer({
  keyValueStorage,
}: Services): Reducer<EntitlementState> {
  return persistFields(
    'entitlement',
    entitlementSlice.reducer,
    {cache: entitlementCacheSchema, hasAcceptedLapse: boolean().required()},
    keyValueStorage,
  );
}

export const selectEntitlementCache = (
  state: RootState,
): EntitlementCache | null => state.entitlement.cache;
export const selectHasAcceptedLapse = (state: RootState): boolean =>
  state.entitlement.hasAcceptedLapse;
export const selectProStatus = (state: RootState): ProStatus =>
  getProStatus(state.entitlement.cache);

export function selectIsPro(state: RootState): boolean {
  const status = selectProStatus(state);
  return status === 'active' || status === 'verificationDue';
}
