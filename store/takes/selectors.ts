import {createSelector} from '@reduxjs/toolkit';
import {getBytesToFree} from '../../domain/take/storageRules';
import {
  findLatestTake,
  isAwaitingRecovery,
  sortNewestFirst,
} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import {selectIsTakeActive, selectRecordingStatus} from '../recording/slice';
import {selectFreeBytes} from '../storage';
import type {RootState} from '../types';
import type {TakesState} from './slice';

/** In the order in which the banner reports them. */
const UNSAVED_STATUSES = [
  'saving',
  'accessDenied',
  'storageFull',
  'saveFailed',
] as const;

export type UnsavedStatus = (typeof UNSAVED_STATUSES)[number];
export type SaveStatus =
  UnsavedStatus | 'saved' | 'awaitingRecovery' | 'unreadable';

export const selectTakeEntries = (state: RootState): Take[] =>
  state.takes.entries;
export const selectTakeJobs = (state: RootState): TakesState['jobs'] =>
  state.takes.jobs;
export const selectAreTakesLoaded = (state: RootState): boolean =>
  state.takes.isLoaded;
export const selectSharingTakeIds = (state: RootState): string[] =>
  state.takes.sharingTakeIds;
export const selectIsSharing = (state: RootState, takeId: string): boolean =>
  selectSharingTakeIds(state).includes(takeId);

/** Newest first, without the takes that await deletion. */
export const selectTakes = createSelector([selectTakeEntries], entries =>
  sortNewestFirst(entries).filter(({deleteAfter}) => deleteAfter === null),
);

export function selectTakeById(
  state: RootState,
  takeId: string | null,
): Take | null {
  return selectTakes(state).find(({id}) => id === takeId) ?? null;
}

export const selectLatestTake = createSelector(
  [selectTakeEntries],
  findLatestTake,
);

/** True from the Stop tap, so that the previous take is never shown in place of the new one. */
export const selectIsNewTakeSaving = createSelector(
  [selectTakes, selectRecordingStatus],
  (takes, recordingStatus) =>
    recordingStatus === 'stopping' ||
    takes.some(
      ({state, errorCode}) => state === 'finalizing' && errorCode === null,
    ),
);

export const selectUnsavedTakes = createSelector([selectTakes], takes =>
  takes.filter(({state}) => state === 'savedLocalOnly'),
);

export const selectRecoveryTakes = createSelector([selectTakes], takes =>
  takes.filter(isAwaitingRecovery),
);

export const selectTakesNotInPhotos = createSelector([selectTakes], takes =>
  takes.filter(
    take => take.state === 'savedLocalOnly' || isAwaitingRecovery(take),
  ),
);

export const selectSavableTakes = createSelector(
  [selectTakesNotInPhotos],
  takes => takes.filter(({state}) => state !== 'failed'),
);

function getSaveStatus(take: Take, jobs: TakesState['jobs']): SaveStatus {
  if (jobs[take.id]) {
    return 'saving';
  }
  switch (take.state) {
    case 'saved':
      return 'saved';
    case 'recoverable':
      return 'awaitingRecovery';
    case 'failed':
      return 'unreadable';
    case 'savedLocalOnly':
      if (take.errorCode === 'photos/denied') {
        return 'accessDenied';
      }
      return take.errorCode === 'storage/full' ? 'storageFull' : 'saveFailed';
    default:
      return 'saving';
  }
}

export function selectSaveStatus(
  state: RootState,
  takeId: string,
): SaveStatus | null {
  const take = selectTakeById(state, takeId);
  return take && getSaveStatus(take, selectTakeJobs(state));
}

/** One status for all `savedLocalOnly` takes. Null if there is none. */
export const selectUnsavedStatus = createSelector(
  [selectUnsavedTakes, selectTakeJobs],
  (takes, jobs): UnsavedStatus | null =>
    UNSAVED_STATUSES.find(status =>
      takes.some(take => getSaveStatus(take, jobs) === status),
    ) ?? null,
);

function selectBytesToFreeFor(state: RootState, takes: Take[]): number {
  return getBytesToFree(
    takes.filter(({errorCode}) => errorCode === 'storage/full'),
    selectFreeBytes(state) ?? 0,
    selectIsTakeActive(state),
    Date.now(),
  );
}

/** 0 unless the take's save is deferred for lack of space. */
export function selectBytesToFree(state: RootState, takeId: string): number {
  return selectBytesToFreeFor(
    state,
    selectUnsavedTakes(state).filter(({id}) => id === takeId),
  );
}

export function selectTotalBytesToFree(state: RootState): number {
  return selectBytesToFreeFor(state, selectUnsavedTakes(state));
}
