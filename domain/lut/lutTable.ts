import type {LogProfile} from 'bothways-recorder';
import type {Pixels} from './colorConversion';
import type {ProgressListener} from './parseCubeLut';
import {LOG_CURVES} from './transferCurves';

/** The size of the table that the native renderer takes. */
export const TABLE_SIZE = 33;
export const TABLE_LENGTH = TABLE_SIZE ** 3 * 3;

/** The work between two progress reports. */
const PLANES_PER_CHUNK = 3;

function createPlanes(axis: number[], blues: number[]): Pixels {
  const pixels: Pixels = [];
  for (const blue of blues) {
    for (const green of axis) {
      for (const red of axis) {
        pixels.push(red, green, blue);
      }
    }
  }
  return pixels;
}

/** Evaluates `transform` on the scene light of each point in the grid of `profile` signals, with red changing fastest. */
export async function buildTable(
  profile: LogProfile,
  transform: (linearPixels: Pixels) => Pixels,
  onProgress?: ProgressListener,
): Promise<Pixels> {
  const axis = Array.from({length: TABLE_SIZE}, (_, index) =>
    LOG_CURVES[profile].decode(index / (TABLE_SIZE - 1)),
  );
  const chunks: Pixels[] = [];
  for (let plane = 0; plane < TABLE_SIZE; plane += PLANES_PER_CHUNK) {
    await onProgress?.(plane / TABLE_SIZE);
    const blues = axis.slice(plane, plane + PLANES_PER_CHUNK);
    chunks.push(transform(createPlanes(axis, blues)));
  }
  return ([] as Pixels).concat(...chunks);
}
