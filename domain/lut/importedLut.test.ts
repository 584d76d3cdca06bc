import {createCubeText} from '../../test/cubeFiles';
import {expectClose} from '../../test/expectClose';
import {applyCubeLut, createLutFile, readLutFile} from './importedLut';
import {parseCubeLut} from './parseCubeLut';

const GREY = [0.18, 0.18, 0.18];
/** The entry for the signals 0.25, 0.5 and 0.75. */
const ENTRY_INDEX = 3 * (8 + 33 * 16 + 33 * 33 * 24);

let identity;
let logFileText;

beforeAll(async () => {
  identity = await parseCubeLut(createCubeText(2));
  logFileText = await createLutFile(identity, 'log');
});

const readEntry = profile =>
  readLutFile(logFileText, profile).slice(ENTRY_INDEX, ENTRY_INDEX + 3);

test('gives a log LUT Apple Log footage unchanged', () => {
  expectClose(readEntry('appleLog'), [0.25, 0.5, 0.75]);
});

test('gives a log LUT HLG footage as Apple Log', () => {
  expectClose(readEntry('hlg'), [0.3939, 0.5544, 0.6946], 3);
});

test('gives a LUT for normal video BT.709', () => {
  expectClose(applyCubeLut(GREY, identity, 'video'), [0.409, 0.409, 0.409]);
});

test('clamps the output for the renderer', async () => {
  const lut = await parseCubeLut(createCubeText(2, () => [-1, 0.5, 2]));
  expectClose(applyCubeLut(GREY, lut, 'log'), [0, 0.5, 1]);
});

test.each([
  ['is truncated', text => text.slice(0, 1000)],
  ['has another version', text => text.replace('"version":1', '"version":2')],
  ['has an extra value', text => text.replace('[', '[0,')],
  ['has a value out of range', text => text.replace('[0,', '[-1,')],
])('refuses a stored file that %s', (_fault, damageText) => {
  expect(() => readLutFile(damageText(logFileText), 'appleLog')).toThrow();
});
