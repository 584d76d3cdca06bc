import {registerAacEncoder} from '@mediabunny/aac-encoder';
import type {ClipConfig, RecordingConfig} from 'bothways-recorder';
import {
  AppendOnlyStreamTarget,
  AudioSample,
  AudioSampleSource,
  CanvasSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import watermarkUrl from '../../../modules/recorder/assets/watermark.png?url';
import type {BrowserFileSystem} from '../createBrowserFileSystem';
import type {Cameras} from './createCameras';
import {loadImage} from './loadImage';

type ClipWriter = {
  writeFrame(frameIndex: number): Promise<void>;
  writeAudio(samples: Float32Array, firstSampleIndex: number): Promise<void>;
  close(): Promise<void>;
};

type ClipWriterParams = {
  clip: ClipConfig;
  config: RecordingConfig;
  fps: number;
  /** Null writes no audio track. */
  sampleRate: number | null;
  cameras: Cameras;
  fileSystem: BrowserFileSystem;
};

// Chromium has no AAC encoder on Linux.
registerAacEncoder();

/** Writes fragmented MP4, so that a reload loses only the last second. The codec is always H.264. */
export async function createClipWriter({
  clip,
  config,
  fps,
  sampleRate,
  cameras,
  fileSystem,
}: ClipWriterParams): Promise<ClipWriter> {
  const {width, height} = clip.outputSize;
  const canvas = new OffscreenCanvas(width, height);
  const lut = config.shouldBakeLut ? cameras.lut : null;
  const watermarkImage = await loadImage(watermarkUrl);
  const video = new CanvasSource(canvas, {
    codec: 'avc',
    bitrate: clip.bitrateBps,
    keyFrameInterval: 1,
  });
  const audio = new AudioSampleSource({codec: 'aac', bitrate: 128_000});
  const output = new Output({
    format: new Mp4OutputFormat({fastStart: 'fragmented'}),
    target: new AppendOnlyStreamTarget(
      new WritableStream({
        write: bytes =>
          fileSystem.appendFile(clip.path, new Blob([bytes.slice()])),
      }),
    ),
  });
  output.addVideoTrack(video, {frameRate: fps});
  if (sampleRate) {
    output.addAudioTrack(audio);
  }
  await output.start();

  return {
    writeFrame(frameIndex) {
      cameras.drawFrame(canvas, {
        ...clip,
        deviceOrientation: config.deviceOrientation,
        lut,
      });
      if (clip.watermark) {
        canvas
          .getContext('2d')!
          .drawImage(
            watermarkImage,
            clip.watermark.x * width,
            clip.watermark.y * height,
            clip.watermark.width * width,
            clip.watermark.height * height,
          );
      }
      return video.add(frameIndex / fps, 1 / fps);
    },
    async writeAudio(samples, firstSampleIndex) {
      const sample = new AudioSample({
        data: samples,
        format: 'f32',
        numberOfChannels: 1,
        sampleRate: sampleRate!,
        timestamp: firstSampleIndex / sampleRate!,
      });
      await audio.add(sample);
      sample.close();
    },
    close: () => output.finalize(),
  };
}
