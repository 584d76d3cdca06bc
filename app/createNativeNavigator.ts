import {Navigation, type Layout} from 'react-native-navigation';
import {waitWithTimeout} from '../helpers/waitWithTimeout';
import type {Navigator, Route, ScreenName} from '../services/Navigator';
import {defaultOptions, presentationOptions} from './navigationOptions';
import {presentations} from './presentations';

type NativeNavigator = Navigator & {
  /** Shows `Home` in each new native window. `onScreenClosed` reports every close, whatever its cause. */
  start(onScreenClosed: (name: ScreenName) => void): void;
};

const STACK_ID = 'stack';

/** The library never settles a command that the system drops, as when Android has destroyed the activity. */
const COMMAND_TIMEOUT_MS = 3000;

function waitForCommand(command: Promise<unknown>): Promise<void> {
  return new Promise((resolve, reject) => {
    waitWithTimeout(command, COMMAND_TIMEOUT_MS, resolve).then(
      () => resolve(),
      reject,
    );
  });
}

export function createNativeNavigator(): NativeNavigator {
  /** Each opening has its own id, so a late event of a closed screen cannot close its successor. */
  const componentIds = new Map<ScreenName, string>();
  let layoutCount = 0;
  let reportClosed: (name: ScreenName) => void;
  let resolveFirstRoot: (root: Promise<unknown>) => void;
  let rootReady = new Promise<unknown>(resolve => {
    resolveFirstRoot = resolve;
  });
  let lastCommand: Promise<unknown> = Promise.resolve();

  /** Commands wait for the root and run one at a time, because iOS ignores a transition during another one. */
  function enqueueCommand(runCommand: () => Promise<unknown>): Promise<void> {
    const command = lastCommand
      .then(() => rootReady)
      .then(() => waitForCommand(runCommand()));
    lastCommand = Promise.allSettled([command]);
    return command;
  }

  function createLayout(route: Route, id: string): Layout<{route: Route}> {
    const options = presentationOptions[presentations[route.name]];
    return {component: {id, name: route.name, passProps: {route}, options}};
  }

  function createComponentId(name: ScreenName): string {
    layoutCount += 1;
    return `${name}-${layoutCount}`;
  }

  function handleClosed({componentId}: {componentId: string}): void {
    for (const [name, id] of componentIds) {
      if (id === componentId) {
        componentIds.delete(name);
        reportClosed(name);
      }
    }
  }

  /** Runs again, with the same store, when Android recreates the activity. The earlier screens are then gone. */
  function handleAppLaunched(): void {
    componentIds.forEach(componentId => handleClosed({componentId}));
    Navigation.setDefaultOptions(defaultOptions);
    const home = createLayout(
      {name: 'Home', params: {}},
      createComponentId('Home'),
    );
    rootReady = waitForCommand(
      Navigation.setRoot({root: {stack: {id: STACK_ID, children: [home]}}}),
    );
    resolveFirstRoot(rootReady);
  }

  return {
    start(onScreenClosed) {
      reportClosed = onScreenClosed;
      Navigation.events().registerModalDismissedListener(handleClosed);
      Navigation.events().registerScreenPoppedListener(handleClosed);
      Navigation.events().registerAppLaunchedListener(handleAppLaunched);
    },
    openScreen(route) {
      componentIds.delete(route.name);
      return enqueueCommand(() => {
        const componentId = createComponentId(route.name);
        componentIds.set(route.name, componentId);
        const layout = createLayout(route, componentId);
        return presentations[route.name] === 'stack'
          ? Navigation.push(STACK_ID, layout)
          : Navigation.showModal(layout);
      });
    },
    closeScreen: name =>
      enqueueCommand(async () => {
        const componentId = componentIds.get(name);
        if (componentId === undefined) {
          return;
        }
        await (presentations[name] === 'stack'
          ? Navigation.pop(componentId)
          : Navigation.dismissModal(componentId));
        handleClosed({componentId});
      }),
  };
}
