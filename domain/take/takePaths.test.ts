import {createTakeFixture} from '../../test/fakes/createTakeFixture';
import {getClipPath, getContainers, getFinalizationPaths} from './takePaths';
import {updateClip} from './transitions';

const take = createTakeFixture();

test('a movie is named after the local time of its take', () => {
  expect(getFinalizationPaths('/takes', take, 'landscape', [])).toEqual({
    inputPath: '/takes/take-1/landscape.partial.mov',
    outputPath: '/takes/take-1/Bothways_20270110_184205_Landscape.mov',
  });
});

test.each([
  'Bothways_20270110_094205_Portrait.mp4',
  'Bothways_20270110_094205_Portrait.exporting.mov',
])('the file %s fixes the name of a movie', fileName => {
  const fileNames = ['portrait.jpg', fileName];
  expect(
    getFinalizationPaths('/takes', take, 'landscape', fileNames).outputPath,
  ).toBe('/takes/take-1/Bothways_20270110_094205_Landscape.mov');
});

test.each(['partial', 'deleted', 'unreadable'])(
  'a %s clip has no path',
  fileState => {
    expect(getClipPath('/takes', {...take.clips[0], fileState})).toBeNull();
  },
);

test('clips in different containers report both', () => {
  const mixedTake = updateClip(take, 'portrait', {localUri: 'take-1/a.mp4'});
  expect(getContainers(mixedTake)).toEqual(['mp4', 'mov']);
});
