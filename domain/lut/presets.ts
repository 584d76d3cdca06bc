import {convertLinearToBt709, type Pixels} from './colorConversion';
import {applyGrading, NEUTRAL_GRADING, type Grading} from './grading';

export const PRESET_IDS = ['natural', 'warm', 'mono'] as const;

export type PresetId = (typeof PRESET_IDS)[number];

const PRESET_GRADINGS: Record<PresetId, Grading> = {
  natural: NEUTRAL_GRADING,
  warm: {contrast: 0.15, saturation: 0.05, temperature: 0.6},
  mono: {contrast: 0.5, saturation: -1, temperature: 0},
};

export function isPresetId(lutId: string): lutId is PresetId {
  return PRESET_IDS.some(presetId => presetId === lutId);
}

/** From scene-linear BT.2020 to BT.709 signals. */
export function applyPreset(linearPixels: Pixels, presetId: PresetId): Pixels {
  return applyGrading(
    convertLinearToBt709(linearPixels),
    PRESET_GRADINGS[presetId],
  );
}
