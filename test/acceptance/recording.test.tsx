import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {launchApp, pressControl, recordTake, runAction} from '../launchApp';

async function recordDualRearTake(isPro) {
  const app = await launchApp(createFakeDevice({isPro}));
  await pressControl('Dual Rear', 'radio');
  await recordTake(app, 10_000);
  return app.photoLibrary.assets;
}

test('check 2: a free Dual Rear take puts two watermarked clips of equal duration in Photos', async () => {
  const watermark = expect.objectContaining({width: expect.any(Number)});
  expect(await recordDualRearTake(false)).toMatchObject([
    {
      streamIndex: 0,
      outputSize: {width: 1080, height: 1920},
      durationMs: 10_000,
      watermark,
    },
    {
      streamIndex: 1,
      outputSize: {width: 1920, height: 1080},
      durationMs: 10_000,
      watermark,
    },
  ]);
});

test('check 3: a Pro Dual Rear take has no watermark', async () => {
  expect(await recordDualRearTake(true)).toMatchObject([
    {watermark: null},
    {watermark: null},
  ]);
});

test('check 4: without multi-camera support the dual modes are greyed out with the reason', async () => {
  await launchApp(createFakeDevice({fixture: 'androidBasic'}));
  expect(screen.getByRole('radio', {name: 'Dual Rear'})).toBeDisabled();
  expect(screen.getByRole('radio', {name: 'Front + Back'})).toBeDisabled();
  expect(screen.getByText(/Not supported on this device/)).toBeVisible();
});

test('check 5: a paused take is one clip per orientation, without the paused time', async () => {
  const {recorder, photoLibrary} = await launchApp();
  await pressControl('Record');
  await runAction(() => recorder.captureFor(3000));
  await pressControl('Pause');
  await runAction(() => recorder.captureFor(5000));
  await pressControl('Resume');
  await runAction(() => recorder.captureFor(4000));
  await pressControl('Stop');
  expect(photoLibrary.assets).toMatchObject([
    {durationMs: 7000},
    {durationMs: 7000},
  ]);
});
