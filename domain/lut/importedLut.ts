import type {LogProfile} from 'bothways-recorder';
import {array, number, object, string, type Schema} from 'yup';
import {clamp} from '../math';
import {parseStoredJson} from '../validation';
import {convertLinearToBt709, type Pixels} from './colorConversion';
import type {CubeLut} from './cubeLut';
import {buildTable, TABLE_LENGTH} from './lutTable';
import type {ProgressListener} from './parseCubeLut';
import {sampleLut} from './sampleLut';
import {THUMBNAIL_PALETTE_PATTERN} from './thumbnail';
import {LOG_CURVES} from './transferCurves';

export const LUT_INPUTS = ['log', 'video'] as const;

/** The footage that a LUT was made for: Apple Log, or normal BT.709 video. */
export type LutInput = (typeof LUT_INPUTS)[number];

export type ImportedLut = {
  id: string;
  /** For display only. The stored file is named after `id`. */
  name: string;
  input: LutInput;
  thumbnailPalette: string;
};

export const importedLutsSchema: Schema<ImportedLut[]> = array(
  object({
    id: string().uuid().required(),
    name: string().required(),
    input: string().oneOf(LUT_INPUTS).required(),
    thumbnailPalette: string().matches(THUMBNAIL_PALETTE_PATTERN).required(),
  }),
).required();

const FILE_VERSION = 1;
const MAX_STORED_VALUE = 65_535;

type LutFile = {version: number} & Record<LogProfile, number[]>;

// One yup test for each table, because a schema for each of its numbers would block the UI.
const tableSchema = array()
  .length(TABLE_LENGTH)
  .required()
  .test(values =>
    values.every(
      value =>
        typeof value === 'number' && value >= 0 && value <= MAX_STORED_VALUE,
    ),
  );

/** From scene-linear BT.2020 to the signals that a LUT for `input` expects. */
export function convertToLutInput(
  linearPixels: Pixels,
  input: LutInput,
): Pixels {
  return input === 'log'
    ? linearPixels.map(LOG_CURVES.appleLog.encode)
    : convertLinearToBt709(linearPixels);
}

/** From scene-linear BT.2020 to the LUT's output, clamped to the range from 0 to 1. */
export function applyCubeLut(
  linearPixels: Pixels,
  lut: CubeLut,
  input: LutInput,
): Pixels {
  const signals = convertToLutInput(linearPixels, input);
  const output: Pixels = [];
  for (let index = 0; index < signals.length; index += 3) {
    const rgb = sampleLut(lut, [
      signals[index]!,
      signals[index + 1]!,
      signals[index + 2]!,
    ]);
    output.push(clamp(rgb[0], 0, 1), clamp(rgb[1], 0, 1), clamp(rgb[2], 0, 1));
  }
  return output;
}

/** Returns JSON with the finished 16-bit table of each log profile, so that a launch need not parse the .cube file again. */
export async function createLutFile(
  lut: CubeLut,
  input: LutInput,
  onProgress?: ProgressListener,
): Promise<string> {
  const transform = (linearPixels: Pixels): Pixels =>
    applyCubeLut(linearPixels, lut, input).map(value =>
      Math.round(value * MAX_STORED_VALUE),
    );
  const file: LutFile = {
    version: FILE_VERSION,
    appleLog: await buildTable('appleLog', transform, async fraction =>
      onProgress?.(fraction / 2),
    ),
    hlg: await buildTable('hlg', transform, async fraction =>
      onProgress?.((1 + fraction) / 2),
    ),
  };
  return JSON.stringify(file);
}

/** Throws a yup `ValidationError` if `text` is not a result of `createLutFile`. */
export function readLutFile(text: string, profile: LogProfile): Pixels {
  const file = object({
    version: number().oneOf([FILE_VERSION]).required(),
    [profile]: tableSchema,
  })
    .required()
    .validateSync(parseStoredJson(text), {strict: true}) as LutFile;
  return file[profile].map(value => value / MAX_STORED_VALUE);
}
