import type {RecordingConfig, RecordingSummary} from 'bothways-recorder';
import type {BrowserFileSystem} from '../createBrowserFileSystem';
import type {Cameras} from './createCameras';
import {createClipWriter} from './createClipWriter';
import type {Microphone} from './microphone';

export type Take = {
  config: RecordingConfig;
  getSummary(): RecordingSummary;
  /** Writes the frame that is due `elapsedMs` after the start of the current interval, if it is a new one. */
  captureFrame(elapsedMs: number): Promise<void>;
  /** Writes only the last of the next `frameCount` frames, and counts the others as written. */
  skipFrames(frameCount: number, droppedFrameCount: number): Promise<void>;
  /** Makes the audio end with the video. The next interval continues at the next frame index. */
  endInterval(): Promise<void>;
  close(): Promise<void>;
};

/** Audio is written this far behind the video, because the microphone delivers late. */
const AUDIO_LATENCY_SEC = 0.2;

/** One timeline for both clips. Calls must not overlap. A null `microphone` writes no audio. */
export async function startTake(
  config: RecordingConfig,
  cameras: Cameras,
  microphone: Microphone | null,
  fileSystem: BrowserFileSystem,
): Promise<Take> {
  const {fps} = cameras.config!;
  const sampleRate = microphone?.sampleRate ?? null;
  const writers = await Promise.all(
    config.clips.map(clip =>
      createClipWriter({clip, config, fps, sampleRate, cameras, fileSystem}),
    ),
  );
  let nextFrameIndex = 0;
  let intervalFrameIndex = 0;
  let droppedFrameCount = 0;
  let sampleCount = 0;

  async function writeFrame(frameIndex: number): Promise<void> {
    nextFrameIndex = frameIndex + 1;
    await Promise.all(writers.map(writer => writer.writeFrame(frameIndex)));
  }

  async function writeAudioUntil(endSec: number): Promise<void> {
    const endIndex = Math.round(endSec * (sampleRate ?? 0));
    if (microphone && endIndex > sampleCount) {
      const samples = microphone.readSamples(endIndex - sampleCount);
      await Promise.all(
        writers.map(writer => writer.writeAudio(samples, sampleCount)),
      );
      sampleCount = endIndex;
    }
  }

  return {
    config,
    getSummary: () => ({
      frameCount: nextFrameIndex - droppedFrameCount,
      droppedFrameCount,
      durationMs: (nextFrameIndex * 1000) / fps,
    }),
    async captureFrame(elapsedMs) {
      const periodSec = config.timelapseIntervalSec ?? 1 / fps;
      const dueIndex =
        intervalFrameIndex + Math.floor(elapsedMs / 1000 / periodSec);
      if (dueIndex < nextFrameIndex) {
        return;
      }
      const isConsecutive =
        config.timelapseIntervalSec !== null ||
        nextFrameIndex === intervalFrameIndex;
      const frameIndex = isConsecutive ? nextFrameIndex : dueIndex;
      droppedFrameCount += frameIndex - nextFrameIndex;
      await writeFrame(frameIndex);
      await writeAudioUntil(frameIndex / fps - AUDIO_LATENCY_SEC);
    },
    async skipFrames(frameCount, addedDroppedFrameCount) {
      const lastIndex = nextFrameIndex + frameCount - 1;
      droppedFrameCount += addedDroppedFrameCount;
      const firstIndex = nextFrameIndex;
      for (const frameIndex of new Set([firstIndex, lastIndex])) {
        await writeFrame(frameIndex);
      }
    },
    async endInterval() {
      intervalFrameIndex = nextFrameIndex;
      await writeAudioUntil(nextFrameIndex / fps);
    },
    async close() {
      await Promise.all(writers.map(writer => writer.close()));
    },
  };
}
