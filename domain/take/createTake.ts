import {getBitrateBps} from '../format/bitrate';
import {getOutputSize} from '../format/geometry';
import {
  CLIP_ORIENTATIONS,
  type ClipOrientation,
  type EffectiveFormat,
  type RecordingPlan,
} from '../format/types';
import {getPartialName} from './takePaths';
import {MISSING_ENTRY_CODE} from './takeQueries';
import type {Clip, Take} from './types';

/** Finalization replaces the values that it can measure. */
const ASSUMED_FORMAT: EffectiveFormat = {
  resolution: '1080p',
  fps: 30,
  bitratePreset: 'standard',
  bitrateBps: getBitrateBps('1080p', 30, 'standard'),
  container: 'mov',
  codec: 'hevc',
  downgradeReason: null,
};

export type IdGenerator = () => string;

export function createClip(
  id: string,
  takeId: string,
  orientation: ClipOrientation,
  {resolution, fps, bitrateBps, codec}: EffectiveFormat,
): Clip {
  return {
    id,
    takeId,
    orientation,
    camera: 'back',
    localUri: `${takeId}/${getPartialName(orientation)}`,
    fileState: 'partial',
    hasThumbnail: false,
    photoAssetId: null,
    ...getOutputSize(resolution, orientation),
    fps,
    bitrateBps,
    sizeBytes: 0,
    durationMs: 0,
    codec,
    log: false,
  };
}

/** The entry for a directory about which nothing else is known. It is finalized and offered for recovery. */
export function createUnindexedTake(
  id: string,
  createdAtMs: number,
  generateId: IdGenerator,
): Take {
  return {
    id,
    createdAt: new Date(createdAtMs).toISOString(),
    mode: 'single',
    timelapse: false,
    durationMs: 0,
    frameCount: null,
    droppedFrameCount: 0,
    state: 'finalizing',
    watermarked: false,
    effectiveFormat: ASSUMED_FORMAT,
    clips: CLIP_ORIENTATIONS.map(orientation =>
      createClip(generateId(), id, orientation, ASSUMED_FORMAT),
    ),
    errorCode: MISSING_ENTRY_CODE,
    retainUntil: null,
    deleteAfter: null,
  };
}

export function createTake(
  id: string,
  createdAtMs: number,
  plan: RecordingPlan,
  generateId: IdGenerator,
): Take {
  return {
    ...createUnindexedTake(id, createdAtMs, generateId),
    mode: plan.mode,
    timelapse: plan.timelapseIntervalSec !== null,
    state: 'recording',
    watermarked: plan.isWatermarked,
    effectiveFormat: plan.effectiveFormat,
    clips: plan.clips.map(({orientation, camera}) => ({
      ...createClip(generateId(), id, orientation, plan.effectiveFormat),
      camera,
      log: plan.isLog,
    })),
    errorCode: null,
  };
}
