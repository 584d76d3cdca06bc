import fc from 'fast-check';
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
import {
  discardTake,
  retryAllSaves,
  retrySave,
  saveRecoveredTake,
  shareTake,
} from '../../store/takes/thunks';
import {setFreeBytes} from '../fakes/serviceFaults';
import {HOUR_MS} from './createOracle';

const FAULTS = [
  ...['setItem', 'setItem', 'getItem', 'getItem'],
  ...['getFreeBytes', 'createDirectory', 'listDirectory', 'remove'],
  ...['start', 'encoder/unsupported', 'pause', 'resume', 'stop', 'missedEvent'],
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

function tapRecord({dispatch, select, process, oracle}) {
  if (!select(selectIsTakeActive)) {
    process.indexFaultCountAtRecord = oracle.getIndexFaultCount();
  }
  dispatch(startRecording());
}

async function capture({recorder, oracle, advanceTime}, choice) {
  if ((await recorder.getRecorderState()).recordingState === 'recording') {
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

async function relaunch(simulation) {
  simulation.kill();
  await simulation.launch();
}

/** By name: the weight, and the function of the simulation and a random `choice`. */
const commands = {
  tapRecord: [3, tapRecord],
  tapPause: [1, ({dispatch}) => void dispatch(pauseRecording())],
  tapResume: [1, ({dispatch}) => void dispatch(resumeRecording())],
  tapStop: [3, ({dispatch}) => void dispatch(stopRecording())],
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
  leaveAndReturn: [
    2,
    async ({recorder, appLifecycle, scheduler}, choice) => {
      appLifecycle.emitForeground(false);
      recorder.interrupt('background');
      await scheduler.runSteps(choice % 8, choice);
      appLifecycle.emitForeground(true);
    },
  ],
  share: [
    4,
    (simulation, choice) => {
      const {dispatch, select, process, oracle} = simulation;
      const take = pickVisibleTake(simulation, choice);
      if (take && !select(selectIsSharing, take.id)) {
        process.shareRequests.set(take.id, {
          requestedAtMs: Date.now(),
          indexFaultCount: oracle.getIndexFaultCount(),
        });
      }
      dispatch(shareTake(take?.id, pick(ORIENTATION_SETS, choice)));
    },
  ],
  closeShareSheet: [2, ({process}) => process.closeShareSheet()],
  retry: [
    2,
    (simulation, choice) => {
      const take = pickVisibleTake(simulation, choice);
      simulation.dispatch(choice % 2 ? retrySave(take?.id) : retryAllSaves());
    },
  ],
  saveRecovered: [
    3,
    ({dispatch, select}, choice) =>
      void dispatch(
        saveRecoveredTake(pick(select(selectRecoveryTakes), choice)?.id),
      ),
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
    1,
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
    ({device, appLifecycle}, choice) => {
      Object.assign(device.permissions.statuses, {
        photos: pick(['granted', 'denied'], choice),
        microphone: choice % 5 === 4 ? 'denied' : 'granted',
      });
      appLifecycle.emitForeground(true);
    },
  ],
  wait: [
    3,
    ({advanceTime}, choice) =>
      advanceTime(pick([15_000, 0.6 * HOUR_MS, 1.1 * HOUR_MS], choice)),
  ],
  relaunch: [5, relaunch],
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

const REPEATABLE_TAP_PATTERN = /^(tap|share|retry|saveRecovered|discard)/;

export function closeScreens({dispatch}) {
  for (const name of ['LatestTake', 'Recovery']) {
    dispatch(screenClosed(name));
  }
}

export const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(commands).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  choice: fc.noBias(fc.nat(9999)),
  isRepeated: fc.boolean(),
  /** The service steps that run before the next command. */
  stepCount: fc.oneof(fc.nat(6), fc.nat(45), fc.constant(Infinity)),
});

export async function runCommand(simulation, command) {
  const {name, choice, isRepeated, stepCount} = command;
  const [, execute] = commands[name];
  await execute(simulation, choice);
  if (isRepeated && REPEATABLE_TAP_PATTERN.test(name)) {
    await simulation.scheduler.runSteps(choice % 3, choice);
    await execute(simulation, choice);
  }
  await simulation.scheduler.runSteps(stepCount, choice);
}
