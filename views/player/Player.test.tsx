import {fireEvent, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {advanceTime, pressControl, runAction} from '../../test/launchApp';
import {adjustControl, performGesture} from '../../test/recorderScreen';
import {
  getSharedSuffixes,
  launchWithTake,
  relaunchDuringTake,
} from '../../test/takeScreens';

const getVideo = () => screen.getByTestId('video-player');
const getScrubber = () => screen.getByRole('adjustable', {name: 'Position'});

function emitVideoEvent(handlerName, ...args) {
  return runAction(() => getVideo().props[handlerName](...args));
}

async function openPlayer() {
  const app = await launchWithTake({settings: {lastMode: 'dualRear'}});
  await pressControl('Latest Take');
  await pressControl('Play Landscape');
  return app;
}

async function playUntil(positionMs) {
  const app = await openPlayer();
  await emitVideoEvent('onLoad', 10_000);
  await emitVideoEvent('onProgress', positionMs);
  return app;
}

/** Gives the track a length of 200 points, after the 10 that are half of the thumb. */
async function layOutScrubber() {
  fireEvent(getScrubber(), 'layout', {nativeEvent: {layout: {width: 220}}});
  await advanceTime();
}

test('shows that the clip is loading', async () => {
  await openPlayer();
  expect(screen.getByLabelText('Loading the clip')).toBeOnTheScreen();
});

test('plays the chosen clip once it has loaded', async () => {
  await playUntil(0);
  expect(getVideo().props).toMatchObject({
    uri: expect.stringMatching(/^file:.*_Landscape\.mov$/),
    isPaused: false,
  });
});

test.each(['Pause', 'Video'])('a tap on %s pauses', async name => {
  await playUntil(0);
  await pressControl(name);
  expect(getVideo().props.isPaused).toBe(true);
});

test('keeps the position when the other clip is chosen', async () => {
  const app = await playUntil(4000);
  await pressControl('Portrait', 'radio');
  await emitVideoEvent('onProgress', 0);
  await emitVideoEvent('onLoad', 10_000);
  expect(getVideo().props.uri).toMatch(/_Portrait\.mov$/);
  expect(app.seekTo).toHaveBeenLastCalledWith(4000);
});

test('stays paused when the other clip is chosen', async () => {
  await playUntil(4000);
  await pressControl('Pause');
  await pressControl('Portrait', 'radio');
  await emitVideoEvent('onLoad', 10_000);
  expect(getVideo().props.isPaused).toBe(true);
});

test('a drag on the scrubber seeks, and playback continues', async () => {
  const app = await playUntil(0);
  await layOutScrubber();
  await performGesture('Position', {x: 60}, {x: 160});
  expect(app.seekTo).toHaveBeenLastCalledWith(7500);
  expect(getVideo().props.isPaused).toBe(false);
});

test('a drag to the end offers to play again', async () => {
  await playUntil(0);
  await layOutScrubber();
  await performGesture('Position', {x: 60}, {x: 220});
  expect(screen.getByRole('button', {name: 'Play again'})).toBeOnTheScreen();
});

test('a screen reader moves the position by a tenth of the clip', async () => {
  await playUntil(4000);
  await adjustControl('Position', 'increment');
  expect(getScrubber()).toHaveAccessibilityValue({text: '0:05 of 0:10'});
});

test('plays again from the start after the end', async () => {
  const app = await playUntil(9900);
  await emitVideoEvent('onEnd');
  await pressControl('Play again');
  expect(app.seekTo).toHaveBeenLastCalledWith(0);
  expect(getVideo().props.isPaused).toBe(false);
});

test('explains a clip that cannot be played', async () => {
  await openPlayer();
  await emitVideoEvent('onError');
  expect(screen.getByText('This clip will not play here')).toBeOnTheScreen();
});

test('loads the other clip after one has failed', async () => {
  await openPlayer();
  await emitVideoEvent('onError');
  await pressControl('Portrait', 'radio');
  expect(getVideo().props.uri).toMatch(/_Portrait\.mov$/);
});

test('shares the clip that is shown', async () => {
  const app = await playUntil(0);
  await pressControl('Share Landscape');
  expect(getSharedSuffixes(app)).toEqual(['Landscape.mov']);
});

test('has no switch if only one clip was recovered', async () => {
  await relaunchDuringTake([1]);
  await pressControl('Play Portrait');
  expect(screen.queryByRole('radio')).toBeNull();
});

describe('full screen', () => {
  async function enterFullScreen() {
    const app = await playUntil(4000);
    await pressControl('Fill the screen');
    return app;
  }

  test('a vertical drag on the rotated scrubber seeks', async () => {
    const app = await enterFullScreen();
    await layOutScrubber();
    View.prototype.getBoundingClientRect = () => ({top: 100});
    await performGesture('Position', {absoluteY: 160}, {absoluteY: 260});
    expect(app.seekTo).toHaveBeenLastCalledWith(7500);
  });

  test('hides the controls during playback until the picture is tapped', async () => {
    await enterFullScreen();
    await advanceTime(3000);
    expect(screen.queryByRole('adjustable')).toBeNull();
    await pressControl('Video');
    expect(getScrubber()).toBeOnTheScreen();
  });

  test('Back returns to the upright player', async () => {
    const app = await enterFullScreen();
    await runAction(app.appLifecycle.emitBack);
    expect(screen.getByRole('radio', {name: 'Landscape'})).toBeChecked();
  });
});
