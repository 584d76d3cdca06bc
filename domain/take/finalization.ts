import type {FinalizedClip, MovieInfo} from 'bothways-recorder';
import {getOutputSize} from '../format/geometry';
import {FRAME_RATES, type EffectiveFormat} from '../format/types';
import {
  getContainer,
  getFileName,
  getPartialName,
  getThumbnailName,
} from './takePaths';
import {getUsableClips, MISSING_ENTRY_CODE} from './takeQueries';
import type {Clip, Take} from './types';

type TakeFile = {name: string; sizeBytes: number};

/** Finalized clips are included, because both files are cut to their common end. */
export function getClipsToFinalize(take: Take): Clip[] {
  return take.clips.filter(
    ({fileState}) => fileState === 'partial' || fileState === 'ready',
  );
}

function applyClipResult(
  clip: Clip,
  result: FinalizedClip | undefined,
  files: readonly TakeFile[],
): Clip {
  if (clip.fileState !== 'partial' || !result) {
    return clip;
  }
  if (result.movie) {
    const {path, width, height, sizeBytes, durationMs, codec} = result.movie;
    const localUri = `${clip.takeId}/${getFileName(path)}`;
    const measurements = {width, height, sizeBytes, durationMs, codec};
    return {...clip, ...measurements, localUri, fileState: 'ready'};
  }
  const partialName = getPartialName(clip.orientation);
  return {
    ...clip,
    sizeBytes: files.find(({name}) => name === partialName)?.sizeBytes ?? 0,
    fileState:
      result.error?.code === 'clip/unreadable' ? 'unreadable' : 'partial',
  };
}

function measureFormat(
  format: EffectiveFormat,
  {width, height, sizeBytes, durationMs, frameCount}: MovieInfo,
): EffectiveFormat {
  const durationSec = Math.max(durationMs, 1) / 1000;
  const getFpsError = (fps: number): number =>
    Math.abs(fps - frameCount / durationSec);
  const isLargerThan1080p =
    Math.max(width, height) > getOutputSize('1080p', 'landscape').width;
  return {
    ...format,
    resolution: isLargerThan1080p ? '4k' : '1080p',
    fps: FRAME_RATES.reduce((nearest, fps) =>
      getFpsError(fps) < getFpsError(nearest) ? fps : nearest,
    ),
    bitrateBps: Math.round((sizeBytes * 8) / durationSec),
  };
}

/** `resultByClipId` holds the results of `finalizeTake`, and `files` the take's directory before that call. */
export function applyFinalization(
  take: Take,
  resultByClipId: ReadonlyMap<string, FinalizedClip | undefined>,
  files: readonly TakeFile[],
): Take {
  const clips = take.clips.map(clip =>
    applyClipResult(clip, resultByClipId.get(clip.id), files),
  );
  const [longestMovie] = [...resultByClipId.values()]
    .flatMap(result => result?.movie ?? [])
    .sort((a, b) => b.durationMs - a.durationMs);
  if (!longestMovie) {
    return {...take, clips};
  }
  const format =
    take.errorCode === MISSING_ENTRY_CODE
      ? measureFormat(take.effectiveFormat, longestMovie)
      : take.effectiveFormat;
  const {fps, bitrateBps} = format;
  return {
    ...take,
    durationMs: longestMovie.durationMs,
    frameCount: longestMovie.frameCount,
    effectiveFormat: {
      ...format,
      codec: longestMovie.codec,
      container: getContainer(longestMovie.path),
    },
    clips: clips.map(clip => ({...clip, fps, bitrateBps})),
  };
}

/** True only with proof: an unreadable file with content can hold frames, so the user decides about it. */
export function hasNoFrames(take: Take, files: readonly TakeFile[]): boolean {
  const thumbnailNames = take.clips.map(({orientation}) =>
    getThumbnailName(orientation),
  );
  const hasContent = files.some(
    ({name, sizeBytes}) => sizeBytes > 0 && !thumbnailNames.includes(name),
  );
  return (
    getUsableClips(take).length === 0 && (take.frameCount === 0 || !hasContent)
  );
}
