import {createRetryingTask} from '../../helpers/createRetryingTask';
import type {Telemetry} from '../../services/Telemetry';
import {addAppListener, watchSelector} from '../listeners';
import {selectIsTakeActive} from '../recording/slice';
import {selectSettings} from '../settings';
import {selectIsOnline} from '../system';
import type {AppThunk, RootState} from '../types';
import {deriveEvent} from './deriveEvent';
import {
  eventQueued,
  eventsSent,
  queueCleared,
  selectQueuedEvents,
} from './slice';

const BATCH_SIZE = 50;
const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;
const HOUR_MS = 60 * 60_000;

const selectIsEnabled = (state: RootState): boolean =>
  selectSettings(state).isTelemetryEnabled;

function selectShouldSend(state: RootState): boolean {
  return (
    selectIsEnabled(state) &&
    selectIsOnline(state) &&
    !selectIsTakeActive(state) &&
    selectQueuedEvents(state).length > 0
  );
}

/** An exact time could be matched with the name of a published clip. */
function getCurrentHour(): string {
  return new Date(Math.floor(Date.now() / HOUR_MS) * HOUR_MS).toISOString();
}

function collectEvents(): AppThunk {
  return (dispatch, _getState, {appInfo}) => {
    dispatch(
      addAppListener({
        // An effect costs an AbortController and several promises, and a slider dispatches on every frame.
        predicate: (action, state, previousState) =>
          selectIsEnabled(state) && deriveEvent(action, previousState) !== null,
        effect: (action, {getOriginalState}) => {
          const event = deriveEvent(action, getOriginalState());
          if (event) {
            dispatch(
              eventQueued({
                name: event.name,
                occurredAt: getCurrentHour(),
                properties: {...event.properties, appVersion: appInfo.version},
              }),
            );
          }
        },
      }),
    );
  };
}

function deliverEvents(telemetry: Telemetry): AppThunk {
  return (dispatch, getState) => {
    let failureCount = 0;
    async function sendQueue(): Promise<void> {
      while (selectShouldSend(getState())) {
        const batch = selectQueuedEvents(getState()).slice(0, BATCH_SIZE);
        await telemetry.sendEvents(batch);
        dispatch(eventsSent(batch));
        failureCount = 0;
      }
    }
    function getNextDelayMs(): number {
      const delayMs = FIRST_RETRY_DELAY_MS * 2 ** failureCount;
      failureCount += 1;
      return Math.min(delayMs, MAX_RETRY_DELAY_MS);
    }
    const requestDelivery = createRetryingTask(sendQueue, getNextDelayMs);
    dispatch(watchSelector(selectShouldSend, requestDelivery));
  };
}

/** Dispatch it before `appLaunched`, which is its first event. */
export function watchTelemetry(): AppThunk {
  return (dispatch, _getState, {telemetry}) => {
    dispatch(
      watchSelector(selectIsEnabled, isEnabled => {
        if (!isEnabled || !telemetry) {
          dispatch(queueCleared());
        }
      }),
    );
    if (telemetry) {
      dispatch(collectEvents());
      dispatch(deliverEvents(telemetry));
    }
  };
}
