import {array, boolean, mixed, number, object, string} from 'yup';
import {
  BITRATE_PRESETS,
  CAPTURE_MODES,
  CLIP_ORIENTATIONS,
  CONTAINERS,
  FRAME_RATES,
  RESOLUTIONS,
  type DowngradeReason,
  type EffectiveFormat,
} from '../format/types';
import {
  parseStoredJson,
  pickValidFields,
  type FieldSchemas,
} from '../validation';
import {createClip, createUnindexedTake, type IdGenerator} from './createTake';
import {FILE_NAME_PATTERN, getFileName} from './takePaths';
import {MISSING_ENTRY_CODE} from './takeQueries';
import {CLIP_FILE_STATES, TAKE_STATES, type Clip, type Take} from './types';

export const TAKE_INDEX_KEY = 'takeIndex';
const SCHEMA_VERSION = 1;

const flagSchema = boolean().required();
const quantitySchema = number().min(0).required();
const codecSchema = string()
  .oneOf(['hevc', 'h264'] as const)
  .required();
const timestampSchema = string().test(
  'timestamp',
  text => typeof text !== 'string' || Number.isFinite(Date.parse(text)),
);

const indexSchema = object({takes: array().required()}).required();
const entrySchema = object({
  id: string().matches(FILE_NAME_PATTERN).required(),
}).required();

const formatSchemas: Required<FieldSchemas<EffectiveFormat>> = {
  resolution: string().oneOf(RESOLUTIONS).required(),
  fps: mixed<EffectiveFormat['fps']>().oneOf(FRAME_RATES).required(),
  bitratePreset: string().oneOf(BITRATE_PRESETS).required(),
  bitrateBps: quantitySchema,
  container: string().oneOf(CONTAINERS).required(),
  codec: codecSchema,
  downgradeReason: string<DowngradeReason>().nullable().defined(),
};

const clipSchemas: FieldSchemas<Clip> = {
  id: string().required(),
  camera: string()
    .oneOf(['front', 'back', 'wide', 'ultrawide'] as const)
    .required(),
  localUri: string()
    .required()
    .test('fileName', (uri = '') => FILE_NAME_PATTERN.test(getFileName(uri))),
  fileState: string().oneOf(CLIP_FILE_STATES).required(),
  hasThumbnail: flagSchema,
  photoAssetId: string().nullable().defined(),
  width: quantitySchema,
  height: quantitySchema,
  fps: quantitySchema,
  bitrateBps: quantitySchema,
  sizeBytes: quantitySchema,
  durationMs: quantitySchema,
  codec: codecSchema,
  log: flagSchema,
};

const takeSchemas: FieldSchemas<Take> = {
  createdAt: timestampSchema.required(),
  mode: string().oneOf(CAPTURE_MODES).required(),
  timelapse: flagSchema,
  durationMs: quantitySchema,
  frameCount: number().min(0).nullable().defined(),
  droppedFrameCount: quantitySchema,
  state: string().oneOf(TAKE_STATES).required(),
  watermarked: flagSchema,
  errorCode: string().nullable().defined(),
  retainUntil: timestampSchema.nullable().defined(),
  deleteAfter: timestampSchema.nullable().defined(),
};

function toRecord(value: unknown): Record<string, unknown> {
  return typeof value === 'object' ? {...value} : {};
}

export function serializeTakeIndex(entries: readonly unknown[]): string {
  return JSON.stringify({version: SCHEMA_VERSION, takes: entries});
}

/** Returns the entries unvalidated, and none for a missing or malformed index. */
export function parseTakeIndex(text: string | null): unknown[] {
  const index = parseStoredJson(text ?? '');
  return indexSchema.isValidSync(index, {strict: true}) ? index.takes : [];
}

function parseClip(storedClips: unknown, defaults: Clip): Clip {
  const stored = (Array.isArray(storedClips) ? storedClips : [])
    .map(toRecord)
    .find(({orientation}) => orientation === defaults.orientation);
  const fields = pickValidFields(clipSchemas, stored ?? {});
  const fileName = getFileName(fields.localUri ?? defaults.localUri);
  return {...defaults, ...fields, localUri: `${defaults.takeId}/${fileName}`};
}

/**
 * An invalid field falls back to a default that deletes nothing. Returns null
 * without a valid `id`; the directory of that take is then offered for recovery.
 */
export function parseTakeEntry(
  entry: unknown,
  nowMs: number,
  generateId: IdGenerator,
): Take | null {
  if (!entrySchema.isValidSync(entry, {strict: true})) {
    return null;
  }
  const stored = toRecord(entry);
  const defaults = createUnindexedTake(entry.id, nowMs, generateId);
  const fields = pickValidFields(takeSchemas, stored);
  const effectiveFormat = {
    ...defaults.effectiveFormat,
    ...pickValidFields(formatSchemas, toRecord(stored.effectiveFormat)),
  };
  return {
    ...defaults,
    ...fields,
    // Without its state, the take is offered for recovery instead of being saved unasked.
    errorCode: fields.state ? (fields.errorCode ?? null) : MISSING_ENTRY_CODE,
    effectiveFormat,
    clips: CLIP_ORIENTATIONS.map(orientation =>
      parseClip(
        stored.clips,
        createClip(generateId(), entry.id, orientation, effectiveFormat),
      ),
    ),
  };
}
