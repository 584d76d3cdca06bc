import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {KeyValueStorage} from '../KeyValueStorage';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../Permissions';

/** The library's `denied` means that the system can still prompt. */
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'notRequested',
  blocked: 'denied',
  unavailable: 'restricted',
};

function createIosPermissions(): Permissions {
  const permissions: Record<PermissionName, Permission> = {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
    photos: PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY,
  };
  return {
    getStatus: async name => STATUSES[await check(permissions[name])],
    requestAccess: async name => STATUSES[await request(permissions[name])],
    openSettings: () => openSettings(),
  };
}

/**
 * Android's `check` returns `denied` both before the first request and after a refusal,
 * so refusals are stored. Adding to the gallery needs no permission.
 */
function createAndroidPermissions(storage: KeyValueStorage): Permissions {
  const permissions = {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  };
  const getRefusalKey = (name: PermissionName): string =>
    `permissionRefusal:${name}`;
  return {
    async getStatus(name) {
      if (name === 'photos') {
        return 'granted';
      }
      const status = STATUSES[await check(permissions[name])];
      const wasRefused = (await storage.getItem(getRefusalKey(name))) !== null;
      if (wasRefused && status === 'granted') {
        // The system can prompt again once this grant expires.
        await storage.removeItem(getRefusalKey(name));
      }
      return wasRefused && status === 'notRequested' ? 'denied' : status;
    },
    async requestAccess(name) {
      if (name === 'photos') {
        return 'granted';
      }
      const result = await request(permissions[name]);
      if (result !== 'denied' && result !== 'blocked') {
        return STATUSES[result];
      }
      await storage.setItem(getRefusalKey(name), result);
      return 'denied';
    },
    openSettings: () => openSettings(),
  };
}

export function createDevicePermissions(storage: KeyValueStorage): Permissions {
  return Platform.OS === 'ios'
    ? createIosPermissions()
    : createAndroidPermissions(storage);
}
