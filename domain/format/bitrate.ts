import type {BitratePreset, FrameRate, Resolution} from './types';

const BASE_BITRATE_BPS = 16_000_000;
const RESOLUTION_FACTORS: Record<Resolution, number> = {'1080p': 1, '4k': 4};
const FPS_FACTORS: Record<FrameRate, number> = {24: 0.8, 30: 1, 60: 1.6};
const PRESET_FACTORS: Record<BitratePreset, number> = {
  dataSaver: 0.5,
  standard: 1,
  high: 1.5,
  max: 2.5,
};

/** The bitrate of one clip, before the encoder's limit. */
export function getBitrateBps(
  resolution: Resolution,
  fps: FrameRate,
  preset: BitratePreset,
): number {
  return Math.round(
    BASE_BITRATE_BPS *
      RESOLUTION_FACTORS[resolution] *
      FPS_FACTORS[fps] *
      PRESET_FACTORS[preset],
  );
}
