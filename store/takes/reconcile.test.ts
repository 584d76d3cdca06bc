import {serializeTakeIndex, TAKE_INDEX_KEY} from '../../domain/take/takeIndex';
import {RETRY_DELAY_MS} from '../../helpers/createRetryingTask';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {createTakeFixture} from '../../test/fakes/createTakeFixture';
import {
  isIndexKey,
  rejectCalls,
  suspendCalls,
} from '../../test/fakes/serviceFaults';
import {launchStore, settleStore} from '../../test/launchStore';
import {selectRecordingStatus} from '../recording/slice';
import {READ_TIMEOUT_MS} from './indexPersistence';
import {
  selectLatestTake,
  selectRecoveryTakes,
  selectTakes,
  selectUnsavedTakes,
} from './selectors';
import {saveTake} from './thunks';

async function createDeviceWithTakes(takeCount, photos = 'denied') {
  const device = createFakeDevice({permissions: {photos}});
  const {fileSystem, keyValueStorage} = device;
  const takes = Array.from({length: takeCount}, (_item, index) =>
    createTakeFixture({
      id: `stored-${index}`,
      createdAt: new Date(index).toISOString(),
      errorCode: 'photos/denied',
    }),
  );
  for (const {takeId, localUri, width, height} of takes.flatMap(t => t.clips)) {
    await fileSystem.createDirectory(`${fileSystem.takesDirectory}/${takeId}`);
    fileSystem.writeFile(
      `${fileSystem.takesDirectory}/${localUri}`,
      JSON.stringify({
        outputSize: {width, height},
        frameCount: 300,
        durationMs: 10_000,
        codec: 'hevc',
      }),
    );
  }
  keyValueStorage.items.set(TAKE_INDEX_KEY, serializeTakeIndex(takes));
  keyValueStorage.items.set(
    'persist:permissions',
    '{"hasCompletedGate":"true"}',
  );
  return device;
}

test.each([
  ['missing', null],
  ['corrupt', '{"version":1,"takes":[{"id'],
])('with a %s index, a directory can be recovered', async (_name, text) => {
  const device = await createDeviceWithTakes(1, 'granted');
  device.keyValueStorage.items.set(TAKE_INDEX_KEY, text);
  const app = await launchStore(device);
  expect(app.getScreenNames()).toEqual(['Recovery']);
  await app.run(saveTake('stored-0'));
  expect(app.photoLibrary.assets).toHaveLength(2);
});

test('an invalid entry loses neither its files nor another entry', async () => {
  const device = await createDeviceWithTakes(2);
  const {items} = device.keyValueStorage;
  items.set(TAKE_INDEX_KEY, items.get(TAKE_INDEX_KEY).replace('"stored-0"', 7));
  const app = await launchStore(device);
  expect(app.select(selectRecoveryTakes)).toMatchObject([{id: 'stored-0'}]);
  expect(app.select(selectUnsavedTakes)).toMatchObject([{id: 'stored-1'}]);
});

test('an empty directory is removed without a notice', async () => {
  const device = createFakeDevice();
  const path = `${device.fileSystem.takesDirectory}/empty`;
  await device.fileSystem.createDirectory(path);
  const app = await launchStore(device);
  expect(device.fileSystem.directories.has(path)).toBe(false);
  expect(app.getToastCode()).toBeUndefined();
});

describe('an unsaved take whose files a backup did not restore', () => {
  async function launchWithoutFiles() {
    const device = await createDeviceWithTakes(1);
    await device.fileSystem.remove(device.fileSystem.takesDirectory);
    return launchStore(device);
  }

  test('is removed', async () => {
    expect((await launchWithoutFiles()).getStoredTakes()).toEqual([]);
  });

  test('is reported as missing, not as empty', async () => {
    const app = await launchWithoutFiles();
    expect(app.getToastCode()).toBe('takes/filesMissing');
  });
});

test('a saved take whose files are gone stays Latest Take', async () => {
  const app = await launchStore();
  await app.recordTake();
  await app.fileSystem.remove(app.fileSystem.takesDirectory);
  const {clips} = (await launchStore(app.device)).select(selectLatestTake);
  expect(clips).toMatchObject([{fileState: 'deleted'}, {fileState: 'deleted'}]);
});

test('a take that starts during reconciliation is left alone', async () => {
  const device = createFakeDevice();
  const resumeListing = suspendCalls(device.fileSystem, 'listDirectory');
  const app = await launchStore(device);
  await app.startTake();
  resumeListing();
  await settleStore();
  expect(app.select(selectTakes)).toMatchObject([{state: 'recording'}]);
});

describe('while the index cannot be read', () => {
  async function recordTakeDuringFault() {
    const device = await createDeviceWithTakes(1);
    const {keyValueStorage} = device;
    const endFault = rejectCalls(keyValueStorage, 'getItem', 'io', isIndexKey);
    const app = await launchStore(device);
    return {app, endFault, takeId: await app.recordTake()};
  }

  test('it is not overwritten', async () => {
    const {app} = await recordTakeDuringFault();
    expect(app.getStoredTakes()).toMatchObject([{id: 'stored-0'}]);
  });

  test('its takes are offered for recovery after the timeout', async () => {
    const {app} = await recordTakeDuringFault();
    await settleStore(READ_TIMEOUT_MS + RETRY_DELAY_MS);
    expect(app.select(selectRecoveryTakes)).toMatchObject([{id: 'stored-0'}]);
  });

  test('new takes are merged once a read succeeds', async () => {
    const {app, endFault, takeId} = await recordTakeDuringFault();
    endFault();
    await settleStore(RETRY_DELAY_MS);
    expect(app.getStoredTakes()).toMatchObject([
      {id: 'stored-0'},
      {id: takeId},
    ]);
  });
});

describe('with 200 unsaved takes', () => {
  async function startTakeDuringReconciliation() {
    const device = await createDeviceWithTakes(200);
    suspendCalls(device.fileSystem, 'listDirectory');
    const app = await launchStore(device);
    await app.startTake();
    return app;
  }

  test('a take starts before any of them is reconciled', async () => {
    const app = await startTakeDuringReconciliation();
    expect(app.select(selectRecordingStatus)).toBe('recording');
  });

  test('the index write of that take keeps all of them', async () => {
    const app = await startTakeDuringReconciliation();
    expect(app.getStoredTakes()).toHaveLength(201);
  });

  test('a new take is saved ahead of the backlog', async () => {
    const device = await createDeviceWithTakes(200, 'granted');
    const {photoLibrary} = device;
    const resumeSaves = suspendCalls(photoLibrary, 'saveVideo');
    suspendCalls(photoLibrary, 'saveVideo', path => path.includes('-198/'));
    const app = await launchStore(device);
    const takeId = await app.recordTake();
    resumeSaves();
    await settleStore();
    expect(app.getTake(takeId).state).toBe('saved');
  });
});
