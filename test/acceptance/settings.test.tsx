import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {launchApp, pressControl, runAction} from '../launchApp';

test('check 1: denying the camera on first launch offers Open Settings and blocks recording', async () => {
  const device = createFakeDevice({
    permissions: {
      camera: 'notRequested',
      microphone: 'notRequested',
      photos: 'notRequested',
    },
  });
  device.permissions.promptAnswer = 'denied';
  const {recorder} = await launchApp(device);

  await runAction(() => fireEvent.press(screen.getByHintText('Camera')));
  await pressControl('Open Settings');
  await pressControl('Continue');

  expect(device.permissions.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
  expect(screen.queryByRole('button', {name: 'Record'})).toBeNull();
  expect(recorder.sessionConfig).toBeNull();
});

test('check 6: a free user taps 4K, buys Pro and records in 4K without a restart', async () => {
  await launchApp();
  await pressControl('Settings');

  await pressControl('4K', 'radio');
  expect(screen.getByText('Record both formats in 4K.')).toBeOnTheScreen();
  await pressControl('Buy for $9.99');

  expect(screen.getByRole('radio', {name: '4K'})).toBeChecked();
  await pressControl('Back');
  expect(
    screen.getByRole('button', {name: '4K30 · HEVC · MOV · Standard'}),
  ).toBeOnTheScreen();
});

test('check 7: 4K60 Max in MP4 shows the estimate of the formula and its format chip', async () => {
  const device = createFakeDevice({isPro: true});
  device.fileSystem.capacityBytes = 64e9;
  await launchApp(device);
  await pressControl('1080p30 · HEVC · MOV · Standard');
  expect(screen.getByText('64 GB free · 240 MB/min')).toBeOnTheScreen();

  await pressControl('4K', 'radio');
  await pressControl('60', 'radio');
  await pressControl('Max Quality', 'radio');
  await pressControl('MP4', 'radio');

  expect(
    screen.getByText('2160×3840 and 3840×2160 · 256 Mbps each'),
  ).toBeOnTheScreen();
  expect(screen.getByText('About 16.7 min left')).toBeOnTheScreen();
  await pressControl('Back');
  expect(
    screen.getByRole('button', {name: '4K60 · HEVC · MP4 · Max'}),
  ).toBeOnTheScreen();
});

test.each([
  ['Dual Rear', true],
  ['Front + Back', true],
  ['Dual Rear', false],
])(
  'check 9: in %s the log toggle is disabled with the single-lens reason (isPro: %s)',
  async (mode, isPro) => {
    await launchApp(createFakeDevice({isPro, settings: {logEnabled: true}}));
    await pressControl(mode, 'radio');
    await pressControl('Settings');

    const toggle = screen.getByRole('switch', {name: 'Log profile'});
    expect(toggle).toBeDisabled();
    expect(toggle).not.toBeChecked();
    expect(toggle).toHaveTextContent(/Log requires single-lens mode\./);
  },
);
