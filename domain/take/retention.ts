import {findLatestTake, hasLocalFile} from './takeQueries';
import type {Clip, Take} from './types';

/** A receiving app can read a shared file long after the share sheet has closed. */
export const SHARE_RETENTION_MS = 60 * 60 * 1000;

export function retainForShare(take: Take, nowMs: number): Take {
  return {
    ...take,
    retainUntil: new Date(nowMs + SHARE_RETENTION_MS).toISOString(),
  };
}

function getRetentionEndMs({retainUntil}: Take): number {
  return retainUntil === null ? 0 : Date.parse(retainUntil);
}

export function isRetained(take: Take, nowMs: number): boolean {
  return getRetentionEndMs(take) > nowMs;
}

/** Infinity unless the take is marked for deletion. */
export function getDeletionTimeMs(take: Take): number {
  return take.deleteAfter === null
    ? Infinity
    : Math.max(Date.parse(take.deleteAfter), getRetentionEndMs(take));
}

/** Takes that are in Photos and are no longer Latest Take. */
export function findReplacedTakes(takes: readonly Take[]): Take[] {
  const latestTake = findLatestTake(takes);
  return takes.filter(
    take =>
      take.state === 'saved' &&
      take.deleteAfter === null &&
      take !== latestTake,
  );
}

/** Local files that have a copy in Photos and that no recent share needs. */
export function getRedundantClips(take: Take, nowMs: number): Clip[] {
  return isRetained(take, nowMs)
    ? []
    : take.clips.filter(
        clip => hasLocalFile(clip) && clip.photoAssetId !== null,
      );
}
