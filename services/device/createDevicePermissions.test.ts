import {Platform} from 'react-native';
import {check, PERMISSIONS, request} from 'react-native-permissions';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {createDevicePermissions} from './createDevicePermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

let storage;

beforeEach(() => {
  jest.clearAllMocks();
  storage = createFakeDevice().keyValueStorage;
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test.each([
    ['denied', 'notRequested'],
    ['blocked', 'denied'],
    ['unavailable', 'restricted'],
    ['limited', 'granted'],
    ['granted', 'granted'],
  ])('reads %s as %s', async (result, expectedStatus) => {
    jest.mocked(check).mockResolvedValue(result);
    expect(await createDevicePermissions(storage).getStatus('camera')).toBe(
      expectedStatus,
    );
  });

  test('asks for add-only access to Photos', async () => {
    await createDevicePermissions(storage).requestAccess('photos');
    expect(request).toHaveBeenCalledWith(
      PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY,
    );
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(check).mockResolvedValue('denied');
  });

  function refuseCamera(result = 'blocked') {
    jest.mocked(request).mockResolvedValue(result);
    return createDevicePermissions(storage).requestAccess('camera');
  }

  test('reads denied as not requested before a refusal', async () => {
    expect(await createDevicePermissions(storage).getStatus('camera')).toBe(
      'notRequested',
    );
  });

  test.each(['denied', 'blocked'])('reports %s as a refusal', async result => {
    expect(await refuseCamera(result)).toBe('denied');
  });

  test.each(['denied', 'blocked'])(
    'remembers %s in the next launch',
    async result => {
      await refuseCamera(result);
      expect(await createDevicePermissions(storage).getStatus('camera')).toBe(
        'denied',
      );
    },
  );

  test('keeps the refusals of two permissions apart', async () => {
    await refuseCamera();
    expect(await createDevicePermissions(storage).getStatus('microphone')).toBe(
      'notRequested',
    );
  });

  test('sees access that is granted in Settings after a refusal', async () => {
    await refuseCamera();
    jest.mocked(check).mockResolvedValue('granted');
    expect(await createDevicePermissions(storage).getStatus('camera')).toBe(
      'granted',
    );
  });

  test('forgets a refusal once access has been granted', async () => {
    const permissions = createDevicePermissions(storage);
    await refuseCamera();
    jest.mocked(check).mockResolvedValueOnce('granted');
    await permissions.getStatus('camera');
    expect(await permissions.getStatus('camera')).toBe('notRequested');
  });

  test.each(['getStatus', 'requestAccess'])(
    '%s needs no permission for photos',
    async method => {
      jest.mocked(request).mockResolvedValue('blocked');
      expect(await createDevicePermissions(storage)[method]('photos')).toBe(
        'granted',
      );
    },
  );
});
