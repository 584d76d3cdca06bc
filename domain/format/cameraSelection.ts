import type {
  CameraFormat,
  CameraInfo,
  ConcurrentCameraSet,
  HardwareInfo,
  Lens,
} from 'bothways-recorder';
import {getPixelCount} from './geometry';
import type {CaptureMode, FormatSettings} from './types';

export type SelectedCamera = {
  camera: CameraInfo;
  usableFormats: CameraFormat[];
};

export type CameraSelection = {
  mode: CaptureMode;
  /** In a dual mode the camera of the portrait clip is first. */
  cameras: SelectedCamera[];
  concurrentSet: ConcurrentCameraSet | null;
};

type CameraRequest = Pick<
  FormatSettings,
  'lastMode' | 'lastCamera' | 'isFrontBackSwapped'
>;

function getLenses(request: CameraRequest): Lens[] {
  switch (request.lastMode) {
    case 'single':
      return [request.lastCamera === 'front' ? 'front' : 'wide'];
    case 'dualRear':
      return ['wide', 'ultrawide'];
    case 'frontBack':
      return request.isFrontBackSwapped ? ['wide', 'front'] : ['front', 'wide'];
  }
}

function isUsableInSet(
  format: CameraFormat,
  set: ConcurrentCameraSet | null,
): boolean {
  return (
    set === null ||
    (format.supportsMultiCamera &&
      getPixelCount(format) <= (set.maxStreamPixels ?? Infinity))
  );
}

/** Returns null if the hardware lacks the requested cameras or cannot run them together. */
export function findCameras(
  hardware: HardwareInfo,
  request: CameraRequest,
): CameraSelection | null {
  const lenses = getLenses(request);
  const cameras = lenses.flatMap(
    lens => hardware.cameras.find(camera => camera.lens === lens) ?? [],
  );
  const concurrentSet =
    request.lastMode === 'single'
      ? null
      : hardware.concurrentCameraSets.find(set =>
          cameras.every(camera => set.cameraIds.includes(camera.id)),
        );
  if (cameras.length < lenses.length || concurrentSet === undefined) {
    return null;
  }
  const selectedCameras = cameras.map(camera => ({
    camera,
    usableFormats: camera.formats.filter(format =>
      isUsableInSet(format, concurrentSet),
    ),
  }));
  return selectedCameras.every(({usableFormats}) => usableFormats.length > 0)
    ? {mode: request.lastMode, cameras: selectedCameras, concurrentSet}
    : null;
}

/** The requested cameras, or else one camera that exists. */
export function findCamerasWithFallback(
  hardware: HardwareInfo,
  request: CameraRequest,
): CameraSelection | null {
  const singleRequest: CameraRequest = {...request, lastMode: 'single'};
  const otherCamera = request.lastCamera === 'front' ? 'back' : 'front';
  return (
    findCameras(hardware, request) ??
    findCameras(hardware, singleRequest) ??
    findCameras(hardware, {...singleRequest, lastCamera: otherCamera})
  );
}
