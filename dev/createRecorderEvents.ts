import type {
  AudioLevel,
  DeviceOrientationEvent,
  Interruption,
  RecordingProgress,
  SessionStateEvent,
  StateEvent,
  ThermalEvent,
} from 'bothways-recorder';
import type {Recorder} from '../services/Recorder';
import {createEmitter, type Emitter} from './createEmitter';

export type RecorderEmitters = {
  state: Emitter<StateEvent>;
  thermal: Emitter<ThermalEvent>;
  interrupted: Emitter<Interruption>;
  sessionState: Emitter<SessionStateEvent>;
  recordingProgress: Emitter<RecordingProgress>;
  audioLevel: Emitter<AudioLevel>;
  deviceOrientation: Emitter<DeviceOrientationEvent>;
};

type RecorderEvents = {
  emitters: RecorderEmitters;
  subscriptions: Pick<Recorder, Extract<keyof Recorder, `on${string}`>>;
};

/** The event half of a stand-in `Recorder`. */
export function createRecorderEvents(): RecorderEvents {
  const emitters: RecorderEmitters = {
    state: createEmitter(),
    thermal: createEmitter(),
    interrupted: createEmitter(),
    sessionState: createEmitter(),
    recordingProgress: createEmitter(),
    audioLevel: createEmitter(),
    deviceOrientation: createEmitter(),
  };
  return {
    emitters,
    subscriptions: {
      onState: emitters.state.subscribe,
      onThermal: emitters.thermal.subscribe,
      onInterrupted: emitters.interrupted.subscribe,
      onSessionState: emitters.sessionState.subscribe,
      onRecordingProgress: emitters.recordingProgress.subscribe,
      onAudioLevel: emitters.audioLevel.subscribe,
      onDeviceOrientation: emitters.deviceOrientation.subscribe,
    },
  };
}
