import {hardwareFixtures} from '../../dev/hardwareFixtures';
import {deriveDeviceCapabilities} from './deviceCapabilities';

test.each([
  [
    'iphonePro',
    {
      multiCam: true,
      frontBackSupported: true,
      logSupported: true,
      maxDualResolution: '4k',
    },
  ],
  ['iphone13Mini', {logSupported: false}],
  [
    'androidFlagship',
    {multiCam: true, logSupported: true, maxDualResolution: '1080p'},
  ],
  [
    'androidBasic',
    {
      multiCam: false,
      frontBackSupported: false,
      formatsByCamera: {wide: ['1280x720', '1920x1080']},
    },
  ],
])('%s has %o', (fixture, expectedCapabilities) => {
  expect(deriveDeviceCapabilities(hardwareFixtures[fixture])).toMatchObject(
    expectedCapabilities,
  );
});

test('Front + Back does not imply Dual Rear', () => {
  const {iphonePro} = hardwareFixtures;
  const hardware = {
    ...iphonePro,
    concurrentCameraSets: iphonePro.concurrentCameraSets.slice(1),
  };
  expect(deriveDeviceCapabilities(hardware)).toMatchObject({
    multiCam: false,
    frontBackSupported: true,
  });
});

test('log needs a 10-bit encoder', () => {
  const {iphonePro} = hardwareFixtures;
  const hardware = {
    ...iphonePro,
    encoders: iphonePro.encoders.filter(({codec}) => codec === 'h264'),
  };
  expect(deriveDeviceCapabilities(hardware).logSupported).toBe(false);
});
