import {clamp} from '../math';
import type {Rgb} from './colorConversion';
import type {CubeLut, CubeTable} from './cubeLut';

/** Video range is codes 64 to 940 of a 10-bit signal. */
const VIDEO_BLACK = 64 / 1023;
const VIDEO_SPAN = (940 - 64) / 1023;

/** The position of `rgb[channel]` along its axis, from 0 to `size - 1`. */
function getPosition(table: CubeTable, rgb: Rgb, channel: number): number {
  const min = table.domainMin[channel]!;
  const fraction = (rgb[channel]! - min) / (table.domainMax[channel]! - min);
  return clamp(fraction, 0, 1) * (table.size - 1);
}

function getLowerIndex(table: CubeTable, position: number): number {
  return Math.min(Math.floor(position), table.size - 2);
}

function sampleChannel(table: CubeTable, rgb: Rgb, channel: number): number {
  const position = getPosition(table, rgb, channel);
  const index = getLowerIndex(table, position);
  const lower = table.values[index * 3 + channel]!;
  const upper = table.values[index * 3 + 3 + channel]!;
  const fraction = position - index;
  return lower * (1 - fraction) + upper * fraction;
}

function sample1d(table: CubeTable, rgb: Rgb): Rgb {
  return [
    sampleChannel(table, rgb, 0),
    sampleChannel(table, rgb, 1),
    sampleChannel(table, rgb, 2),
  ];
}

/**
 * The tetrahedron's vertices lead from the cell's lowest corner to its highest,
 * by one step along each axis in the order of decreasing fraction.
 */
function sample3d(table: CubeTable, rgb: Rgb): Rgb {
  const {size, values} = table;
  let lowest = 0;
  let maxFraction = -Infinity;
  let minFraction = Infinity;
  let fractionSum = 0;
  let firstStride = 0;
  let lastStride = 0;
  for (let channel = 0, stride = 3; channel < 3; channel++, stride *= size) {
    const position = getPosition(table, rgb, channel);
    const index = getLowerIndex(table, position);
    const fraction = position - index;
    lowest += index * stride;
    fractionSum += fraction;
    if (fraction > maxFraction) {
      maxFraction = fraction;
      firstStride = stride;
    }
    if (fraction <= minFraction) {
      minFraction = fraction;
      lastStride = stride;
    }
  }
  const midFraction = fractionSum - maxFraction - minFraction;
  const highest = lowest + 3 * (1 + size + size * size);
  const interpolateChannel = (channel: number): number =>
    (1 - maxFraction) * values[lowest + channel]! +
    (maxFraction - midFraction) * values[lowest + firstStride + channel]! +
    (midFraction - minFraction) * values[highest - lastStride + channel]! +
    minFraction * values[highest + channel]!;
  return [interpolateChannel(0), interpolateChannel(1), interpolateChannel(2)];
}

/** Takes and returns full-range values. The input is clamped to each table's domain; the output is not clamped. */
export function sampleLut(lut: CubeLut, rgb: Rgb): Rgb {
  let color = lut.isInputVideoRange
    ? (rgb.map(value => VIDEO_BLACK + value * VIDEO_SPAN) as Rgb)
    : rgb;
  if (lut.table1d) {
    color = sample1d(lut.table1d, color);
  }
  if (lut.table3d) {
    color = sample3d(lut.table3d, color);
  }
  return lut.isOutputVideoRange
    ? (color.map(value => (value - VIDEO_BLACK) / VIDEO_SPAN) as Rgb)
    : color;
}
