import {parseTakeIndex, TAKE_INDEX_KEY} from '../domain/take/takeIndex';
import {getFileName} from '../domain/take/takePaths';
import {selectRoutes} from '../store/navigation';
import {startRecording, stopRecording} from '../store/recording/thunks';
import {selectTakeById, selectTakes} from '../store/takes/selectors';
import {selectToast} from '../store/toast';
import {createFakeDevice} from './fakes/createFakeDevice';
import {startProcess} from './startProcess';

/** Advances the fake timers and runs the promises that follow. */
export async function settleStore(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Like `startProcess`, and waits for the launch. Nothing is rendered. */
export async function launchStore(
  device = createFakeDevice(),
  prepareServices = undefined,
) {
  const {services, store} = startProcess(device, prepareServices);
  await settleStore();
  const app = {
    ...services,
    device,
    store,
    select: (selector, ...args) => selector(store.getState(), ...args),
    /** Dispatches `action` and lets the store react, without waiting for the result. */
    async run(action) {
      store.dispatch(action);
      await settleStore();
    },
    /** Starts a take, captures `durationMs` of it and resolves with its id. */
    async startTake(durationMs = 10_000) {
      await app.run(startRecording());
      services.recorder.captureFor(durationMs);
      await settleStore(1000);
      return selectTakes(store.getState())[0]?.id;
    },
    async recordTake(durationMs = 10_000) {
      const takeId = await app.startTake(durationMs);
      await app.run(stopRecording());
      return takeId;
    },
    getTake: takeId => selectTakeById(store.getState(), takeId),
    getToastCode: () => selectToast(store.getState())?.code,
    getScreenNames: () => selectRoutes(store.getState()).map(({name}) => name),
    getStoredTakes: () =>
      parseTakeIndex(device.keyValueStorage.items.get(TAKE_INDEX_KEY) ?? null),
    getFileNames: takeId =>
      [...device.fileSystem.files.keys()]
        .filter(path => path.includes(`/${takeId}/`))
        .map(getFileName),
    async setForeground(isForeground) {
      services.appLifecycle.emitForeground(isForeground);
      await settleStore();
    },
  };
  return app;
}

export async function launchStoreWithTake({photos = 'granted'} = {}) {
  const app = await launchStore();
  app.permissions.statuses.photos = photos;
  return {app, takeId: await app.recordTake()};
}
