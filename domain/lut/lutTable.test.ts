import {expectClose} from '../../test/expectClose';
import {convertBt709ToLinear} from './colorConversion';
import {applyGrading} from './grading';
import {buildTable} from './lutTable';
import {applyPreset} from './presets';
import {LOG_CURVES} from './transferCurves';

const GREY = [0.18, 0.18, 0.18];

test('builds 33³ triples with red changing fastest', async () => {
  const table = await buildTable('hlg', pixels =>
    pixels.map(LOG_CURVES.hlg.encode),
  );
  const index = 3 * (8 + 33 * 16 + 33 * 33 * 24);
  expect(table).toHaveLength(107_811);
  expectClose(table.slice(index, index + 3), [0.25, 0.5, 0.75]);
});

test.each([
  ['appleLog', 1],
  ['hlg', -1],
])(
  'keeps a %s table from 0 to 1 with each slider at %d',
  async (profile, value) => {
    const grading = {contrast: value, saturation: value, temperature: value};
    const table = await buildTable(profile, pixels =>
      applyGrading(applyPreset(pixels, 'warm'), grading),
    );
    expect(table.filter(entry => !(entry >= 0 && entry <= 1))).toEqual([]);
  },
);

test('renders middle grey as BT.709 does with Natural', () => {
  expectClose(applyPreset(GREY, 'natural'), [0.409, 0.409, 0.409]);
});

test('converts BT.2020 primaries with Natural', () => {
  const bt709Red = [0.6274, 0.0691, 0.0164].map(value => value * 0.18);
  expectClose(applyPreset(bt709Red, 'natural'), [0.409, 0, 0]);
});

test('restores a BT.709 picture from its scene with Natural', () => {
  const picture = [0.85, 0.28, 0.18, 0.05, 0.5, 0.95];
  expectClose(applyPreset(convertBt709ToLinear(picture), 'natural'), picture);
});

test('tints grey towards red with Warm', () => {
  const [red, , blue] = applyPreset(GREY, 'warm');
  expect(red - blue).toBeGreaterThan(0.05);
});

test('leaves no colour with Mono', () => {
  const [red, green, blue] = applyPreset([0.5, 0.1, 0.2], 'mono');
  expect([green, blue]).toEqual([red, red]);
});
