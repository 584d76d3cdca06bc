import type {DeviceOrientation} from 'bothways-recorder';
import {useEffect, useRef, type ComponentType} from 'react';
import {View} from 'react-native';
import {WHOLE_FRAME} from '../../../domain/format/geometry';
import type {CameraPreviewProps} from '../../../services/Recorder';
import type {Cameras} from './createCameras';

const FRAME_INTERVAL_MS = 40;
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

/** Clockwise quarter turns of the upright picture on the portrait UI. */
const QUARTER_TURNS: Record<DeviceOrientation, number> = {
  portrait: 0,
  landscapeLeft: 1,
  portraitUpsideDown: 2,
  landscapeRight: 3,
};

function drawPreview(
  canvas: HTMLCanvasElement,
  cameras: Cameras,
  streamIndex: number,
): void {
  const stream = cameras.streams[streamIndex];
  // Setting the size also clears the canvas.
  const width = (canvas.width = canvas.clientWidth * devicePixelRatio);
  const height = (canvas.height = canvas.clientHeight * devicePixelRatio);
  if (!stream || width < 1 || height < 1) {
    return;
  }
  const {deviceOrientation} = cameras;
  const quarterTurns = QUARTER_TURNS[deviceOrientation];
  const frame =
    quarterTurns % 2 === 0
      ? new OffscreenCanvas(width, height)
      : new OffscreenCanvas(height, width);
  cameras.drawFrame(frame, {
    streamIndex,
    crop: WHOLE_FRAME,
    deviceOrientation,
    lut: cameras.lut,
  });
  const context = canvas.getContext('2d')!;
  context.translate(width / 2, height / 2);
  context.rotate((quarterTurns * Math.PI) / 2);
  context.scale(stream.lens === 'front' ? -1 : 1, 1);
  context.drawImage(frame, -frame.width / 2, -frame.height / 2);
}

export function createCameraPreview(
  cameras: Cameras,
): ComponentType<CameraPreviewProps> {
  return function CameraPreview({streamIndex, style}) {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    useEffect(() => {
      const canvas = canvasRef.current!;
      let drawnInputs: unknown[] = [];
      let timer = setTimeout(refreshPreview, FRAME_INTERVAL_MS);
      function refreshPreview(): void {
        const startMs = performance.now();
        const inputs = [
          canvas.clientWidth,
          canvas.clientHeight,
          ...cameras.getFrameInputs(),
        ];
        if (inputs.some((input, index) => input !== drawnInputs[index])) {
          drawnInputs = inputs;
          drawPreview(canvas, cameras, streamIndex);
        }
        // Drawing takes at most half of the main thread, so that a slow log pass cannot starve the writers.
        const drawMs = performance.now() - startMs;
        timer = setTimeout(
          refreshPreview,
          Math.max(FRAME_INTERVAL_MS - drawMs, drawMs),
        );
      }
      return () => clearTimeout(timer);
    }, [streamIndex]);
    return (
      <View style={style}>
        <canvas ref={canvasRef} style={CANVAS_STYLE} />
      </View>
    );
  };
}
