import {colors} from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const darkSurfaces = ['background', 'surface', 'surfaceRaised'];

test.each([
  ...['text', 'textSecondary', 'accent', 'success', 'recording'].flatMap(text =>
    darkSurfaces.map(surface => [text, surface]),
  ),
  ['text', 'control'],
  ['textSecondary', 'control'],
  ['accent', 'control'],
  ['accent', 'accentSurface'],
  ['text', 'recordingSurface'],
  ['textInverse', 'accent'],
])('%s on %s has a contrast of at least 4.5', (text, surface) => {
  const luminances = [
    getLuminance(colors[text]),
    getLuminance(colors[surface]),
  ];
  expect(
    (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
  ).toBeGreaterThanOrEqual(4.5);
});
