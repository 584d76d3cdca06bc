import fc from 'fast-check';
import {createCubeText} from '../../test/cubeFiles';
import {parseCubeLut} from './parseCubeLut';
import {sampleLut} from './sampleLut';

const CLEAN = createCubeText(2, ([red, green, blue]) => [
  red,
  green / 2,
  -blue,
]);
const ROWS = CLEAN.slice(CLEAN.indexOf('\n') + 1);

describe('a file as tools and editors save it', () => {
  test.each([
    ['a BOM', `\uFEFF${CLEAN}`],
    ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
    ['CR', CLEAN.replaceAll('\n', '\r')],
    ['no final line break', CLEAN.trimEnd()],
    ['tabs', CLEAN.replaceAll(' ', '\t')],
    ['no-break spaces', CLEAN.replaceAll(' ', '\u00A0')],
    ['blank and indented lines', CLEAN.replaceAll('\n', ' \n \t\n  ')],
    ['comment lines', CLEAN.replaceAll('\n', '\n# LUT_3D_SIZE 9\n')],
    ['trailing comments', CLEAN.replaceAll('\n', '# note\n')],
    ['lower case', CLEAN.toLowerCase()],
    ['exponents', CLEAN.replaceAll('0.500000', '+5E-1')],
    ['a leading decimal point', CLEAN.replaceAll('0.500000', '.5')],
    ['many digits', CLEAN.replaceAll('0.500000', `0.5${'0'.repeat(400)}`)],
    ['a title', `TITLE "No. #1, 2 3"\n${CLEAN}`],
    ['an unknown keyword', `LUT_3D_SIZE 2\nINFO 1 2\n${ROWS}END\n`],
    ['a repeated keyword', `LUT_3D_SIZE 2\n${CLEAN}`],
    ['a domain before the size', `DOMAIN_MAX 1 1 1\n${CLEAN}`],
    ['a domain after the table', `${CLEAN}DOMAIN_MIN 0 0 0\n`],
    ['a range with no table', `LUT_1D_INPUT_RANGE -1 3\n${CLEAN}`],
  ])('with %s equals the clean file', async (_form, text) => {
    expect(await parseCubeLut(text)).toEqual(await parseCubeLut(CLEAN));
  });
});

test('reads each number as Number does', async () => {
  const token = fc
    .tuple(fc.double({min: -1e6, max: 1e6, noNaN: true}), fc.nat(18))
    .chain(([value, digits]) =>
      fc.constantFrom(value.toFixed(digits), value.toExponential(digits)),
    );
  await fc.assert(
    fc.asyncProperty(token, async text => {
      const lut = await parseCubeLut(`LUT_1D_SIZE 2\n${text} 0 0\n1 1 1\n`);
      expect(lut.table1d.values[0]).toBe(Number(text));
    }),
    {seed: 1, numRuns: 300},
  );
});

test.each([
  ['both sizes first', `LUT_3D_SIZE 2\nLUT_1D_SIZE 2\n1 1 1\n0 0 0\n${ROWS}`],
  ['each size before its rows', `LUT_1D_SIZE 2\n1 1 1\n0 0 0\n${CLEAN}`],
])('reads a shaper with %s', async (_layout, text) => {
  const lut = await parseCubeLut(text);
  expect(sampleLut(lut, [0.25, 0.5, 0.75])).toEqual([0.75, 0.25, -0.25]);
});

describe('a malformed file', () => {
  test.each([
    ['cube/empty', 1, '\n# comment\n'],
    ['cube/missingSize', 2, `TITLE "x"\n${ROWS}`],
    ['cube/missingSize', 1, 'Dear diary'],
    ['cube/invalidSize', 1, 'LUT_3D_SIZE 1\n0 0 0'],
    ['cube/invalidSize', 1, `LUT_3D_SIZE 2.5\n${ROWS}`],
    ['cube/sizeTooLarge', 1, 'LUT_3D_SIZE 66\nnot read'],
    ['cube/sizeTooLarge', 1, 'LUT_1D_SIZE 65537'],
    ['cube/wrongValueCount', 1, `LUT_3D_SIZE 2 2\n${ROWS}`],
    ['cube/wrongValueCount', 1, `DOMAIN_MIN 0 0\n${CLEAN}`],
    ['cube/wrongValueCount', 3, 'LUT_1D_SIZE 2\r\n0 0 0\r\n1 1\r\n'],
    ['cube/wrongValueCount', 3, 'LUT_1D_SIZE 2\r0 0 0\r1 1 1 1\r'],
    ['cube/invalidNumber', 1, 'LUT_3D_SIZE two'],
    ['cube/invalidNumber', 2, 'LUT_1D_SIZE 2\n0,0 0,0 0,0\n1 1 1'],
    ['cube/invalidNumber', 2, 'LUT_1D_SIZE 2\nNaN 0 0\n1 1 1'],
    ['cube/invalidNumber', 3, 'LUT_1D_SIZE 2\n0 0 0\nl.0 1 1'],
    ['cube/invalidNumber', 3, 'LUT_1D_SIZE 2\n0 0 0\n1 1e999 1'],
    ['cube/invalidNumber', 3, 'LUT_1D_SIZE 2\n0 0 0\n1 0x1 1.0.0'],
    ['cube/invalidNumber', 3, 'LUT_1D_SIZE 2\n0 0 0\n1 - 1'],
    ['cube/invalidRange', 1, `DOMAIN_MIN 0 1 0\n${CLEAN}`],
    ['cube/invalidRange', 1, `LUT_3D_INPUT_RANGE 1 0\n${CLEAN}`],
    ['cube/conflictingKeyword', 2, `LUT_3D_SIZE 3\n${CLEAN}`],
    ['cube/conflictingKeyword', 10, `${CLEAN}LUT_1D_SIZE 2\n0 0 0\n1 1 1`],
    ['cube/tooManyRows', 10, `${CLEAN}0 0 0\n`],
    ['cube/tooFewRows', 9, `LUT_3D_SIZE 3\n${ROWS}\n\n`],
  ])('is refused with %s on line %d (%#)', async (code, lineNumber, text) => {
    await expect(parseCubeLut(text)).rejects.toMatchObject({
      code,
      lineNumber,
      message: expect.stringContaining(`line ${lineNumber}: `),
    });
  });
});

test('refuses a text over 20 MB without reading it', async () => {
  const onProgress = jest.fn();
  await expect(
    parseCubeLut(CLEAN.padEnd(20_000_001), onProgress),
  ).rejects.toMatchObject({code: 'cube/fileTooLarge'});
  expect(onProgress).not.toHaveBeenCalled();
});

test('reports progress in steps up to 1', async () => {
  const fractions = [];
  await parseCubeLut(createCubeText(25), async fraction => {
    fractions.push(fraction);
  });
  expect(fractions.map(fraction => fraction.toFixed(1))).toEqual([
    '0.3',
    '0.6',
    '0.9',
    '1.0',
  ]);
});

test.each(['1.#QNAN0', '-1.#IND00', '1.#INF00'])(
  'refuses %s at the end of a row',
  async token => {
    await expect(
      parseCubeLut(`LUT_1D_SIZE 2\n0 0 ${token}\n1 1 1\n`),
    ).rejects.toMatchObject({code: 'cube/invalidNumber', lineNumber: 2});
  },
);
