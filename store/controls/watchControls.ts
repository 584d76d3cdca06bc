import type {CameraControls} from 'bothways-recorder';
import {shallowEqual} from 'react-redux';
import {getErrorCode} from '../../domain/errors';
import {createCoalescedTask} from '../../helpers/createCoalescedTask';
import {waitForNextFrame} from '../../helpers/waitForNextFrame';
import {
  selectCurrentCandidate,
  selectSession,
  selectSessionStatus,
} from '../camera/selectors';
import type {Session} from '../camera/slice';
import {watchSelector} from '../listeners';
import {toastShown} from '../toast';
import type {AppThunk, RootState} from '../types';
import {
  selectCameraControls,
  selectFocusTarget,
  selectIsTorchOn,
  selectTorchStreamIndex,
} from './selectors';
import {camerasSwitched, torchRefused, type FocusTarget} from './slice';

/** What `session` has received so far. */
type AppliedControls = {
  session: Session | null;
  controlsByStream: CameraControls[];
  focusTarget: FocusTarget | null;
  /** Null until it is sent, because a restored session can relight the torch by itself. */
  isTorchOn: boolean | null;
};

function createAppliedControls(session: Session | null): AppliedControls {
  return {session, controlsByStream: [], focusTarget: null, isTorchOn: null};
}

function selectRunningSession(state: RootState): Session | null {
  return selectSessionStatus(state) === 'running' ? selectSession(state) : null;
}

/** Checked before each call, because the recorder would queue it and apply it to the next session. */
function selectIsSuperseded(
  state: RootState,
  applied: AppliedControls,
): boolean {
  return applied.session !== selectRunningSession(state);
}

function selectCameraIds(state: RootState): string | undefined {
  return selectCurrentCandidate(state)
    ?.streams.map(({camera}) => camera.id)
    .join();
}

function sendControls(
  applied: AppliedControls,
  controlsByStream: CameraControls[],
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {recorder}) => {
    for (const [streamIndex, controls] of controlsByStream.entries()) {
      if (
        !selectIsSuperseded(getState(), applied) &&
        !shallowEqual(controls, applied.controlsByStream[streamIndex])
      ) {
        await recorder.setCameraControls(streamIndex, controls);
        applied.controlsByStream[streamIndex] = controls;
      }
    }
  };
}

function sendFocusAndControls(
  applied: AppliedControls,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {recorder}) => {
    const controlsByStream = selectCameraControls(getState());
    const focusTarget = selectFocusTarget(getState());
    if (focusTarget && focusTarget !== applied.focusTarget) {
      // A locked camera ignores a new point, so any lock is applied after it.
      await dispatch(
        sendControls(
          applied,
          controlsByStream.map(controls => ({
            ...controls,
            isAeAfLocked: false,
          })),
        ),
      );
      if (selectIsSuperseded(getState(), applied)) {
        return;
      }
      await recorder.setFocusPoint(focusTarget.streamIndex, focusTarget.point);
      applied.focusTarget = focusTarget;
    }
    await dispatch(sendControls(applied, controlsByStream));
  };
}

function sendTorch(applied: AppliedControls): AppThunk<Promise<void>> {
  return async (dispatch, getState, {recorder}) => {
    const isTorchOn = selectIsTorchOn(getState());
    const streamIndex = selectTorchStreamIndex(getState());
    if (
      streamIndex < 0 ||
      isTorchOn === applied.isTorchOn ||
      selectIsSuperseded(getState(), applied)
    ) {
      return;
    }
    try {
      await recorder.setTorch(streamIndex, isTorchOn);
      applied.isTorchOn = isTorchOn;
    } catch (error) {
      if (!isTorchOn || getErrorCode(error) !== 'torch/unavailable') {
        throw error;
      }
      // In another mode the cause is temporary, such as heat.
      dispatch(
        torchRefused({
          isPermanent: selectCurrentCandidate(getState())?.mode === 'frontBack',
        }),
      );
      dispatch(toastShown({code: 'camera/torchUnavailable'}));
    }
  };
}

/** Sends changed controls at most once per frame, and all of them again to each new session. */
export function watchControls(): AppThunk {
  return (dispatch, getState) => {
    let applied = createAppliedControls(null);
    const applyControls = createCoalescedTask(async () => {
      const session = selectRunningSession(getState());
      if (session !== applied.session) {
        applied = createAppliedControls(session);
      }
      if (!session) {
        return;
      }
      try {
        await dispatch(sendFocusAndControls(applied));
        await dispatch(sendTorch(applied));
      } catch {
        // A call fails when its session ends. Whatever was not applied is sent again by the next run.
      }
      await waitForNextFrame();
    });
    dispatch(watchSelector(selectCameraIds, () => dispatch(camerasSwitched())));
    dispatch(watchSelector(selectRunningSession, applyControls));
    dispatch(watchSelector(selectCameraControls, applyControls));
    dispatch(watchSelector(selectFocusTarget, applyControls));
    dispatch(watchSelector(selectIsTorchOn, applyControls));
  };
}
