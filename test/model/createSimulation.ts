import {findRunningTake} from '../../store/recording/runningTake';
import {selectIsTakeActive} from '../../store/recording/slice';
import {createAppStore} from '../../store/store';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {createFakeServices} from '../fakes/createFakeServices';
import {createOracle} from './createOracle';
import {createScheduler, flushPromises} from './createScheduler';
import {scheduleServices} from './scheduleServices';

/** A device that runs the real store, one process at a time. Needs fake timers. */
export function createSimulation(photoStatus) {
  const device = createFakeDevice({
    fixture: 'androidBasic',
    permissions: {photos: photoStatus},
  });
  device.keyValueStorage.items.set(
    'persist:permissions',
    JSON.stringify({hasCompletedGate: 'true'}),
  );
  const oracle = createOracle(device);
  /** The number of upcoming failures, by method or error code. */
  const faults = new Map();

  const simulation = {
    device,
    oracle,
    faults,
    // Each launch replaces these.
    scheduler: null,
    process: null,
    recorder: null,
    appLifecycle: null,
    store: null,

    dispatch: action => simulation.store.dispatch(action),
    select: (selector, ...args) =>
      selector(simulation.store.getState(), ...args),
    runAllSteps: () => simulation.scheduler.runSteps(),

    async launch() {
      const scheduler = createScheduler(oracle.checkFiles);
      const services = {...createFakeServices(device), telemetry: null};
      services.navigator.openScreen = async ({name}) =>
        oracle.checkInvariant(
          name !== 'Recovery' || !simulation.select(selectIsTakeActive),
          'Recovery opens during a take',
        );
      const process = scheduleServices(services, {scheduler, faults, oracle});
      Object.assign(simulation, {
        scheduler,
        process,
        recorder: services.recorder,
        appLifecycle: services.appLifecycle,
        store: createAppStore(process.services),
      });
      await flushPromises();
    },
    /** The pending calls and timers of the process never run. */
    kill() {
      oracle.recordKill({
        hasPendingWork: simulation.scheduler.hasSteps(),
        runningTakeId: simulation.select(findRunningTake)?.takeId,
      });
      const nowMs = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
    },
    async advanceTime(durationMs) {
      jest.advanceTimersByTime(durationMs);
      await flushPromises();
    },
  };
  return simulation;
}
