import {getErrorCode} from '../../domain/errors';
import {getSessionKey} from '../../domain/format/planSessions';
import type {
  DowngradeReason,
  SessionCandidate,
} from '../../domain/format/types';
import {createCoalescedTask} from '../../helpers/createCoalescedTask';
import {addAppListener, watchSelector} from '../listeners';
import {selectIsScreenOpen, selectTopScreen} from '../navigation';
import {selectIsGateVisible} from '../permissions';
import {selectIsTakeActive} from '../recording/slice';
import {appForegrounded, selectIsForeground} from '../system';
import {toastShown} from '../toast';
import type {AppThunk, RootState} from '../types';
import {
  selectCurrentPlan,
  selectNextCandidate,
  selectNextSessionKey,
  selectSession,
  selectSessionStatus,
} from './selectors';
import {
  deviceOrientationChanged,
  hardwareLoaded,
  sessionAvailabilityChanged,
  sessionConfigured,
  sessionFailed,
  sessionRejected,
  sessionReleased,
  sessionRequested,
  thermalStateChanged,
} from './slice';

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

export function restartSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadHardware());
    if (
      !selectIsTakeActive(getState()) &&
      selectSession(getState()).status !== 'running'
    ) {
      dispatch(sessionReleased());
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

/** Shows a toast for each new downgrade, once the Recorder is on top and the session has started. */
function watchDowngrades(): AppThunk {
  let announcedReasons: DowngradeReason[] = [];
  return dispatch =>
    dispatch(
      watchSelector(
        state =>
          selectTopScreen(state) === 'Home' &&
          selectSessionStatus(state) === 'running'
            ? selectCurrentPlan(state)
            : null,
        plan => {
          if (!plan) {
            return;
          }
          const reason = plan.downgradeReasons.find(
            item => !announcedReasons.includes(item),
          );
          announcedReasons = plan.downgradeReasons;
          if (reason) {
            dispatch(
              toastShown({
                code: 'format/downgraded',
                reason,
                format: plan.effectiveFormat,
              }),
            );
          }
        },
      ),
    );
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
    dispatch(
      addAppListener({
        actionCreator: appForegrounded,
        effect: () => dispatch(resynchronizeSession()),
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
