import type {Rect} from 'bothways-recorder';
import {getOutputSize, PORTRAIT_SAFE_ZONE, WHOLE_FRAME} from './geometry';
import type {ClipOrientation} from './types';

// In pixels of a 1080p clip. The size has the aspect ratio of the watermark image.
const WATERMARK_SIZE = {width: 320, height: 80};
const MARGINS: Record<ClipOrientation, number> = {portrait: 16, landscape: 48};

/** At the bottom right of the landscape frame and of the portrait safe zone. */
export function getWatermarkRect(orientation: ClipOrientation): Rect {
  const output = getOutputSize('1080p', orientation);
  const area = orientation === 'portrait' ? PORTRAIT_SAFE_ZONE : WHOLE_FRAME;
  const width = WATERMARK_SIZE.width / output.width;
  const height = WATERMARK_SIZE.height / output.height;
  return {
    x: area.x + area.width - width - MARGINS[orientation] / output.width,
    y: area.y + area.height - height - MARGINS[orientation] / output.height,
    width,
    height,
  };
}
