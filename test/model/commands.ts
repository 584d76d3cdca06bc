import {TAKE_INDEX_KEY} from '../../domain/take/takeIndex';
import {openScreen, screenClosed} from '../../store/navigation';
import {selectIsTakeActive} from '../../store/recording/slice';
import {
  pauseRecording,
  resumeRecording,
  startRecording,
  stopRecording,
} from '../../store/recording/thunks';
import {
  selectIsSharing,
  selectLatestTake,
  selectRecoveryTakes,
  selectTakesNotInPhotos,
} from '../../store/takes/selectors';
import {shareClips} from '../../store/takes/sharing';
import {discardTake, saveAllTakes, saveTake} from '../../store/takes/thunks';
import {setFreeBytes} from '../fakes/serviceFaults';
import {HOUR_MS} from './createOracle';

const FAULTS = [
  ...['setItem', 'setItem', 'setItem'],
  ...['getFreeBytes', 'createDirectory', 'listDirectory', 'remove'],
  ...['start', 'encoder/unsupported', 'pause', 'resume', 'stop'],
  ...['finalizeTake', 'clip/exportFailed', 'storage/full', 'createThumbnail'],
  ...['saveVideo', 'saveVideo', 'shareFiles'],
];
const FREE_BYTES = [0, 30e6, 250e6, 490e6, 510e6, 560e6, 64e9];
const INTERRUPTIONS = ['call', 'cameraLost', 'thermal', 'writerError'];
const ORIENTATION_SETS = [
  ['portrait'],
  ['landscape'],
  ['portrait', 'landscape'],
];

const pick = (items, choice) => items[choice % items.length];

function pickVisibleTake({select}, choice) {
  const takes = [select(selectLatestTake), ...select(selectTakesNotInPhotos)];
  return pick(takes.filter(Boolean), choice);
}

/** A tap does not wait for its thunk, whose service calls run in later steps. */
function createTap(createThunk) {
  return ({dispatch}) => {
    dispatch(createThunk());
  };
}

function tapRecord({dispatch, select, process, oracle}) {
  if (!select(selectIsTakeActive)) {
    process.indexFaultCountAtRecord = oracle.getIndexFaultCount();
  }
  dispatch(startRecording());
}

async function isCapturing(recorder) {
  return (await recorder.getRecorderState()).recordingState === 'recording';
}

async function capture({recorder, oracle, advanceTime}, choice) {
  if (await isCapturing(recorder)) {
    recorder.captureFor(pick([1000, 10_000, 90_000], choice));
    recorder.recordingConfig.clips.forEach(({path}) =>
      oracle.noteCapture(path),
    );
  }
  await advanceTime(1000);
}

async function startTake(simulation, choice) {
  tapRecord(simulation);
  await simulation.settle();
  await capture(simulation, choice);
}

function share(simulation, choice) {
  const {dispatch, select, process, oracle} = simulation;
  const take = pickVisibleTake(simulation, choice);
  if (take && !select(selectIsSharing, take.id)) {
    process.shareRequests.set(take.id, {
      requestedAtMs: Date.now(),
      indexFaultCount: oracle.getIndexFaultCount(),
    });
  }
  dispatch(shareClips(take?.id, pick(ORIENTATION_SETS, choice)));
}

async function relaunch(simulation) {
  simulation.kill();
  await simulation.launch();
}

