import type {DeviceOrientation, Rect, Size} from 'bothways-recorder';
import type {ClipOrientation, Resolution} from './types';

const PORTRAIT_SIZES: Record<Resolution, Size> = {
  '1080p': {width: 1080, height: 1920},
  '4k': {width: 2160, height: 3840},
};

export const WHOLE_FRAME: Rect = {x: 0, y: 0, width: 1, height: 1};

/** The part of the portrait clip that TikTok, Reels and Shorts leave clear of their controls. */
export const PORTRAIT_SAFE_ZONE: Rect = {
  x: 55 / 1080,
  y: 190 / 1920,
  width: (1080 - 55 - 170) / 1080,
  height: (1920 - 190 - 484) / 1920,
};

export function transposeSize({width, height}: Size): Size {
  return {width: height, height: width};
}

export function getPixelCount({width, height}: Size): number {
  return width * height;
}

export function getOutputSize(
  resolution: Resolution,
  orientation: ClipOrientation,
): Size {
  const size = PORTRAIT_SIZES[resolution];
  return orientation === 'portrait' ? size : transposeSize(size);
}

export function isSideways(orientation: DeviceOrientation): boolean {
  return orientation === 'landscapeLeft' || orientation === 'landscapeRight';
}

/** The largest size with the aspect ratio of `content` that fits in `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / content.width,
    bounds.height / content.height,
  );
  return {width: content.width * scale, height: content.height * scale};
}

/** The factor that scales the largest crop of `source` to `output`. */
export function getScaleFactor(source: Size, output: Size): number {
  return Math.max(output.width / source.width, output.height / source.height);
}

/**
 * The largest crop of `source` with the aspect ratio of `output`, centred
 * horizontally. `verticalOffset` runs from 0 (top) to 1 (bottom).
 */
export function getLargestCrop(
  source: Size,
  output: Size,
  verticalOffset: number,
): Rect {
  const aspectQuotient =
    (output.width * source.height) / (output.height * source.width);
  const width = Math.min(aspectQuotient, 1);
  const height = Math.min(1 / aspectQuotient, 1);
  return {x: (1 - width) / 2, y: (1 - height) * verticalOffset, width, height};
}

function rotateToUpright(
  {x, y, width, height}: Rect,
  orientation: DeviceOrientation,
): Rect {
  const right = Math.max(1 - x - width, 0);
  const bottom = Math.max(1 - y - height, 0);
  switch (orientation) {
    case 'portrait':
      return {x, y, width, height};
    case 'portraitUpsideDown':
      return {x: right, y: bottom, width, height};
    case 'landscapeLeft':
      return {x: y, y: right, width: height, height: width};
    case 'landscapeRight':
      return {x: bottom, y: x, width: height, height: width};
  }
}

/** Converts a rectangle on the portrait-locked preview to the upright, unmirrored frame. */
export function convertPreviewRect(
  rect: Rect,
  orientation: DeviceOrientation,
  isMirrored: boolean,
): Rect {
  const upright = rotateToUpright(rect, orientation);
  return isMirrored
    ? {...upright, x: Math.max(1 - upright.x - upright.width, 0)}
    : upright;
}
