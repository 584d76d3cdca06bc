import type {
  DeviceOrientation,
  EncoderInfo,
  RecordingConfig,
  Size,
} from 'bothways-recorder';
import {getBitrateBps} from './bitrate';
import {
  convertPreviewRect,
  getLargestCrop,
  getOutputSize,
  getScaleFactor,
  isSideways,
  transposeSize,
} from './geometry';
import {MIN_FREE_BYTES_TO_CONTINUE} from './storageEstimate';
import type {
  ClipCamera,
  ClipOrientation,
  ClipPlan,
  DowngradeReason,
  RecordingPlan,
  Resolution,
  SessionCandidate,
} from './types';
import {getWatermarkRect} from './watermark';

export const CENTERED_CROP_OFFSET = 0.5;

type RecordingInput = {
  candidate: SessionCandidate;
  /** The sizes that `configureSession` delivered, or null to assume the sizes of the formats. */
  streamSizes: Size[] | null;
  encoders: EncoderInfo[];
  deviceOrientation: DeviceOrientation;
  /** In Single mode, the position of the narrower crop on the preview, from 0 (top) to 1 (bottom). */
  cropOffset: number;
  /** Ignored unless the session is in log. */
  shouldBakeLut: boolean;
};

type Output = {
  resolution: Resolution;
  encoder: EncoderInfo;
  reasons: DowngradeReason[];
};

function planClip(
  input: RecordingInput,
  resolution: Resolution,
  orientation: ClipOrientation,
): ClipPlan {
  const {candidate, deviceOrientation} = input;
  const isSingle = candidate.mode === 'single';
  const streamIndex = isSingle || orientation === 'portrait' ? 0 : 1;
  const stream = candidate.streams[streamIndex];
  if (!stream) {
    throw new RangeError(
      `mode ${candidate.mode} has no stream at streamIndex ${streamIndex}`,
    );
  }
  const {lens} = stream.camera;
  const camera: ClipCamera =
    lens === 'wide' && candidate.mode !== 'dualRear' ? 'back' : lens;
  const streamSize =
    input.streamSizes?.[streamIndex] ?? transposeSize(stream.format);
  const outputSize = getOutputSize(resolution, orientation);
  const displayedSize = isSideways(deviceOrientation)
    ? transposeSize(outputSize)
    : outputSize;
  const isMovable = isSingle && displayedSize.width > displayedSize.height;
  const previewCrop = getLargestCrop(
    streamSize,
    displayedSize,
    isMovable ? input.cropOffset : CENTERED_CROP_OFFSET,
  );
  return {
    orientation,
    camera,
    streamIndex,
    streamSize,
    previewCrop,
    crop: convertPreviewRect(previewCrop, deviceOrientation, lens === 'front'),
    outputSize,
    watermark: candidate.isWatermarked ? getWatermarkRect(orientation) : null,
    scaleFactor: getScaleFactor(streamSize, displayedSize),
  };
}

function planRecording(
  input: RecordingInput,
  {resolution, encoder, reasons}: Output,
): RecordingPlan {
  const {candidate} = input;
  const {fps, bitratePreset, container} = candidate;
  const requestedBitrateBps = getBitrateBps(resolution, fps, bitratePreset);
  const bitrateBps = Math.min(requestedBitrateBps, encoder.maxBitrateBps);
  const downgradeReasons = [...reasons, ...candidate.downgradeReasons];
  if (bitrateBps < requestedBitrateBps) {
    downgradeReasons.push('bitrate/encoder');
  }
  const isLogSession = candidate.config.logProfile !== null;
  return {
    mode: candidate.mode,
    effectiveFormat: {
      resolution,
      fps,
      bitratePreset,
      bitrateBps,
      container,
      codec: encoder.codec,
      downgradeReason: downgradeReasons[0] ?? null,
    },
    downgradeReasons,
    clips: [
      planClip(input, resolution, 'portrait'),
      planClip(input, resolution, 'landscape'),
    ],
    deviceOrientation: input.deviceOrientation,
    timelapseIntervalSec: candidate.timelapseIntervalSec,
    isWatermarked: candidate.isWatermarked,
    shouldBakeLut: isLogSession && input.shouldBakeLut,
    isLog: isLogSession && !input.shouldBakeLut,
  };
}

/** Returns the plan for the next take, followed by the plans to try when `start` rejects with `encoder/unsupported`. */
export function planRecordings(input: RecordingInput): RecordingPlan[] {
  const {resolution, encoder, config} = input.candidate;
  const outputs: Output[] = [{resolution, encoder, reasons: []}];
  const resolutionReasons: DowngradeReason[] =
    resolution === '4k' ? ['resolution/encoder'] : [];
  if (resolution === '4k') {
    outputs.push({resolution: '1080p', encoder, reasons: resolutionReasons});
  }
  const otherEncoder = input.encoders.find(
    ({codec}) => codec !== encoder.codec,
  );
  if (otherEncoder && config.logProfile === null) {
    outputs.push({
      resolution: '1080p',
      encoder: otherEncoder,
      reasons: [...resolutionReasons, 'codec/encoder'],
    });
  }
  return outputs.map(output => planRecording(input, output));
}

export function createRecordingConfig(
  plan: RecordingPlan,
  getClipPath: (orientation: ClipOrientation) => string,
): RecordingConfig {
  const {bitrateBps, codec, container} = plan.effectiveFormat;
  return {
    clips: plan.clips.map(
      ({streamIndex, crop, outputSize, watermark, orientation}) => ({
        streamIndex,
        crop,
        outputSize,
        bitrateBps,
        codec,
        watermark,
        path: getClipPath(orientation),
      }),
    ),
    container,
    deviceOrientation: plan.deviceOrientation,
    timelapseIntervalSec: plan.timelapseIntervalSec,
    shouldBakeLut: plan.shouldBakeLut,
    minFreeBytes: MIN_FREE_BYTES_TO_CONTINUE,
  };
}
