import type {Rgb} from './colorConversion';

export const MAX_CUBE_FILE_BYTES = 20_000_000;
export const MIN_TABLE_SIZE = 2;
export const MAX_1D_SIZE = 65_536;
export const MAX_3D_SIZE = 65;

export type CubeTable = {
  /** The number of samples along one axis. */
  size: number;
  domainMin: Rgb;
  domainMax: Rgb;
  /** RGB triples. In a 3D table, red changes fastest. */
  values: Float64Array;
};

/** Has at least one table. With both, `table1d` is the shaper and is applied first. */
export type CubeLut = {
  table1d: CubeTable | null;
  table3d: CubeTable | null;
  isInputVideoRange: boolean;
  isOutputVideoRange: boolean;
};

export type CubeErrorCode =
  | 'cube/empty'
  | 'cube/fileTooLarge'
  | 'cube/sizeTooLarge'
  | 'cube/invalidSize'
  | 'cube/missingSize'
  | 'cube/invalidRange'
  | 'cube/conflictingKeyword'
  | 'cube/invalidNumber'
  | 'cube/wrongValueCount'
  | 'cube/tooManyRows'
  | 'cube/tooFewRows';

export class CubeError extends Error {
  readonly code: CubeErrorCode;
  /** From 1. Null if the cause is the file as a whole. */
  readonly lineNumber: number | null;

  constructor(code: CubeErrorCode, lineNumber: number | null, cause: string) {
    super(lineNumber === null ? cause : `line ${lineNumber}: ${cause}`);
    this.code = code;
    this.lineNumber = lineNumber;
  }
}
