import {createSlice, type PayloadAction, type Reducer} from '@reduxjs/toolkit';
import type {Entitlement} from '../../domain/entitlement/entitlement';
import type {Services} from '../../services/Services';
import type {RootState} from '../types';

export type EntitlementState = {entitlement: Entitlement | null};

const initialState: EntitlementState = {entitlement: null};

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementVerified(state, {payload}: PayloadAction<Entitlement>) {
      state.entitlement = payload;
    },
  },
});

export const {entitlementVerified} = entitlementSlice.actions;

export function createEntitlementReducer(
  _services: Services,
): Reducer<EntitlementState> {
  return entitlementSlice.reducer;
}

export const selectIsPro = (state: RootState): boolean =>
  state.entitlement.entitlement?.isPro ?? false;
