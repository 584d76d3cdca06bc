import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Linking, Platform} from 'react-native';
import {devicePhotoLibrary} from './devicePhotoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
}));

const saveAsset = jest.mocked(CameraRoll.saveAsset);

describe('saveVideo', () => {
  beforeEach(() => {
    saveAsset.mockResolvedValue({node: {image: {uri: 'ph://A1/L0/1'}}});
  });

  test('resolves with the asset URI of the patched result', async () => {
    expect(await devicePhotoLibrary.saveVideo('/a.mov')).toBe('ph://A1/L0/1');
  });

  test('names no album, which would need read access', async () => {
    await devicePhotoLibrary.saveVideo('/a.mov');
    expect(saveAsset).toHaveBeenLastCalledWith('file:///a.mov', {
      type: 'video',
    });
  });

  test.each([
    ['E_PHOTO_LIBRARY_AUTH_DENIED', 'photos/denied'],
    ['E_PHOTO_LIBRARY_AUTH_RESTRICTED', 'photos/denied'],
    ['E_UNABLE_TO_SAVE', 'photos/saveFailed'],
    ['EUNSPECIFIED', 'photos/saveFailed'],
  ])('reports %s as %s', async (code, expectedCode) => {
    saveAsset.mockRejectedValue(Object.assign(new Error(), {code}));
    await expect(devicePhotoLibrary.saveVideo('/a.mov')).rejects.toMatchObject({
      code: expectedCode,
    });
  });
});

describe('openGallery', () => {
  test('opens Photos on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await devicePhotoLibrary.openGallery('ph://A1/L0/1');
    expect(Linking.openURL).toHaveBeenLastCalledWith('photos-redirect://');
  });

  test('opens the asset on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const assetId = 'content://media/external/video/media/7';
    await devicePhotoLibrary.openGallery(assetId);
    expect(Linking.openURL).toHaveBeenLastCalledWith(assetId);
  });
});
