import {createRecorderEvents} from '../../dev/createRecorderEvents';
import {CodedError} from '../../domain/errors';

/**
 * A `Recorder` whose time moves only through `captureFor`. A sample file is JSON
 * that holds its clip's config and frame count, with the size of a real clip.
 */
export function createScriptedRecorder(hardware, fileSystem) {
  const {emitters, subscriptions} = createRecorderEvents();
  let recordingState = 'idle';
  let interruption = null;
  let summary = {frameCount: 0, droppedFrameCount: 0, durationMs: 0};

  function setRecordingState(state) {
    recordingState = state;
    emitters.state.emit({state});
  }

  function requireRecordingState(expectedState) {
    if (recordingState !== expectedState) {
      throw new CodedError(
        'recording/invalidState',
        `recordingState is ${recordingState}, expected ${expectedState}`,
      );
    }
  }

  function requireSession() {
    if (!recorder.sessionConfig) {
      throw new CodedError('session/notRunning', 'no session is configured');
    }
  }

  function writeClips() {
    const {frameCount, durationMs} = summary;
    for (const {path, ...clip} of recorder.recordingConfig.clips) {
      const sizeBytes = Math.round((clip.bitrateBps / 8) * (durationMs / 1000));
      fileSystem.writeFile(
        path,
        JSON.stringify({...clip, frameCount, durationMs}),
        sizeBytes,
      );
    }
  }

  function finalizeClip({inputPath, outputPath}) {
    const moviePath =
      ['mov', 'mp4']
        .map(container => outputPath.replace(/\w+$/, container))
        .find(path => fileSystem.files.has(path)) ?? outputPath;
    const file =
      fileSystem.files.get(inputPath) ?? fileSystem.files.get(moviePath);
    const clip = file?.text.startsWith('{') ? JSON.parse(file.text) : null;
    if (!clip?.frameCount) {
      return {
        movie: null,
        error: {
          code: 'clip/unreadable',
          message: `inputPath ${inputPath} has no frame`,
        },
      };
    }
    fileSystem.files.delete(inputPath);
    fileSystem.files.set(moviePath, file);
    const {outputSize, durationMs, frameCount, codec} = clip;
    return {
      movie: {
        path: moviePath,
        ...outputSize,
        sizeBytes: file.sizeBytes,
        durationMs,
        frameCount,
        codec,
      },
      error: null,
    };
  }

  const recorder = {
    ...subscriptions,
    emitters,
    sessionConfig: null,
    recordingConfig: null,
    controls: [],
    focusPoints: [],
    isTorchOn: false,
    lut: null,
    lutIntensity: 1,

    captureFor(elapsedMs, {droppedFrameCount = 0} = {}) {
      if (recordingState !== 'recording') {
        return;
      }
      const {fps} = recorder.sessionConfig;
      const {timelapseIntervalSec, minFreeBytes} = recorder.recordingConfig;
      const frameCount = Math.round(
        elapsedMs / 1000 / (timelapseIntervalSec ?? 1 / fps),
      );
      summary = {
        frameCount: summary.frameCount + frameCount - droppedFrameCount,
        droppedFrameCount: summary.droppedFrameCount + droppedFrameCount,
        durationMs: summary.durationMs + (frameCount * 1000) / fps,
      };
      writeClips();
      const freeBytes = fileSystem.countFreeBytes();
      emitters.recordingProgress.emit({
        durationMs: summary.durationMs,
        droppedFrameCount: summary.droppedFrameCount,
        freeBytes,
      });
      if (freeBytes <= minFreeBytes) {
        recorder.interrupt('lowStorage');
      }
    },
    interrupt(reason) {
      if (recordingState === 'idle') {
        return;
      }
      interruption = {
        reason,
        message: `interrupted with reason ${reason}`,
        summary,
      };
      setRecordingState('idle');
      emitters.interrupted.emit(interruption);
    },

    getHardwareInfo: async () => structuredClone(hardware),
    getRecorderState: async () => ({
      sessionState: recorder.sessionConfig ? 'running' : 'released',
      recordingState,
      deviceOrientation: 'portrait',
      thermalState: hardware.thermalState,
      interruption,
    }),
    async configureSession(config) {
      requireRecordingState('idle');
      Object.assign(recorder, {
        sessionConfig: config,
        controls: [],
        focusPoints: [],
        isTorchOn: false,
      });
      const streamSizes = config.streams.map(({cameraId, formatId}) => {
        const camera = hardware.cameras.find(({id}) => id === cameraId);
        const format = camera.formats.find(({id}) => id === formatId);
        return {width: format.height, height: format.width};
      });
      return {streamSizes};
    },
    async releaseSession() {
      recorder.interrupt('background');
      recorder.sessionConfig = null;
    },
    async start(config) {
      requireSession();
      requireRecordingState('idle');
      recorder.recordingConfig = config;
      interruption = null;
      summary = {frameCount: 0, droppedFrameCount: 0, durationMs: 0};
      writeClips();
      setRecordingState('recording');
    },
    async pause() {
      requireRecordingState('recording');
      setRecordingState('paused');
    },
    async resume() {
      requireRecordingState('paused');
      setRecordingState('recording');
    },
    async stop() {
      setRecordingState('idle');
      return summary;
    },
    finalizeTake: async clips => clips.map(finalizeClip),
    createThumbnail: async (clipPath, outputPath) =>
      fileSystem.writeFile(outputPath, `thumbnail of ${clipPath}`),
    async setFocusPoint(streamIndex, point) {
      requireSession();
      recorder.focusPoints[streamIndex] = point;
    },
    async setCameraControls(streamIndex, controls) {
      requireSession();
      recorder.controls[streamIndex] = controls;
    },
    async setTorch(_streamIndex, isOn) {
      requireSession();
      recorder.isTorchOn = isOn;
    },
    async setLut(table) {
      recorder.lut = table;
    },
    async setLutIntensity(intensity) {
      recorder.lutIntensity = intensity;
    },
  };
  return recorder;
}
