// The entry point of release builds.
import './app/polyfills';
import {TELEMETRY_ENDPOINT} from './app/config';
import {startApp} from './app/startApp';
import {createDeviceServices} from './services/device/createDeviceServices';
import {createHttpTelemetry} from './services/device/createHttpTelemetry';
import {createStoreBilling} from './services/device/createStoreBilling';

startApp({
  ...createDeviceServices(),
  billing: createStoreBilling(),
  telemetry: TELEMETRY_ENDPOINT
    ? createHttpTelemetry(TELEMETRY_ENDPOINT)
    : null,
});
