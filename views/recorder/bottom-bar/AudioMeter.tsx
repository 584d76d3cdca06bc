import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {clamp} from '../../../domain/math';
import {colors, spacing} from '../../../helpers/theme';
import {
  selectInputName,
  selectIsMicrophoneSilent,
  selectPeakDb,
} from '../../../store/audio';
import {
  selectSessionStatus,
  selectTimelapseIntervalSec,
} from '../../../store/camera/selectors';
import {useAppSelector} from '../../../store/hooks';
import type {RootState} from '../../../store/types';
import {messages} from '../messages';

const BAR_COUNT = 12;
const DB_PER_BAR = 5;

/** The top bars cover the last 10 dB before clipping. */
const FIRST_WARNING_BAR = BAR_COUNT - 2;

const barIndices = Array.from({length: BAR_COUNT}, (_, index) => index);

function selectLitBarCount(state: RootState): number {
  const hasAudio =
    selectSessionStatus(state) === 'running' &&
    selectTimelapseIntervalSec(state) === null;
  return hasAudio
    ? clamp(
        BAR_COUNT + Math.ceil(selectPeakDb(state) / DB_PER_BAR),
        0,
        BAR_COUNT,
      )
    : 0;
}

export function AudioMeter(): ReactElement {
  const intl = useIntl();
  const litBarCount = useAppSelector(selectLitBarCount);
  const inputName = useAppSelector(selectInputName);
  const isSilent = useAppSelector(selectIsMicrophoneSilent);
  const isTimelapse = useAppSelector(selectTimelapseIntervalSec) !== null;
  const caption = isTimelapse
    ? intl.formatMessage(messages.noAudio)
    : inputName;
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={intl.formatMessage(messages.audioLevel)}
      aria-valuemin={0}
      aria-valuemax={BAR_COUNT}
      aria-valuenow={litBarCount}
      accessibilityHint={caption ?? undefined}
      style={styles.meter}>
      <View style={styles.bars}>
        <Icon
          name={isSilent || isTimelapse ? 'audio-muted' : 'audio'}
          size={14}
          color={isSilent ? 'accent' : 'textSecondary'}
        />
        {barIndices.map(index => (
          <View
            key={index}
            style={[
              styles.bar,
              index < litBarCount &&
                (index < FIRST_WARNING_BAR ? styles.litBar : styles.warningBar),
            ]}
          />
        ))}
      </View>
      {caption !== null && (
        <AppText
          variant="label"
          color="textSecondary"
          isCompact
          numberOfLines={2}
          style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {gap: 2, paddingRight: spacing.xs},
  bars: {flexDirection: 'row', alignItems: 'center', gap: 2},
  bar: {
    width: 3,
    flexShrink: 1,
    height: 12,
    borderRadius: 1.5,
    backgroundColor: colors.control,
  },
  litBar: {backgroundColor: colors.success},
  warningBar: {backgroundColor: colors.accent},
  caption: {fontSize: 10, fontWeight: '400', letterSpacing: 0},
});
