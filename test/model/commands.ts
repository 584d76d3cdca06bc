import {openScreen} from '../../store/navigation';
import {
  pauseRecording,
  resumeRecording,
  stopRecording,
} from '../../store/recording/thunks';
import {
  selectRecoveryTakes,
  selectTakesNotInPhotos,
} from '../../store/takes/selectors';
import {discardTake, saveAllTakes, saveTake} from '../../store/takes/thunks';
import {setFreeBytes} from '../fakes/serviceFaults';
import {HOUR_MS} from './createOracle';
import {relaunchCommands} from './relaunchCommands';
import {
  captureFrames,
  closeScreens,
  isCapturing,
  pickItem,
  pickVisibleTake,
  startTake,
  tapRecord,
  tapRecordOnFullDisk,
  tapShare,
} from './userActions';

const FAULTS = [
  ...['setItem', 'setItem', 'setItem'],
  ...['getFreeBytes', 'createDirectory', 'listDirectory', 'remove'],
  ...['start', 'encoder/unsupported', 'pause', 'resume', 'stop'],
  ...['finalizeTake', 'clip/exportFailed', 'storage/full', 'createThumbnail'],
  ...['saveVideo', 'saveVideo', 'shareFiles'],
];
const FREE_BYTES = [0, 30e6, 250e6, 490e6, 510e6, 560e6, 64e9];
const INTERRUPTIONS = ['call', 'cameraLost', 'thermal', 'writerError'];

/** A tap does not wait for its thunk, whose service calls run in later steps. */
function createTap(createThunk) {
  return ({dispatch}) => {
    dispatch(createThunk());
  };
}

/** By name: the weight, and the function of the simulation and a random `choice`. */
export const commands = {
  tapRecord: [3, tapRecord],
  tapPause: [1, createTap(pauseRecording)],
  tapResume: [1, createTap(resumeRecording)],
  tapStop: [3, createTap(stopRecording)],
  captureFrames: [2, captureFrames],
  startTake: [4, startTake],
  recordTake: [
    7,
    async (simulation, choice) => {
      await startTake(simulation, choice);
      simulation.dispatch(stopRecording());
    },
  ],
  interrupt: [
    3,
    ({recorder}, choice) => recorder.interrupt(pickItem(INTERRUPTIONS, choice)),
  ],
  interruptDuringStart: [
    1,
    async (simulation, choice) => {
      const {recorder, scheduler} = simulation;
      tapRecord(simulation);
      while (scheduler.hasSteps() && !(await isCapturing(recorder))) {
        await scheduler.runSteps(1);
      }
      await captureFrames(simulation, choice);
      recorder.interrupt('call');
    },
  ],
  tapRecordOnFullDisk: [2, tapRecordOnFullDisk],
  leaveAndReturn: [
    2,
    async ({recorder, appLifecycle, scheduler, faults}, choice) => {
      faults.set('missedEvent', choice % 2);
      appLifecycle.emitForeground(false);
      recorder.interrupt('background');
      await scheduler.runSteps(choice % 8, choice);
      appLifecycle.emitForeground(true);
    },
  ],
  share: [5, tapShare],
  shareForOverAnHour: [
    2,
    async (simulation, choice) => {
      await simulation.runAllSteps();
      tapShare(simulation, choice);
      await simulation.runAllSteps();
      await simulation.advanceTime(1.1 * HOUR_MS);
    },
  ],
  closeShareSheet: [3, ({process}) => process.closeShareSheet()],
  retry: [
    1,
    (simulation, choice) => {
      const take = pickVisibleTake(simulation, choice);
      if (take) {
        simulation.oracle.recordConsent(take.id);
        simulation.dispatch(saveTake(take.id));
      }
    },
  ],
  retryAll: [
    1,
    ({dispatch, select, oracle}) => {
      select(selectRecoveryTakes).forEach(({id}) => oracle.recordConsent(id));
      dispatch(saveAllTakes());
    },
  ],
  saveRecovered: [
    3,
    ({dispatch, select, oracle}, choice) => {
      const take = pickItem(select(selectRecoveryTakes), choice);
      if (take) {
        oracle.recordConsent(take.id);
        dispatch(saveTake(take.id));
      }
    },
  ],
  discard: [
    2,
    ({dispatch, select, oracle}, choice) => {
      const take = pickItem(select(selectTakesNotInPhotos), choice);
      oracle.recordDiscard(take?.id);
      dispatch(discardTake(take?.id));
    },
  ],
  openSheet: [
    3,
    (simulation, choice) => {
      const takeId = pickVisibleTake(simulation, choice)?.id ?? null;
      simulation.dispatch(openScreen({name: 'LatestTake', params: {takeId}}));
    },
  ],
  closeScreens: [1, closeScreens],
  injectFault: [
    6,
    ({faults}, choice) =>
      faults.set(pickItem(FAULTS, choice), 1 + (choice % 4)),
  ],
  setFreeBytes: [
    3,
    ({device}, choice) =>
      setFreeBytes(device.fileSystem, pickItem(FREE_BYTES, choice)),
  ],
  setPermissions: [
    2,
    ({device, appLifecycle, oracle}, choice) => {
      const isRevoked = choice % 5 === 4;
      if (isRevoked) {
        oracle.recordConsent();
      }
      Object.assign(device.permissions.statuses, {
        photos: pickItem(['granted', 'denied'], choice),
        microphone: isRevoked ? 'denied' : 'granted',
      });
      appLifecycle.emitForeground(true);
    },
  ],
  advanceTime: [
    5,
    ({advanceTime}, choice) =>
      advanceTime(pickItem([15_000, 0.9 * HOUR_MS, 1.1 * HOUR_MS], choice)),
  ],
  ...relaunchCommands,
};
