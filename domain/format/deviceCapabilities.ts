import type {
  EncoderInfo,
  HardwareInfo,
  Lens,
  LogProfile,
} from 'bothways-recorder';
import {findCameras, type CameraSelection} from './cameraSelection';
import {rankStreamFormats} from './formatRanking';
import {getOutputSize, getPixelCount} from './geometry';
import {
  CLIP_ORIENTATIONS,
  type CaptureMode,
  type FrameRate,
  type Resolution,
} from './types';

export type DeviceCapabilities = {
  /** Whether Dual Rear is supported. */
  multiCam: boolean;
  frontBackSupported: boolean;
  logSupported: boolean;
  maxDualResolution: Resolution;
  /** Distinct format sizes, such as `1920x1080`. */
  formatsByCamera: Partial<Record<Lens, string[]>>;
};

export function findPreferredEncoder(
  hardware: HardwareInfo,
): EncoderInfo | undefined {
  return (
    hardware.encoders.find(({codec}) => codec === 'hevc') ??
    hardware.encoders[0]
  );
}

export function canEncodeBothClips(
  encoder: EncoderInfo,
  resolution: Resolution,
  fps: FrameRate,
): boolean {
  const framePixels = getPixelCount(getOutputSize(resolution, 'landscape'));
  return (
    framePixels <= encoder.maxFramePixels &&
    framePixels * fps * CLIP_ORIENTATIONS.length <= encoder.maxPixelsPerSecond
  );
}

/** The log profile that some camera delivers and the encoder can store, or null. */
export function findLogProfile(hardware: HardwareInfo): LogProfile | null {
  const logFormat = hardware.cameras
    .flatMap(camera => camera.formats)
    .find(format => format.logProfile !== null);
  return logFormat && findPreferredEncoder(hardware)?.supportsTenBit
    ? logFormat.logProfile
    : null;
}

function findDualCameras(
  hardware: HardwareInfo,
  mode: CaptureMode,
): CameraSelection | null {
  return findCameras(hardware, {
    lastMode: mode,
    lastCamera: 'back',
    isFrontBackSwapped: false,
  });
}

function supportsDual4k(
  hardware: HardwareInfo,
  selection: CameraSelection | null,
): boolean {
  const encoder = findPreferredEncoder(hardware);
  return (
    selection !== null &&
    encoder !== undefined &&
    canEncodeBothClips(encoder, '4k', 30) &&
    rankStreamFormats(selection, {
      resolution: '4k',
      fps: 30,
      isStabilized: false,
      isLog: false,
    }).length > 0
  );
}

export function deriveDeviceCapabilities(
  hardware: HardwareInfo,
): DeviceCapabilities {
  const dualRear = findDualCameras(hardware, 'dualRear');
  const frontBack = findDualCameras(hardware, 'frontBack');
  const hasDual4k = [dualRear, frontBack].some(selection =>
    supportsDual4k(hardware, selection),
  );
  return {
    multiCam: dualRear !== null,
    frontBackSupported: frontBack !== null,
    logSupported: findLogProfile(hardware) !== null,
    maxDualResolution: hasDual4k ? '4k' : '1080p',
    formatsByCamera: Object.fromEntries(
      hardware.cameras.map(({lens, formats}) => [
        lens,
        [...new Set(formats.map(({width, height}) => `${width}x${height}`))],
      ]),
    ),
  };
}

export function isModeSupported(
  capabilities: DeviceCapabilities,
  mode: CaptureMode,
): boolean {
  switch (mode) {
    case 'single':
      return true;
    case 'dualRear':
      return capabilities.multiCam;
    case 'frontBack':
      return capabilities.frontBackSupported;
  }
}
