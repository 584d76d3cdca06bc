import type {UnknownAction} from '@reduxjs/toolkit';
import type {Grading} from '../../domain/lut/grading';
import type {ImportedLut} from '../../domain/lut/importedLut';
import {closeScreen, openScreen} from '../navigation';
import {refuseDuringTake, refuseIfLocked} from '../recording/refusals';
import {settingsChanged} from '../settings';
import {toastShown} from '../toast';
import type {AppThunk} from '../types';
import {getLutPath} from './lutFiles';
import {selectIsLutLocked, selectLutId} from './selectors';
import {
  dialogChanged,
  gradingChanged,
  lutRemoved,
  type LutDialog,
} from './slice';

function changeLook(action: UnknownAction): AppThunk {
  return dispatch => {
    if (!dispatch(refuseIfLocked(selectIsLutLocked))) {
      dispatch(action);
    }
  };
}

export function chooseLut(lutId: string | null): AppThunk {
  return changeLook(settingsChanged({lutId}));
}

export function setLutIntensity(lutIntensity: number): AppThunk {
  return changeLook(settingsChanged({lutIntensity}));
}

export function setGrading(grading: Partial<Grading>): AppThunk {
  return changeLook(gradingChanged(grading));
}

export function setShouldBakeLut(shouldBakeLut: boolean): AppThunk {
  return dispatch => {
    if (!dispatch(refuseDuringTake())) {
      dispatch(settingsChanged({shouldBakeLut}));
    }
  };
}

export function openLutDialog(dialog: LutDialog): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(dialogChanged(dialog));
    return dispatch(openScreen({name: 'LutImport', params: {}}));
  };
}

export function requestLutRemoval({
  id,
  name,
}: ImportedLut): AppThunk<Promise<void>> {
  return async dispatch => {
    if (!dispatch(refuseDuringTake())) {
      await dispatch(openLutDialog({step: 'confirmRemoval', lutId: id, name}));
    }
  };
}

export function removeLut(lutId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {fileSystem}) => {
    if (dispatch(refuseDuringTake())) {
      return;
    }
    try {
      await fileSystem.remove(getLutPath(fileSystem, lutId));
    } catch {
      dispatch(toastShown({code: 'lut/removeFailed'}));
      return;
    }
    if (selectLutId(getState()) === lutId) {
      dispatch(settingsChanged({lutId: null}));
    }
    dispatch(lutRemoved(lutId));
    await dispatch(closeScreen('LutImport'));
  };
}
