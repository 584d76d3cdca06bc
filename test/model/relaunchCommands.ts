import {TAKE_INDEX_KEY} from '../../domain/take/takeIndex';
import {RETRY_DELAY_MS} from '../../helpers/createRetryingTask';
import {READ_TIMEOUT_MS} from '../../store/takes/indexPersistence';
import {flushPromises} from './createScheduler';
import {
  pickItem,
  tapRecord,
  tapRecordOnFullDisk,
  tapShare,
} from './userActions';

async function relaunchProcess(simulation) {
  simulation.kill();
  await simulation.launch();
}

/** The commands that kill the process, in the form of `commands`. */
export const relaunchCommands = {
  relaunch: [5, relaunchProcess],
  relaunchDuringEarlyTake: [
    2,
    async (simulation, choice) => {
      await relaunchProcess(simulation);
      tapRecord(simulation);
      await simulation.scheduler.runSteps(6 + (choice % 6), choice);
      await relaunchProcess(simulation);
    },
  ],
  relaunchDuringShare: [
    2,
    async (simulation, choice) => {
      await simulation.runAllSteps();
      tapShare(simulation, choice);
      await flushPromises();
      const {scheduler, process} = simulation;
      while (scheduler.hasSteps() && !process.hasOpenShare()) {
        await scheduler.runSteps(1, choice);
      }
      await relaunchProcess(simulation);
      await simulation.runAllSteps();
      tapRecordOnFullDisk(simulation);
    },
  ],
  relaunchWithUnreadableIndex: [
    1,
    (simulation, choice) => {
      simulation.faults.set('getItem', 1 + (choice % 3));
      return relaunchProcess(simulation);
    },
  ],
  relaunchUntilIndexTimeout: [
    1,
    async simulation => {
      simulation.faults.set('getItem', Infinity);
      simulation.oracle.recordIndexLoss();
      await relaunchProcess(simulation);
      for (let timeMs = 0; timeMs < READ_TIMEOUT_MS; timeMs += RETRY_DELAY_MS) {
        await simulation.runAllSteps();
        await simulation.advanceTime(RETRY_DELAY_MS);
      }
      await simulation.runAllSteps();
      simulation.faults.delete('getItem');
    },
  ],
  relaunchWithoutIndex: [
    1,
    async (simulation, choice) => {
      const {items} = simulation.device.keyValueStorage;
      items.set(
        TAKE_INDEX_KEY,
        pickItem([null, items.get(TAKE_INDEX_KEY)?.slice(0, -9)], choice),
      );
      simulation.oracle.recordIndexLoss();
      await relaunchProcess(simulation);
    },
  ],
  relaunchWithDamagedClip: [
    1,
    async (simulation, choice) => {
      const {fileSystem} = simulation.device;
      const path = pickItem(
        [...fileSystem.files.keys()].filter(key => key.includes('.partial.')),
        choice,
      );
      if (path) {
        fileSystem.writeFile(path, 'damaged');
        simulation.oracle.recordDamage(path);
      }
      await relaunchProcess(simulation);
    },
  ],
};
