import configs from '../../modules/recorder/test-vectors/configs.json';
import {AUTOMATIC_VALUES} from '../../store/controls/slice';
import {planTake} from '../../test/planning';
import {createRecordingConfig} from './planRecordings';

// Swift and Kotlin decode the same file, so a renamed field fails a test in each language.
const takes = [
  {
    fixture: 'iphonePro',
    resolution: '4k',
    logEnabled: true,
    shouldBakeLut: true,
  },
  {
    fixture: 'iphonePro',
    isPro: false,
    lastMode: 'dualRear',
    fps: 60,
    stabilization: false,
    container: 'mp4',
    deviceOrientation: 'landscapeLeft',
  },
  {
    fixture: 'androidFlagship',
    logEnabled: true,
    isTimelapse: true,
    timelapseIntervalSec: 0.5,
    cropOffset: 1,
    deviceOrientation: 'portraitUpsideDown',
  },
  {
    fixture: 'androidBasic',
    lastCamera: 'front',
    cropOffset: 0,
    container: 'mp4',
    deviceOrientation: 'landscapeRight',
  },
].map(planTake);

test('the session configs in the test vectors are the output of the planner', () => {
  expect(takes.map(({candidate}) => candidate.config)).toEqual(
    configs.sessionConfigs,
  );
});

test('the recording configs in the test vectors are the output of the planner', () => {
  const getClipPath = orientation => `/takes/1/${orientation}.partial.mov`;
  expect(
    takes.map(({plan}) => createRecordingConfig(plan, getClipPath)),
  ).toEqual(configs.recordingConfigs);
});

test('the first camera controls in the test vectors are the automatic ones', () => {
  expect({...AUTOMATIC_VALUES, isAeAfLocked: false}).toEqual(
    configs.cameraControls[0],
  );
});
