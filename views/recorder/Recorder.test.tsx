import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {CodedError} from '../../domain/errors';
import {advanceTime, pressControl, runAction} from '../../test/launchApp';
import {
  adjustControl,
  launchRecorder,
  performGesture,
} from '../../test/recorderScreen';

const getCameraIds = recorder =>
  recorder.sessionConfig.streams.map(({cameraId}) => cameraId);

describe('before a take', () => {
  test('the format chip shows the effective format', async () => {
    await launchRecorder();
    expect(screen.getByText('1080p30 · HEVC · MOV · Standard')).toBeVisible();
  });

  test('the storage estimate follows the free space', async () => {
    await launchRecorder();
    expect(screen.getByText('4 h 26 min left')).toBeVisible();
  });

  test('no time is promised while there is too little space to start', async () => {
    await launchRecorder({}, ({fileSystem}) => {
      fileSystem.capacityBytes = 450_000_000;
    });
    expect(screen.queryByText(/min left$/)).toBeNull();
  });

  test('Flip opens the front camera', async () => {
    const {recorder} = await launchRecorder();
    await pressControl('Flip camera');
    expect(getCameraIds(recorder)).toEqual(['front']);
  });

  test('in Front + Back the flip button gives the portrait clip to the back camera', async () => {
    const {recorder} = await launchRecorder({
      settings: {lastMode: 'frontBack'},
    });
    await pressControl('Swap cameras');
    expect(getCameraIds(recorder)).toEqual(['wide', 'front']);
  });

  test('a free dual preview shows the watermark on both clips', async () => {
    await launchRecorder({settings: {lastMode: 'dualRear'}});
    expect(screen.getAllByTestId('watermark')).toHaveLength(2);
  });

  test('heat downgrades dual 4K with a toast', async () => {
    const {recorder} = await launchRecorder({
      isPro: true,
      settings: {lastMode: 'dualRear', resolution: '4k'},
    });
    await runAction(() => recorder.emitters.thermal.emit({state: 'serious'}));
    expect(
      screen.getByText('Your phone is too hot for dual 4K; using 1080p.'),
    ).toBeOnTheScreen();
  });

  test('dragging the handle moves the recorded crop', async () => {
    const {recorder} = await launchRecorder();
    await performGesture(
      'crop-handle',
      {translationY: 0},
      {translationY: -1000},
    );
    await pressControl('Record');
    expect(recorder.recordingConfig.clips[1].crop.y).toBe(0);
  });

  test('a screen reader can move the crop', async () => {
    await launchRecorder();
    await adjustControl('Frame position', 'increment');
    expect(
      screen.getByRole('adjustable', {name: 'Frame position'}),
    ).toHaveAccessibilityValue({text: '60%'});
  });

  test('a stream that leaves the crop no room to move has no handle', async () => {
    await launchRecorder({}, ({recorder}) =>
      jest
        .spyOn(recorder, 'configureSession')
        .mockResolvedValue({streamSizes: [{width: 3840, height: 2160}]}),
    );
    expect(
      screen.queryByRole('adjustable', {name: 'Frame position'}),
    ).toBeNull();
  });

  test.each([
    ['Thirds', 'thirds', 2],
    ['Safe zone', 'safe-zone', 1],
  ])('%s draws %s on %i clips', async (name, testId, clipCount) => {
    await launchRecorder();
    await pressControl('Guides and countdown');
    await pressControl(name, 'switch');
    expect(screen.getAllByTestId(testId)).toHaveLength(clipCount);
  });
});

describe('camera errors', () => {
  async function launchWithCameraInUse() {
    return launchRecorder({}, ({recorder}) => {
      jest
        .spyOn(recorder, 'configureSession')
        .mockRejectedValueOnce(
          new CodedError('session/cameraUnavailable', 'in use'),
        );
    });
  }

  test('a camera in use is explained', async () => {
    await launchWithCameraInUse();
    expect(screen.getByText('The camera is in use')).toBeVisible();
  });

  test('a camera in use disables Record', async () => {
    await launchWithCameraInUse();
    expect(screen.getByRole('button', {name: 'Record'})).toBeDisabled();
  });

  test('a lost camera empties the audio meter', async () => {
    const {emitters} = (await launchRecorder()).recorder;
    await runAction(() =>
      emitters.audioLevel.emit({peakDb: -10, inputName: 'Microphone'}),
    );
    await runAction(() => emitters.sessionState.emit({state: 'lost'}));
    expect(
      screen.getByRole('progressbar', {name: 'Audio level'}),
    ).toHaveAccessibilityValue({now: 0});
  });

  test('Retry opens the camera', async () => {
    await launchWithCameraInUse();
    await pressControl('Retry');
    expect(screen.getByRole('button', {name: 'Record'})).toBeEnabled();
  });

  test('a restored camera clears the error by itself', async () => {
    const {recorder} = await launchRecorder();
    await runAction(() => recorder.emitters.sessionState.emit({state: 'lost'}));
    await runAction(() =>
      recorder.emitters.sessionState.emit({state: 'running'}),
    );
    expect(screen.queryByText('The camera is in use')).toBeNull();
  });
});

