import {getErrorCode} from '../../domain/errors';
import {getSessionKey} from '../../domain/format/planSessions';
import type {CaptureMode, SessionCandidate} from '../../domain/format/types';
import {createCoalescedTask} from '../../helpers/createCoalescedTask';
import {addAppListener, watchSelector} from '../listeners';
import {selectIsScreenOpen} from '../navigation';
import {selectHasCaptureAccess, selectIsGateVisible} from '../permissions';
import {selectIsTakeActive} from '../recording/slice';
import {settingsChanged} from '../settings';
import {selectIsForeground, watchForeground} from '../system';
import type {AppThunk, RootState} from '../types';
import {
  selectNextCandidate,
  selectNextSessionKey,
  selectSession,
} from './selectors';
import {
  deviceOrientationChanged,
  hardwareLoaded,
  rejectionsCleared,
  sessionAvailabilityChanged,
  sessionConfigured,
  sessionFailed,
  sessionRejected,
  sessionReleased,
  sessionRequested,
  thermalStateChanged,
} from './slice';
import {watchDowngrades} from './watchDowngrades';

const NEXT_CANDIDATE_CODES = ['session/unsupported', 'session/costExceeded'];

/** The player takes over the audio session, so the camera is released during playback. */
function selectShouldRunSession(state: RootState): boolean {
  return (
    selectIsForeground(state) &&
    !selectIsGateVisible(state) &&
    !selectIsScreenOpen(state, 'Player')
  );
}

/** A running take keeps its session. */
function selectIsSessionOutdated(state: RootState): boolean {
  const expectedKey = selectShouldRunSession(state)
    ? selectNextSessionKey(state)
    : null;
  return !selectIsTakeActive(state) && selectSession(state).key !== expectedKey;
}

function configureSession(
  candidate: SessionCandidate,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {recorder}) => {
    dispatch(sessionRequested(candidate));
    try {
      const {streamSizes} = await recorder.configureSession(candidate.config);
      dispatch(sessionConfigured(streamSizes));
    } catch (error) {
      const code = getErrorCode(error);
      if (NEXT_CANDIDATE_CODES.includes(code)) {
        dispatch(sessionRejected(getSessionKey(candidate.config)));
      } else {
        dispatch(
          sessionFailed(
            code === 'session/cameraUnavailable' ? 'unavailable' : 'failed',
          ),
        );
      }
    }
  };
}

function updateSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {recorder}) => {
    if (!selectIsSessionOutdated(getState())) {
      return;
    }
    const candidate = selectNextCandidate(getState());
    if (candidate && selectShouldRunSession(getState())) {
      await dispatch(configureSession(candidate));
    } else {
      dispatch(sessionReleased());
      await recorder.releaseSession();
    }
  };
}

/** Waits for `rehydration` before it stores the result, which the cached capabilities would otherwise overwrite. */
export function loadHardware(
  rehydration?: Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {recorder}) => {
    try {
      const [hardware] = await Promise.all([
        recorder.getHardwareInfo(),
        rehydration,
      ]);
      dispatch(hardwareLoaded(hardware));
    } catch {
      dispatch(sessionFailed('failed'));
    }
  };
}

/** A released session is outdated, so `watchSession` configures it again. */
function resetFailedSession(): AppThunk {
  return (dispatch, getState) => {
    const {status} = selectSession(getState());
    if (
      (status === 'unavailable' || status === 'failed') &&
      !selectIsTakeActive(getState())
    ) {
      dispatch(sessionReleased());
    }
  };
}

export function restartSession(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(loadHardware());
    dispatch(resetFailedSession());
  };
}

/** Retries a mode whose sessions were all rejected, because the cause can be temporary, such as a camera in use. */
export function chooseMode(mode: CaptureMode): AppThunk {
  return (dispatch, getState) => {
    dispatch(settingsChanged({lastMode: mode}));
    if (selectNextCandidate(getState())?.mode !== mode) {
      dispatch(rejectionsCleared());
    }
  };
}

/** Events can be missed while the app is suspended. */
function resynchronizeSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {recorder}) => {
    const session = selectSession(getState());
    const {thermalState, deviceOrientation, sessionState} =
      await recorder.getRecorderState();
    dispatch(thermalStateChanged(thermalState));
    dispatch(deviceOrientationChanged(deviceOrientation));
    const isSettled =
      session === selectSession(getState()) && session.status !== 'starting';
    if (
      isSettled &&
      sessionState !== 'running' &&
      !selectIsTakeActive(getState())
    ) {
      dispatch(sessionReleased());
    }
  };
}

/** Keeps the native session equal to the planner's best candidate. */
export function watchSession(): AppThunk {
  return (dispatch, _getState, {recorder}) => {
    recorder.onThermal(({state}) => {
      dispatch(thermalStateChanged(state));
    });
    recorder.onDeviceOrientation(({orientation}) => {
      dispatch(deviceOrientationChanged(orientation));
    });
    recorder.onSessionState(({state}) => {
      dispatch(sessionAvailabilityChanged(state === 'running'));
    });
    dispatch(watchForeground(() => dispatch(resynchronizeSession())));
    // Android hides some camera characteristics until the camera permission is granted.
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          selectHasCaptureAccess(state) &&
          !selectHasCaptureAccess(previousState),
        effect: () => dispatch(loadHardware()),
      }),
    );
    dispatch(watchDowngrades());
    dispatch(
      watchSelector(
        selectIsSessionOutdated,
        createCoalescedTask(() => dispatch(updateSession())),
      ),
    );
  };
}
