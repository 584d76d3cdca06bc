import {
  estimateMinutesLeft,
  MIN_FREE_BYTES_TO_CONTINUE,
  MIN_FREE_BYTES_TO_START,
} from '../format/storageEstimate';
import type {RecordingPlan} from '../format/types';
import {isRetained} from './retention';
import {getMaxSizeBytes, getUnsavedClips, sumSizeBytes} from './takeQueries';
import type {Take} from './types';

export type StorageLevel = 'normal' | 'low' | 'full';

const LOW_FREE_BYTES = 1_000_000_000;
const LOW_MINUTES_LEFT = 3;
/** An export needs this margin, and so does the index write that records a save. */
const COPY_HEADROOM_BYTES = 50_000_000;
const MIN_BYTES_TO_FREE = 1_000_000;

/** `full` means that no take can start, so it never applies to a running one. */
export function getStorageLevel(
  freeBytes: number,
  plan: RecordingPlan | null,
  isTakeActive: boolean,
): StorageLevel {
  if (freeBytes < MIN_FREE_BYTES_TO_START && !isTakeActive) {
    return 'full';
  }
  const isStopNear =
    plan !== null &&
    estimateMinutesLeft(freeBytes - MIN_FREE_BYTES_TO_CONTINUE, plan) <
      LOW_MINUTES_LEFT;
  return isStopNear || freeBytes < LOW_FREE_BYTES ? 'low' : 'normal';
}

/** The free space in which a file of `sizeBytes` can be copied without filling the disk or stopping a running take. */
export function getRequiredBytes(
  sizeBytes: number,
  isTakeActive: boolean,
): number {
  const reservedBytes = isTakeActive ? MIN_FREE_BYTES_TO_CONTINUE : 0;
  return sizeBytes + COPY_HEADROOM_BYTES + reservedBytes;
}

/**
 * Each saved clip gives up its local file to the next one, so only the largest counts,
 * plus the clips that a share keeps. 0 only if there is nothing to save.
 */
export function getBytesToFree(
  takes: readonly Take[],
  freeBytes: number,
  isTakeActive: boolean,
  nowMs: number,
): number {
  const clips = takes.flatMap(getUnsavedClips);
  if (clips.length === 0) {
    return 0;
  }
  const retainedClips = takes
    .filter(take => isRetained(take, nowMs))
    .flatMap(getUnsavedClips);
  const peakBytes =
    sumSizeBytes(retainedClips) +
    getMaxSizeBytes(clips.filter(clip => !retainedClips.includes(clip)));
  const missingBytes = getRequiredBytes(peakBytes, isTakeActive) - freeBytes;
  return Math.max(missingBytes, MIN_BYTES_TO_FREE);
}
