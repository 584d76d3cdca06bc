import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Slider} from '../../components/Slider';
import {formatClipDuration} from '../../components/take/takeFormatters';
import {formatDuration} from '../../helpers/formatters';
import {spacing} from '../../helpers/theme';
import {messages, templates} from './messages';
import type {Playback} from './usePlayback';

type Props = {
  playback: Playback;
  isFullScreen: boolean;
  /** Omitted for a clip that already fills the upright screen. */
  onToggleFullScreen?(): void;
};

const SCRUB_STEP_MS = 50;
const ACCESSIBILITY_STEP_COUNT = 10;

const TOGGLE_APPEARANCES = {
  loading: {icon: 'play', label: messages.play},
  unplayable: {icon: 'play', label: messages.play},
  paused: {icon: 'play', label: messages.play},
  playing: {icon: 'pause', label: messages.pause},
  ended: {icon: 'reload', label: messages.replay},
} as const;

export function TransportBar({
  playback,
  isFullScreen,
  onToggleFullScreen,
}: Props): ReactElement {
  const intl = useIntl();
  const {status, positionMs, durationMs} = playback;
  const {icon, label} = TOGGLE_APPEARANCES[status];
  const position = formatDuration(positionMs);
  const duration = formatClipDuration(durationMs);
  return (
    <View style={[styles.bar, !onToggleFullScreen && styles.padded]}>
      <IconButton
        icon={icon}
        label={intl.formatMessage(label)}
        disabled={status === 'loading' || status === 'unplayable'}
        onPress={playback.togglePlayback}
      />
      <AppText aria-hidden variant="captionStrong" isNumeric isCompact>
        {position}
      </AppText>
      <Slider
        label={intl.formatMessage(messages.position)}
        value={positionMs}
        valueText={intl.formatMessage(templates.positionValue, {
          position,
          duration,
        })}
        range={{min: 0, max: durationMs}}
        step={SCRUB_STEP_MS}
        accessibilityStep={Math.max(
          durationMs / ACCESSIBILITY_STEP_COUNT,
          SCRUB_STEP_MS,
        )}
        isRotated={isFullScreen}
        onChange={playback.scrubTo}
        onRelease={playback.finishScrubbing}
        style={styles.slider}
      />
      <AppText
        aria-hidden
        variant="caption"
        color={isFullScreen ? 'text' : 'textSecondary'}
        isNumeric
        isCompact>
        {duration}
      </AppText>
      {onToggleFullScreen && (
        <IconButton
          icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
          label={intl.formatMessage(
            isFullScreen ? messages.exitFullScreen : messages.enterFullScreen,
          )}
          onPress={onToggleFullScreen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  padded: {paddingRight: spacing.lg},
  slider: {flex: 1},
});
