import type {Codec, InterruptionReason} from 'bothways-recorder';
import type {
  CaptureMode,
  ClipCamera,
  ClipOrientation,
  EffectiveFormat,
} from '../format/types';

export const TAKE_STATES = [
  'recording',
  'paused',
  'finalizing',
  'saved',
  'savedLocalOnly',
  'recoverable',
  'failed',
] as const;

export const CLIP_FILE_STATES = [
  'partial',
  'ready',
  'deleted',
  'unreadable',
] as const;

export type TakeState = (typeof TAKE_STATES)[number];

/** `partial` awaits finalization, `ready` is a playable local file, and `deleted` exists only in Photos. */
export type ClipFileState = (typeof CLIP_FILE_STATES)[number];

export type RecoveryCause = InterruptionReason | 'crash' | 'unknown';

export type SaveErrorCode =
  'photos/denied' | 'photos/saveFailed' | 'storage/full' | 'clip/exportFailed';

export type Clip = {
  id: string;
  takeId: string;
  orientation: ClipOrientation;
  camera: ClipCamera;
  /** Relative to the takes directory, whose path can change between launches. */
  localUri: string;
  fileState: ClipFileState;
  hasThumbnail: boolean;
  photoAssetId: string | null;
  width: number;
  height: number;
  fps: number;
  bitrateBps: number;
  sizeBytes: number;
  durationMs: number;
  codec: Codec;
  log: boolean;
};

export type Take = {
  id: string;
  createdAt: string;
  mode: CaptureMode;
  timelapse: boolean;
  durationMs: number;
  /** Null until the recorder or finalization reports it. */
  frameCount: number | null;
  droppedFrameCount: number;
  state: TakeState;
  watermarked: boolean;
  effectiveFormat: EffectiveFormat;
  /** Both clips, portrait first, even if one is unreadable. */
  clips: Clip[];
  /** Why the take is not in Photos: a `SaveErrorCode` if it is `savedLocalOnly`, and otherwise what ended it. */
  errorCode: string | null;
  /** No file is deleted before this time, because the receiver of a share can read late. */
  retainUntil: string | null;
  /** Set when the take is discarded or replaced. The entry then only tracks files that await deletion. */
  deleteAfter: string | null;
};
