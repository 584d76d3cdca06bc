import {createFakeBilling} from '../../dev/createFakeBilling';
import {createFakeTelemetry} from '../../dev/createFakeTelemetry';
import {hardwareFixtures} from '../../dev/hardwareFixtures';
import {createDefaultSettings} from '../../domain/settings';
import {createFakePermissions} from './createFakePermissions';
import {createFakePhotoLibrary} from './createFakePhotoLibrary';
import {createMemoryFileSystem} from './createMemoryFileSystem';

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
}

/** A whole record as redux-persist stores it: an object whose values are JSON texts. */
function serializeSettings(changes) {
  const fields = Object.entries({...createDefaultSettings('mov'), ...changes});
  return JSON.stringify(
    Object.fromEntries(
      fields.map(([field, value]) => [field, JSON.stringify(value)]),
    ),
  );
}

/** The state of a phone that outlives the app's process. */
export function createFakeDevice({
  fixture = 'iphonePro',
  isPro = false,
  isOnline = true,
  permissions: statuses = {},
  settings = null,
} = {}) {
  const fileSystem = createMemoryFileSystem();
  const permissions = createFakePermissions(statuses);
  const keyValueStorage = createMemoryStorage();
  if (settings) {
    keyValueStorage.items.set('persist:settings', serializeSettings(settings));
  }
  return {
    hardware: structuredClone(hardwareFixtures[fixture]),
    isOnline,
    fileSystem,
    permissions,
    keyValueStorage,
    photoLibrary: createFakePhotoLibrary(fileSystem, permissions),
    billing: createFakeBilling({isOwned: isPro}),
    telemetry: createFakeTelemetry(),
  };
}