/** By name: the weight, and the function of the simulation and a random `choice`. */
export const commands = {
  tapRecord: [3, tapRecord],
  tapPause: [1, createTap(pauseRecording)],
  tapResume: [1, createTap(resumeRecording)],
  tapStop: [3, createTap(stopRecording)],
  capture: [2, capture],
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
    ({recorder}, choice) => recorder.interrupt(pick(INTERRUPTIONS, choice)),
  ],
  interruptDuringStart: [
    1,
    async (simulation, choice) => {
      const {recorder, scheduler} = simulation;
      tapRecord(simulation);
      while (scheduler.hasSteps() && !(await isCapturing(recorder))) {
        await scheduler.runSteps(1);
      }
      await capture(simulation, choice);
      recorder.interrupt('call');
    },
  ],
  tapRecordOnFullDisk: [
    2,
    simulation => {
      setFreeBytes(simulation.device.fileSystem, 499e6);
      tapRecord(simulation);
    },
  ],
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
  share: [5, share],
  shareForOverAnHour: [
    2,
    async (simulation, choice) => {
      await simulation.settle();
      share(simulation, choice);
      await simulation.settle();
      await simulation.advanceTime(1.1 * HOUR_MS);
    },
  ],
  closeShareSheet: [3, ({process}) => process.closeShareSheet()],
  retry: [
    1,
    (simulation, choice) => {
      const take = pickVisibleTake(simulation, choice);
      if (take) {
        simulation.oracle.noteConsent(take.id);
        simulation.dispatch(saveTake(take.id));
      }
    },
  ],
  retryAll: [
    1,
    ({dispatch, select, oracle}) => {
      select(selectRecoveryTakes).forEach(({id}) => oracle.noteConsent(id));
      dispatch(saveAllTakes());
    },
  ],
  saveRecovered: [
    3,
    ({dispatch, select, oracle}, choice) => {
      const take = pick(select(selectRecoveryTakes), choice);
      if (take) {
        oracle.noteConsent(take.id);
        dispatch(saveTake(take.id));
      }
    },
  ],
  discard: [
    2,
    ({dispatch, select, oracle}, choice) => {
      const take = pick(select(selectTakesNotInPhotos), choice);
      oracle.noteDiscard(take?.id);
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
    ({faults}, choice) => faults.set(pick(FAULTS, choice), 1 + (choice % 4)),
  ],
  setFreeBytes: [
    3,
    ({device}, choice) =>
      setFreeBytes(device.fileSystem, pick(FREE_BYTES, choice)),
  ],
  setPermissions: [
    2,
    ({device, appLifecycle, oracle}, choice) => {
      const isRevoked = choice % 5 === 4;
      if (isRevoked) {
        oracle.noteConsent();
      }
      Object.assign(device.permissions.statuses, {
        photos: pick(['granted', 'denied'], choice),
        microphone: isRevoked ? 'denied' : 'granted',
      });
      appLifecycle.emitForeground(true);
    },
  ],
  wait: [
    5,
    ({advanceTime}, choice) =>
      advanceTime(pick([15_000, 0.9 * HOUR_MS, 1.1 * HOUR_MS], choice)),
  ],
  relaunch: [5, relaunch],
  relaunchDuringEarlyTake: [
    2,
    async (simulation, choice) => {
      await relaunch(simulation);
      tapRecord(simulation);
      await simulation.scheduler.runSteps(6 + (choice % 6), choice);
      await relaunch(simulation);
    },
  ],
  relaunchWithUnreadableIndex: [
    1,
    (simulation, choice) => {
      simulation.faults.set('getItem', 1 + (choice % 3));
      return relaunch(simulation);
    },
  ],
  relaunchWithoutIndex: [
    1,
    async (simulation, choice) => {
      const {items} = simulation.device.keyValueStorage;
      items.set(
        TAKE_INDEX_KEY,
        pick([null, items.get(TAKE_INDEX_KEY)?.slice(0, -9)], choice),
      );
      simulation.oracle.noteIndexLoss();
      await relaunch(simulation);
    },
  ],
  relaunchWithDamagedClip: [
    1,
    async (simulation, choice) => {
      const {fileSystem} = simulation.device;
      const path = pick(
        [...fileSystem.files.keys()].filter(key => key.includes('.partial.')),
        choice,
      );
      if (path) {
        fileSystem.writeFile(path, 'damaged');
        simulation.oracle.noteDamage(path);
      }
      await relaunch(simulation);
    },
  ],
};

export function closeScreens({dispatch}) {
  for (const name of ['LatestTake', 'Recovery']) {
    dispatch(screenClosed(name));
  }
}
