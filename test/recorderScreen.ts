import {fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {createFakeDevice} from './fakes/createFakeDevice';
import {advanceTime, launchApp, runAction} from './launchApp';

/** Launches the app with a 390×520 viewfinder, because Jest computes no layout. */
export async function launchRecorder(
  deviceOptions = {},
  prepareServices = undefined,
) {
  const app = await launchApp(createFakeDevice(deviceOptions), prepareServices);
  fireEvent(screen.getByTestId('viewfinder'), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 520}},
  });
  await advanceTime();
  return app;
}

/** Activates a gesture with the first of `events`, and updates it with the rest. */
export async function performGesture(testId, ...events) {
  await runAction(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      {state: State.BEGAN},
      ...events.map(event => ({state: State.ACTIVE, ...event})),
      {...events.at(-1), state: State.END},
    ]),
  );
}

export async function adjustControl(name, actionName) {
  await runAction(() =>
    fireEvent(screen.getByRole('adjustable', {name}), 'accessibilityAction', {
      nativeEvent: {actionName},
    }),
  );
}
