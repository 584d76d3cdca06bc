import {createDeferred} from '../test/createDeferred';
import {createFakeDevice} from '../test/fakes/createFakeDevice';
import {rejectCalls} from '../test/fakes/serviceFaults';
import {launchStore, settleStore} from '../test/launchStore';
import {
  gateCompleted,
  requestPermission,
  selectIsGateVisible,
  selectPermissionStatuses,
} from './permissions';
import {selectIsLaunched} from './system';

const launchWithPermissions = permissions =>
  launchStore(createFakeDevice({permissions}));

async function relaunchStore({device}) {
  await settleStore(50);
  return launchStore(device);
}

test('the gate is skipped when everything is granted', async () => {
  const app = await launchWithPermissions({});
  expect(app.select(selectIsGateVisible)).toBe(false);
});

test.each(['camera', 'microphone', 'photos'])(
  'the first launch shows the gate while %s is not granted',
  async name => {
    const app = await launchWithPermissions({[name]: 'notRequested'});
    expect(app.select(selectIsGateVisible)).toBe(true);
  },
);

test.each([
  ['camera', 'denied'],
  ['camera', 'restricted'],
  ['microphone', 'notRequested'],
])('the gate cannot be completed while %s is %s', async (name, status) => {
  const app = await launchWithPermissions({[name]: status});
  await app.run(gateCompleted());
  expect(app.select(selectIsGateVisible)).toBe(true);
});

test('the gate stays after the last grant, until it is completed', async () => {
  const app = await launchWithPermissions({camera: 'notRequested'});
  await app.run(requestPermission('camera'));
  expect(app.select(selectIsGateVisible)).toBe(true);
});

test('missing photo access does not show a completed gate again', async () => {
  const firstApp = await launchWithPermissions({photos: 'denied'});
  await firstApp.run(gateCompleted());
  const app = await relaunchStore(firstApp);
  expect(app.select(selectIsGateVisible)).toBe(false);
});

test('photo access that is revoked later does not show the gate', async () => {
  const firstApp = await launchWithPermissions({});
  firstApp.permissions.statuses.photos = 'denied';
  const app = await relaunchStore(firstApp);
  expect(app.select(selectIsGateVisible)).toBe(false);
});

test.each(['camera', 'microphone'])(
  'revoking %s shows the gate on return',
  async name => {
    const app = await launchWithPermissions({});
    app.permissions.statuses[name] = 'denied';
    await app.setForeground(true);
    expect(app.select(selectIsGateVisible)).toBe(true);
  },
);

test('a status that was read before a refusal does not replace it', async () => {
  const app = await launchWithPermissions({camera: 'notRequested'});
  const staleStatus = createDeferred();
  jest
    .spyOn(app.permissions, 'getStatus')
    .mockReturnValueOnce(staleStatus.promise);
  await app.setForeground(true);
  app.permissions.promptAnswer = 'denied';
  await app.run(requestPermission('camera'));
  staleStatus.resolve('notRequested');
  await settleStore();
  expect(app.select(selectPermissionStatuses).camera).toBe('denied');
});

describe('a status that cannot be read', () => {
  test('does not stop the launch', async () => {
    const app = await launchStore(createFakeDevice(), ({permissions}) =>
      rejectCalls(permissions, 'getStatus'),
    );
    expect(app.select(selectIsLaunched)).toBe(true);
  });

  test('does not count as revoked', async () => {
    const app = await launchWithPermissions({});
    rejectCalls(app.permissions, 'getStatus');
    await app.setForeground(true);
    expect(app.select(selectIsGateVisible)).toBe(false);
  });
});
