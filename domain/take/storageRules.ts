import {
  estimateMinutesLeft,
  MIN_FREE_BYTES_TO_CONTINUE,
  MIN_FREE_BYTES_TO_START,
} from '../format/storageEstimate';
import type {RecordingPlan} from '../format/types';
import {sumSizeBytes} from './takeQueries';
import type {Clip} from './types';

export type StorageLevel = 'normal' | 'low' | 'full';

const LOW_FREE_BYTES = 1_000_000_000;
const LOW_MINUTES_LEFT = 3;
/** The margin that an export needs beyond the size of its input. */
const EXPORT_HEADROOM_BYTES = 50_000_000;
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

/** The free space in which `clips` can be copied without stopping a running take. */
export function getRequiredBytes(
  clips: readonly Clip[],
  isTakeActive: boolean,
): number {
  const needsExport = clips.some(({fileState}) => fileState === 'partial');
  return (
    sumSizeBytes(clips) +
    (needsExport ? EXPORT_HEADROOM_BYTES : 0) +
    (isTakeActive ? MIN_FREE_BYTES_TO_CONTINUE : 0)
  );
}

/** 0 only if `clips` is empty, so that a deferred save always names an amount. */
export function getBytesToFree(
  clips: readonly Clip[],
  freeBytes: number,
  isTakeActive: boolean,
): number {
  const missingBytes = getRequiredBytes(clips, isTakeActive) - freeBytes;
  return clips.length === 0 ? 0 : Math.max(missingBytes, MIN_BYTES_TO_FREE);
}
