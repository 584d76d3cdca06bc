import type {
  Interruption,
  InterruptionReason,
  RecordingState,
  RecordingSummary,
} from 'bothways-recorder';
import {CodedError} from '../../../domain/errors';
import type {Recorder} from '../../../services/Recorder';
import type {RecorderEmitters} from '../../createRecorderEvents';
import type {BrowserFileSystem} from '../createBrowserFileSystem';
import type {Cameras} from './createCameras';
import type {Microphone} from './microphone';
import {startTake, type Take} from './startTake';

export type TakeController = Pick<
  Recorder,
  'start' | 'pause' | 'resume' | 'stop'
> & {
  getSummary(): RecordingSummary;
  getTakeState(): {
    recordingState: RecordingState;
    interruption: Interruption | null;
  };
  /** Ends a running take as native code does. */
  interrupt(reason: InterruptionReason): Promise<void>;
  /** With the manual clock, advances a recording take by `elapsedMs`. */
  captureFor(elapsedMs: number, droppedFrameCount?: number): Promise<void>;
};

type TakeControllerParams = {
  isClockReal: boolean;
  cameras: Cameras;
  getMicrophone(): Microphone;
  fileSystem: BrowserFileSystem;
  emitters: RecorderEmitters;
};

const POLL_INTERVAL_MS = 5;
const PROGRESS_INTERVAL_MS = 1000;

export function createTakeController({
  isClockReal,
  cameras,
  getMicrophone,
  fileSystem,
  emitters,
}: TakeControllerParams): TakeController {
  let recordingState: RecordingState = 'idle';
  let interruption: Interruption | null = null;
  let take: Take | null = null;
  let capturing = Promise.resolve();
  let closing = Promise.resolve();
  let progressTimer = 0;

  function setState(state: RecordingState): void {
    recordingState = state;
    emitters.state.emit({state});
  }

  function requireState(expectedState: RecordingState): void {
    if (recordingState !== expectedState) {
      throw new CodedError(
        'recording/invalidState',
        `recordingState is ${recordingState}, expected ${expectedState}`,
      );
    }
  }

  function getSummary(): RecordingSummary {
    return (
      take?.getSummary() ?? {frameCount: 0, droppedFrameCount: 0, durationMs: 0}
    );
  }

  async function reportProgress(): Promise<void> {
    const freeBytes = await fileSystem.getFreeBytes();
    emitters.recordingProgress.emit({...getSummary(), freeBytes});
    if (freeBytes <= take!.config.minFreeBytes) {
      await interrupt('lowStorage');
    }
  }

  /** Frames that a slow machine misses count as dropped, so the clips keep real time. */
  async function captureInterval(currentTake: Take): Promise<void> {
    const startMs = performance.now();
    getMicrophone().setBuffering(true);
    while (recordingState === 'recording') {
      await currentTake.captureFrame(performance.now() - startMs);
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    await currentTake.endInterval();
    getMicrophone().setBuffering(false);
  }

  function startInterval(): void {
    setState('recording');
    if (isClockReal) {
      capturing = captureInterval(take!).catch((error: unknown) => {
        console.error(error);
        void interrupt('writerError');
      });
    }
  }

  async function closeTake(): Promise<void> {
    setState('closing');
    clearInterval(progressTimer);
    await capturing;
    // The fragments that were written before a failure remain readable.
    await take!.close().catch(console.error);
    setState('idle');
  }

  function isTakeRunning(): boolean {
    return recordingState === 'recording' || recordingState === 'paused';
  }

  async function interrupt(reason: InterruptionReason): Promise<void> {
    if (isTakeRunning()) {
      await (closing = closeTake());
      const message = `interrupted with reason ${reason}`;
      interruption = {reason, message, summary: getSummary()};
      emitters.interrupted.emit(interruption);
    }
    await closing;
  }

  return {
    interrupt,
    getSummary,
    getTakeState: () => ({recordingState, interruption}),
    async start(config) {
      requireState('idle');
      const hasAudio = isClockReal && config.timelapseIntervalSec === null;
      const microphone = hasAudio ? getMicrophone() : null;
      take = await startTake(config, cameras, microphone, fileSystem);
      interruption = null;
      progressTimer = window.setInterval(reportProgress, PROGRESS_INTERVAL_MS);
      startInterval();
    },
    async pause() {
      requireState('recording');
      setState('paused');
    },
    async resume() {
      await capturing;
      requireState('paused');
      startInterval();
    },
    async stop() {
      if (isTakeRunning()) {
        closing = closeTake();
      }
      await closing;
      return getSummary();
    },
    async captureFor(elapsedMs, droppedFrameCount = 0) {
      requireState('recording');
      const periodSec =
        take!.config.timelapseIntervalSec ?? 1 / cameras.config!.fps;
      const frameCount = Math.ceil(elapsedMs / 1000 / periodSec);
      await (capturing = take!.skipFrames(frameCount, droppedFrameCount));
      await reportProgress();
    },
  };
}
