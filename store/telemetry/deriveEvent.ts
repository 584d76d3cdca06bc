import type {UnknownAction} from '@reduxjs/toolkit';
import type {Take, TakeState} from '../../domain/take/types';
import type {TelemetryEvent} from '../../services/Telemetry';
import {selectCapabilities, selectSession} from '../camera/selectors';
import {sessionFailed, sessionRejected} from '../camera/slice';
import {requestEnded} from '../entitlement/billingSlice';
import {selectProStatus} from '../entitlement/slice';
import {screenOpened} from '../navigation';
import {appLaunched} from '../system';
import {selectTakeById} from '../takes/selectors';
import {takeStored} from '../takes/slice';
import type {RootState} from '../types';

type EventContent = Omit<TelemetryEvent, 'occurredAt'>;

const OUTCOME_STATES: TakeState[] = [
  'saved',
  'savedLocalOnly',
  'recoverable',
  'failed',
];

function createLaunchEvent(state: RootState): EventContent {
  const capabilities = selectCapabilities(state);
  return {
    name: 'appLaunched',
    properties: {
      proStatus: selectProStatus(state),
      multiCam: capabilities?.multiCam ?? false,
      frontBackSupported: capabilities?.frontBackSupported ?? false,
      logSupported: capabilities?.logSupported ?? false,
    },
  };
}

function createSessionFailureEvent(
  cause: string,
  state: RootState,
): EventContent {
  const {candidate} = selectSession(state);
  return {
    name: 'sessionFailed',
    properties: {
      cause,
      ...(candidate && {
        mode: candidate.mode,
        resolution: candidate.resolution,
        fps: candidate.fps,
      }),
    },
  };
}

function createTakeEvent(take: Take): EventContent {
  const {resolution, fps, bitratePreset, codec, downgradeReason} =
    take.effectiveFormat;
  return {
    name: 'takeStateChanged',
    properties: {
      state: take.state,
      mode: take.mode,
      timelapse: take.timelapse,
      resolution,
      fps,
      bitratePreset,
      codec,
      // An exact duration could be matched with a published clip.
      durationMinutes: Math.ceil(take.durationMs / 60_000),
      hasDroppedFrames: take.droppedFrameCount > 0,
      ...(downgradeReason && {downgradeReason}),
      ...(take.errorCode && {errorCode: take.errorCode}),
    },
  };
}

/** Every property is listed here by name, so that no id, path or disk figure can reach an event. */
export function deriveEvent(
  action: UnknownAction,
  previousState: RootState,
): EventContent | null {
  if (appLaunched.match(action)) {
    return createLaunchEvent(previousState);
  }
  if (sessionRejected.match(action)) {
    return createSessionFailureEvent('rejected', previousState);
  }
  if (sessionFailed.match(action)) {
    return createSessionFailureEvent(action.payload, previousState);
  }
  if (screenOpened.match(action) && action.payload.name === 'Paywall') {
    return {
      name: 'paywallOpened',
      properties: {feature: action.payload.params.feature ?? 'none'},
    };
  }
  if (requestEnded.match(action)) {
    const {kind, status} = action.payload;
    return {name: 'billingRequestEnded', properties: {kind, status}};
  }
  if (takeStored.match(action)) {
    const take = action.payload;
    const isNewOutcome =
      OUTCOME_STATES.includes(take.state) &&
      take.deleteAfter === null &&
      take.state !== selectTakeById(previousState, take.id)?.state;
    return isNewOutcome ? createTakeEvent(take) : null;
  }
  return null;
}
