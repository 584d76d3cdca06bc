import {
  getTableDomain,
  getTableSize,
  isKeyword,
  readDeclaration,
  type Declarations,
  type Dimension,
} from './cubeKeywords';
import {
  CubeError,
  MAX_CUBE_FILE_BYTES,
  type CubeLut,
  type CubeTable,
} from './cubeLut';
import {CubeScanner} from './CubeScanner';

/** Receives a fraction from 0 to 1. The work resumes when the result resolves, and ends if it rejects. */
export type ProgressListener = (fraction: number) => Promise<void>;

type ParserState = {
  scanner: CubeScanner;
  declarations: Declarations;
  /** The rows of the 1D table, followed by those of the 3D table. */
  values: Float64Array;
  valueCount: number;
  /** 0 until a line has a token. */
  lastContentLineNumber: number;
};

/** The number of characters between two progress reports. */
const CHUNK_LENGTH = 128 * 1024;
const NON_FINITE_PATTERN = /^(NAN|INF|INFINITY)\b/;

function createMissingSizeError(lineNumber: number): CubeError {
  return new CubeError(
    'cube/missingSize',
    lineNumber,
    'expected LUT_1D_SIZE or LUT_3D_SIZE before the table',
  );
}

function allocateTables(state: ParserState, keyword: string): void {
  const {declarations, scanner} = state;
  const rowCount =
    getTableSize(declarations, '1D') + getTableSize(declarations, '3D') ** 3;
  if (rowCount * 3 === state.values.length) {
    return;
  }
  if (keyword === 'LUT_1D_SIZE' && state.valueCount > 0) {
    throw new CubeError(
      'cube/conflictingKeyword',
      scanner.lineNumber,
      'LUT_1D_SIZE follows rows of the 3D table, expected it before them',
    );
  }
  const values = new Float64Array(rowCount * 3);
  values.set(state.values);
  state.values = values;
}

function readKeywordLine(state: ParserState): void {
  const {scanner} = state;
  const token = scanner.readToken();
  const word = token.toUpperCase();
  if (isKeyword(word)) {
    readDeclaration(scanner, word, state.declarations);
    allocateTables(state, word);
  } else if (NON_FINITE_PATTERN.test(word) || isDamagedRow(state, word)) {
    throw scanner.createNumberError(token);
  }
}

/** Inside a table, an unknown word that is followed by two values is a row and not a keyword. */
function isDamagedRow(state: ParserState, word: string): boolean {
  const {scanner, values, valueCount} = state;
  if (word === 'TITLE' || valueCount === 0 || valueCount === values.length) {
    return false;
  }
  let argumentCount = 0;
  for (; scanner.seekToken() && !scanner.isAtLetter(); argumentCount++) {
    scanner.readToken();
  }
  return argumentCount === 2;
}

function readRow(state: ParserState): void {
  const {scanner, values, valueCount} = state;
  if (values.length === 0) {
    throw createMissingSizeError(scanner.lineNumber);
  }
  if (valueCount === values.length) {
    throw new CubeError(
      'cube/tooManyRows',
      scanner.lineNumber,
      `found row ${valueCount / 3 + 1}, expected ${valueCount / 3} rows`,
    );
  }
  scanner.readNumbers('row', 3, values, valueCount);
  state.valueCount += 3;
}

function readLines(state: ParserState, endOffset: number): void {
  const {scanner} = state;
  while (scanner.offset < endOffset) {
    if (scanner.seekToken()) {
      state.lastContentLineNumber = scanner.lineNumber;
      if (scanner.isAtLetter()) {
        readKeywordLine(state);
      } else {
        readRow(state);
      }
    }
    scanner.skipLine();
  }
}

function createTable(
  declarations: Declarations,
  dimension: Dimension,
  values: Float64Array,
): CubeTable | null {
  const size = getTableSize(declarations, dimension);
  return size > 0
    ? {size, ...getTableDomain(declarations, dimension), values}
    : null;
}

function createLut(state: ParserState): CubeLut {
  const {declarations, values, valueCount, lastContentLineNumber} = state;
  if (lastContentLineNumber === 0) {
    throw new CubeError('cube/empty', 1, 'text has no keyword and no row');
  }
  if (values.length === 0) {
    throw createMissingSizeError(lastContentLineNumber);
  }
  if (valueCount < values.length) {
    throw new CubeError(
      'cube/tooFewRows',
      lastContentLineNumber,
      `file ends after ${valueCount / 3} rows, expected ${values.length / 3}`,
    );
  }
  const table3dIndex = getTableSize(declarations, '1D') * 3;
  return {
    table1d: createTable(declarations, '1D', values.subarray(0, table3dIndex)),
    table3d: createTable(declarations, '3D', values.subarray(table3dIndex)),
    isInputVideoRange: 'LUT_IN_VIDEO_RANGE' in declarations,
    isOutputVideoRange: 'LUT_OUT_VIDEO_RANGE' in declarations,
  };
}

/** Parses a .cube file in Adobe's or Resolve's dialect. Rejects with a `CubeError` if it is malformed. */
export async function parseCubeLut(
  text: string,
  onProgress?: ProgressListener,
): Promise<CubeLut> {
  if (text.length > MAX_CUBE_FILE_BYTES) {
    throw new CubeError(
      'cube/fileTooLarge',
      null,
      `text length is ${text.length}, expected at most ${MAX_CUBE_FILE_BYTES}`,
    );
  }
  const scanner = new CubeScanner(text);
  const state: ParserState = {
    scanner,
    declarations: {},
    values: new Float64Array(0),
    valueCount: 0,
    lastContentLineNumber: 0,
  };
  while (scanner.offset < text.length) {
    readLines(state, Math.min(scanner.offset + CHUNK_LENGTH, text.length));
    await onProgress?.(scanner.offset / text.length);
  }
  return createLut(state);
}
