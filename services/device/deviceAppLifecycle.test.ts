import {AppState, DeviceEventEmitter, Platform} from 'react-native';
import {ACTIVITY_STOPPED_EVENT, deviceAppLifecycle} from './deviceAppLifecycle';

/** Returns the values reported for `events`: app states, or the activity's stop. */
function collectReports(platform, events) {
  jest.replaceProperty(Platform, 'OS', platform);
  const reports = [];
  deviceAppLifecycle.addForegroundListener(value => reports.push(value));
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  for (const event of events) {
    if (event === ACTIVITY_STOPPED_EVENT) {
      DeviceEventEmitter.emit(event);
    } else {
      emitAppState(event);
    }
  }
  return reports;
}

test('reports leaving and returning on iOS', () => {
  const events = ['inactive', 'background', 'active'];
  expect(collectReports('ios', events)).toEqual([false, true]);
});

test('reports only the end of a system overlay on iOS', () => {
  expect(collectReports('ios', ['inactive', 'active'])).toEqual([true]);
});

test('reports leaving and returning on Android', () => {
  const events = ['background', ACTIVITY_STOPPED_EVENT, 'active'];
  expect(collectReports('android', events)).toEqual([false, true]);
});

test('reports only the end of a system overlay on Android', () => {
  expect(collectReports('android', ['background', 'active'])).toEqual([true]);
});
