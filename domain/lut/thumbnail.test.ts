import thumbnail from '../../assets/lutThumbnail.json';
import {createThumbnailPalette, createThumbnailUri} from './thumbnail';

test('reproduces the PNG and its checksum from its own palette', () => {
  const png = Buffer.from(thumbnail.base64Png, 'base64');
  const offset = png.indexOf('PLTE') + 4;
  const palette = png.toString('base64', offset, offset + 768);
  expect(createThumbnailUri(palette)).toBe(
    `data:image/png;base64,${thumbnail.base64Png}`,
  );
});

test('stores the clamped output of the transform as bytes', () => {
  const palette = createThumbnailPalette(pixels =>
    pixels.map((_, index) => [-1, 0.2, 2][index % 3]),
  );
  expect([...Buffer.from(palette, 'base64')]).toEqual(
    Array(256).fill([0, 51, 255]).flat(),
  );
});
