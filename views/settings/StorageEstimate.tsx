import type {ReactElement} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {
  estimateMinutesLeft,
  getBytesPerMinute,
} from '../../domain/format/storageEstimate';
import type {RecordingPlan} from '../../domain/format/types';
import {clamp} from '../../domain/math';
import {formatBytes} from '../../helpers/formatters';
import {colors, radii, spacing} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import {selectFreeBytes, selectStorageLevel} from '../../store/storage';
import {messages, templates} from './messages';

/** Each segment of the gauge is four times as long as the one before, so that 5 minutes and 5 hours both show. */
const GAUGE_LIMITS_MIN = [15, 60, 240, 960];

/** Tenths of a minute matter only when little time is left. */
const MAX_MINUTES_WITH_TENTHS = 20;
const MIN_MINUTES_AS_HOURS = 600;

function formatMinutesLeft(intl: IntlShape, minutes: number): string {
  if (minutes >= MIN_MINUTES_AS_HOURS) {
    return intl.formatMessage(templates.hours, {
      hours: Math.floor(minutes / 60),
    });
  }
  return intl.formatMessage(templates.minutes, {
    minutes:
      minutes < MAX_MINUTES_WITH_TENTHS
        ? Math.round(minutes * 10) / 10
        : Math.floor(minutes),
  });
}

function Gauge({minutes}: {minutes: number}): ReactElement {
  const intl = useIntl();
  return (
    <View aria-hidden style={styles.gauge}>
      {GAUGE_LIMITS_MIN.map((limit, index) => {
        const start = GAUGE_LIMITS_MIN[index - 1] ?? 0;
        const fraction = clamp((minutes - start) / (limit - start), 0, 1);
        return (
          <View key={limit} style={styles.segment}>
            <View style={styles.track}>
              <View style={[styles.fill, {width: `${fraction * 100}%`}]} />
            </View>
            <AppText
              variant="label"
              color="textSecondary"
              isCompact
              style={styles.limit}>
              {limit < 60
                ? intl.formatMessage(templates.minutes, {minutes: limit})
                : intl.formatMessage(templates.hours, {hours: limit / 60})}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function StorageEstimate({plan}: {plan: RecordingPlan}): ReactElement {
  const intl = useIntl();
  const freeBytes = useAppSelector(selectFreeBytes);
  const level = useAppSelector(selectStorageLevel);
  if (freeBytes === null) {
    return (
      <AppText variant="caption" color="textSecondary">
        {intl.formatMessage(messages.storageUnknown)}
      </AppText>
    );
  }
  const minutes = level === 'full' ? 0 : estimateMinutesLeft(freeBytes, plan);
  return (
    <View accessible style={styles.estimate}>
      <View style={styles.figures}>
        <AppText
          variant="captionStrong"
          color={level === 'normal' ? 'text' : 'accent'}
          isNumeric>
          {level === 'full'
            ? intl.formatMessage(messages.storageFull)
            : intl.formatMessage(templates.timeLeft, {
                duration: formatMinutesLeft(intl, minutes),
              })}
        </AppText>
        <AppText variant="caption" color="textSecondary" isNumeric>
          {intl.formatMessage(templates.storage, {
            freeSpace: formatBytes(freeBytes),
            rate: formatBytes(getBytesPerMinute(plan)),
          })}
        </AppText>
      </View>
      <Gauge minutes={minutes} />
    </View>
  );
}

const styles = StyleSheet.create({
  estimate: {gap: spacing.sm},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  gauge: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, gap: spacing.xs},
  track: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  fill: {height: 6, backgroundColor: colors.accent},
  limit: {textAlign: 'right', fontWeight: '400'},
});
