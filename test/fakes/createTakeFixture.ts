import {createUnindexedTake} from '../../domain/take/createTake';

export const FIXTURE_TIME_MS = new Date(2027, 0, 10, 18, 42, 5).getTime();

/** A finalized take of 10 s that is not in Photos. `clipChanges` applies to both clips. */
export function createTakeFixture(changes = {}, clipChanges = {}) {
  const id = changes.id ?? 'take-1';
  let clipCount = 0;
  const take = createUnindexedTake(
    id,
    FIXTURE_TIME_MS,
    () => `${id}-clip-${++clipCount}`,
  );
  return {
    ...take,
    state: 'savedLocalOnly',
    errorCode: null,
    durationMs: 10_000,
    frameCount: 300,
    clips: take.clips.map((clip, index) => ({
      ...clip,
      localUri: `${id}/Bothways_20270110_184205_${['Portrait', 'Landscape'][index]}.mov`,
      fileState: 'ready',
      sizeBytes: 20_000_000,
      durationMs: 10_000,
      ...clipChanges,
    })),
    ...changes,
  };
}
