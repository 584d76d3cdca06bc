import {fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {selectTakes} from '../../store/takes/selectors';
import {createCubeText} from '../../test/cubeFiles';
import {expectClose} from '../../test/expectClose';
import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {
  advanceTime,
  launchApp,
  pressControl,
  recordTake,
  runAction,
} from '../../test/launchApp';
import {adjustControl} from '../../test/recorderScreen';

const INVERTED_CUBE = createCubeText(2, rgb => rgb.map(value => 1 - value));
/** The entry for a signal of 0.25 in each channel. */
const SHADOW_INDEX = 3 * 8 * (1 + 33 + 33 * 33);

function launchInLog(settings = {}) {
  return launchApp(
    createFakeDevice({isPro: true, settings: {logEnabled: true, ...settings}}),
  );
}

async function launchIntoDrawer(settings = {}) {
  const app = await launchInLog(settings);
  await pressControl('Manual controls');
  await pressControl('LUT', 'radio');
  return app;
}

async function launchIntoSettings(settings = {}) {
  const app = await launchInLog(settings);
  await pressControl('Settings');
  return app;
}

async function pickFile(app, document = {}) {
  app.documentPicker.pickDocument.mockResolvedValueOnce({
    name: 'Negative.cube',
    sizeBytes: 1000,
    readText: async () => INVERTED_CUBE,
    ...document,
  });
  await pressControl('Import');
}

async function importFile(app, document = {}) {
  await pickFile(app, document);
  await pressControl('Import');
  await advanceTime();
}

const getShadow = app => app.recorder.lut.slice(SHADOW_INDEX, SHADOW_INDEX + 3);
const listLutFiles = ({fileSystem}) =>
  [...fileSystem.files.keys()].filter(path =>
    path.startsWith(fileSystem.lutsDirectory),
  );
const getLogFlags = app =>
  selectTakes(app.store.getState())[0].clips.map(clip => clip.log);

function expectChosen(name) {
  expect(screen.getByRole('radio', {name})).toBeChecked();
}

function expectNothingImported(app) {
  expect(listLutFiles(app)).toEqual([]);
  expect(app.store.getState().lut.importedLuts).toEqual([]);
  expect(app.store.getState().settings.lutId).toBe('warm');
}

describe('choosing', () => {
  test('previews the look that is tapped in the drawer', async () => {
    const app = await launchIntoDrawer();
    await pressControl('Warm', 'radio');
    const [red, , blue] = getShadow(app);
    expectChosen('Warm');
    expect(red).toBeGreaterThan(blue);
  });

  test('offers no slider with None', async () => {
    const app = await launchIntoDrawer({lutId: 'warm'});
    await pressControl('None', 'radio');
    expect(app.recorder.lut).toBeNull();
    expect(screen.getByText('Choose a LUT to adjust the look.')).toBeTruthy();
    expect(screen.queryByRole('adjustable', {name: 'Intensity'})).toBeNull();
  });

  test('changes the intensity', async () => {
    const app = await launchIntoDrawer({lutId: 'warm'});
    await adjustControl('Intensity', 'decrement');
    expect(app.recorder.lutIntensity).toBe(0.9);
  });

  test('sends one table for a whole grading drag', async () => {
    const app = await launchIntoDrawer({lutId: 'natural'});
    await pressControl('Adjust colour');
    const setLut = jest.spyOn(app.recorder, 'setLut');
    await runAction(() =>
      fireGestureHandler(getByGestureTestId('Contrast'), [
        {state: State.ACTIVE, x: 0},
        {x: 10.2},
        {x: 10.8},
        {state: State.END, x: 11},
      ]),
    );
    expect(setLut).toHaveBeenCalledTimes(1);
    expect(app.store.getState().lut.grading.contrast).toBe(1);
  });

  test('restores the ungraded look with Reset', async () => {
    const app = await launchIntoDrawer({lutId: 'natural'});
    const ungradedShadow = getShadow(app);
    await pressControl('Adjust colour');
    await adjustControl('Temperature', 'increment');
    expect(getShadow(app)).not.toEqual(ungradedShadow);
    await pressControl('Reset');
    expect(getShadow(app)).toEqual(ungradedShadow);
  });
});

describe('baking', () => {
  test('is off by default, so a LUT leaves the clips in log', async () => {
    const app = await launchInLog({lutId: 'warm'});
    await recordTake(app);
    expect(app.recorder.recordingConfig.shouldBakeLut).toBe(false);
    expect(getLogFlags(app)).toEqual([true, true]);
  });

  test('saves clips that are not log', async () => {
    const app = await launchIntoSettings();
    await pressControl('Mono', 'radio');
    await pressControl('Bake LUT', 'switch');
    await pressControl('Back');
    await recordTake(app);
    expect(app.recorder.recordingConfig.shouldBakeLut).toBe(true);
    expect(getLogFlags(app)).toEqual([false, false]);
  });

  test('locks the drawer during the take', async () => {
    await launchIntoDrawer({lutId: 'warm', shouldBakeLut: true});
    await pressControl('Record');
    expect(screen.getByRole('radio', {name: 'Mono'})).toBeDisabled();
    expect(screen.queryByRole('adjustable', {name: 'Intensity'})).toBeNull();
  });
});

describe('importing', () => {
  test('selects and previews a LUT for log', async () => {
    const app = await launchIntoDrawer();
    await importFile(app);
    expectChosen('Negative');
    expectClose(getShadow(app), [0.75, 0.75, 0.75]);
  });

  test('converts the footage for a LUT made for normal video', async () => {
    const app = await launchIntoSettings();
    await pickFile(app);
    await pressControl('Normal video', 'radio');
    await pressControl('Import');
    await advanceTime();
    expectClose(getShadow(app), [0.917, 0.917, 0.917], 2);
  });

  test('shows the name as text and keeps it out of the path', async () => {
    const app = await launchIntoSettings();
    await importFile(app, {name: '../<b>{look}</b>.CUBE'});
    expectChosen('../<b>{look}</b>');
    expect(listLutFiles(app)).toEqual([
      expect.stringMatching(/^\/documents\/luts\/[0-9a-f-]{36}\.json$/),
    ]);
  });

  test('keeps the LUT after a relaunch', async () => {
    const app = await launchIntoSettings();
    await importFile(app);
    expectClose(getShadow(await launchApp(app.device)), [0.75, 0.75, 0.75]);
  });

  test('shows progress while it works', async () => {
    const app = await launchIntoSettings();
    await pickFile(app);
    fireEvent.press(screen.getByRole('button', {name: 'Import'}));
    await advanceTime(10);
    const {props} = screen.getByRole('progressbar', {name: 'Importing'});
    expect(props['aria-valuenow']).toBeGreaterThan(0);
    expect(props['aria-valuenow']).toBeLessThan(100);
  });

  test('is cancelled by closing the sheet, even during the write', async () => {
    const app = await launchIntoSettings({lutId: 'warm'});
    let finishWrite;
    jest.spyOn(app.fileSystem, 'writeText').mockImplementation((path, text) => {
      app.fileSystem.writeFile(path, text);
      return new Promise(resolve => (finishWrite = resolve));
    });
    await importFile(app);
    await pressControl('Close');
    await runAction(finishWrite);
    expectNothingImported(app);
  });

  test('names the line and the cause of a malformed file', async () => {
    const app = await launchIntoSettings({lutId: 'warm'});
    await importFile(app, {readText: async () => 'LUT_3D_SIZE 2\n0 0 0\n1 0'});
    expect(screen.getByRole('alert')).toHaveTextContent(
      /line 3.*too many or too few numbers/,
    );
    expectNothingImported(app);
  });

  test('refuses a file over 20 MB without reading it', async () => {
    const app = await launchIntoSettings();
    const readText = jest.fn();
    await pickFile(app, {sizeBytes: 20_000_001, readText});
    expect(screen.getByText('The file is larger than 20 MB.')).toBeTruthy();
    expect(readText).not.toHaveBeenCalled();
  });

  test('offers another file after a failure', async () => {
    const app = await launchIntoSettings();
    await importFile(app, {readText: () => Promise.reject(new Error())});
    expect(screen.getByText(/could not be read/)).toBeTruthy();
    app.documentPicker.pickDocument.mockResolvedValueOnce({name: 'B.cube'});
    await pressControl('Choose another file');
    expect(screen.getByText('B.cube')).toBeTruthy();
  });

  test('reports a failed write', async () => {
    const app = await launchIntoSettings({lutId: 'warm'});
    jest.spyOn(app.fileSystem, 'writeText').mockRejectedValue(new Error());
    await importFile(app);
    expect(screen.getByText(/could not be saved/)).toBeTruthy();
    expectNothingImported(app);
  });
});

describe('removing', () => {
  test('deletes the file and falls back to None once confirmed', async () => {
    const app = await launchIntoSettings();
    await importFile(app);
    await pressControl('Remove Negative');
    await pressControl('Remove');
    expectChosen('None');
    expect(screen.queryByText('Negative')).toBeNull();
    expect(listLutFiles(app)).toEqual([]);
    expect(app.recorder.lut).toBeNull();
  });

  test('keeps the LUT after Cancel', async () => {
    const app = await launchIntoDrawer();
    await importFile(app);
    await runAction(() =>
      fireEvent(screen.getByRole('radio', {name: 'Negative'}), 'longPress'),
    );
    await pressControl('Cancel');
    expectChosen('Negative');
    expect(listLutFiles(app)).toHaveLength(1);
  });

  test('falls back to None with a notice if the file has gone', async () => {
    const app = await launchIntoSettings();
    await importFile(app);
    await app.fileSystem.remove(app.fileSystem.lutsDirectory);
    await launchApp(app.device);
    expect(screen.getByText(/no longer on this phone/)).toBeTruthy();
    await pressControl('Settings');
    expectChosen('None');
    expect(screen.queryByText('Negative')).toBeNull();
  });
});
