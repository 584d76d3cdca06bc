import {hardwareFixtures} from '../dev/hardwareFixtures';
import {getControlRange, listZoomPresets} from './controls';

const createCamera = maxZoom => ({
  ...hardwareFixtures.androidBasic.cameras[0],
  zoomRange: {min: 1, max: maxZoom},
});

test.each([
  [1, null],
  [4, {min: 1, max: 4}],
  [100, {min: 1, max: 10}],
])('with a maximum zoom of %d the range is %j', (maxZoom, expectedRange) => {
  expect(getControlRange(createCamera(maxZoom), 'zoom')).toEqual(expectedRange);
});

test.each([
  [1, []],
  [2.5, [1, 2]],
  [10, [1, 2, 3]],
])(
  'with a maximum zoom of %d the presets are %j',
  (maxZoom, expectedPresets) => {
    expect(listZoomPresets(createCamera(maxZoom))).toEqual(expectedPresets);
  },
);
