// The entry point of debug builds, selected by ReactNativeDelegate.swift and MainApplication.kt.
import '../app/polyfills';
import {startApp} from '../app/startApp';
import {createDeviceServices} from '../services/device/createDeviceServices';
import {createFakeBilling} from './createFakeBilling';
import {createFakeTelemetry} from './createFakeTelemetry';

startApp({
  ...createDeviceServices(),
  billing: createFakeBilling(),
  telemetry: createFakeTelemetry(),
});
