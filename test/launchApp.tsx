import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {StackNavigator} from '../dev/StackNavigator';
import {createFakeDevice} from './fakes/createFakeDevice';
import {startProcess} from './startProcess';

const INSETS = {top: 47, bottom: 34, left: 0, right: 0};

/** Advances the fake timers and runs the promises and renders that follow. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, such as a device event, and lets the app react. */
export async function runAction(action: () => unknown) {
  await act(async () => {
    action();
  });
  await advanceTime();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

/** Like `startProcess`, and renders the whole app. */
export async function launchApp(
  device = createFakeDevice(),
  prepareServices = undefined,
) {
  const {services, store} = startProcess(device, prepareServices);
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <StackNavigator
        stack={services.navigator}
        services={services}
        store={store}
      />
    </SafeAreaInsetsContext>,
  );
  await advanceTime();
  return {...services, device, store};
}

export async function recordTake(app, durationMs = 10_000) {
  await pressControl('Record');
  await runAction(() => app.recorder.captureFor(durationMs));
  await pressControl('Stop');
}
