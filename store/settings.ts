import {createAction, createReducer, type Reducer} from '@reduxjs/toolkit';
import {
  createDefaultSettings,
  settingsSchemas,
  type Settings,
} from '../domain/settings';
import type {Services} from '../services/Services';
import {persistFields} from './persistence';
import type {RootState} from './types';

export const settingsChanged =
  createAction<Partial<Settings>>('settings/changed');

export function createSettingsReducer({
  appInfo,
  keyValueStorage,
}: Services): Reducer<Settings> {
  const reducer = createReducer(
    createDefaultSettings(appInfo.defaultContainer),
    builder => {
      builder.addCase(settingsChanged, (settings, {payload}) => {
        Object.assign(settings, payload);
      });
    },
  );
  // A stored choice that is lost can have been an opt-out.
  const fallbacks = {isTelemetryEnabled: false};
  return persistFields(
    'settings',
    reducer,
    settingsSchemas,
    keyValueStorage,
    fallbacks,
  );
}

export function selectSettings(state: RootState): Settings {
  return state.settings;
}
