import {
  createSlice,
  original,
  type PayloadAction,
  type Reducer,
} from '@reduxjs/toolkit';
import {mixed} from 'yup';
import type {Services} from '../../services/Services';
import type {TelemetryEvent} from '../../services/Telemetry';
import {persistFields} from '../persistence';
import type {RootState} from '../types';

/** Oldest first. */
type TelemetryState = {events: TelemetryEvent[]};

const MAX_EVENT_COUNT = 500;

const initialState: TelemetryState = {events: []};

const telemetrySlice = createSlice({
  name: 'telemetry',
  initialState,
  reducers: {
    eventQueued(state, {payload}: PayloadAction<TelemetryEvent>) {
      state.events = [...state.events, payload].slice(-MAX_EVENT_COUNT);
    },
    /** Matches by identity, because a full queue drops its oldest events while a batch is being sent. */
    eventsSent(state, {payload: sentEvents}: PayloadAction<TelemetryEvent[]>) {
      state.events = original(state).events.filter(
        event => !sentEvents.includes(event),
      );
    },
    queueCleared(state) {
      state.events = [];
    },
  },
});

export const {eventQueued, eventsSent, queueCleared} = telemetrySlice.actions;

/** One predicate for the whole queue, because a schema run for each event would delay the camera at launch. */
const eventsSchema = mixed(
  (value): value is TelemetryEvent[] =>
    Array.isArray(value) &&
    value.every(
      event =>
        typeof event?.name === 'string' &&
        typeof event.occurredAt === 'string' &&
        typeof event.properties === 'object',
    ),
).required();

export function createTelemetryReducer({
  keyValueStorage,
}: Services): Reducer<TelemetryState> {
  return persistFields(
    'telemetry',
    telemetrySlice.reducer,
    {events: eventsSchema},
    keyValueStorage,
  );
}

export const selectQueuedEvents = (state: RootState): TelemetryEvent[] =>
  state.telemetry.events;
