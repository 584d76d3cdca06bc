import type {ClipPaths, Container} from 'bothways-recorder';
import type {ClipOrientation} from '../format/types';
import {getUsableClips, hasLocalFile} from './takeQueries';
import type {Clip, Take} from './types';

/** One visible path segment, so that a path built from it stays inside its directory. */
export const FILE_NAME_PATTERN = /^[^./][^/]*$/;

const NAME_PREFIX_PATTERN = /^Bothways_\d{8}_\d{6}/;

const NAME_SUFFIXES: Record<ClipOrientation, string> = {
  portrait: 'Portrait',
  landscape: 'Landscape',
};

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getContainer(moviePath: string): Container {
  return moviePath.endsWith('.mp4') ? 'mp4' : 'mov';
}

/** Two if the export of one clip failed and left it in the container in which it was recorded. */
export function getContainers(take: Take): Container[] {
  const containers = getUsableClips(take).map(({fileState, localUri}) =>
    fileState === 'partial'
      ? take.effectiveFormat.container
      : getContainer(localUri),
  );
  return [...new Set(containers)];
}

export function getPartialName(orientation: ClipOrientation): string {
  return `${orientation}.partial.mov`;
}

export function getThumbnailName(orientation: ClipOrientation): string {
  return `${orientation}.jpg`;
}

export function getTakeDirectory(
  takesDirectory: string,
  takeId: string,
): string {
  return `${takesDirectory}/${takeId}`;
}

export function getTakeFilePath(
  takesDirectory: string,
  takeId: string,
  fileName: string,
): string {
  return `${getTakeDirectory(takesDirectory, takeId)}/${fileName}`;
}

/** Null unless the clip has a playable local file. */
export function getClipPath(takesDirectory: string, clip: Clip): string | null {
  return hasLocalFile(clip) ? `${takesDirectory}/${clip.localUri}` : null;
}

export function getThumbnailPath(
  takesDirectory: string,
  {takeId, orientation, hasThumbnail}: Clip,
): string | null {
  return hasThumbnail
    ? getTakeFilePath(takesDirectory, takeId, getThumbnailName(orientation))
    : null;
}

/** Formats `createdAt` in local time, as in `Bothways_20270110_184205`. */
function formatNamePrefix(createdAt: string): string {
  const date = new Date(createdAt);
  const joinFields = (...fields: number[]): string =>
    fields.map(field => String(field).padStart(2, '0')).join('');
  return [
    'Bothways',
    joinFields(date.getFullYear(), date.getMonth() + 1, date.getDate()),
    joinFields(date.getHours(), date.getMinutes(), date.getSeconds()),
  ].join('_');
}

/**
 * A movie or an unfinished export in `fileNames` fixes the name prefix, so that a repeated
 * finalization finds it after a change of time zone or the loss of the index.
 */
export function getFinalizationPaths(
  takesDirectory: string,
  take: Take,
  orientation: ClipOrientation,
  fileNames: readonly string[],
): ClipPaths {
  const prefix =
    fileNames.map(name => NAME_PREFIX_PATTERN.exec(name)?.[0]).find(Boolean) ??
    formatNamePrefix(take.createdAt);
  const outputName = `${prefix}_${NAME_SUFFIXES[orientation]}.${take.effectiveFormat.container}`;
  return {
    inputPath: getTakeFilePath(
      takesDirectory,
      take.id,
      getPartialName(orientation),
    ),
    outputPath: getTakeFilePath(takesDirectory, take.id, outputName),
  };
}
