import {BT709_CURVE, LOG_CURVES} from './transferCurves';

const CURVES = {...LOG_CURVES, bt709: BT709_CURVE};

test.each([
  ['appleLog', 0, 0.150476],
  ['appleLog', 0.18, 0.488272],
  ['appleLog', 0.9, 0.681687],
  ['appleLog', 12, 1],
  ['hlg', 0, 0],
  ['hlg', 0.18, 0.378259],
  ['hlg', 1, 0.75],
  ['bt709', 0.01, 0.045],
  ['bt709', 0.18, 0.409008],
])('%s encodes %d as %d', (name, linear, signal) => {
  expect(CURVES[name].encode(linear)).toBeCloseTo(signal, 5);
});

test.each(Object.keys(CURVES))('%s decodes what it encodes', name => {
  const {encode, decode} = CURVES[name];
  for (const linear of [0, 0.005, 0.05, 0.18, 0.6, 1, 3.5]) {
    expect(decode(encode(linear))).toBeCloseTo(linear, 6);
  }
});

test('rolls highlights off without clipping them', () => {
  expect(BT709_CURVE.encode(6)).toBeLessThan(BT709_CURVE.encode(12));
  expect(BT709_CURVE.encode(12)).toBeCloseTo(0.99, 2);
});
