import type {RecordingPlan} from './types';

/** A take does not start with less free space than this. */
export const MIN_FREE_BYTES_TO_START = 500_000_000;

/** A running take stops at this free space. */
export const MIN_FREE_BYTES_TO_CONTINUE = 200_000_000;

/** Real seconds per second of playback: 1, except in a time-lapse. */
function getTimeCompression(plan: RecordingPlan): number {
  return plan.timelapseIntervalSec === null
    ? 1
    : plan.timelapseIntervalSec * plan.effectiveFormat.fps;
}

/** Bytes that both clips take per minute of real time. */
export function getBytesPerMinute(plan: RecordingPlan): number {
  const totalBitrateBps = plan.effectiveFormat.bitrateBps * plan.clips.length;
  return ((totalBitrateBps / 8) * 60) / getTimeCompression(plan);
}

export function estimateMinutesLeft(
  freeBytes: number,
  plan: RecordingPlan,
): number {
  return freeBytes / getBytesPerMinute(plan);
}
