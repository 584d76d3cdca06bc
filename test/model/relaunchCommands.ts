import {TAKE_INDEX_KEY} from '../../domain/take/takeIndex';
import {RETRY_DELAY_MS} from '../../helpers/createRetryingTask';
import {READ_TIMEOUT_MS} from '../../store/takes/indexPersistence';
import {flushPromises} from './createScheduler';
import {pick, tapRecord, tapRecordOnFullDisk, tapShare} from './userActions';

async function relaunch(simulation) {
  simulation.kill();
  await simulation.launch();
}

/** The commands that kill the process, in the form of `commands`. */
export const relaunchCommands = {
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
  relaunchDuringShare: [
    2,
    async (simulation, choice) => {
      await simulation.settle();
      tapShare(simulation, choice);
      await flushPromises();
      const {scheduler, process} = simulation;
      while (scheduler.hasSteps() && !process.hasOpenShare()) {
        await scheduler.runSteps(1, choice);
      }
      await relaunch(simulation);
      await simulation.settle();
      tapRecordOnFullDisk(simulation);
    },
  ],
  relaunchWithUnreadableIndex: [
    1,
    (simulation, choice) => {
      simulation.faults.set('getItem', 1 + (choice % 3));
      return relaunch(simulation);
    },
  ],
  relaunchUntilIndexTimeout: [
    1,
    async simulation => {
      simulation.faults.set('getItem', Infinity);
      simulation.oracle.noteIndexLoss();
      await relaunch(simulation);
      for (let timeMs = 0; timeMs < READ_TIMEOUT_MS; timeMs += RETRY_DELAY_MS) {
        await simulation.settle();
        await simulation.advanceTime(RETRY_DELAY_MS);
      }
      await simulation.settle();
      simulation.faults.delete('getItem');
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
