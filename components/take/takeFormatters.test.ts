import {createIntl} from 'react-intl';
import {
  formatClipDuration,
  formatTakeExtent,
  formatTakeTime,
} from './takeFormatters';

const intl = createIntl({locale: 'en'});

test.each([
  [new Date(2027, 2, 1, 0, 5), /^Today, .*05/],
  [new Date(2027, 1, 28, 23, 55), /^Yesterday, .*55/],
  [new Date(2027, 1, 27, 23, 55), /27.*55/],
])('at 00:10 on 1 March, formats %s by calendar day', (date, expectedText) => {
  jest.useFakeTimers({now: new Date(2027, 2, 1, 0, 10)});
  expect(formatTakeTime(intl, {createdAt: date.toISOString()})).toMatch(
    expectedText,
  );
});

test('a clip shorter than a second does not read as 0:00', () => {
  expect(formatClipDuration(270)).toBe('0:01');
});

test('omits the duration of a take that is not finalized', () => {
  const clips = [{fileState: 'partial', sizeBytes: 84e6}];
  expect(formatTakeExtent({durationMs: 0, clips})).toBe('84 MB');
});
