import {
  CLIP_ORIENTATIONS,
  type ClipOrientation,
} from '../../domain/format/types';
import {retainForShare} from '../../domain/take/retention';
import {getClipPath} from '../../domain/take/takePaths';
import {getPhotoAssetId} from '../../domain/take/takeQueries';
import {toastShown} from '../toast';
import type {AppThunk} from '../types';
import {waitForIndexWrite} from './indexPersistence';
import {openExternalApp} from './openExternalApp';
import {selectIsSharing, selectTakeById} from './selectors';
import {shareEnded, shareStarted, updateTake} from './slice';

/** Shares the local files that the clips have now. They are kept until an hour after the sheet closes. */
export function shareClips(
  takeId: string,
  orientations: readonly ClipOrientation[] = CLIP_ORIENTATIONS,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {fileSystem, shareSheet}) => {
    if (selectIsSharing(getState(), takeId)) {
      return;
    }
    const paths = (selectTakeById(getState(), takeId)?.clips ?? [])
      .filter(({orientation}) => orientations.includes(orientation))
      .flatMap(clip => getClipPath(fileSystem.takesDirectory, clip) ?? []);
    const reportFailure = (): unknown =>
      dispatch(toastShown({code: 'takes/shareFailed'}));
    if (paths.length === 0) {
      reportFailure();
      return;
    }
    const extendRetention = (): void =>
      dispatch(updateTake(takeId, take => retainForShare(take, Date.now())));
    dispatch(shareStarted(takeId));
    // Stored first, because the system can kill the app while the receiver is in front.
    extendRetention();
    await dispatch(waitForIndexWrite());
    await shareSheet.shareFiles(paths).catch(reportFailure);
    extendRetention();
    dispatch(shareEnded(takeId));
  };
}

export function openInPhotos(takeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {photoLibrary}) => {
    const take = selectTakeById(getState(), takeId);
    const assetId = take && getPhotoAssetId(take);
    if (assetId !== null) {
      await dispatch(openExternalApp(() => photoLibrary.openGallery(assetId)));
    }
  };
}
