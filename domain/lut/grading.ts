import {clamp} from '../math';
import type {Pixels} from './colorConversion';
import {BT709_CURVE} from './transferCurves';

export const GRADING_CONTROLS = [
  'contrast',
  'saturation',
  'temperature',
] as const;
export const GRADING_RANGE = {min: -1, max: 1};

export type GradingControl = (typeof GRADING_CONTROLS)[number];
export type Grading = Record<GradingControl, number>;

export const NEUTRAL_GRADING: Grading = {
  contrast: 0,
  saturation: 0,
  temperature: 0,
};

const LUMA_RED = 0.2126;
const LUMA_GREEN = 0.7152;
const LUMA_BLUE = 0.0722;
const MIDDLE_GREY = BT709_CURVE.encode(0.18);
/** The contrast curve stays monotonic up to 1 / (1 - MIDDLE_GREY). */
const MAX_CONTRAST_GAIN = 1.6;
const MAX_TEMPERATURE_GAIN = 0.16;

export function isGradingNeutral(grading: Grading): boolean {
  return GRADING_CONTROLS.every(control => grading[control] === 0);
}

/** Applies temperature, saturation and contrast, in that order, to BT.709 signals from 0 to 1. */
export function applyGrading(pixels: Pixels, grading: Grading): Pixels {
  if (isGradingNeutral(grading)) {
    return pixels;
  }
  const redGain = 1 + grading.temperature * MAX_TEMPERATURE_GAIN;
  const blueGain = 1 - grading.temperature * MAX_TEMPERATURE_GAIN;
  // Keeps the luma of a grey.
  const greenGain =
    (1 - LUMA_RED * redGain - LUMA_BLUE * blueGain) / LUMA_GREEN;
  const chromaGain = 1 + grading.saturation;
  const contrastGain = grading.contrast * MAX_CONTRAST_GAIN;
  // An S-curve through black, middle grey and white, so that contrast clips nothing.
  const applyContrast = (value: number): number => {
    const x = value > 0 && value < 1 ? value : clamp(value, 0, 1);
    return x + contrastGain * x * (1 - x) * (x - MIDDLE_GREY);
  };
  const output: Pixels = [];
  for (let index = 0; index < pixels.length; index += 3) {
    const red = pixels[index]! * redGain;
    const green = pixels[index + 1]! * greenGain;
    const blue = pixels[index + 2]! * blueGain;
    const luma = LUMA_RED * red + LUMA_GREEN * green + LUMA_BLUE * blue;
    output.push(
      applyContrast(luma + (red - luma) * chromaGain),
      applyContrast(luma + (green - luma) * chromaGain),
      applyContrast(luma + (blue - luma) * chromaGain),
    );
  }
  return output;
}
