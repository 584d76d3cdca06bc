import {fireEvent, screen} from '@testing-library/react-native';
import {createDeferred} from '../../test/createDeferred';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {launchApp, pressControl, runAction} from '../../test/launchApp';

const launchWithPermissions = permissions =>
  launchApp(createFakeDevice({permissions}));
const pressGrant = name =>
  runAction(() => fireEvent.press(screen.getByHintText(name)));

test('the camera and the microphone are enough to continue', async () => {
  await launchWithPermissions({
    camera: 'notRequested',
    microphone: 'notRequested',
    photos: 'denied',
  });
  await pressGrant('Camera');
  await pressGrant('Microphone');
  await pressControl('Continue');
  expect(screen.getByRole('button', {name: 'Record'})).toBeOnTheScreen();
});

test('access that is granted in the system settings shows on return', async () => {
  const app = await launchWithPermissions({camera: 'denied'});
  app.permissions.statuses.camera = 'granted';
  await runAction(() => app.appLifecycle.emitForeground(true));
  expect(screen.getByRole('button', {name: 'Continue'})).toBeEnabled();
});

test('a restriction is explained, with no button that cannot lift it', async () => {
  await launchWithPermissions({camera: 'restricted'});
  expect(screen.getByText(/Parental controls/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /Grant|Open Settings/}),
  ).toBeNull();
});

test('only one system prompt is requested at a time', async () => {
  const {permissions} = await launchWithPermissions({
    camera: 'notRequested',
    microphone: 'notRequested',
  });
  permissions.requestAccess = jest.fn(() => createDeferred().promise);
  await pressGrant('Camera');
  await pressGrant('Microphone');
  expect(permissions.requestAccess.mock.calls).toEqual([['camera']]);
});
