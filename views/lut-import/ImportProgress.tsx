import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useAnnouncement} from '../../components/useAnnouncement';
import {colors, radii, spacing} from '../../helpers/theme';
import {messages} from './messages';

export function ImportProgress({progress}: {progress: number}): ReactElement {
  const label = useIntl().formatMessage(messages.importing);
  const percent = Math.round(progress * 100);
  useAnnouncement(label);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
      <View style={styles.labels}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="captionStrong" isNumeric>{`${percent}%`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: spacing.sm},
  track: {height: 6, borderRadius: radii.round, backgroundColor: colors.track},
  fill: {height: 6, borderRadius: radii.round, backgroundColor: colors.accent},
  labels: {flexDirection: 'row', justifyContent: 'space-between'},
});
