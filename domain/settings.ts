import type {Container} from 'bothways-recorder';
import {boolean, mixed, number, string} from 'yup';
import {
  BITRATE_PRESETS,
  CAPTURE_MODES,
  CONTAINERS,
  FRAME_RATES,
  RESOLUTIONS,
  type FormatSettings,
} from './format/types';
import type {FieldSchemas} from './validation';

export const TIMELAPSE_INTERVAL_RANGE_SEC = {min: 0.5, max: 10};
export const COUNTDOWNS_SEC = [0, 3, 10] as const;

type CountdownSec = (typeof COUNTDOWNS_SEC)[number];
export type DualLayout = 'split' | 'pictureInPicture';

export type Settings = FormatSettings & {
  lutId: string | null;
  lutIntensity: number;
  shouldBakeLut: boolean;
  countdownSec: CountdownSec;
  isThirdsGridVisible: boolean;
  isSafeZoneVisible: boolean;
  dualLayout: DualLayout;
  isTelemetryEnabled: boolean;
};

export function createDefaultSettings(container: Container): Settings {
  return {
    resolution: '1080p',
    fps: 30,
    bitratePreset: 'standard',
    container,
    stabilization: true,
    logEnabled: false,
    timelapseIntervalSec: 1,
    lastMode: 'single',
    lastCamera: 'back',
    isFrontBackSwapped: false,
    lutId: null,
    lutIntensity: 1,
    shouldBakeLut: false,
    countdownSec: 0,
    isThirdsGridVisible: false,
    isSafeZoneVisible: false,
    dualLayout: 'split',
    isTelemetryEnabled: true,
  };
}

const {min, max} = TIMELAPSE_INTERVAL_RANGE_SEC;

export const settingsSchemas: Required<FieldSchemas<Settings>> = {
  resolution: string().oneOf(RESOLUTIONS).required(),
  fps: mixed<Settings['fps']>().oneOf(FRAME_RATES).required(),
  bitratePreset: string().oneOf(BITRATE_PRESETS).required(),
  container: string().oneOf(CONTAINERS).required(),
  stabilization: boolean().required(),
  logEnabled: boolean().required(),
  timelapseIntervalSec: number().min(min).max(max).required(),
  lastMode: string().oneOf(CAPTURE_MODES).required(),
  lastCamera: string()
    .oneOf(['front', 'back'] as const)
    .required(),
  isFrontBackSwapped: boolean().required(),
  lutId: string().nullable().defined(),
  lutIntensity: number().min(0).max(1).required(),
  shouldBakeLut: boolean().required(),
  countdownSec: mixed<CountdownSec>().oneOf(COUNTDOWNS_SEC).required(),
  isThirdsGridVisible: boolean().required(),
  isSafeZoneVisible: boolean().required(),
  dualLayout: string()
    .oneOf(['split', 'pictureInPicture'] as const)
    .required(),
  isTelemetryEnabled: boolean().required(),
};
