import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Linking, Platform} from 'react-native';
import {CodedError, getErrorCode} from '../../domain/errors';
import type {PhotoLibrary} from '../PhotoLibrary';
import {convertPathToUri} from './fileUris';

const REFUSAL_CODES = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

/** iOS has no URL for a single asset. */
const IOS_PHOTOS_URL = 'photos-redirect://';

export const devicePhotoLibrary: PhotoLibrary = {
  async saveVideo(path) {
    try {
      // An `album` would need read access on iOS. The patched library returns only the asset's URI.
      const asset = await CameraRoll.saveAsset(convertPathToUri(path), {
        type: 'video',
      });
      return asset.node.image.uri;
    } catch (error) {
      const isRefusal = REFUSAL_CODES.includes(getErrorCode(error));
      throw new CodedError(
        isRefusal ? 'photos/denied' : 'photos/saveFailed',
        `path ${path}: ${error}`,
      );
    }
  },
  async openGallery(assetId) {
    await Linking.openURL(Platform.OS === 'ios' ? IOS_PHOTOS_URL : assetId);
  },
};
