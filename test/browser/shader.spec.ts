import {expect, test, type Page} from '@playwright/test';
import {renderFrame, type ShaderInput, type Texture} from './shaderHarness';

type Color = [number, number, number];
type GetColor = (x: number, y: number) => Color;

const SENSOR_WIDTH = 64;
const SENSOR_HEIGHT = 48;
const LUT_SIDE = 33;

/** What a SurfaceTexture reports for a back camera with a sensor orientation of 90 degrees. */
const BACK_CAMERA_MATRIX = [0, -1, 0, 0, -1, 0, 0, 0, 0, 0, 1, 0, 1, 1, 0, 1];

/** Neighbours differ widely, so a shift by a fraction of a pixel fails a test. */
const getSensorColor: GetColor = (x, y) => [
  ((x * 37 + y * 101) % 256) / 255,
  ((x * 149 + y * 59) % 256) / 255,
  ((x * 83 + y * 211) % 256) / 255,
];

const getUprightColor: GetColor = (x, y) =>
  getSensorColor(y, SENSOR_HEIGHT - 1 - x);

/** Nonlinear and different per channel, so swapped axes or a wrong texel centre fail a test. */
function gradeColor([red, green, blue]: Color): Color {
  return [green * green, 1 - blue, (red + red * blue) / 2];
}

function mixColors(from: Color, to: Color, amount: number): Color {
  const mixChannel = (index: 0 | 1 | 2) =>
    from[index] + (to[index] - from[index]) * amount;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

function createTexture(
  size: [number, number] | [number, number, number],
  getTexel: (x: number, y: number, z: number) => number[],
): Texture {
  const [width, height, depth = 1] = size;
  const values = Array.from({length: width * height * depth}, (_, index) => {
    const row = Math.floor(index / width);
    return getTexel(index % width, row % height, Math.floor(row / height));
  });
  return {size, values: values.flat()};
}

/** Returns the column-major matrix of an affine map between normalized points. */
function createMatrix(map: (x: number, y: number) => [number, number]) {
  const [x0, y0] = map(0, 0);
  const [x1, y1] = map(1, 0);
  const [x2, y2] = map(0, 1);
  return [x1 - x0, y1 - y0, 0, x2 - x0, y2 - y0, 0, x0, y0, 1];
}

const UPRIGHT_INPUT: ShaderInput = {
  cameraShader: 'camera_sdr.glsl',
  width: SENSOR_HEIGHT,
  height: SENSOR_WIDTH,
  camera: createTexture([SENSOR_WIDTH, SENSOR_HEIGHT], (x, y) => [
    ...getSensorColor(x, y),
    1,
  ]),
  surfaceTextureMatrix: BACK_CAMERA_MATRIX,
  frameTransform: createMatrix((x, y) => [x, 1 - y]),
};

const LUT_TEXTURE = createTexture([LUT_SIDE, LUT_SIDE, LUT_SIDE], (x, y, z) => {
  const maxIndex = LUT_SIDE - 1;
  return [...gradeColor([x / maxIndex, y / maxIndex, z / maxIndex]), 1];
});

async function expectFrame(
  page: Page,
  overrides: Partial<ShaderInput>,
  getExpectedColor: GetColor,
) {
  const input = {...UPRIGHT_INPUT, ...overrides};
  const actual = await renderFrame(page, input);
  const expected = createTexture([input.width, input.height], getExpectedColor);

  expect(actual).toHaveLength(expected.values.length);
  const errors = expected.values.map((value, index) =>
    Math.abs(value * 255 - actual[index]!),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
}

test.describe('Android frame shader', () => {
  test('turns the sensor image upright', async ({page}) => {
    await expectFrame(page, {}, getUprightColor);
  });

  test('crops a landscape clip from the upright frame', async ({page}) => {
    const frameTransform = createMatrix((x, y) => [
      (6 + x * 32) / SENSOR_HEIGHT,
      1 - (20 + y * 18) / SENSOR_WIDTH,
    ]);

    await expectFrame(page, {width: 32, height: 18, frameTransform}, (x, y) =>
      getUprightColor(6 + x, 20 + y),
    );
  });

  test('rotates the frame for a landscape encode', async ({page}) => {
    const frameTransform = createMatrix((x, y) => [1 - y, 1 - x]);
    const size = {width: SENSOR_WIDTH, height: SENSOR_HEIGHT};

    await expectFrame(page, {...size, frameTransform}, getSensorColor);
  });

  for (const intensity of [0, 0.4, 1]) {
    test(`mixes the LUT in at intensity ${intensity}`, async ({page}) => {
      const lut = {texture: LUT_TEXTURE, intensity};

      await expectFrame(page, {lut}, (x, y) => {
        const color = getUprightColor(x, y);
        return mixColors(color, gradeColor(color), intensity);
      });
    });
  }

  test('blends the watermark over the graded frame, only inside its rectangle', async ({
    page,
  }) => {
    const [left, top, width, height] = [24, 50, 16, 8];
    const orange: Color = [1, 0.5, 0];
    const getAlpha = (x: number, y: number) => (1 + x + 2 * y) / 32;
    const watermark = {
      texture: createTexture([width, height], (x, y) =>
        [...orange, 1].map(value => value * getAlpha(x, y)),
      ),
      transform: createMatrix((x, y) => [
        (x * UPRIGHT_INPUT.width - left) / width,
        (y * UPRIGHT_INPUT.height - top) / height,
      ]),
    };
    const lut = {texture: LUT_TEXTURE, intensity: 1};

    await expectFrame(page, {lut, watermark}, (x, y) => {
      const isInside =
        x >= left && x < left + width && y >= top && y < top + height;
      const alpha = isInside ? getAlpha(x - left, y - top) : 0;
      return mixColors(gradeColor(getUprightColor(x, y)), orange, alpha);
    });
  });

  test('converts limited-range BT.2020 YCbCr to RGB for HLG', async ({
    page,
  }) => {
    const camera = createTexture([SENSOR_WIDTH, SENSOR_HEIGHT], (x, y) => {
      const [red, green, blue] = getSensorColor(x, y);
      const luma = 0.2627 * red + 0.678 * green + 0.0593 * blue;
      const codes = [
        64 + 876 * luma,
        512 + (896 * (blue - luma)) / 1.8814,
        512 + (896 * (red - luma)) / 1.4746,
      ];
      return [...codes.map(code => code / 1023), 1];
    });

    await expectFrame(
      page,
      {cameraShader: 'camera_hlg.glsl', camera},
      getUprightColor,
    );
  });
});