describe('during a take', () => {
  async function startTake(deviceOptions) {
    const app = await launchRecorder(deviceOptions);
    await pressControl('Record');
    return app;
  }

  test('the timer shows the recorded time and the paused state', async () => {
    const {recorder} = await startTake();
    await runAction(() => recorder.captureFor(67_000));
    await pressControl('Pause');
    expect(screen.getByRole('timer')).toHaveTextContent('Paused01:07');
  });

  test('mode, camera, crop and settings are locked', async () => {
    await startTake();
    expect(screen.queryByRole('radio', {name: 'Dual Rear'})).toBeNull();
    expect(screen.queryByRole('button', {name: 'Flip camera'})).toBeNull();
    expect(
      screen.queryByRole('adjustable', {name: 'Frame position'}),
    ).toBeNull();
    expect(screen.getByRole('button', {name: 'Settings'})).toBeDisabled();
  });

  test('heat does not reconfigure the cameras', async () => {
    const {recorder} = await startTake({
      isPro: true,
      settings: {lastMode: 'dualRear', resolution: '4k'},
    });
    const configureSession = jest.spyOn(recorder, 'configureSession');
    await runAction(() => recorder.emitters.thermal.emit({state: 'serious'}));
    expect(configureSession).not.toHaveBeenCalled();
  });

  test('each state change is announced', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await startTake();
    await pressControl('Pause');
    await pressControl('Stop');
    const announcements = jest
      .mocked(AccessibilityInfo.announceForAccessibility)
      .mock.calls.flat();
    expect(announcements.slice(0, 3)).toEqual([
      'Recording',
      'Paused',
      'Recording stopped',
    ]);
  });

  test('Back keeps the take running', async () => {
    const {appLifecycle} = await startTake();
    await runAction(() => expect(appLifecycle.emitBack()).toBe(true));
    expect(screen.getByRole('button', {name: 'Stop'})).toBeVisible();
  });

  test('5 s of silence shows a warning', async () => {
    await startTake();
    await advanceTime(5000);
    expect(screen.getByText('No sound is being recorded')).toBeVisible();
  });

  test('sound restarts the silence timeout', async () => {
    const {recorder} = await startTake();
    await advanceTime(4000);
    await runAction(() =>
      recorder.emitters.audioLevel.emit({
        peakDb: -20,
        inputName: 'USB microphone',
      }),
    );
    await advanceTime(4000);
    expect(screen.queryByText('No sound is being recorded')).toBeNull();
  });

  test('a warning precedes the storage limit', async () => {
    const {recorder, fileSystem} = await startTake();
    fileSystem.capacityBytes = 400_000_000;
    await runAction(() => recorder.captureFor(1000));
    expect(screen.getByText('Storage is almost full')).toBeVisible();
  });
});

describe('time-lapse', () => {
  async function startTimelapse() {
    const app = await launchRecorder();
    await pressControl('Time-lapse', 'switch');
    await pressControl('Record');
    return app;
  }

  test('has no Pause', async () => {
    await startTimelapse();
    expect(screen.queryByRole('button', {name: 'Pause'})).toBeNull();
  });

  test('shows real and playback time', async () => {
    const {recorder} = await startTimelapse();
    await advanceTime(45_000);
    await runAction(() => recorder.captureFor(45_000));
    expect(screen.getByRole('timer')).toHaveTextContent('00:450:01.5 of video');
  });

  test('does not warn about silence', async () => {
    await startTimelapse();
    await advanceTime(6000);
    expect(screen.queryByText('No sound is being recorded')).toBeNull();
  });

  test('in a dual mode it turns on after a purchase', async () => {
    await launchRecorder({settings: {lastMode: 'dualRear'}});
    await pressControl('Time-lapse', 'switch');
    await pressControl(/^Buy/);
    await advanceTime(2000);
    expect(screen.getByRole('switch', {name: 'Time-lapse'})).toBeChecked();
  });
});
