import {render, screen, within} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {closeScreen, openScreen, selectRoutes} from '../store/navigation';
import {createFakeDevice} from '../test/fakes/createFakeDevice';
import {createFakeServices} from '../test/fakes/createFakeServices';
import {advanceTime, pressControl, runAction} from '../test/launchApp';
import {startApp} from './startApp';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: {x: 0, y: 0, width: 390, height: 844},
    insets: {top: 47, bottom: 34, left: 0, right: 0},
  },
}));

const SETTINGS = {name: 'Settings', params: {}};
const PAYWALL = {name: 'Paywall', params: {feature: null}};
const LATEST_TAKE = {name: 'LatestTake', params: {takeId: null}};
const PLAYER = {name: 'Player', params: {takeId: 'a', orientation: 'portrait'}};

let store;
let emitAppLaunched;
let showModal;
let push;

function runEntryPoint() {
  store = startApp(createFakeServices(createFakeDevice()));
}

/** Reports the launch before it renders, because the Mock keeps the previous test's layout until a root is set. */
async function showWindow() {
  render(<ApplicationMock entryPoint={emitAppLaunched} />);
  await advanceTime();
}

async function launchApp() {
  runEntryPoint();
  await showWindow();
}

const dispatchAction = action => runAction(() => store.dispatch(action));
const getScreenNames = () =>
  selectRoutes(store.getState()).map(({name}) => name);
const getVisibleScreen = () =>
  within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
const getLastComponent = command => command.mock.lastCall.at(-1).component;
const queryRecordButton = () =>
  getVisibleScreen().queryByRole('button', {name: 'Record'});

beforeEach(() => {
  jest.useFakeTimers();
  mockNativeComponents();
  jest
    .spyOn(Navigation.events(), 'registerAppLaunchedListener')
    .mockImplementation(listener => (emitAppLaunched = listener));
  showModal = jest.spyOn(Navigation, 'showModal');
  push = jest.spyOn(Navigation, 'push');
});

afterEach(() => jest.restoreAllMocks());

test('launches into the Recorder', async () => {
  await launchApp();
  expect(queryRecordButton()).toBeOnTheScreen();
});

test('pushes Settings', async () => {
  await launchApp();
  await pressControl('Settings');
  expect(
    getVisibleScreen().getByRole('header', {name: 'Settings'}),
  ).toBeOnTheScreen();
});

test('shows a sheet on a transparent background', async () => {
  await launchApp();
  await dispatchAction(openScreen(LATEST_TAKE));
  expect(getLastComponent(showModal).options).toMatchObject({
    modalPresentationStyle: 'overFullScreen',
    layout: {componentBackgroundColor: 'transparent'},
  });
});

test('hides the status bar over the Player', async () => {
  await launchApp();
  await dispatchAction(openScreen(PLAYER));
  expect(getLastComponent(showModal).options.statusBar).toEqual({
    visible: false,
  });
});

test('hides a covered screen from screen readers', async () => {
  await launchApp();
  await dispatchAction(openScreen(PAYWALL));
  expect(screen.queryByRole('button', {name: 'Record'})).toBeNull();
});

test.each([SETTINGS, PAYWALL, LATEST_TAKE])(
  'returns to the Recorder when $name closes',
  async route => {
    await launchApp();
    await dispatchAction(openScreen(route));
    await dispatchAction(closeScreen(route.name));
    expect(getScreenNames()).toEqual([]);
    expect(queryRecordButton()).toBeOnTheScreen();
  },
);

test('notices a screen that the system pops', async () => {
  await launchApp();
  await dispatchAction(openScreen(SETTINGS));
  await runAction(() => Navigation.pop(getLastComponent(push).id));
  expect(getScreenNames()).toEqual([]);
});

test('notices a modal that the system dismisses', async () => {
  await launchApp();
  await dispatchAction(openScreen(PAYWALL));
  await runAction(() =>
    Navigation.dismissModal(getLastComponent(showModal).id),
  );
  expect(getScreenNames()).toEqual([]);
});

test('notices a close whose view stays mounted', async () => {
  await launchApp();
  await dispatchAction(openScreen(PAYWALL));
  jest.spyOn(Navigation, 'dismissModal').mockResolvedValue('');
  await dispatchAction(closeScreen('Paywall'));
  expect(getScreenNames()).toEqual([]);
  expect(getVisibleScreen().queryAllByRole('button')).toEqual([]);
});

test.each([SETTINGS, LATEST_TAKE])(
  'closes $name under a modal',
  async route => {
    await launchApp();
    await dispatchAction(openScreen(route));
    await dispatchAction(openScreen(PAYWALL));
    await dispatchAction(closeScreen(route.name));
    expect(getScreenNames()).toEqual(['Paywall']);
    expect(queryRecordButton()).toBeNull();
  },
);

test('closes a screen once after a double tap', async () => {
  await launchApp();
  await dispatchAction(openScreen(SETTINGS));
  const pop = jest.spyOn(Navigation, 'pop');
  await runAction(() => {
    store.dispatch(closeScreen('Settings'));
    store.dispatch(closeScreen('Settings'));
  });
  expect(pop).toHaveBeenCalledTimes(1);
});

test('holds a screen back until the root is set', async () => {
  runEntryPoint();
  await dispatchAction(openScreen(PAYWALL));
  expect(showModal).not.toHaveBeenCalled();
  await showWindow();
  expect(getScreenNames()).toEqual(['Paywall']);
  expect(queryRecordButton()).toBeNull();
});

test('returns to the Recorder when the activity is recreated', async () => {
  await launchApp();
  await dispatchAction(openScreen(SETTINGS));
  await runAction(emitAppLaunched);
  expect(getScreenNames()).toEqual([]);
  expect(queryRecordButton()).toBeOnTheScreen();
});

test('reopens a screen that was requested while no activity existed', async () => {
  await launchApp();
  showModal.mockReturnValueOnce(new Promise(() => {}));
  await dispatchAction(openScreen(PAYWALL));
  await runAction(emitAppLaunched);
  await dispatchAction(openScreen(PAYWALL));
  await advanceTime(5000);
  expect(getScreenNames()).toEqual(['Paywall']);
  expect(queryRecordButton()).toBeNull();
});

test('opens screens after an activity was destroyed before its root was set', async () => {
  await launchApp();
  jest.spyOn(Navigation, 'setRoot').mockReturnValueOnce(new Promise(() => {}));
  await runAction(emitAppLaunched);
  await dispatchAction(openScreen(SETTINGS));
  await runAction(emitAppLaunched);
  await dispatchAction(openScreen(PAYWALL));
  await advanceTime(5000);
  expect(getLastComponent(showModal).name).toBe('Paywall');
});
