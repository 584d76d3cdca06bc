import type {IntlShape} from 'react-intl';
import {getTakeSizeBytes} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import {
  formatBytes,
  formatDuration,
  joinDetails,
} from '../../helpers/formatters';
import type {UnsavedStatus} from '../../store/takes/selectors';
import {saveAdviceMessages, takeTemplates} from './messages';

/** For example `Today, 18:42`, with the date order and the clock of the device's region. */
export function formatTakeTime(intl: IntlShape, {createdAt}: Take): string {
  const date = new Date(createdAt);
  const clock = {hour: 'numeric', minute: '2-digit'} as const;
  const today = new Date();
  const yesterday = new Date();
  yesterday.setDate(today.getDate() - 1);
  const isSameDay = (day: Date): boolean =>
    day.toDateString() === date.toDateString();
  if (isSameDay(today) || isSameDay(yesterday)) {
    return intl.formatMessage(
      isSameDay(today) ? takeTemplates.today : takeTemplates.yesterday,
      {time: date.toLocaleTimeString(undefined, clock)},
    );
  }
  return date.toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    ...clock,
  });
}

/** A short time-lapse plays for less than a second, and would otherwise read as an empty clip. */
export function formatClipDuration(durationMs: number): string {
  return formatDuration(durationMs > 0 ? Math.max(durationMs, 1000) : 0);
}

/** For example `1:07 · 268 MB`. A take that is not finalized has no duration yet. */
export function formatTakeExtent(take: Take): string {
  const size = formatBytes(getTakeSizeBytes(take));
  return take.durationMs > 0
    ? joinDetails(formatClipDuration(take.durationMs), size)
    : size;
}

export function formatSaveAdvice(
  intl: IntlShape,
  status: UnsavedStatus,
  bytesToFree: number,
): string {
  return intl.formatMessage(saveAdviceMessages[status], {
    size: formatBytes(bytesToFree),
  });
}
