import {CodedError} from '../../domain/errors';
import type {FileSystem} from '../../services/FileSystem';
import type {Permissions} from '../../services/Permissions';
import type {PhotoLibrary} from '../../services/PhotoLibrary';
import type {ShareSheet} from '../../services/ShareSheet';

/** Downloads the files. */
export function createBrowserShareSheet(fileSystem: FileSystem): ShareSheet {
  return {
    async shareFiles(paths) {
      for (const path of paths) {
        const link = document.createElement('a');
        link.href = fileSystem.toUri(path);
        link.download = path.slice(path.lastIndexOf('/') + 1);
        link.click();
      }
    },
  };
}

/** Makes no copy: an asset id is the clip's path, and the gallery is a new tab. */
export function createBrowserPhotoLibrary(
  fileSystem: FileSystem,
  permissions: Permissions,
): PhotoLibrary {
  return {
    async saveVideo(path) {
      const status = await permissions.getStatus('photos');
      if (status !== 'granted') {
        throw new CodedError('photos/denied', `photos status is ${status}`);
      }
      return path;
    },
    async openGallery(assetId) {
      window.open(fileSystem.toUri(assetId));
    },
  };
}
