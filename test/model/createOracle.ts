import {selectRoutes} from '../../store/navigation';
import {
  selectActiveTakeId,
  selectRecordingStatus,
} from '../../store/recording/slice';
import {
  selectTakeById,
  selectTakeEntries,
  selectTakesNotInPhotos,
} from '../../store/takes/selectors';

export const HOUR_MS = 3_600_000;

/** Identifies a clip as `<takeId>/<orientation>`, before and after finalization. Null for a thumbnail. */
function getClipKey(path) {
  const [takeId, name] = path.split('/').slice(-2);
  const orientation = /portrait/i.test(name) ? 'portrait' : 'landscape';
  return name.endsWith('.jpg') ? null : `${takeId}/${orientation}`;
}

const getTakeId = clipKey => clipKey.split('/')[0];

/** Tracks what happened on `device`, independently of the store, and collects the violated invariants. */
export function createOracle(device) {
  const {files, directories, takesDirectory} = device.fileSystem;
  const violations = [];
  const capturedKeys = new Set();
  const savedKeys = new Set();
  /** Clips that may be saved once more. */
  const repeatableKeys = new Set();
  /** Saves that the stored index does not hold yet. */
  const unindexedSaves = new Map();
  const discardedTakeIds = new Set();
  /** Takes that a kill interrupted and that the user has not asked to save. */
  const unansweredTakeIds = new Set();
  let shares = [];
  let indexFaultCount = 0;

  function checkInvariant(isSatisfied, message) {
    if (!isSatisfied) {
      violations.push(message);
    }
  }

  const getUnsavedKeys = () =>
    [...capturedKeys].filter(
      key => !savedKeys.has(key) && !discardedTakeIds.has(getTakeId(key)),
    );

  return {
    violations,
    checkInvariant,
    getIndexFaultCount: () => indexFaultCount,
    recordCapture: path => capturedKeys.add(getClipKey(path)),
    recordDamage: path => capturedKeys.delete(getClipKey(path)),
    recordDiscard: takeId => discardedTakeIds.add(takeId),
    /** Without `takeId`, the consent covers every take. */
    recordConsent(takeId = null) {
      return takeId
        ? unansweredTakeIds.delete(takeId)
        : unansweredTakeIds.clear();
    },
    recordIndexFault: () => indexFaultCount++,
    recordIndexWrite(text) {
      [...unindexedSaves.keys()]
        .filter(assetId => text.includes(`"${assetId}"`))
        .forEach(assetId => unindexedSaves.delete(assetId));
    },
    recordIndexLoss() {
      savedKeys.forEach(key => repeatableKeys.add(key));
      shares = [];
    },
    recordSave(path, assetId) {
      const key = getClipKey(path);
      checkInvariant(
        !savedKeys.has(key) || repeatableKeys.delete(key),
        'a clip is saved twice',
      );
      checkInvariant(
        [...unindexedSaves.values()].every(
          save => save.indexFaultCount < indexFaultCount,
        ),
        'a save precedes the index write of the previous one',
      );
      checkInvariant(
        !unansweredTakeIds.has(getTakeId(key)),
        'a take is recovered without asking',
      );
      savedKeys.add(key);
      unindexedSaves.set(assetId, {key, indexFaultCount});
    },
    /** Returns the function to call when the share sheet closes. */
    recordShare(paths, request) {
      const share = {paths, ...request, expiresAtMs: Infinity};
      shares.push(share);
      return () => (share.expiresAtMs = Date.now() + HOUR_MS);
    },
    recordKill({hasPendingWork, runningTakeId}) {
      if (device.permissions.statuses.microphone === 'granted') {
        unansweredTakeIds.add(runningTakeId);
      }
      unindexedSaves.forEach(({key}) => repeatableKeys.add(key));
      unindexedSaves.clear();
      // A share is remembered across a kill only as far as the index could be written.
      shares = shares.filter(
        share => share.indexFaultCount === indexFaultCount,
      );
      for (const share of shares) {
        if (hasPendingWork || share.expiresAtMs === Infinity) {
          share.expiresAtMs = share.requestedAtMs + HOUR_MS;
        }
      }
    },

    /** Holds after every step. */
    checkFiles() {
      const localKeys = new Set([...files.keys()].map(getClipKey));
      checkInvariant(
        getUnsavedKeys().every(key => localKeys.has(key)),
        'the only copy of a clip is deleted',
      );
      checkInvariant(
        shares
          .filter(({expiresAtMs}) => expiresAtMs > Date.now())
          .every(({paths}) => paths.every(path => files.has(path))),
        'a shared file is deleted too early',
      );
    },
    /** Holds whenever the store is idle. */
    checkRecording(state, recordingState) {
      checkInvariant(
        selectRecordingStatus(state) === recordingState,
        'the store and the recorder disagree about the running take',
      );
    },
    /** Holds whenever the store is idle and no service fails. */
    checkIdleState(state) {
      const activeTakeId = selectActiveTakeId(state);
      const reachableKeys = selectTakesNotInPhotos(state)
        .flatMap(take => take.clips)
        .filter(
          // A partial clip can already have its final name. `checkFinalState` proves that Retry finds it.
          ({fileState, localUri}) =>
            fileState === 'partial' ||
            (fileState === 'ready' &&
              files.has(`${takesDirectory}/${localUri}`)),
        )
        .map(clip => `${clip.takeId}/${clip.orientation}`);
      checkInvariant(
        getUnsavedKeys().every(
          key => reachableKeys.includes(key) || getTakeId(key) === activeTakeId,
        ),
        'a clip is neither in Photos, reachable nor discarded',
      );
      checkInvariant(
        selectTakeEntries(state).every(
          take =>
            take.id === activeTakeId ||
            !['recording', 'paused', 'finalizing'].includes(take.state),
        ),
        'a take stays in a transient state',
      );
      checkInvariant(
        selectRoutes(state).every(
          ({params: {takeId}}) =>
            !takeId ||
            !selectTakeById(state, takeId) === discardedTakeIds.has(takeId) ||
            ![...capturedKeys].some(key => getTakeId(key) === takeId),
        ),
        'an open sheet loses its take',
      );
    },
    /** Holds once every take is answered and every share has expired. */
    checkFinalState(latestTakeId, storedTakeIds) {
      checkInvariant(
        getUnsavedKeys().length === 0,
        'a clip cannot be saved to Photos',
      );
      const takeIds = [...directories.keys()]
        .filter(path => path.startsWith(`${takesDirectory}/`))
        .map(path => path.slice(takesDirectory.length + 1));
      checkInvariant(
        [...takeIds, ...storedTakeIds].every(id => id === latestTakeId),
        'a directory or an entry stays for ever',
      );
    },
  };
}
