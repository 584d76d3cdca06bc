import type {Point, Rect, Size} from 'bothways-recorder';
import type {ViewStyle} from 'react-native';
import {fitSize} from '../../../domain/format/geometry';
import type {ClipPlan} from '../../../domain/format/types';
import {clamp} from '../../../domain/math';
import type {DualLayout} from '../../../domain/settings';

const TALL_SIZE: Size = {width: 9, height: 16};
const WIDE_SIZE: Size = {width: 16, height: 9};
const MARGIN = 8;
const GAP = 6;
const MAX_WIDE_HEIGHT_FRACTION = 0.41;
const INSET_WIDTH_FRACTION = 0.46;

/** The width beside the tall picture that holds the layout button and its margins. */
export const LAYOUT_BUTTON_GUTTER = 52;

/** Whether the clip is wider than high on the screen, which swaps when the phone is held sideways. */
export function isWideOnScreen({previewCrop, streamSize}: ClipPlan): boolean {
  return (
    previewCrop.width * streamSize.width >
    previewCrop.height * streamSize.height
  );
}

/** The largest rectangle with the aspect ratio of `content`, centred in `bounds`. */
export function fitRect(content: Size, bounds: Rect): Rect {
  const {width, height} = fitSize(content, bounds);
  return {
    x: bounds.x + (bounds.width - width) / 2,
    y: bounds.y + (bounds.height - height) / 2,
    width,
    height,
  };
}

export function getDualFrames(
  area: Size,
  layout: DualLayout,
): {tall: Rect; wide: Rect} {
  if (layout === 'pictureInPicture') {
    const width = area.width * INSET_WIDTH_FRACTION;
    const height = (width * WIDE_SIZE.height) / WIDE_SIZE.width;
    return {
      tall: fitRect(TALL_SIZE, {
        x: LAYOUT_BUTTON_GUTTER,
        y: 0,
        width: area.width - 2 * LAYOUT_BUTTON_GUTTER,
        height: area.height,
      }),
      wide: {
        x: area.width - width - MARGIN,
        y: area.height - height - MARGIN,
        width,
        height,
      },
    };
  }
  const wideHeight = area.height * MAX_WIDE_HEIGHT_FRACTION;
  const tallHeight = area.height - wideHeight - GAP;
  return {
    tall: fitRect(TALL_SIZE, {
      x: 0,
      y: 0,
      width: area.width,
      height: tallHeight,
    }),
    wide: fitRect(WIDE_SIZE, {
      x: MARGIN,
      y: tallHeight + GAP,
      width: area.width - 2 * MARGIN,
      height: wideHeight,
    }),
  };
}

/** Converts a normalized rectangle to the points of `frame`. */
export function scaleRect(rect: Rect, frame: Rect): Rect {
  return {
    x: frame.x + rect.x * frame.width,
    y: frame.y + rect.y * frame.height,
    width: rect.width * frame.width,
    height: rect.height * frame.height,
  };
}

/** The bounds of the whole stream, relative to a view of `size` that shows only `visibleRect` of it. */
export function getStreamBounds(size: Size, visibleRect: Rect): Rect {
  const width = size.width / visibleRect.width;
  const height = size.height / visibleRect.height;
  return {x: -visibleRect.x * width, y: -visibleRect.y * height, width, height};
}

export function normalizePoint({x, y}: Point, bounds: Rect): Point {
  return {
    x: clamp((x - bounds.x) / bounds.width, 0, 1),
    y: clamp((y - bounds.y) / bounds.height, 0, 1),
  };
}

export function toAbsoluteStyle({x, y, width, height}: Rect): ViewStyle {
  return {position: 'absolute', left: x, top: y, width, height};
}
