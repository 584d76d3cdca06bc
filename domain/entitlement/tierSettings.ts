import type {DowngradeReason, FormatSettings} from '../format/types';
import {getLockedFeature, type TierOption} from './tierRules';

export function isTierReason(reason: DowngradeReason): boolean {
  return reason.endsWith('/tier');
}

/** The values that stand in for the stored choices that the tier does not allow. Empty if it allows all of them. */
export function getTierOverrides(
  {resolution, bitratePreset, logEnabled}: FormatSettings,
  isPro: boolean,
): Partial<FormatSettings> {
  const isLocked = (option: TierOption): boolean =>
    getLockedFeature(option, isPro) !== null;
  return {
    ...(isLocked({kind: 'resolution', resolution}) && {resolution: '1080p'}),
    ...(isLocked({kind: 'bitratePreset', preset: bitratePreset}) && {
      bitratePreset: 'standard',
    }),
    ...(logEnabled && isLocked({kind: 'log'}) && {logEnabled: false}),
  };
}
