import type {
  DeviceOrientation,
  FinalizedClip,
  RecordingConfig,
  ThermalState,
} from 'bothways-recorder';
import {CodedError} from '../../../domain/errors';
import type {Recorder} from '../../../services/Recorder';
import {
  createRecorderEvents,
  type RecorderEmitters,
} from '../../createRecorderEvents';
import {hardwareFixtures} from '../../hardwareFixtures';
import type {BrowserFileSystem} from '../createBrowserFileSystem';
import type {PreviewOptions} from '../options';
import type {Cameras, Stream} from './createCameras';
import {
  createTakeController,
  type TakeController,
} from './createTakeController';
import {createThumbnail, finalizeTake} from './finalizeTake';
import {createToneMicrophone, openMicrophone} from './microphone';

export type BrowserRecorder = Recorder &
  TakeController & {
    emitters: RecorderEmitters;
    setDeviceOrientation(orientation: DeviceOrientation): void;
    setThermalState(state: ThermalState): void;
    /** Replaces the measured audio level; -160 is silence. */
    setPeakDb(peakDb: number): void;
  };

const AUDIO_LEVEL_INTERVAL_MS = 100;
const SILENCE_DB = -160;

export function createBrowserRecorder(
  options: PreviewOptions,
  cameras: Cameras,
  fileSystem: BrowserFileSystem,
): BrowserRecorder {
  const {emitters, subscriptions} = createRecorderEvents();
  const isClockReal = options.clock === 'real';
  let {thermalState} = options;
  let microphone = createToneMicrophone();
  let fixedPeakDb: number | null = null;
  let lastConfig: RecordingConfig | null = null;
  const takes = createTakeController({
    isClockReal,
    cameras,
    getMicrophone: () => microphone,
    fileSystem,
    emitters,
  });

  setInterval(() => {
    if (cameras.config) {
      const peakDb = 20 * Math.log10(microphone.readPeak());
      emitters.audioLevel.emit({
        peakDb: fixedPeakDb ?? Math.max(peakDb, SILENCE_DB),
        inputName: microphone.name,
      });
    }
  }, AUDIO_LEVEL_INTERVAL_MS);

  function requireSession(): void {
    if (!cameras.config) {
      throw new CodedError('session/notRunning', 'no session is configured');
    }
  }

  async function updateStream(
    streamIndex: number,
    changes: Partial<Stream>,
  ): Promise<void> {
    requireSession();
    const stream = {...cameras.streams[streamIndex]!, ...changes};
    cameras.streams = cameras.streams.with(streamIndex, stream);
  }

  /** The manual clock writes few frames, so its clips report the figures of complete ones. */
  function addNominalFigures({movie, error}: FinalizedClip): FinalizedClip {
    if (isClockReal || !movie || !lastConfig) {
      return {movie, error};
    }
    const {bitrateBps, codec} = lastConfig.clips[0]!;
    const sizeBytes = Math.round((bitrateBps * movie.durationMs) / 8000);
    const {frameCount} = takes.getSummary();
    return {movie: {...movie, sizeBytes, frameCount, codec}, error};
  }

  return {
    ...subscriptions,
    ...takes,
    emitters,
    getHardwareInfo: async () => ({
      ...hardwareFixtures[options.deviceFixture],
      thermalState,
    }),
    getRecorderState: async () => ({
      ...takes.getTakeState(),
      sessionState: cameras.config ? 'running' : 'released',
      deviceOrientation: cameras.deviceOrientation,
      thermalState,
    }),
    async configureSession(config) {
      if (isClockReal && !cameras.config) {
        microphone = await openMicrophone().catch(createToneMicrophone);
      }
      await cameras.openSession(config);
      emitters.deviceOrientation.emit({orientation: cameras.deviceOrientation});
      return {streamSizes: cameras.streams.map(({size}) => size)};
    },
    async releaseSession() {
      await takes.interrupt('background');
      cameras.closeSession();
      microphone.close();
    },
    async start(config) {
      requireSession();
      lastConfig = config;
      await takes.start(config);
    },
    finalizeTake: async clips =>
      (await finalizeTake(clips, fileSystem)).map(addNominalFigures),
    createThumbnail: (clipPath, outputPath) =>
      createThumbnail(clipPath, outputPath, fileSystem),
    setFocusPoint: async () => requireSession(),
    setCameraControls: (streamIndex, controls) =>
      updateStream(streamIndex, {controls}),
    setTorch: (streamIndex, isTorchOn) =>
      updateStream(streamIndex, {isTorchOn}),
    async setLut(table) {
      cameras.lut = {...cameras.lut, table};
    },
    async setLutIntensity(intensity) {
      cameras.lut = {...cameras.lut, intensity};
    },
    setDeviceOrientation(orientation) {
      cameras.deviceOrientation = orientation;
      emitters.deviceOrientation.emit({orientation});
    },
    setThermalState(state) {
      thermalState = state;
      emitters.thermal.emit({state});
      if (state === 'critical') {
        void takes.interrupt('thermal');
      }
    },
    setPeakDb(peakDb) {
      fixedPeakDb = peakDb;
    },
  };
}
