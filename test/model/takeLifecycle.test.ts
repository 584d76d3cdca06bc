import fc from 'fast-check';
import {parseTakeIndex, TAKE_INDEX_KEY} from '../../domain/take/takeIndex';
import {RETRY_DELAY_MS} from '../../helpers/createRetryingTask';
import {stopRecording} from '../../store/recording/thunks';
import {
  selectLatestTake,
  selectRecoveryTakes,
} from '../../store/takes/selectors';
import {discardTake, saveAllTakes} from '../../store/takes/thunks';
import {HOUR_MS} from './createOracle';
import {createSimulation} from './createSimulation';
import {commandArbitrary, runCommand} from './runCommand';
import {closeScreens} from './userActions';

const SEED = 20270110;
const SEQUENCE_COUNT = 2000;
const TIMEOUT_MS = 600_000;

async function checkIdleState(simulation) {
  await simulation.runAllSteps();
  simulation.faults.clear();
  await simulation.advanceTime(RETRY_DELAY_MS);
  await simulation.runAllSteps();
  simulation.oracle.checkIdleState(simulation.store.getState());
}

/** Removes every obstacle and answers every take, as a user would. */
async function saveRemainingTakes(simulation) {
  const {device, dispatch, select, process, runAllSteps} = simulation;
  simulation.oracle.recordConsent();
  device.fileSystem.capacityBytes = 1e12;
  device.permissions.statuses.photos = 'granted';
  while (process.hasOpenShare()) {
    process.closeShareSheet();
  }
  closeScreens(simulation);
  dispatch(stopRecording());
  await runAllSteps();
  dispatch(saveAllTakes());
  await runAllSteps();
  select(selectRecoveryTakes).forEach(({id}) => dispatch(discardTake(id)));
  await runAllSteps();
}

async function checkFinalState(simulation) {
  await simulation.advanceTime(HOUR_MS);
  await simulation.runAllSteps();
  const index = simulation.device.keyValueStorage.items.get(TAKE_INDEX_KEY);
  simulation.oracle.checkFinalState(
    simulation.select(selectLatestTake)?.id,
    parseTakeIndex(index).map(({id}) => id),
  );
}

async function runSequence(photoStatus, commands) {
  const simulation = createSimulation(photoStatus);
  await simulation.launch();
  try {
    for (const command of commands) {
      await runCommand(simulation, command);
    }
    await checkIdleState(simulation);
    await saveRemainingTakes(simulation);
    await checkFinalState(simulation);
  } finally {
    simulation.kill();
  }
  expect([...new Set(simulation.oracle.violations)]).toEqual([]);
}

test(
  'no sequence of taps, faults and kills loses, duplicates or leaks a take',
  async () => {
    jest.useFakeTimers({now: Date.UTC(2027, 0, 10)});
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('granted', 'granted', 'denied', 'notRequested'),
        fc.array(commandArbitrary, {maxLength: 16, size: 'max'}),
        runSequence,
      ),
      {seed: SEED, numRuns: SEQUENCE_COUNT},
    );
  },
  TIMEOUT_MS,
);
