import {fireEvent, screen} from '@testing-library/react-native';
import {selectSettings} from '../../store/settings';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {launchApp, pressControl, runAction} from '../../test/launchApp';

async function openSettings(options = {}, overrides = {}) {
  const app = await launchApp({...createFakeDevice(options), ...overrides});
  await pressControl('Settings');
  return {...app, getSettings: () => selectSettings(app.store.getState())};
}

const getRadio = name => screen.getByRole('radio', {name});
const getLogToggle = () => screen.getByRole('switch', {name: 'Log profile'});

test('a change reaches the camera at once', async () => {
  const {recorder} = await openSettings();
  await pressControl('Stabilisation', 'switch');
  expect(recorder.sessionConfig.isStabilizationEnabled).toBe(false);
});

test('a downgrade is explained', async () => {
  await openSettings({
    fixture: 'androidFlagship',
    isPro: true,
    settings: {lastMode: 'frontBack', resolution: '4k'},
  });
  expect(
    screen.getByText('Dual 4K not sustained; using 1080p.'),
  ).toBeOnTheScreen();
});

test('an upscaled clip is named with its factor', async () => {
  await openSettings({isPro: true, settings: {resolution: '4k'}});
  expect(screen.getByText(/clip is enlarged/)).toHaveTextContent(
    /^The landscape clip is enlarged 1\.78×/,
  );
});

test('the preset bitrates stop at the limit of the encoder', async () => {
  await openSettings({fixture: 'androidBasic'});
  expect(getRadio('Max Quality')).toHaveTextContent(/20 Mbps/);
});

test('4K is not offered for sale on a phone that cannot record it', async () => {
  await openSettings({fixture: 'androidBasic'});
  expect(getRadio('4K')).toBeDisabled();
});

test('closing the Paywall without a purchase changes nothing', async () => {
  const {getSettings} = await openSettings();
  await pressControl('High Quality', 'radio');
  await pressControl('Close');
  expect(getSettings().bitratePreset).toBe('standard');
});

describe("a free user's stored Pro choices", () => {
  const settings = {resolution: '4k', bitratePreset: 'max', logEnabled: true};

  test('are not shown as selected', async () => {
    await openSettings({settings});
    expect(getRadio('1080p')).toBeChecked();
    expect(getRadio('Standard')).toBeChecked();
    expect(getLogToggle()).not.toBeChecked();
  });

  test('survive a tap on the free values that stand in for them', async () => {
    const {getSettings} = await openSettings({settings});
    await pressControl('1080p', 'radio');
    await pressControl('Standard', 'radio');
    expect(getSettings()).toMatchObject(settings);
  });

  test('can be dropped on request', async () => {
    const {getSettings} = await openSettings({settings});
    await pressControl('Keep the free settings');
    expect(getSettings()).toMatchObject({
      resolution: '1080p',
      bitratePreset: 'standard',
      logEnabled: false,
    });
  });
});

describe('the log toggle', () => {
  test.each([
    ['iphonePro', /Apple Log/],
    ['androidFlagship', /10-bit HLG/],
  ])('on %s names the profile %s', async (fixture, name) => {
    await openSettings({fixture});
    expect(getLogToggle()).toHaveTextContent(name);
  });

  test.each([
    [{fixture: 'iphone13Mini'}, 'Log is not supported on this device.'],
    [{settings: {lastCamera: 'front'}}, 'Log is not supported on this camera.'],
    [
      {isPro: true, settings: {fps: 60}},
      'Log is not available at 1080p and 60 fps with these settings.',
    ],
  ])('with %j gives its reason and no Pro badge', async (options, reason) => {
    await openSettings(options);
    expect(getLogToggle()).toBeDisabled();
    expect(getLogToggle()).toHaveTextContent(`Log profile${reason}`);
  });

  test('reveals the LUT settings', async () => {
    await openSettings({isPro: true});
    expect(screen.queryByText('Bake LUT')).toBeNull();
    await pressControl('Log profile', 'switch');
    expect(screen.getByText('Bake LUT')).toBeOnTheScreen();
  });
});

test('the time-lapse interval is explained in playback time', async () => {
  await openSettings();
  await runAction(() =>
    fireEvent(
      screen.getByRole('adjustable', {name: 'Time-lapse interval'}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'increment'}},
    ),
  );
  expect(
    screen.getByText('45× speed: 7.5 min plays back in 10 s.'),
  ).toBeOnTheScreen();
});

test('Restore Purchases shows its result', async () => {
  const {billing} = await openSettings();
  billing.isOwned = true;
  await pressControl('Restore Purchases');
  expect(screen.getByText('Your purchase is restored.')).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with isPro %s the watermark row has %i Remove buttons',
  async (isPro, buttonCount) => {
    await openSettings({isPro});
    expect(screen.queryAllByRole('button', {name: 'Remove'})).toHaveLength(
      buttonCount,
    );
  },
);

test('the diagnostics switch is stored', async () => {
  const {getSettings} = await openSettings();
  await pressControl('Share diagnostics', 'switch');
  expect(getSettings().isTelemetryEnabled).toBe(false);
});

test('the diagnostics switch is off without an endpoint', async () => {
  await openSettings({}, {telemetry: null});
  expect(
    screen.getByRole('switch', {name: 'Share diagnostics'}),
  ).not.toBeChecked();
});

test('the screen keeps a native view for the VoiceOver escape gesture', async () => {
  await openSettings();
  const [view] = screen.root.findAll(({props}) => props.onAccessibilityEscape);
  expect(view.props.collapsable).toBe(false);
});
