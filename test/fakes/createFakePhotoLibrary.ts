import {CodedError} from '../../domain/errors';

export function createFakePhotoLibrary(fileSystem, permissions) {
  /** Each saved clip, with the content of its sample file. */
  const assets = [];
  return {
    assets,
    async saveVideo(path) {
      if (permissions.statuses.photos !== 'granted') {
        throw new CodedError(
          'photos/denied',
          `photos status is ${permissions.statuses.photos}`,
        );
      }
      const file = fileSystem.files.get(path);
      if (!file || file.sizeBytes > fileSystem.countFreeBytes()) {
        throw new CodedError(
          'photos/saveFailed',
          `path ${path} is missing or does not fit`,
        );
      }
      fileSystem.capacityBytes -= file.sizeBytes;
      const assetId = `asset-${assets.length + 1}`;
      assets.push({assetId, path, ...JSON.parse(file.text)});
      return assetId;
    },
    openGallery: jest.fn(async () => {}),
  };
}
