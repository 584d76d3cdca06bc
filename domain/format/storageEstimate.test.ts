import {planTake} from '../../test/planning';
import {estimateMinutesLeft, getBytesPerMinute} from './storageEstimate';

test.each([
  [{}, 16_000_000],
  [{fps: 24, bitratePreset: 'dataSaver'}, 6_400_000],
  [{resolution: '4k', bitratePreset: 'high'}, 96_000_000],
  [{resolution: '4k', fps: 60, bitratePreset: 'max'}, 256_000_000],
])('%o records %i bps per clip', (settings, expectedBitrateBps) => {
  expect(planTake(settings).plan.effectiveFormat.bitrateBps).toBe(
    expectedBitrateBps,
  );
});

test('1080p30 Standard takes 240 MB per minute for both clips', () => {
  expect(getBytesPerMinute(planTake().plan)).toBe(240_000_000);
});

test('64 GB holds 16.7 minutes of 4K60 Max', () => {
  const {plan} = planTake({resolution: '4k', fps: 60, bitratePreset: 'max'});
  expect(estimateMinutesLeft(64e9, plan)).toBeCloseTo(16.7, 1);
});

test('a time-lapse multiplies the estimate by interval × fps', () => {
  const {plan} = planTake({isTimelapse: true, timelapseIntervalSec: 2});
  expect(estimateMinutesLeft(240e6, plan)).toBe(60);
});
