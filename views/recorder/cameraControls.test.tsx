import {screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {CodedError} from '../../domain/errors';
import {MAX_TAP_DISTANCE} from '../../helpers/theme';
import {setControlValue} from '../../store/controls/thunks';
import {advanceTime, pressControl, runAction} from '../../test/launchApp';
import {DEVICE_ORIENTATIONS} from '../../test/planning';
import {
  adjustControl,
  launchRecorder,
  performGesture,
} from '../../test/recorderScreen';
import {TICK_SPACING} from './drawers/RulerTicks';

const dragRuler = tickCount =>
  performGesture(
    'ruler',
    {translationX: 0},
    {translationX: -tickCount * TICK_SPACING},
  );
const closeToPoint = (x, y) => ({x: expect.closeTo(x), y: expect.closeTo(y)});

async function openControl(name, deviceOptions = {isPro: true}) {
  const app = await launchRecorder(deviceOptions);
  await pressControl('Manual controls');
  await pressControl(name, 'radio');
  return app;
}

describe('manual drawer', () => {
  test.each([
    ['Zoom', 10, {zoom: 2}],
    ['ISO', 6, {iso: 200}],
    ['EV', -5, {exposureBias: -0.5}],
    ['Focus', 1000, {focusPosition: 1}],
  ])(
    'dragging %s by %i ticks sends %o',
    async (name, tickCount, expectedControls) => {
      const {recorder} = await openControl(name);
      await dragRuler(tickCount);
      expect(recorder.controls[0]).toMatchObject(expectedControls);
    },
  );

  test('crossing a detent plays a haptic', async () => {
    const {haptics} = await openControl('Zoom');
    await dragRuler(6);
    expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  test('a screen reader can step a ruler', async () => {
    const {recorder} = await openControl('EV');
    await adjustControl('EV', 'increment');
    expect(recorder.controls[0].exposureBias).toBe(0.2);
  });

  test('Auto returns ISO to automatic', async () => {
    const {recorder} = await openControl('ISO');
    await dragRuler(6);
    await pressControl('Auto');
    expect(recorder.controls[0].iso).toBeNull();
  });

  test('manual ISO disables EV', async () => {
    await openControl('ISO');
    await dragRuler(6);
    expect(screen.getByRole('radio', {name: 'EV'})).toBeDisabled();
  });

  test('ISO opens the Paywall for a free user', async () => {
    await openControl('ISO', {isPro: false});
    expect(screen.getByRole('button', {name: /^Buy/})).toBeVisible();
  });

  test('an unsupported control gives its reason instead of the Paywall', async () => {
    await openControl('ISO', {fixture: 'androidBasic'});
    expect(screen.getByText('Not supported on this device')).toBeOnTheScreen();
  });

  test('a refund returns manual values to automatic', async () => {
    const {recorder, billing} = await openControl('ISO');
    await dragRuler(6);
    await runAction(() => billing.emitOwnership(false));
    expect(recorder.controls[0].iso).toBeNull();
  });

  test('Back closes the drawer', async () => {
    const {appLifecycle} = await openControl('Zoom');
    await runAction(appLifecycle.emitBack);
    expect(screen.queryByRole('radio', {name: 'ISO'})).toBeNull();
  });
});

describe('zoom', () => {
  test('a preset sets the zoom', async () => {
    const {recorder} = await launchRecorder();
    await pressControl('Zoom 2×');
    expect(recorder.controls[0].zoom).toBe(2);
  });

  test('a pinch stops at the limit of the camera', async () => {
    const {recorder} = await launchRecorder({fixture: 'androidBasic'});
    await performGesture('pinch-0', {scale: 1}, {scale: 50});
    expect(recorder.controls[0].zoom).toBe(4);
  });

  test('many changes within a frame cause one native call, and the last value follows', async () => {
    const {recorder, store} = await launchRecorder();
    const setCameraControls = jest.spyOn(recorder, 'setCameraControls');
    await runAction(() =>
      [2, 3, 4, 5].forEach(zoom =>
        store.dispatch(setControlValue('zoom', zoom)),
      ),
    );
    expect(setCameraControls.mock.calls.map(([, {zoom}]) => zoom)).toEqual([
      2, 5,
    ]);
  });

  test('the controls are applied again after the background', async () => {
    const {recorder, appLifecycle} = await launchRecorder();
    await pressControl('Zoom 3×');
    await runAction(() => appLifecycle.emitForeground(false));
    await runAction(() => appLifecycle.emitForeground(true));
    expect(recorder.controls[0].zoom).toBe(3);
  });
});

describe('focus point', () => {
  // Native code converts the point from the displayed preview, so neither mirroring nor orientation changes it.
  test.each(
    ['back', 'front'].flatMap(camera =>
      DEVICE_ORIENTATIONS.map(orientation => [camera, orientation]),
    ),
  )(
    'on the %s camera held %s, a tap is relative to the displayed preview',
    async (lastCamera, orientation) => {
      const {recorder} = await launchRecorder({settings: {lastCamera}});
      await runAction(() =>
        recorder.emitters.deviceOrientation.emit({orientation}),
      );
      await performGesture('tap-0', {x: 292.5 / 4, y: 520 * 0.75});
      expect(recorder.focusPoints[0]).toEqual(closeToPoint(0.25, 0.75));
    },
  );

  test.each([
    ['split', 'portrait', 1],
    ['pictureInPicture', 'portrait', 1],
    ['split', 'landscapeLeft', 0],
    ['pictureInPicture', 'landscapeRight', 0],
  ])(
    'in %s held %s, the corner of cropped stream %i maps into the whole stream',
    async (dualLayout, orientation, streamIndex) => {
      const {recorder} = await launchRecorder({
        settings: {lastMode: 'frontBack', dualLayout},
      });
      await runAction(() =>
        recorder.emitters.deviceOrientation.emit({orientation}),
      );
      await performGesture(`tap-${streamIndex}`, {x: 0, y: 0});
      expect(recorder.focusPoints[streamIndex]).toEqual(
        closeToPoint(0, (1 - (9 / 16) ** 2) / 2),
      );
    },
  );

  test('a swipe is not a tap', async () => {
    await launchRecorder();
    expect(getByGestureTestId('tap-0').config.maxDist).toBe(MAX_TAP_DISTANCE);
  });

  test('a tap selects that camera for the manual controls', async () => {
    const {recorder} = await launchRecorder({settings: {lastMode: 'dualRear'}});
    await performGesture('tap-1', {x: 10, y: 10});
    await pressControl('Zoom 2×');
    expect(recorder.controls.map(({zoom}) => zoom)).toEqual([1, 2]);
  });

  test('without per-stream controls a tap keeps the shared controls', async () => {
    const {recorder} = await launchRecorder({
      fixture: 'androidFlagship',
      settings: {lastMode: 'dualRear'},
    });
    await performGesture('tap-1', {x: 10, y: 10});
    await pressControl('Zoom 2×');
    expect(recorder.controls.map(({zoom}) => zoom)).toEqual([2]);
  });
});

describe('AE/AF lock', () => {
  async function lockByLongPress(settings = {}) {
    const app = await launchRecorder({settings});
    await performGesture('long-press-0', {x: 10, y: 10});
    return app;
  }

  test('a long press locks both cameras', async () => {
    const {recorder} = await lockByLongPress({lastMode: 'dualRear'});
    expect(recorder.controls).toMatchObject([
      {isAeAfLocked: true},
      {isAeAfLocked: true},
    ]);
  });

  test('a second long press sets its point while the camera is unlocked', async () => {
    const {recorder} = await lockByLongPress();
    const lockStates = [];
    recorder.setFocusPoint = async () =>
      lockStates.push(recorder.controls[0].isAeAfLocked);
    await performGesture('long-press-0', {x: 90, y: 90});
    expect(lockStates).toEqual([false]);
  });

  test('the toggle locks', async () => {
    const {recorder} = await openControl('Zoom', {isPro: false});
    await pressControl('AE/AF lock', 'switch');
    expect(recorder.controls[0].isAeAfLocked).toBe(true);
  });

  test.each([
    ['a tap', () => performGesture('tap-0', {x: 10, y: 10})],
    ['a camera switch', () => pressControl('Flip camera')],
    ['a mode switch', () => pressControl('Dual Rear', 'radio')],
  ])('is cleared by %s', async (_cause, clearLock) => {
    const {recorder} = await lockByLongPress();
    await clearLock();
    expect(recorder.controls[0].isAeAfLocked).toBe(false);
  });
});

describe('torch', () => {
  test('in Front + Back it goes to the back camera', async () => {
    const {recorder} = await launchRecorder({
      settings: {lastMode: 'frontBack'},
    });
    const setTorch = jest.spyOn(recorder, 'setTorch');
    await pressControl('Torch', 'switch');
    expect(setTorch).toHaveBeenCalledWith(1, true);
  });

  test('a torch that is switched off while the camera is lost stays off', async () => {
    const {recorder} = await launchRecorder();
    await pressControl('Torch', 'switch');
    await runAction(() => recorder.emitters.sessionState.emit({state: 'lost'}));
    await pressControl('Torch', 'switch');
    await runAction(() =>
      recorder.emitters.sessionState.emit({state: 'running'}),
    );
    expect(recorder.isTorchOn).toBe(false);
  });

  test('the front camera explains why it has none', async () => {
    await launchRecorder({settings: {lastCamera: 'front'}});
    await pressControl('Torch', 'switch');
    expect(
      screen.getByText('The torch works with the back camera only.'),
    ).toBeOnTheScreen();
  });

  test('a screen reader hears why it is unavailable', async () => {
    await launchRecorder({settings: {lastCamera: 'front'}});
    expect(
      screen.getByHintText('The torch works with the back camera only.'),
    ).toBeDisabled();
  });

  test.each([
    ['frontBack', true],
    ['single', false],
  ])('after a refusal in %s, disabled is %s', async (lastMode, disabled) => {
    const {recorder} = await launchRecorder({settings: {lastMode}});
    jest
      .spyOn(recorder, 'setTorch')
      .mockRejectedValue(new CodedError('torch/unavailable', 'refused'));
    await pressControl('Torch', 'switch');
    await advanceTime();
    expect(
      screen.getByRole('switch', {name: 'Torch', checked: false, disabled}),
    ).toBeVisible();
  });
});
