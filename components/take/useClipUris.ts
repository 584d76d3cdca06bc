import {getClipPath, getThumbnailPath} from '../../domain/take/takePaths';
import type {Clip} from '../../domain/take/types';
import {useServices} from '../../helpers/servicesContext';

type ClipUris = {videoUri: string | null; thumbnailUri: string | null};

export function useClipUris(clip: Clip | null): ClipUris {
  const {fileSystem} = useServices();
  const getUri = (getPath: typeof getClipPath): string | null => {
    const path = clip && getPath(fileSystem.takesDirectory, clip);
    return path && fileSystem.toUri(path);
  };
  return {
    videoUri: getUri(getClipPath),
    thumbnailUri: getUri(getThumbnailPath),
  };
}
