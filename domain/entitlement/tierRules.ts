import type {BitratePreset, CaptureMode, Resolution} from '../format/types';

export type ProFeature =
  | 'resolution4k'
  | 'highBitrate'
  | 'manualControls'
  | 'log'
  | 'dualTimelapse'
  | 'noWatermark';

export type ManualControl = 'zoom' | 'iso' | 'exposureBias' | 'focusPosition';

/** Something that a user can ask for. LUTs come with `log`. */
export type TierOption =
  | {kind: 'resolution'; resolution: Resolution}
  | {kind: 'bitratePreset'; preset: BitratePreset}
  | {kind: 'control'; control: ManualControl}
  | {kind: 'timelapse'; mode: CaptureMode}
  | {kind: 'noWatermark'; mode: CaptureMode}
  | {kind: 'log'};

function getRequiredFeature(option: TierOption): ProFeature | null {
  switch (option.kind) {
    case 'resolution':
      return option.resolution === '4k' ? 'resolution4k' : null;
    case 'bitratePreset':
      return option.preset === 'high' || option.preset === 'max'
        ? 'highBitrate'
        : null;
    case 'control':
      return option.control === 'zoom' ? null : 'manualControls';
    case 'timelapse':
      return option.mode === 'single' ? null : 'dualTimelapse';
    case 'noWatermark':
      return option.mode === 'single' ? null : 'noWatermark';
    case 'log':
      return 'log';
  }
}

/** Returns the Pro feature that `option` needs and the user lacks, or null if `option` is allowed. */
export function getLockedFeature(
  option: TierOption,
  isPro: boolean,
): ProFeature | null {
  return isPro ? null : getRequiredFeature(option);
}
