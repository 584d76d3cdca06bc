import {CodedError} from '../../domain/errors';
import type {Pixels} from '../../domain/lut/colorConversion';
import {applyGrading} from '../../domain/lut/grading';
import {readLutFile} from '../../domain/lut/importedLut';
import {buildTable} from '../../domain/lut/lutTable';
import {applyPreset, isPresetId} from '../../domain/lut/presets';
import {yieldToEventLoop} from '../../helpers/yieldToEventLoop';
import type {AppThunk} from '../types';
import {getLutPath, hasLutFile} from './lutFiles';
import {selectImportedLuts, type TableRequest} from './selectors';

function loadUngradedTable({
  profile,
  lutId,
}: TableRequest): AppThunk<Promise<Pixels>> {
  return async (_dispatch, getState, {fileSystem}) => {
    if (isPresetId(lutId)) {
      return buildTable(
        profile,
        linearPixels => applyPreset(linearPixels, lutId),
        yieldToEventLoop,
      );
    }
    const isListed = selectImportedLuts(getState()).some(
      ({id}) => id === lutId,
    );
    if (!isListed || !(await hasLutFile(fileSystem, lutId))) {
      throw new CodedError('lut/missing', `lutId ${lutId} has no file`);
    }
    const text = await fileSystem.readText(getLutPath(fileSystem, lutId));
    return readLutFile(text, profile);
  };
}

/** Keeps the last ungraded table, so that a grading change costs one pass. */
export function createTableLoader(): (
  request: TableRequest,
) => AppThunk<Promise<Pixels>> {
  let cache: (TableRequest & {table: Pixels}) | null = null;
  return request => async dispatch => {
    if (cache?.lutId !== request.lutId || cache.profile !== request.profile) {
      cache = {...request, table: await dispatch(loadUngradedTable(request))};
    }
    await yieldToEventLoop();
    return applyGrading(cache.table, request.grading);
  };
}
