import type {Rgb} from '../domain/lut/colorConversion';

/** A 3D .cube file that samples `transform`, with six decimals as Resolve writes them. */
export function createCubeText(
  size: number,
  transform: (rgb: Rgb) => number[] = rgb => rgb,
): string {
  const getSignal = (index: number): number =>
    (Math.floor(index) % size) / (size - 1);
  const rows = Array.from({length: size ** 3}, (_, index) =>
    transform([
      getSignal(index),
      getSignal(index / size),
      getSignal(index / size ** 2),
    ])
      .map(value => value.toFixed(6))
      .join(' '),
  );
  return `LUT_3D_SIZE ${size}\n${rows.join('\n')}\n`;
}
