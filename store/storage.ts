import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getStorageLevel, type StorageLevel} from '../domain/take/storageRules';
import {selectCurrentPlan} from './camera/selectors';
import {recordingProgressed, selectIsTakeActive} from './recording/slice';
import type {AppThunk, RootState} from './types';

type StorageState = {freeBytes: number | null};

const initialState: StorageState = {freeBytes: null};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    freeBytesMeasured(state, {payload}: PayloadAction<number>) {
      state.freeBytes = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(recordingProgressed, (state, {payload}) => {
      state.freeBytes = payload.freeBytes;
    });
  },
});

const {freeBytesMeasured} = storageSlice.actions;

export const selectFreeBytes = (state: RootState): number | null =>
  state.storage.freeBytes;

export function selectStorageLevel(state: RootState): StorageLevel {
  const freeBytes = selectFreeBytes(state);
  return freeBytes === null
    ? 'normal'
    : getStorageLevel(
        freeBytes,
        selectCurrentPlan(state),
        selectIsTakeActive(state),
      );
}

/** Resolves with null, and keeps the previous figure, if the query fails. */
export function refreshFreeBytes(): AppThunk<Promise<number | null>> {
  return async (dispatch, getState, {fileSystem}) => {
    const freeBytes = await fileSystem.getFreeBytes().catch(() => null);
    if (freeBytes !== null && freeBytes !== selectFreeBytes(getState())) {
      dispatch(freeBytesMeasured(freeBytes));
    }
    return freeBytes;
  };
}
