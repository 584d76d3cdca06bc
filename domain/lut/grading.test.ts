import {expectClose} from '../../test/expectClose';
import {applyGrading, NEUTRAL_GRADING} from './grading';

const gradePixels = (pixels, grading) =>
  applyGrading(pixels, {...NEUTRAL_GRADING, ...grading});

test.each([-1, 1])(
  'keeps black, middle grey and white at contrast %d',
  contrast => {
    expectClose(gradePixels([0, 0.409, 1], {contrast}), [0, 0.409, 1]);
  },
);

test('darkens shadows with more contrast', () => {
  const [shadow] = gradePixels([0.2, 0.4, 0.8], {contrast: 0.5});
  expect(shadow).toBeLessThan(0.2);
});

test('brightens highlights with more contrast', () => {
  const [, , highlight] = gradePixels([0.2, 0.4, 0.8], {contrast: 0.5});
  expect(highlight).toBeGreaterThan(0.8);
});

test.each([-1, 1])('keeps the order of tones at contrast %d', contrast => {
  const ramp = Array.from({length: 99}, (_, index) => index / 98);
  const output = gradePixels(ramp, {contrast});
  expect(output).toEqual([...output].sort((left, right) => left - right));
});

test('leaves the luma of a colour at saturation -1', () => {
  expectClose(
    gradePixels([1, 0, 0], {saturation: -1}),
    [0.2126, 0.2126, 0.2126],
  );
});

test('shifts grey towards red at a higher temperature, with the same luma', () => {
  const [red, green, blue] = gradePixels([0.5, 0.5, 0.5], {temperature: 1});
  expectClose([red, blue], [0.58, 0.42]);
  expect(0.2126 * red + 0.7152 * green + 0.0722 * blue).toBeCloseTo(0.5);
});
