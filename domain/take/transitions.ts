import type {RecordingSummary} from 'bothways-recorder';
import type {ClipOrientation} from '../format/types';
import {getUnsavedClips, getUsableClips} from './takeQueries';
import type {Clip, SaveErrorCode, Take} from './types';

export function updateClip(
  take: Take,
  orientation: ClipOrientation,
  changes: Partial<Clip>,
): Take {
  return {
    ...take,
    clips: take.clips.map(clip =>
      clip.orientation === orientation ? {...clip, ...changes} : clip,
    ),
  };
}

/** `errorCode` is null if the user stopped the take. `summary` is null if the recorder gave none. */
export function endRecording(
  take: Take,
  errorCode: string | null,
  summary: RecordingSummary | null,
): Take {
  return {...take, ...summary, state: 'finalizing', errorCode};
}

/** A take that the user stopped stays `finalizing` until its first save ends. */
export function endFinalization(take: Take): Take {
  if (getUsableClips(take).length === 0) {
    return {...take, state: 'failed'};
  }
  const wasInterrupted = take.state === 'finalizing' && take.errorCode !== null;
  return wasInterrupted || take.state === 'failed'
    ? {...take, state: 'recoverable'}
    : take;
}

export function endSave(take: Take, errorCode: SaveErrorCode | null): Take {
  if (getUsableClips(take).length === 0) {
    return {...take, state: 'failed'};
  }
  return getUnsavedClips(take).length === 0
    ? {...take, state: 'saved', errorCode: null}
    : {...take, state: 'savedLocalOnly', errorCode};
}

export function markForDeletion(take: Take, nowMs: number): Take {
  return {...take, deleteAfter: new Date(nowMs).toISOString()};
}
