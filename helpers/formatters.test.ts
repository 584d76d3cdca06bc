import {formatBitrate, formatBytes, formatDuration} from './formatters';

test.each([
  [0, '0:00'],
  [67_999, '1:07'],
  [3_727_000, '1:02:07'],
])('formatDuration(%i) is %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [0, '0 MB'],
  [20_000, '0.1 MB'],
  [2_440_000, '2.4 MB'],
  [804_000_000, '804 MB'],
  [999_600_000, '1 GB'],
  [64_000_000_000, '64 GB'],
])('formatBytes(%i) is %s', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});

test('formatBitrate keeps one decimal', () => {
  expect(formatBitrate(12_800_000)).toBe('12.8\u00a0Mbps');
});
