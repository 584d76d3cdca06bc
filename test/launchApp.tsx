import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {StackNavigator} from '../dev/StackNavigator';
import {createAppStore} from '../store/store';
import {createFakeDevice, createFakeServices} from './fakes/createFakeDevice';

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

/**
 * Starts the whole app on `device`, with fake timers. Calling it again with the
 * same device stands for a killed process and a relaunch.
 */
export async function launchApp(
  device = createFakeDevice(),
  prepareServices = _services => {},
) {
  jest.useFakeTimers({now: Date.now()});
  const services = createFakeServices(device);
  prepareServices(services);
  const store = createAppStore(services);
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
