import {hardwareFixtures} from '../../dev/hardwareFixtures';
import {findFormatSupport, FULL_FORMAT_SUPPORT} from './formatSupport';

test('an iPhone Pro supports every format', () => {
  expect(findFormatSupport(hardwareFixtures.iphonePro)).toEqual(
    FULL_FORMAT_SUPPORT,
  );
});

test('a basic phone supports 1080p30, up to the bitrate of its encoder', () => {
  expect(findFormatSupport(hardwareFixtures.androidBasic)).toEqual({
    resolutions: ['1080p'],
    frameRates: [30],
    maxBitrateBps: 20_000_000,
  });
});
