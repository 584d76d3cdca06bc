import {useEffect, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {formatDuration} from '../../../helpers/formatters';
import {colors, spacing} from '../../../helpers/theme';
import {selectTimelapseIntervalSec} from '../../../store/camera/selectors';
import {useAppSelector} from '../../../store/hooks';
import {
  selectRecordedDurationMs,
  selectRecordingStatus,
  selectTakeStartedAtMs,
} from '../../../store/recording/slice';
import {messages, templates} from '../messages';

/** Rounds, because a 1 Hz reading falls just short of the whole second as often as just past it. */
function formatTimer(durationMs: number): string {
  return formatDuration(Math.round(durationMs / 1000) * 1000).padStart(
    '00:00'.length,
    '0',
  );
}

function TimelapseTimer({playbackMs}: {playbackMs: number}): ReactElement {
  const intl = useIntl();
  const startedAtMs = useAppSelector(selectTakeStartedAtMs);
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <>
      <AppText variant="headline" isNumeric isCompact>
        {formatTimer(Math.max(nowMs - (startedAtMs ?? nowMs), 0))}
      </AppText>
      <View style={styles.divider} />
      <AppText variant="captionStrong" isNumeric isCompact>
        {intl.formatMessage(templates.playbackTime, {
          duration: `${formatDuration(playbackMs)}.${Math.floor(playbackMs / 100) % 10}`,
        })}
      </AppText>
    </>
  );
}

export function TakeTimer(): ReactElement {
  const intl = useIntl();
  const durationMs = useAppSelector(selectRecordedDurationMs);
  const isPaused = useAppSelector(selectRecordingStatus) === 'paused';
  const isTimelapse = useAppSelector(selectTimelapseIntervalSec) !== null;
  return (
    <View
      accessible
      accessibilityRole="timer"
      style={[styles.timer, isPaused && styles.paused]}>
      {isPaused && (
        <>
          <Icon name="pause" size={16} color="recording" />
          <AppText variant="headline" color="recording" isCompact>
            {intl.formatMessage(messages.paused)}
          </AppText>
        </>
      )}
      {isTimelapse ? (
        <TimelapseTimer playbackMs={durationMs} />
      ) : (
        <AppText variant="headline" isNumeric isCompact>
          {formatTimer(durationMs)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    position: 'absolute',
    top: 6,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: colors.recordingSurface,
    backgroundColor: colors.recordingSurface,
  },
  paused: {borderColor: colors.recording, backgroundColor: colors.background},
  divider: {width: 1, height: 16, backgroundColor: colors.guide},
});
