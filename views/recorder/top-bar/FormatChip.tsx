import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {formatEffectiveFormat} from '../../../helpers/formatMessages';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../../helpers/theme';
import {selectCurrentPlan} from '../../../store/camera/selectors';
import {useAppSelector} from '../../../store/hooks';
import {messages} from '../messages';

type Props = {isDisabled: boolean; onPress(): void};

/** The width of the four buttons beside the chip, with all padding. */
const RESERVED_WIDTH = 4 * MIN_TOUCH_SIZE + 24;
const AVERAGE_CHARACTER_WIDTH = 5.8;

function breakAfterCodec(text: string): string {
  return text.replace(/ · (MOV|MP4)/, '\n$1');
}

/** Stays readable while it is disabled, because it is also the readout of a running take. */
export function FormatChip({isDisabled, onPress}: Props): ReactElement | null {
  const intl = useIntl();
  const {width, fontScale} = useWindowDimensions();
  const format = useAppSelector(
    state => selectCurrentPlan(state)?.effectiveFormat,
  );
  if (!format) {
    return null;
  }
  const text = formatEffectiveFormat(intl, format);
  const textWidth =
    text.length *
    AVERAGE_CHARACTER_WIDTH *
    Math.min(fontScale, COMPACT_MAX_FONT_SCALE);
  const fitsOneLine = textWidth <= width - RESERVED_WIDTH;
  return (
    <Pressable
      accessibilityRole="button"
      aria-label={text}
      accessibilityHint={intl.formatMessage(messages.formatHint)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}>
      {({pressed}) => (
        <View style={[styles.chip, pressed && styles.pressed]}>
          <AppText
            variant="label"
            color={format.downgradeReason ? 'accent' : 'text'}
            isCompact
            isCentered
            numberOfLines={2}
            style={styles.text}>
            {fitsOneLine ? text : breakAfterCodec(text)}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: {backgroundColor: colors.control},
  text: {fontSize: 11.5, letterSpacing: -0.25},
});
