import type {CameraInfo, NumericRange} from 'bothways-recorder';
import type {ManualControl} from './entitlement/tierRules';
import {clamp} from './math';

export const MANUAL_CONTROLS: ManualControl[] = [
  'zoom',
  'iso',
  'exposureBias',
  'focusPosition',
];

/** Maps a control's values to the evenly spaced ticks of a ruler. */
type ControlScale = {
  toTick(value: number): number;
  fromTick(tick: number): number;
  ticksPerDetent: number;
  /** The value at the centre of the ruler while the control is automatic. */
  initialValue: number;
};

/** Beyond these limits the picture is unusable, and the ruler would be long. */
const MAX_ZOOM = 10;
const MAX_EXPOSURE_BIAS = 3;

const ZOOM_PRESETS = [1, 2, 3];

export const CONTROL_SCALES: Record<ManualControl, ControlScale> = {
  zoom: {
    toTick: zoom => Math.log2(zoom) * 10,
    fromTick: tick => Number((2 ** (tick / 10)).toFixed(2)),
    ticksPerDetent: 5,
    initialValue: 1,
  },
  iso: {
    toTick: iso => Math.log2(iso / 100) * 6,
    fromTick: tick =>
      Number((100 * 2 ** (Math.round(tick) / 6)).toPrecision(2)),
    ticksPerDetent: 6,
    initialValue: 100,
  },
  exposureBias: {
    toTick: bias => bias * 10,
    fromTick: tick => Math.round(tick) / 10,
    ticksPerDetent: 5,
    initialValue: 0,
  },
  focusPosition: {
    toTick: position => position * 50,
    fromTick: tick => Math.round(tick * 2) / 100,
    ticksPerDetent: 5,
    initialValue: 0.5,
  },
};

/** Returns null if `camera` lacks the control. */
export function getControlRange(
  camera: CameraInfo,
  control: ManualControl,
): NumericRange | null {
  switch (control) {
    case 'zoom': {
      const {min, max} = camera.zoomRange;
      return max > min ? {min, max: Math.min(max, MAX_ZOOM)} : null;
    }
    case 'iso':
      return camera.isoRange;
    case 'exposureBias':
      return (
        camera.exposureBiasRange && {
          min: Math.max(camera.exposureBiasRange.min, -MAX_EXPOSURE_BIAS),
          max: Math.min(camera.exposureBiasRange.max, MAX_EXPOSURE_BIAS),
        }
      );
    case 'focusPosition':
      return camera.supportsManualFocus ? {min: 0, max: 1} : null;
  }
}

export function clampToRange(value: number, {min, max}: NumericRange): number {
  return clamp(value, min, max);
}

export function listZoomPresets(camera: CameraInfo): number[] {
  const range = getControlRange(camera, 'zoom');
  return range ? ZOOM_PRESETS.filter(zoom => zoom <= range.max) : [];
}

/** The number of detents at or below `tick`. It changes when the ruler crosses one. */
export function countDetents(scale: ControlScale, tick: number): number {
  return Math.floor(tick / scale.ticksPerDetent);
}
