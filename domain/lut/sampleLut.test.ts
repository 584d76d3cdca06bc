import fc from 'fast-check';
import {createCubeText} from '../../test/cubeFiles';
import {expectClose} from '../../test/expectClose';
import {parseCubeLut} from './parseCubeLut';
import {sampleLut} from './sampleLut';

const IDENTITY = createCubeText(2);
const IDENTITY_ROWS = IDENTITY.slice(IDENTITY.indexOf('\n') + 1);

async function sampleText(text, rgb) {
  return sampleLut(await parseCubeLut(text), rgb);
}

test('interpolates tetrahedrally, which reproduces the minimum and the maximum exactly', async () => {
  const transform = rgb => [Math.min(...rgb), Math.max(...rgb), rgb[2]];
  const lut = await parseCubeLut(createCubeText(3, transform));
  const signal = fc.double({min: 0, max: 1, noNaN: true});
  const step = fc.nat(100).map(value => value / 100);
  fc.assert(
    fc.property(fc.tuple(step, step, fc.oneof(signal, step)), rgb =>
      expectClose(sampleLut(lut, rgb), transform(rgb)),
    ),
    {seed: 1},
  );
});

test('leaves the output unclamped', async () => {
  const text = createCubeText(2, rgb => rgb.map(value => value * 4 - 1));
  expectClose(await sampleText(text, [0, 0.5, 1]), [-1, 1, 3]);
});

test('clamps the input to the domain', async () => {
  expectClose(await sampleText(IDENTITY, [-1, 0.5, 2]), [0, 0.5, 1]);
});

test('interpolates each channel of a 1D table on its own', async () => {
  const text = 'LUT_1D_SIZE 3\n0 0 0\n0.2 0.4 0.6\n1 1 1';
  expectClose(await sampleText(text, [0.25, 0.5, 0.75]), [0.1, 0.4, 0.8]);
});

test('scales each channel by its own domain', async () => {
  const text = `DOMAIN_MIN -1 0 0\nDOMAIN_MAX 1 2 4\n${IDENTITY}`;
  expectClose(await sampleText(text, [0, 0.5, 3]), [0.5, 0.25, 0.75]);
});

test('applies each input range to its own table', async () => {
  const text = `LUT_1D_SIZE 2\nLUT_1D_INPUT_RANGE 0 2\nLUT_3D_SIZE 2\nLUT_3D_INPUT_RANGE -1 1\n0 0 0\n1 1 1\n${IDENTITY_ROWS}`;
  expectClose(await sampleText(text, [0, 1, 2]), [0.5, 0.75, 1]);
});

test('applies a domain to the shaper only', async () => {
  const text = `DOMAIN_MAX 2 2 2\nLUT_1D_SIZE 2\n0 0 0\n1 1 1\n${IDENTITY}`;
  expectClose(await sampleText(text, [0, 1, 2]), [0, 0.5, 1]);
});

test('scales the input into video range', async () => {
  const output = await sampleText(
    `LUT_IN_VIDEO_RANGE\n${IDENTITY}`,
    [0, 0.5, 1],
  );
  expectClose(output, [64 / 1023, 502 / 1023, 940 / 1023]);
});

test('scales the output out of video range', async () => {
  const input = [64 / 1023, 502 / 1023, 940 / 1023];
  const output = await sampleText(`LUT_OUT_VIDEO_RANGE\n${IDENTITY}`, input);
  expectClose(output, [0, 0.5, 1]);
});

test('does not overflow between the extreme values of a 1D table', async () => {
  const text = 'LUT_1D_SIZE 2\n-1e308 0 0\n1e308 1 1';
  expect(await sampleText(text, [0, 0, 0])).toEqual([-1e308, 0, 0]);
});
