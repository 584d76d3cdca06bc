import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {launchStore, settleStore} from '../../test/launchStore';
import {stopRecording} from '../recording/thunks';
import {settingsChanged} from '../settings';
import {selectTakes} from '../takes/selectors';
import {selectToast} from '../toast';
import {importLut} from './importLut';
import {selectGrading, selectLutId} from './selectors';
import {
  chooseLut,
  setGrading,
  setLutIntensity,
  setShouldBakeLut,
} from './thunks';

const LOAD_DURATION_MS = 50;

function createLogDevice(settings = {}, fixture = 'iphonePro') {
  return createFakeDevice({
    fixture,
    isPro: true,
    settings: {logEnabled: true, lutId: 'natural', ...settings},
  });
}

async function launchInLog(settings = {}, fixture = undefined) {
  const app = await launchStore(createLogDevice(settings, fixture));
  await settleStore(LOAD_DURATION_MS);
  return app;
}

async function applyAction(app, action) {
  await app.run(action);
  await settleStore(LOAD_DURATION_MS);
}

const isMonochrome = table =>
  table.every((value, index) => index % 3 === 0 || value === table[index - 1]);
/** The output for a signal of 0.5 in each channel. */
const getCenterValue = table => table[3 * 16 * (1 + 33 + 33 * 33)];
const getLogFlags = app =>
  app.select(selectTakes)[0].clips.map(clip => clip.log);

describe('the native table', () => {
  test('does not hold up the camera at launch', async () => {
    const {recorder} = await launchStore(createLogDevice());
    expect(recorder.sessionConfig.logProfile).toBe('appleLog');
    expect(recorder.lut).toBeNull();
  });

  test.each([
    ['iphonePro', 0.433],
    ['androidFlagship', 0.554],
  ])('decodes the log profile of %s', async (fixture, expectedValue) => {
    const {recorder} = await launchInLog({}, fixture);
    expect(getCenterValue(recorder.lut)).toBeCloseTo(expectedValue, 2);
  });

  test('is cleared when the session leaves log', async () => {
    const app = await launchInLog();
    await applyAction(app, settingsChanged({lastMode: 'dualRear'}));
    expect(app.recorder.lut).toBeNull();
  });

  test('is sent for the last of several quick choices only', async () => {
    const app = await launchInLog({lutId: null});
    const setLut = jest.spyOn(app.recorder, 'setLut');
    await app.run(chooseLut('warm'));
    await app.run(chooseLut('natural'));
    await applyAction(app, chooseLut('mono'));
    expect(setLut).toHaveBeenCalledTimes(1);
    expect(isMonochrome(app.recorder.lut)).toBe(true);
  });

  test('is not graded with None', async () => {
    const app = await launchInLog({lutId: null});
    await applyAction(app, setGrading({saturation: -1}));
    expect(app.recorder.lut).toBeNull();
  });

  test('has the stored grading after a relaunch', async () => {
    const app = await launchInLog();
    await applyAction(app, setGrading({saturation: -1}));
    const {recorder} = await launchStore(app.device);
    await settleStore(LOAD_DURATION_MS);
    expect(isMonochrome(recorder.lut)).toBe(true);
  });

  test('falls back to None with a notice if the recorder rejects it', async () => {
    const app = await launchInLog();
    jest.spyOn(app.recorder, 'setLut').mockRejectedValueOnce(new Error());
    await applyAction(app, chooseLut('warm'));
    expect(app.select(selectLutId)).toBeNull();
    expect(app.recorder.lut).toBeNull();
    expect(app.select(selectToast)).toEqual({code: 'lut/loadFailed'});
  });

  test('falls back to None with a notice for an unknown lutId', async () => {
    const app = await launchInLog({lutId: '../takes/index'});
    expect(app.select(selectLutId)).toBeNull();
    expect(app.select(selectToast)).toEqual({code: 'lut/missing'});
  });
});

test('sends the first and the last intensity of one frame', async () => {
  const app = await launchInLog();
  const setIntensity = jest.spyOn(app.recorder, 'setLutIntensity');
  [0.9, 0.8, 0.7].forEach(value => app.store.dispatch(setLutIntensity(value)));
  await settleStore(LOAD_DURATION_MS);
  expect(setIntensity.mock.calls).toEqual([[0.9], [0.7]]);
});

describe('with Bake LUT on', () => {
  test.each([
    ['None', {lutId: null}],
    ['an intensity of 0', {lutIntensity: 0}],
  ])('a take with %s stays in log', async (_look, settings) => {
    const app = await launchInLog({shouldBakeLut: true, ...settings});
    await app.recordTake();
    expect(app.recorder.recordingConfig.shouldBakeLut).toBe(false);
    expect(getLogFlags(app)).toEqual([true, true]);
  });

  test('a take before the first table is in log, with a notice', async () => {
    const app = await launchStore(createLogDevice({shouldBakeLut: true}));
    await app.recordTake();
    expect(getLogFlags(app)).toEqual([true, true]);
    expect(app.select(selectToast)).toEqual({code: 'lut/bakeSkipped'});
  });

  test.each([
    ['LUT', chooseLut('mono')],
    ['grading', setGrading({contrast: 1})],
  ])(
    'a take just after a %s change does not bake the old table',
    async (_part, action) => {
      const app = await launchInLog({shouldBakeLut: true});
      app.store.dispatch(action);
      await app.startTake();
      expect(app.recorder.recordingConfig.shouldBakeLut).toBe(false);
      expect(app.select(selectToast)).toEqual({code: 'lut/bakeSkipped'});
    },
  );

  test('a take does not bake while the recorder is replacing the table', async () => {
    const app = await launchInLog({shouldBakeLut: true});
    jest.spyOn(app.recorder, 'setLut').mockReturnValue(new Promise(() => {}));
    await applyAction(app, chooseLut('mono'));
    await applyAction(app, chooseLut('natural'));
    await app.startTake();
    expect(app.recorder.recordingConfig.shouldBakeLut).toBe(false);
  });

  test('a take starts with an intensity that was still waiting', async () => {
    const app = await launchInLog({shouldBakeLut: true});
    jest
      .spyOn(app.recorder, 'setLutIntensity')
      .mockReturnValueOnce(new Promise(() => {}));
    app.store.dispatch(setLutIntensity(0.9));
    app.store.dispatch(setLutIntensity(0.4));
    await app.startTake();
    expect(app.recorder.lutIntensity).toBe(0.4);
  });

  test('the look is locked until the take ends', async () => {
    const app = await launchInLog({shouldBakeLut: true});
    await app.startTake();
    await app.run(chooseLut('mono'));
    await app.run(setLutIntensity(0.5));
    await app.run(setGrading({contrast: 1}));
    await app.run(stopRecording());
    expect(app.store.getState().settings).toMatchObject({
      lutId: 'natural',
      lutIntensity: 1,
    });
    expect(app.select(selectGrading).contrast).toBe(0);
  });
});

describe('during a take that does not bake', () => {
  test('the look stays live', async () => {
    const app = await launchInLog();
    await app.startTake();
    await applyAction(app, chooseLut('mono'));
    expect(isMonochrome(app.recorder.lut)).toBe(true);
  });

  test('Bake LUT is locked', async () => {
    const app = await launchInLog();
    await app.startTake();
    await app.run(setShouldBakeLut(true));
    expect(app.store.getState().settings.shouldBakeLut).toBe(false);
  });

  test('the document picker does not open', async () => {
    const app = await launchInLog();
    await app.startTake();
    await app.run(importLut());
    expect(app.documentPicker.pickDocument).not.toHaveBeenCalled();
  });
});
