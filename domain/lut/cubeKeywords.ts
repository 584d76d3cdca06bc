import type {Rgb} from './colorConversion';
import {
  CubeError,
  MAX_1D_SIZE,
  MAX_3D_SIZE,
  MIN_TABLE_SIZE,
  type CubeTable,
} from './cubeLut';
import type {CubeScanner} from './CubeScanner';

const ARGUMENT_COUNTS = {
  LUT_1D_SIZE: 1,
  LUT_3D_SIZE: 1,
  DOMAIN_MIN: 3,
  DOMAIN_MAX: 3,
  LUT_1D_INPUT_RANGE: 2,
  LUT_3D_INPUT_RANGE: 2,
  LUT_IN_VIDEO_RANGE: 0,
  LUT_OUT_VIDEO_RANGE: 0,
};

type Keyword = keyof typeof ARGUMENT_COUNTS;
export type Declarations = Partial<
  Record<Keyword, {values: number[]; lineNumber: number}>
>;
export type Dimension = '1D' | '3D';

const MAX_SIZES: Record<Dimension, number> = {
  '1D': MAX_1D_SIZE,
  '3D': MAX_3D_SIZE,
};

/** `word` is in upper case. */
export function isKeyword(word: string): word is Keyword {
  return word in ARGUMENT_COUNTS;
}

/** Reads the arguments of `keyword` into `declarations`. A keyword may be repeated with the same arguments. */
export function readDeclaration(
  scanner: CubeScanner,
  keyword: Keyword,
  declarations: Declarations,
): void {
  const {lineNumber} = scanner;
  const buffer = new Float64Array(ARGUMENT_COUNTS[keyword]);
  scanner.readNumbers(keyword, buffer.length, buffer, 0);
  const values = Array.from(buffer);
  const previous = declarations[keyword];
  if (previous?.values.some((value, index) => value !== values[index])) {
    throw new CubeError(
      'cube/conflictingKeyword',
      lineNumber,
      `${keyword} is ${values.join(' ')}, but ${previous.values.join(' ')} on line ${previous.lineNumber}`,
    );
  }
  declarations[keyword] ??= {values, lineNumber};
}

/** Returns 0 if the table is not declared. */
export function getTableSize(
  declarations: Declarations,
  dimension: Dimension,
): number {
  const declaration = declarations[`LUT_${dimension}_SIZE`];
  if (!declaration) {
    return 0;
  }
  const size = declaration.values[0]!;
  const maxSize = MAX_SIZES[dimension];
  if (!Number.isInteger(size) || size < MIN_TABLE_SIZE || size > maxSize) {
    throw new CubeError(
      size > maxSize ? 'cube/sizeTooLarge' : 'cube/invalidSize',
      declaration.lineNumber,
      `LUT_${dimension}_SIZE is ${size}, expected an integer from ${MIN_TABLE_SIZE} to ${maxSize}`,
    );
  }
  return size;
}

/** Resolve's input range belongs to one table and takes precedence. Adobe's domain belongs to the first table. */
export function getTableDomain(
  declarations: Declarations,
  dimension: Dimension,
): Pick<CubeTable, 'domainMin' | 'domainMax'> {
  const range = declarations[`LUT_${dimension}_INPUT_RANGE`];
  const isFirstTable = dimension === '1D' || !declarations.LUT_1D_SIZE;
  const {DOMAIN_MIN, DOMAIN_MAX}: Declarations =
    isFirstTable && !range ? declarations : {};
  const [min = 0, max = 1] = range?.values ?? [];
  const domainMin = (DOMAIN_MIN?.values ?? [min, min, min]) as Rgb;
  const domainMax = (DOMAIN_MAX?.values ?? [max, max, max]) as Rgb;
  if (domainMin.some((value, channel) => value >= domainMax[channel]!)) {
    throw new CubeError(
      'cube/invalidRange',
      (range ?? DOMAIN_MAX ?? DOMAIN_MIN)!.lineNumber,
      `input minimum is ${domainMin.join(' ')}, expected less than the maximum ${domainMax.join(' ')}`,
    );
  }
  return {domainMin, domainMax};
}
