/**
 * A camera feed in which each frame shows its own index: one octal digit per
 * quadrant, as a grey level. Any centred crop keeps all four digits.
 */
const WIDTH = 48;
const HEIGHT = 64;
const RADIX = 8;
const FRAME_COUNT = RADIX ** 4;
const FIRST_LUMA = 24;
const LUMA_STEP = 20;

/** At this rate the feed lasts longer than the test timeout, so no index repeats. */
export const COUNTER_FPS = 10;

/** No 8-bit RGB value of the feed reaches this. */
export const COUNTER_BRIGHTNESS_LIMIT = 190;

/** One normalized point in each quadrant, least significant digit first. */
export const DIGIT_POINTS = [
  [0.3, 0.3],
  [0.7, 0.3],
  [0.3, 0.55],
  [0.7, 0.55],
];

function createFrame(frameIndex) {
  const luma = Uint8Array.from({length: WIDTH * HEIGHT}, (_, pixelIndex) => {
    const isRight = pixelIndex % WIDTH >= WIDTH / 2;
    const isBottom = pixelIndex >= (WIDTH * HEIGHT) / 2;
    const quadrant = Number(isRight) + 2 * Number(isBottom);
    const digit = Math.floor(frameIndex / RADIX ** quadrant) % RADIX;
    return FIRST_LUMA + digit * LUMA_STEP;
  });
  const chroma = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  return Buffer.concat([Buffer.from('FRAME\n'), luma, chroma]);
}

/** In the Y4M format of Chromium's fake capture device. */
export function createCounterVideo() {
  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${COUNTER_FPS}:1 Ip A1:1 C420\n`,
    ),
    ...Array.from({length: FRAME_COUNT}, (_, index) => createFrame(index)),
  ]);
}

/** `greyLevels` holds the 8-bit RGB value at each of `DIGIT_POINTS`. */
export function decodeCounter(greyLevels) {
  return greyLevels.reduce((frameIndex, level, quadrant) => {
    const luma = 16 + (level * 219) / 255;
    const digit = Math.round((luma - FIRST_LUMA) / LUMA_STEP);
    return frameIndex + digit * RADIX ** quadrant;
  }, 0);
}
