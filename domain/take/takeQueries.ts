import type {ClipOrientation} from '../format/types';
import type {Clip, RecoveryCause, Take} from './types';

/** The `errorCode` of a take that was rebuilt from its directory. */
export const MISSING_ENTRY_CODE = 'index/missingEntry';

const INTERRUPTION_CAUSES: RecoveryCause[] = [
  'background',
  'call',
  'cameraLost',
  'thermal',
  'lowStorage',
  'writerError',
  'crash',
];

export function getInterruptionCode(cause: RecoveryCause): string {
  return `interruption/${cause}`;
}

export function getRecoveryCause({errorCode}: Take): RecoveryCause {
  return (
    INTERRUPTION_CAUSES.find(
      cause => getInterruptionCode(cause) === errorCode,
    ) ?? 'unknown'
  );
}

export function getClip(take: Take, orientation: ClipOrientation): Clip | null {
  return take.clips.find(clip => clip.orientation === orientation) ?? null;
}

export function hasLocalFile(clip: Clip): boolean {
  return clip.fileState === 'ready';
}

export function getPartialClips(take: Take): Clip[] {
  return take.clips.filter(clip => clip.fileState === 'partial');
}

export function hasPartialClip(take: Take): boolean {
  return getPartialClips(take).length > 0;
}

export function getUsableClips(take: Take): Clip[] {
  return take.clips.filter(clip => clip.fileState !== 'unreadable');
}

export function getUnsavedClips(take: Take): Clip[] {
  return getUsableClips(take).filter(clip => clip.photoAssetId === null);
}

export function sumSizeBytes(clips: readonly Clip[]): number {
  return clips.reduce((total, {sizeBytes}) => total + sizeBytes, 0);
}

export function getMaxSizeBytes(clips: readonly Clip[]): number {
  return Math.max(0, ...clips.map(({sizeBytes}) => sizeBytes));
}

/** The size of the usable clips, or of the unreadable files if there is no usable clip. */
export function getTakeSizeBytes(take: Take): number {
  const usableClips = getUsableClips(take);
  return sumSizeBytes(usableClips.length > 0 ? usableClips : take.clips);
}

export function getPhotoAssetId(take: Take): string | null {
  return (
    take.clips.find(clip => clip.photoAssetId !== null)?.photoAssetId ?? null
  );
}

/** Below the format's frame rate if frames were dropped. */
export function getMeasuredFps({frameCount, durationMs}: Take): number | null {
  return frameCount && durationMs > 0 ? (frameCount * 1000) / durationMs : null;
}

export function isAwaitingRecovery({state}: Take): boolean {
  return state === 'recoverable' || state === 'failed';
}

/** Of two takes with the same `createdAt`, the later one in `takes` is newer. */
export function sortNewestFirst(takes: readonly Take[]): Take[] {
  return [...takes]
    .reverse()
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export function findLatestTake(takes: readonly Take[]): Take | null {
  return (
    sortNewestFirst(takes).find(
      ({state, deleteAfter}) =>
        deleteAfter === null &&
        (state === 'saved' || state === 'savedLocalOnly'),
    ) ?? null
  );
}
