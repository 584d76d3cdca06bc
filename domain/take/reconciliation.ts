import {SHARE_RETENTION_MS} from './retention';
import {getFileName, getThumbnailName} from './takePaths';
import {
  getInterruptionCode,
  getPhotoAssetId,
  getUnsavedClips,
} from './takeQueries';
import {endRecording, endSave} from './transitions';
import type {Clip, ClipFileState, Take} from './types';

function getFileState(clip: Clip, fileNames: readonly string[]): ClipFileState {
  if (clip.fileState === 'partial' || clip.fileState === 'unreadable') {
    return clip.fileState;
  }
  if (fileNames.includes(getFileName(clip.localUri))) {
    return 'ready';
  }
  // Finalization finds a missing file under another name, or reports it as unreadable.
  return clip.photoAssetId === null ? 'partial' : 'deleted';
}

/** Corrects a stored take from the listing of its directory, which a backup does not restore with the index. */
export function reconcileFiles(take: Take, fileNames: readonly string[]): Take {
  return {
    ...take,
    clips: take.clips.map(clip => ({
      ...clip,
      fileState: getFileState(clip, fileNames),
      hasThumbnail:
        clip.hasThumbnail &&
        fileNames.includes(getThumbnailName(clip.orientation)),
    })),
  };
}

/** A time that was stored under a wrong clock must neither keep files nor outrank newer takes indefinitely. */
function limitTime(time: string, maxMs: number): string {
  return new Date(Math.min(Date.parse(time), maxMs)).toISOString();
}

/** Corrects a take that an earlier process stored. */
export function reconcileState(storedTake: Take, nowMs: number): Take {
  const {createdAt, retainUntil, deleteAfter} = storedTake;
  const take = {
    ...storedTake,
    createdAt: limitTime(createdAt, nowMs),
    retainUntil:
      retainUntil && limitTime(retainUntil, nowMs + SHARE_RETENTION_MS),
    deleteAfter: deleteAfter && limitTime(deleteAfter, nowMs),
  };
  if (take.state === 'recording' || take.state === 'paused') {
    return endRecording(take, getInterruptionCode('crash'), null);
  }
  // The asset ids decide whether a take is `saved`, since that state leads to its deletion.
  const isInPhotos =
    getPhotoAssetId(take) !== null && getUnsavedClips(take).length === 0;
  return isInPhotos || take.state === 'saved' ? endSave(take, null) : take;
}
