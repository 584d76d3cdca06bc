import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import {createEmitter} from '../../dev/createEmitter';
import {createFakeBilling} from '../../dev/createFakeBilling';
import {createFakeTelemetry} from '../../dev/createFakeTelemetry';
import {createRouteStack} from '../../dev/createRouteStack';
import {hardwareFixtures} from '../../dev/hardwareFixtures';
import {createDefaultSettings} from '../../domain/settings';
import {createFakePermissions} from './createFakePermissions';
import {createFakePhotoLibrary} from './createFakePhotoLibrary';
import {createMemoryFileSystem} from './createMemoryFileSystem';
import {createScriptedRecorder} from './createScriptedRecorder';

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

function createFakeAppLifecycle() {
  const foreground = createEmitter();
  let backListeners = [];
  return {
    emitForeground: foreground.emit,
    /** Returns whether a listener consumed the event. */
    emitBack: () => backListeners.some(listener => listener()),
    addForegroundListener: foreground.subscribe,
    addBackListener(listener) {
      backListeners = [listener, ...backListeners];
      return {
        remove: () =>
          (backListeners = backListeners.filter(item => item !== listener)),
      };
    },
  };
}

function createFakeNetwork(isOnline) {
  const connection = createEmitter();
  return {
    emitConnection: connection.emit,
    addConnectionListener(listener) {
      connection.subscribe(listener);
      listener(isOnline);
    },
  };
}

/** The services of one process on `device`. */
export function createFakeServices({hardware, isOnline, ...deviceServices}) {
  const seekTo = jest.fn();
  return {
    ...deviceServices,
    appInfo: {version: '1.0.0', defaultContainer: 'mov'},
    recorder: createScriptedRecorder(hardware, deviceServices.fileSystem),
    shareSheet: {shareFiles: jest.fn(async () => {})},
    network: createFakeNetwork(isOnline),
    appLifecycle: createFakeAppLifecycle(),
    documentPicker: {pickDocument: jest.fn(async () => null)},
    haptics: {playLightImpact: jest.fn()},
    navigator: createRouteStack(),
    seekTo,
    CameraPreview: ({streamIndex}) => (
      <View testID={`camera-preview-${streamIndex}`} />
    ),
    VideoPlayer: function VideoPlayer({ref, ...props}) {
      useImperativeHandle(ref, () => ({seekTo}));
      return <View testID="video-player" {...props} />;
    },
  };
}
