import {clamp} from '../math';
import type {Rgb} from './colorConversion';
import type {CubeLut, CubeTable} from './cubeLut';

/** Video range is codes 64 to 940 of a 10-bit signal. */
const VIDEO_BLACK = 64 / 1023;
const VIDEO_SPAN = (940 - 64) / 1023;

/** The position of `rgb[channel]` along its axis, from 0 to `size - 1`. */
function getPosition(table: CubeTable, rgb: Rgb, channel: 0 | 1 | 2): number {
  const min = table.domainMin[channel];
  const fraction = (rgb[channel] - min) / (table.domainMax[channel] - min);
  return clamp(fraction, 0, 1) * (table.size - 1);
}

function getLowerIndex(table: CubeTable, position: number): number {
  return Math.min(Math.floor(position), table.size - 2);
}

function sampleChannel(table: CubeTable, rgb: Rgb, channel: 0 | 1 | 2): number {
  const position = getPosition(table, rgb, channel);
  const index = getLowerIndex(table, position);
  const lower = table.values[index * 3 + channel]!;
  const upper = table.values[index * 3 + 3 + channel]!;
  return lower + (upper - lower) * (position - index);
}

function sample1d(table: CubeTable, rgb: Rgb): Rgb {
  return [
    sampleChannel(table, rgb, 0),
    sampleChannel(table, rgb, 1),
    sampleChannel(table, rgb, 2),
  ];
}

type Axis = {stride: number; offset: number; fraction: number};

function locateOnAxis(table: CubeTable, rgb: Rgb, channel: 0 | 1 | 2): Axis {
  const position = getPosition(table, rgb, channel);
  const index = getLowerIndex(table, position);
  const stride = 3 * table.size ** channel;
  return {stride, offset: index * stride, fraction: position - index};
}

/** The tetrahedron's vertices are reached from the cell's lowest corner by one step along each axis, largest fraction first. */
function sample3d(table: CubeTable, rgb: Rgb): Rgb {
  const axes = [
    locateOnAxis(table, rgb, 0),
    locateOnAxis(table, rgb, 1),
    locateOnAxis(table, rgb, 2),
  ].sort((left, right) => right.fraction - left.fraction);
  const {values} = table;
  let vertex = axes[0]!.offset + axes[1]!.offset + axes[2]!.offset;
  const output: Rgb = [
    values[vertex]!,
    values[vertex + 1]!,
    values[vertex + 2]!,
  ];
  for (const {stride, fraction} of axes) {
    const next = vertex + stride;
    output[0] += (values[next]! - values[vertex]!) * fraction;
    output[1] += (values[next + 1]! - values[vertex + 1]!) * fraction;
    output[2] += (values[next + 2]! - values[vertex + 2]!) * fraction;
    vertex = next;
  }
  return output;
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
