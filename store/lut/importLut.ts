import {v4 as generateId} from 'uuid';
import {CodedError, getErrorCode} from '../../domain/errors';
import {CubeError, MAX_CUBE_FILE_BYTES} from '../../domain/lut/cubeLut';
import {
  applyCubeLut,
  createLutFile,
  type ImportedLut,
  type LutInput,
} from '../../domain/lut/importedLut';
import {parseCubeLut} from '../../domain/lut/parseCubeLut';
import {createThumbnailPalette} from '../../domain/lut/thumbnail';
import {yieldToEventLoop} from '../../helpers/yieldToEventLoop';
import type {PickedDocument} from '../../services/DocumentPicker';
import {waitUntil} from '../listeners';
import {closeScreen} from '../navigation';
import {refuseDuringTake} from '../recording/refusals';
import {toastShown} from '../toast';
import type {AppThunk, RootState} from '../types';
import {getLutPath} from './lutFiles';
import {selectIsPickerOpen, selectLutDialog} from './selectors';
import {
  dialogChanged,
  importProgressed,
  lutImported,
  pickerToggled,
  type ImportFailure,
} from './slice';
import {chooseLut, openLutDialog} from './thunks';

type ImportJob = {lutId: string; document: PickedDocument};

/** The part of the progress bar that parsing fills. The conversion fills the rest. */
const PARSE_FRACTION = 0.6;

const FAILURE_CODES: Partial<Record<string, ImportFailure['code']>> = {
  'document/tooLarge': 'cube/fileTooLarge',
  'lut/writeFailed': 'lut/writeFailed',
};

/** Closing the dialog cancels its import. */
function selectIsCancelled(state: RootState, {lutId}: ImportJob): boolean {
  return selectLutDialog(state)?.lutId !== lutId;
}

function pickDocument(): AppThunk<Promise<PickedDocument | null>> {
  return async (dispatch, _getState, {documentPicker}) => {
    dispatch(pickerToggled(true));
    try {
      return await documentPicker.pickDocument();
    } catch {
      dispatch(toastShown({code: 'lut/pickerFailed'}));
      return null;
    } finally {
      dispatch(pickerToggled(false));
    }
  };
}

/** Resolves with null if the import is cancelled first. */
function waitForInput(job: ImportJob): AppThunk<Promise<LutInput | null>> {
  return async (dispatch, getState) => {
    await dispatch(
      waitUntil(
        state =>
          selectIsCancelled(state, job) ||
          selectLutDialog(state)?.step === 'importing',
      ),
    );
    const dialog = selectLutDialog(getState());
    return dialog?.step === 'importing' ? dialog.input : null;
  };
}

/** Rejects with `lut/cancelled` once the dialog has closed. */
function reportProgress(
  job: ImportJob,
  progress: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await yieldToEventLoop();
    if (selectIsCancelled(getState(), job)) {
      throw new CodedError(
        'lut/cancelled',
        `import of lutId ${job.lutId} was cancelled`,
      );
    }
    dispatch(importProgressed(progress));
  };
}

function getImportFailure(error: unknown): ImportFailure {
  if (error instanceof CubeError) {
    return {code: error.code, lineNumber: error.lineNumber};
  }
  return {
    code: FAILURE_CODES[getErrorCode(error)] ?? 'lut/readFailed',
    lineNumber: null,
  };
}

function getLutName(fileName: string): string {
  return fileName.replace(/\.cube$/i, '').trim() || '.cube';
}

function storeLut(
  job: ImportJob,
  input: LutInput,
): AppThunk<Promise<ImportedLut>> {
  return async (dispatch, _getState, {fileSystem}) => {
    const {lutId, document} = job;
    await dispatch(reportProgress(job, 0));
    const text = await document.readText(MAX_CUBE_FILE_BYTES);
    const lut = await parseCubeLut(text, fraction =>
      dispatch(reportProgress(job, fraction * PARSE_FRACTION)),
    );
    const fileText = await createLutFile(lut, input, fraction =>
      dispatch(
        reportProgress(job, PARSE_FRACTION + fraction * (1 - PARSE_FRACTION)),
      ),
    );
    const path = getLutPath(fileSystem, lutId);
    try {
      await fileSystem.createDirectory(fileSystem.lutsDirectory);
      await fileSystem.writeText(path, fileText);
      await dispatch(reportProgress(job, 1));
    } catch (error) {
      await fileSystem.remove(path);
      throw new CodedError('lut/writeFailed', `path ${path}: ${error}`);
    }
    return {
      id: lutId,
      name: getLutName(document.name),
      input,
      thumbnailPalette: createThumbnailPalette(linearPixels =>
        applyCubeLut(linearPixels, lut, input),
      ),
    };
  };
}

/** Picks a .cube file, asks for its input in the LutImport screen, then stores and selects it. */
export function importLut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsPickerOpen(getState()) || dispatch(refuseDuringTake())) {
      return;
    }
    const document = await dispatch(pickDocument());
    if (!document) {
      return;
    }
    const job = {lutId: generateId(), document};
    const subject = {lutId: job.lutId, name: document.name};
    if ((document.sizeBytes ?? 0) > MAX_CUBE_FILE_BYTES) {
      const failure: ImportFailure = {
        code: 'cube/fileTooLarge',
        lineNumber: null,
      };
      await dispatch(openLutDialog({...subject, step: 'failed', failure}));
      return;
    }
    await dispatch(openLutDialog({...subject, step: 'chooseInput'}));
    try {
      const input = await dispatch(waitForInput(job));
      if (input) {
        dispatch(lutImported(await dispatch(storeLut(job, input))));
        dispatch(chooseLut(job.lutId));
        await dispatch(closeScreen('LutImport'));
      }
    } catch (error) {
      if (!selectIsCancelled(getState(), job)) {
        const failure = getImportFailure(error);
        dispatch(dialogChanged({...subject, step: 'failed', failure}));
      }
    }
  };
}
