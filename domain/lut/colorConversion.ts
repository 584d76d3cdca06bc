import {BT709_CURVE} from './transferCurves';

export type Rgb = [red: number, green: number, blue: number];

/** Consecutive RGB triples. A flat array spares Hermes one allocation for each colour. */
export type Pixels = number[];

type Matrix = [Rgb, Rgb, Rgb];

const BT2020_TO_BT709: Matrix = [
  [1.660491, -0.587641, -0.07285],
  [-0.12455, 1.1329, -0.00835],
  [-0.018151, -0.100579, 1.11873],
];

const BT709_TO_BT2020: Matrix = [
  [0.627404, 0.329283, 0.043313],
  [0.069097, 0.91954, 0.011363],
  [0.016391, 0.088013, 0.895596],
];

function multiplyPixels(pixels: Pixels, matrix: Matrix): Pixels {
  const [[rr, rg, rb], [gr, gg, gb], [br, bg, bb]] = matrix;
  const output: Pixels = [];
  for (let index = 0; index < pixels.length; index += 3) {
    const red = pixels[index]!;
    const green = pixels[index + 1]!;
    const blue = pixels[index + 2]!;
    output.push(
      rr * red + rg * green + rb * blue,
      gr * red + gg * green + gb * blue,
      br * red + bg * green + bb * blue,
    );
  }
  return output;
}

/** From scene-linear BT.2020, which both log profiles decode to, to BT.709 signals from 0 to 1. */
export function convertLinearToBt709(linearPixels: Pixels): Pixels {
  return multiplyPixels(linearPixels, BT2020_TO_BT709).map(BT709_CURVE.encode);
}

/** The inverse of `convertLinearToBt709`: the scene that would give `bt709Pixels`. */
export function convertBt709ToLinear(bt709Pixels: Pixels): Pixels {
  return multiplyPixels(bt709Pixels.map(BT709_CURVE.decode), BT709_TO_BT2020);
}
