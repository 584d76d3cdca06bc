import type {HardwareInfo} from 'bothways-recorder';
import {createDefaultSettings} from '../settings';
import {getBitrateBps} from './bitrate';
import {planSessions} from './planSessions';
import {
  FRAME_RATES,
  RESOLUTIONS,
  type BitratePreset,
  type FrameRate,
  type Resolution,
  type SessionCandidate,
} from './types';

type FormatSupport = {
  resolutions: readonly Resolution[];
  frameRates: readonly FrameRate[];
  /** Per clip. */
  maxBitrateBps: number;
};

export const FULL_FORMAT_SUPPORT: FormatSupport = {
  resolutions: RESOLUTIONS,
  frameRates: FRAME_RATES,
  maxBitrateBps: getBitrateBps('4k', 60, 'max'),
};

/** The bitrate of one clip if `candidate` were recorded with `preset`. */
export function getPresetBitrateBps(
  {resolution, fps, encoder}: SessionCandidate,
  preset: BitratePreset,
): number {
  return Math.min(
    getBitrateBps(resolution, fps, preset),
    encoder.maxBitrateBps,
  );
}

/** What some camera can record in Single, whatever the tier. */
export function findFormatSupport(hardware: HardwareInfo): FormatSupport {
  const candidates = (['back', 'front'] as const).flatMap(lastCamera =>
    FRAME_RATES.flatMap(fps =>
      planSessions({
        hardware,
        isPro: true,
        request: {
          ...createDefaultSettings('mp4'),
          lastCamera,
          fps,
          resolution: '4k',
          isTimelapse: false,
        },
      }),
    ),
  );
  return {
    resolutions: RESOLUTIONS.filter(resolution =>
      candidates.some(candidate => candidate.resolution === resolution),
    ),
    frameRates: FRAME_RATES.filter(fps =>
      candidates.some(candidate => candidate.fps === fps),
    ),
    maxBitrateBps: Math.max(
      0,
      ...candidates.map(candidate => getPresetBitrateBps(candidate, 'max')),
    ),
  };
}
