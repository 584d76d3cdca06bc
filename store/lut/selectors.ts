import type {LogProfile} from 'bothways-recorder';
import type {Grading} from '../../domain/lut/grading';
import type {ImportedLut} from '../../domain/lut/importedLut';
import {selectActivePlan} from '../recording/slice';
import type {RootState} from '../types';
import type {LutDialog} from './slice';

/** Everything that determines a native table. */
export type TableRequest = {
  profile: LogProfile;
  lutId: string;
  grading: Grading;
};

export const selectLutId = (state: RootState): string | null =>
  state.settings.lutId;
export const selectLutIntensity = (state: RootState): number =>
  state.settings.lutIntensity;
export const selectImportedLuts = (state: RootState): ImportedLut[] =>
  state.lut.importedLuts;
export const selectGrading = (state: RootState): Grading => state.lut.grading;
export const selectLutDialog = (state: RootState): LutDialog | null =>
  state.lut.dialog;
export const selectIsPickerOpen = (state: RootState): boolean =>
  state.lut.isPickerOpen;

/** True while the running take bakes the LUT. */
export const selectIsLutLocked = (state: RootState): boolean =>
  selectActivePlan(state)?.shouldBakeLut ?? false;

/** Null outside log, and for "None": it shows the signal as it is recorded, so it is not graded either. */
export function selectTableRequest(
  state: RootState,
  profile: LogProfile | null,
): TableRequest | null {
  const lutId = selectLutId(state);
  return profile === null || lutId === null
    ? null
    : {profile, lutId, grading: selectGrading(state)};
}

export function getTableKey(request: TableRequest | null): string | null {
  return request && JSON.stringify(request);
}

/** With "None" or an intensity of 0 the pixels stay log, so the files must too. */
export function selectIsBakeRequested(state: RootState): boolean {
  return (
    state.settings.shouldBakeLut &&
    selectLutId(state) !== null &&
    selectLutIntensity(state) > 0
  );
}

/** True only while the native module holds the table for the current LUT, grading and `profile`. */
export function selectShouldBakeLut(
  state: RootState,
  profile: LogProfile | null,
): boolean {
  const {loadedTableKey} = state.lut;
  return (
    selectIsBakeRequested(state) &&
    loadedTableKey !== null &&
    loadedTableKey === getTableKey(selectTableRequest(state, profile))
  );
}
