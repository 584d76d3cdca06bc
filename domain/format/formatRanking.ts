import type {CameraFormat} from 'bothways-recorder';
import type {CameraSelection, SelectedCamera} from './cameraSelection';
import {
  getOutputSize,
  getPixelCount,
  getScaleFactor,
  transposeSize,
} from './geometry';
import {
  CLIP_ORIENTATIONS,
  type FrameRate,
  type Resolution,
  type StreamPlan,
} from './types';

export type CaptureTarget = {
  resolution: Resolution;
  fps: FrameRate;
  isStabilized: boolean;
  isLog: boolean;
};

/** Each rejected candidate delays the preview, so a target gets few attempts. */
const MAX_CANDIDATES_PER_TARGET = 3;

/** Compares both sides, because Android lists letterboxed sizes such as 1920×824. */
function coversResolution(
  format: CameraFormat,
  resolution: Resolution,
): boolean {
  const output = getOutputSize(resolution, 'landscape');
  return format.width >= output.width && format.height >= output.height;
}

function findMatchingStreams(
  {camera, usableFormats}: SelectedCamera,
  target: CaptureTarget,
): StreamPlan[] {
  // 1080p is the last resort, so a camera without 1080p30 contributes its smaller formats.
  const acceptsAnySize =
    target.resolution === '1080p' &&
    !usableFormats.some(
      format =>
        coversResolution(format, '1080p') && format.frameRates.includes(30),
    );
  return usableFormats
    .filter(
      format =>
        (acceptsAnySize || coversResolution(format, target.resolution)) &&
        format.frameRates.includes(target.fps) &&
        (format.supportsStabilization || !target.isStabilized) &&
        (format.logProfile !== null || !target.isLog),
    )
    .map(format => ({camera, format}));
}

function haveEqualSizes(first: CameraFormat, second: CameraFormat): boolean {
  return first.width === second.width && first.height === second.height;
}

function listCombinations(
  selection: CameraSelection,
  target: CaptureTarget,
): StreamPlan[][] {
  const [firstStreams = [], secondStreams] = selection.cameras.map(camera =>
    findMatchingStreams(camera, target),
  );
  if (secondStreams === undefined) {
    return firstStreams.map(stream => [stream]);
  }
  const requiresEqualSizes = selection.concurrentSet?.requiresEqualSizes;
  return firstStreams.flatMap(first =>
    secondStreams
      .filter(
        second =>
          !requiresEqualSizes || haveEqualSizes(first.format, second.format),
      )
      .map(second => [first, second]),
  );
}

/** Summed over both clips for a phone held upright, because a session does not change with the device orientation. */
function getTotalUpscale(
  streams: StreamPlan[],
  resolution: Resolution,
): number {
  return streams
    .flatMap(({format}, streamIndex) =>
      CLIP_ORIENTATIONS.filter(
        (_, clipIndex) => streams.length === 1 || clipIndex === streamIndex,
      ).map(orientation =>
        getScaleFactor(
          transposeSize(format),
          getOutputSize(resolution, orientation),
        ),
      ),
    )
    .reduce((total, factor) => total + Math.max(factor, 1), 0);
}

/** Returns the smallest formats that upscale least, followed by cheaper ones for when the session is rejected. */
export function rankStreamFormats(
  selection: CameraSelection,
  target: CaptureTarget,
): StreamPlan[][] {
  const combinations = listCombinations(selection, target)
    .map(streams => ({
      streams,
      upscale: getTotalUpscale(streams, target.resolution),
      pixelCount: streams.reduce(
        (total, {format}) => total + getPixelCount(format),
        0,
      ),
    }))
    .sort((a, b) => a.upscale - b.upscale || a.pixelCount - b.pixelCount);

  const ranked: StreamPlan[][] = [];
  let smallestPixelCount = Infinity;
  for (const {streams, pixelCount} of combinations) {
    if (pixelCount < smallestPixelCount) {
      ranked.push(streams);
      smallestPixelCount = pixelCount;
    }
  }
  // The cheapest combination is the likeliest to run, so it is always kept.
  return ranked.filter(
    (_, index) =>
      index < MAX_CANDIDATES_PER_TARGET - 1 || index === ranked.length - 1,
  );
}
