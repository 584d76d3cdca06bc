import {createTakeFixture} from '../../test/fakes/createTakeFixture';
import {getClipPath, getFinalizationPaths} from './takePaths';

const take = createTakeFixture();

test('a movie is named after the local time of its take', () => {
  expect(getFinalizationPaths('/takes', take, 'landscape', [])).toEqual({
    inputPath: '/takes/take-1/landscape.partial.mov',
    outputPath: '/takes/take-1/Bothways_20270110_184205_Landscape.mov',
  });
});

test('an existing movie fixes the name of the other one', () => {
  const fileNames = ['portrait.jpg', 'Bothways_20270110_094205_Portrait.mp4'];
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
