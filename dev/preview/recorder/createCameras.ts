import type {
  CameraControls,
  DeviceOrientation,
  Lens,
  Rect,
  SessionConfig,
  Size,
} from 'bothways-recorder';
import sceneUrl from '../../../assets/scene.svg?url';
import {isSideways, transposeSize} from '../../../domain/format/geometry';
import {hardwareFixtures} from '../../hardwareFixtures';
import type {PreviewOptions} from '../options';
import {createLogPass, type LogPass, type Lut} from './createLogPass';
import {loadImage} from './loadImage';

export type Stream = {
  lens: Lens;
  /** Of the upright frame while the device orientation is `portrait`. */
  size: Size;
  controls?: CameraControls;
  isTorchOn?: boolean;
};

type FrameRequest = {
  streamIndex: number;
  crop: Rect;
  deviceOrientation: DeviceOrientation;
  /** Applies in a log session only. */
  lut: Lut | null;
};

export type Cameras = {
  config: SessionConfig | null;
  streams: Stream[];
  deviceOrientation: DeviceOrientation;
  lut: Lut;
  openSession(config: SessionConfig): Promise<void>;
  closeSession(): void;
  /** Differs whenever `drawFrame` would draw another picture. */
  getFrameInputs(): unknown[];
  /** Fills the canvas with the crop of the upright, unmirrored frame. */
  drawFrame(canvas: OffscreenCanvas, request: FrameRequest): void;
};

/** Every lens shows the same source, so its magnification tells them apart. */
const LENS_SCALES: Record<Lens, number> = {ultrawide: 1, wide: 1.2, front: 1.8};
const SCENE_DRIFT = 0.02;
/** The narrower lenses aim at the balloon, which is above the centre of the scene. */
const SCENE_CENTER_Y: Record<Lens, number> = {
  ultrawide: 0.5,
  wide: 0.45,
  front: 0.44,
};
const AUTOMATIC_ISO = 200;
const TORCH_STOPS = 0.5;

async function openWebcam(): Promise<HTMLVideoElement> {
  const video = document.createElement('video');
  video.srcObject = await navigator.mediaDevices.getUserMedia({
    video: {width: 1920, height: 1080},
  });
  await video.play();
  return video;
}

function getExposureFilter({controls, isTorchOn}: Stream): string {
  const exposureStops = controls?.iso
    ? Math.log2(controls.iso / AUTOMATIC_ISO)
    : (controls?.exposureBias ?? 0);
  const stops = exposureStops + (isTorchOn ? TORCH_STOPS : 0);
  return stops === 0 ? 'none' : `brightness(${2 ** (stops / 2.2)})`;
}

/** The streams of a session, drawn from the webcam or, without one, from the drifting scene. */
export async function createCameras(options: PreviewOptions): Promise<Cameras> {
  const scene = await loadImage(sceneUrl, 2);
  const isClockReal = options.clock === 'real';
  let webcam: HTMLVideoElement | null = null;
  let applyLogPass: LogPass | null = null;
  const getTimeSec = (): number => (isClockReal ? performance.now() / 1000 : 0);

  const cameras: Cameras = {
    config: null,
    streams: [],
    deviceOrientation: 'portrait',
    lut: {table: null, intensity: 1},
    async openSession(config) {
      webcam ??= isClockReal ? await openWebcam().catch(() => null) : null;
      cameras.config = config;
      cameras.streams = config.streams.map(({cameraId, formatId}) => {
        const {lens, formats} = hardwareFixtures[
          options.deviceFixture
        ].cameras.find(({id}) => id === cameraId)!;
        const format = formats.find(({id}) => id === formatId)!;
        return {lens, size: transposeSize(format)};
      });
    },
    closeSession() {
      (webcam?.srcObject as MediaStream | undefined)
        ?.getTracks()
        .forEach(track => track.stop());
      webcam = null;
      cameras.config = null;
      cameras.streams = [];
    },
    getFrameInputs: () => [
      cameras.streams,
      cameras.deviceOrientation,
      cameras.lut,
      getTimeSec(),
    ],
    drawFrame(canvas, {streamIndex, crop, deviceOrientation, lut}) {
      const stream = cameras.streams[streamIndex]!;
      const {width, height} = isSideways(deviceOrientation)
        ? transposeSize(stream.size)
        : stream.size;
      const sourceWidth = webcam?.videoWidth ?? scene.width;
      const sourceHeight = webcam?.videoHeight ?? scene.height;
      const drift = webcam ? 0 : SCENE_DRIFT;
      const scale =
        Math.max(width / sourceWidth, height / sourceHeight) *
        (1 + 2 * drift) *
        LENS_SCALES[stream.lens] *
        (stream.controls?.zoom ?? 1);

      const context = canvas.getContext('2d')!;
      context.save();
      context.scale(
        canvas.width / (crop.width * width),
        canvas.height / (crop.height * height),
      );
      context.translate(
        (0.5 - crop.x + drift * Math.sin(getTimeSec() / 2)) * width,
        (0.5 - crop.y + drift * Math.sin(getTimeSec() / 3)) * height,
      );
      context.scale(scale, scale);
      context.filter = getExposureFilter(stream);
      const centerY = webcam ? 0.5 : SCENE_CENTER_Y[stream.lens];
      context.drawImage(
        webcam ?? scene,
        -sourceWidth / 2,
        -sourceHeight * centerY,
      );
      context.restore();

      const {logProfile} = cameras.config!;
      if (logProfile) {
        applyLogPass ??= createLogPass();
        applyLogPass(canvas, logProfile, lut);
      }
    },
  };
  return cameras;
}
